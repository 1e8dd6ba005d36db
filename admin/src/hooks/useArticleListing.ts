import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { listArticlesContract } from '@vrelo/core';
import { useSearchParams } from 'react-router';
import { callFunction } from '../api/callFunction';
import { readArticleView, writeCursor, type FilterName } from './articleView';

export type ArticleListing = ReturnType<typeof useArticleListing>;

/** The page of articles that the address describes, so that Back, reloads and links all work. */
export function useArticleListing() {
  const [params, setParams] = useSearchParams();
  const { filter, trail } = readArticleView(params);
  const request = { ...filter, after: trail.at(-1) };
  const query = useQuery({
    queryKey: ['articles', request],
    queryFn: () => callFunction(listArticlesContract, request),
    placeholderData: keepPreviousData,
    // Rows must not move under the hand of an editor who returns from reading one.
    refetchOnWindowFocus: false,
  });
  const next = query.isPlaceholderData ? null : query.data?.next;

  function firstPage() {
    const changed = new URLSearchParams(params);
    changed.delete('after');
    return changed;
  }

  function setFilter(name: FilterName, value: string) {
    const changed = firstPage();
    if (value) changed.set(name, value);
    else changed.delete(name);
    setParams(changed, { replace: name === 'query' && params.has(name), flushSync: true });
  }

  function onTurn(page: number) {
    const changed = firstPage();
    for (const cursor of trail.concat(next ?? []).slice(0, page - 1))
      changed.append('after', writeCursor(cursor));
    setParams(changed);
  }

  return {
    query,
    filter,
    setFilter,
    isFiltered: Object.values(filter).some(Boolean),
    clearFilters: () => setParams({}),
    pager: { page: trail.length + 1, hasNext: Boolean(next), onTurn },
  };
}
