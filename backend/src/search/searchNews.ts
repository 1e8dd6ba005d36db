import type { SearchPage, SearchRequest } from '@vrelo/core';
import pMap from 'p-map';
import { openNews, readArticles } from '../news/readNews';
import { findTopics } from './findTopics';
import { Query, textLineOf } from './Query';
import { scanShards } from './scanShards';
import { Scope } from './Scope';
import { shardCache } from '../news/shards/ShardCache';
import { articleHitOf } from './articleHit';

const SHARDS_READ_AT_ONCE = 3;

export const EMPTY_PAGE: SearchPage = { topics: [], hits: [], next: null };

/** One page of the stored articles that have every word of the query, newest first. */
export async function searchNews(
  { query: text, filters, after }: SearchRequest,
  now: number,
  cache = shardCache,
): Promise<SearchPage> {
  const query = new Query(text);
  if (!query.hasWords) return EMPTY_PAGE;

  const { shards, shownSourceIds, topicNames } = await openNews(filters?.hiddenSourceIds, cache);
  const scope = new Scope(filters ?? {}, shownSourceIds, now);
  const { page, next, scanned } = await scanShards(
    cache,
    shards.filter(({ newest }) => newest >= scope.since),
    after ?? null,
    (row) => query.matches(textLineOf(row)) && scope.has(row),
  );
  const [articles, topics] = await Promise.all([
    readArticles(page),
    after ? [] : findTopics({ query, scope, topicNames, scanned }),
  ]);
  return { topics, hits: articles.map((article) => articleHitOf(article, query)), next };
}

/** Fills the cache while the reader is still typing. */
export async function warmShardCache(cache = shardCache): Promise<void> {
  const { shards } = await openNews(null, cache);
  const kept = shards.filter((shard) => cache.hasRoomFor(shard));
  await pMap(kept, (shard) => cache.rowsOf(shard), { concurrency: SHARDS_READ_AT_ONCE });
}
