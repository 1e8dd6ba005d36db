import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TopicProgress, TopicTile } from '@/components/topic/TopicTile';
import { IconButton } from '@/components/ui/Button';
import { useNewEventCount, useTopic } from '@/hooks/topic';
import { useFollowUpdate } from '@/hooks/saved';
import { unfollow } from '@/saved/actions';

interface FollowedTopicRowProps {
  id: string;
  /** The last one that the app saw, for when the server is not reached. */
  storedTitle: string;
}

export function FollowedTopicRow({ id, storedTitle }: FollowedTopicRowProps) {
  const { t } = useTranslation(['saved', 'topic']);

  const { topic, status } = useTopic(id);
  useFollowUpdate(id, topic);
  const newCount = useNewEventCount(topic);
  const title = topic?.title ?? storedTitle;
  const standIn = t(status === 'missing' ? 'topic:missing' : 'topic:title');

  return (
    <View className="px-4 pb-2">
      <TopicTile
        id={id}
        title={title}
        newCount={newCount}
        caption={topic ? <TopicProgress topic={topic} /> : standIn}
      >
        <IconButton
          kind="tinted"
          icon="notifications"
          label={t('unfollow', { title })}
          onPress={() => void unfollow(id)}
        />
      </TopicTile>
    </View>
  );
}
