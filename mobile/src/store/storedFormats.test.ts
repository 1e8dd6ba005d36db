import { device } from './test/device';
import { DAY } from '@vrelo/core';
import { beforeEach, expect, test, vi } from 'vitest';
import { contentsOf, dataOf, installFirstRelease } from './test/firstRelease';
import { launch } from './test/launch';

beforeEach(installFirstRelease);

test('every record of release 1.0 opens with all that it holds', async () => {
  const app = await launch();
  const lastPullOf = (collection) => collection.enqueue(async (storage) => storage.lastPull);
  const opened = {
    ...contentsOf(app),
    'library/followedLastPull': await lastPullOf(app.saved.follows),
    'library/savedLastPull': await lastPullOf(app.saved.saves),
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
