import { deleteAccount } from '@vrelo/core';
import { getAuth } from 'firebase-admin/auth';
import { DocumentReference, Query } from 'firebase-admin/firestore';
import { afterEach, expect, test, vi } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { anEditor, nobody } from '../../test/callers';
import { db } from '../db/firestore';
import { findAccount } from './ensureAccount';
import { eraseAccount, resumeDeletions } from './eraseAccount';
import { codeRef, profileRef, roleRef } from './refs';
import { everythingStored, outcomeOf, signInByMail } from './test/signingIn';

async function aFullAccount(email, saveCount = 2) {
  const reader = await anEditor(email);
  const profile = profileRef(reader.uid);
  const batch = db.batch();
  for (let count = 0; count < saveCount; count++)
    batch.set(profile.collection('saved').doc(), { deleted: count === 0 });
  batch.set(profile.collection('followed').doc(), { deleted: false });
  batch.set(db.doc(`digests/${reader.uid}_2027-01-07`), { userId: reader.uid });
  batch.set(codeRef(email), { pausedUntil: 0 });
  await batch.commit();
  return reader;
}

const authUids = async () => (await getAuth().listUsers()).users.map(({ uid }) => uid);

/** Where each step after the first meets the outside. */
const STEPS = {
  'saves and follows': () => vi.spyOn(db, 'recursiveDelete'),
  'digest records': () => vi.spyOn(Query.prototype, 'get'),
  'the code and the address': () => vi.spyOn(db, 'runTransaction'),
  'the role': () => vi.spyOn(DocumentReference.prototype, 'delete'),
  'the auth user': () => vi.spyOn(getAuth(), 'deleteUser'),
};

async function failAt(step, uid) {
  STEPS[step]().mockRejectedValueOnce(new Error('Outage'));
  await expect(eraseAccount(uid, NOW)).rejects.toThrow('Outage');
}

afterEach(() => {
  vi.restoreAllMocks();
});

test("deleting an account leaves nothing of it, and all of another reader's", async () => {
  const other = await aFullAccount('boris@example.com');
  const before = await everythingStored();
  const reader = await aFullAccount('amra@example.com', 520);

  expect(await outcomeOf(nobody.call(deleteAccount, { uid: other.uid }))).toBe('signedOut');
  await reader.call(deleteAccount, { uid: other.uid });
  await reader.call(deleteAccount);

  expect(await everythingStored()).toEqual(before);
  expect(await authUids()).toEqual([other.uid]);
});

test.each(Object.keys(STEPS))(
  'after a failure at %s, asking again finishes the job',
  async (step) => {
    const reader = await aFullAccount('amra@example.com');
    await failAt(step, reader.uid);
    expect((await profileRef(reader.uid).get()).exists).toBe(false);
    expect(await authUids()).toEqual([reader.uid]);

    await reader.call(deleteAccount);
    expect(await everythingStored()).toEqual({});
    expect(await authUids()).toEqual([]);
  },
);

test('the server finishes a failed deletion, and spares a new account at the same address', async () => {
  const old = await aFullAccount('amra@example.com');
  await failAt('saves and follows', old.uid);
  const { uid } = await signInByMail(old.email);
  expect((await roleRef(uid).get()).exists).toBe(false);

  await resumeDeletions(NOW);
  expect(JSON.stringify(await everythingStored())).not.toContain(old.uid);
  expect(await authUids()).toEqual([uid]);
  expect(await findAccount(old.email)).toBe(uid);
});
