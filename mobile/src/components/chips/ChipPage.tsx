import type { Category } from '@vrelo/core';
import { memo, useMemo, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MostReported } from '@/components/article/MostReported';
import { BlankRows } from '@/components/feed/ListSkeleton';
import { NewsList, type NewsListHandle } from '@/components/feed/NewsList';
import { panelFocus } from '@/components/ui/tabSemantics';
import { useMostReported } from '@/lists/frontPage';
import { chipList } from '@/lists/listKey';
import { isCategory, type Chip } from '@/store/chips';
import { useChipLooks } from './ChipTab';

interface ChipPageProps {
  chip: Chip;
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
export const ChipPage = memo(function ChipPage({ ref, ...props }: ChipPageProps) {
  const { chip, place, width, isChosen, isExpected, isBeside } = props;
  const { t } = useTranslation('categories');
  const { name, icon, tone } = useChipLooks()(chip);
  const [isDrawn, setIsDrawn] = useState(false);
  const title = isCategory(chip) ? t('empty') : t('own.empty', { name });
  const emptyNotice = useMemo(() => ({ icon, tone, title }), [icon, tone, title]);
  const header = useMemo(() => isCategory(chip) && <CategoryHeader category={chip} />, [chip]);

  if (!isDrawn && (isChosen || isExpected)) setIsDrawn(true);
  if (!isDrawn && !isBeside) return null;
  return (
    <View
      testID={`page-${chip}`}
      collapsable={false}
      role="tabpanel"
      aria-label={name}
      aria-hidden={!isChosen}
      {...panelFocus(isChosen)}
      className="absolute inset-y-0"
      style={{ left: place * width, width }}
    >
      {isDrawn ? (
        <NewsList
          ref={ref}
          listKey={chipList(chip)}
          isActive={isChosen}
          {...{ emptyNotice, header }}
        />
      ) : (
        <View className="flex-1 overflow-hidden pt-1">
          <BlankRows />
        </View>
      )}
    </View>
  );
});

function CategoryHeader({ category }: { category: Category }) {
  return <MostReported articles={useMostReported((picks) => picks[category]) ?? []} />;
}
