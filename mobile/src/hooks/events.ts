import { useQuery } from '@tanstack/react-query';
import { newestFirst, type Article, type ArticleCursor, type Source } from '@vrelo/core';
import uniqBy from 'es-toolkit/compat/uniqBy';
import { useMemo } from 'react';
import { fetchPage } from '@/api/articles';
import { readInTime } from '@/api/queryClient';
import { heldArticles } from '@/lists/listQuery';
import { onlyShown, useKnownSources } from '@/lists/sources';
import { useReadMarks } from '@/store/readMarks';
import { useShownSources } from './sources';

/** Reading one report counts for its whole event. */
export function useIsRead({ id, eventId }: Article): boolean {
  return useReadMarks(({ articleIds }) => articleIds.includes(eventId) || articleIds.includes(id));
}

/** Who else reports its event. A portal that alone reported it twice is its own other. */
export function useOtherSources({ id, sourceId, eventId, eventSourceIds }: Article): Source[] {
  const sources = useShownSources(eventSourceIds);
  const isOwnRepeat = sources.length === 1 && eventId !== id && eventSourceIds[0] === sourceId;
  return isOwnRepeat ? sources : sources.filter((source) => source.id !== sourceId);
}

function storedReportsOf(article: Article): Article[] {
  const held = heldArticles(({ eventId }) => eventId === article.eventId);
  return uniqBy([article, ...held], ({ id }) => id).sort(newestFirst);
}

/** The shown reports of its event that the device holds, newest first. */
export function useStoredReports(article: Article): Article[] {
  const filter = useKnownSources((state) => state.filter);
  return useMemo(() => onlyShown(storedReportsOf(article), filter), [article, filter]);
}

async function fetchReports(eventId: string, after: ArticleCursor | null): Promise<Article[]> {
  const { articles, next } = await fetchPage({ field: 'eventId', value: eventId }, after);
  return next ? [...articles, ...(await fetchReports(eventId, next))] : articles;
}

interface EventReports {
  /** Of shown sources, newest first. */
  reports: Article[];
  /** The sources whose reports have yet to arrive. */
  awaited: Source[];
  hasFailed: boolean;
  retry: () => void;
}

/** The device's reports show at once, and the server is asked only when some are missing. */
export function useEventReports(article: Article): EventReports {
  const { eventId, eventSourceIds } = article;
  const filter = useKnownSources((state) => state.filter);
  const stored = useMemo(() => storedReportsOf(article), [article]);
  const missing = useShownSources(eventSourceIds).filter(({ id }) =>
    stored.every(({ sourceId }) => sourceId !== id),
  );
  const { data, isError, refetch } = useQuery({
    queryKey: ['reports', eventId, article.id, eventSourceIds],
    queryFn: readInTime(() => fetchReports(eventId, null)),
    enabled: missing.length > 0 || stored.every(({ id }) => id !== eventId),
  });
  return {
    // An event that has since joined another has no reports under this id.
    reports: onlyShown(data?.length ? data : stored, filter),
    awaited: data ? [] : missing,
    hasFailed: isError,
    retry: () => void refetch(),
  };
}
