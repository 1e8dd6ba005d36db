import {
  CALL_DEADLINE,
  followSchema,
  instantSchema,
  PATHS,
  saveSchema,
  serverTimeContract,
  type Follow,
  type Save,
  type SavedCollectionName,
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
import { callFunction, firestore } from './backend';
import { withDeadline } from './queryClient';

/** The latest thing that a reader did to one article or topic. */
export interface Action<Content> {
  id: string;
  actedAt: number;
  /** Gives the place in the list. It is earlier than `actedAt` once a removal is undone. */
  addedAt: number;
  /** Null for a removal. */
  content: Content | null;
}

export interface ActionPage<Content> {
  actions: Action<Content>[];
  next: (() => Promise<ActionPage<Content>>) | null;
}

/** One collection of every account. Each call rejects when the server is not reached in time. */
export interface CollectionServer<Content> {
  /** What reached the account after `since`, by the server's clock. */
  pull(uid: string, since: number): Promise<ActionPage<Content>>;
  find(uid: string, id: string): Promise<Action<Content> | null>;
  /** Stores all or none. False when the server refuses one of them. */
  upload(uid: string, actions: Action<Content>[]): Promise<boolean>;
}

export interface SavedServer {
  readTime(): Promise<number>;
  saves: CollectionServer<Save>;
  follows: CollectionServer<Follow>;
}

const PULL_PAGE_SIZE = 50;

const headSchema = z.object({
  actedAt: instantSchema,
  addedAt: instantSchema,
  deleted: z.boolean(),
});
const refusalSchema = z.object({ code: z.enum(['permission-denied', 'invalid-argument']) });

/** Nobody is watching a sync, so a slow network gets more time than a list's read does. */
const inTime = <Answer>(work: Promise<Answer>) => withDeadline(work, { deadline: CALL_DEADLINE });

function collectionServer<Content extends object>(
  name: SavedCollectionName,
  contentSchema: z.ZodType<Content>,
): CollectionServer<Content> {
  const collectionOf = (uid: string) => collection(firestore, PATHS.users, uid, name);

  function actionIn(document: DocumentSnapshot): Action<Content> | null {
    const data = document.data();
    const head = headSchema.safeParse(data).data;
    if (!head) return null;
    const { deleted, ...times } = head;
    const content = deleted ? null : contentSchema.safeParse(data).data;
    return content === undefined ? null : { id: document.id, ...times, content };
  }

  async function readPage(uid: string, start: QueryConstraint): Promise<ActionPage<Content>> {
    const page = query(collectionOf(uid), orderBy('syncedAt'), start, limit(PULL_PAGE_SIZE));
    const { docs } = await inTime(getDocs(page));
    const lastOfFullPage = docs[PULL_PAGE_SIZE - 1];
    return {
      actions: docs.flatMap((document) => actionIn(document) ?? []),
      next: lastOfFullPage ? () => readPage(uid, startAfter(lastOfFullPage)) : null,
    };
  }

  return {
    pull: (uid, since) => readPage(uid, startAfter(Timestamp.fromMillis(since))),
    find: async (uid, id) => actionIn(await inTime(getDoc(doc(collectionOf(uid), id)))),
    async upload(uid, actions) {
      try {
        const batch = writeBatch(firestore);
        for (const { id, actedAt, addedAt, content } of actions) {
          const head = { actedAt, addedAt, deleted: content === null, syncedAt: serverTimestamp() };
          batch.set(doc(collectionOf(uid), id), { ...head, ...content });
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

export const savedServer: SavedServer = {
  readTime: () => inTime(callFunction(serverTimeContract, null)),
  saves: collectionServer('saved', saveSchema),
  follows: collectionServer('followed', followSchema),
};
