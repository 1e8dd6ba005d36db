import { memo, useEffect, useMemo, type Ref } from 'react';
import type { NewsListHandle } from '@/components/feed/NewsList';
import { useIsSavingData } from '@/hooks/device';
import { useListPrefetch } from '@/hooks/lists';
import { useAfterPaint, useSettled } from '@/hooks/time';
import { chipList } from '@/lists/listKey';
import { setLastChip, type Chip } from '@/store/chips';
import { ChipPage } from './ChipPage';
import { Pager } from './Pager';

const neighboursOf = (chip: Chip, order: readonly Chip[]) =>
  order.filter((_, place) => Math.abs(place - order.indexOf(chip)) === 1);

interface ChipPagesProps {
  order: readonly Chip[];
  chosen: Chip;
  width: number;
  onChoose: (chip: Chip) => void;
  /** Receives the chosen chip's list. */
  ref: Ref<NewsListHandle>;
}

export const ChipPages = memo(function ChipPages({ ref, ...props }: ChipPagesProps) {
  const { order, chosen, width, onChoose } = props;
  // Drawing a page downloads its pictures.
  const drawsAhead = !useIsSavingData();
  // Waking a page restyles all its rows, and every text hears of a changed preference. Both can
  // wait until the pager has shown the page.
  const awake = useAfterPaint(chosen);
  useEffect(() => setLastChip(awake), [awake]);
  const settled = useSettled(chosen);
  const neighbours = useMemo(() => neighboursOf(settled, order), [order, settled]);
  useListPrefetch(useMemo(() => neighbours.map(chipList), [neighbours]));

  return (
    <Pager
      pageCount={order.length}
      pageWidth={width}
      index={order.indexOf(chosen)}
      onSwipe={(place) => onChoose(order[place] ?? chosen)}
    >
      {/* Not in the reader's order: a view that is moved among its siblings loses its place. */}
      {[...order].sort().map((chip) => (
        <ChipPage
          key={chip}
          ref={chip === awake ? ref : undefined}
          chip={chip}
          place={order.indexOf(chip)}
          width={width}
          isChosen={chip === awake}
          isBeside={neighboursOf(awake, order).includes(chip)}
          isExpected={chip === chosen || (drawsAhead && neighbours.includes(chip))}
        />
      ))}
    </Pager>
  );
});
