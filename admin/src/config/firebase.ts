import { FUNCTIONS_REGION } from '@vrelo/core';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

declare global {
  /** The build fails without these. */
  interface ImportMetaEnv {
    FIREBASE_API_KEY: string;
    FIREBASE_PROJECT_ID: string;
    FIREBASE_APP_ID: string;
  }
}

const app = initializeApp({
  apiKey: import.meta.env.FIREBASE_API_KEY,
  projectId: import.meta.env.FIREBASE_PROJECT_ID,
  appId: import.meta.env.FIREBASE_APP_ID,
});

export const auth = initializeAuth(app, { persistence: browserLocalPersistence });
export const firestore = getFirestore(app);
export const functions = getFunctions(app, FUNCTIONS_REGION);
