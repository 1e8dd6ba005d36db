import { device } from '@/store/test/device';
import { DAY } from '@vrelo/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { pass } from './test/accounts';
import { numbered } from './test/Phone';
import { during, expectBothToShow, inOrder, phone, server, tablet } from './test/twoDevices';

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

  test('that the disk refused shows nothing, and is finished by the next account', async () => {
    device.isBroken = true;
    await phone.signOut();
    device.isBroken = false;
    await expectNothingFor(null);
    await expectNothingFor('emir');
    expect(phone.records.join()).not.toContain('amra');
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
    device.isFull = true;
    await phone.signOut('synced');
    device.isFull = false;
    await expectNothingFor(null);
    for (const uid of uids.slice(0, -1)) await expectNothingFor(uid);
    await phone.signIn(uids.at(-1));
    expect([phone.saved.toSorted(), phone.outbox]).toEqual([left, []]);
    expect(phone.records.join()).not.toContain('HiddenSince');
  });

  test('unasked keeps only the outbox, and only for 30 days', async () => {
    const names = () => phone.records.map(([name]) => name);
    await phone.signOut('synced');
    pass(29 * DAY);
    await phone.restart();
    expect(names()).toEqual(['saved/waiting', 'savedHiddenSince']);
    pass(2 * DAY);
    await phone.restart();
    expect(names()).toEqual([]);
  });

  test("unasked never shows the outbox, or counts a new save as the account's", async () => {
    await phone.signOut('synced');
    phone.launch(phone.records);
    const shown = [];
    phone.store.saves.store.subscribe(() => shown.push(...phone.saved));
    await phone.save('early');
    await phone.restart();
    expect([shown, phone.saved]).toEqual([['early'], ['early']]);
  });

  test('and in again brings everything back', async () => {
    expect(await phone.store.flush()).toBe(true);
    await inOrder(
      () => phone.sync(),
      () => phone.signOut(),
    );
    await expectBothToShow(['waiting', 'synced']);
  });
});
