import { device } from './test/device';
import fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { contentsOf, FIRST_RELEASE, installFirstRelease } from './test/firstRelease';
import { launch } from './test/launch';

const KEYS = [...FIRST_RELEASE.keys()];
const LATER_FORMAT = '{"version":2,"data":{"from":"a later release"}}';

beforeEach(installFirstRelease);

const contentsAtLaunch = async () => contentsOf(await launch());

function changeEveryStore(app) {
  app.setPreferences({ lastCategory: 'crime' });
  app.markRead('nova');
  app.rememberQuery('nova');
  app.noteAddress('nova@example.com');
  app.usePushState.setState({ permission: 'denied' });
  app.useUnseenNews.setState({ latestChange: 99 });
}

test.each(KEYS.filter((key) => key !== 'vrelo/account'))(
  'damage to %s costs no other record',
  async (key) => {
    const others = await contentsAtLaunch();
    Reflect.deleteProperty(others, key.replace('vrelo/', ''));
    device.records.set(key, FIRST_RELEASE.get(key).slice(0, -9));
    expect(await contentsAtLaunch()).toMatchObject(others);
  },
);

test('with anything at all in every record, the app starts and stores its next changes', () => {
  const wrongShape = fc.jsonValue().map((data) => JSON.stringify({ version: 1, data }));
  const texts = fc.tuple(...KEYS.map(() => fc.oneof(fc.string(), fc.json(), wrongShape)));
  return fc.assert(
    fc.asyncProperty(texts, async (garbage) => {
      device.records = new Map(KEYS.map((key, index) => [key, garbage[index]]));
      const app = await launch();
      changeEveryStore(app);
      expect(await app.saved.follows.add('mostovi', { title: 'Mostovi' })).toBe('done');
      expect(await contentsAtLaunch()).toEqual(contentsOf(app));
    }),
    { numRuns: 25 },
  );
});

test('reads that each fail once lose nothing', async () => {
  const whole = await contentsAtLaunch();
  const reads = Object.fromEntries(
    [...KEYS, 'listing'].map((key) => [key, vi.fn().mockReturnValueOnce(true)]),
  );
  device.failsToRead = (key) => reads[key]();
  expect(await contentsAtLaunch()).toEqual(whole);
});

test.each([...KEYS, 'listing'])('a launch that cannot read %s destroys nothing', async (key) => {
  const whole = await contentsAtLaunch();
  device.failsToRead = (asked) => asked === key;
  await launch();
  device.failsToRead = () => false;
  expect(await contentsAtLaunch()).toEqual(whole);
});

test.each([
  ['fails every read', () => (device.failsToRead = () => true)],
  ['holds a later format', () => KEYS.forEach((key) => device.records.set(key, LATER_FORMAT))],
])('on a device that %s, no default replaces a record', async (_, spoil) => {
  spoil();
  const before = new Map(device.records);
  const app = await launch();
  changeEveryStore(app);
  app.setSourceHidden('vrbas', true);
  await app.saved.restore();
  expect(device.records).toEqual(before);
  expect(app.unstoredChoices.getState()).toBe(1);
});

describe('on a full device', () => {
  async function reportsAfter(change) {
    const app = await launch();
    device.isFull = true;
    await change(app);
    await new Promise(setImmediate);
    return app.unstoredChoices.getState();
  }

  test.each([
    ['a preference', (app) => app.setPreferences({ autoplay: 'always' })],
    ['a push toggle', (app) => app.usePushState.setState({ pushTopics: false })],
    ['a deleted query', (app) => app.forgetQueries(['most'])],
    ['a sign-in', (app) => app.signIn({ email: 'amra@example.com', code: '123456' })],
  ])('%s is reported', async (_, change) => {
    expect(await reportsAfter(change)).toBe(1);
  });

  test('what the app remembers unasked is not reported', async () => {
    expect(await reportsAfter(changeEveryStore)).toBe(0);
  });
});
