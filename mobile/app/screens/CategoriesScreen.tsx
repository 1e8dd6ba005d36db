import { useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipPages } from '@/components/chips/ChipPages';
import { ChipRow } from '@/components/chips/ChipRow';
import type { NewsListHandle } from '@/components/feed/NewsList';
import { RefreshButton } from '@/components/feed/RefreshButton';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/Titles';
import { useChipOrder, useChosenChip } from '@/hooks/chips';
import { useRootNavigation } from '@/hooks/navigation';
import { useColumnWidth } from '@/hooks/theme';
import { tapLightly } from '@/platform/haptics';
import type { Chip } from '@/store/chips';

export function CategoriesScreen() {
  const order = useChipOrder();
  const [chosen, choose] = useChosenChip(order);
  const width = useColumnWidth();
  const listRef = useRef<NewsListHandle>(null);
  useScrollToTop(listRef);

  const onChoose = useCallback(
    (chip: Chip) => {
      tapLightly();
      choose(chip);
    },
    [choose],
  );
  const onChooseAgain = useCallback(() => listRef.current?.scrollToTop(), []);
  const onRefresh = useCallback(() => listRef.current?.refresh(), []);

  const choice = { order, chosen, width, onChoose };
  return (
    <Screen>
      <Title onRefresh={onRefresh} />
      <ChipRow {...choice} onChooseAgain={onChooseAgain} />
      <ChipPages {...choice} ref={listRef} />
    </Screen>
  );
}

const Title = memo(function Title({ onRefresh }: { onRefresh: () => void }) {
  const { t } = useTranslation('categories');
  const navigation = useRootNavigation();
  return (
    <ScreenTitle title={t('title')}>
      <View className="flex-row gap-1">
        <RefreshButton onPress={onRefresh} />
        <IconButton
          icon="options-outline"
          label={t('edit')}
          onPress={() => navigation.navigate('CategoryOrder')}
        />
      </View>
    </ScreenTitle>
  );
});
