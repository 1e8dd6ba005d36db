import type { Topic } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Headline } from '@/components/article/Headline';
import { SourceLogos } from '@/components/source/SourceLogo';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useShownSources } from '@/hooks/sources';
import { useToday } from '@/hooks/time';
import { formatSince } from '@/i18n/dates';
import { FollowButton } from './FollowButton';

/** A big topic has dozens of sources, whose logos would push its timeline off the screen. */
const MOST_LOGOS = 6;

interface TopicHeaderProps {
  topic: Topic;
}

export function TopicHeader({ topic }: TopicHeaderProps) {
  const { t, i18n } = useTranslation(['topic', 'news']);
  const sources = useShownSources(topic.sourceIds);
  const counts = [
    t('articles', { count: topic.articleCount }),
    t('news:sources', { count: sources.length }),
    formatSince(topic.firstArticleAt ?? topic.createdAt, useToday(), i18n.language),
  ];

  return (
    <View className="gap-3 px-4 pb-2">
      <Headline text={topic.title} />
      {sources.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-2">
          <View
            accessible
            role="img"
            aria-label={sources.map(({ name }) => name).join(', ')}
            className="flex-row gap-0.5"
          >
            <SourceLogos sources={sources} size={22} limit={MOST_LOGOS} />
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

function ArchivedNotice() {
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
