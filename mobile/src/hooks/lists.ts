import type { Article, Category } from '@vrelo/core';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ListKey } from '@/lists/listKey';
import { summaryOf } from '@/lists/listState';
import { onlyShown } from '@/lists/sourceFilter';
import { unseenCategoriesOf } from '@/lists/unseenNews';
import { newsClient } from '@/store/news';
import { useIsSavingData } from './device';

/** Only an active list, the one that the reader looks at, loads by itself and loses its dot. */
export function useNewsList(key: ListKey, isActive = true) {
  const { store } = newsClient.list(key);
  const filter = useStore(newsClient.frontPage.store, (front) => front.filter);
  const isOffline = useStore(newsClient.isOffline);
  const rows = useStore(store, (list) => list.rows);
  const summary = useStore(
    store,
    useShallow((list) => summaryOf(list, { filter, isOffline })),
  );
  const articles = useMemo(() => onlyShown(rows, filter), [rows, filter]);
  const actions = useMemo(
    () => ({
      loadMore: () => newsClient.list(key).loadMore(),
      refresh: () => newsClient.refresh(key),
      showNew: () => newsClient.showNew(key),
      setAtTop: (isAtTop: boolean) => newsClient.setAtTop(key, isAtTop),
    }),
    [key],
  );

  useEffect(() => (isActive ? newsClient.visit(key) : undefined), [key, isActive]);

  return { articles, ...summary, ...actions };
}

/** Long enough that chips which the reader only passes through fetch no neighbours. */
const IDLE_DELAY = 400;

/** Loads these lists' first pages once the reader has settled. Memoise `keys`. */
export function useListPrefetch(keys: readonly ListKey[]): void {
  const isSavingData = useIsSavingData();

  useEffect(() => {
    if (isSavingData) return;
    const timer = setTimeout(() => void newsClient.prefetch(keys), IDLE_DELAY);
    return () => clearTimeout(timer);
  }, [keys, isSavingData]);
}

/** How many screens before a list's end its next page is asked for. */
export function useScreensAhead(): number {
  return useIsSavingData() ? 0 : 2;
}

export function useFrontPage(): { breaking: Article | null; topStories: Article[] } {
  return useStore(
    newsClient.frontPage.store,
    useShallow(({ breaking, topStories }) => ({ breaking, topStories })),
  );
}

/** The categories with news since the reader last looked at them. */
export function useUnseenCategories(): ReadonlySet<Category> {
  const filter = useStore(newsClient.frontPage.store, (front) => front.filter);
  return useStore(
    newsClient.unseen,
    useShallow((unseen) => unseenCategoriesOf(unseen, filter)),
  );
}
