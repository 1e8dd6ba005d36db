import { DAY, HOUR } from '@vrelo/core';
import { attempt, chunk, groupBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import pMap from 'p-map';
import { pack, unpack, type Packed } from '../db/packed';
import { refs } from '../db/refs';
import { openNews } from '../news/readNews';
import type { Shard } from '../news/shards/manifest';
import type { Row } from '../news/shards/row';
import { ShardCache } from '../news/shards/ShardCache';
import { IndexPart, indexPartSchema, indexRows, WordIndex } from './WordIndex';

const WEEK = 7 * DAY;
const SHARDS_PER_PART = 16;
/** Firestore takes 1 MiB. */
const PART_MAX_BYTES = 1_000_000;
const SHARDS_READ_AT_ONCE = 3;

/** The shards that each stored part should cover, by its id. Weeks keep old parts unchanged. */
function planParts(shards: readonly Shard[]): Map<string, Shard[]> {
  const byWeek = groupBy(shards.toReversed(), ({ oldest }) => Math.floor(oldest / WEEK));
  return new Map(
    Object.entries(byWeek).flatMap(([week, own]) =>
      chunk(own, SHARDS_PER_PART).map((part, place) => [`${week}_${place}`, part]),
    ),
  );
}

const NO_PART = new IndexPart(indexRows([]));

/** One that is missing, damaged or of another format covers no shard. */
async function readPart(id: string): Promise<IndexPart> {
  const snapshot = await refs.wordIndexes.doc(id).get();
  const [, part] = attempt(() => new IndexPart(unpack(snapshot, indexPartSchema)));
  return part ?? NO_PART;
}

/** An outdated part only leaves more shards to scan, so an instance seldom reads it again. */
export const partCache = new LRUCache({ max: 200, ttl: 6 * HOUR, fetchMethod: readPart });

/** Takes the shards newest first. */
export async function openWordIndex(shards: readonly Shard[]): Promise<WordIndex> {
  const ids = [...planParts(shards).keys()].reverse();
  return new WordIndex(shards, await Promise.all(ids.map((id) => partCache.forceFetch(id))));
}

const partByRows = new WeakMap<readonly Row[], IndexPart>();

/** The index with its missing shards indexed in memory, as far as the cache has room for them. */
export async function completeIndex(index: WordIndex, cache: ShardCache): Promise<WordIndex> {
  async function partOf(shard: Shard) {
    const { version, rows } = await cache.read(shard);
    const part = partByRows.get(rows) ?? new IndexPart(indexRows([{ ...shard, version, rows }]));
    partByRows.set(rows, part);
    return part;
  }
  const missing = index.unindexed.filter((shard) => cache.hasRoomFor(shard));
  return index.with(await pMap(missing, partOf, { concurrency: SHARDS_READ_AT_ONCE }));
}

/** Leaves out the last shards if all would not fit a document. Searches then scan those. */
function packPart(shards: Parameters<typeof indexRows>[0]): Packed {
  const packed = pack(indexRows(shards));
  return packed.gzip.length <= PART_MAX_BYTES ? packed : packPart(shards.slice(0, -1));
}

/** Rewrites each part that lacks a shard, one at a time, and deletes those of expired weeks. */
export async function updateWordIndex(): Promise<void> {
  const uncached = new ShardCache(0);
  const plan = planParts((await openNews()).shards);
  for (const [id, shards] of plan) {
    const part = await readPart(id);
    if (shards.every((shard) => part.rangeOf(shard))) continue;
    const read = async (shard: Shard) => ({ ...shard, ...(await uncached.read(shard)) });
    const contents = await pMap(shards, read, { concurrency: SHARDS_READ_AT_ONCE });
    await refs.wordIndexes.doc(id).set(packPart(contents));
  }
  for (const stored of await refs.wordIndexes.listDocuments()) {
    if (!plan.has(stored.id)) await stored.delete();
  }
}
