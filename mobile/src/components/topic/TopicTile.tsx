import type { Highlight, Topic } from '@vrelo/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { highlighted } from '@/components/article/highlighted';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRootNavigation } from '@/hooks/navigation';
import { useFollowCarryOver } from '@/hooks/saved';
import { useShownSources } from '@/hooks/sources';
import { useHasLargeText } from '@/hooks/theme';
import { useRelativeTime } from '@/hooks/time';
import { useTopic } from '@/hooks/topic';
import { FollowButton } from './FollowButton';

const TITLE_LINES = 3;

interface TopicTileProps {
  id: string;
  title: string;
  caption: ReactNode;
  /** Matches in the title. */
  highlights?: readonly Highlight[];
  /** A control beside the title, or under large text. */
  children?: ReactNode;
}

/** A card that opens its topic. */
export function TopicTile({ id, title, caption, highlights, children }: TopicTileProps) {
  const navigation = useRootNavigation();
  const hasLargeText = useHasLargeText();
  const isUncut = hasLargeText || highlights !== undefined;
  return (
    <Card className={hasLargeText ? 'items-end' : 'flex-row items-center'}>
      <Touchable
        testID="topic-tile"
        className={clsx('gap-1 py-3 pl-4 pr-2', hasLargeText ? 'w-full' : 'flex-1')}
        onPress={() => navigation.navigate('Topic', { id })}
      >
        <View className="flex-row items-center gap-1.5">
          <Icon name="layers" size={14} tone="accent" />
          <Text variant="caption" tone="muted" className="shrink">
            {caption}
          </Text>
          <Icon name="chevron-forward" size={14} tone="muted" />
        </View>
        <Text variant="headline" numberOfLines={isUncut ? undefined : TITLE_LINES}>
          {highlighted(title, highlights)}
        </Text>
      </Touchable>
      {children && <View className="py-3 pr-3">{children}</View>}
    </Card>
  );
}

interface TopicProgressProps {
  topic: Topic;
}

/** Text such as "7 articles · 2 hours ago". */
export function TopicProgress({ topic }: TopicProgressProps) {
  const { t } = useTranslation('topic');
  const age = useRelativeTime(topic.lastArticleAt);
  const state = topic.status === 'archived' ? t('archivedLabel') : age;
  return `${t('articles', { count: topic.articleCount })} · ${state}`;
}

interface TopicLinkProps {
  topicId: string;
}

/** Article's way into its topic. It holds its place, and leads on, before the title has come. */
export function TopicLink({ topicId }: TopicLinkProps) {
  const { t } = useTranslation(['topic', 'news']);

  const { topic, status } = useTopic(topicId);
  const count = useShownSources(topic?.sourceIds ?? []).length;
  useFollowCarryOver(topicId, topic);
  if (status === 'missing') return null;

  const kind = t(topic?.status === 'archived' ? 'archivedLabel' : 'title');
  return (
    <TopicTile
      id={topic?.id ?? topicId}
      title={topic?.title ?? t('untitled')}
      caption={count > 0 ? `${kind} · ${t('news:sources', { count })}` : kind}
    >
      {topic && <FollowButton topic={topic} shape="pill" />}
    </TopicTile>
  );
}
