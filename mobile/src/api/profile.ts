import { PATHS, profileSettingsSchema, type ProfileSettings } from '@vrelo/core';
import { doc, getDoc, updateDoc } from 'firebase/firestore/lite';
import { firestore } from './firestore';

const profileOf = (uid: string) => doc(firestore, PATHS.users, uid);

export async function fetchProfileSettings(uid: string): Promise<ProfileSettings> {
  return profileSettingsSchema.parse((await getDoc(profileOf(uid))).data());
}

export function saveProfileSettings(uid: string, change: Partial<ProfileSettings>): Promise<void> {
  return updateDoc(profileOf(uid), change);
}
