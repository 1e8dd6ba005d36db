import { useScrollToTop } from '@react-navigation/native';
import type { Category } from '@vrelo/core';
import { useCallback, useRef } from 'react';
import { CategoriesTitle } from '@/components/category/CategoriesTitle';
import { CategoryChips } from '@/components/category/CategoryChips';
import { CategoryPages } from '@/components/category/CategoryPages';
import type { NewsListHandle } from '@/components/feed/NewsList';
import { Screen } from '@/components/ui/Screen';
import { tapLightly } from '@/platform/haptics';
import { useChosenCategory } from '@/hooks/chips';
import { useColumnWidth } from '@/hooks/theme';
import { usePreferences } from '@/store/preferences';

export function CategoriesScreen() {
  const order = usePreferences((preferences) => preferences.categoryOrder);
  const [chosen, choose] = useChosenCategory();
  const width = useColumnWidth();
  const listRef = useRef<NewsListHandle>(null);
  useScrollToTop(listRef);

  const onChoose = useCallback(
    (category: Category) => {
      tapLightly();
      choose(category);
    },
    [choose],
  );
  const onChooseAgain = useCallback(() => listRef.current?.scrollToTop(), []);
  const onRefresh = useCallback(() => listRef.current?.refresh(), []);

  const choice = { order, chosen, width, onChoose };
  return (
    <Screen>
      <CategoriesTitle onRefresh={onRefresh} />
      <CategoryChips {...choice} onChooseAgain={onChooseAgain} />
      <CategoryPages {...choice} ref={listRef} />
    </Screen>
  );
}
