import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { saveOf } from '@vrelo/core';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  getFirestore,
  serverTimestamp,
  setLogLevel,
} from 'firebase/firestore/lite';
import { anArticle, aSource } from '../../core/test/builders';
import { currentStack } from '../../dev/stack/environment';
import { LOOPBACK, PROJECT_ID } from '../../dev/stack/project';

export async function loadRules() {
  setLogLevel('silent');
  const rules = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
  const environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { rules },
  });
  await environment.cleanup();
}

let serial = 0;

/** The SDK that the app uses, signed in as `uid` if one is given. */
export function clientOf(uid, { provider = 'custom', ...claims } = {}) {
  const client = getFirestore(initializeApp({ projectId: PROJECT_ID }, `client${++serial}`));
  connectFirestoreEmulator(client, LOOPBACK, currentStack().ports.firestore, {
    mockUserToken: uid && { sub: uid, ...claims, firebase: { sign_in_provider: provider } },
  });
  return client;
}

export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

export const aProfile = (userId) => ({
  userId,
  email: `${userId}@example.com`,
  emailVerified: true,
  digestEnabled: false,
  digestHour: 7,
  timezone: 'Europe/Sarajevo',
  language: 'bs',
});

export const aRemoval = (fields = {}) => ({
  actedAt: Date.now(),
  addedAt: 1,
  deleted: true,
  syncedAt: serverTimestamp(),
  ...fields,
});

export const aSave = (fields = {}) =>
  aRemoval({ deleted: false, ...saveOf(anArticle({ id: 'one' }), aSource()), ...fields });

export const aFollow = (fields = {}) => aRemoval({ deleted: false, title: 'Budžet', ...fields });
