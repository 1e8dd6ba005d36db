import { querySchema } from '@vrelo/core';
import * as z from 'zod';
import { create } from 'zustand';
import { validItemsOf } from '@/api/schemas';
import { deviceRecord, keepOnDevice } from './deviceRecord';

const MAX_RECENT_QUERIES = 10;

const recentQueriesSchema = z.object({ queries: validItemsOf(querySchema) });

/** Newest first. */
export const useRecentQueries = create<z.infer<typeof recentQueriesSchema>>(() => ({
  queries: [],
}));

export function restoreRecentQueries(): Promise<void> {
  return keepOnDevice(
    useRecentQueries,
    deviceRecord('recentQueries', recentQueriesSchema),
    // A query that is not remembered does no harm. One that was deleted and comes back may.
    ({ queries }, before) => queries.length < before.queries.length,
  );
}

const allBut = (query: string) =>
  useRecentQueries.getState().queries.filter((it) => it.toLowerCase() !== query.toLowerCase());

export function rememberQuery(typed: string): void {
  const { data: query } = querySchema.safeParse(typed);
  if (query === undefined || query === useRecentQueries.getState().queries[0]) return;
  useRecentQueries.setState({ queries: [query, ...allBut(query)].slice(0, MAX_RECENT_QUERIES) });
}

export function forgetQuery(query: string): void {
  useRecentQueries.setState({ queries: allBut(query) });
}

export function forgetAllQueries(): void {
  useRecentQueries.setState({ queries: [] });
}
