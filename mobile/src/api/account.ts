import {
  deleteAccount,
  PATHS,
  profileSettingsSchema,
  requestCode,
  verifyCode,
  type Language,
  type ProfileSettings,
} from '@vrelo/core';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { doc, getDoc, updateDoc } from 'firebase/firestore/lite';
import type * as z from 'zod';
import { auth } from '@/config/firebaseAuth';
import { callFunction, firestore } from './backend';

export type Credentials = z.input<typeof verifyCode.request>;

export function mailCode(email: string, language: Language) {
  return callFunction(requestCode, { email, language });
}

/** Gives the uid. */
export async function openSession(credentials: Credentials): Promise<string> {
  const { token } = await callFunction(verifyCode, credentials);
  return (await signInWithCustomToken(auth, token)).user.uid;
}

export function closeSession(): Promise<void> {
  return signOut(auth);
}

/** Starts Auth, so that from now on requests carry its token. */
export function watchUser(listener: (uid: string | null) => void): () => void {
  return onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
}

/** True only on the server's word: a read that fails proves nothing. */
export function isProfileGone(uid: string): Promise<boolean> {
  return getDoc(doc(firestore, PATHS.users, uid)).then(
    (profile) => !profile.exists(),
    () => false,
  );
}

export async function deleteOnServer(): Promise<void> {
  await callFunction(deleteAccount, {});
}

const profileOf = (uid: string) => doc(firestore, PATHS.users, uid);

export async function fetchProfileSettings(uid: string): Promise<ProfileSettings> {
  return profileSettingsSchema.parse((await getDoc(profileOf(uid))).data());
}

export function saveProfileSettings(uid: string, change: Partial<ProfileSettings>): Promise<void> {
  return updateDoc(profileOf(uid), change);
}
