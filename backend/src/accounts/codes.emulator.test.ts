import { CODE_LIFETIME, DAY, HOUR, MINUTE, SECOND } from '@vrelo/core';
import { countBy, identity, range } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { startSmtpServer } from '../../test/smtpServer';
import { allowanceRef } from '../limits/allowances';
import { tryCode } from './codes';
import { sendCode } from './signIn';
import { codeIn, otherThan, outcomeOf } from './test/signingIn';

vi.mock('firebase-functions/logger');

const EMAIL = 'amra@example.com';
let smtp;

const send = (request) =>
  sendCode({ email: EMAIL, caller: '192.0.2.1', now: NOW, ...request }, 'bs');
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
    expect(await tryCode(EMAIL, code, NOW + CODE_LIFETIME)).toBe('expiredCode');
    expect(await tryCode(EMAIL, code, NOW + 10 * MINUTE - 1)).toBe('accepted');
  });

  test('is good only for its address, and only until the next is sent', async () => {
    const earlier = await codeFor();
    const later = await codeFor({ now: NOW + MINUTE });
    await send({ email: 'boris@example.com' });

    expect(await tryCode('boris@example.com', later, NOW)).toBe('wrongCode');
    expect(await tryCode(EMAIL, earlier, NOW + MINUTE)).toBe('wrongCode');
    expect(await tryCode(EMAIL, later, NOW + MINUTE)).toBe('accepted');
  });

  test('survives four wrong tries', async () => {
    const code = await codeFor();
    for (const step of range(1, 5))
      expect(await tryCode(EMAIL, otherThan(code, step), NOW)).toBe('wrongCode');
    expect(await tryCode(EMAIL, code, NOW)).toBe('accepted');
  });

  test('ends at the fifth wrong try, also when they come together', async () => {
    const code = await codeFor();
    const verdicts = await Promise.all(
      range(1, 9).map((step) => tryCode(EMAIL, otherThan(code, step), NOW)),
    );

    expect(countBy(verdicts, identity)).toEqual({ wrongCode: 4, tooManyTries: 4 });
    expect(await tryCode(EMAIL, code, NOW)).toBe('tooManyTries');
    expect(await tryCode(EMAIL, await codeFor(), NOW)).toBe('accepted');
  });

  test('admits one of two who enter it together', async () => {
    const code = await codeFor();
    const verdicts = await Promise.all([tryCode(EMAIL, code, NOW), tryCode(EMAIL, code, NOW)]);
    expect(verdicts.sort()).toEqual(['accepted', 'expiredCode']);
  });
});

describe('asking again', () => {
  test('within a minute, or at the same time, sends nothing and keeps the code', async () => {
    await Promise.all([send(), send(), send()]);
    expect(await send({ now: NOW + 45 * SECOND })).toEqual({ resendIn: 15 * SECOND });

    expect(smtp.received.map((mail) => mail.recipients)).toEqual([[EMAIL]]);
    expect(await tryCode(EMAIL, codeIn(smtp.received[0]), NOW)).toBe('accepted');
  });

  test('gets an address five codes an hour and ten a day, whoever asks', async () => {
    const hourOfAsking = async (start) => {
      const outcomes = [];
      for (const turn of range(7))
        outcomes.push(await ask({ caller: `192.0.2.${turn}`, now: start + turn * MINUTE }));
      return countBy(outcomes, identity);
    };
    expect(await hourOfAsking(NOW)).toEqual({ ok: 5, tooManyRequests: 2 });
    expect(await hourOfAsking(NOW + 2 * HOUR)).toEqual({ ok: 5, tooManyRequests: 2 });
    expect(await hourOfAsking(NOW + 4 * HOUR)).toEqual({ tooManyRequests: 7 });
    expect(smtp.received).toHaveLength(10);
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
    expect(await tryCode(EMAIL, '000000', NOW)).toBe('expiredCode');

    await smtp.start();
    expect(await tryCode(EMAIL, await codeFor({ now: NOW + 6 }), NOW + 6)).toBe('accepted');
  });

  test('the earlier code stays good, with no tries added', async () => {
    const code = await codeFor();
    for (const step of range(1, 4)) await tryCode(EMAIL, otherThan(code, step), NOW);
    await smtp.stop();
    expect(await ask({ now: NOW + MINUTE })).toBe('mailFailed');

    expect(await tryCode(EMAIL, otherThan(code), NOW + MINUTE)).toBe('wrongCode');
    expect(await tryCode(EMAIL, otherThan(code), NOW + MINUTE)).toBe('tooManyTries');
  });

  test("the log has the server's codes, but not its words, which quote the address", async () => {
    smtp.refused.add(EMAIL);
    smtp.refusalCode = 452;
    expect(await ask()).toBe('mailFailed');
    expect(logger.error).toHaveBeenLastCalledWith('A sign-in code was not sent: EENVELOPE 452');
  });

  test('a mailbox that does not exist is named as the cause, and counts', async () => {
    smtp.refused.add(EMAIL);
    for (const turn of range(5)) expect(await ask({ now: NOW + turn })).toBe('addressRejected');
    expect(await ask({ now: NOW + 5 })).toBe('tooManyRequests');
  });
});
