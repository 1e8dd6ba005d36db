import { newestFirst, PAGE_SIZE, type ArticleCursor } from '@vrelo/core';
import { at } from 'es-toolkit';
import type { Shard } from '../news/shards/manifest';
import type { Row } from '../news/shards/row';
import type { ShardCache } from '../news/shards/ShardCache';

/** Sorts after every id, so that a cursor with it stands before all articles of its instant. */
const LAST_ID = 'z'.repeat(64);

export interface ShardToScan extends Shard {
  /** The only rows that can be wanted, if the word index knows them. */
  positions?: number[];
}

export interface Scan {
  page: Row[];
  next: ArticleCursor | null;
  /** The wanted rows of the shards that were opened, those beyond the page too. */
  found: Row[];
  /** The rows of each shard that was opened. */
  scanned: (readonly Row[])[];
}

/** Its rows, and those that the index points to: all, if the shard has just changed. */
export async function openShard(cache: ShardCache, shard: ShardToScan) {
  const { version, rows } = await cache.read(shard);
  const likely = shard.positions && version === shard.version ? at(rows, shard.positions) : rows;
  return { rows, likely };
}

/** The first shards, as far as the index shows that `count` more rows cannot be found without them. */
function neededFor(count: number, shards: readonly ShardToScan[]): ShardToScan[] {
  const [first] = shards;
  if (count <= 0 || !first?.positions) return [];
  return [first, ...neededFor(count - first.positions.length, shards.slice(1))];
}

/**
 * Goes back in time until a page is full. To keep a query's reads bounded, a shard takes an article's
 * place in the page if the cache has no room for it, or if it is not the first that has changed.
 */
export async function scanShards(
  cache: ShardCache,
  shards: readonly ShardToScan[],
  after: ArticleCursor | null,
  isWanted: (row: Row) => boolean,
): Promise<Scan> {
  const isDue = (row: Row) => (!after || newestFirst(after, row) < 0) && isWanted(row);
  const start = after?.publishedAt ?? Infinity;
  const ahead = shards.filter(({ oldest }) => oldest <= start);
  const furtherChanged = ahead.filter((shard) => cache.holdsOutdated(shard)).slice(1);
  const isFree = (shard: Shard) => cache.hasRoomFor(shard) && !furtherChanged.includes(shard);
  const scanned = [];
  let found: Row[] = [];
  let room = PAGE_SIZE;
  let unopened: ArticleCursor | null = null;

  for (const [place, shard] of ahead.entries()) {
    const cost = isFree(shard) ? 0 : 1;
    // Neighbouring shards can share an instant, whose order is known only once both are open.
    const settled = found.filter(({ publishedAt }) => publishedAt > shard.newest);
    if (settled.length + cost >= room && shard.newest < start) {
      found = settled;
      unopened = { publishedAt: shard.newest, id: LAST_ID };
      break;
    }
    // A rare word's shards are read together, so that their waits do not add up.
    const needed = neededFor(room - found.length, ahead.slice(place)).filter(isFree);
    await Promise.all(needed.map((it) => cache.read(it)));
    const { rows, likely } = await openShard(cache, shard);
    room = Math.max(1, room - cost);
    scanned.push(rows);
    found = found.concat(likely.filter(isDue)).sort(newestFirst);
  }

  const page = found.slice(0, room);
  const last = found.length > room ? page.at(-1) : undefined;
  return {
    page,
    found,
    scanned,
    next: last ? { publishedAt: last.publishedAt, id: last.id } : unopened,
  };
}
