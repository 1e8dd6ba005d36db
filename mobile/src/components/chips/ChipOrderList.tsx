import { CATEGORIES } from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Text } from '@/components/ui/Text';
import { GroupLabel } from '@/components/ui/Titles';
import { useChipOrder } from '@/hooks/chips';
import { useHasLargeText } from '@/hooks/theme';
import { tapLightly } from '@/platform/haptics';
import { isCategory, moveChip, setChipOrder, type Chip } from '@/store/chips';
import { ChipOrderRow } from './ChipOrderRow';
import { useChipLooks } from './ChipTab';
import { DraggableRows } from './DraggableRows';

/** Every change is saved as it is made, so leaving by any route loses nothing. */
export function ChipOrderList() {
  const { t } = useTranslation('categories');
  const order = useChipOrder();
  const hasLargeText = useHasLargeText();
  const lookOf = useChipLooks();
  const [announcement, setAnnouncement] = useState('');
  const [withArrows, setWithArrows] = useState<Chip | null>(null);
  const total = order.length;
  const originalOrder = [...order.filter((chip) => !isCategory(chip)), ...CATEGORIES];

  function announce(outcome: string) {
    tapLightly();
    // A browser announces only what a live region shows.
    if (Platform.OS === 'web') setAnnouncement(outcome);
    else AccessibilityInfo.announceForAccessibility(outcome);
  }

  function move(chip: Chip, place: number) {
    moveChip(chip, place);
    announce(t('order.place', { name: lookOf(chip).name, place: place + 1, total }));
  }

  function reset() {
    setChipOrder(originalOrder);
    announce(t('order.wasReset'));
  }

  return (
    <View className="gap-2 px-4 pb-4 pt-3">
      <View className="flex-row justify-end">
        {!hasLargeText && <GroupLabel label={t('order.heading')} className="grow" />}
        <GroupLabel label={t('onHome')} className="mr-9" />
      </View>
      <Card>
        {/* Every row draws a line above itself, and this pulls the first one out of sight. */}
        <DoubleTapGuard rowCount={total} className="-mt-px">
          <DraggableRows onDrop={(from, to) => order[from] && move(order[from], to)}>
            {order.map((chip, place) => (
              <ChipOrderRow
                key={chip}
                {...{ chip, place, total }}
                hasArrows={chip === withArrows}
                onPressHandle={() => setWithArrows(chip === withArrows ? null : chip)}
                onMove={move}
              />
            ))}
          </DraggableRows>
        </DoubleTapGuard>
      </Card>
      <Button
        kind="plain"
        label={t('order.reset')}
        disabled={order.every((chip, place) => chip === originalOrder[place])}
        onPress={reset}
      />
      <Text role="status" className="absolute size-px overflow-hidden opacity-0">
        {announcement}
      </Text>
    </View>
  );
}
