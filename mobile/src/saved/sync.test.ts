import { device } from '@/store/test/device';
import { DAY, HOUR, MINUTE, SECOND } from '@vrelo/core';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { pass } from './test/accounts';
import { aSave, numbered } from './test/Phone';
import { during, expectBothToShow, inOrder, phone, server, tablet } from './test/twoDevices';

const YEAR = 365 * DAY;

describe.each([0, 5 * YEAR, -5 * YEAR])('with a clock that is %i ms out', (clockError) => {
  beforeEach(() => {
    phone.clockError = clockError;
  });

  test('saves made before the offset was known take their true times', async () => {
    await inOrder(
      () => tablet.save('stale', 'fresh'),
      () => tablet.remove('fresh'),
      () => phone.save('stale', 'undone'),
      () => tablet.save('between'),
      () => phone.save('fresh'),
      async () => (await phone.remove('undone')).undo(),
      () => tablet.remove('stale'),
    );
    await expectBothToShow(['fresh', 'between', 'undone']);
  });

  test('the latest action wins, not the latest upload, also once the clock is put right', async () => {
    await inOrder(
      () => phone.save('a'),
      () => phone.save('b'),
    );
    await expectBothToShow(['b', 'a']);
    const saveAgain = (id) => tablet.remove(id).then(() => tablet.save(id));
    await inOrder(
      () => phone.remove('a'),
      () => saveAgain('a'),
      () => saveAgain('b'),
      () => phone.remove('b'),
    );
    phone.clockError = 0;
    await expectBothToShow(['a']);
  });

  test('saves keep their order if the clock is put right before the first sync', async () => {
    await inOrder(
      () => phone.save('b', 'c'),
      () => phone.save('a'),
    );
    phone.clockError = 0;
    await inOrder(() => phone.save('d'));
    await expectBothToShow(['d', 'a', 'c', 'b']);
  });

  test('an action beats what the phone had seen, if the clock was wrong only for it', async () => {
    await inOrder(() => tablet.save('a'));
    await expectBothToShow(['a']);
    phone.clockError -= 20 * YEAR;
    await phone.remove('a');
    phone.clockError = clockError;
    await expectBothToShow([]);
  });
});

describe('a sync', () => {
  beforeEach(() => inOrder(() => phone.signIn()));

  test.each(['phone', 'tablet'])('lets a removal on the %s win a tie', async (name) => {
    const [remover, saver] = name === 'phone' ? [phone, tablet] : [tablet, phone];
    await inOrder(
      () => remover.save('a'),
      () => Promise.all([remover.remove('a'), saver.save('a')]),
    );
    await expectBothToShow([]);
  });

  test('reads and writes only what changed, also after a restart', async () => {
    await inOrder(
      () => tablet.save(...numbered('t', 30)),
      () => tablet.sync(),
      () => phone.sync(),
    );
    await tablet.remove('t3');
    await tablet.sync();
    await phone.restart();
    Object.assign(server.meter, { reads: 0, writes: 0 });
    await inOrder(
      () => phone.sync(),
      () => phone.sync(),
    );
    expect(server.meter).toMatchObject({ reads: 1, writes: 0 });
    expect(phone.saved).toHaveLength(29);
  });

  test('brings back a record that the disk damaged', async () => {
    await inOrder(
      () => phone.save('a'),
      () => phone.sync(),
      () => phone.sync(),
    );
    device.records.set(phone.keyOf('saved/a'), '{');
    await phone.restart();
    await expectBothToShow(['a']);
  });

  test('with nothing to send or fetch calls no function, also after a restart', async () => {
    await inOrder(
      () => phone.save('a'),
      () => phone.sync(),
      () => phone.sync(),
    );
    await phone.restart();
    server.readTime.mockClear();
    expect(await phone.sync()).toBe(true);
    expect(server.readTime).not.toHaveBeenCalled();
  });

  test.each([50 * SECOND, HOUR])('misses nothing if its first page takes %i ms', async (wait) => {
    await tablet.save('first');
    await tablet.sync();
    during('pull', async () => {
      await tablet.save('second');
      await tablet.sync();
      pass(wait);
    });
    await phone.sync();
    await expectBothToShow(['second', 'first']);
  });

  test('reads everything only once for a damaged record that the account lacks', async () => {
    await inOrder(
      () => phone.save('a', 'b'),
      () => phone.sync(),
    );
    device.records.set(phone.keyOf('saved/stray'), '{');
    server.meter.reads = 0;
    await inOrder(...Array(3).fill(() => phone.restart().then(() => phone.sync())));
    expect(server.meter.reads).toBe(2);
  });

  test.each(['saved/a', 'listing'])('overwrites no change while %s cannot be read', async (key) => {
    await inOrder(
      () => phone.save('a', 'b'),
      () => phone.sync(),
      () => phone.remove('a'),
    );
    device.failsToRead = (asked) => asked.endsWith(key);
    await phone.restart();
    expect(await phone.sync()).toBe(false);
    device.failsToRead = () => false;
    await expectBothToShow(['b']);
  });

  test('pulls again what a full disk or a lost network cut short', async () => {
    await inOrder(
      () => tablet.save(...numbered('t', 9)),
      () => tablet.sync(),
    );
    during('next', () => (device.isFull = true));
    expect(await phone.sync()).toBe(false);
    device.isFull = false;
    during('next', () => (phone.isOnline = false));
    expect(await phone.sync()).toBe(false);
    phone.isOnline = true;
    await phone.sync();
    expect(phone.saved).toHaveLength(9);
  });

  test('keeps a refused save, says so, and uploads the rest', async () => {
    server.meter.refusedId = 'p3';
    await phone.save(...numbered('p', 45));
    expect([await phone.sync(), await phone.store.flush()]).toEqual([false, false]);
    expect(phone.store.progress.getState().problem).toBe('refused');
    await tablet.sync();
    expect([phone.outbox, phone.saved.length, tablet.saved.length]).toEqual([['p3'], 45, 44]);
  });

  test('does not undo a removal made during the upload', async () => {
    await phone.save('a');
    during('upload', () => phone.remove('a'));
    await phone.sync();
    expect([phone.saved, phone.outbox]).toEqual([[], ['a']]);
    await expectBothToShow([]);
  });

  test('runs once for a burst of actions, again after a failure, and on leaving the app', async () => {
    vi.useFakeTimers({ now: Date.now() });
    const stop = phone.store.keepSynced();
    await vi.advanceTimersByTimeAsync(0);
    server.readTime.mockClear();
    await phone.save('a', 'b');
    await vi.advanceTimersByTimeAsync(HOUR);
    expect([phone.outbox, server.readTime.mock.calls.length]).toEqual([[], 1]);

    phone.isOnline = false;
    await phone.save('c');
    await vi.advanceTimersByTimeAsync(5 * SECOND);
    phone.isOnline = true;
    await vi.advanceTimersByTimeAsync(MINUTE);
    expect(phone.outbox).toEqual([]);

    await phone.save('d');
    stop();
    await vi.advanceTimersByTimeAsync(0);
    expect(phone.outbox).toEqual([]);
  });
});

describe("a portal's correction", () => {
  const contentOn = ({ store }) => store.saves.store.getState().entries.get('a').content;
  const seeAgain = (fields) =>
    phone.store.correctSaves([
      { ...contentOn(phone).article, ...fields },
      aSave('unsaved').article,
    ]);

  beforeEach(() =>
    inOrder(
      () => phone.save('a'),
      () => phone.save('b'),
    ),
  );

  test.each([false, true])(
    'reaches every device in its place (already synced: %s)',
    async (isSynced) => {
      if (isSynced) await expectBothToShow(['b', 'a']);
      await seeAgain({ title: 'Ispravka' });
      await phone.restart();
      await expectBothToShow(['b', 'a']);
      expect([phone, tablet].map((it) => contentOn(it).article.title)).toEqual([
        'Ispravka',
        'Ispravka',
      ]);
    },
  );

  test('brings back no save that another device removed earlier', async () => {
    await expectBothToShow(['b', 'a']);
    await inOrder(
      () => tablet.remove('a'),
      () => seeAgain({ title: 'Ispravka' }),
      () => phone.sync(),
    );
    await expectBothToShow(['b']);
  });

  test('is not seen in a mere change of rank', async () => {
    await expectBothToShow(['b', 'a']);
    await seeAgain({ importance: 99, sourceCount: 7 });
    expect(phone.outbox).toEqual([]);
  });
});

test("a follow takes its topic's new title on every device, in its place", async () => {
  await inOrder(...['a', 'b'].map((id) => () => phone.follow(id)));
  await expectBothToShow([]);

  for (const id of ['a', 'unfollowed'])
    await phone.store.updateFollow(id, { id, title: 'Poplave' });
  await expectBothToShow([]);

  expect(tablet.followed).toEqual(['b', 'a']);
  expect(tablet.store.follows.store.getState().entries.get('a').content.title).toBe('Poplave');
});

describe('a follow of a merged topic', () => {
  const findSuccessors = async (ids) =>
    new Map(ids.includes('old') ? [['old', { id: 'new', title: 'Nova' }]] : []);

  test('passes to the successor, in its place', async () => {
    await inOrder(...['gone', 'old', 'other'].map((id) => () => tablet.follow(id)));
    await tablet.store.followSuccessors(findSuccessors);
    await expectBothToShow([]);
    expect(phone.followed).toEqual(['other', 'new', 'gone']);
  });

  test('stays ended if another device ended it', async () => {
    await phone.follow('old');
    await expectBothToShow([]);
    await inOrder(
      () => tablet.store.follows.remove('old'),
      () => tablet.sync(),
    );
    await phone.store.followSuccessors(findSuccessors);
    expect(phone.followed).toEqual([]);
  });
});
