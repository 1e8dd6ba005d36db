import type { TopicHit } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { highlighted } from '@/components/article/highlighted';
import { useRootNavigation } from '@/components/navigation/routes';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/theme/useHasLargeText';
import { useRelativeTime } from '@/hooks/time/useRelativeTime';

export function FoundTopic({ topic, highlights }: TopicHit) {
  const { t } = useTranslation('topic');
  const navigation = useRootNavigation();
  const age = useRelativeTime(topic.lastArticleAt);
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      testID="found-topic"
      className="flex-row items-center gap-3 rounded-card border border-line/70 bg-card py-3 pl-4 pr-3"
      onPress={() => navigation.navigate('Topic', { id: topic.id })}
    >
      {!hasLargeText && (
        <View className="size-10 items-center justify-center rounded-full bg-accent-tint">
          <Icon name="layers" tone="accent" />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="headline">{highlighted(topic.title, highlights)}</Text>
        <Text variant="caption" tone="muted">
          {t('articles', { count: topic.articleCount })} · {age}
        </Text>
      </View>
      <Icon name="chevron-forward" tone="muted" />
    </Touchable>
  );
}
