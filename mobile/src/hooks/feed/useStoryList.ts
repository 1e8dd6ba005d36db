import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ListKey } from '@/lists/listKey';
import { summaryOf } from '@/lists/listState';
import { onlyShown } from '@/lists/sourceFilter';
import { newsClient } from '@/store/news';

/** Only an active list, the one that the reader looks at, loads by itself and loses its dot. */
export function useStoryList(key: ListKey, isActive = true) {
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
