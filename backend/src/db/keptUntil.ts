import { Timestamp } from 'firebase-admin/firestore';

/** The field that a collection's TTL policy reads, which must be a Timestamp. */
export const keptUntil = (time: number) => ({ deleteAt: Timestamp.fromMillis(time) });
