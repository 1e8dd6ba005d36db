import type { Category } from '@vrelo/core';
import { memo, useMemo, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlankRows } from '@/components/feed/ListSkeleton';
import { NewsList, type NewsListHandle } from '@/components/feed/NewsList';
import { panelFocus } from '@/components/ui/tabSemantics';
import { categoryList } from '@/lists/listKey';
import { CATEGORY_ICONS } from '@/theme/categoryIcons';

interface CategoryPageProps {
  category: Category;
  place: number;
  width: number;
  isChosen: boolean;
  /** The reader is on the way here, or likely to swipe here next. */
  isExpected: boolean;
  /** A swipe would uncover it. */
  isBeside: boolean;
  ref?: Ref<NewsListHandle>;
}

/**
 * Draws no list until it is chosen or expected. From then on it stays, with about a screenful of
 * rows, so that coming back costs no drawing and finds the exact place.
 */
export const CategoryPage = memo(function CategoryPage({
  category,
  place,
  width,
  isChosen,
  isExpected,
  isBeside,
  ref,
}: CategoryPageProps) {
  const { t } = useTranslation(['categories', 'news']);
  const [isDrawn, setIsDrawn] = useState(false);
  const emptyNotice = useMemo(
    () => ({ icon: CATEGORY_ICONS[category], tone: category, title: t('empty') }),
    [category, t],
  );

  if (!isDrawn && (isChosen || isExpected)) setIsDrawn(true);
  if (!isDrawn && !isBeside) return null;
  return (
    <View
      testID={`page-${category}`}
      collapsable={false}
      role="tabpanel"
      aria-label={t(`news:category.${category}`)}
      aria-hidden={!isChosen}
      {...panelFocus(isChosen)}
      className="absolute inset-y-0"
      style={{ left: place * width, width }}
    >
      {isDrawn ? (
        <NewsList
          ref={ref}
          listKey={categoryList(category)}
          isActive={isChosen}
          emptyNotice={emptyNotice}
          withLead
        />
      ) : (
        <View className="flex-1 overflow-hidden pt-1">
          <BlankRows withLead />
        </View>
      )}
    </View>
  );
});
