import {
  hashKey,
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useSearchParams } from 'react-router';
import type { RowPage } from '../api/documents';

/** A list keeps its filters in the address, so that Back, reloads and links all work. */
export function useFilterParams() {
  const [params, setParams] = useSearchParams();

  function setFilter(name: string, value: string) {
    const changed = new URLSearchParams(params);
    changed.delete('after');
    if (value) changed.set(name, value);
    else changed.delete(name);
    // A search is one step in the history, however often the typing pauses.
    setParams(changed, { replace: name === 'query' && params.has(name), flushSync: true });
  }

  return { params, setParams, setFilter, clearFilters: () => setParams({}) };
}

/** So it is once the only row of the last page has been removed. */
export function isPastTheEnd(query: UseQueryResult<RowPage<unknown, unknown>>): boolean {
  return !query.isFetching && query.data?.rows.length === 0 && query.data.next === null;
}

/** Walks a list a page at a time, and starts over when `key` changes. `pager` is a `Pager`'s props. */
export function usePagedRows<Row, After extends { id: string }>(
  key: QueryKey,
  read: (after: After | null) => Promise<RowPage<Row, After>>,
) {
  const list = hashKey(key);
  const [walk, setWalk] = useState<{ list: string; trail: After[] }>({ list, trail: [] });
  if (walk.list !== list) setWalk({ list, trail: [] });

  const after = walk.trail.at(-1) ?? null;
  const query = useQuery({
    queryKey: [...key, after?.id],
    queryFn: () => read(after),
    placeholderData: keepPreviousData,
  });
  const next = query.isPlaceholderData ? null : query.data?.next;
  const onTurn = (page: number) =>
    setWalk({ list, trail: walk.trail.concat(next ?? []).slice(0, page - 1) });
  if (walk.list === list && after && isPastTheEnd(query)) onTurn(walk.trail.length);

  return { query, pager: { page: walk.trail.length + 1, hasNext: Boolean(next), onTurn } };
}
