import {
  DIGEST_MIN_ARTICLES,
  frontPageSchema,
  pickTopStories,
  rankByImportance,
  TOP_STORY_WINDOW,
  type Article,
  type Rankable,
  type Source,
} from '@vrelo/core';
import { union } from 'es-toolkit';
import { db } from '../db/firestore';
import { readAll, type Reader } from '../db/readAll';
import { refs } from '../db/refs';
import { readArticles, readRowsSince } from '../news/readNews';

export interface DigestItem {
  article: Article;
  source: Source;
}

/** The stories that every e-mail of one run carries. Empty when there are too few to send. */
export type Edition = readonly DigestItem[];

export async function readEdition(now: number): Promise<Edition> {
  const items = await db.runTransaction((tx) => readItems(tx, now), { readOnly: true });
  return items.length < DIGEST_MIN_ARTICLES ? [] : items;
}

async function readItems(reader: Reader, now: number): Promise<DigestItem[]> {
  const [page] = await readAll(reader, [refs.frontPage]);
  const enabled = page ? frontPageSchema.parse(page.data()).sources : [];
  const sources = new Map(enabled.map((source) => [source.id, source]));

  // Not the front page's candidates, which hold too little of a topic to fill a quiet day.
  const recent = await readRowsSince(now - TOP_STORY_WINDOW);
  const shown = recent.filter(({ sourceId }) => sources.has(sourceId));
  return (await readArticles(pickDigestArticles(shown, now), reader)).flatMap((article) => {
    const source = sources.get(article.sourceId);
    return source ? { article, source } : [];
  });
}

/** Home's top items, filled up from their topics where folding leaves too few. */
export function pickDigestArticles<T extends Rankable>(articles: readonly T[], now: number): T[] {
  const folded = pickTopStories(articles, now);
  const count = Math.max(folded.length, DIGEST_MIN_ARTICLES);
  return union(folded, rankByImportance(articles, now)).slice(0, count);
}
