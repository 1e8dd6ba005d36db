import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '@/components/navigation/routes';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFollowCarryOver } from '@/hooks/library/useFollowCarryOver';
import { useHasLargeText } from '@/hooks/theme/useHasLargeText';
import { useShownSources } from '@/hooks/source/useShownSources';
import { useTopic } from '@/hooks/article/useTopic';
import { FollowButton } from './FollowButton';

/** Most titles are whole headlines, which need the card's full width. */
const LONGEST_TITLE_BESIDE_BUTTON = 36;

interface TopicLinkProps {
  topicId: string;
}

/** Article's way into its topic. It holds its place, and leads on, before the title has come. */
export function TopicLink({ topicId }: TopicLinkProps) {
  const { t } = useTranslation(['topic', 'story']);
  const navigation = useRootNavigation();
  const hasLargeText = useHasLargeText();
  const { topic, status } = useTopic(topicId);
  const count = useShownSources(topic?.sourceIds ?? []).length;
  useFollowCarryOver(topicId, topic);
  if (status === 'missing') return null;

  const kind = t(topic?.status === 'archived' ? 'archivedLabel' : 'title');
  const title = topic?.title ?? t('untitled');
  const isStacked = hasLargeText || title.length > LONGEST_TITLE_BESIDE_BUTTON;
  return (
    <View
      className={clsx(
        'gap-3 rounded-card border border-line/70 bg-card px-4 py-3',
        isStacked ? 'items-start' : 'flex-row items-center',
      )}
    >
      <Touchable
        className={clsx('min-h-touch justify-center gap-0.5', isStacked ? 'w-full' : 'flex-1')}
        onPress={() => navigation.navigate('Topic', { id: topic?.id ?? topicId }, { pop: true })}
      >
        <View className="flex-row items-center gap-0.5">
          <Text variant="caption" tone="muted" className="shrink">
            {count > 0 ? `${kind} · ${t('story:sources', { count })}` : kind}
          </Text>
          <Icon name="chevron-forward" size={14} tone="muted" />
        </View>
        <Text variant="headline" numberOfLines={hasLargeText ? undefined : 3}>
          {title}
        </Text>
      </Touchable>
      {topic && <FollowButton topic={topic} shape="pill" />}
    </View>
  );
}
