import { PATHS } from '@vrelo/core';
import { db } from '../db/firestore';

export const subscribers = db.collection(PATHS.users).where('digestEnabled', '==', true);
export const digests = db.collection(PATHS.digests);

/** The id is what makes a second e-mail for the same reader and date impossible. */
export const digestRef = (uid: string, date: string) => digests.doc(`${uid}_${date}`);

export const queueMarkRef = db.doc('server/digestQueue');
