import once from 'es-toolkit/compat/once';
import type { ClockReading } from './actionTimes';
import { CLOCK_DEADLINE, type ShelfSync } from './ShelfSync';

export interface SyncProgress {
  isRunning: boolean;
  hasFailed: boolean;
}

interface AccountSyncOptions {
  shelves: Pick<ShelfSync<unknown>, 'run' | 'stop'>[];
  readServerTime: () => Promise<number>;
  now: () => number;
  onProgress: (progress: Partial<SyncProgress>) => void;
}

/** Runs one account's syncs, one at a time, from a sign-in until `stop`. */
export class AccountSync {
  private running: Promise<boolean> | undefined;
  private queued: Promise<boolean> | undefined;
  private isStopped = false;

  constructor(
    readonly uid: string,
    private readonly options: AccountSyncOptions,
  ) {}

  /** A run that is under way may miss a change, so another follows it. */
  request(): Promise<boolean> {
    this.queued ??= Promise.resolve(this.running).then(() => {
      this.queued = undefined;
      this.running = this.run();
      return this.running;
    });
    return this.queued;
  }

  stop(): void {
    this.isStopped = true;
    for (const shelf of this.options.shelves) shelf.stop();
  }

  private async run(): Promise<boolean> {
    this.report({ isRunning: true });
    const startedAt = this.options.now();
    // A function call, so it is made only if a shelf needs it, and once for both.
    const readClock = once(() => this.readClock(startedAt));
    const runs = await Promise.allSettled(this.options.shelves.map((it) => it.run(readClock)));
    const hasFailed = runs.some(({ status }) => status === 'rejected');
    this.report({ isRunning: false, hasFailed });
    return !hasFailed;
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
