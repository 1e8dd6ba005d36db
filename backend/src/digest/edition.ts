import {
  articleSchema,
  DIGEST_MIN_ARTICLES,
  frontPageSchema,
  TOP_STORY_WINDOW,
  type Article,
  type Source,
} from '@vrelo/core';
import { readManifest } from '../archive/shards/manifest';
import { readShards } from '../archive/shards/readShards';
import type { Row } from '../archive/shards/row';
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
  const rows = (await readRecentRows(reader, now)).filter(({ sourceId }) => sources.has(sourceId));
  const picked = pickDigestStories(rows, now).map(({ id }) => refs.articles.doc(id));
  return (await readAll(reader, picked)).flatMap((snapshot) => {
    const article = articleSchema.parse(snapshot.data());
    const source = sources.get(article.sourceId);
    return source ? { article, source } : [];
  });
}

async function readRecentRows(reader: Reader, now: number): Promise<Row[]> {
  const { shards } = await readManifest(reader);
  const recent = shards.filter(({ newest }) => newest > now - TOP_STORY_WINDOW);
  return [...(await readShards(reader, recent)).values()].flat();
}
