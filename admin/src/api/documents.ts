import { CALL_DEADLINE, PAGE_SIZE } from '@vrelo/core';
import { withTimeout } from 'es-toolkit';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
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

/** A place in a list: the value that it is sorted by, and the id that breaks ties. */
export interface Cursor {
  value: number;
  id: string;
}

export interface RowPage<Row> {
  rows: Row[];
  /** Null on the last page. */
  next: Cursor | null;
}

/** The lite SDK would wait for ever on a silent server. */
export const inTime = <Answer>(read: Promise<Answer>) => withTimeout(() => read, CALL_DEADLINE);

export async function readDocument<Data>(path: string, schema: z.ZodType<Data>) {
  const snapshot = await inTime(getDoc(doc(firestore, path)));
  return snapshot.exists() ? schema.parse(snapshot.data()) : null;
}

/** A damaged document is left out, so that it hides no other. */
export function validRows<Row>(docs: QueryDocumentSnapshot[], schema: z.ZodType<Row>): Row[] {
  return docs.flatMap((snapshot) => schema.safeParse(snapshot.data()).data ?? []);
}

interface DocumentList<Row> {
  path: string;
  schema: z.ZodType<Row>;
  newestBy: keyof Row & string;
  filters?: QueryConstraint[];
}

export async function readPage<Row>(
  { path, schema, newestBy, filters = [] }: DocumentList<Row>,
  after: Cursor | null,
): Promise<RowPage<Row>> {
  const order = [orderBy(newestBy, 'desc'), orderBy(documentId(), 'desc')];
  const list = query(collection(firestore, path), ...filters, ...order, limit(PAGE_SIZE + 1));
  const page = after ? query(list, startAfter(after.value, after.id)) : list;
  const { docs } = await inTime(getDocs(page));
  const last = docs.length > PAGE_SIZE ? docs[PAGE_SIZE - 1] : undefined;
  return {
    rows: validRows(docs.slice(0, PAGE_SIZE), schema),
    next: last ? { value: Number(last.get(newestBy)), id: last.id } : null,
  };
}
