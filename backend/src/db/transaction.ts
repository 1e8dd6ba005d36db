import { retry } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { db } from './firestore';

/** Each round of a collision has one winner, so the SDK's five attempts fail a small crowd. */
const MAX_ATTEMPTS = 20;

/**
 * The SDK repeats a read that lost a collision within the same, now closed, transaction. It starts
 * afresh on hosted Firestore's answer to that, but does not know the emulator's.
 */
const isClosed = (error: unknown) =>
  error instanceof Error && error.message.includes('Transaction is invalid or closed');

/** `work` runs again when transactions collide, so it must have no other effect. */
export function inTransaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
  return retry(() => db.runTransaction(work, { maxAttempts: MAX_ATTEMPTS }), {
    retries: MAX_ATTEMPTS,
    shouldRetry: isClosed,
  });
}
