import { attempt } from 'es-toolkit';
import * as z from 'zod';
import { unpack, versionOf } from '../../db/packed';
import { refs } from '../../db/refs';
import type { Shard } from './manifest';
import { rowSchema, SHARD_FORMAT, type Row } from './row';

interface ShardContent {
  /** Not the manifest's if the shard was written since, or is missing or damaged. */
  version: string;
  /** Newest first. None if the shard is missing or damaged. */
  rows: readonly Row[];
}

const rowsSchema = z.array(rowSchema);

async function readShard(id: string): Promise<ShardContent> {
  const snapshot = await refs.shards.doc(id).get();
  const [, rows] = attempt(() => unpack(snapshot, rowsSchema, SHARD_FORMAT));
  return rows ? { version: versionOf(snapshot.data()), rows } : { version: '', rows: [] };
}

/**
 * Holds the newest shards, and no more than `capacity`. Every search starts at the newest, so a
 * least-recently-used cache would drop, during a long scan, exactly what the next one needs.
 */
export class ShardCache {
  private keptIds: ReadonlySet<string> = new Set();
  private readonly held = new Map<string, { version: string; content: Promise<ShardContent> }>();

  constructor(private readonly capacity: number) {}

  /** Takes all of the manifest's shards, oldest first. */
  keepNewest(shards: readonly Shard[]): void {
    this.keptIds = new Set(shards.slice(-this.capacity).map(({ id }) => id));
    for (const id of this.held.keys()) if (!this.keptIds.has(id)) this.held.delete(id);
  }

  hasRoomFor({ id }: Shard): boolean {
    return this.keptIds.has(id);
  }

  holdsOutdated({ id, version }: Shard): boolean {
    return this.held.has(id) && this.held.get(id)?.version !== version;
  }

  async rowsOf(shard: Shard): Promise<readonly Row[]> {
    return (await this.read(shard)).rows;
  }

  /** Calls that overlap share one read. */
  async read(shard: Shard): Promise<ShardContent> {
    const { id, version } = shard;
    const held = this.held.get(id);
    if (held?.version === version) return held.content;

    const content = readShard(id);
    if (this.hasRoomFor(shard)) this.held.set(id, { version, content });
    const found = await content.catch(() => null);
    if (found?.version !== version) this.held.delete(id);
    return content;
  }

  /** Safe before the commit: a version that never reaches the manifest is never asked for. */
  put({ id, version }: Shard, rows: readonly Row[]): void {
    this.held.set(id, { version, content: Promise.resolve({ version, rows }) });
  }

  delete(shardId: string): void {
    this.held.delete(shardId);
  }

  clear(): void {
    this.held.clear();
  }
}

/** A full shard takes about 1.5 MB here, and 90 days of 2,000 articles fill at most 180. */
export const shardCache = new ShardCache(200);
