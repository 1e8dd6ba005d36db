import { randomUUID } from 'node:crypto';
import { createCallFunction } from '@vrelo/core';
import { once } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { initializeFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { passRef, selfCheckContract } from '../../src/doctor/selfCheck';
import { requireSetting } from '../operate';

/** The project as the app reaches it: through the client SDK, with no credentials. */
function connect() {
  const { FIRESTORE_EMULATOR_HOST: host, FIREBASE_AUTH_EMULATOR_HOST: authHost } = process.env;
  const projectId = requireSetting('FIREBASE_PROJECT_ID');
  const functionsUrl = requireSetting('FUNCTIONS_URL').replace(/\/$/, '');
  const app = initializeApp({ projectId, apiKey: requireSetting('FIREBASE_API_KEY') });

  // The SDK would log each refusal that the checks hope for.
  setLogLevel('silent');
  const firestore = initializeFirestore(app, host ? { host, ssl: false } : {});
  const auth = getAuth(app);
  if (authHost) connectAuthEmulator(auth, `http://${authHost}`, { disableWarnings: true });
  const callFunction = createCallFunction((name, options) =>
    httpsCallableFromURL(getFunctions(app), `${functionsUrl}/${name}`, options),
  );

  const selfCheck = once(async () => {
    const pass = randomUUID();
    await passRef(pass).create({});
    return callFunction(selfCheckContract, { pass }).finally(() => passRef(pass).delete());
  });
  return { app, projectId, functionsUrl, firestore, auth, callFunction, selfCheck };
}

export type Client = ReturnType<typeof connect>;

export async function withClient<T>(job: (client: Client) => Promise<T>): Promise<T> {
  const client = connect();
  return job(client).finally(() => deleteApp(client.app));
}
