import type { Category } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { TAB_ROLES, useTabListKeys } from '@/components/ui/tabSemantics';
import { useUnseenCategories } from '@/hooks/lists';
import { CategoryChip } from './CategoryChip';
import { useCentredChip } from './useCentredChip';

interface CategoryChipsProps {
  order: readonly Category[];
  chosen: Category;
  width: number;
  onChoose: (category: Category) => void;
  onChooseAgain: () => void;
}

export function CategoryChips({
  order,
  chosen,
  width,
  onChoose,
  onChooseAgain,
}: CategoryChipsProps) {
  const { t } = useTranslation('categories');
  const unseen = useUnseenCategories();
  const { rowRef, contentRef, chipRef, centre } = useCentredChip(chosen, order, width);
  const actionOf = (category: Category) => (category === chosen ? onChooseAgain : onChoose);
  const keys = useTabListKeys({
    tabs: order,
    chosen,
    chosenRef: chipRef,
    onPress: (category) => actionOf(category)(category),
  });

  return (
    <ScrollView
      ref={rowRef}
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      onContentSizeChange={centre}
    >
      <View
        ref={contentRef}
        collapsable={false}
        {...TAB_ROLES.list}
        aria-label={t('title')}
        className="flex-row gap-2 px-4 pb-1.5 pt-0.5"
        {...keys}
      >
        {order.map((category) => (
          <CategoryChip
            key={category}
            ref={category === chosen ? chipRef : undefined}
            category={category}
            isChosen={category === chosen}
            hasNews={category !== chosen && unseen.has(category)}
            onPress={actionOf(category)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
