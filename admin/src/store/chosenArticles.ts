import type { ListedArticle } from '@vrelo/core';
import { uniqBy } from 'es-toolkit';
import { create } from 'zustand';

/** The choice outlives pages and searches, since one search rarely finds all of a topic's articles. */
export const useChosenArticles = create<ListedArticle[]>(() => []);

export function choose(articles: ListedArticle[]): void {
  useChosenArticles.setState((chosen) => uniqBy([...chosen, ...articles], ({ id }) => id), true);
}

export function unchoose(ids: string[]): void {
  useChosenArticles.setState((chosen) => chosen.filter(({ id }) => !ids.includes(id)), true);
}

export const clearChosen = () => useChosenArticles.setState([], true);
