import type { Topic } from '@vrelo/core';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '@/components/navigation/routes';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFollowCarryOver } from '@/hooks/library/useFollowCarryOver';
import { useHasLargeText } from '@/hooks/theme/useHasLargeText';
import { useRelativeTime } from '@/hooks/time/useRelativeTime';
import { useTopic } from '@/hooks/article/useTopic';
import { unfollow } from './libraryActions';

interface FollowedTopicRowProps {
  id: string;
  /** As it was when the reader followed the topic, for when the server is not reached. */
  storedTitle: string;
}

export function FollowedTopicRow({ id, storedTitle }: FollowedTopicRowProps) {
  const { t } = useTranslation(['saved', 'topic']);
  const navigation = useRootNavigation();
  const hasLargeText = useHasLargeText();
  const { topic, status } = useTopic(id);
  useFollowCarryOver(id, topic);
  const title = topic?.title ?? storedTitle;
  const standIn = t(status === 'missing' ? 'topic:missing' : 'topic:title');

  return (
    <View
      className={clsx(
        'mx-4 mb-3 rounded-card border border-line/70 bg-card pr-3',
        hasLargeText ? 'pb-3' : 'flex-row items-center',
      )}
    >
      <Touchable
        testID="followed-topic"
        className="shrink grow gap-0.5 rounded-card py-3 pl-4 pr-2"
        onPress={() => navigation.navigate('Topic', { id })}
      >
        <Text variant="headline" numberOfLines={hasLargeText ? undefined : 3}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {topic ? <Progress topic={topic} /> : standIn}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('unfollow', { title })}
        className="ml-auto size-touch items-center justify-center rounded-full"
        onPress={() => void unfollow(id)}
      >
        <View className="size-10 items-center justify-center rounded-full bg-accent-tint">
          <Icon name="notifications" tone="accent" />
        </View>
      </Touchable>
    </View>
  );
}

function Progress({ topic }: { topic: Topic }) {
  const { t } = useTranslation('topic');
  const age = useRelativeTime(topic.lastArticleAt);
  const state = topic.status === 'archived' ? t('archivedLabel') : age;
  return `${t('articles', { count: topic.articleCount })} · ${state}`;
}
