import { CATEGORIES, type Category } from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button } from '@/components/ui/Button';
import { tapLightly } from '@/components/ui/tapLightly';
import { Text } from '@/components/ui/Text';
import { setPreferences, usePreferences } from '@/store/preferences';
import { GRID } from '@/theme/tokens';
import { CategoryOrderRow } from './CategoryOrderRow';

/** Every change is saved as it is made, so leaving by any route loses nothing. */
export function CategoryOrderList() {
  const { t } = useTranslation(['categories', 'story']);
  const order = usePreferences((preferences) => preferences.categoryOrder);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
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
    const name = t(`story:category.${category}`);
    save(moved, t('order.place', { name, place: place + 1, total }));
  }

  return (
    <Animated.ScrollView ref={scrollRef}>
      <View className="gap-4 px-4 pb-4">
        <Text variant="detail" tone="muted">
          {t('order.hint')}
        </Text>
        <Sortable.Grid
          data={order}
          rowGap={2 * GRID}
          customHandle
          overDrag="vertical"
          activeItemScale={1.03}
          inactiveItemOpacity={1}
          scrollableRef={scrollRef}
          onDragStart={tapLightly}
          onDragEnd={({ data, toIndex }) => {
            if (data[toIndex]) move(data[toIndex], toIndex);
          }}
          renderItem={({ item, index }) => (
            <CategoryOrderRow category={item} place={index} total={total} onMove={move} />
          )}
        />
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
    </Animated.ScrollView>
  );
}
