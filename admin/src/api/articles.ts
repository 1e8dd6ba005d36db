import { listArticlesContract, type ArticleFilter } from '@vrelo/core';
import { callFunction } from './callFunction';

export async function readArticlePage(filter: ArticleFilter) {
  const { articles, next } = await callFunction(listArticlesContract, filter);
  return { rows: articles, next };
}
