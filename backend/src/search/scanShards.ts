import { newestFirst, PAGE_SIZE, type ArticleCursor } from '@vrelo/core';
import type { ShardEntry } from '../news/shards/manifest';
import type { Entry } from './entry';
import type { ShardShelf } from './ShardShelf';

/** Sorts after every id, so that a cursor with it stands before all articles of its instant. */
const LAST_ID = 'z'.repeat(64);

interface Scan {
  page: Entry[];
  next: ArticleCursor | null;
  /** The entries of each shard that was opened. */
  scanned: (readonly Entry[])[];
}

/**
 * Goes back in time until a page is full. To keep a query's reads bounded, a shard takes an article's
 * place in the page if the shelf has no room for it, or if it is not the first that has changed.
 */
export async function scanShards(
  shelf: ShardShelf,
  shards: readonly ShardEntry[],
  after: ArticleCursor | null,
  isWanted: (entry: Entry) => boolean,
): Promise<Scan> {
  const isDue = (entry: Entry) => (!after || newestFirst(after, entry) < 0) && isWanted(entry);
  const start = after?.publishedAt ?? Infinity;
  const ahead = shards.filter(({ oldest }) => oldest <= start);
  const furtherChanged = ahead.filter((shard) => shelf.holdsOutdated(shard)).slice(1);
  const scanned = [];
  let found: Entry[] = [];
  let room = PAGE_SIZE;
  let unopened: ArticleCursor | null = null;

  for (const shard of ahead) {
    const cost = !shelf.hasRoomFor(shard) || furtherChanged.includes(shard) ? 1 : 0;
    // Neighbouring shards can share an instant, whose order is known only once both are open.
    const settled = found.filter(({ publishedAt }) => publishedAt > shard.newest);
    if (settled.length + cost >= room && shard.newest < start) {
      found = settled;
      unopened = { publishedAt: shard.newest, id: LAST_ID };
      break;
    }
    const entries = await shelf.entriesOf(shard);
    room = Math.max(1, room - cost);
    scanned.push(entries);
    found = found.concat(entries.filter(isDue)).sort(newestFirst);
  }

  const page = found.slice(0, room);
  const last = found.length > room ? page.at(-1) : undefined;
  return { page, scanned, next: last ? { publishedAt: last.publishedAt, id: last.id } : unopened };
}
