import { MINUTE } from '@vrelo/core';
import chunk from 'es-toolkit/compat/chunk';
import { withServerTimes, type ClockReading } from './actionTimes';
import { outboxIn, type Entry } from './entry';
import { supersedes, type Action, type ShelfServer } from './libraryServer';
import type { Shelf } from './Shelf';
import type { ShelfStorage } from './ShelfStorage';

/** A write can become visible a little after the time that it is stamped with. */
const PULL_OVERLAP = MINUTE;
const UPLOAD_BATCH_SIZE = 20;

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
  async run(clock: ClockReading): Promise<void> {
    await this.claimAndDate(clock);
    const isPulled = await this.pull(clock);
    const outbox = outboxIn(this.shelf.store.getState().entries).filter(({ guess }) => !guess);
    for (const batch of chunk(outbox, UPLOAD_BATCH_SIZE)) await this.upload(batch);
    if (!isPulled) throw new Error("The device has no room for the account's changes");
  }

  stop(): void {
    this.isStopped = true;
  }

  /** Stored before the upload, so that a repeated upload carries the same time. */
  private claimAndDate(clock: ClockReading): Promise<boolean> {
    return this.enqueue((storage) =>
      storage.write(
        withServerTimes(clock, storage.entries).map((entry) => ({ ...entry, owner: this.uid })),
      ),
    );
  }

  private async pull(clock: ClockReading): Promise<boolean> {
    const lastPull = await this.enqueue((storage) => Promise.resolve(storage.lastPull));
    let page = await this.server.pull(this.uid, lastPull ? lastPull.serverTime - PULL_OVERLAP : 0);
    while (await this.accept(page.actions)) {
      if (!page.next) {
        await this.enqueue((storage) => storage.writeLastPull({ ...clock, owner: this.uid }));
        return true;
      }
      page = await page.next();
    }
    return false;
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

  /** Takes in actions that the account is known to hold. */
  private accept(actions: Action<Content>[]): Promise<boolean> {
    return this.enqueue((storage) =>
      storage.write(
        actions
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
