import type { Article } from '@vrelo/core';
import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { ArticleFrame } from '@/components/article/ArticleFrame';
import { Byline } from '@/components/article/Byline';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsRead } from '@/hooks/article';
import { useSource } from '@/hooks/sources';
import { formatTimeOfDay } from '@/i18n/dates';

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
            <Text testID="article-title" variant="headline" tone={isRead ? 'muted' : 'ink'}>
              {article.title}
            </Text>
          </View>
        </ArticleFrame>
      </View>
    </View>
  );
});

export function TimelineEventSkeleton() {
  return (
    <View className="flex-row">
      <TimelineRail tone="line" />
      <Card className="mb-3 flex-1 gap-2.5 p-4">
        <View className="h-3.5 w-2/5 rounded-full bg-line" />
        <View className="h-4 w-11/12 rounded-full bg-line" />
        <View className="h-4 w-3/5 rounded-full bg-line" />
      </Card>
    </View>
  );
}

interface TimelineRailProps {
  tone: 'accent' | 'muted' | 'line';
}

/** One row's stretch of the line, with its dot. */
export function TimelineRail({ tone }: TimelineRailProps) {
  return (
    <View aria-hidden className="mr-3 w-3 items-center">
      <View className="absolute inset-y-0 w-0.5 bg-line" />
      <View className={clsx('mt-5 size-3 rounded-full', `bg-${tone}`)} />
    </View>
  );
}
