import type { ListedArticle } from '@vrelo/core';
import { create } from 'zustand';

/** The choice outlives pages and searches: a topic's articles are rarely found by one. */
export const useChosenArticles = create<ListedArticle[]>(() => []);

export function setChosen(articles: ListedArticle[], isChosen: boolean): void {
  const ids = new Set(articles.map(({ id }) => id));
  const others = useChosenArticles.getState().filter(({ id }) => !ids.has(id));
  useChosenArticles.setState(isChosen ? [...others, ...articles] : others, true);
}

export const clearChosen = () => useChosenArticles.setState([], true);
