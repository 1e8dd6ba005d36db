import { CATEGORIES, type Category } from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { tapLightly } from '@/platform/haptics';
import { Text } from '@/components/ui/Text';
import { setPreferences, usePreferences } from '@/store/preferences';
import { CategoryOrderRow } from './CategoryOrderRow';
import { DraggableRows } from './DraggableRows';

/** Every change is saved as it is made, so leaving by any route loses nothing. */
export function CategoryOrderList() {
  const { t } = useTranslation(['categories', 'news']);
  const order = usePreferences((preferences) => preferences.categoryOrder);
  const [announcement, setAnnouncement] = useState('');
  const total = order.length;

  function save(categoryOrder: Category[], outcome: string) {
    setPreferences({ categoryOrder });
    tapLightly();
    // A browser announces only what a live region shows.
    if (Platform.OS === 'web') setAnnouncement(outcome);
    else AccessibilityInfo.announceForAccessibility(outcome);
  }

  function move(category: Category, place: number) {
    const moved = order.filter((other) => other !== category);
    moved.splice(place, 0, category);
    const name = t(`news:category.${category}`);
    save(moved, t('order.place', { name, place: place + 1, total }));
  }

  return (
    <ScrollView>
      <View className="gap-3 px-4 pb-4">
        <Text variant="detail" tone="muted">
          {t('order.hint')}
        </Text>
        <DraggableRows onDrop={(from, to) => order[from] && move(order[from], to)}>
          {order.map((category, place) => (
            <CategoryOrderRow
              key={category}
              category={category}
              place={place}
              total={total}
              onMove={move}
            />
          ))}
        </DraggableRows>
        <Button
          kind="plain"
          label={t('order.reset')}
          disabled={order.every((category, place) => category === CATEGORIES[place])}
          onPress={() => save([...CATEGORIES], t('order.wasReset'))}
        />
        <Text role="status" className="absolute size-px overflow-hidden opacity-0">
          {announcement}
        </Text>
      </View>
    </ScrollView>
  );
}
