import { device } from './test/device';
import { DAY } from '@vrelo/core';
import { beforeEach, expect, test, vi } from 'vitest';
import { dataOf, installFirstRelease } from './test/firstRelease';
import { launch } from './test/launch';

beforeEach(installFirstRelease);

test('every record of release 1.0 opens with all that it holds', async () => {
  const { news, library, ...app } = await launch();
  const entry = (shelf, id) => library[shelf].store.getState().entries.get(id);
  const lastPull = (shelf) => library[shelf].enqueue(async (storage) => storage.lastPull);
  const opened = {
    account: app.useAccount.getState().account,
    frontPage: news.frontPage.store.getState().page,
    'library/followed/mostovi': entry('followed', 'mostovi'),
    'library/followedLastPull': await lastPull('followed'),
    'library/saved/kros': entry('saved', 'kros'),
    'library/saved/most': entry('saved', 'most'),
    'library/saved/sajam': entry('saved', 'sajam'),
    'library/savedLastPull': await lastPull('saved'),
    'lists/category/bih': news.list('category/bih').state.rows,
    'lists/latest': news.list('latest').state.rows,
    preferences: app.usePreferences.getState(),
    pushes: app.usePushState.getState(),
    readMarks: app.useReadMarks.getState(),
    recentQueries: app.useRecentQueries.getState(),
    signInDraft: app.useSignInDraft.getState(),
    unseenNews: news.unseen.getState(),
  };
  for (const [name, value] of Object.entries(opened)) {
    expect(value, name).toMatchObject(dataOf(name));
  }
});

test('entries that release 1.0 hid still expire', async () => {
  device.records.delete('vrelo/account');
  vi.setSystemTime(dataOf('library/savedHiddenSince') + 31 * DAY);
  await launch();
  expect([...device.records.keys()].join()).not.toContain('library');
});
