import { querySchema } from '@vrelo/core';
import difference from 'es-toolkit/compat/difference';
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

/** Returns its undo, which leaves the queries that were made since in front. */
export function forgetQueries(unwanted: readonly string[]): () => void {
  const before = useRecentQueries.getState().queries;
  useRecentQueries.setState({ queries: difference(before, unwanted) });
  return () =>
    useRecentQueries.setState(({ queries }) => ({
      queries: [...difference(queries, before), ...before].slice(0, MAX_RECENT_QUERIES),
    }));
}
