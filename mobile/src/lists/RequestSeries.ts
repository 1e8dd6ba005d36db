import { withDeadline } from '@/api/deadline';

/** Requests for one thing. An overdue answer is still used, unless a later request's has been. */
export class RequestSeries {
  private started = 0;
  private newestUsed = 0;

  /** Settles within the deadline. False if by then neither this request nor another had answered. */
  async send<T>(
    request: Promise<T>,
    apply: (answer: T, isLate: boolean) => void,
  ): Promise<boolean> {
    const serial = ++this.started;
    const usedBefore = this.newestUsed;
    const offer = (answer: T, isLate: boolean) => {
      if (serial <= this.newestUsed) return;
      this.newestUsed = serial;
      apply(answer, isLate);
    };
    await withDeadline(request, { onLate: (answer) => offer(answer, true) }).then(
      (answer) => offer(answer, false),
      () => null,
    );
    return this.newestUsed !== usedBefore;
  }

  ignoreAnswersInFlight(): void {
    this.newestUsed = this.started;
  }
}
