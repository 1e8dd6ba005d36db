import { keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useLocation, useSearchParams } from 'react-router';
import type { Cursor, RowPage } from '../api/documents';
import type { Subject } from '../api/queryClient';
import { readTrail, writeCursor } from './listAddress';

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

  return { params, setFilter, clearFilters: () => setParams({}) };
}

export interface PagedList<Row> extends Pick<
  UseQueryOptions<RowPage<Row>>,
  'refetchInterval' | 'refetchOnWindowFocus' | 'staleTime'
> {
  key: [Subject, ...unknown[]];
  read: (after: Cursor | null) => Promise<RowPage<Row>>;
}

/** `trail` holds the cursor of each page that was turned. `pager` is a `Pager`'s props. */
function usePages<Row>(
  { key, read, ...options }: PagedList<Row>,
  trail: Cursor[],
  setTrail: (trail: Cursor[], history?: { replace: boolean }) => void,
) {
  const after = trail.at(-1) ?? null;
  const query = useQuery({
    ...options,
    queryKey: [...key, after],
    queryFn: () => read(after),
    placeholderData: keepPreviousData,
  });
  const next = query.isPlaceholderData ? undefined : query.data?.next;

  // Removing the only row of the last page leaves that page empty.
  const isPastTheEnd = after && !query.isFetching && next === null && query.data?.rows.length === 0;
  const turnBack = useEffectEvent(() => setTrail(trail.slice(0, -1), { replace: true }));
  useEffect(() => {
    if (isPastTheEnd) turnBack();
  }, [isPastTheEnd, trail.length]);

  const onTurn = (page: number) => setTrail(trail.concat(next ?? []).slice(0, page - 1));
  return { query, pager: { page: trail.length + 1, hasNext: Boolean(next), onTurn } };
}

/** A page's list, which keeps its place in the address. */
export function usePagedList<Row>(list: PagedList<Row>) {
  const [params, setParams] = useSearchParams();
  const state: unknown = useLocation().state;
  return usePages(list, readTrail(params), (trail, history) => {
    const changed = new URLSearchParams(params);
    changed.delete('after');
    for (const cursor of trail) changed.append('after', writeCursor(cursor));
    setParams(changed, { ...history, state });
  });
}

export type SearchedList<Row> = ReturnType<typeof useSearchedList<Row>>;

/** A dialog's list, with a search and a place of its own. */
export function useSearchedList<Row>(listFor: (query: string) => PagedList<Row>) {
  const [{ query, trail }, setPlace] = useState({ query: '', trail: [] as Cursor[] });
  return {
    ...usePages(listFor(query), trail, (turned) => setPlace({ query, trail: turned })),
    search: { query, onSearch: (typed: string) => setPlace({ query: typed, trail: [] }) },
  };
}

export type Pickable<Row> = Row & { isSimilar?: boolean };

/** The list with the rows that are like `id` ahead of its first page. */
export function similarFirst<Row extends { id: string }>(
  list: PagedList<Row>,
  id: string,
  readSimilar: () => Promise<Row[]>,
): PagedList<Pickable<Row>> {
  async function readFirstPage() {
    const [similar, { rows, next }] = await Promise.all([readSimilar(), list.read(null)]);
    const marked = similar.map((row) => ({ ...row, isSimilar: true }));
    return { rows: uniqBy([...marked, ...rows], (row) => row.id), next };
  }
  return {
    key: [...list.key, { similarTo: id }],
    read: (after) => (after ? list.read(after) : readFirstPage()),
    refetchOnWindowFocus: false,
  };
}

/** The state of a picker of one row. Once submitted without one, its `problem` is `prompt`. */
export function useChoice<Row>(prompt: string) {
  const [value, setValue] = useState<Row | null>(null);
  const [wasSubmitted, setSubmitted] = useState(false);

  function submit(): Row | null {
    setSubmitted(true);
    return value;
  }

  const problem = wasSubmitted && !value ? prompt : null;
  return { picker: { value, onChange: setValue }, problem, submit };
}
