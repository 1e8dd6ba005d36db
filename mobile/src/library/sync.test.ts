import { device } from '@/store/test/device';
import { DAY, HOUR, MINUTE, SECOND } from '@vrelo/core';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { keepSynced } from './keepSynced';
import { anAccountServer, pass } from './test/accounts';
import { numbered, Phone } from './test/Phone';

const YEAR = 365 * DAY;

let server, phone, tablet;
beforeEach(async () => {
  server = anAccountServer();
  [phone, tablet] = [new Phone(server), new Phone(server)];
  await tablet.signIn();
});

/** Runs the steps an hour apart. */
async function inOrder(...steps) {
  for (const step of steps) {
    pass(HOUR);
    await step();
  }
  pass(HOUR);
}

async function expectBothToShow(ids) {
  for (const one of [tablet, phone, tablet]) await one.signIn();
  expect([phone.saved, tablet.saved]).toEqual([ids, ids]);
  expect([...phone.outbox, ...tablet.outbox]).toEqual([]);
}

/** Runs `action` once, while the answer to the phone's next call of that name is on its way. */
function during(call, action) {
  phone.beforeAnswer = async (name) => {
    if (name !== call) return;
    phone.beforeAnswer = () => undefined;
    await action();
  };
}

describe('signing in', () => {
  test('merges saves and follows, and an anonymous removal deletes nothing', async () => {
    await inOrder(
      () => tablet.save('shared'),
      () => phone.save('shared', 'own'),
      () => phone.follow('budzet'),
      () => phone.remove('shared'),
    );
    await expectBothToShow(['own', 'shared']);
    expect(tablet.followed).toEqual(['budzet']);
  });

  test('keeps all of more than 500, and refuses new ones but not an undo', async () => {
    await tablet.save(...numbered('t', 300));
    await tablet.sync();
    await phone.save(...numbered('p', 300));
    await phone.signIn();
    const { undo } = await phone.remove('t7');
    expect(await phone.save('new')).toBe('full');
    await undo();
    expect(phone.saved).toHaveLength(600);
  });
});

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

  test('keeps a refused save, and uploads the rest', async () => {
    server.meter.refusedId = 'p3';
    await phone.save(...numbered('p', 45));
    expect(await phone.library.flush()).toBe(false);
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
    const stop = keepSynced(phone.library);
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

describe('signing out', () => {
  beforeEach(async () => {
    await phone.save('synced');
    await phone.follow('budzet');
    await phone.signIn();
    await phone.save('waiting');
  });

  async function expectNothingFor(uid) {
    const writes = server.meter.writes;
    await phone.signIn(uid);
    await phone.restart();
    expect([phone.saved, phone.followed, server.meter.writes]).toEqual([[], [], writes]);
  }

  test("removes the account's data, which no undo brings back", async () => {
    const { undo } = await phone.remove('synced');
    await phone.signOut();
    await undo();
    expect(phone.records).toEqual([]);
    await expectNothingFor('emir');
  });

  test.each([null, 'emir'])('is finished after a kill, by a launch as %s', async (uid) => {
    device.records.delete(phone.keyOf('savedLastPull'));
    phone.uid = uid;
    await phone.restart();
    expect(phone.records).toEqual([]);
    await expectNothingFor('emir');
  });

  test.each(['readTime', 'pull', 'upload'])('drops a late answer to %s', async (call) => {
    await tablet.save('late');
    await tablet.sync();
    during(call, () => phone.signIn('emir'));
    expect(await phone.sync()).toBe(false);
    await expectNothingFor('emir');
  });

  test("counts a save made before the account is known as the account's", async () => {
    phone.launch(phone.records);
    await phone.save('early');
    await expectNothingFor('emir');
  });

  test.each([
    [['amra'], ['synced', 'waiting']],
    [['emir', 'amra'], ['synced']],
  ])('unasked hides the outbox, and after sign-ins by %j leaves %j', async (uids, left) => {
    await phone.library.setOutboxAside();
    await expectNothingFor(null);
    for (const uid of uids.slice(0, -1)) await expectNothingFor(uid);
    await phone.signIn(uids.at(-1));
    expect([phone.saved.toSorted(), phone.outbox]).toEqual([left, []]);
    expect(phone.records.join()).not.toContain('Aside');
  });

  test('and in again brings everything back', async () => {
    expect(await phone.library.flush()).toBe(true);
    await inOrder(
      () => phone.sync(),
      () => phone.signOut(),
    );
    await expectBothToShow(['waiting', 'synced']);
  });
});

describe('a follow of a merged topic', () => {
  const findTopic = async (id) =>
    id === 'gone' ? null : { id: id.replace('old', 'new'), title: id };

  test('passes to the successor, in its place', async () => {
    await inOrder(...['gone', 'old', 'other'].map((id) => () => tablet.follow(id)));
    await tablet.library.followSuccessors(findTopic);
    await expectBothToShow([]);
    expect(phone.followed).toEqual(['other', 'new', 'gone']);
  });

  test('stays ended if another device ended it', async () => {
    await phone.follow('old');
    await expectBothToShow([]);
    await inOrder(
      () => tablet.library.followed.remove('old'),
      () => tablet.sync(),
    );
    await phone.library.followSuccessors(findTopic);
    expect(phone.followed).toEqual([]);
  });
});
