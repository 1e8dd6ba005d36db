import { DAY, HOUR, MINUTE, pickTopStories } from '@vrelo/core';
import { DomUtils, parseDocument } from 'htmlparser2';
import { beforeEach, expect, it } from 'vitest';
import { SOURCE_IDS } from '../../test/drafts';
import { startSmtpServer } from '../../test/smtpServer';
import { readFrontPage } from '../news/readNews';
import { setSourceEnabled } from '../sources/storedSources';
import { sendDueDigests } from './sendDueDigests';
import { addReaders, aSubscriber, publishBefore, SEVEN, storedDigests } from './test/readers';

let smtp;
beforeEach(async () => {
  smtp = await startSmtpServer();
  await addReaders([aSubscriber('amra')]);
});

async function morningMail() {
  await sendDueDigests(SEVEN);
  return smtp.received[0];
}

const elementsIn = (mail, tag) => DomUtils.getElementsByTagName(tag, parseDocument(mail.html));
const titlesIn = (mail) =>
  elementsIn(mail, 'h2').map((title) => DomUtils.textContent(title).trim());
const linksIn = (mail) => elementsIn(mail, 'a').map(({ attribs }) => attribs.href);
const covered = (story, count) =>
  SOURCE_IDS.slice(0, count).map((sourceId) => ({ story, sourceId }));

it("carries Home's top 10, each with its source and link, as HTML and as text", async () => {
  const singles = Array.from({ length: 12 }, (_, index) => ({ publishedAt: SEVEN - index * HOUR }));
  await publishBefore(SEVEN, [...singles, ...covered('budget', 4)]);
  const { candidates } = await readFrontPage();
  const onHome = pickTopStories(candidates, SEVEN);
  expect(onHome.map(({ sourceCount }) => sourceCount)).toEqual([4, 1, 1, 1, 1, 1, 1, 1, 1, 1]);

  const mail = await morningMail();
  expect(titlesIn(mail)).toEqual(onHome.map(({ title }) => title));
  for (const [index, { title, url, sourceId }] of onHome.entries()) {
    expect(linksIn(mail)).toContain(url);
    expect(mail.html).toContain(`<b>${sourceId}</b>`);
    expect(mail.text).toContain(`${index + 1}. ${title}\n`);
    expect(mail.text).toContain(`Cijela vijest na portalu ${sourceId}: ${url}\n`);
  }
  expect(await storedDigests()).toMatchObject([
    { userId: 'amra', date: '2027-01-08', status: 'sent', articleIds: onHome.map(({ id }) => id) },
  ]);
});

it('folds topics, but never to fewer than 3', async () => {
  const drafts = await publishBefore(SEVEN, [...covered('budget', 4), ...covered('snow', 2)]);
  const [budget, snow] = [drafts[0].title, drafts[4].title];
  expect(titlesIn(await morningMail())).toEqual([budget, snow, budget]);
  expect(new Set((await storedDigests())[0].articleIds).size).toBe(3);
});

it('is not sent with fewer than 3 articles from enabled sources in the last 24 hours', async () => {
  await publishBefore(SEVEN, [{}, {}, { publishedAt: SEVEN - DAY }, { sourceId: 'drina' }]);
  await setSourceEnabled('drina', false, SEVEN);
  expect(await morningMail()).toBeUndefined();
  expect(await storedDigests()).toEqual([]);
});

it('is sent with exactly 3', async () => {
  await publishBefore(SEVEN, [{}, {}, { publishedAt: SEVEN - DAY + MINUTE }]);
  expect(titlesIn(await morningMail())).toHaveLength(3);
});

it.each([
  ['bs', 'Dnevni pregled · Снијег на Бјелашници', 'Petak, 8.\u00A0januar'],
  ['en', 'Daily digest · Снијег на Бјелашници', 'Friday, 8\u00A0January'],
])('is written in %s for a reader of it', async (language, subject, day) => {
  await addReaders([aSubscriber('amra', { language })]);
  await publishBefore(SEVEN, [{ title: 'Снијег на Бјелашници', publishedAt: SEVEN }, {}, {}]);
  const mail = await morningMail();
  expect(mail.subject).toBe(subject);
  expect(mail.text).toContain(day);
  expect(mail.html).toContain(day);
  expect(elementsIn(mail, 'html')[0].attribs.lang).toBe(language);
});

it.each([
  [
    '<script>alert(1)</script> & <img src=x> "5 < 6"',
    '<script>alert(1)</script> & <img src=x> "5 < 6"',
  ],
  [
    'Prvi red\r\nBcc: neko@drugi.example\r\n\r\n.\r\nKraj',
    'Prvi red Bcc: neko@drugi.example . Kraj',
  ],
  ['=?utf-8?B?TGHFvm5v?= $& ${x}', '=?utf-8?B?TGHFvm5v?= $& ${x}'],
])('keeps the feed text %j as text, in headers too', async (title, shown) => {
  const url = 'https://miljacka.example/a?b="><i>&c=1';
  await publishBefore(SEVEN, [{ title, summary: title, url, publishedAt: SEVEN }, {}, {}]);
  const mail = await morningMail();
  expect(mail.recipients).toEqual(['amra@citaoci.example']);
  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.subject).toBe(`Dnevni pregled · ${shown}`);
  expect(mail.text).toContain(`1. ${shown}\n${shown}\n`);
  expect(titlesIn(mail)[0]).toBe(shown);
  expect(linksIn(mail)[0]).toBe(url);
  expect(elementsIn(mail, (tag) => ['script', 'i'].includes(tag))).toEqual([]);
  expect(elementsIn(mail, 'img')).toHaveLength(1);
});
