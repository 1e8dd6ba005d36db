import { newestFirst, PAGE_SIZE, type ArticleCursor } from '@vrelo/core';
import type { Shard } from '../news/shards/manifest';
import type { Row } from '../news/shards/row';
import type { ShardCache } from '../news/shards/ShardCache';

/** Sorts after every id, so that a cursor with it stands before all articles of its instant. */
const LAST_ID = 'z'.repeat(64);

interface Scan {
  page: Row[];
  next: ArticleCursor | null;
  /** The rows of each shard that was opened. */
  scanned: (readonly Row[])[];
}

/**
 * Goes back in time until a page is full. To keep a query's reads bounded, a shard takes an article's
 * place in the page if the cache has no room for it, or if it is not the first that has changed.
 */
export async function scanShards(
  cache: ShardCache,
  shards: readonly Shard[],
  after: ArticleCursor | null,
  isWanted: (row: Row) => boolean,
): Promise<Scan> {
  const isDue = (row: Row) => (!after || newestFirst(after, row) < 0) && isWanted(row);
  const start = after?.publishedAt ?? Infinity;
  const ahead = shards.filter(({ oldest }) => oldest <= start);
  const furtherChanged = ahead.filter((shard) => cache.holdsOutdated(shard)).slice(1);
  const scanned = [];
  let found: Row[] = [];
  let room = PAGE_SIZE;
  let unopened: ArticleCursor | null = null;

  for (const shard of ahead) {
    const cost = !cache.hasRoomFor(shard) || furtherChanged.includes(shard) ? 1 : 0;
    // Neighbouring shards can share an instant, whose order is known only once both are open.
    const settled = found.filter(({ publishedAt }) => publishedAt > shard.newest);
    if (settled.length + cost >= room && shard.newest < start) {
      found = settled;
      unopened = { publishedAt: shard.newest, id: LAST_ID };
      break;
    }
    const rows = await cache.rowsOf(shard);
    room = Math.max(1, room - cost);
    scanned.push(rows);
    found = found.concat(rows.filter(isDue)).sort(newestFirst);
  }

  const page = found.slice(0, room);
  const last = found.length > room ? page.at(-1) : undefined;
  return { page, scanned, next: last ? { publishedAt: last.publishedAt, id: last.id } : unopened };
}
