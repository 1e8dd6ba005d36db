import { DAY, instantSchema } from '@vrelo/core';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';
import { db } from '../db/firestore';
import { readAll } from '../db/readAll';
import { pushRefs } from './refs';

/** Older than this, an article is no news to a topic's followers. */
export const NEWS_AGE = DAY;

const queuedSchema = z.object({ articleId: z.string(), arrivedAt: instantSchema });
export type Queued = z.infer<typeof queuedSchema>;

/** Adds to what the topic's followers are yet to hear of, and makes it due. */
export async function enqueue(topicId: string, arrivals: Queued[], now: number): Promise<void> {
  const addition = { arrivals: FieldValue.arrayUnion(...arrivals), dueAt: now };
  await pushRefs.topicQueues.doc(topicId).set(addition, { merge: true });
}

export function readQueues(topicIds: readonly string[]): Promise<DocumentSnapshot[]> {
  const queues = topicIds.map((id) => pushRefs.topicQueues.doc(id));
  return readAll(db, queues);
}

export function arrivalsIn(queue: DocumentSnapshot, now: number): Queued[] {
  const arrivals = z.array(queuedSchema).parse(queue.get('arrivals'));
  return arrivals.filter(({ arrivedAt }) => now - arrivedAt < NEWS_AGE);
}

/** Puts the queue off until `dueAt`, or ends it. One that has grown meanwhile stays due. */
export async function settleQueue(queue: DocumentSnapshot, dueAt: number, now: number) {
  await db.runTransaction(async (tx) => {
    if (!(await tx.get(queue.ref)).isEqual(queue)) return;
    if (dueAt === Infinity) tx.delete(queue.ref);
    else tx.set(queue.ref, { arrivals: arrivalsIn(queue, now), dueAt });
  });
}

export async function dueTopicIds(now: number): Promise<string[]> {
  const due = await pushRefs.topicQueues.where('dueAt', '<=', now).select().get();
  return due.docs.map(({ id }) => id);
}
