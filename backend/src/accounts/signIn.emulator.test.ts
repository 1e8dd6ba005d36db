import { hash } from 'node:crypto';
import { DAY, deleteAccount, HOUR, requestCode, verifyCode } from '@vrelo/core';
import { getAuth } from 'firebase-admin/auth';
import { expect, test } from 'vitest';
import { mailAfter, mailTo } from '../../../dev/test/inbox';
import indexes from '../../../firestore.indexes.json' with { type: 'json' };
import { aPasswordAccount, aReader, nobody } from '../../test/callers';
import { ensureAccount } from './ensureAccount';
import { allowanceRef } from '../limits/allowances';
import { profileRef } from './refs';
import {
  codeIn,
  everythingStored,
  mailedCode,
  otherThan,
  outcomeOf,
  signInByMail,
} from './test/signingIn';

const email = 'amra@example.com';
const verdictOn = (address, code) => outcomeOf(nobody.call(verifyCode, { email: address, code }));

test('a mailed code signs in, and the server creates a verified profile', async () => {
  const { uid } = await signInByMail(email, { language: 'en', timezone: 'America/Chicago' });

  expect((await profileRef(uid).get()).data()).toEqual({
    userId: uid,
    email,
    emailVerified: true,
    digestEnabled: false,
    digestHour: 7,
    timezone: 'America/Chicago',
    language: 'en',
  });
  expect((await getAuth().getUser(uid)).email).toBeUndefined();
});

test('a second device signs in at once, to the same account and settings', async () => {
  const first = await signInByMail(email, { timezone: '+01:00' });
  await profileRef(first.uid).update({ digestHour: 9 });

  const second = await signInByMail(email, { language: 'en' });
  expect(second.uid).toBe(first.uid);
  expect((await profileRef(first.uid).get()).data()).toMatchObject({
    digestHour: 9,
    language: 'bs',
    timezone: 'Europe/Sarajevo',
  });
});

test('an account that an operator made is verified only by its first sign-in', async () => {
  const [uid, twin] = await Promise.all([
    ensureAccount(email, 1),
    ensureAccount(' AMRA@example.com', 1),
  ]);
  expect(twin).toBe(uid);
  expect((await profileRef(uid).get()).get('emailVerified')).toBe(false);

  expect((await signInByMail(email)).uid).toBe(uid);
  expect((await profileRef(uid).get()).get('emailVerified')).toBe(true);
});

test('case and spaces matter neither in the address nor in the code, which is good once', async () => {
  const code = codeIn(
    await mailAfter(email, () => nobody.call(requestCode, { email: ' Amra@Example.COM\n' })),
  );

  expect(await verdictOn('AMRA@example.com ', `${code.slice(0, 3)} ${code.slice(3)}`)).toBe('ok');
  expect(await verdictOn(email, code)).toBe('expiredCode');
});

test.each([
  ['bs', 'je vaš kod za Vrelo', 'Kod važi 10 minuta'],
  ['en', 'is your Vrelo code', 'good for 10 minutes'],
])('the e-mail comes in %s, as HTML and as text', async (language, subject, terms) => {
  const mail = await mailAfter(email, () => nobody.call(requestCode, { email, language }));

  expect(mail.subject).toBe(`${codeIn(mail)} ${subject}`);
  expect(mail.from).toEqual([{ name: 'Vrelo', address: 'vijesti@vrelo.test' }]);
  for (const part of [mail.text, mail.html]) expect(part).toContain(terms);
  expect(mail.html).toContain(`>${codeIn(mail)}<`);
  expect(mail.attachments).toMatchObject([{ contentType: 'image/png' }]);
});

test('nothing stored gives away the code, the address or the caller, and all of it expires', async () => {
  const code = await mailedCode(email);
  const stored = await everythingStored();
  const text = JSON.stringify(stored);

  expect(text).not.toContain(`"${code}"`);
  for (const secret of [email, '127.0.0.1']) expect(text).not.toContain(secret);
  for (const secret of [code, email, '127.0.0.1'])
    expect(text).not.toContain(hash('sha256', secret));
  expect(Object.keys(stored)).toHaveLength(5);
  for (const [path, { deleteAt }] of Object.entries(stored)) {
    expect(deleteAt.toMillis()).toBeLessThanOrEqual(Date.now() + DAY + HOUR);
    expect(indexes.fieldOverrides).toContainEqual(
      expect.objectContaining({
        collectionGroup: path.split('/')[0],
        fieldPath: 'deleteAt',
        ttl: true,
      }),
    );
  }
});

test('the answers are the same whether or not an account exists', async () => {
  await aReader(email);
  const answersFor = async (address) => {
    const refusal = (code) =>
      nobody.call(verifyCode, { email: address, code }).catch((error) => ({ ...error }));
    const unasked = await refusal('000000');
    let asked;
    const mail = await mailAfter(
      address,
      async () => (asked = await nobody.call(requestCode, { email: address })),
    );
    return [unasked, asked, await refusal(otherThan(codeIn(mail)))];
  };
  expect(await answersFor('nepoznat@example.com')).toEqual(await answersFor(email));
});

test('an address with a header or a second recipient in it is refused, and mails nobody', async () => {
  const [own, victim] = ['posiljalac@example.com', 'umetnuti@example.com'];
  for (const address of [
    `${own}\r\nBcc: ${victim}`,
    `${own}\n${victim}`,
    `${own},${victim}`,
    `${own}; ${victim}`,
    `${own} <${victim}>`,
    `"${victim}"@example.com`,
    `${'a'.repeat(250)}@example.com`,
    [own, victim],
    { address: victim },
    '',
  ])
    expect(await outcomeOf(nobody.call(requestCode, { email: address }))).toBe('invalidRequest');

  expect([...(await mailTo(own)), ...(await mailTo(victim))]).toEqual([]);
  expect(await everythingStored()).toEqual({});
});

test('a caller cannot choose its own network address with a header', async () => {
  for (const claimed of ['192.0.2.1', '192.0.2.2, 192.0.2.3']) {
    const address = `citalac${claimed.length}@example.com`;
    await nobody.call(
      requestCode,
      { email: address },
      { 'x-forwarded-for': claimed, 'x-real-ip': claimed },
    );
  }
  const allowance = await allowanceRef('codesForCaller', '127.0.0.1').get();
  expect(allowance.get('usedAt')).toHaveLength(2);
});

test('a stranger who registered the address with a password gains nothing', async () => {
  const stranger = await aPasswordAccount(email);
  const owner = await signInByMail(email);

  expect(owner.uid).not.toBe(stranger.uid);
  expect((await getAuth().getUser(stranger.uid)).emailVerified).toBe(false);
  expect(await outcomeOf(stranger.call(deleteAccount))).toBe('signedOut');
  expect(JSON.stringify(await everythingStored())).not.toContain(stranger.uid);
});

test('a wish for the digest is granted with the sign-in, and a later sign-in leaves it on', async () => {
  const { uid } = await signInByMail(email, { wantsDigest: true });
  await signInByMail(email, { wantsDigest: false });
  expect((await profileRef(uid).get()).get('digestEnabled')).toBe(true);
});
