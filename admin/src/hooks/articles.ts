import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  changeArticleContract,
  CHOSEN_ARTICLES_LIMIT,
  type Article,
  type ArticleFilter,
  type ListedArticle,
} from '@vrelo/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readArticlePage } from '../api/articles';
import { useEditorAction } from './actions';
import { readArticleView, writeCursor } from './listAddress';
import { isPastTheEnd, useFilterParams, usePagedRows } from './lists';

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

export function useArticleSearch(query: string) {
  return usePagedRows(['articleSearch', query], (after: ArticleFilter['after']) =>
    readArticlePage({ query, after }),
  );
}

/** The state of an `ArticlePicker`. A wrong number of articles is a `problem` once it is submitted. */
export function useArticleChoice(initial: ListedArticle[] = []) {
  const { t } = useTranslation('topics');
  const [value, setValue] = useState(initial);
  const [wasSubmitted, setSubmitted] = useState(false);
  const isValid = value.length > 0 && value.length <= CHOSEN_ARTICLES_LIMIT;

  function submit(): string[] | null {
    setSubmitted(true);
    return isValid ? value.map(({ id }) => id) : null;
  }

  const problem =
    wasSubmitted && !isValid ? t('chooseArticles', { limit: CHOSEN_ARTICLES_LIMIT }) : null;
  return { picker: { value, onChange: setValue }, problem, submit };
}

export function useArticleFlag(article: Article, flag: 'isBreaking' | 'isTop') {
  const { t } = useTranslation('articles');
  const { mutate, isPending } = useEditorAction(changeArticleContract, {
    success: (_, change) =>
      t(change.action === 'edit' && change.choices[flag] ? `marked.${flag}` : `unmarked.${flag}`),
  });
  const toggle = () =>
    mutate({ action: 'edit', id: article.id, choices: { [flag]: !article[flag] } });
  return { toggle, isPending };
}
