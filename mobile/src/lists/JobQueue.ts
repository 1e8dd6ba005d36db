/** Runs jobs one at a time. Asking again for a job that waits or runs joins that one. */
export class JobQueue<Name> {
  private readonly unfinished = new Map<Name, Promise<void>>();

  run(name: Name, job: () => Promise<void>): Promise<void> {
    const done = this.unfinished.get(name) ?? this.runLast(name, job);
    this.unfinished.set(name, done);
    return done;
  }

  whenIdle(): Promise<unknown> {
    return Promise.allSettled([...this.unfinished.values()]);
  }

  private async runLast(name: Name, job: () => Promise<void>): Promise<void> {
    await this.whenIdle();
    try {
      await job();
    } finally {
      this.unfinished.delete(name);
    }
  }
}
