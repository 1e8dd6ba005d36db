import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';
import { NEWS_AGE, queuedSchema, type Queued } from '../news/writer/queueForFollowers';
import { db } from '../db/firestore';
import { readAll } from '../db/readAll';
import { inTransaction } from '../db/transaction';
import { pushRefs } from './refs';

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
  await inTransaction(async (tx) => {
    if (!(await tx.get(queue.ref)).isEqual(queue)) return;
    if (dueAt === Infinity) tx.delete(queue.ref);
    else tx.set(queue.ref, { arrivals: arrivalsIn(queue, now), dueAt });
  });
}

export async function dueTopicIds(now: number): Promise<string[]> {
  const due = await pushRefs.topicQueues.where('dueAt', '<=', now).select().get();
  return due.docs.map(({ id }) => id);
}
