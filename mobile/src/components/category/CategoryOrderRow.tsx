import type { Category } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/theme';
import { CATEGORY_ICONS } from '@/theme/categoryIcons';

interface CategoryOrderRowProps {
  category: Category;
  place: number;
  total: number;
  onMove: (category: Category, place: number) => void;
}

export function CategoryOrderRow({ category, place, total, onMove }: CategoryOrderRowProps) {
  const { t } = useTranslation(['categories', 'news']);
  const hasLargeText = useHasLargeText();
  const name = t(`news:category.${category}`);
  const moves = [
    { name: 'up', label: t('order.moveUp', { name }), to: place - 1 },
    { name: 'down', label: t('order.moveDown', { name }), to: place + 1 },
  ] as const;
  const possibleMoves = moves.filter(({ to }) => to >= 0 && to < total);

  return (
    <Card className="my-1 flex-row flex-wrap items-center justify-end pr-2">
      <View
        accessible
        testID="order-row"
        role="group"
        aria-label={t('order.place', { name, place: place + 1, total })}
        accessibilityActions={possibleMoves.map(({ to, ...action }) => action)}
        onAccessibilityAction={({ nativeEvent }) => {
          const move = possibleMoves.find((each) => each.name === nativeEvent.actionName);
          if (move) onMove(category, move.to);
        }}
        className="max-w-full grow web:touch-none"
      >
        <View className="min-h-14 flex-row items-center gap-2 py-1 pl-2.5">
          <Icon name="reorder-two" tone="muted" />
          {!hasLargeText && (
            <IconDisc icon={CATEGORY_ICONS[category]} size="small" tone={category} />
          )}
          <Text weight="semibold" className="shrink">
            {name}
          </Text>
        </View>
      </View>
      <View className="flex-row py-1.5">
        {moves.map((move) => (
          <IconButton
            key={move.name}
            icon={`chevron-${move.name}`}
            label={move.label}
            disabled={!possibleMoves.includes(move)}
            onPress={() => onMove(category, move.to)}
          />
        ))}
      </View>
    </Card>
  );
}
