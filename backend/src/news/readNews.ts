import {
  articleSchema,
  frontPageSchema,
  topicSchema,
  type Article,
  type FrontPage,
  type Topic,
} from '@vrelo/core';
import { difference, sortBy } from 'es-toolkit';
import { parseDocuments } from '../db/badDocuments';
import { db, readAll, type Reader } from '../db/firestore';
import { refs } from '../db/refs';
import { readManifest, type Manifest } from './shards/manifest';
import type { Row } from './shards/row';
import { shardCache } from './shards/ShardCache';
import { parsePublic } from './writer/PublicDocuments';

/** In the order given, less any that is gone or bad. */
export async function readArticles(
  wanted: readonly { id: string }[],
  reader: Reader = db,
): Promise<Article[]> {
  const targets = wanted.map(({ id }) => refs.articles.doc(id));
  return parseDocuments(await readAll(reader, targets), articleSchema);
}

/** In the order given, less any that is gone or bad. */
export async function readTopics(ids: readonly string[]): Promise<Topic[]> {
  const targets = ids.map((id) => refs.topics.doc(id));
  return parseDocuments(await readAll(db, targets), topicSchema);
}

/** Blank while it is missing or damaged, which the next write mends. */
export async function readFrontPage(): Promise<FrontPage> {
  const page = parsePublic((await refs.frontPage.get()).data(), frontPageSchema);
  return page ?? { builtAt: 0, latestChange: 0, sources: [], candidates: [] };
}

/** What one reader can search now, at the price of one read. Shards are newest first. */
export async function openNews(hiddenSourceIds?: readonly string[] | null, cache = shardCache) {
  const manifest = await readManifest(db);
  const { shards = [], enabledSourceIds = [], topicChoices = {} } = manifest ?? {};
  cache.keepNewest(shards);
  const shownSourceIds = new Set(difference(enabledSourceIds, hiddenSourceIds ?? []));
  return {
    shards: shards.toReversed(),
    shownSourceIds,
    topicNames: namesOf(topicChoices),
    isRebuilding: manifest?.rebuildBefore !== null,
  };
}

/** By topic id, the stems of each title that an editor gave. The latest is last. */
function namesOf(choices: Manifest['topicChoices']): Record<string, string> {
  const ordered = sortBy(Object.entries(choices), [([, { namedAt = 0 }]) => namedAt, ([id]) => id]);
  return Object.fromEntries(ordered.flatMap(([id, { name }]) => (name ? [[id, name]] : [])));
}

/** Newest first, those of disabled sources included. */
export async function readRowsSince(start: number, end = Infinity): Promise<Row[]> {
  const { shards } = await openNews();
  const near = shards.filter(({ oldest, newest }) => newest >= start && oldest <= end);
  const rows = await Promise.all(near.map((shard) => shardCache.rowsOf(shard)));
  return rows.flat().filter(({ publishedAt }) => publishedAt >= start && publishedAt <= end);
}
