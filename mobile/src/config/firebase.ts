import { FUNCTIONS_REGION } from '@vrelo/core';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import * as z from 'zod';

const required = z.string().min(1);
const settingsSchema = z.object({
  firebase: z.object({ apiKey: required, projectId: required, appId: required }),
});

const settings = settingsSchema.parse(Constants.expoConfig?.extra).firebase;

export const app = initializeApp(settings);

/** The lite SDK rejects when offline, where the full one would answer with an empty list. */
export const firestore = getFirestore(app);
export const functions = getFunctions(app, FUNCTIONS_REGION);
export const functionsUrl = `https://${FUNCTIONS_REGION}-${settings.projectId}.cloudfunctions.net`;

/** For the news. It has no Auth, so a read never waits for a session to be checked or renewed. */
export const publicFirestore = getFirestore(initializeApp(settings, 'public'));
