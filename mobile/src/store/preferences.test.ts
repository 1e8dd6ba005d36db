import { device } from './test/device';
import { CATEGORIES } from '@vrelo/core';
import { describe, expect, test } from 'vitest';
import { launch } from './test/launch';

describe('preferences', () => {
  test('survive a restart', async () => {
    const changed = { categoryOrder: CATEGORIES.toReversed(), lastCategory: 'sport' };
    const { setPreferences, setSourceHidden } = await launch();
    setPreferences(changed);
    for (const id of ['una', 'vrbas', 'una']) setSourceHidden(id, true);
    setSourceHidden('vrbas', false);
    const { usePreferences } = await launch();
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
    expect((await launch()).usePreferences.getState()).toEqual({
      language: 'en',
      isLatinOnly: false,
      offHome: [],
      autoplay: 'wifi',
      dataSaver: false,
      wasDataSaverOffered: false,
      hiddenSourceIds: ['una'],
      categoryOrder: ['sport', ...CATEGORIES.filter((category) => category !== 'sport')],
      lastCategory: 'politics',
    });
  });

  test('still act on a full disk, and are saved with the next change', async () => {
    const { setPreferences, usePreferences } = await launch();
    device.isFull = true;
    setPreferences({ dataSaver: true });
    expect(usePreferences.getState().dataSaver).toBe(true);
    device.isFull = false;
    setPreferences({ language: 'bs' });
    expect((await launch()).usePreferences.getState().dataSaver).toBe(true);
  });
});

test('the last thousand read marks survive a restart', async () => {
  const { markRead } = await launch();
  const ids = Array.from({ length: 1005 }, (_, index) => `a${index}`);
  for (const id of [...ids, 'a1004']) markRead(id);
  expect((await launch()).useReadMarks.getState().articleIds).toEqual(ids.slice(5));
});
