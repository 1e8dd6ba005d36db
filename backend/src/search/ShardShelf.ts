import * as z from 'zod';
import type { ShardEntry } from '../news/shards/manifest';
import { rowSchema } from '../news/shards/row';
import { unpack } from '../db/packed';
import { refs } from '../db/refs';
import { entryOf, type Entry } from './entry';

const rowsSchema = z.array(rowSchema);

async function readEntries({ id }: ShardEntry): Promise<Entry[]> {
  const snapshot = await refs.shards.doc(id).get();
  return snapshot.exists ? unpack(snapshot, rowsSchema).map(entryOf) : [];
}

/**
 * Holds the newest shards, and no more than `capacity`. Every search starts at the newest, so a
 * least-recently-used cache would drop, during a long scan, exactly what the next one needs.
 */
export class ShardShelf {
  private keptIds: ReadonlySet<string> = new Set();
  private readonly held = new Map<string, { version: string; entries: Promise<Entry[]> }>();

  constructor(private readonly capacity: number) {}

  /** Takes all the archive's shards, newest first. */
  arrange(shards: readonly ShardEntry[]): void {
    this.keptIds = new Set(shards.slice(0, this.capacity).map(({ id }) => id));
    for (const id of this.held.keys()) if (!this.keptIds.has(id)) this.held.delete(id);
  }

  hasRoomFor({ id }: ShardEntry): boolean {
    return this.keptIds.has(id);
  }

  holdsOutdated({ id, version }: ShardEntry): boolean {
    return this.held.has(id) && this.held.get(id)?.version !== version;
  }

  /** Newest first. Calls that overlap share one read. */
  async entriesOf(shard: ShardEntry): Promise<readonly Entry[]> {
    const { id, version } = shard;
    const held = this.held.get(id);
    if (held?.version === version) return held.entries;

    const entries = readEntries(shard);
    if (this.hasRoomFor(shard)) this.held.set(id, { version, entries });
    try {
      return await entries;
    } catch (error) {
      this.held.delete(id);
      throw error;
    }
  }
}

/** A full shard takes about 1 MB here, and 90 days of 2,000 articles fill at most 180. */
export const instanceShelf = new ShardShelf(200);
