import { PATHS, routeCall } from '@vrelo/core';
import { getAuth } from 'firebase-admin/auth';
import { ensureAccount } from '../src/accounts/ensureAccount';
import { db } from '../src/db/firestore';

async function post(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const answer = await response.json();
  // Carries `status` and `details`, so `refusalOf` reads it as it does the SDK's error.
  if (answer.error) throw Object.assign(new Error(answer.error.message), answer.error);
  return answer;
}

/** Calls the Auth emulator as a client SDK would. */
export const callAuth = (method, body) =>
  post(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=local`,
    { returnSecureToken: true, ...body },
  );

/** Someone who calls functions through the gateway and the emulator. */
export function callerWith(idToken) {
  const credentials = idToken ? { authorization: `Bearer ${idToken}` } : {};
  return {
    idToken,
    async call(contract, request = {}, headers = {}) {
      const { functionName, data } = routeCall(contract, request);
      const url = `${process.env.FUNCTIONS_URL}/${functionName}`;
      return (await post(url, { data }, { ...credentials, ...headers })).result;
    },
  };
}

export const nobody = callerWith(null);

/** A signed-in reader with a verified profile. `token` suits `signInWithCustomToken`. */
export async function aReader(email = 'citalac@example.com') {
  const uid = await ensureAccount(email, Date.now());
  await db.collection(PATHS.users).doc(uid).update({ emailVerified: true });
  const token = await getAuth().createCustomToken(uid);
  const { idToken } = await callAuth('signInWithCustomToken', { token });
  return { uid, email, token, ...callerWith(idToken) };
}

export async function anEditor(email = 'urednik@example.com') {
  const reader = await aReader(email);
  await db.collection(PATHS.editors).doc(reader.uid).set({ email, grantedAt: Date.now() });
  return reader;
}

/** An account that anyone can make with the public API key, for any address. */
export async function aPasswordAccount(email = 'stranac@example.com') {
  const { localId, idToken } = await callAuth('signUp', { email, password: 'lozinka123' });
  return { uid: localId, email, ...callerWith(idToken) };
}
