import type { Source } from '@vrelo/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SourceLogo } from '@/components/source/SourceLogo';
import { Text } from '@/components/ui/Text';

interface BylineProps {
  source: Source;
  time: string;
  showsCity?: boolean;
  /** Cuts a long name short instead of wrapping. */
  isOneLine?: boolean;
  /** A tag after the time. */
  children?: ReactNode;
}

export function Byline({ source, time, showsCity, isOneLine, children }: BylineProps) {
  // Each part starts with a 12-point gap, and the row is shifted left by as much. So a part that
  // wraps to a new line loses its dot.
  return (
    <View className="shrink overflow-hidden">
      <View className={clsx('-ml-3 flex-row items-center', !isOneLine && 'flex-wrap')}>
        <View className="max-w-full shrink flex-row items-center gap-1.5 pl-3">
          <SourceLogo source={source} size={18} />
          <Text
            variant="caption"
            weight="bold"
            numberOfLines={isOneLine ? 1 : undefined}
            className="shrink"
          >
            {source.name}
          </Text>
        </View>
        <View className="max-w-full flex-row items-center">
          <View className="mx-[5px] size-0.5 rounded-full bg-muted" />
          <Text variant="caption" tone="muted" className="shrink">
            {showsCity && source.city ? `${source.city} · ${time}` : time}
          </Text>
        </View>
        {children && <View className="max-w-full pl-3">{children}</View>}
      </View>
    </View>
  );
}
