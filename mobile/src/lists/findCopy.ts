import type { Article } from '@vrelo/core';
import { isOutdated } from './contents';
import type { ListState } from './listState';

export interface Copy {
  article: Article;
  /** Whether the article is known not to have changed since it was read. */
  isCurrent: boolean;
}

/** The best copy of an article among the lists' rows and the `others`, whose age is unknown. */
export function findCopy(id: string, lists: ListState[], others: Article[]): Copy | undefined {
  const copiesIn = (articles: readonly Article[], isCurrent: boolean) =>
    articles.filter((article) => article.id === id).map((article) => ({ article, isCurrent }));
  const copies = lists
    .flatMap((list) => copiesIn(list.rows, list.freshness === 'live' && !isOutdated(list, id)))
    .concat(copiesIn(others, false));
  return copies.find(({ isCurrent }) => isCurrent) ?? copies[0];
}
