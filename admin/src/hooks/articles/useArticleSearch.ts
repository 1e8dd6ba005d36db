import type { ArticleFilter } from '@vrelo/core';
import { readArticlePage } from '../../api/articles';
import { usePagedRows } from '../usePagedRows';

export function useArticleSearch(query: string) {
  return usePagedRows(['articleSearch', query], (after: ArticleFilter['after']) =>
    readArticlePage({ query, after }),
  );
}
