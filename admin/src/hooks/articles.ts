import { useQuery } from '@tanstack/react-query';
import {
  changeArticleContract,
  changeEventContract,
  CHOSEN_ARTICLES_LIMIT,
  listArticlesContract,
  similarEventsContract,
  type Article,
  type ArticleFilter,
  type ListedArticle,
} from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readArticle, readArticlePage, readMemberPage } from '../api/articles';
import { callFunction } from '../api/callFunction';
import { useEditorAction } from './actions';
import { readFilter } from './listAddress';
import {
  similarFirst,
  useFilterParams,
  usePagedList,
  useSearchedList,
  type PagedList,
  type Pickable,
} from './lists';

const articleList = (filter: ArticleFilter): PagedList<ListedArticle> => ({
  key: ['articles', filter],
  read: (after) => readArticlePage(filter, after),
  // Rows must stay in place for an editor who returns from reading one.
  refetchOnWindowFocus: false,
});

export type ArticleListing = ReturnType<typeof useArticleListing>;

/** The page of articles that the address describes. */
export function useArticleListing() {
  const { params, ...filtering } = useFilterParams();
  const filter = readFilter(params, listArticlesContract.request);
  const isFiltered = Object.values(filter).some(Boolean);
  return { ...filtering, ...usePagedList(articleList(filter)), filter, isFiltered };
}

export function useArticleSearch() {
  return useSearchedList((query) => articleList({ query }));
}

/** Until something is typed, a report of each event that is like `id` comes first. */
export function useEventSearch(id: string) {
  return useSearchedList<Pickable<ListedArticle>>((query) =>
    query
      ? articleList({ query })
      : similarFirst(articleList({}), id, () => callFunction(similarEventsContract, { id })),
  );
}

export function useArticleById(id: string) {
  return useQuery({ queryKey: ['articles', id], queryFn: () => readArticle(id) });
}

export function useEventReports(eventId: string) {
  return useSearchedList(() => ({
    key: ['articles', { eventId }],
    read: (after) => readMemberPage('eventId', eventId, after),
  }));
}

export function useEventChange() {
  const { t } = useTranslation('articles');
  return useEditorAction(changeEventContract, {
    changes: ['articles', 'topics', 'desk', 'suggestions'],
    success: (_, { action }) => t(`event.done.${action}`),
    inDialog: true,
  });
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
    changes: ['articles', 'desk'],
    success: (_, change) =>
      t(change.action === 'edit' && change.choices[flag] ? `marked.${flag}` : `unmarked.${flag}`),
  });
  const toggle = () =>
    mutate({ action: 'edit', id: article.id, choices: { [flag]: !article[flag] } });
  return { toggle, isPending };
}
