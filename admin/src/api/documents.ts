import { CALL_DEADLINE, PAGE_SIZE } from '@vrelo/core';
import { withTimeout } from 'es-toolkit';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setLogLevel,
  startAfter,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import type * as z from 'zod';
import { firestore } from '../config/firebase';

// The page itself tells of a failed read, which the SDK would also log as an error.
setLogLevel('silent');

export type Cursor = QueryDocumentSnapshot;

export interface RowPage<Row, After = Cursor> {
  rows: Row[];
  /** Null on the last page. */
  next: After | null;
}

/** The lite SDK would wait for ever on a silent server. */
export const inTime = <Answer>(read: Promise<Answer>) => withTimeout(() => read, CALL_DEADLINE);

export async function readDocument<Data>(path: string, schema: z.ZodType<Data>) {
  const snapshot = await inTime(getDoc(doc(firestore, path)));
  return snapshot.exists() ? schema.parse(snapshot.data()) : null;
}

export async function readPage<Row>(
  path: string,
  schema: z.ZodType<Row>,
  after: Cursor | null,
  ...constraints: QueryConstraint[]
): Promise<RowPage<Row>> {
  const ordered = query(collection(firestore, path), ...constraints, limit(PAGE_SIZE + 1));
  const { docs } = await inTime(getDocs(after ? query(ordered, startAfter(after)) : ordered));
  const shown = docs.slice(0, PAGE_SIZE);
  return {
    rows: shown.map((snapshot) => schema.parse(snapshot.data())),
    next: docs.length > PAGE_SIZE ? (shown.at(-1) ?? null) : null,
  };
}
