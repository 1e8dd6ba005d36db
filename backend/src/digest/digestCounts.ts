import { DAY, type DigestCounts, type DigestRecord } from '@vrelo/core';
import type { Query } from 'firebase-admin/firestore';
import { digests, subscribers } from './refs';

const sizeOf = async (query: Query) => (await query.count().get()).data().count;

export async function digestCounts(now: number): Promise<DigestCounts> {
  const recent = (status: DigestRecord['status']) =>
    sizeOf(digests.where('status', '==', status).where('dueAt', '>', now - DAY));
  const [subscriberCount, queued, sent, failed] = await Promise.all([
    sizeOf(subscribers),
    recent('queued'),
    recent('sent'),
    recent('failed'),
  ]);
  return { subscribers: subscriberCount, queued, sent, failed };
}
