import {
  DIGEST_MIN_ARTICLES,
  pickTopStories,
  rankByImportance,
  type Article,
  type Rankable,
  type Source,
} from '@vrelo/core';
import { union } from 'es-toolkit';
import { readFrontPage } from '../news/readNews';

export interface DigestItem {
  article: Article;
  source: Source;
}

/** The stories that every e-mail of one run carries. Empty when there are too few to send. */
export type Edition = readonly DigestItem[];

export async function readEdition(now: number): Promise<Edition> {
  const { candidates, sources } = await readFrontPage();
  const items = pickDigestArticles(candidates, now).flatMap((article) => {
    const source = sources.find(({ id }) => id === article.sourceId);
    return source ? { article, source } : [];
  });
  return items.length < DIGEST_MIN_ARTICLES ? [] : items;
}

/** The top stories, filled up with more of their articles where they are too few. */
function pickDigestArticles<T extends Rankable>(articles: readonly T[], now: number): T[] {
  const stories = pickTopStories(articles, now);
  const count = Math.max(stories.length, DIGEST_MIN_ARTICLES);
  return union(stories, rankByImportance(articles, now)).slice(0, count);
}
