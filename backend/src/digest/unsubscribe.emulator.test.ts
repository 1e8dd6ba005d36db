import { DAY } from '@vrelo/core';
import { DocumentReference } from 'firebase-admin/firestore';
import { beforeEach, expect, it, vi } from 'vitest';
import { startSmtpServer } from '../../test/smtpServer';
import { profileRef } from '../accounts/refs';
import { answerUnsubscribe } from './unsubscribe';
import { sendDueDigests } from './sendDueDigests';
import { addReaders, aSubscriber, publishBefore, SEVEN } from './test/readers';

vi.mock('firebase-functions/logger');

let smtp;
beforeEach(async () => {
  smtp = await startSmtpServer();
  await addReaders([aSubscriber('amra'), aSubscriber('boris', { language: 'en' })]);
  await publishBefore(SEVEN);
  await sendDueDigests(SEVEN);
});

const mailOf = (uid) => smtp.received.find(({ recipients }) => recipients[0].startsWith(uid));
const linkOf = (uid) => mailOf(uid).text.trim().split(' ').at(-1);
const isSubscribed = async (uid) => (await profileRef(uid).get()).get('digestEnabled');
const oneClick = (link) =>
  fetch(link, {
    method: 'POST',
    redirect: 'error',
    body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }),
  });

it("sends RFC 8058's headers, whose one click turns off that reader's digest alone", async () => {
  const headers = mailOf('amra').headerLines.map(({ line }) => line);
  expect(headers).toContain(`List-Unsubscribe: <${linkOf('amra')}>`);
  expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');

  expect((await oneClick(linkOf('amra'))).status).toBe(200);
  await publishBefore(SEVEN + DAY);
  await sendDueDigests(SEVEN + DAY);
  expect(smtp.received.slice(2)).toMatchObject([{ recipients: ['boris@citaoci.example'] }]);
});

it.each(['GET', 'HEAD'])("changes nothing for a scanner's %s", async (method) => {
  expect((await fetch(linkOf('amra'), { method })).status).toBe(200);
  expect(await isSubscribed('amra')).toBe(true);
});

it.each([
  ['amra', 'Odjavi me', 'Dnevni pregled je isključen'],
  ['boris', 'Unsubscribe', 'The daily digest is off'],
])("speaks %s's language", async (uid, button, done) => {
  expect(await (await fetch(linkOf(uid))).text()).toContain(`>${button}</button>`);
  const answer = await (await oneClick(linkOf(uid))).text();
  expect(answer).toContain(done);
  expect(answer).not.toContain('<script');
});

it('allows the page no script, and neither caching nor framing', async () => {
  const page = await fetch(linkOf('amra'));
  expect(await page.text()).not.toContain('<script');
  expect(page.headers.get('content-security-policy')).not.toContain('script-src');
  expect(page.headers.get('content-security-policy').split('; ')).toEqual(
    expect.arrayContaining(["default-src 'none'", "frame-ancestors 'none'"]),
  );
  expect(page.headers.get('cache-control')).toBe('no-store');
  expect(page.headers.get('referrer-policy')).toBe('no-referrer');
});

it('keeps working: twice, and after subscribing again', async () => {
  await oneClick(linkOf('amra'));
  expect((await oneClick(linkOf('amra'))).status).toBe(200);
  await profileRef('amra').update({ digestEnabled: true, language: 'en' });
  await oneClick(linkOf('amra'));
  expect(await isSubscribed('amra')).toBe(false);
});

it('does not bring a deleted profile back', async () => {
  await profileRef('amra').delete();
  expect((await oneClick(linkOf('amra'))).status).toBe(200);
  expect((await profileRef('amra').get()).exists).toBe(false);
});

it('refuses a link that is cut short or altered', async () => {
  const link = linkOf('amra');
  const altered = [
    link.replace('reader=amra', 'reader=boris'),
    link.replace('reader=amra', 'reader=amra/saved'),
    link.replace(/key=.*/, `key=${'0'.repeat(64)}`),
    link.slice(0, -1),
    link.split('?')[0],
  ];
  for (const answer of await Promise.all(altered.map(oneClick))) {
    expect(answer.status).toBe(404);
    expect(await answer.text()).toContain('Link nije ispravan');
  }
  expect([await isSubscribed('amra'), await isSubscribed('boris')]).toEqual([true, true]);
});

it('admits a failed write, and offers the button again', async () => {
  vi.spyOn(DocumentReference.prototype, 'update').mockRejectedValueOnce(new Error('unavailable'));
  const query = Object.fromEntries(new URL(linkOf('boris')).searchParams);
  const response = { status: vi.fn(() => response), set: () => response, send: vi.fn() };
  await answerUnsubscribe({ method: 'POST', query }, response);

  expect(response.status).toHaveBeenCalledWith(503);
  const [page] = response.send.mock.lastCall;
  expect(page).toContain('>Try again</button>');
  expect(page).not.toContain('<script');
});
