import { useQuery } from '@tanstack/react-query';
import type { Article } from '@vrelo/core';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { changeLogQuery } from '@/lists/changeLog';
import { usePicks } from '@/lists/frontPage';
import type { ListKey } from '@/lists/listKey';
import { listQuery, loadMore, noteScroll } from '@/lists/listQuery';
import { cardsOf, summaryOf } from '@/lists/listState';
import { matchesOf, matchesQuery } from '@/lists/matches';
import { prefetchLists, refreshList, retryNews, showNewStories, useIsOffline } from '@/lists/news';
import { readingOf, useReadings } from '@/lists/reading';
import { useKnownSources } from '@/lists/sources';
import { markSeen, unseenChipsOf, useUnseenNews } from '@/lists/unseenNews';
import type { Chip } from '@/store/chips';
import { useIsSavingData } from './device';

/** Only an active list, the one that the reader looks at, loads by itself and loses its dot. */
export function useNewsList(key: ListKey, isActive = true) {
  const { data: contents, isError: hasFailed } = useQuery({ ...listQuery(key), enabled: isActive });
  const { data: log } = useQuery({ ...changeLogQuery, enabled: false });
  const matches = matchesOf(key, useQuery({ ...matchesQuery, enabled: false }).data);
  const filter = useKnownSources((state) => state.filter);
  const wanted = useReadings(() => readingOf(key).wanted);
  const firstNew = useReadings(() => readingOf(key).firstNew);
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const articles = useMemo(() => cardsOf({ contents, log, filter }), [contents, log, filter]);
  const summary = useMemo(
    () => summaryOf({ contents, log, matches, filter, wanted }, { hasFailed, isOffline }),
    [contents, log, matches, filter, wanted, hasFailed, isOffline],
  );
  const actions = useMemo(
    () => ({
      loadMore: () => loadMore(key),
      refresh: () => {
        setIsRefreshing(true);
        return refreshList(key).finally(() => setIsRefreshing(false));
      },
      showNew: () => showNewStories(key),
      retry: retryNews,
      noteScroll: (isAtTop: boolean) => noteScroll(key, isAtTop),
    }),
    [key],
  );

  useEffect(() => {
    if (isActive) markSeen(key);
  }, [key, isActive]);

  return { articles, gaps: contents.gaps, firstNew, isRefreshing, ...summary, ...actions };
}

/** Long enough that chips which the reader only passes through fetch no neighbours. */
const IDLE_DELAY = 400;

/** Loads these lists' first pages once the reader has settled. Memoise `keys`. */
export function useListPrefetch(keys: readonly ListKey[]): void {
  const isSavingData = useIsSavingData();

  useEffect(() => {
    if (isSavingData) return;
    const timer = setTimeout(() => void prefetchLists(keys), IDLE_DELAY);
    return () => clearTimeout(timer);
  }, [keys, isSavingData]);
}

/** How many screens before a list's end its next page is asked for. */
export function useScreensAhead(): number {
  return useIsSavingData() ? 0 : 1;
}

export function useFrontPage(): { breaking: Article | null; topStories: Article[] } {
  return usePicks(useShallow(({ breaking, topStories }) => ({ breaking, topStories })));
}

/** The chips with news since the reader last looked at them. */
export function useUnseenChips(): ReadonlySet<Chip> {
  const filter = useKnownSources((state) => state.filter);
  return useUnseenNews(useShallow((unseen) => unseenChipsOf(unseen, filter)));
}
