import { device } from '@/store/test/device';
import { beforeEach, expect, test, vi } from 'vitest';
import { installFirstRelease } from '@/store/test/firstRelease';
import { accountApi, launch } from '@/store/test/launch';

let app;
beforeEach(async () => {
  installFirstRelease();
  app = await launch();
});

const recordsOfAccount = () =>
  [...device.records].filter(([, text]) => text.includes('amra')).map(([key]) => key);

async function dropAuthUser() {
  accountApi.watchUser.mock.lastCall[0](null);
  await vi.waitUntil(() => app.useAccount.getState().endedElsewhere);
}

test("signing out erases the account's saves and follows before its own record", async () => {
  const deletions = vi.spyOn(device.records, 'delete');
  await app.signOut();
  expect(recordsOfAccount()).toEqual([]);
  expect(deletions).toHaveBeenLastCalledWith('vrelo/account');
});

test.each([
  ['signing out', () => app.signOut()],
  ['a session that Auth ends', dropAuthUser],
])("%s forgets what the reader did, and keeps the device's settings", async (_, leave) => {
  const preferences = app.usePreferences.getState();
  await leave();
  expect(app.useRecentQueries.getState().queries).toEqual([]);
  expect(app.useReadMarks.getState().articleIds).toEqual([]);
  expect(app.usePreferences.getState()).toBe(preferences);

  const outlasting = /^vrelo\/(preferences|pushes|pushRegistration|frontPage|lists\/|library\/)/;
  expect([...device.records.keys()].filter((key) => !outlasting.test(key))).toEqual([]);
});

test('signing out also removes a record that could not be read at launch', async () => {
  device.failsToRead = (key) => key === 'vrelo/recentQueries';
  await (await launch()).signOut();
  expect(device.records.has('vrelo/recentQueries')).toBe(false);
});

test('a session that Auth ends keeps only what has not synced', async () => {
  await dropAuthUser();
  expect(recordsOfAccount()).toEqual(['vrelo/library/saved/kros', 'vrelo/library/saved/sajam']);
});

test('a deleted account leaves nothing, also if Auth ends its session during the check', async () => {
  accountApi.isProfileGone.mockImplementation(() => dropAuthUser().then(() => true));
  await app.checkAccount();
  expect(recordsOfAccount()).toEqual([]);
});

test('a damaged account record hides the saves until their reader signs in again', async () => {
  device.records.set('vrelo/account', '{"vers');
  const { saved, signIn } = await launch();
  expect(saved.saves.store.getState().entries.size).toBe(0);

  await signIn({ email: 'amra@example.com', code: '123456' });
  await saved.restore();
  expect([...saved.saves.store.getState().entries.keys()]).toEqual(['kros', 'most', 'sajam']);
});
