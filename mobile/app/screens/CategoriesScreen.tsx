import { useScrollToTop } from '@react-navigation/native';
import type { Category } from '@vrelo/core';
import { useCallback, useRef } from 'react';
import { CategoriesTitle } from '@/components/category/CategoriesTitle';
import { CategoryChips } from '@/components/category/CategoryChips';
import { CategoryPages } from '@/components/category/CategoryPages';
import type { StoryListHandle } from '@/components/feed/StoryList';
import { Screen } from '@/components/ui/Screen';
import { tapLightly } from '@/components/ui/tapLightly';
import { useChosenCategory } from '@/hooks/feed/useChosenCategory';
import { useColumnWidth } from '@/hooks/theme/useColumnWidth';
import { usePreferences } from '@/store/preferences';

export function CategoriesScreen() {
  const order = usePreferences((preferences) => preferences.categoryOrder);
  const [chosen, choose] = useChosenCategory();
  const width = useColumnWidth();
  const listRef = useRef<StoryListHandle>(null);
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
