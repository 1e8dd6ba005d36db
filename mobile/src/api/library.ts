import {
  CALL_DEADLINE,
  followSchema,
  instantSchema,
  PATHS,
  saveSchema,
  serverTimeContract,
  type ShelfName,
} from '@vrelo/core';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  writeBatch,
  type DocumentSnapshot,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import * as z from 'zod';
import type { Action, ActionPage, LibraryServer, ShelfServer } from '@/library/libraryServer';
import { callFunction } from './callFunction';
import { withDeadline } from './deadline';
import { firestore } from './firestore';

const PULL_PAGE_SIZE = 50;

const headSchema = z.object({
  actedAt: instantSchema,
  addedAt: instantSchema,
  deleted: z.boolean(),
});
const refusalSchema = z.object({ code: z.enum(['permission-denied', 'invalid-argument']) });

/** Nobody is watching a sync, so a slow network gets more time than a list's read does. */
const inTime = <Answer>(work: Promise<Answer>) => withDeadline(work, { deadline: CALL_DEADLINE });

function shelfServer<Content extends object>(
  name: ShelfName,
  contentSchema: z.ZodType<Content>,
): ShelfServer<Content> {
  const shelfOf = (uid: string) => collection(firestore, PATHS.users, uid, name);

  function actionIn(document: DocumentSnapshot): Action<Content> | null {
    const data = document.data();
    const head = headSchema.safeParse(data).data;
    if (!head) return null;
    const { deleted, ...times } = head;
    const content = deleted ? null : contentSchema.safeParse(data).data;
    return content === undefined ? null : { id: document.id, ...times, content };
  }

  async function readPage(uid: string, start: QueryConstraint): Promise<ActionPage<Content>> {
    const page = query(shelfOf(uid), orderBy('syncedAt'), start, limit(PULL_PAGE_SIZE));
    const { docs } = await inTime(getDocs(page));
    const lastOfFullPage = docs[PULL_PAGE_SIZE - 1];
    return {
      actions: docs.flatMap((document) => actionIn(document) ?? []),
      next: lastOfFullPage ? () => readPage(uid, startAfter(lastOfFullPage)) : null,
    };
  }

  return {
    pull: (uid, since) => readPage(uid, startAfter(Timestamp.fromMillis(since))),
    find: async (uid, id) => actionIn(await inTime(getDoc(doc(shelfOf(uid), id)))),
    async upload(uid, actions) {
      try {
        const batch = writeBatch(firestore);
        for (const { id, actedAt, addedAt, content } of actions) {
          const head = { actedAt, addedAt, deleted: content === null, syncedAt: serverTimestamp() };
          batch.set(doc(shelfOf(uid), id), { ...head, ...content });
        }
        await inTime(batch.commit());
        return true;
      } catch (error) {
        if (refusalSchema.safeParse(error).success) return false;
        throw error;
      }
    },
  };
}

export const libraryServer: LibraryServer = {
  readTime: () => inTime(callFunction(serverTimeContract, null)),
  saved: shelfServer('saved', saveSchema),
  followed: shelfServer('followed', followSchema),
};
