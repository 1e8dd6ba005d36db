import { DAY, type Source } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useNow, useRelativeTime } from '@/hooks/time';
import { formatDay, formatTimeOfDay } from '@/i18n/dates';
import { SourceLogo } from './SourceLogo';

interface SourceBadgeProps {
  source: Source;
  publishedAt: number;
}

export function SourceBadge({ source, publishedAt }: SourceBadgeProps) {
  const { i18n } = useTranslation();
  const age = useRelativeTime(publishedAt);
  // After "2 days ago", a time alone would not tell which day is meant.
  const day = useNow() - publishedAt >= DAY && formatDay(publishedAt, i18n.language);
  return (
    <View accessible testID="source-badge" className="flex-row items-center gap-3">
      <SourceLogo source={source} size={40} />
      <View className="flex-1">
        <Text variant="headline">{source.name}</Text>
        <Text variant="caption" tone="muted">
          {[age, day, formatTimeOfDay(publishedAt)].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
