import { randomUUID } from 'node:crypto';
import { newestFirst } from '@vrelo/core';
import { fingerprintOf } from '../../db/fingerprint';
import { pack, type Packed } from '../../db/packed';
import type { Shard } from './manifest';
import type { Row } from './row';

/** A quarter of Firestore's limit, because every new article rewrites its whole shard. */
export const SHARD_MAX_BYTES = 256 * 1024;

/** News arrives at the new end, so a split leaves most of the room there. */
const NEWER_SHARE = 0.2;

interface PackedShard {
  entry: Shard;
  rows: readonly Row[];
  packed: Packed;
}

export const dayOf = (time: number) => new Date(time).toISOString().slice(0, 10);

export const newShardId = (time: number) => `${dayOf(time)}_${randomUUID().slice(0, 8)}`;

/** Gives no shard for no rows, and several when the rows have outgrown one. */
export function packShard(id: string, unsorted: Iterable<Row>): PackedShard[] {
  const rows = [...unsorted].sort(newestFirst);
  const newest = rows.at(0)?.publishedAt;
  const oldest = rows.at(-1)?.publishedAt;
  if (newest === undefined || oldest === undefined) return [];

  const packed = pack(rows);
  if (packed.gzip.length <= SHARD_MAX_BYTES) {
    return [{ entry: { id, version: fingerprintOf(packed.gzip), oldest, newest }, rows, packed }];
  }
  const cut = Math.ceil(rows.length * NEWER_SHARE);
  return [...packShard(id, rows.slice(cut)), ...packShard(newShardId(newest), rows.slice(0, cut))];
}
