import type { Highlight, Topic } from '@vrelo/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { highlighted } from '@/components/article/highlighted';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Tag } from '@/components/ui/Titles';
import { Touchable } from '@/components/ui/Touchable';
import { useRootNavigation } from '@/hooks/navigation';
import { useFollowUpdate } from '@/hooks/saved';
import { useHasLargeText } from '@/hooks/theme';
import { useRelativeTime } from '@/hooks/time';
import { useShownTopic, useTopic } from '@/hooks/topic';
import { FollowButton } from './FollowButton';

const TITLE_LINES = 3;

interface TopicTileProps {
  id: string;
  title: string;
  caption: ReactNode;
  /** Events since the reader's last visit. */
  newCount?: number;
  /** Matches in the title. */
  highlights?: readonly Highlight[];
  /** A control beside the title, or under large text. */
  children?: ReactNode;
}

/** A card that opens its topic. */
export function TopicTile({
  id,
  title,
  caption,
  newCount = 0,
  highlights,
  children,
}: TopicTileProps) {
  const { t } = useTranslation('topic');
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
        {newCount > 0 && (
          <View className="flex-row">
            <Tag label={t('newEvents', { count: newCount })} />
          </View>
        )}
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
  const { articleCount } = useShownTopic(topic);
  const age = useRelativeTime(topic.lastArticleAt);
  const state = topic.status === 'archived' ? t('archivedLabel') : age;
  return `${t('articles', { count: articleCount })} · ${state}`;
}

interface TopicLinkProps {
  topicId: string;
  offersFollow?: boolean;
}

/** An article's link to its topic. It can be tapped before the title has loaded. */
export function TopicLink({ topicId, offersFollow = false }: TopicLinkProps) {
  const { t } = useTranslation(['topic', 'news']);
  const { topic, status } = useTopic(topicId);
  useFollowUpdate(topicId, topic);
  if (status === 'missing') return null;
  if (!topic) return <TopicTile id={topicId} title={t('untitled')} caption={t('title')} />;

  const { id, title, eventCount, sourceIds } = topic;
  const caption = [
    t(topic.status === 'archived' ? 'archivedLabel' : 'title'),
    eventCount > 1
      ? t('events', { count: eventCount })
      : sourceIds.length > 0 && t('news:sources', { count: sourceIds.length }),
  ];
  return (
    <TopicTile id={id} title={title} caption={caption.filter(Boolean).join(' · ')}>
      {offersFollow && <FollowButton topic={topic} shape="pill" />}
    </TopicTile>
  );
}
