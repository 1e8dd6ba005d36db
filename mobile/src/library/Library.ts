import {
  CALL_DEADLINE,
  followSchema,
  SAVE_LIMIT,
  saveSchema,
  type Follow,
  type Save,
} from '@vrelo/core';
import { createStore } from 'zustand';
import type { ClockReading } from './dating';
import { outboxIn } from './entry';
import type { ShelfServer } from './libraryServer';
import { Shelf } from './Shelf';
import { ShelfSync } from './ShelfSync';

export interface LibraryServer {
  readTime(): Promise<number>;
  saved: ShelfServer<Save>;
  followed: ShelfServer<Follow>;
}

/** One account's stay on the device. */
interface Stay {
  uid: string;
  syncs: (ShelfSync<Save> | ShelfSync<Follow>)[];
  running?: Promise<boolean>;
  queued?: Promise<boolean>;
}

/** What a reader keeps: saved articles and followed topics, synced while they are signed in. */
export class Library {
  readonly saved: Shelf<Save>;
  readonly followed: Shelf<Follow>;
  readonly lastSync = createStore<'running' | 'succeeded' | 'failed'>(() => 'running');
  private stay: Stay | null = null;

  constructor(
    private readonly server: LibraryServer,
    folder: string,
    private readonly now: () => number,
  ) {
    this.saved = new Shelf({
      folder: `${folder}/saved`,
      contentSchema: saveSchema,
      limit: SAVE_LIMIT,
      now,
    });
    this.followed = new Shelf({
      folder: `${folder}/followed`,
      contentSchema: followSchema,
      limit: Infinity,
      now,
    });
  }

  async restore(): Promise<void> {
    await Promise.all([this.saved.restore(), this.followed.restore()]);
  }

  /** Removes any other account's data. Called at every launch, it finishes what a kill cut short. */
  async setAccount(uid: string | null): Promise<void> {
    if (uid === this.stay?.uid) return;
    for (const sync of this.stay?.syncs ?? []) sync.stop();
    this.stay = uid === null ? null : this.stayOf(uid);
    this.lastSync.setState(uid === null ? 'succeeded' : 'running');
    await Promise.all([this.saved.handTo(uid), this.followed.handTo(uid)]);
  }

  /** False if it did not finish. A run that is under way may miss a change, so another follows it. */
  sync(): Promise<boolean> {
    const { stay } = this;
    if (!stay) return Promise.resolve(true);
    stay.queued ??= Promise.resolve(stay.running).then(() => {
      stay.queued = undefined;
      stay.running = this.run(stay);
      return stay.running;
    });
    return stay.queued;
  }

  /** True when the account has every change that was made on this device. */
  async flush(): Promise<boolean> {
    const isEmpty = () =>
      [this.saved, this.followed].every(
        ({ store }) => outboxIn<unknown>(store.getState().entries).length === 0,
      );
    await this.restore();
    if (!isEmpty()) await this.sync();
    return isEmpty();
  }

  private stayOf(uid: string): Stay {
    const { saved, followed, server } = this;
    return {
      uid,
      syncs: [
        new ShelfSync(uid, saved, server.saved),
        new ShelfSync(uid, followed, server.followed),
      ],
    };
  }

  private async run(stay: Stay): Promise<boolean> {
    if (stay !== this.stay) return false;
    this.lastSync.setState('running');
    const clock = await this.readClock().catch(() => null);
    const runs = clock && (await Promise.allSettled(stay.syncs.map((sync) => sync.run(clock))));
    const hasSucceeded = runs?.every(({ status }) => status === 'fulfilled') ?? false;
    if (stay === this.stay) this.lastSync.setState(hasSucceeded ? 'succeeded' : 'failed');
    return hasSucceeded;
  }

  /** Null if the phone slept or its clock was set during the call. */
  private async readClock(): Promise<ClockReading | null> {
    const askedAt = this.now();
    const serverTime = await this.server.readTime();
    // A cold function is slow before it reads its clock, so the answer is compared on arrival.
    const answeredAt = this.now();
    if (answeredAt < askedAt || answeredAt - askedAt > CALL_DEADLINE) return null;
    return { serverTime, offset: serverTime - answeredAt };
  }
}
