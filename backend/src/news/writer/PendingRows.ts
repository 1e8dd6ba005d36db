import { sortBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { refs } from '../../db/refs';
import type { Shard } from '../shards/manifest';
import { dayOf, newShardId, packShard } from '../shards/packShard';
import { shardCache } from '../shards/ShardCache';
import type { Row } from '../shards/row';

interface TimeSpan {
  from: number;
  to: number;
}

/** The shards that one transaction has opened, with its changes to their rows. */
export class PendingRows {
  private readonly entries: Shard[];
  private readonly openShards = new Map<string, Map<string, Row>>();
  private readonly shardByArticle = new Map<string, Map<string, Row>>();
  private readonly changed = new Set<Map<string, Row>>();

  constructor(
    private readonly tx: Transaction,
    entries: readonly Shard[],
  ) {
    this.entries = [...entries];
    shardCache.keepNewest(entries);
  }

  openOldest(): Promise<void> {
    return this.load(this.entries.slice(0, 1));
  }

  async open(spans: readonly TimeSpan[]): Promise<void> {
    const overlaps = ({ oldest, newest }: Shard) =>
      spans.some(({ from, to }) => oldest <= to && newest >= from);
    await this.load(this.entries.filter(overlaps));
  }

  /** Searches the open shards only, as does `get`. */
  filter(matches: (row: Row) => boolean): Row[] {
    return [...this.openShards.values()].flatMap((shard) => [...shard.values()].filter(matches));
  }

  get(id: string): Row | undefined {
    return this.shardByArticle.get(id)?.get(id);
  }

  async put(row: Row): Promise<void> {
    const shard = this.shardByArticle.get(row.id) ?? (await this.shardFor(row.publishedAt));
    this.shardByArticle.set(row.id, shard.set(row.id, row));
    this.changed.add(shard);
  }

  delete(id: string): void {
    const shard = this.shardByArticle.get(id);
    if (shard?.delete(id)) this.changed.add(shard);
  }

  /** Writes the changed shards, and returns the manifest's new entries. */
  write(): Shard[] {
    const entries = this.entries.flatMap((stored) => {
      const shard = this.openShards.get(stored.id);
      if (!shard || !this.changed.has(shard)) return [stored];
      if (shard.size === 0) this.tx.delete(refs.shards.doc(stored.id));
      return packShard(stored.id, shard.values()).map(({ entry, rows, packed }) => {
        const { id, version } = entry;
        this.tx.set(refs.shards.doc(id), { ...packed, version });
        shardCache.put(entry, rows);
        return entry;
      });
    });
    return sortBy(entries, ['oldest', 'newest']);
  }

  private async load(entries: readonly Shard[]): Promise<void> {
    const closed = entries.filter(({ id }) => !this.openShards.has(id));
    for (const entry of closed) {
      const { id } = entry;
      const rows = await shardCache.rowsOf(entry);
      const shard = new Map<string, Row>();
      for (const row of rows) this.shardByArticle.set(row.id, shard.set(row.id, row));
      this.openShards.set(id, shard);
    }
  }

  private async shardFor(time: number): Promise<Map<string, Row>> {
    const day = dayOf(time);
    const sameDay = this.entries.filter(({ id }) => id.startsWith(day));
    const entry = sameDay.findLast(({ oldest }) => oldest <= time) ?? sameDay[0];
    if (entry) await this.load([entry]);
    return (entry && this.openShards.get(entry.id)) ?? this.startDay(time);
  }

  private startDay(time: number): Map<string, Row> {
    const id = newShardId(time);
    const shard = new Map<string, Row>();
    this.entries.push({ id, version: '', oldest: time, newest: time });
    this.openShards.set(id, shard);
    return shard;
  }
}
