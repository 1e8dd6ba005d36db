import chunk from 'es-toolkit/compat/chunk';
import * as z from 'zod';
import { createStore } from 'zustand';
import { deviceRecord, recordsIn, type DeviceRecord } from '@/store/deviceRecord';
import { clockReadingSchema } from './actionTimes';
import { entrySchemaOf, type Entries, type Entry } from './entry';

const RECORDS_BETWEEN_FRAMES = 25;

const lastPullSchema = clockReadingSchema.extend({ owner: z.string() });
type LastPull = z.infer<typeof lastPullSchema>;

/** A removal is kept only while an account has yet to hear of it. */
const isFinishedRemoval = ({ content, owner, isSynced }: Entry<unknown>) =>
  content === null && (isSynced || owner === null);

/** A shelf on the device, a record for each entry. The store shows only what the device holds. */
export class ShelfStorage<Content> {
  readonly store = createStore<{ entries: Entries<Content>; isRestored: boolean }>(() => ({
    entries: new Map(),
    isRestored: false,
  }));
  /** Null when the next pull must read everything. */
  lastPull: LastPull | null = null;

  private readonly entrySchema: z.ZodType<Entry<Content>>;
  private readonly lastPullRecord: DeviceRecord<LastPull>;
  private unreadableIds: string[] = [];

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

  async restore(): Promise<void> {
    const ids = await recordsIn(this.folder);
    const entries = new Map<string, Entry<Content>>();
    for (const batch of chunk(ids ?? [], RECORDS_BETWEEN_FRAMES)) {
      if (entries.size > 0) await new Promise((resume) => setTimeout(resume, 0));
      for (const entry of await Promise.all(batch.map((id) => this.recordOf(id).read()))) {
        if (entry) entries.set(entry.id, entry);
      }
    }
    this.unreadableIds = ids?.filter((id) => !entries.has(id)) ?? [];
    // After any loss, a full pull brings back the account's copy.
    if (ids?.length === entries.size) this.lastPull = await this.lastPullRecord.read();
    this.store.setState({ entries, isRestored: true });
  }

  /** False if the device refused any of them. */
  write(changed: Entry<Content>[]): Promise<boolean> {
    return this.apply(changed.map((entry) => [entry.id, isFinishedRemoval(entry) ? null : entry]));
  }

  async writeLastPull(lastPull: LastPull): Promise<void> {
    this.lastPull = lastPull;
    await this.lastPullRecord.write(lastPull);
  }

  /** Removes what belongs to any account but `uid`, and hides it even if the device refuses. */
  async removeOthersThan(uid: string | null): Promise<void> {
    const isOthers = ({ owner }: { owner: string | null }) => owner !== null && owner !== uid;
    const entries = new Map([...this.entries].filter(([, entry]) => !isOthers(entry)));
    if (entries.size === this.entries.size && !(this.lastPull && isOthers(this.lastPull))) return;

    const ids = [...this.entries.keys(), ...this.unreadableIds].filter((id) => !entries.has(id));
    this.store.setState({ entries });
    this.lastPull = null;
    // First, or a kill would leave a note that vouches for records which are gone.
    await this.lastPullRecord.remove();
    await this.apply(ids.map((id) => [id, null]));
  }

  private async apply(changes: [string, Entry<Content> | null][]): Promise<boolean> {
    if (changes.length === 0) return true;
    const entries = new Map(this.entries);
    const outcomes = await Promise.all(
      changes.map(async ([id, entry]) => {
        const record = this.recordOf(id);
        if (!(await (entry ? record.write(entry) : record.remove()))) return false;
        if (entry) entries.set(id, entry);
        else entries.delete(id);
        return true;
      }),
    );
    this.store.setState({ entries });
    return outcomes.every(Boolean);
  }

  private recordOf(id: string): DeviceRecord<Entry<Content>> {
    return deviceRecord(`${this.folder}/${id}`, this.entrySchema);
  }
}
