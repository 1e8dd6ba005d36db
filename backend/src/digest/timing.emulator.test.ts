import { DAY, HOUR, MINUTE } from '@vrelo/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { countOperations } from '../../test/countOperations';
import { startSmtpServer } from '../../test/smtpServer';
import { profileRef } from '../accounts/refs';
import { sendDueDigests } from './sendDueDigests';
import {
  addReaders,
  aSubscriber,
  manySubscribers,
  publishBefore,
  SEVEN,
  storedDigests,
} from './test/readers';

let smtp;
beforeEach(async () => {
  smtp = await startSmtpServer();
});

/** The readers that a run at `now` writes to. */
async function servedAt(now) {
  const before = smtp.received.length;
  await sendDueDigests(now);
  return smtp.received
    .slice(before)
    .map(({ recipients }) => recipients.join().split('@')[0])
    .sort();
}

async function expectDueAt(time, readers) {
  await publishBefore(time);
  expect(await servedAt(time - 1)).toEqual([]);
  expect(await servedAt(time)).toEqual(readers);
}

describe('one e-mail per reader and local date', () => {
  it.each([
    ['the spring change', 'Europe/Sarajevo', ['2027-03-27T07:00+01:00', '2027-03-28T07:00+02:00']],
    ['the autumn change', 'Europe/Sarajevo', ['2027-10-30T07:00+02:00', '2027-10-31T07:00+01:00']],
    ["America's change", 'America/Chicago', ['2027-03-13T07:00-06:00', '2027-03-14T07:00-05:00']],
    [
      'a half-hour zone',
      'Australia/Adelaide',
      ['2027-04-03T07:00+10:30', '2027-04-04T07:00+09:30'],
    ],
    ['a quarter-hour zone', 'Asia/Kathmandu', ['2027-01-08T07:00+05:45', '2027-01-09T07:00+05:45']],
  ])('comes on the hour across %s', async (_, timezone, mornings) => {
    await addReaders([aSubscriber('amra', { timezone })]);
    for (const morning of mornings.map(Date.parse)) {
      await expectDueAt(morning, ['amra']);
      expect(await servedAt(morning + HOUR)).toEqual([]);
    }
    expect((await storedDigests()).map(({ date }) => date)).toEqual(
      mornings.map((it) => it.slice(0, 10)),
    );
  });

  it('comes at each chosen hour, and only to verified subscribers', async () => {
    await addReaders([
      aSubscriber('six', { digestHour: 6 }),
      aSubscriber('ten', { digestHour: 10 }),
      aSubscriber('london', { digestHour: 9, timezone: 'Europe/London' }),
      aSubscriber('off', { digestHour: 6, digestEnabled: false }),
      aSubscriber('unverified', { digestHour: 6, emailVerified: false }),
    ]);
    await expectDueAt(SEVEN - HOUR, ['six']);
    await expectDueAt(SEVEN + 3 * HOUR, ['london', 'ten']);
  });

  it('goes by home time for an unknown zone, and a damaged profile stops nobody', async () => {
    await addReaders([
      aSubscriber('amra'),
      aSubscriber('lost', { timezone: 'Atlantis/Poseidonia' }),
      aSubscriber('damaged', { language: 42 }),
    ]);
    await expectDueAt(SEVEN, ['amra', 'lost']);
  });

  it('starts the next day for a reader who subscribes after their hour', async () => {
    await expectDueAt(SEVEN, []);
    await addReaders([aSubscriber('amra')]);
    expect(await servedAt(SEVEN + 15 * MINUTE)).toEqual([]);
    await expectDueAt(SEVEN + DAY, ['amra']);
  });

  it.each([
    ['a later hour', { digestHour: 9 }, 2],
    ['a flight west', { timezone: 'America/Chicago' }, 7],
  ])('is not repeated after %s', async (_, change, hoursLater) => {
    await addReaders([aSubscriber('amra')]);
    await expectDueAt(SEVEN, ['amra']);
    await profileRef('amra').update(change);
    expect(await servedAt(SEVEN + hoursLater * HOUR)).toEqual([]);
    await expectDueAt(SEVEN + DAY + hoursLater * HOUR, ['amra']);
  });

  it.each([
    ['an hour that has passed', { digestHour: 6 }, 1],
    ['a flight east', { timezone: 'Asia/Dubai' }, 3],
  ])('is not lost to %s', async (_, change, hoursEarlier) => {
    await addReaders([aSubscriber('amra')]);
    await expectDueAt(SEVEN, ['amra']);
    expect(await servedAt(SEVEN + DAY - 30 * MINUTE)).toEqual([]);
    await profileRef('amra').update(change);
    await expectDueAt(SEVEN + DAY, ['amra']);
    await expectDueAt(SEVEN + 2 * DAY - hoursEarlier * HOUR, ['amra']);
  });

  it('holds when the job runs twice, at once or in a row', async () => {
    await addReaders(manySubscribers('reader', 12));
    await publishBefore(SEVEN);
    await Promise.all([sendDueDigests(SEVEN), sendDueDigests(SEVEN)]);
    await sendDueDigests(SEVEN - MINUTE);
    await sendDueDigests(SEVEN);
    expect(smtp.received).toHaveLength(12);
    expect(new Set(smtp.received.flatMap(({ recipients }) => recipients)).size).toBe(12);
  });

  it("holds when the job runs days late: only that day's is sent", async () => {
    await addReaders([aSubscriber('amra'), aSubscriber('boris', { digestHour: 10 })]);
    await sendDueDigests(SEVEN - 2 * DAY - HOUR);
    await publishBefore(SEVEN);
    expect(await servedAt(SEVEN + 5 * HOUR)).toEqual(['amra', 'boris']);
    expect((await storedDigests()).map(({ date }) => date)).toEqual(['2027-01-08', '2027-01-08']);
  });
});

it('reads no reader who is not due', async () => {
  const readsAt = async (now) => (await countOperations(() => sendDueDigests(now))).reads;
  async function readsAround(morning) {
    await publishBefore(morning);
    const times = [morning - 15 * MINUTE, morning, morning + 15 * MINUTE];
    return {
      before: await readsAt(times[0]),
      due: await readsAt(times[1]),
      after: await readsAt(times[2]),
    };
  }
  const abroad = { timezone: 'America/Chicago' };
  await sendDueDigests(SEVEN - HOUR);
  await addReaders([...manySubscribers('due', 5), aSubscriber('first', abroad)]);
  const amongFew = await readsAround(SEVEN);

  await sendDueDigests(SEVEN + 3 * DAY - HOUR);
  await addReaders([
    ...manySubscribers('later', 100, { digestHour: 9 }),
    ...manySubscribers('abroad', 100, abroad),
    ...manySubscribers('off', 100, { digestEnabled: false }),
  ]);
  expect(await readsAround(SEVEN + 3 * DAY)).toEqual(amongFew);
  expect(amongFew.after).toBe(amongFew.before);
  expect(amongFew.before).toBeLessThan(10);
  expect(smtp.received).toHaveLength(10);
});
