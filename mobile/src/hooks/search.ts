import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  MINUTE,
  querySchema,
  tidyQuery,
  type ArticleCursor,
  type SearchFilters,
} from '@vrelo/core';
import { useEffect, useMemo, useState } from 'react';
import { fetchSearchPage, warmSearch } from '@/api/search';
import type { ListSummary } from '@/lists/listState';
import { useNetwork } from '@/store/network';
import { retryNews } from '@/lists/news';
import { usePreferences } from '@/store/preferences';
import { useSourceChoices } from './sources';

const DEBOUNCE_MS = 300;

/** The field's text, and the query that follows it: after a pause in typing, or at once on `ask`. */
export function useTypedQuery() {
  const [text, type] = useState('');
  const [query, setQuery] = useState('');
  const typed = tidyQuery(text);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  function ask(whole: string) {
    type(whole);
    setQuery(tidyQuery(whole));
  }

  return { text, typed, query, type, ask };
}

/** The filters that the reader chose, less a source that has since been hidden or disabled. */
export function useSearchFilters() {
  const [chosen, setFilters] = useState<SearchFilters>({});
  const sources =
    useSourceChoices()?.flatMap(({ source, isHidden }) => (isHidden ? [] : source)) ?? [];
  const sourceId = sources.find(({ id }) => id === chosen.sourceId)?.id;
  return { filters: { ...chosen, sourceId }, sources, setFilters };
}

const NO_PAGES = { pages: [], pageParams: [] };

export type SearchHits = ReturnType<typeof useSearchHits>;

/** Each request has its own place in the cache, so a slow answer cannot replace a newer one. */
export function useSearchHits(query: string, chosen: SearchFilters) {
  const hiddenSourceIds = usePreferences((preferences) => preferences.hiddenSourceIds);
  const isConnected = useNetwork((network) => network.isConnected);
  const isValid = querySchema.safeParse(query).success;
  const request = { query, filters: { ...chosen, hiddenSourceIds } };
  const answer = useInfiniteQuery({
    queryKey: ['search', request],
    queryFn: async ({ pageParam: after }: { pageParam: ArticleCursor | null }) => {
      const page = await fetchSearchPage({ ...request, after });
      // A card needs its source, which a launch without the server has not loaded.
      retryNews();
      return { ...page, request };
    },
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    enabled: isValid && isConnected,
    // Results stay while the reader types on, but not once the field has been emptied.
    placeholderData: keepPreviousData,
    initialData: isValid ? undefined : NO_PAGES,
    staleTime: MINUTE,
    gcTime: MINUTE,
  });
  const pages = answer.data?.pages;
  const hits = useMemo(() => pages?.flatMap((page) => page.hits) ?? [], [pages]);
  const topics = pages?.[0]?.topics ?? [];

  function statusOf() {
    const isAnswered = isValid && pages !== undefined && !answer.isPlaceholderData;
    if (!isAnswered && !isConnected) return 'offline';
    if (hits.length + topics.length > 0) return 'ready';
    if (answer.isFetching || !isValid) return 'loading';
    return answer.isError ? 'failed' : 'empty';
  }

  function moreOf(): ListSummary['more'] {
    if (answer.isFetching || answer.isPlaceholderData) return 'loading';
    if (answer.isFetchNextPageError) return 'failed';
    if (!answer.hasNextPage) return 'end';
    // The server went far back for nothing, so going further is the reader's choice.
    return pages?.at(-1)?.hits.length === 0 ? 'manual' : 'idle';
  }

  return {
    hits,
    topics,
    status: statusOf(),
    more: moreOf(),
    /** Changes when the answer to another request arrives. */
    key: JSON.stringify(pages?.[0]?.request),
    loadMore: () => void answer.fetchNextPage({ cancelRefetch: false }),
    renew: () => {
      if (answer.isStale || answer.isError) void answer.refetch({ cancelRefetch: false });
    },
  } as const;
}

/** Starts the function when the tab opens, unless that was done a few minutes ago. */
export function useWarmSearch(): void {
  useQuery({
    queryKey: ['searchWarmUp'],
    queryFn: warmSearch,
    enabled: useIsFocused(),
    notifyOnChangeProps: [],
  });
}
