import { DAY, instantSchema } from '@vrelo/core';
import { limitAsync } from 'es-toolkit/promise';
import type * as z from 'zod';
import { deviceRecord, type DeviceRecord } from '@/store/deviceRecord';
import { guessTimes } from './actionTimes';
import { isKept, keptIn, type Entry } from './entry';
import { CollectionStorage, type EraseScope } from './CollectionStorage';

/** How long hidden entries wait for their account, which may have been deleted, to sign in again. */
const HIDDEN_LIFETIME = 30 * DAY;

/** `full`: the collection is at its limit. `unwritten`: the device refused, and nothing changed. */
export type Outcome = 'done' | 'full' | 'unwritten';

export interface Removal {
  outcome: Outcome;
  /** Puts the entry back in its place. */
  undo?: () => Promise<Outcome>;
}

interface CollectionOptions<Content> {
  folder: string;
  contentSchema: z.ZodType<Content>;
  limit: number;
  now: () => number;
  onAction: () => void;
}

/** A reader's saves or follows. Changes run one at a time, and after the device has been read. */
export class Collection<Content> {
  readonly store: CollectionStorage<Content>['store'];
  private readonly storage: CollectionStorage<Content>;
  private readonly hiddenSince: DeviceRecord<number>;
  /** Undefined until the app knows who is signed in. */
  private account: string | null | undefined;
  private isOpened = false;

  constructor(private readonly options: CollectionOptions<Content>) {
    this.storage = new CollectionStorage(options.folder, options.contentSchema);
    this.store = this.storage.store;
    this.hiddenSince = deviceRecord(`${options.folder}HiddenSince`, instantSchema);
  }

  /** Reads the device, or tries again whatever could not be read before. */
  restore(): Promise<void> {
    return this.enqueue(async ({ isFullyRead }) => {
      if (!isFullyRead) await this.open();
    });
  }

  add(id: string, content: Content): Promise<Outcome> {
    return this.enqueue(() => this.addWithin(this.options.limit, id, content));
  }

  remove(id: string): Promise<Removal> {
    return this.enqueue(async () => {
      const { owner } = this.storage;
      const removed = this.storage.entries.get(id);
      if (!isKept(removed)) return { outcome: 'done' };

      // A collection that a merge took over its limit still takes back what it held.
      const limit = Math.max(this.options.limit, keptIn(this.storage.entries).length);
      const undo = () =>
        this.enqueue(async () =>
          owner === this.storage.owner
            ? this.addWithin(limit, id, removed.content, removed)
            : 'done',
        );
      const outcome = await this.act(id, null);
      return outcome === 'done' ? { outcome, undo } : { outcome };
    });
  }

  /** Gives an entry's place to its successor, which is written first so that a kill loses neither. */
  replace(id: string, successorId: string, content: Content): Promise<void> {
    return this.enqueue(async () => {
      const replaced = this.storage.entries.get(id);
      if (!isKept(replaced)) return;
      const outcome = await this.addWithin(Infinity, successorId, content, replaced);
      if (outcome === 'done') await this.act(id, null);
    });
  }

  /**
   * Replaces content without counting as the reader's action: it is dated just after the action
   * that it corrects, so it loses to any later one. `correct` gives null to keep the content.
   */
  correct(id: string, correct: (content: Content) => Content | null): Promise<void> {
    return this.enqueue(async (storage) => {
      const entry = storage.entries.get(id);
      const content = isKept(entry) && correct(entry.content);
      if (!content) return;
      const actedAt = entry.guess ? entry.actedAt : entry.actedAt + 1;
      if (await storage.write([{ ...entry, content, actedAt, isSynced: false }]))
        this.options.onAction();
    });
  }

  /** This alone does not start the reading of the device, so it is free to call at launch. */
  async setAccount(uid: string | null): Promise<void> {
    this.account = uid;
    if (this.isOpened) await this.enqueue(() => this.changeOwner(uid));
  }

  /** Leaves the collection anonymous. Whatever is not erased stays hidden. */
  eraseAccount(scope: EraseScope): Promise<void> {
    this.account = null;
    return this.enqueue(async (storage) => {
      storage.showFor(null);
      await storage.eraseHidden(scope);
      await this.expireHidden();
    });
  }

  readonly enqueue = limitAsync(
    async <Result>(change: (storage: CollectionStorage<Content>) => Promise<Result>) => {
      if (!this.isOpened) await this.open();
      return change(this.storage);
    },
    1,
  );

  private async open(): Promise<void> {
    this.isOpened = true;
    await this.storage.read();
    if (this.account === undefined) this.storage.showFor(this.storage.lastSyncedAccount);
    else await this.changeOwner(this.account);
  }

  private async changeOwner(uid: string | null): Promise<void> {
    this.storage.showFor(uid);
    if (uid !== null && this.storage.hasHidden) await this.storage.eraseHidden('everything');
    await this.expireHidden();
  }

  private async expireHidden(): Promise<void> {
    const now = this.options.now();
    const { status, data: since = now } = await this.hiddenSince.read();
    if (status === 'unreadable') return;
    if (this.storage.hasHidden && now - since > HIDDEN_LIFETIME) {
      await this.storage.eraseHidden('everything');
    }
    if (this.storage.hasHidden) await this.hiddenSince.write(Math.min(since, now));
    else if (status !== 'absent') await this.hiddenSince.remove();
  }

  private async addWithin(limit: number, id: string, content: Content, place?: Entry<Content>) {
    if (isKept(this.storage.entries.get(id))) return 'done';
    if (keptIn(this.storage.entries).length >= limit) return 'full';
    return this.act(id, content, place);
  }

  private async act(id: string, content: Content | null, place?: Entry<Content>): Promise<Outcome> {
    const { entries, lastPull, owner } = this.storage;
    const times = guessTimes(this.options.now(), { entries, clock: lastPull }, place);
    const entry = { id, content, ...times, owner, isSynced: false };
    if (!(await this.storage.write([entry]))) return 'unwritten';
    this.options.onAction();
    return 'done';
  }
}
