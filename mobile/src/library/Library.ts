import {
  CALL_DEADLINE,
  followSchema,
  SAVE_LIMIT,
  saveSchema,
  type Follow,
  type Save,
  type Topic,
} from '@vrelo/core';
import { createStore } from 'zustand';
import type { ClockReading } from './actionTimes';
import { isKept, keptIn, outboxIn } from './entry';
import type { ShelfServer } from './libraryServer';
import { Shelf } from './Shelf';
import { ShelfSync } from './ShelfSync';

export interface LibraryServer {
  readTime(): Promise<number>;
  saved: ShelfServer<Save>;
  followed: ShelfServer<Follow>;
}

/** One account's session on the device. */
interface Session {
  uid: string;
  syncs: (ShelfSync<Save> | ShelfSync<Follow>)[];
  running?: Promise<boolean>;
  queued?: Promise<boolean>;
}

/** What a reader keeps: saved articles and followed topics, synced while they are signed in. */
export class Library {
  readonly saved: Shelf<Save>;
  readonly followed: Shelf<Follow>;
  readonly progress = createStore(() => ({ isRunning: false, hasFailed: false }));
  readonly actionCount = createStore(() => 0);
  private session: Session | null = null;

  constructor(
    private readonly server: LibraryServer,
    folder: string,
    private readonly now: () => number,
  ) {
    const onAction = () => this.actionCount.setState((count) => count + 1);
    this.saved = new Shelf({
      folder: `${folder}/saved`,
      contentSchema: saveSchema,
      limit: SAVE_LIMIT,
      now,
      onAction,
    });
    this.followed = new Shelf({
      folder: `${folder}/followed`,
      contentSchema: followSchema,
      limit: Infinity,
      now,
      onAction,
    });
  }

  async restore(): Promise<void> {
    await Promise.all([this.saved.restore(), this.followed.restore()]);
  }

  /** Removes any other account's data. Called at every launch, it finishes what a kill cut short. */
  async setAccount(uid: string | null): Promise<void> {
    if (uid === this.session?.uid) return;
    for (const sync of this.session?.syncs ?? []) sync.stop();
    this.session = uid === null ? null : this.sessionOf(uid);
    this.progress.setState(this.progress.getInitialState());
    await Promise.all([this.saved.setOwner(uid), this.followed.setOwner(uid)]);
  }

  /** False if it did not finish. A run that is under way may miss a change, so another follows it. */
  sync(): Promise<boolean> {
    const { session } = this;
    if (!session) return Promise.resolve(true);
    session.queued ??= Promise.resolve(session.running).then(() => {
      session.queued = undefined;
      session.running = this.run(session);
      return session.running;
    });
    return session.queued;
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

  /** For a session that ends unasked: call it first, and what has not synced is not lost. */
  async setOutboxAside(): Promise<void> {
    await Promise.all([this.saved.setOutboxAside(), this.followed.setOutboxAside()]);
  }

  /** Moves a follow of `id` to `topic`, if that is another one: the topic it was merged into. */
  async carryFollowOver(id: string, topic: Pick<Topic, 'id' | 'title'>): Promise<void> {
    await this.followed.restore();
    if (id === topic.id || !isKept(this.followed.store.getState().entries.get(id))) return;
    // Another device may have ended the follow already, and moving it would bring it back.
    if (await this.sync()) await this.followed.replace(id, topic.id, { title: topic.title });
  }

  /** `findTopic` answers for a merged topic with its successor. */
  async followSuccessors(findTopic: (id: string) => Promise<Topic | null>): Promise<void> {
    await this.followed.restore();
    for (const { id } of keptIn(this.followed.store.getState().entries)) {
      const topic = await findTopic(id);
      if (topic) await this.carryFollowOver(id, topic);
    }
  }

  private sessionOf(uid: string): Session {
    const { saved, followed, server } = this;
    return {
      uid,
      syncs: [
        new ShelfSync(uid, saved, server.saved),
        new ShelfSync(uid, followed, server.followed),
      ],
    };
  }

  private async run(session: Session): Promise<boolean> {
    if (session !== this.session) return false;
    this.progress.setState({ isRunning: true });
    const clock = await this.readClock().catch(() => null);
    const runs = clock && (await Promise.allSettled(session.syncs.map((sync) => sync.run(clock))));
    const hasSucceeded = runs?.every(({ status }) => status === 'fulfilled') ?? false;
    if (session === this.session)
      this.progress.setState({ isRunning: false, hasFailed: !hasSucceeded });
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
