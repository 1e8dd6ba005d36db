import { HOUR, registerDeviceContract } from '@vrelo/core';
import { beforeEach, expect, it } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { nobody } from '../../test/callers';
import { addSources } from '../../test/drafts';
import { refs } from '../db/refs';
import { allowanceRef } from '../limits/allowances';
import { saveDevice, UNSEEN_LIMIT } from './deviceRecords';
import { sendEditorPush } from './editorPushes';
import { runPushSweep } from './sweep';
import { someSettings } from './test/builders';
import { aSecret, aSender, register, storeArticles, stored } from './test/sends';

const storedTokens = async () =>
  (await stored('devices')).flatMap(({ token }) => token ?? []).sort();

async function pushAnArticle(sender = aSender()) {
  const [articleId] = await storeArticles(1);
  return sendEditorPush({ articleId, text: 'Tekst' }, NOW, sender);
}

beforeEach(async () => {
  await addSources();
});

it('lets an anonymous installation keep one record, which only its secret changes', async () => {
  const secret = aSecret();
  const call = (request) => nobody.call(registerDeviceContract, request);
  await call({ secret, settings: someSettings({ token: 'first' }) });
  await call({ secret, settings: someSettings({ token: 'second', language: 'en' }) });
  const [record] = (await refs.devices.get()).docs;

  await call({ secret: aSecret(), settings: null });
  await call({ secret: record.id, settings: null });
  await expect(call({ secret: 'kratka', settings: null })).rejects.toMatchObject({
    status: 'INVALID_ARGUMENT',
  });

  expect(await stored('devices')).toMatchObject([{ token: 'second', language: 'en' }]);
  expect(JSON.stringify([record.id, record.data()])).not.toContain(secret);

  await call({ secret, settings: null });
  expect((await stored('devices')).map((device) => Object.keys(device).sort())).toEqual([
    ['ledger', 'seenAt'],
  ]);
});

it('takes 500 new devices an hour from one address, and changes to those it has', async () => {
  const caller = '192.0.2.1';
  await allowanceRef('devicesForCaller', caller).set({ usedAt: Array(499).fill(NOW) });
  const secret = await register({ token: 'last' }, { caller });
  await expect(register({ token: 'refused' }, { caller })).rejects.toThrow('tooManyDevices');

  await register(null, { caller, secret });
  await register({ token: 'reinstalled' }, { caller, secret });
  await register({ token: 'reinstalled' }, { caller });
  await register({ token: 'elsewhere' }, { caller: '192.0.2.2' });
  await register({ token: 'later' }, { caller, now: NOW + HOUR });

  expect(await storedTokens()).toEqual(['elsewhere', 'later', 'reinstalled']);
});

it('takes 100 changes an hour to one record, and always its withdrawal', async () => {
  const secret = await register({ token: 'first' });
  const [record] = (await refs.devices.get()).docs;
  for (const subject of [record.id, 'one'])
    await allowanceRef('changesToDevice', subject).set({ usedAt: Array(99).fill(NOW) });
  await register({ token: 'last' }, { secret });
  await expect(register({ token: 'refused' }, { secret })).rejects.toThrow('tooManyRequests');

  await register(null, { secret });
  await register(null, { secret, now: NOW + 1 });
  expect(await stored('devices')).toMatchObject([{ seenAt: NOW }]);
  expect(await storedTokens()).toEqual([]);

  await register({ token: 'last' }, { secret, now: NOW + HOUR });
  // A new secret for the same token is no way round the limit.
  await register({ token: 'last' }, { caller: 'one' });
  await expect(register({ token: 'last' }, { caller: 'one' })).rejects.toThrow('tooManyRequests');
});

it('registers nothing in a build with no transport', async () => {
  const registration = { secret: aSecret(), settings: someSettings(), caller: 'one', uid: null };
  await expect(saveDevice(registration, NOW, null)).rejects.toThrow('noChannel');
  expect(await stored('devices')).toEqual([]);
});

it('replaces a damaged record', async () => {
  const secret = await register({ token: 'first' });
  const [record] = (await refs.devices.get()).docs;
  await record.ref.update({ ledger: 7, follows: 'none' });
  await register({ token: 'first' }, { secret });
  expect(await pushAnArticle()).toMatchObject({ recipients: 1 });
});

it('gives a token one record, even when two installations register it at once', async () => {
  await Promise.all([register({ token: 'same' }), register({ token: 'same' })]);
  expect(await pushAnArticle()).toMatchObject({ recipients: 1 });
});

it('starts no new allowance for a new token, zone or installation', async () => {
  const secret = await register({ token: 'first' });
  for (let count = 0; count < 5; count++) await pushAnArticle();

  await register(null, { secret });
  await register({ token: 'second', timezone: 'Asia/Dubai' }, { secret });
  await register({ token: 'second' });

  await expect(pushAnArticle()).rejects.toMatchObject({ details: { reason: 'dailyCap' } });
});

it('drops a dead token, but not one that merely failed or has been replaced', async () => {
  const outcomes = { live: 'accepted', busy: 'failed', dead: 'deadToken', old: 'deadToken' };
  for (const token of ['live', 'busy', 'dead']) await register({ token });
  const secret = await register({ token: 'old' });
  const sender = aSender({
    outcomeFor: (token) => outcomes[token],
    afterBatch: () => register({ token: 'renewed' }, { secret }),
  });

  expect(await pushAnArticle(sender)).toMatchObject({ recipients: 1, failed: 3 });
  expect(await storedTokens()).toEqual(['busy', 'live', 'renewed']);
});

it('drops a device that has not been seen for 90 days', async () => {
  await register({ token: 'gone' }, { now: NOW - UNSEEN_LIMIT - 1 });
  await register({ token: 'rare' }, { now: NOW - UNSEEN_LIMIT });
  await runPushSweep(NOW, null);
  expect(await stored('devices')).toMatchObject([{ token: 'rare' }]);
});
