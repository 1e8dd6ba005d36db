import type { Source } from '@vrelo/core';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useRelativeTime } from '@/hooks/time/useRelativeTime';
import { formatTimeOfDay } from '@/i18n/dates';
import { SourceLogo } from './SourceLogo';

interface SourceBadgeProps {
  source: Source;
  publishedAt: number;
}

export function SourceBadge({ source, publishedAt }: SourceBadgeProps) {
  const age = useRelativeTime(publishedAt);
  return (
    <View accessible testID="source-badge" className="flex-row items-center gap-3">
      <SourceLogo source={source} size={40} />
      <View className="flex-1">
        <Text variant="headline">{source.name}</Text>
        <Text variant="caption" tone="muted">
          {`${age} · ${formatTimeOfDay(publishedAt)}`}
        </Text>
      </View>
    </View>
  );
}
