import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import pMap from 'p-map';
import * as z from 'zod';
import { db, inTransaction } from '../db/firestore';
import { refs } from '../db/refs';
import { addresses, codeRef, deletions, profileRef, roleRef } from './refs';

/** Every step can be repeated, and none needs what an earlier one removed. */
export async function eraseAccount(uid: string, now: number): Promise<void> {
  // The profile goes first: without it the rules refuse the tokens that are still about.
  await db.batch().delete(profileRef(uid)).set(deletions.doc(uid), { triedAt: now }).commit();
  await forgetAccountOnDevices(uid);
  await db.recursiveDelete(profileRef(uid));
  await deleteDigestRecords(uid);
  await releaseAddress(uid);
  await roleRef(uid).delete();
  await deleteAuthUser(uid);
  await deletions.doc(uid).delete();
}

/** Completes deletions that failed halfway, whose readers may never ask again. */
export async function resumeDeletions(now: number): Promise<void> {
  const { docs } = await deletions.get();
  await pMap(docs, ({ id }) => eraseAccount(id, now), { concurrency: 4, stopOnError: false });
}

/** The devices stay, and go on getting what an anonymous one would. */
function forgetAccountOnDevices(uid: string): Promise<void> {
  return inTransaction(async (tx) => {
    const { docs } = await tx.get(refs.devices.where('userId', '==', uid));
    for (const { ref } of docs) tx.update(ref, { userId: null, follows: [], readyAt: {} });
  });
}

export async function deleteDigestRecords(uid: string): Promise<void> {
  const { docs } = await refs.digests.where('userId', '==', uid).select().get();
  const batch = db.batch();
  for (const { ref } of docs) batch.delete(ref);
  await batch.commit();
}

/** In a transaction, because the address may be passing to its owner's new account. */
function releaseAddress(uid: string): Promise<void> {
  return inTransaction(async (tx) => {
    const { docs } = await tx.get(addresses.where('uid', '==', uid));
    for (const address of docs) {
      tx.delete(codeRef(z.string().parse(address.get('email'))));
      tx.delete(address.ref);
    }
  });
}

async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    const isGone = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isGone) throw error;
  }
}
