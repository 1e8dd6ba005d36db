import type { Category } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { onSpace } from '@/components/settings/SettingsRow';
import { SwitchMark } from '@/components/settings/SwitchMark';
import { IconButton } from '@/components/ui/Button';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { removeOwnChip } from '@/hooks/chips';
import { useHasLargeText } from '@/hooks/theme';
import { isCategory, setOnHome, type Chip } from '@/store/chips';
import { usePreferences } from '@/store/preferences';
import { useChipLooks } from './ChipTab';

interface ChipOrderRowProps {
  chip: Chip;
  place: number;
  total: number;
  /** A press on the handle brings them, for a reader who cannot drag. */
  hasArrows: boolean;
  onPressHandle: () => void;
  onMove: (chip: Chip, place: number) => void;
}

export function ChipOrderRow(props: ChipOrderRowProps) {
  const { chip, place, total, hasArrows, onPressHandle, onMove } = props;
  const { t } = useTranslation('categories');
  const hasLargeText = useHasLargeText();
  const { name, icon, tone } = useChipLooks()(chip);
  const moves = [
    { name: 'up', icon: 'chevron-up', label: t('order.moveUp', { name }), to: place - 1 },
    { name: 'down', icon: 'chevron-down', label: t('order.moveDown', { name }), to: place + 1 },
  ] as const;
  const possibleMoves = moves.filter(({ to }) => to >= 0 && to < total);

  return (
    <View className="border-t border-subtle bg-card">
      <View className="flex-row flex-wrap justify-end">
        <View
          accessible
          testID="order-row"
          role="group"
          aria-label={t('order.place', { name, place: place + 1, total })}
          accessibilityActions={possibleMoves.map((move) => ({
            name: move.name,
            label: move.label,
          }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const move = possibleMoves.find((each) => each.name === nativeEvent.actionName);
            if (move) onMove(chip, move.to);
          }}
          className="min-h-14 max-w-full grow flex-row items-center gap-3 py-1 pl-4"
        >
          {!hasLargeText && <IconDisc icon={icon} size="small" tone={tone} />}
          <Text className="shrink">{name}</Text>
        </View>
        <View className="min-h-14 flex-row items-center">
          {isCategory(chip) ? (
            <OnHomeSwitch category={chip} label={`${t('onHome')}: ${name}`} />
          ) : (
            <IconButton
              kind="plain"
              icon="trash-outline"
              label={t('own.remove', { name })}
              onPress={() => removeOwnChip(chip)}
            />
          )}
          <Touchable
            aria-label={t('order.move', { name })}
            aria-expanded={hasArrows}
            className="w-touch items-center justify-center self-stretch web:cursor-grab web:!touch-none"
            onPress={onPressHandle}
          >
            <Icon name="reorder-three" size={22} tone={hasArrows ? 'accent' : 'muted'} />
          </Touchable>
        </View>
      </View>
      {hasArrows && (
        <View className="flex-row justify-end pb-1.5 pr-touch">
          {moves.map((move) => (
            <IconButton
              key={move.name}
              icon={move.icon}
              label={move.label}
              disabled={!possibleMoves.includes(move)}
              onPress={() => onMove(chip, move.to)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function OnHomeSwitch({ category, label }: { category: Category; label: string }) {
  const isOn = usePreferences(({ offHome }) => !offHome.includes(category));
  const flip = () => setOnHome(category, !isOn);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      className="min-h-touch justify-center pl-1"
      onPress={flip}
      {...onSpace(flip)}
    >
      <SwitchMark isOn={isOn} />
    </Touchable>
  );
}
