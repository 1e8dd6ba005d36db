import { randomUUID } from 'node:crypto';
import { newestFirst } from '@vrelo/core';
import { pack, versionOf, type Packed } from '../../db/packed';
import type { Shard } from './manifest';
import { SHARD_FORMAT, type Row } from './row';

/** A quarter of Firestore's limit, because every new article rewrites its whole shard. */
export const SHARD_MAX_BYTES = 256 * 1024;

/** A split fills one part this far, which leaves it room for late arrivals. */
const FULL_SHARE = 0.9;

interface PackedShard {
  shard: Shard;
  rows: readonly Row[];
  packed: Packed;
}

export const dayOf = (time: number) => new Date(time).toISOString().slice(0, 10);

export const newShardId = (time: number) => `${dayOf(time)}_${randomUUID().slice(0, 8)}`;

/**
 * Gives no shard for no rows, and several when the rows have outgrown one. The room is left where
 * more rows will come: at the new end, or during a rebuild at the old.
 */
export function packShard(
  id: string,
  unsorted: Iterable<Row>,
  roomAt: 'new' | 'old',
): PackedShard[] {
  const rows = [...unsorted].sort(newestFirst);
  const newest = rows.at(0)?.publishedAt;
  const oldest = rows.at(-1)?.publishedAt;
  if (newest === undefined || oldest === undefined) return [];

  const packed = pack(rows, SHARD_FORMAT);
  if (packed.gzip.length <= SHARD_MAX_BYTES) {
    return [{ shard: { id, version: versionOf(packed), oldest, newest }, rows, packed }];
  }
  const fitting = Math.floor((rows.length * FULL_SHARE * SHARD_MAX_BYTES) / packed.gzip.length);
  const cut = roomAt === 'new' ? rows.length - fitting : fitting;
  return [
    ...packShard(id, rows.slice(cut), roomAt),
    ...packShard(newShardId(newest), rows.slice(0, cut), roomAt),
  ];
}
