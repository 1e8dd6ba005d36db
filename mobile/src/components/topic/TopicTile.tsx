import type { Highlight } from '@vrelo/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { highlighted } from '@/components/article/highlighted';
import { useRootNavigation } from '@/hooks/navigation';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/theme';

const TITLE_LINES = 3;

interface TopicTileProps {
  id: string;
  title: string;
  caption: ReactNode;
  /** Matches in the title. */
  highlights?: readonly Highlight[];
  /** A control beside the title, or under large text. */
  children?: ReactNode;
}

/** A card that opens its topic. */
export function TopicTile({ id, title, caption, highlights, children }: TopicTileProps) {
  const navigation = useRootNavigation();
  const hasLargeText = useHasLargeText();
  const isUncut = hasLargeText || highlights !== undefined;
  return (
    <Card className={hasLargeText ? 'items-end' : 'flex-row items-center'}>
      <Touchable
        testID="topic-tile"
        className={clsx('gap-1 py-3 pl-4 pr-2', hasLargeText ? 'w-full' : 'flex-1')}
        onPress={() => navigation.navigate('Topic', { id }, { pop: true })}
      >
        <View className="flex-row items-center gap-1.5">
          <Icon name="layers" size={14} tone="accent" />
          <Text variant="caption" tone="muted" className="shrink">
            {caption}
          </Text>
          <Icon name="chevron-forward" size={14} tone="muted" />
        </View>
        <Text variant="headline" numberOfLines={isUncut ? undefined : TITLE_LINES}>
          {highlighted(title, highlights)}
        </Text>
      </Touchable>
      {children && <View className="py-3 pr-3">{children}</View>}
    </Card>
  );
}
