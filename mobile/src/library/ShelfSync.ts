import { CALL_DEADLINE, MINUTE } from '@vrelo/core';
import chunk from 'es-toolkit/compat/chunk';
import { withServerTimes, type ClockReading } from './actionTimes';
import { outboxIn, type Entry } from './entry';
import { supersedes, type Action, type ShelfServer } from './libraryServer';
import type { Shelf } from './Shelf';
import type { ShelfStorage } from './ShelfStorage';

/** How long after a sync's start the server's clock may be read: a first page, and then the call. */
export const CLOCK_DEADLINE = 2 * CALL_DEADLINE;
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

/** Keeps one shelf in step with one account, from a sign-in until `stop`. */
export class ShelfSync<Content> {
  private isStopped = false;

  constructor(
    private readonly uid: string,
    private readonly shelf: Shelf<Content>,
    private readonly server: ShelfServer<Content>,
  ) {}

  /** Rejects if the server was not reached. What the server refuses stays in the outbox. */
  async run(readClock: ReadClock): Promise<void> {
    await this.shelf.restore();
    const lastPull = await this.enqueue((storage) => Promise.resolve(storage.lastPull));
    if (!lastPull || this.outbox.length > 0) await this.claimAndDate(await readClock());
    const isPulled = await this.pull(lastPull, readClock);
    const dated = this.outbox.filter(({ guess }) => !guess);
    for (const batch of chunk(dated, UPLOAD_BATCH_SIZE)) await this.upload(batch);
    if (!isPulled) throw new Error("The device could not take the account's changes");
  }

  stop(): void {
    this.isStopped = true;
  }

  private get outbox(): Entry<Content>[] {
    return outboxIn(this.shelf.store.getState().entries);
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

  private async upload(batch: Entry<Content>[]): Promise<void> {
    this.requireRunning();
    if (await this.server.upload(this.uid, batch)) await this.accept(batch);
    else await Promise.all(batch.map((entry) => this.uploadAlone(entry)));
  }

  /** A refusal nearly always means that the account holds a later action. */
  private async uploadAlone(entry: Entry<Content>): Promise<void> {
    const isStored = await this.server.upload(this.uid, [entry]);
    const stored = isStored ? entry : await this.server.find(this.uid, entry.id);
    if (stored) await this.accept([stored]);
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
    change: (storage: ShelfStorage<Content>) => Promise<Result>,
  ): Promise<Result> {
    return this.shelf.enqueue((storage) => {
      this.requireRunning();
      return change(storage);
    });
  }

  private requireRunning(): void {
    if (this.isStopped) throw new Error('The account has left this device');
  }
}
