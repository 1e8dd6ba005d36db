import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  candidatesAsShown,
  MINUTE,
  querySchema,
  rankStories,
  tidyQuery,
  type ArticleHit,
  type SearchFilters,
  type SearchRequest,
  type Topic,
} from '@vrelo/core';
import uniqBy from 'es-toolkit/compat/uniqBy';
import { useEffect, useMemo, useState } from 'react';
import { readInTime } from '@/api/queryClient';
import { fetchSearchPage, warmSearch } from '@/api/search';
import { fetchTopics } from '@/api/topics';
import { candidatesOf, frontPageQuery } from '@/lists/frontPage';
import { useKnownSources } from '@/lists/sources';
import type { ListSummary } from '@/lists/listState';
import { useNetwork } from '@/store/network';
import { retryNews } from '@/lists/news';
import { usePreferences } from '@/store/preferences';
import { useSourceChoices } from './sources';

const DEBOUNCE_MS = 300;
const CURRENT_TOPIC_COUNT = 5;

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

/** With an empty field, a chosen source is listed. */
export const canSearch = (query: string, { sourceId }: SearchFilters) =>
  query === '' ? Boolean(sourceId) : querySchema.safeParse(query).success;

/** An event's other reports are behind its card's "+3", which the news of one source lacks. */
const cardIdOf = ({ article }: ArticleHit) =>
  article.eventSourceIds.length > 1 ? article.eventId : article.id;

type PageParam = Pick<SearchRequest, 'query' | 'after'>;

const NO_PAGES = { pages: [], pageParams: [] };

export type SearchHits = ReturnType<typeof useSearchHits>;

/** Each request has its own place in the cache, so a slow answer cannot replace a newer one. */
export function useSearchHits(query: string, chosen: SearchFilters) {
  const hiddenSourceIds = usePreferences((preferences) => preferences.hiddenSourceIds);
  const isConnected = useNetwork((network) => network.isConnected);
  const isValid = canSearch(query, chosen);
  const request = { query: query || null, filters: { ...chosen, hiddenSourceIds } };
  const answer = useInfiniteQuery({
    queryKey: ['search', request],
    queryFn: async ({ pageParam }: { pageParam: PageParam }) => {
      const page = await fetchSearchPage({ ...request, ...pageParam });
      // A card needs its source, which a launch without the server has not loaded.
      retryNews();
      return { ...page, request };
    },
    initialPageParam: {},
    getNextPageParam: ({ next }, [first]): PageParam | null =>
      next && { query: first?.nearestQuery ?? request.query, after: next },
    enabled: isValid && isConnected,
    // Results stay while the reader types on, but not once the field has been emptied.
    placeholderData: keepPreviousData,
    initialData: isValid ? undefined : NO_PAGES,
    staleTime: MINUTE,
    gcTime: MINUTE,
  });
  const pages = answer.data?.pages;
  const hits = useMemo(() => uniqBy(pages?.flatMap((page) => page.hits) ?? [], cardIdOf), [pages]);
  const {
    topics = [],
    request: answered,
    nearestQuery,
    isPrefix,
    isHidden,
    isRebuilding,
  } = pages?.[0] ?? {};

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

  /** A chip finds whole words only, so an unfinished one cannot be pinned. */
  function subjectOf() {
    const words = nearestQuery ?? answered?.query;
    const sourceId = answered?.filters.sourceId;
    if (words) return isPrefix ? null : { query: words };
    return sourceId ? { sourceId } : null;
  }

  return {
    hits,
    topics,
    isHidden,
    isRebuilding,
    /** What was asked, and what was found instead. */
    correction: nearestQuery && answered?.query ? { query: answered.query, nearestQuery } : null,
    /** What an own chip would show these results for. */
    subject: subjectOf(),
    /** They answer an earlier request. */
    areOld: answer.isPlaceholderData,
    status: statusOf(),
    more: moreOf(),
    /** Changes when the answer to another request arrives. */
    key: JSON.stringify(answered),
    loadMore: () => void answer.fetchNextPage({ cancelRefetch: false }),
    renew: () => {
      if (answer.isStale || answer.isError || isRebuilding)
        void answer.refetch({ cancelRefetch: false });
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

/** The day's most important topics, chosen from the front page that the app already holds. */
export function useCurrentTopics(): Topic[] {
  const { data: page } = useQuery({ ...frontPageQuery, enabled: false });
  const filter = useKnownSources((state) => state.filter);
  const ids = useMemo(() => {
    if (!page || !filter) return [];
    const shown = candidatesAsShown(candidatesOf(page), (id) => filter.shown.has(id));
    return rankStories(shown, page.builtAt)
      .flatMap(({ topicId }) => topicId ?? [])
      .slice(0, CURRENT_TOPIC_COUNT);
  }, [page, filter]);
  const { data: topics = [] } = useQuery({
    queryKey: ['currentTopics', [...ids].sort()],
    queryFn: readInTime(() => fetchTopics(ids)),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  return ids.flatMap((id) => topics.find((topic) => topic.id === id) ?? []);
}
