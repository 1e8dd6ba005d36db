import { device } from './test/device';
import { CATEGORIES } from '@vrelo/core';
import { describe, expect, test, vi } from 'vitest';
import * as z from 'zod';
import { deviceRecord } from './deviceRecord';

/** The stores as a newly started app finds them. */
async function restart() {
  vi.resetModules();
  const stores = { ...(await import('./preferences')), ...(await import('./readMarks')) };
  await Promise.all([stores.restorePreferences(), stores.restoreReadMarks()]);
  return stores;
}

describe('a record', () => {
  const record = deviceRecord('words', z.array(z.string()));

  test('is stored under its own key, with its format version', async () => {
    expect(await record.write(['ćup', 'ђак'])).toBe(true);
    expect([...device.records]).toEqual([['vrelo/words', '{"version":1,"data":["ćup","ђак"]}']]);
    expect(await record.read()).toEqual(['ćup', 'ђак']);
  });

  test.each(['', '{"version":1,"da', 'null', '{"version":1,"data":7}', '{"version":2,"data":[]}'])(
    'reads as absent when it holds %j',
    async (text) => {
      device.records.set('vrelo/words', text);
      expect(await record.read()).toBeNull();
    },
  );

  test('reports a full disk, and keeps its earlier value', async () => {
    await record.write(['prije']);
    device.isFull = true;
    expect(await record.write(['poslije'])).toBe(false);
    expect(await record.read()).toEqual(['prije']);
  });
});

describe('preferences', () => {
  test('survive a restart', async () => {
    const changed = { categoryOrder: CATEGORIES.toReversed(), lastCategory: 'sport' };
    const { setPreferences, setSourceHidden } = await restart();
    setPreferences(changed);
    for (const id of ['una', 'vrbas', 'una']) setSourceHidden(id, true);
    setSourceHidden('vrbas', false);
    const { usePreferences } = await restart();
    expect(usePreferences.getState()).toMatchObject({ ...changed, hiddenSourceIds: ['una'] });
  });

  test('lose only their damaged parts, and always list all eight categories', async () => {
    const data = {
      language: 'en',
      autoplay: 'sometimes',
      hiddenSourceIds: ['una', 7],
      categoryOrder: ['sport', 'weather', 'sport'],
    };
    device.records.set('vrelo/preferences', JSON.stringify({ version: 1, data }));
    expect((await restart()).usePreferences.getState()).toEqual({
      language: 'en',
      autoplay: 'wifi',
      dataSaver: false,
      hiddenSourceIds: ['una'],
      categoryOrder: ['sport', ...CATEGORIES.filter((category) => category !== 'sport')],
      lastCategory: 'politics',
    });
  });

  test('still act on a full disk, and are saved with the next change', async () => {
    const { setPreferences, usePreferences } = await restart();
    device.isFull = true;
    setPreferences({ dataSaver: true });
    expect(usePreferences.getState().dataSaver).toBe(true);
    device.isFull = false;
    setPreferences({ language: 'bs' });
    expect((await restart()).usePreferences.getState().dataSaver).toBe(true);
  });
});

test('the last thousand read marks survive a restart', async () => {
  const { markRead } = await restart();
  const ids = Array.from({ length: 1005 }, (_, index) => `a${index}`);
  for (const id of [...ids, 'a1004']) markRead(id);
  expect((await restart()).useReadMarks.getState().articleIds).toEqual(ids.slice(5));
});
