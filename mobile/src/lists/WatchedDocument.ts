import { createStore } from 'zustand/vanilla';
import { withDeadline } from '@/api/deadline';
import { JobQueue } from './JobQueue';

/** A document that is read again and again. A late answer is used unless a newer one has come. */
export class WatchedDocument<T> {
  readonly hasFailed = createStore(() => false);
  private readonly jobs = new JobQueue<'read'>();
  private requests = 0;
  private newestAnswered = 0;

  constructor(
    private readonly fetch: () => Promise<T>,
    private readonly onAnswer: (document: T) => void,
  ) {}

  read(): Promise<void> {
    return this.jobs.run('read', () =>
      withDeadline(this.request(++this.requests)).catch(() => this.hasFailed.setState(true)),
    );
  }

  private async request(serial: number): Promise<void> {
    const document = await this.fetch();
    if (serial < this.newestAnswered) return;
    this.newestAnswered = serial;
    this.onAnswer(document);
    this.hasFailed.setState(false);
  }
}
