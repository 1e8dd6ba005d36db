import {
  DAY,
  PAGE_SIZE,
  type ArticleCursor,
  type Match,
  type NewMatchesRequest,
  type SearchPage,
  type SearchRequest,
} from '@vrelo/core';
import { maxBy, partition, pick } from 'es-toolkit';
import { openNews, readArticles, readRowsSince } from '../news/readNews';
import type { Row } from '../news/shards/row';
import { shardCache, type ShardCache } from '../news/shards/ShardCache';
import { articleHitOf } from './articleHit';
import { findTopics, namedTopicIds } from './findTopics';
import { nearestQueryOf, wordingOf } from './nearestQuery';
import { Query, textLineOf } from './Query';
import { openShard, scanShards, type Scan } from './scanShards';
import { Scope } from './Scope';
import { completeIndex, openWordIndex } from './storedIndex';
import { tagOf, type WordIndex } from './WordIndex';

export const EMPTY_PAGE: SearchPage = { topics: [], hits: [], next: null };

/** About five days, which is as far back as most pages reach. */
const SHARDS_WARMED = 10;

/** Where one request looks. */
interface Search {
  cache: ShardCache;
  index: WordIndex;
  scope: Scope;
  topicNames: Readonly<Record<string, string>>;
  after: ArticleCursor | null;
}

const isNothing = ({ page, next }: Scan) => page.length === 0 && next === null;

/** A query without words finds all that is in scope. */
function find(query: Query, { cache, index, scope, after }: Search): Promise<Scan> {
  const shards = index
    .shardsMeeting([...query.terms, ...scope.conditions])
    .filter(({ newest }) => newest >= scope.since);
  const isWanted = (row: Row) =>
    scope.has(row) && (!query.hasWords || query.matches(textLineOf(row)));
  return scanShards(cache, shards, after, isWanted);
}

/**
 * What to ask instead of a query whose whole words find nothing. Its last word becomes a prefix if
 * it is no stored word. If nothing matches even so, whatever the filters, the nearest query does.
 */
function looserQueryOf(text: string, typed: Query, { index, topicNames }: Search): Query {
  const isStored = (terms: Query['terms']) =>
    index.shardsMeeting(terms).some(({ positions }) => positions);
  const unfinished = new Query(text);
  if (unfinished.isFinished) return typed;
  const query = isStored(typed.terms.slice(-1)) ? typed : unfinished;
  if (isStored(query.terms) || namedTopicIds(query, topicNames).length > 0) return query;
  return nearestQueryOf(typed, index) ?? typed;
}

/** The rows that know the later sources of a page's events. */
async function readLaterReports({ page }: Scan, { cache, index }: Search): Promise<Row[]> {
  const oldest = page.at(-1)?.publishedAt ?? Infinity;
  const shards = index
    .shardsMeeting([page.map(({ eventId }) => tagOf.laterReport(eventId))])
    .filter((it) => it.newest >= oldest && cache.hasRoomFor(it) && !cache.holdsOutdated(it));
  return (await Promise.all(shards.map((shard) => openShard(cache, shard)))).flatMap(
    ({ likely }) => likely,
  );
}

/** The page's articles, each with all the shown sources of its event. */
async function readPage(scan: Scan, search: Search) {
  const eventIds = new Set(scan.page.map(({ eventId }) => eventId));
  const [articles, later] = await Promise.all([
    readArticles(scan.page),
    readLaterReports(scan, search),
  ]);
  const reports = later.filter(({ eventId }) => eventIds.has(eventId));
  return articles.map((article) => {
    const own = reports.filter(({ eventId }) => eventId === article.eventId);
    const { eventSourceIds } =
      maxBy([article, ...own], (row) => row.eventSourceIds.length) ?? article;
    const shown = eventSourceIds.filter((id) => search.scope.shownSourceIds.has(id));
    return { ...article, eventSourceIds: shown };
  });
}

/** One page of the stored articles that have every word of the query, newest first. */
export async function searchNews(
  { query: text, exact, filters, after = null }: SearchRequest,
  now: number,
  cache = shardCache,
): Promise<SearchPage> {
  const typed = new Query(text ?? '', { isFinished: true });
  if (text && !typed.hasWords) return EMPTY_PAGE;

  const {
    shards,
    shownSourceIds: enabledIds,
    topicNames,
    isRebuilding,
  } = await openNews(null, cache);
  const [hiddenIds, shownIds] = partition(
    [...enabledIds],
    (id) => filters?.hiddenSourceIds?.includes(id) ?? false,
  );
  const scopeOf = (sourceIds: string[]) => new Scope(filters ?? {}, new Set(sourceIds), now);
  const search = {
    cache,
    after,
    topicNames,
    scope: scopeOf(shownIds),
    index: await openWordIndex(shards),
  };

  let [query, scan] = [typed, await find(typed, search)];
  if (text && !exact && isNothing(scan)) {
    search.index = await completeIndex(search.index, cache);
    query = looserQueryOf(text, typed, search);
    if (query !== typed) scan = await find(query, search);
  }

  const isFirstPage = !after && !exact;
  const [articles, topics] = await Promise.all([
    readPage(scan, search),
    isFirstPage ? findTopics({ ...search, query, scan }) : [],
  ]);
  if (isNothing(scan) && topics.length === 0) {
    if (isRebuilding) return { ...EMPTY_PAGE, isRebuilding };
    if (!isFirstPage || hiddenIds.length === 0) return EMPTY_PAGE;
    const hidden = await find(query, { ...search, scope: scopeOf(hiddenIds) });
    return { ...EMPTY_PAGE, isHidden: hidden.page.length > 0 };
  }
  const page = { topics, hits: articles.map((it) => articleHitOf(it, query)), next: scan.next };
  if (query === typed) return page;
  return query.isFinished
    ? { ...page, nearestQuery: wordingOf(query, articles) }
    : { ...page, isPrefix: true };
}

export async function findNewMatches(
  { queries, since }: NewMatchesRequest,
  now: number,
): Promise<Match[][]> {
  const rows = await readRowsSince(Math.max(since + 1, now - DAY));
  return queries.map((text) => {
    const query = new Query(text, { isFinished: true });
    return rows
      .filter((row) => query.matches(textLineOf(row)))
      .slice(0, PAGE_SIZE)
      .map((row) => pick(row, ['id', 'eventId', 'sourceId', 'publishedAt']));
  });
}

/** Reads the word index, the shards that it lacks and the newest, while the reader is still typing. */
export async function warmSearch(cache = shardCache): Promise<void> {
  const { shards } = await openNews(null, cache);
  await completeIndex(await openWordIndex(shards), cache);
  const newest = shards.slice(0, SHARDS_WARMED).filter((shard) => cache.hasRoomFor(shard));
  await Promise.all(newest.map((shard) => cache.read(shard)));
}
