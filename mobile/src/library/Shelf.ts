import type * as z from 'zod';
import { guessTimes } from './actionTimes';
import { isKept, keptIn, outboxIn, type Entry } from './entry';
import { ShelfStorage } from './ShelfStorage';

/** `full`: the shelf is at its limit. `unwritten`: the device refused, and nothing changed. */
export type Outcome = 'done' | 'full' | 'unwritten';

export interface Removal {
  outcome: Outcome;
  /** Puts the entry back in its place. */
  undo?: () => Promise<Outcome>;
}

interface ShelfOptions<Content> {
  folder: string;
  contentSchema: z.ZodType<Content>;
  limit: number;
  now: () => number;
  onAction: () => void;
}

/** A reader's saves or follows. Changes run one at a time, and after the device has been read. */
export class Shelf<Content> {
  readonly store: ShelfStorage<Content>['store'];
  private readonly storage: ShelfStorage<Content>;
  private owner: string | null | undefined;
  private lastChange: Promise<unknown> | undefined;

  constructor(private readonly options: ShelfOptions<Content>) {
    this.storage = new ShelfStorage(options.folder, options.contentSchema);
    this.store = this.storage.store;
  }

  restore(): Promise<void> {
    return this.enqueue(() => Promise.resolve());
  }

  add(id: string, content: Content): Promise<Outcome> {
    return this.enqueue(() => this.addWithin(this.options.limit, id, content));
  }

  remove(id: string): Promise<Removal> {
    return this.enqueue(async () => {
      const { owner } = this;
      const removed = this.storage.entries.get(id);
      if (!isKept(removed)) return { outcome: 'done' };

      // A shelf that a merge took over its limit still takes back what it held.
      const limit = Math.max(this.options.limit, keptIn(this.storage.entries).length);
      const undo = () =>
        this.enqueue(async () =>
          owner === this.owner ? this.addWithin(limit, id, removed.content, removed) : 'done',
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

  /** This alone does not start the reading of the device, so it is free to call at launch. */
  async setOwner(uid: string | null): Promise<void> {
    if (this.lastChange) await this.enqueue(() => this.changeOwner(uid));
    else this.owner = uid;
  }

  /** Copies the account's unsynced changes out of sight, for when it signs in again. */
  setOutboxAside(): Promise<void> {
    return this.enqueue(async ({ entries }) => {
      await this.asideStorage().write(outboxIn(entries).filter(({ owner }) => owner !== null));
    });
  }

  enqueue<Result>(change: (storage: ShelfStorage<Content>) => Promise<Result>): Promise<Result> {
    const result = (this.lastChange ?? this.open()).then(() => change(this.storage));
    this.lastChange = Promise.allSettled([result]);
    return result;
  }

  private async open(): Promise<void> {
    await this.storage.restore();
    if (this.owner !== undefined) return this.changeOwner(this.owner);
    // Until the app knows who is signed in, it is whoever the stored data belongs to.
    const owned = [this.storage.lastPull, ...this.storage.entries.values()].find(
      (data) => data?.owner,
    );
    this.owner = owned?.owner ?? null;
  }

  private async changeOwner(uid: string | null): Promise<void> {
    this.owner = uid;
    await this.storage.removeOthersThan(uid);
    if (uid !== null) await this.takeOutboxBack(uid);
  }

  /** What was set aside returns to its own account, and is dropped when another signs in. */
  private async takeOutboxBack(uid: string): Promise<void> {
    const aside = this.asideStorage();
    await aside.restore();
    const changedSince = new Set(outboxIn(this.storage.entries).map(({ id }) => id));
    const own = outboxIn(aside.entries).filter(
      ({ id, owner }) => owner === uid && !changedSince.has(id),
    );
    if (await this.storage.write(own)) await aside.removeOthersThan(null);
  }

  private asideStorage(): ShelfStorage<Content> {
    return new ShelfStorage(`${this.options.folder}Aside`, this.options.contentSchema);
  }

  private async addWithin(limit: number, id: string, content: Content, place?: Entry<Content>) {
    if (isKept(this.storage.entries.get(id))) return 'done';
    if (keptIn(this.storage.entries).length >= limit) return 'full';
    return this.act(id, content, place);
  }

  private async act(id: string, content: Content | null, place?: Entry<Content>): Promise<Outcome> {
    const { entries, lastPull } = this.storage;
    const times = guessTimes(this.options.now(), { entries, clock: lastPull }, place);
    const entry = { id, content, ...times, owner: this.owner ?? null, isSynced: false };
    if (!(await this.storage.write([entry]))) return 'unwritten';
    this.options.onAction();
    return 'done';
  }
}
