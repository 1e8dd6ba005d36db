import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ListKey } from '@/lists/listKey';
import { summaryOf } from '@/lists/listState';
import { onlyShown } from '@/lists/sourceFilter';
import { newsDesk } from '@/store/news';

/** Only an active list, the one that the reader looks at, loads by itself and loses its dot. */
export function useStoryList(key: ListKey, isActive = true) {
  const { store } = newsDesk.list(key);
  const filter = useStore(newsDesk.frontPage.store, (front) => front.filter);
  const isOffline = useStore(newsDesk.isOffline);
  const rows = useStore(store, (list) => list.rows);
  const summary = useStore(
    store,
    useShallow((list) => summaryOf(list, { filter, isOffline })),
  );
  const articles = useMemo(() => onlyShown(rows, filter), [rows, filter]);
  const actions = useMemo(
    () => ({
      loadMore: () => newsDesk.list(key).loadMore(),
      refresh: () => newsDesk.refresh(key),
      showNew: () => newsDesk.showNew(key),
      setAtTop: (isAtTop: boolean) => newsDesk.setAtTop(key, isAtTop),
    }),
    [key],
  );

  useEffect(() => (isActive ? newsDesk.visit(key) : undefined), [key, isActive]);

  return { articles, ...summary, ...actions };
}
