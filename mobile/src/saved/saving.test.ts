import { device } from '@/store/test/device';
import { DAY, MINUTE, SAVE_LIMIT } from '@vrelo/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { anAccountServer, pass } from './test/accounts';
import { numbered, Phone } from './test/Phone';

let phone;
beforeEach(() => {
  phone = new Phone(anAccountServer());
  phone.isOnline = false;
});

test('saves and follows survive a restart, newest first, even if the clock goes back', async () => {
  await phone.save('a', 'b');
  phone.clockError = -DAY;
  await phone.save('c');
  await phone.follow('budzet');
  await phone.restart();
  expect([phone.saved, phone.followed]).toEqual([['c', 'b', 'a'], ['budzet']]);
});

test.each(['{"version":1,"data":{"id":"b","cont', '{"version":2,"data":{}}'])(
  'a record that holds %s loses no other, and is left alone',
  async (text) => {
    await phone.save('a', 'b', 'c');
    device.records.set(phone.keyOf('saved/b'), text);
    await phone.restart();
    expect(phone.saved).toEqual(['c', 'a']);
    expect(device.records.get(phone.keyOf('saved/b'))).toBe(text);
  },
);

test('a launch that cannot read the disk destroys nothing', async () => {
  await phone.save('a');
  device.isBroken = true;
  await phone.restart();
  device.isBroken = false;
  pass(MINUTE);
  await phone.save('b');
  await phone.restart();
  expect(phone.saved).toEqual(['b', 'a']);
});

test('a change that the disk refuses is reported, and not shown', async () => {
  await phone.save('a');
  device.isBroken = true;
  expect(await phone.save('b')).toBe('unwritten');
  expect(await phone.remove('a')).toEqual({ outcome: 'unwritten' });
  expect(phone.saved).toEqual(['a']);
});

test('the limit holds for taps at once, and for one made before the saves are read', async () => {
  expect(await phone.save(...numbered('a', SAVE_LIMIT + 1))).toBe('full');
  phone.launch(phone.records);
  expect(await phone.save('early')).toBe('full');
  expect(phone.saved).toHaveLength(SAVE_LIMIT);
  await phone.remove('a0');
  expect(await phone.save('early')).toBe('done');
});

test('taps made before the saves are read lose none, and move none', async () => {
  await phone.save('a', 'b');
  phone.launch(phone.records);
  await phone.save('a', 'early');
  expect(phone.saved).toEqual(['early', 'b', 'a']);
});

describe('undo', () => {
  test('restores the place, for good', async () => {
    await phone.save('a', 'b', 'c');
    pass(MINUTE);
    const { undo } = await phone.remove('b');
    expect(phone.records).toHaveLength(2);
    await undo();
    await phone.restart();
    expect(phone.saved).toEqual(['c', 'b', 'a']);
  });

  test('is no way past the limit', async () => {
    await phone.save(...numbered('a', SAVE_LIMIT));
    const { undo } = await phone.remove('a0');
    await phone.save('other');
    expect(await undo()).toBe('full');
  });
});
