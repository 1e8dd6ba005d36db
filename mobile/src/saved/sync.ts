import { CALL_DEADLINE, MINUTE } from '@vrelo/core';
import chunk from 'es-toolkit/compat/chunk';
import { once } from 'es-toolkit/function';
import { limitAsync } from 'es-toolkit/promise';
import type { Action, CollectionServer } from '@/api/saved';
import { withServerTimes, type ClockReading } from './actionTimes';
import type { Collection } from './Collection';
import type { CollectionStorage } from './CollectionStorage';
import { outboxIn, supersedes, type Entry } from './entry';

/** How long after a sync's start the server's clock may be read: a first page, and then the call. */
const CLOCK_DEADLINE = 2 * CALL_DEADLINE;
/** A pull may have begun before its clock was read, and a write can show later than its stamp. */
const PULL_OVERLAP = CLOCK_DEADLINE + MINUTE;
const UPLOAD_BATCH_SIZE = 20;

type ReadClock = () => Promise<ClockReading>;

/** Whether the account's action replaces the device's. One that is not yet dated must wait. */
function replacesEntry(action: Action<unknown>, entry: Entry<unknown> | undefined): boolean {
  if (!entry) return action.content !== null;
  if (entry.isSynced) return supersedes(action, entry);
  return !entry.guess && !supersedes(entry, action);
}

/** Keeps one collection in step with one account, from a sign-in until `stop`. */
export class CollectionSync<Content> {
  private isStopped = false;

  constructor(
    private readonly uid: string,
    private readonly collection: Collection<Content>,
    private readonly server: CollectionServer<Content>,
  ) {}

  /** Rejects if it did not finish. False if the server refused a change, which stays in the outbox. */
  async run(readClock: ReadClock): Promise<boolean> {
    await this.collection.restore();
    const lastPull = await this.enqueue((storage) => Promise.resolve(storage.lastPull));
    if (!lastPull || this.outbox.length > 0) await this.claimAndDate(await readClock());
    const isPulled = await this.pull(lastPull, readClock);
    const dated = this.outbox.filter(({ guess }) => !guess);
    const uploads = [];
    for (const batch of chunk(dated, UPLOAD_BATCH_SIZE)) uploads.push(await this.upload(batch));
    if (!isPulled) throw new Error("The device could not take the account's changes");
    return uploads.every(Boolean);
  }

  stop(): void {
    this.isStopped = true;
  }

  private get outbox(): Entry<Content>[] {
    return outboxIn(this.collection.store.getState().entries);
  }

  /** Stored before the upload, so that a repeated upload carries the same time. */
  private claimAndDate(clock: ClockReading): Promise<boolean> {
    return this.enqueue((storage) =>
      storage.write(
        withServerTimes(clock, storage.entries).map((entry) => ({ ...entry, owner: this.uid })),
      ),
    );
  }

  /** False if the device is full or could not be read. The next pull then covers the same time. */
  private async pull(lastPull: ClockReading | null, readClock: ReadClock): Promise<boolean> {
    let page = await this.server.pull(this.uid, lastPull ? lastPull.serverTime - PULL_OVERLAP : 0);
    if (lastPull && page.actions.length === 0 && !page.next) return true;

    const clock = await readClock();
    while (await this.accept(page.actions)) {
      if (!page.next) return this.finishPull(clock);
      page = await page.next();
    }
    return false;
  }

  private finishPull(clock: ClockReading): Promise<boolean> {
    return this.enqueue(async (storage) => {
      if (storage.isFullyRead) await storage.writeLastPull(this.uid, clock);
      return storage.isFullyRead;
    });
  }

  private async upload(batch: Entry<Content>[]): Promise<boolean> {
    this.requireRunning();
    if (!(await this.server.upload(this.uid, batch))) {
      return (await Promise.all(batch.map((entry) => this.uploadAlone(entry)))).every(Boolean);
    }
    await this.accept(batch);
    return true;
  }

  /** The rules also refuse an action when the account holds a later one, which is no fault. */
  private async uploadAlone(entry: Entry<Content>): Promise<boolean> {
    const isStored = await this.server.upload(this.uid, [entry]);
    const stored = isStored ? entry : await this.server.find(this.uid, entry.id);
    if (!stored || supersedes(entry, stored)) return false;
    await this.accept([stored]);
    return true;
  }

  /** Takes in actions that the account holds. An unread record may hold a later one, so it stays. */
  private accept(actions: Action<Content>[]): Promise<boolean> {
    return this.enqueue((storage) =>
      storage.write(
        actions
          .filter(({ id }) => !storage.isUnread(id))
          .filter((action) => replacesEntry(action, storage.entries.get(action.id)))
          .map((action) => ({ ...action, owner: this.uid, guess: null, isSynced: true })),
      ),
    );
  }

  private enqueue<Result>(
    change: (storage: CollectionStorage<Content>) => Promise<Result>,
  ): Promise<Result> {
    return this.collection.enqueue((storage) => {
      this.requireRunning();
      return change(storage);
    });
  }

  private requireRunning(): void {
    if (this.isStopped) throw new Error('The account has left this device');
  }
}

export interface SyncProgress {
  isRunning: boolean;
  /** Of the last sync. */
  problem: 'failed' | 'refused' | null;
  /** When a sync last succeeded since the launch. */
  syncedAt: number | null;
}

interface AccountSyncOptions {
  collections: Pick<CollectionSync<unknown>, 'run' | 'stop'>[];
  readServerTime: () => Promise<number>;
  now: () => number;
  onProgress: (progress: Partial<SyncProgress>) => void;
}

/** Runs one account's syncs, one at a time, from a sign-in until `stop`. */
export class AccountSync {
  private next: Promise<boolean> | undefined;
  private readonly runInTurn = limitAsync(() => this.run(), 1);
  private isStopped = false;

  constructor(
    readonly uid: string,
    private readonly options: AccountSyncOptions,
  ) {}

  /** A run that is under way may miss a change, so another follows it. */
  request(): Promise<boolean> {
    return (this.next ??= this.runInTurn());
  }

  stop(): void {
    this.isStopped = true;
    for (const collection of this.options.collections) collection.stop();
  }

  private async run(): Promise<boolean> {
    this.next = undefined;
    this.report({ isRunning: true });
    const startedAt = this.options.now();
    // A function call, so it is made only if a collection needs it, and once for both.
    const readClock = once(() => this.readClock(startedAt));
    const runs = await Promise.allSettled(this.options.collections.map((it) => it.run(readClock)));
    const hasFailed = runs.some(({ status }) => status === 'rejected');
    const isRefused = runs.some((run) => run.status === 'fulfilled' && !run.value);
    const problem = hasFailed ? 'failed' : isRefused ? 'refused' : null;
    this.report({ isRunning: false, problem, ...(!problem && { syncedAt: this.options.now() }) });
    return problem === null;
  }

  private report(progress: Partial<SyncProgress>): void {
    if (!this.isStopped) this.options.onProgress(progress);
  }

  private async readClock(startedAt: number): Promise<ClockReading> {
    const serverTime = await this.options.readServerTime();
    // A cold function is slow before it reads its clock, so the answer is compared on arrival.
    const answeredAt = this.options.now();
    if (answeredAt < startedAt || answeredAt - startedAt > CLOCK_DEADLINE) {
      throw new Error('The phone slept, or its clock was set, during the sync');
    }
    return { serverTime, offset: serverTime - answeredAt };
  }
}
