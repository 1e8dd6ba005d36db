import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { DAY, HOUR, MINUTE } from '@vrelo/core';
import * as logger from 'firebase-functions/logger';
import { beforeEach, expect, it, vi } from 'vitest';
import { fallSilentAfterData, startSmtpServer } from '../../test/smtpServer';
import { profileRef } from '../accounts/refs';
import { setting } from '../config';
import { listBadDocuments } from '../db/badDocuments';
import { db } from '../db/firestore';
import { refs } from '../db/refs';
import { SERVER_FAULTS_IN_A_ROW } from './deliverDigests';
import { digestCounts } from './records';
import { deleteDigestRecords } from '../accounts/eraseAccount';
import { sendDueDigests } from './sendDueDigests';
import {
  addReaders,
  aSubscriber,
  manySubscribers,
  publishBefore,
  SEVEN,
  storedDigests,
} from './test/readers';

vi.mock('firebase-functions/logger');

const CONNECTIONS = setting('MAIL_CONNECTIONS');
const NEXT_RUN = SEVEN + 15 * MINUTE;

let smtp;
beforeEach(async () => {
  smtp = await startSmtpServer();
  await publishBefore(SEVEN);
});

const refuseAmra = (reply) => (smtp.refusalFor = (address) => address.startsWith('amra') && reply);
const addressees = () => smtp.received.flatMap(({ recipients }) => recipients);

it('loses nobody when killed halfway, and repeats only those in flight, under the same id', async () => {
  await addReaders(manySubscribers('reader', 40));
  const script = join(import.meta.dirname, 'test/runAt.ts');
  const run = spawn(process.execPath, ['--import', 'tsx', script, String(SEVEN)], {
    stdio: 'inherit',
  });
  smtp.beforeAnswer = async () => smtp.received.length === 20 && run.kill('SIGKILL');
  expect(await once(run, 'exit')).toEqual([null, 'SIGKILL']);
  expect((await digestCounts(SEVEN)).queued).toBeGreaterThan(20);

  await sendDueDigests(NEXT_RUN);
  expect(new Set(addressees()).size).toBe(40);
  expect(new Set(smtp.received.map(({ messageId }) => messageId)).size).toBe(40);
  expect(smtp.received.length).toBeLessThanOrEqual(40 + CONNECTIONS);
  expect(await digestCounts(NEXT_RUN)).toEqual({ subscribers: 40, queued: 0, sent: 40, failed: 0 });
});

it('stops between e-mails when its time is up, and the next run sends the rest', async () => {
  await addReaders(manySubscribers('reader', 230));
  const time = new AbortController();
  smtp.beforeAnswer = async () => time.abort();
  await sendDueDigests(SEVEN, time.signal);
  expect(smtp.received).toHaveLength(CONNECTIONS);

  await sendDueDigests(NEXT_RUN);
  expect(smtp.received).toHaveLength(230);
  expect(new Set(addressees()).size).toBe(230);
});

it('records that the mail server is down, and sends when it is back', async () => {
  await addReaders([aSubscriber('amra')]);
  await smtp.stop();
  await sendDueDigests(SEVEN);
  expect(await storedDigests()).toMatchObject([
    { status: 'failed', attempts: 1, failure: 'ESOCKET' },
  ]);

  await smtp.start();
  await sendDueDigests(NEXT_RUN);
  expect(addressees()).toEqual(['amra@citaoci.example']);
  expect(await storedDigests()).toMatchObject([{ status: 'sent', attempts: 2, failure: null }]);
});

it("lets one refused recipient stop no one else's, and tries that one again", async () => {
  await addReaders([aSubscriber('amra'), ...manySubscribers('reader', 20)]);
  refuseAmra('450 4.2.0 Greylisted');
  await sendDueDigests(SEVEN);
  expect(await digestCounts(SEVEN)).toEqual({ subscribers: 21, queued: 0, sent: 20, failed: 1 });
  expect((await storedDigests())[0]).toMatchObject({
    userId: 'amra',
    failure: 'EENVELOPE 450 4.2.0',
  });

  refuseAmra(null);
  await sendDueDigests(NEXT_RUN);
  expect(addressees().slice(20)).toEqual(['amra@citaoci.example']);
});

it("tries ever more rarely, gives up at the reader's midnight, and starts afresh next day", async () => {
  await addReaders([aSubscriber('amra')]);
  refuseAmra('450 4.2.0 Greylisted');
  const attempts = [];
  for (let quarter = 0; quarter <= 6; quarter++) {
    await sendDueDigests(SEVEN + quarter * 15 * MINUTE);
    attempts.push((await storedDigests())[0].attempts);
  }
  expect(attempts).toEqual([1, 2, 2, 3, 3, 3, 4]);

  refuseAmra(null);
  await sendDueDigests(SEVEN + 17 * HOUR);
  await publishBefore(SEVEN + DAY);
  await sendDueDigests(SEVEN + DAY);
  expect(smtp.received).toHaveLength(1);
  expect(await storedDigests()).toMatchObject([
    { date: '2027-01-08', status: 'failed', nextTryAt: null },
    { date: '2027-01-09', status: 'sent' },
  ]);
});

it('does not retry for a reader who has unsubscribed or deleted the account', async () => {
  await addReaders([aSubscriber('amra'), aSubscriber('boris')]);
  await smtp.stop();
  await sendDueDigests(SEVEN);
  await profileRef('amra').update({ digestEnabled: false });
  await profileRef('boris').delete();

  await smtp.start();
  await sendDueDigests(NEXT_RUN);
  expect(smtp.received).toEqual([]);
  expect(await storedDigests()).toEqual([]);
});

it('keeps no record of a reader who is forgotten while their e-mail is in flight', async () => {
  await addReaders([aSubscriber('amra'), aSubscriber('boris')]);
  smtp.beforeAnswer = () => deleteDigestRecords('amra');
  await sendDueDigests(SEVEN);
  expect(await storedDigests()).toMatchObject([{ userId: 'boris', status: 'sent' }]);
});

it('gives up at once on a mailbox that does not exist, and logs a summary', async () => {
  await addReaders([aSubscriber('amra'), aSubscriber('boris')]);
  refuseAmra('550 5.1.1 User unknown');
  await sendDueDigests(SEVEN);
  expect((await storedDigests())[0]).toMatchObject({ status: 'failed', nextTryAt: null });
  expect(logger.info).toHaveBeenLastCalledWith('Digests were sent', { sent: 1, mailbox: 1 });
});

it.each(['454 4.7.0 Maximum sending rate exceeded', '421 4.7.0 Try again later'])(
  'pauses on "%s", and sends all in the same run without blaming a reader',
  async (reply) => {
    await addReaders(manySubscribers('reader', 30));
    let asked = 0;
    smtp.refusalFor = () => ++asked > 14 && asked <= 20 && reply;
    await sendDueDigests(SEVEN);
    expect(addressees()).toHaveLength(30);
    expect(await storedDigests()).toMatchObject(Array(30).fill({ status: 'sent', attempts: 1 }));
  },
);

it('stops at a failed login, blames no reader, and sends all once it is mended', async () => {
  smtp = await startSmtpServer({ needsLogin: true });
  smtp.loginRefusal = '535 5.7.8 Bad credentials';
  await addReaders(manySubscribers('reader', 30));
  await sendDueDigests(SEVEN);
  expect(smtp.loginCount).toBeLessThanOrEqual(CONNECTIONS);
  expect(await storedDigests()).toMatchObject(Array(30).fill({ status: 'queued', attempts: 0 }));
  expect(logger.error.mock.lastCall[0]).toContain('EAUTH 535');

  smtp.loginRefusal = null;
  await sendDueDigests(NEXT_RUN);
  expect(addressees()).toHaveLength(30);
});

it("stops when the server refuses the sender, and lengthens nobody's wait", async () => {
  await addReaders(manySubscribers('reader', 30));
  smtp.refusalFor = vi.fn(() => '553 5.7.1 Sender address rejected');
  await sendDueDigests(SEVEN);
  expect(smtp.refusalFor.mock.calls.length).toBeLessThan(SERVER_FAULTS_IN_A_ROW + CONNECTIONS);
  for (const quarter of [1, 2, 3]) await sendDueDigests(SEVEN + quarter * 15 * MINUTE);

  smtp.refusalFor = () => null;
  await sendDueDigests(SEVEN + HOUR);
  expect(addressees()).toHaveLength(30);
});

it('does not repeat an e-mail that the server took but never confirmed', async () => {
  await addReaders([aSubscriber('amra')]);
  fallSilentAfterData(smtp);
  await sendDueDigests(SEVEN);
  await sendDueDigests(NEXT_RUN);
  expect(addressees()).toEqual(['amra@citaoci.example']);
});

it.each([
  ['missing', () => refs.frontPage.delete()],
  ['of an older format', () => refs.frontPage.set({ builtAt: SEVEN, sources: [], candidates: [] })],
])('loses no digest to a front page that is %s', async (_, damage) => {
  await addReaders([aSubscriber('amra')]);
  await damage();
  await sendDueDigests(SEVEN);
  expect(addressees()).toEqual(['amra@citaoci.example']);
});

it.each([
  ['server/digestQueue', { queuedUntil: 'jučer' }, false],
  ['digests/boris_2027-01-07', { dueAt: SEVEN - DAY }, true],
  ['digests/boris_2027-01-08', { nextTryAt: SEVEN }, true],
  ['users/boris', aSubscriber('boris', { language: 'de' }), true],
])('sends the others their digests when %s is bad', async (path, data, isNamed) => {
  await addReaders([aSubscriber('amra')]);
  await db.doc(path).set(data);
  await sendDueDigests(SEVEN);
  expect(addressees()).toEqual(['amra@citaoci.example']);
  expect(await listBadDocuments()).toMatchObject(isNamed ? [{ path }] : []);
});
