import { useTranslation } from 'react-i18next';
import { useTopic } from '@/hooks/topic';
import { useFollowCarryOver } from '@/hooks/saved';
import { useShownSources } from '@/hooks/sources';
import { FollowButton } from './FollowButton';
import { TopicTile } from './TopicTile';

interface TopicLinkProps {
  topicId: string;
}

/** Article's way into its topic. It holds its place, and leads on, before the title has come. */
export function TopicLink({ topicId }: TopicLinkProps) {
  const { t } = useTranslation(['topic', 'story']);

  const { topic, status } = useTopic(topicId);
  const count = useShownSources(topic?.sourceIds ?? []).length;
  useFollowCarryOver(topicId, topic);
  if (status === 'missing') return null;

  const kind = t(topic?.status === 'archived' ? 'archivedLabel' : 'title');
  return (
    <TopicTile
      id={topic?.id ?? topicId}
      title={topic?.title ?? t('untitled')}
      caption={count > 0 ? `${kind} · ${t('story:sources', { count })}` : kind}
    >
      {topic && <FollowButton topic={topic} shape="pill" />}
    </TopicTile>
  );
}
