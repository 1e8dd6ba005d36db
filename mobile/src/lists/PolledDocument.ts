import { createStore } from 'zustand/vanilla';
import { JobQueue } from './JobQueue';
import { RequestSeries } from './RequestSeries';

/** A document that is read again and again, by one request at a time. */
export class PolledDocument<T> {
  readonly hasFailed = createStore(() => false);
  private readonly jobs = new JobQueue<'read'>();
  private readonly requests = new RequestSeries();

  constructor(
    private readonly fetch: () => Promise<T>,
    private readonly onAnswer: (document: T) => void,
  ) {}

  read(): Promise<void> {
    return this.jobs.run('read', async () => {
      const isAnswered = await this.requests.send(this.fetch(), (document) => {
        this.onAnswer(document);
        this.hasFailed.setState(false);
      });
      this.hasFailed.setState(!isAnswered);
    });
  }
}
