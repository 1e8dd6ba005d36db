import { FUNCTIONS_REGION } from '@vrelo/core';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

// The gateway serves the web app from this origin too. The name keeps their sign-ins apart.
const app = initializeApp({ projectId: 'demo-vrelo', apiKey: 'local' }, 'console');

export const auth = initializeAuth(app, { persistence: browserLocalPersistence });
export const firestore = getFirestore(app);
export const functions = getFunctions(app, FUNCTIONS_REGION);

connectAuthEmulator(auth, location.origin, { disableWarnings: true });
connectFirestoreEmulator(firestore, location.hostname, Number(location.port));
connectFunctionsEmulator(functions, location.hostname, Number(location.port));
