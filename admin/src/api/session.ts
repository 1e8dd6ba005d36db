import { PATHS, profileSchema, verifyCode, type Language } from '@vrelo/core';
import { onAuthStateChanged, signInWithCustomToken } from 'firebase/auth';
import * as z from 'zod';
import { auth } from '../config/firebase';
import { callFunction } from './callFunction';
import { readDocument } from './documents';

export function watchUid(onChange: (uid: string | null) => void) {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}

/** With the same secret, the server takes a right code again if its answer was lost. */
const attemptId = Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) =>
  byte.toString(16).padStart(2, '0'),
).join('');

export async function signInByCode(request: { email: string; code: string; language: Language }) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { token } = await callFunction(verifyCode, { ...request, attemptId, timezone: timeZone });
  await signInWithCustomToken(auth, token);
}

export const endSession = () => auth.signOut();

/** Decides only what is shown. The server checks the role itself at every read and action. */
export async function readAccess(uid: string) {
  const [role, profile] = await Promise.all([
    readDocument(`${PATHS.editors}/${uid}`, z.object({})),
    readDocument(`${PATHS.users}/${uid}`, profileSchema),
  ]);
  return { isEditor: role !== null, email: profile?.email };
}
