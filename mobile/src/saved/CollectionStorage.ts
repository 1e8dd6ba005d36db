import chunk from 'es-toolkit/compat/chunk';
import { delay } from 'es-toolkit/promise';
import * as z from 'zod';
import { createStore } from 'zustand';
import { deviceRecord, recordsIn, type DeviceRecord } from '@/store/deviceRecord';
import { clockReadingSchema, type ClockReading } from './actionTimes';
import { entrySchemaOf, type Entries, type Entry } from './entry';

const RECORDS_BETWEEN_FRAMES = 25;

const lastPullSchema = clockReadingSchema.extend({
  owner: z.string(),
  /** Damaged records of which the account had no copy. */
  lostIds: z.array(z.string()),
});
type LastPull = z.infer<typeof lastPullSchema>;

interface CollectionState<Content> {
  entries: Entries<Content>;
  isRestored: boolean;
  /** The owner's account has been read at least once. */
  hasPulled: boolean;
}

export type EraseScope = 'everything' | 'synced';

/** A removal is kept only while an account has yet to hear of it. */
const isFinishedRemoval = ({ content, owner, isSynced }: Entry<unknown>) =>
  content === null && (isSynced || owner === null);

/**
 * A collection on the device, a record for each entry. The store shows only what the device holds, and
 * of that only the owner's and the anonymous entries. Any other account's are hidden.
 */
export class CollectionStorage<Content> {
  readonly store = createStore<CollectionState<Content>>(() => ({
    entries: new Map(),
    isRestored: false,
    hasPulled: false,
  }));
  owner: string | null = null;

  private readonly entrySchema: z.ZodType<Entry<Content>>;
  private readonly lastPullRecord: DeviceRecord<LastPull>;
  private readonly stored = new Map<string, Entry<Content>>();
  private readonly faults = new Map<string, 'damaged' | 'unreadable'>();
  private storedPull: LastPull | undefined;
  private isListed = false;

  constructor(
    private readonly folder: string,
    contentSchema: z.ZodType<Content>,
  ) {
    this.entrySchema = entrySchemaOf(contentSchema);
    this.lastPullRecord = deviceRecord(`${folder}LastPull`, lastPullSchema);
  }

  get entries(): Entries<Content> {
    return this.store.getState().entries;
  }

  /** Null when the next pull must read everything, as it must to replace a damaged record. */
  get lastPull(): ClockReading | null {
    const pull = this.storedPull;
    if (pull?.owner !== this.owner) return null;
    return this.idsThatAre('damaged').every((id) => pull.lostIds.includes(id)) ? pull : null;
  }

  get lastSyncedAccount(): string | null {
    const synced = this.storedPull ?? [...this.stored.values()].find(({ isSynced }) => isSynced);
    return synced?.owner ?? null;
  }

  get isFullyRead(): boolean {
    return this.isListed && this.idsThatAre('unreadable').length === 0;
  }

  get hasHidden(): boolean {
    return [this.storedPull, ...this.stored.values()].some((it) => it && this.isHidden(it));
  }

  isUnread(id: string): boolean {
    return this.isListed ? this.faults.get(id) === 'unreadable' : !this.stored.has(id);
  }

  /** Reads the records that are not in memory yet. `showFor` puts them in the store. */
  async read(): Promise<void> {
    const ids = await recordsIn(this.folder);
    if (!ids) return;
    const unread = ids.filter((id) => !this.stored.has(id));
    this.faults.clear();
    for (const [index, batch] of chunk(unread, RECORDS_BETWEEN_FRAMES).entries()) {
      if (index > 0) await delay(0);
      await Promise.all(batch.map((id) => this.readEntry(id)));
    }
    this.storedPull = (await this.lastPullRecord.read()).data;
    this.isListed = true;
  }

  showFor(owner: string | null): void {
    this.owner = owner;
    const entries = new Map([...this.stored].filter(([, entry]) => !this.isHidden(entry)));
    this.store.setState({ entries, isRestored: true, hasPulled: this.storedPull?.owner === owner });
  }

  /** False if the device refused any of them. */
  write(changed: Entry<Content>[]): Promise<boolean> {
    return this.apply(changed.map((entry) => [entry.id, isFinishedRemoval(entry) ? null : entry]));
  }

  async writeLastPull(owner: string, clock: ClockReading): Promise<void> {
    this.storedPull = { ...clock, owner, lostIds: this.idsThatAre('damaged') };
    this.store.setState({ hasPulled: true });
    await this.lastPullRecord.write(this.storedPull);
  }

  /** Damaged records go too, since they may hold a part of the account's data. */
  async eraseHidden(scope: EraseScope): Promise<void> {
    // First, or the account's next pull would skip the records that are gone.
    if (!(await this.lastPullRecord.remove())) return;
    this.storedPull = undefined;
    const ids = [...this.stored.values()]
      .filter((entry) => this.isHidden(entry) && (scope === 'everything' || entry.isSynced))
      .map(({ id }) => id);
    await this.apply([...ids, ...this.idsThatAre('damaged')].map((id) => [id, null]));
  }

  private isHidden({ owner }: { owner: string | null }): boolean {
    return owner !== null && owner !== this.owner;
  }

  private idsThatAre(fault: 'damaged' | 'unreadable'): string[] {
    return [...this.faults.keys()].filter((id) => this.faults.get(id) === fault);
  }

  private async readEntry(id: string): Promise<void> {
    const { status, data } = await this.recordOf(id).read();
    if (status === 'found') this.stored.set(id, data);
    else if (status !== 'absent') this.faults.set(id, status);
  }

  private async apply(changes: [string, Entry<Content> | null][]): Promise<boolean> {
    if (changes.length === 0) return true;
    const outcomes = await Promise.all(changes.map(([id, entry]) => this.put(id, entry)));
    this.showFor(this.owner);
    return outcomes.every(Boolean);
  }

  private async put(id: string, entry: Entry<Content> | null): Promise<boolean> {
    const record = this.recordOf(id);
    if (!(await (entry ? record.write(entry) : record.remove()))) return false;
    this.faults.delete(id);
    if (entry) this.stored.set(id, entry);
    else this.stored.delete(id);
    return true;
  }

  private recordOf(id: string): DeviceRecord<Entry<Content>> {
    return deviceRecord(`${this.folder}/${id}`, this.entrySchema);
  }
}
