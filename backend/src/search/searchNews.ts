import type { SearchPage, SearchRequest } from '@vrelo/core';
import pMap from 'p-map';
import { readArticles } from '../news/readArticles';
import { findTopics } from './findTopics';
import { openArchive } from './openArchive';
import { Query } from './Query';
import { scanShards } from './scanShards';
import { Scope } from './Scope';
import { instanceShelf } from './ShardShelf';
import { articleHitOf } from './articleHit';

const SHARDS_READ_AT_ONCE = 3;

export const EMPTY_PAGE: SearchPage = { topics: [], hits: [], next: null };

/** One page of the stored articles that have every word of the query, newest first. */
export async function searchNews(
  { query: text, filters, after }: SearchRequest,
  now: number,
  shelf = instanceShelf,
): Promise<SearchPage> {
  const query = new Query(text);
  if (!query.hasWords) return EMPTY_PAGE;

  const { shards, shownSourceIds, topicNames } = await openArchive(shelf, filters?.hiddenSourceIds);
  const scope = new Scope(filters ?? {}, shownSourceIds, now);
  const { page, next, scanned } = await scanShards(
    shelf,
    shards.filter(({ newest }) => newest >= scope.since),
    after ?? null,
    (entry) => query.matches(entry.line) && scope.has(entry),
  );
  const [articles, topics] = await Promise.all([
    readArticles(page),
    after ? [] : findTopics({ query, scope, topicNames, scanned }),
  ]);
  return { topics, hits: articles.map((article) => articleHitOf(article, query)), next };
}

/** Fills the shelf while the reader is still typing. */
export async function warmShelf(shelf = instanceShelf): Promise<void> {
  const { shards } = await openArchive(shelf);
  const kept = shards.filter((shard) => shelf.hasRoomFor(shard));
  await pMap(kept, (shard) => shelf.entriesOf(shard), { concurrency: SHARDS_READ_AT_ONCE });
}
