import { chunk, retry, uniq } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import {
  getFirestore,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type FieldPath,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

export const db = getFirestore(initializeApp());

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

/** The database itself, or a transaction. */
export interface Reader {
  getAll(...targets: DocumentReference[]): Promise<DocumentSnapshot[]>;
}

/** The documents that exist among `targets`, in one round trip. */
export async function readAll(
  reader: Reader,
  targets: readonly DocumentReference[],
): Promise<DocumentSnapshot[]> {
  if (targets.length === 0) return [];
  return (await reader.getAll(...targets)).filter((snapshot) => snapshot.exists);
}

/** The most that Firestore takes in one filter. */
const VALUES_PER_QUERY = 30;

/** The queries that between them find the documents that have any of `values`. */
export function queriesFor(
  collection: Query,
  field: string | FieldPath,
  operator: 'in' | 'array-contains-any',
  values: readonly string[],
): Query[] {
  return chunk(uniq(values), VALUES_PER_QUERY).map((some) =>
    collection.where(field, operator, some),
  );
}

const PAGE = 200;

/** All that a query matches, a page at a time, so that memory does not grow with their number. */
export async function* inPages(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  let { docs } = await query.limit(PAGE).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < PAGE) return;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(PAGE).get());
  }
}

/** The field that a collection's TTL policy reads, which must be a Timestamp. */
export const keptUntil = (time: number) => ({ deleteAt: Timestamp.fromMillis(time) });
