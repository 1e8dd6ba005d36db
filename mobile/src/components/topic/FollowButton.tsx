import type { Topic } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { TopicPushHint } from '@/components/push/TopicPushHint';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFollowToggle } from '@/hooks/saved';

interface FollowButtonProps {
  topic: Topic;
  shape: 'wide' | 'pill';
}

export function FollowButton({ topic, shape }: FollowButtonProps) {
  const { t } = useTranslation('topic');
  const { isFollowed, toggle } = useFollowToggle(topic);
  // An archived topic sends nothing, so it can only be left.
  if (topic.status === 'archived' && !isFollowed) return null;

  const label = t(`${isFollowed ? 'following' : 'follow'}.${shape}`);
  const icon = isFollowed ? 'checkmark' : 'notifications';
  if (shape === 'wide') {
    const kind = isFollowed ? 'tinted' : 'filled';
    return (
      <>
        <Button kind={kind} label={label} leadingIcon={icon} onPress={toggle} />
        {isFollowed && topic.status === 'active' && <TopicPushHint />}
      </>
    );
  }

  return (
    <Touchable
      aria-label={label}
      className="min-h-touch flex-row items-center gap-1.5 rounded-full bg-accent-tint px-3.5"
      onPress={toggle}
    >
      <Icon name={icon} size={16} tone="accent" />
      <Text variant="detail" weight="bold" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}
