import { clsx } from 'clsx';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { TAB_ROLES, useTabListKeys } from '@/components/ui/tabSemantics';
import { useUnseenChips } from '@/hooks/lists';
import type { Chip } from '@/store/chips';
import { GRID } from '@/theme/tokens';
import { ChipTab } from './ChipTab';

const ROW_PADDING = 4 * GRID;

interface ChipRowProps {
  order: readonly Chip[];
  chosen: Chip;
  width: number;
  onChoose: (chip: Chip) => void;
  onChooseAgain: () => void;
}

export const ChipRow = memo(function ChipRow(props: ChipRowProps) {
  const { order, chosen, width, onChoose, onChooseAgain } = props;
  const { t } = useTranslation('categories');
  const unseen = useUnseenChips();
  const { rowRef, contentRef, chipRef, centre } = useCentredChip(chosen, order, width);
  const actionOf = (chip: Chip) => (chip === chosen ? onChooseAgain : onChoose);
  const keys = useTabListKeys({
    tabs: order,
    chosen,
    chosenRef: chipRef,
    onPress: (chip) => actionOf(chip)(chip),
  });

  const offset = useRef(0);
  const contentWidth = useRef(0);
  const [goesOnLeft, setGoesOnLeft] = useState(false);
  const [goesOnRight, setGoesOnRight] = useState(false);
  function markEnds() {
    setGoesOnLeft(offset.current > ROW_PADDING);
    setGoesOnRight(contentWidth.current - width - offset.current > ROW_PADDING);
  }

  return (
    <View>
      <ScrollView
        ref={rowRef}
        horizontal
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={markEnds}
        onContentSizeChange={(newWidth) => {
          contentWidth.current = newWidth;
          centre();
          markEnds();
        }}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.x;
          markEnds();
        }}
      >
        <View
          ref={contentRef}
          collapsable={false}
          {...TAB_ROLES.list}
          aria-label={t('title')}
          className="flex-row gap-2 px-4 pb-1.5 pt-0.5"
          {...keys}
        >
          {order.map((chip) => (
            <ChipTab
              key={chip}
              ref={chip === chosen ? chipRef : undefined}
              chip={chip}
              isChosen={chip === chosen}
              hasNews={chip !== chosen && unseen.has(chip)}
              onPress={actionOf(chip)}
            />
          ))}
        </View>
      </ScrollView>
      {goesOnLeft && <MoreChipsMark towards="back" />}
      {goesOnRight && <MoreChipsMark towards="forward" />}
    </View>
  );
});

/** A chip may end just at the screen's edge, and the row would then look complete. */
const MoreChipsMark = memo(function MoreChipsMark({ towards }: { towards: 'back' | 'forward' }) {
  return (
    <View
      testID={`more-chips-${towards}`}
      className={clsx(
        'pointer-events-none absolute bottom-1 top-0 justify-center bg-page/90',
        towards === 'back' ? 'left-0' : 'right-0',
      )}
    >
      <Icon name={towards === 'back' ? 'chevron-back' : 'chevron-forward'} size={ROW_PADDING} />
    </View>
  );
});

/** Keeps the chosen chip in the middle of its row. Give `chipRef` to that chip alone. */
function useCentredChip(chosen: Chip, order: readonly Chip[], rowWidth: number) {
  const rowRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const chipRef = useRef<View>(null);
  const hasCentred = useRef(false);
  const isMotionReduced = useReducedMotion();

  // Measured afresh each time: a dot that comes or goes moves every chip after it.
  const centre = useCallback(() => {
    if (!contentRef.current) return;
    chipRef.current?.measureLayout(contentRef.current, (left, _top, width) => {
      if (width === 0) return;
      const x = Math.max(0, left + (width - rowWidth) / 2);
      rowRef.current?.scrollTo({ x, animated: hasCentred.current && !isMotionReduced });
      hasCentred.current = true;
    });
  }, [isMotionReduced, rowWidth]);

  useEffect(centre, [centre, chosen, order]);

  return { rowRef, contentRef, chipRef, centre };
}
