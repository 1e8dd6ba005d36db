import type { Article, ArticleCursor, ChangeList, FrontPage } from '@vrelo/core';
import type { ListKey } from './listKey';

export interface Page {
  articles: Article[];
  /** What the next page starts after. Null on the last page. */
  next: ArticleCursor | null;
}

/** All that the lists ask of the backend. The lists apply the deadline themselves. */
export interface NewsServer {
  fetchPage: (key: ListKey, after: ArticleCursor | null) => Promise<Page>;
  fetchArticles: (ids: string[]) => Promise<Article[]>;
  fetchFrontPage: () => Promise<FrontPage>;
  fetchChangeList: () => Promise<ChangeList>;
}
