import { CODE_LIFETIME, DAY, HOUR, MINUTE, refusalOf, SECOND } from '@vrelo/core';
import { countBy, identity, range } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { fallSilentAfterData, startSmtpServer } from '../../test/smtpServer';
import { grantEditor } from '../editorial/roles';
import { allowanceRef } from '../limits/allowances';
import { tryCode } from './codes';
import { sendCode } from './signIn';
import { codeIn, otherThan, outcomeOf } from './test/signingIn';

vi.mock('firebase-functions/logger');

const EMAIL = 'amra@example.com';
let smtp;

const send = (request) =>
  sendCode({ email: EMAIL, caller: '192.0.2.1', now: NOW, ...request }, 'bs');
const enter = (code, now, { attemptId, ...call } = {}) =>
  tryCode({ email: EMAIL, caller: '192.0.2.1', now, ...call }, code, attemptId).catch(refusalOf);
const ask = (request) => outcomeOf(send(request));

async function codeFor(request) {
  await send(request);
  return codeIn(smtp.received.at(-1));
}

beforeEach(async () => {
  smtp = await startSmtpServer();
});

describe('a code', () => {
  test('is good for ten minutes', async () => {
    const code = await codeFor();
    expect(await enter(code, NOW + CODE_LIFETIME)).toBe('expiredCode');
    expect(await enter(code, NOW + 10 * MINUTE - 1)).toBe('accepted');
  });

  test('is good only for its address, and only until the next is sent', async () => {
    const earlier = await codeFor();
    const later = await codeFor({ now: NOW + MINUTE });
    await send({ email: 'boris@example.com' });

    expect(await enter(later, NOW, { email: 'boris@example.com' })).toBe('wrongCode');
    expect(await enter(earlier, NOW + MINUTE)).toBe('wrongCode');
    expect(await enter(later, NOW + MINUTE)).toBe('accepted');
  });

  test('survives four wrong tries', async () => {
    const code = await codeFor();
    for (const step of range(1, 5))
      expect(await enter(otherThan(code, step), NOW)).toBe('wrongCode');
    expect(await enter(code, NOW)).toBe('accepted');
  });

  test('ends at the fifth wrong try, also when they come together', async () => {
    const code = await codeFor();
    const verdicts = await Promise.all(
      range(1, 9).map((step) => enter(otherThan(code, step), NOW)),
    );

    expect(countBy(verdicts, identity)).toEqual({ wrongCode: 4, tooManyTries: 4 });
    expect(await enter(code, NOW)).toBe('tooManyTries');
    expect(await enter(await codeFor(), NOW)).toBe('accepted');
  });

  test('admits one of two who enter it together', async () => {
    const code = await codeFor();
    const verdicts = await Promise.all([enter(code, NOW), enter(code, NOW)]);
    expect(verdicts.sort()).toEqual(['accepted', 'expiredCode']);
  });

  test('can be entered again after a lost answer, but only by the same attempt', async () => {
    const code = await codeFor();
    expect(await enter(code, NOW, { attemptId: 'first' })).toBe('accepted');

    expect(await enter(code, NOW)).toBe('expiredCode');
    expect(await enter(code, NOW, { attemptId: 'another' })).toBe('expiredCode');
    expect(await enter(otherThan(code), NOW, { attemptId: 'first' })).toBe('wrongCode');
    expect(await enter(code, NOW + MINUTE, { attemptId: 'first' })).toBe('accepted');
    expect(await enter(code, NOW + CODE_LIFETIME, { attemptId: 'first' })).toBe('expiredCode');
  });
});

describe('strangers', () => {
  /** Asks and guesses wrongly for as long as either is allowed. */
  async function besiege(caller) {
    for (const now of range(NOW, NOW + 6 * HOUR, 30 * MINUTE)) {
      if ((await ask({ caller, now })) !== 'ok') continue;
      const wrong = otherThan(codeIn(smtp.received.at(-1)));
      for (const turn of range(5)) await enter(wrong, now + turn, { caller });
    }
  }

  test("one cannot lock an address out, nor end its owner's code", async () => {
    const [caller, now] = ['198.51.100.1', NOW + 6 * HOUR];
    const first = await codeFor({ now: NOW - HOUR });
    for (const step of range(1, 8)) await enter(otherThan(first, step), NOW - HOUR, { caller });
    expect(await enter(first, NOW - HOUR)).toBe('accepted');

    await besiege(caller);
    expect(await ask({ caller, now })).toBe('tooManyRequests');
    expect(await enter(await codeFor({ now }), now)).toBe('accepted');
  });

  test('any number get 50 guesses a day between them', async () => {
    let judged = 0;
    for (const hour of range(12)) {
      const now = NOW + hour * HOUR;
      const wrong = otherThan(await codeFor({ caller: `198.51.100.${hour}`, now }));
      for (const guesser of range(6)) {
        const verdict = await enter(wrong, now, { caller: `203.0.${hour}.${guesser}` });
        if (verdict === 'wrongCode') judged++;
      }
    }
    expect(judged).toBe(50);
  });
});

describe('asking again', () => {
  test('within a minute, or at the same time, sends nothing and keeps the code', async () => {
    await Promise.all([send(), send(), send()]);
    expect(await send({ now: NOW + 45 * SECOND })).toEqual({ resendIn: 15 * SECOND });

    expect(smtp.received.map((mail) => mail.recipients)).toEqual([[EMAIL]]);
    expect(await enter(codeIn(smtp.received[0]), NOW)).toBe('accepted');
  });

  test('gets an address five codes an hour and ten a day from one caller', async () => {
    const hourOfAsking = async (start) => {
      const outcomes = [];
      for (const turn of range(7)) outcomes.push(await ask({ now: start + turn * MINUTE }));
      return countBy(outcomes, identity);
    };
    expect(await hourOfAsking(NOW)).toEqual({ ok: 5, tooManyRequests: 2 });
    expect(await hourOfAsking(NOW + 2 * HOUR)).toEqual({ ok: 5, tooManyRequests: 2 });
    expect(await hourOfAsking(NOW + 4 * HOUR)).toEqual({ tooManyRequests: 7 });
    expect(smtp.received).toHaveLength(10);
    expect(await ask({ now: NOW + DAY })).toBe('ok');
  });

  test('too often is answered with the time at which it works again', async () => {
    for (const turn of range(5)) await send({ now: NOW + turn * MINUTE });
    await expect(send({ now: NOW + 5 * MINUTE })).rejects.toMatchObject({
      details: { reason: 'tooManyRequests', retryAt: NOW + HOUR },
    });
    expect(await ask({ now: NOW + HOUR })).toBe('ok');
  });

  test.each([
    ['amra+1@example.com', 'amra+a+b@example.com', 'a.mra@example.com'],
    ['a.m.r.a@gmail.com', 'amra+x@googlemail.com', 'amra@gmail.com.example'],
  ])('counts %s and %s as one inbox, but not %s', async (email, alias, other) => {
    for (const turn of range(5)) await send({ email, now: NOW + turn * MINUTE });
    const now = NOW + 5 * MINUTE;
    expect(await enter(codeIn(smtp.received[4]), now, { email: alias })).toBe('expiredCode');
    expect(await ask({ email: alias, now })).toBe('tooManyRequests');
    expect(await ask({ email: other, now })).toBe('ok');
  });

  test("past the day's total is logged and refused, except to an editor", async () => {
    vi.stubEnv('DAILY_CODE_LIMIT', '3');
    await grantEditor('urednica@example.com', NOW);
    for (const turn of range(3)) await send({ email: `citalac${turn}@example.com` });

    expect(await ask({ caller: '192.0.2.2' })).toBe('tooManyRequests');
    expect(logger.error).toHaveBeenLastCalledWith(expect.stringContaining('DAILY_CODE_LIMIT'));
    expect(await ask({ email: 'urednica@example.com' })).toBe('ok');
    expect(await ask({ now: NOW + DAY })).toBe('ok');
  });

  test('gets a crowd behind one address 120 codes an hour, which holds back no other caller', async () => {
    await allowanceRef('codesForCaller', '192.0.2.1').set({ usedAt: Array(110).fill(NOW) });
    for (const turn of range(10)) await send({ email: `citalac${turn}@example.com` });
    expect(new Set(smtp.received.map(codeIn)).size).toBeGreaterThan(8);

    expect(await ask()).toBe('tooManyRequests');
    expect(await ask({ caller: '192.0.2.2' })).toBe('ok');
    expect(await ask({ now: NOW + HOUR })).toBe('ok');
  });
});

describe('when the mail does not leave', () => {
  test('the reader is told, and can ask again as soon as the server is back', async () => {
    await smtp.stop();
    for (const turn of range(6)) expect(await ask({ now: NOW + turn })).toBe('mailFailed');
    expect(await enter('000000', NOW)).toBe('expiredCode');

    await smtp.start();
    expect(await enter(await codeFor({ now: NOW + 6 }), NOW + 6)).toBe('accepted');
  });

  test('the earlier code stays good, with no tries added', async () => {
    const code = await codeFor();
    for (const step of range(1, 4)) await enter(otherThan(code, step), NOW);
    await smtp.stop();
    expect(await ask({ now: NOW + MINUTE })).toBe('mailFailed');

    expect(await enter(otherThan(code), NOW + MINUTE)).toBe('wrongCode');
    expect(await enter(otherThan(code), NOW + MINUTE)).toBe('tooManyTries');
  });

  test("the log has the server's codes, but not its words, which quote the address", async () => {
    smtp.refusalFor = (address) => `452 ${address} is full`;
    expect(await ask()).toBe('mailFailed');
    expect(logger.error).toHaveBeenLastCalledWith('A sign-in code was not sent: EENVELOPE 452');
  });

  test.each(['553 5.7.1 Sender address rejected', '550 5.7.1 Relaying denied'])(
    '"%s" is logged as our fault, and spends no request',
    async (reply) => {
      smtp.refusalFor = () => reply;
      for (const turn of range(6)) expect(await ask({ now: NOW + turn })).toBe('mailFailed');
      expect(logger.error).toHaveBeenLastCalledWith(expect.stringContaining(reply.slice(0, 9)));
    },
  );

  test('a mailbox that does not exist is named as the cause, and counts', async () => {
    smtp.refusalFor = () => '550 No such mailbox';
    for (const turn of range(5)) expect(await ask({ now: NOW + turn })).toBe('addressRejected');
    expect(await ask({ now: NOW + 5 })).toBe('tooManyRequests');
  });
});

describe('with a slow server', () => {
  test('the code is good as soon as it is delivered', async () => {
    let verdict;
    smtp.beforeAnswer = async () => (verdict = await enter(codeIn(smtp.received[0]), NOW));
    await send();
    expect(verdict).toBe('accepted');
  });

  test('a code whose delivery is never confirmed stays good', async () => {
    fallSilentAfterData(smtp);
    expect(await enter(await codeFor(), NOW)).toBe('accepted');
  });
});
