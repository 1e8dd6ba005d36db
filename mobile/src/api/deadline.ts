import { SECOND } from '@vrelo/core';

export const READ_DEADLINE = 4 * SECOND;

/**
 * Rejects when `work` is overdue, so that the reader is told. The work carries on, and on a slow
 * network often succeeds: its answer, already paid for, then goes to `onLate`.
 */
export function withDeadline<T>(
  work: Promise<T>,
  { deadline = READ_DEADLINE, onLate }: { deadline?: number; onLate?: (answer: T) => void },
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error('The server did not answer in time'));
      work.then(onLate, reject);
    }, deadline);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
