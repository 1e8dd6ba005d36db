import type { Source } from '@vrelo/core';
import { View } from 'react-native';
import { SourceCountBadge } from '@/components/source/SourceCountBadge';
import { SourceLogo } from '@/components/source/SourceLogo';
import { Text } from '@/components/ui/Text';

interface BylineProps {
  source: Source;
  time: string;
  sourceCount?: number;
}

export function Byline({ source, time, sourceCount = 1 }: BylineProps) {
  // Each part leads with a 12-point gap. The row hangs out by as much, which clips the dot from
  // a time that has wrapped. The margin on the right is the place of the bookmark.
  return (
    <View className="mr-6 overflow-hidden">
      <View className="-ml-3 flex-row flex-wrap items-center">
        <View className="min-h-6 max-w-full flex-row items-center gap-1.5 pl-3">
          <SourceLogo source={source} size={18} />
          <Text variant="caption" weight="bold" className="shrink">
            {source.name}
          </Text>
        </View>
        <View className="max-w-full flex-row items-center">
          <View className="mx-[5px] size-0.5 rounded-full bg-muted" />
          <Text variant="caption" tone="muted" className="shrink">
            {time}
          </Text>
        </View>
        {sourceCount > 1 && (
          <View className="pl-3">
            <SourceCountBadge count={sourceCount} />
          </View>
        )}
      </View>
    </View>
  );
}
