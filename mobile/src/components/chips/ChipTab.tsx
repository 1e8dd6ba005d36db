import { clsx } from 'clsx';
import { memo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TAB_ROLES, tabStop } from '@/components/ui/tabSemantics';
import { Text } from '@/components/ui/Text';
import { PRESS_DELAY_MS } from '@/components/ui/Touchable';
import { isSearchList } from '@/lists/listKey';
import { useTextScale } from '@/platform/textScale';
import { isCategory, useOwnChips, type Chip } from '@/store/chips';
import { CATEGORY_ICONS } from '@/theme/categoryIcons';
import type { ColourRole } from '@/theme/tokens';

const ICON_SIZE = 16;
const DOT_SIZE = 7;

interface ChipLook {
  name: string;
  icon: IconName;
  tone: ColourRole;
}

export function useChipLooks(): (chip: Chip) => ChipLook {
  const { t } = useTranslation('news');
  const pins = useOwnChips((state) => state.pins);
  return (chip) => {
    if (isCategory(chip))
      return { name: t(`category.${chip}`), icon: CATEGORY_ICONS[chip], tone: chip };
    const name = pins.find((pin) => pin.chip === chip)?.name ?? '';
    return { name, icon: isSearchList(chip) ? 'pin' : 'newspaper', tone: 'accent' };
  };
}

interface ChipTabProps {
  chip: Chip;
  isChosen: boolean;
  hasNews: boolean;
  onPress: (chip: Chip) => void;
  ref?: Ref<View>;
}

export const ChipTab = memo(function ChipTab({
  chip,
  isChosen,
  hasNews,
  onPress,
  ref,
}: ChipTabProps) {
  const { t } = useTranslation('categories');
  const scale = useTextScale();
  const look = useChipLooks()(chip);
  // Pressed, it only changes colour: dimming has a browser redo every drawn page's layers mid-tap.
  return (
    <Pressable
      ref={ref}
      {...TAB_ROLES.tab}
      aria-label={hasNews ? t('withNews', { name: look.name }) : look.name}
      aria-selected={isChosen}
      {...tabStop(isChosen)}
      unstable_pressDelay={PRESS_DELAY_MS}
      className="min-h-touch justify-center rounded-full"
      onPress={() => onPress(chip)}
    >
      {({ pressed }) => (
        <ChipPill {...look} isFilled={isChosen} isPressed={pressed}>
          {hasNews && (
            <View
              testID="news-dot"
              className="aspect-square rounded-full bg-accent"
              style={{ width: DOT_SIZE * scale }}
            />
          )}
        </ChipPill>
      )}
    </Pressable>
  );
});

interface ChipPillProps extends ChipLook {
  isFilled?: boolean;
  isPressed?: boolean;
  children?: ReactNode;
}

export function ChipPill({ name, icon, tone, isFilled, isPressed, children }: ChipPillProps) {
  const grounds = isFilled ? { idle: tone, pressed: 'muted' } : { idle: 'card', pressed: 'line' };
  const ground = isPressed ? grounds.pressed : grounds.idle;
  const scale = useTextScale();
  return (
    <View
      className={clsx(
        'max-w-[280px] flex-row items-center gap-1.5 rounded-full border px-3.5 py-[7.5px]',
        isFilled ? `border-${tone}` : 'border-line',
        `bg-${ground}`,
      )}
    >
      <Icon name={icon} size={ICON_SIZE * scale} tone={isFilled ? 'on-accent' : tone} />
      <Text
        variant="detail"
        weight="bold"
        tone={isFilled ? 'on-accent' : 'ink'}
        numberOfLines={1}
        className="shrink"
      >
        {name}
      </Text>
      {children}
    </View>
  );
}
