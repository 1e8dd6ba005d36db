import { hash } from 'node:crypto';
import { db } from '../db/firestore';
import { refs } from '../db/refs';
import { keyedHash } from '../keyedHash';

export const profileRef = (uid: string) => refs.users.doc(uid);
export const roleRef = (uid: string) => refs.editors.doc(uid);

// No rule opens the rest to any client.
export const addresses = db.collection('addresses');
export const deletions = db.collection('deletions');

/** Not keyed: changing SIGNING_KEY must part nobody from their account. */
export const addressRef = (email: string) => addresses.doc(hash('sha256', email));

export const codeRef = (email: string) =>
  db.collection('signInCodes').doc(keyedHash('address', email));
