import { DAY, type DigestCounts, type DigestRecord } from '@vrelo/core';
import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type Query,
} from 'firebase-admin/firestore';
import { db } from '../db/firestore';
import { refs } from '../db/refs';

export const subscribers = refs.users.where('digestEnabled', '==', true);

/** The id is what makes a second e-mail for the same reader and date impossible. */
export const digestRef = (uid: string, date: string) => refs.digests.doc(`${uid}_${date}`);

export const queueMarkRef = db.doc('server/digestQueue');

const sizeOf = async (query: Query) => (await query.count().get()).data().count;

export async function digestCounts(now: number): Promise<DigestCounts> {
  const recent = (status: DigestRecord['status']) =>
    sizeOf(refs.digests.where('status', '==', status).where('dueAt', '>', now - DAY));
  const [subscriberCount, queued, sent, failed] = await Promise.all([
    sizeOf(subscribers),
    recent('queued'),
    recent('sent'),
    recent('failed'),
  ]);
  return { subscribers: subscriberCount, queued, sent, failed };
}

/** An account can be deleted at any moment, and its documents must then stay gone. */
export async function updateIfExists(ref: DocumentReference, change: DocumentData): Promise<void> {
  try {
    await ref.update(change);
  } catch (error) {
    const isGone = error instanceof Error && 'code' in error && error.code === GrpcStatus.NOT_FOUND;
    if (!isGone) throw error;
  }
}
