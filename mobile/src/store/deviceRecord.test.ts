import { device } from './test/device';
import { expect, test, vi } from 'vitest';
import * as z from 'zod';
import { deviceRecord } from './deviceRecord';

const record = deviceRecord('words', z.array(z.string()));

test('a record is stored under its own key, with its format version', async () => {
  expect(await record.read()).toEqual({ status: 'absent' });
  expect(await record.write(['ćup', 'ђак'])).toBe(true);
  expect([...device.records]).toEqual([['vrelo/words', '{"version":1,"data":["ćup","ђак"]}']]);
  expect(await record.read()).toEqual({ status: 'found', data: ['ćup', 'ђак'] });
});

test.each([
  ['', 'damaged'],
  ['{"version":1,"da', 'damaged'],
  ['null', 'damaged'],
  ['{"version":1,"data":7}', 'damaged'],
  ['{"version":2,"data":[]}', 'unreadable'],
])('a record that holds %j is %s', async (text, status) => {
  device.records.set('vrelo/words', text);
  expect(await record.read()).toEqual({ status });
});

test('a failed read is tried once more', async () => {
  await record.write(['ćup']);
  device.failsToRead = vi.fn().mockReturnValueOnce(true);
  expect((await record.read()).data).toEqual(['ćup']);
  device.failsToRead.mockReturnValue(true);
  expect(await record.read()).toEqual({ status: 'unreadable' });
});

test('a full disk is reported, and the earlier value stays', async () => {
  await record.write(['prije']);
  device.isFull = true;
  expect(await record.write(['poslije'])).toBe(false);
  expect((await record.read()).data).toEqual(['prije']);
});
