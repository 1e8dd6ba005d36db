import type { Topic } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Headline } from '@/components/article/Headline';
import { SourceLogo } from '@/components/source/SourceLogo';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useNewsList } from '@/hooks/lists';
import { useShownSources } from '@/hooks/sources';
import { topicList } from '@/lists/listKey';
import { FollowButton } from './FollowButton';

/** A big story has dozens of sources, whose logos would push its timeline off the screen. */
const MOST_LOGOS = 6;

interface TopicHeaderProps {
  topic: Topic;
}

export function TopicHeader({ topic }: TopicHeaderProps) {
  const { t } = useTranslation(['topic', 'news']);
  const sources = useShownSources(topic.sourceIds);
  const { articles, more } = useNewsList(topicList(topic.id), false);
  // The topic's own count includes hidden sources' articles, so with those only the rows can tell.
  const isCountKnown = more === 'end' || sources.length === topic.sourceIds.length;
  const counts = [
    isCountKnown && t('articles', { count: more === 'end' ? articles.length : topic.articleCount }),
    t('news:sources', { count: sources.length }),
  ];

  return (
    <View className="gap-3 px-4 pb-3">
      <Headline text={topic.title} />
      {sources.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-2">
          <View
            accessible
            role="img"
            aria-label={sources.map(({ name }) => name).join(', ')}
            className="flex-row gap-1"
          >
            {sources.slice(0, MOST_LOGOS).map((source) => (
              <SourceLogo key={source.id} source={source} size={24} />
            ))}
          </View>
          <Text variant="detail" tone="muted" className="max-w-full">
            {counts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      )}
      {topic.status === 'archived' && <ArchivedNotice />}
      <FollowButton topic={topic} shape="wide" />
    </View>
  );
}

export function ArchivedNotice() {
  const { t } = useTranslation('topic');
  return (
    <View className="flex-row items-center gap-3 rounded-control bg-subtle px-4 py-3">
      <Icon name="archive-outline" tone="muted" />
      <Text variant="detail" tone="muted" className="flex-1">
        {t('archived')}
      </Text>
    </View>
  );
}
