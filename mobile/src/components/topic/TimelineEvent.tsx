import type { Article } from '@vrelo/core';
import { memo } from 'react';
import { View } from 'react-native';
import { Byline } from '@/components/article/Byline';
import { ArticleFrame } from '@/components/article/ArticleFrame';
import { Text } from '@/components/ui/Text';
import { useIsRead } from '@/hooks/article';
import { useSource } from '@/hooks/sources';
import { formatTimeOfDay } from '@/i18n/dates';
import { TimelineRail } from './TimelineRail';

interface TimelineEventProps {
  article: Article;
  isNewest: boolean;
}

export const TimelineEvent = memo(function TimelineEvent({
  article,
  isNewest,
}: TimelineEventProps) {
  const source = useSource(article.sourceId);
  const isRead = useIsRead(article.id);
  if (!source) return null;

  const time = formatTimeOfDay(article.publishedAt);
  return (
    <View className="flex-row px-4">
      <TimelineRail tone={isNewest ? 'accent' : 'muted'} />
      <View className="flex-1 pb-3">
        <ArticleFrame
          article={article}
          source={source}
          isRead={isRead}
          details={[time]}
          bookmarkAt="top"
        >
          <View className="gap-1 px-4 py-3">
            <Byline source={source} time={time} />
            <Text testID="story-title" variant="headline" tone={isRead ? 'muted' : 'ink'}>
              {article.title}
            </Text>
          </View>
        </ArticleFrame>
      </View>
    </View>
  );
});
