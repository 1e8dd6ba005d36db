import type { Source } from '@vrelo/core';
import { View } from 'react-native';
import { SourceCountBadge } from '@/components/source/SourceCountBadge';
import { SourceLogo } from '@/components/source/SourceLogo';
import { Text } from '@/components/ui/Text';

interface StoryBylineProps {
  source: Source;
  age: string;
  sourceCount: number;
}

export function StoryByline({ source, age, sourceCount }: StoryBylineProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1 pr-6">
      <View className="min-h-6 max-w-full flex-row items-center gap-1.5">
        <SourceLogo source={source} size={18} />
        <Text variant="caption" weight="bold" numberOfLines={1} className="shrink">
          {source.name}
        </Text>
      </View>
      <Text variant="caption" tone="muted" className="mr-1">
        {`· ${age}`}
      </Text>
      {sourceCount > 1 && <SourceCountBadge count={sourceCount} />}
    </View>
  );
}
