import {
  DIGEST_MIN_ARTICLES,
  frontPageSchema,
  TOP_STORY_WINDOW,
  type Article,
  type Source,
} from '@vrelo/core';
import { readArticles } from '../news/readArticles';
import { readRowsSince } from '../news/shards/readShards';
import { db } from '../db/firestore';
import { readAll, type Reader } from '../db/readAll';
import { refs } from '../db/refs';
import { pickDigestStories } from './pickDigestStories';

export interface DigestStory {
  article: Article;
  source: Source;
}

/** The stories that every e-mail of one run carries. Empty when there are too few to send. */
export type Edition = readonly DigestStory[];

export async function readEdition(now: number): Promise<Edition> {
  const stories = await db.runTransaction((tx) => readStories(tx, now), { readOnly: true });
  return stories.length < DIGEST_MIN_ARTICLES ? [] : stories;
}

async function readStories(reader: Reader, now: number): Promise<DigestStory[]> {
  const [page] = await readAll(reader, [refs.frontPage]);
  const enabled = page ? frontPageSchema.parse(page.data()).sources : [];
  const sources = new Map(enabled.map((source) => [source.id, source]));

  // Not the front page's candidates, which hold too little of a topic to fill a quiet day.
  const recent = await readRowsSince(reader, now - TOP_STORY_WINDOW);
  const shown = recent.filter(({ sourceId }) => sources.has(sourceId));
  return (await readArticles(pickDigestStories(shown, now), reader)).flatMap((article) => {
    const source = sources.get(article.sourceId);
    return source ? { article, source } : [];
  });
}
