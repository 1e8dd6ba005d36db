import { refusalOf, requestCode, verifyCode } from '@vrelo/core';
import { getAuth } from 'firebase-admin/auth';
import { mailAfter } from '../../../../dev/test/inbox';
import { callAuth, callerWith, nobody } from '../../../test/callers';
import { db } from '../../db/firestore';

export const codeIn = (mail) => mail.text.match(/\d{6}/)[0];

/** Never `code` itself, for a `step` from 1 to 999,999. */
export const otherThan = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');

/** "ok", or the reason for the refusal. */
export const outcomeOf = (call) =>
  call.then(
    () => 'ok',
    (error) => refusalOf(error) ?? Promise.reject(error),
  );

export async function mailedCode(email) {
  return codeIn(await mailAfter(email, () => nobody.call(requestCode, { email })));
}

/** The whole way that a client goes: both callables, real mail and Auth. */
export async function signInByMail(email, locale = {}) {
  const code = await mailedCode(email);
  const { token } = await nobody.call(verifyCode, { email, code, ...locale });
  const { idToken } = await callAuth('signInWithCustomToken', { token });
  return { uid: (await getAuth().verifyIdToken(idToken)).uid, ...callerWith(idToken) };
}

/** Every document in the database, by path. */
export async function everythingStored(parent = db) {
  const stored = {};
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      const data = (await ref.get()).data();
      Object.assign(stored, data && { [ref.path]: data }, await everythingStored(ref));
    }
  }
  return stored;
}
