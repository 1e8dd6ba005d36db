import { CATEGORIES, type Category } from '@vrelo/core';
import { useMemo, type Ref } from 'react';
import type { NewsListHandle } from '@/components/feed/NewsList';
import { useIsSavingData } from '@/hooks/device';
import { useListPrefetch } from '@/hooks/lists';
import { useAfterPaint, useSettled } from '@/hooks/time';
import { categoryList } from '@/lists/listKey';
import { CategoryPage } from './CategoryPage';
import { Pager } from './Pager';

const neighboursOf = (category: Category, order: readonly Category[]) =>
  order.filter((_, place) => Math.abs(place - order.indexOf(category)) === 1);

interface CategoryPagesProps {
  order: readonly Category[];
  chosen: Category;
  width: number;
  onChoose: (category: Category) => void;
  /** Receives the chosen category's list. */
  ref: Ref<NewsListHandle>;
}

export function CategoryPages({ order, chosen, width, onChoose, ref }: CategoryPagesProps) {
  // Drawing a page downloads its pictures.
  const drawsAhead = !useIsSavingData();
  // Waking a page restyles all its rows, which can wait until the pager has shown them.
  const awake = useAfterPaint(chosen);
  const settled = useSettled(chosen);
  const neighbours = useMemo(() => neighboursOf(settled, order), [order, settled]);
  useListPrefetch(useMemo(() => neighbours.map(categoryList), [neighbours]));

  return (
    <Pager
      pageCount={order.length}
      pageWidth={width}
      index={order.indexOf(chosen)}
      onSwipe={(place) => onChoose(order[place] ?? chosen)}
    >
      {/* Not in the reader's order: a view that is moved among its siblings loses its place. */}
      {CATEGORIES.map((category) => (
        <CategoryPage
          key={category}
          ref={category === awake ? ref : undefined}
          category={category}
          place={order.indexOf(category)}
          width={width}
          isChosen={category === awake}
          isBeside={neighboursOf(awake, order).includes(category)}
          isExpected={category === chosen || (drawsAhead && neighbours.includes(category))}
        />
      ))}
    </Pager>
  );
}
