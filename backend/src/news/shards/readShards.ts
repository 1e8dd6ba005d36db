import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { unpack } from '../../db/packed';
import { readAll, type Reader } from '../../db/readAll';
import { refs } from '../../db/refs';
import { readManifest, type ShardEntry } from './manifest';
import { rowSchema, type Row } from './row';

const CACHED_ROWS = 100_000;
const rowsSchema = z.array(rowSchema);

/** One version of each shard. Versions are content hashes, so a stale entry can only miss. */
export const shardCache = new LRUCache<string, { version: string; rows: readonly Row[] }>({
  maxSize: CACHED_ROWS,
  sizeCalculation: ({ rows }) => rows.length,
});

/** The rows of each shard by its id, newest first. Reads only what the instance has not cached. */
export async function readShards(
  reader: Reader,
  entries: readonly ShardEntry[],
): Promise<Map<string, readonly Row[]>> {
  const rowsById = new Map<string, readonly Row[]>();
  const missing = [];
  for (const { id, version } of entries) {
    const cached = shardCache.get(id);
    const isCurrent = cached?.version === version;
    rowsById.set(id, isCurrent ? cached.rows : []);
    if (!isCurrent) missing.push(refs.shards.doc(id));
  }
  for (const snapshot of await readAll(reader, missing)) {
    const rows = unpack(snapshot, rowsSchema);
    shardCache.set(snapshot.id, { version: z.string().parse(snapshot.get('version')), rows });
    rowsById.set(snapshot.id, rows);
  }
  return rowsById;
}

export async function readRowsSince(reader: Reader, start: number): Promise<Row[]> {
  const recent = (await readManifest(reader)).shards.filter(({ newest }) => newest >= start);
  const rows = [...(await readShards(reader, recent)).values()].flat();
  return rows.filter(({ publishedAt }) => publishedAt >= start);
}
