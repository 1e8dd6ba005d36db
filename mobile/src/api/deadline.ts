import { SECOND } from '@vrelo/core';

export const READ_DEADLINE = 4 * SECOND;

/**
 * Rejects when `work` is overdue, so that the reader is told. The work carries on, and on a slow
 * network often succeeds: its answer, already paid for, then goes to `onLate`.
 */
export function withDeadline<T>(
  work: Promise<T>,
  onLate?: (answer: T) => void,
  deadline = READ_DEADLINE,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error('The server did not answer in time'));
      work.then(onLate, reject);
    }, deadline);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
