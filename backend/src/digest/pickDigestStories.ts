import { DIGEST_MIN_ARTICLES, pickTopStories, rankByImportance, type Rankable } from '@vrelo/core';
import { union } from 'es-toolkit';

/** Home's top stories, filled up from their topics where folding leaves too few. */
export function pickDigestStories<T extends Rankable>(articles: readonly T[], now: number): T[] {
  const folded = pickTopStories(articles, now);
  const count = Math.max(folded.length, DIGEST_MIN_ARTICLES);
  return union(folded, rankByImportance(articles, now)).slice(0, count);
}
