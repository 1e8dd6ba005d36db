import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { readArticlePage } from '../../api/articles';
import { readArticleView, writeCursor } from './articleView';
import { useFilterParams } from '../useFilterParams';
import { isPastTheEnd } from '../usePagedRows';

export type ArticleListing = ReturnType<typeof useArticleListing>;

/** The page of articles that the address describes. */
export function useArticleListing() {
  const { params, setParams, ...filtering } = useFilterParams();
  const { filter, trail } = readArticleView(params);
  const request = { ...filter, after: trail.at(-1) };
  const query = useQuery({
    queryKey: ['articles', request],
    queryFn: () => readArticlePage(request),
    placeholderData: keepPreviousData,
    // Rows must not move under the hand of an editor who returns from reading one.
    refetchOnWindowFocus: false,
  });
  const next = query.isPlaceholderData ? null : query.data?.next;

  function paramsOf(page: number) {
    const changed = new URLSearchParams(params);
    changed.delete('after');
    for (const cursor of trail.concat(next ?? []).slice(0, page - 1))
      changed.append('after', writeCursor(cursor));
    return changed;
  }

  const mustTurnBack = trail.length > 0 && isPastTheEnd(query);
  const turnBackTo = useEffectEvent((page: number) => setParams(paramsOf(page), { replace: true }));
  useEffect(() => {
    if (mustTurnBack) turnBackTo(trail.length);
  }, [mustTurnBack, trail.length]);

  const onTurn = (page: number) => setParams(paramsOf(page));
  return {
    ...filtering,
    query,
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    pager: { page: trail.length + 1, hasNext: Boolean(next), onTurn },
  };
}
