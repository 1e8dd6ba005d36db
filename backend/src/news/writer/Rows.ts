import { isEqual, sortBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { refs } from '../../db/refs';
import type { Shard } from '../shards/manifest';
import { dayOf, newShardId, packShard } from '../shards/packShard';
import type { Row } from '../shards/row';
import { shardCache } from '../shards/ShardCache';

const SHARDS_READ_AT_ONCE = 8;

export interface TimeSpan {
  from: number;
  to: number;
}

type OpenShard = Map<string, Row>;

/** The rows of the shards that one write has opened. */
export class Rows {
  private shards: Shard[];
  private readonly openShards = new Map<string, OpenShard>();
  private readonly shardByArticle = new Map<string, OpenShard>();
  private readonly changed = new Set<OpenShard>();
  private readonly discardedIds = new Set<string>();
  /** The newest time of any shard that was found missing, damaged or behind. */
  lostUntil = -Infinity;

  constructor(
    private readonly tx: Transaction,
    shards: readonly Shard[],
  ) {
    this.shards = [...shards];
    shardCache.keepNewest(shards);
  }

  /** Reads outside the transaction, which is safe since no shard changes without the manifest. */
  async open(spans: readonly TimeSpan[]): Promise<void> {
    const isWanted = ({ id, oldest, newest }: Shard) =>
      !this.openShards.has(id) && spans.some(({ from, to }) => oldest <= to && newest >= from);
    await pMap(this.shards.filter(isWanted), (shard) => this.load(shard), {
      concurrency: SHARDS_READ_AT_ONCE,
    });
  }

  /** Opens what it needs, where `get` and `filter` see the open shards only. */
  async within(spans: readonly TimeSpan[]): Promise<Row[]> {
    await this.open(spans);
    return this.filter(({ publishedAt }) =>
      spans.some(({ from, to }) => publishedAt >= from && publishedAt <= to),
    );
  }

  filter(matches: (row: Row) => boolean): Row[] {
    return [...this.openShards.values()].flatMap((shard) => [...shard.values()].filter(matches));
  }

  get(id: string): Row | undefined {
    return this.shardByArticle.get(id)?.get(id);
  }

  async put(row: Row): Promise<void> {
    const earlier = this.get(row.id);
    if (isEqual(earlier, row)) return;
    if (earlier?.publishedAt !== row.publishedAt) this.delete(row.id);
    const shard = this.shardByArticle.get(row.id) ?? (await this.shardFor(row.publishedAt));
    this.shardByArticle.set(row.id, shard.set(row.id, row));
    this.changed.add(shard);
  }

  delete(id: string): void {
    const shard = this.shardByArticle.get(id);
    if (shard?.delete(id)) this.changed.add(shard);
    this.shardByArticle.delete(id);
  }

  /** Reads a stored shard afresh to see whether it is lost, or deletes it if it is not listed. */
  async check(shardId: string): Promise<void> {
    const shard = this.shards.find(({ id }) => id === shardId);
    const open = this.openShards.get(shardId);
    shardCache.delete(shardId);
    if (open) this.changed.add(open);
    else if (shard) await this.load(shard);
    else this.discardedIds.add(shardId);
  }

  /** Writes the changed shards, and returns the manifest's new list. */
  write(): Shard[] {
    for (const id of this.discardedIds) this.tx.delete(refs.shards.doc(id));
    const shards = this.shards.flatMap((stored) => {
      const open = this.openShards.get(stored.id);
      if (!open || !this.changed.has(open)) return [stored];
      if (open.size === 0) this.tx.delete(refs.shards.doc(stored.id));
      const all = [...open.values()];
      const roomAt = all.some(({ publishedAt }) => publishedAt > stored.newest) ? 'new' : 'old';
      return packShard(stored.id, all, roomAt).map(({ shard, rows, packed }) => {
        this.tx.set(refs.shards.doc(shard.id), packed);
        shardCache.put(shard, rows);
        return shard;
      });
    });
    return sortBy(shards, ['oldest', 'newest']);
  }

  private async load(shard: Shard): Promise<void> {
    const { version, rows } = await shardCache.read(shard);
    if (version === shard.version) {
      const open: OpenShard = new Map();
      for (const row of rows) this.shardByArticle.set(row.id, open.set(row.id, row));
      this.openShards.set(shard.id, open);
      return;
    }
    logger.warn(`Shard ${shard.id} is missing, damaged or behind, and will be rebuilt`);
    this.shards = this.shards.filter((other) => other !== shard);
    this.discardedIds.add(shard.id);
    this.lostUntil = Math.max(this.lostUntil, shard.newest);
  }

  private async shardFor(time: number): Promise<OpenShard> {
    const day = dayOf(time);
    const sameDay = this.shards.filter(({ id }) => id.startsWith(day));
    const shard = sameDay.findLast(({ oldest }) => oldest <= time) ?? sameDay[0];
    if (!shard) return this.startDay(time);
    if (!this.openShards.has(shard.id)) await this.load(shard);
    return this.openShards.get(shard.id) ?? this.shardFor(time);
  }

  private startDay(time: number): OpenShard {
    const id = newShardId(time);
    const open: OpenShard = new Map();
    this.shards.push({ id, version: '', oldest: time, newest: time });
    this.openShards.set(id, open);
    return open;
  }
}
