import { aSave, numbered, Phone } from './test/Phone';
import {
  DAY,
  HOUR,
  MINUTE,
  SUMMARY_MAX_LENGTH,
  TITLE_MAX_LENGTH,
  URL_MAX_LENGTH,
} from '@vrelo/core';
import { signInWithCustomToken } from 'firebase/auth';
import { beforeEach, expect, test, vi } from 'vitest';
import { auth } from '@/config/firebase';
import { profileRef } from '../../../backend/src/accounts/refs';
import { aReader } from '../../../backend/test/callers';
import { savedServer } from '@/api/saved';

vi.mock('@/config/firebase', async () => {
  const { initializeApp } = await import('firebase/app');
  const { connectAuthEmulator, getAuth } = await import('firebase/auth');
  const { initializeFirestore } = await import('firebase/firestore/lite');
  const { getFunctions } = await import('firebase/functions');
  const { env } = process;
  const app = initializeApp({ projectId: env.GCLOUD_PROJECT, apiKey: 'local' });
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${env.FIREBASE_AUTH_EMULATOR_HOST}`, { disableWarnings: true });
  return {
    auth,
    firestore: initializeFirestore(app, { host: env.FIRESTORE_EMULATOR_HOST, ssl: false }),
    functions: getFunctions(app, env.FUNCTIONS_URL),
  };
});

let uid, phone, tablet;
const stored = (id) => profileRef(uid).collection('saved').doc(id);

beforeEach(async () => {
  const reader = await aReader();
  await signInWithCustomToken(auth, reader.token);
  uid = reader.uid;
  phone = new Phone(savedServer, { clockError: 2000 * DAY });
  tablet = new Phone(savedServer, { clockError: -2000 * DAY });
});

test('saves, follows and removals pass the rules from phones that are years out', async () => {
  const url = 'https://miljacka.example/'.padEnd(URL_MAX_LENGTH, 'a');
  const [title, summary] = [TITLE_MAX_LENGTH, SUMMARY_MAX_LENGTH].map((length) =>
    'Ђ'.repeat(length),
  );
  const largest = aSave('largest', { title, summary, url, imageUrl: url, videoUrl: url });
  await phone.store.saves.add('largest', largest);
  await phone.save(...numbered('a', 110));
  await phone.follow('budzet');
  expect([await phone.signIn(uid), await tablet.signIn(uid)]).toEqual([true, true]);
  expect([tablet.saved, tablet.followed]).toEqual([phone.saved, ['budzet']]);
  expect(tablet.store.saves.store.getState().entries.get('largest').content).toEqual(largest);

  const before = phone.saved;
  expect(before).toEqual([...numbered('a', 110).reverse(), 'largest']);
  const { undo } = await tablet.remove('a7');
  await tablet.store.follows.remove('budzet');
  await tablet.sync();
  await phone.sync();
  expect([phone.saved, phone.followed]).toEqual([before.filter((id) => id !== 'a7'), []]);
  expect((await stored('a7').get()).data()).not.toHaveProperty('article');

  await undo();
  await tablet.sync();
  await phone.sync();
  expect(phone.saved).toEqual(before);
});

test('an upload that a later action overtook is refused and dropped, and blocks no other', async () => {
  await phone.save('contested', 'other');
  await phone.store.saves.add('oversized', aSave('oversized', { summary: 'x'.repeat(501) }));
  // Dates the phone's saves a minute before the tablet's.
  phone.clockError += MINUTE;
  await tablet.signIn(uid);
  await tablet.save('contested');
  await tablet.remove('contested');
  phone.beforeAnswer = (call) => call === 'pull' && tablet.sync();

  expect(await phone.signIn(uid)).toBe(false);
  expect(phone.store.progress.getState().problem).toBe('refused');
  await tablet.sync();
  expect(phone.saved).toEqual(['oversized', 'other']);
  expect([phone.outbox, tablet.saved]).toEqual([['oversized'], ['other']]);
});

test('a pull skips what is old or malformed', async () => {
  await phone.save('old', 'malformed', 'new');
  await phone.signIn(uid);
  await stored('old').update({ syncedAt: new Date(Date.now() - DAY) });
  await stored('malformed').update({ article: 7 });
  const { actions } = await savedServer.saves.pull(uid, Date.now() - HOUR);
  expect(actions.map(({ id }) => id)).toEqual(['new']);
});

test('a deleted account takes nothing more', async () => {
  await phone.signIn(uid);
  await phone.save('late');
  phone.beforeAnswer = (call) => call === 'pull' && profileRef(uid).delete();
  expect(await phone.store.flush()).toBe(false);
  expect((await stored('late').get()).exists).toBe(false);
});
