import { hash } from 'node:crypto';
import { DAY, PATHS } from '@vrelo/core';
import { Timestamp } from 'firebase-admin/firestore';
import { db } from '../db/firestore';
import { keyedHash } from './keyedHash';

export const profileRef = (uid: string) => db.collection(PATHS.users).doc(uid);
export const roleRef = (uid: string) => db.collection(PATHS.editors).doc(uid);

// No rule opens the rest to any client.
export const addresses = db.collection('addresses');
export const deletions = db.collection('deletions');

/** Not keyed: changing SIGNING_KEY must part nobody from their account. */
export const addressRef = (email: string) => addresses.doc(hash('sha256', email));

export const codeRef = (email: string) =>
  db.collection('signInCodes').doc(keyedHash('address', email));

export const limitRef = (kind: 'address' | 'caller', subject: string) =>
  db.collection('signInLimits').doc(keyedHash(kind, subject));

/** The TTL policy reads this field, and only as a Timestamp. */
export const keptForADay = (now: number) => ({ deleteAt: Timestamp.fromMillis(now + DAY) });
