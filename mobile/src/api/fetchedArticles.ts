import type { Article } from '@vrelo/core';
import { createStore } from 'zustand';

/** The whole articles of the server's latest answer, by which saved copies are corrected. */
export const fetchedArticles = createStore<Article[]>(() => []);

export function noteFetched(articles: Article[]): Article[] {
  fetchedArticles.setState(articles, true);
  return articles;
}
