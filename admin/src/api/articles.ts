import { listArticlesContract, type ArticleFilter } from '@vrelo/core';
import { callFunction } from './callFunction';
import type { Cursor } from './documents';

export async function readArticlePage(filter: ArticleFilter, after: Cursor | null) {
  const { articles, next } = await callFunction(listArticlesContract, {
    ...filter,
    after: after && { publishedAt: after.value, id: after.id },
  });
  return { rows: articles, next: next && { value: next.publishedAt, id: next.id } };
}
