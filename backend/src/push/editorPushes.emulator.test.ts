import { HOUR, MINUTE, pickBreaking, PUSHABLE_AGE } from '@vrelo/core';
import { FieldValue } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { addSources } from '../../test/drafts';
import { listBadDocuments } from '../db/badDocuments';
import { refs } from '../db/refs';
import { editArticle } from '../news/editArticles';
import { readFrontPage } from '../news/readNews';
import { writeNews } from '../news/writeNews';
import { BATCH_SIZE, TRANSPORT_TIMEOUT } from './deliver';
import { previewEditorPush, readReach, sendEditorPush } from './editorPushes';
import { runPushSweep } from './sweep';
import { addDevices } from './test/devices';
import { aSender, register, storeArticles, stored } from './test/sends';

vi.mock('firebase-functions/logger');

const send = (articleId, sender, now = NOW) =>
  sendEditorPush({ articleId, text: 'Tekst' }, now, sender);
const refused = (reason) => ({ details: { reason } });
const remove = (id) => writeNews(NOW, ({ articles }) => articles.remove(id));

beforeEach(async () => {
  await addSources();
});

it('reaches whom the preview promised, records why others were held back, and reaches them later', async () => {
  const [id] = await storeArticles(1);
  await register({ token: 'awake' });
  await register({ token: 'asleep', timezone: 'Pacific/Auckland' });
  await register({ token: 'hides', hiddenSourceIds: ['miljacka'] });
  await register({ token: 'off', pushBreaking: false });
  const sender = aSender();
  const heldBack = { alreadySent: 0, hiddenSource: 1, dailyCap: 0, quietHours: 1, unconfirmed: 0 };

  expect(await readReach(sender)).toEqual({ hasChannel: true, devices: 3 });
  expect(await previewEditorPush({ articleId: id }, NOW, sender)).toEqual({
    hasChannel: true,
    recipients: 1,
    heldBack,
  });
  const record = await send(id, sender);

  expect(sender.messages).toEqual([
    { token: 'awake', articleId: id, title: 'miljacka', body: 'Tekst' },
  ]);
  expect(record).toMatchObject({ articleId: id, kind: 'breaking', sentAt: NOW, status: 'sent' });
  expect(await stored('pushes')).toMatchObject([{ ...record, recipients: 1, failed: 0, heldBack }]);

  await expect(send(id, sender)).rejects.toMatchObject(refused('alreadySent'));
  await writeNews(NOW, ({ articles }) => articles.update(id, { isBreaking: true }));
  expect(await send(id, sender)).toMatchObject({ recipients: 1, heldBack: { alreadySent: 1 } });
  expect(sender.tokens()).toEqual(['asleep', 'awake']);
});

it('uses no allowance for a push that the transport failed, and lets the editor try again', async () => {
  const [id] = await storeArticles(1);
  await register({});
  const broken = aSender({ outcomeFor: () => 'failed' });

  for (let tries = 0; tries < 5; tries++)
    expect(await send(id, broken)).toMatchObject({ recipients: 0, failed: 1 });

  expect(await send(id, aSender())).toMatchObject({ recipients: 1, failed: 0 });
});

it('reaches every other device when one has lost its language', async () => {
  const [id] = await storeArticles(1);
  await addDevices(900, {}, NOW);
  const [damaged] = (await refs.devices.limit(1).get()).docs;
  await damaged.ref.update({ language: FieldValue.delete() });
  const sender = aSender();

  expect(await previewEditorPush({ articleId: id }, NOW, sender)).toMatchObject({
    recipients: 899,
  });
  expect(await send(id, sender)).toMatchObject({ status: 'sent', recipients: 899 });
  expect(await listBadDocuments()).toMatchObject([{ path: damaged.ref.path }]);
});

it.each([
  ['damaged', (ref) => ref.update({ status: 'poslano' })],
  ['emptied', (ref) => ref.set({})],
  ['deleted', (ref) => ref.delete()],
])(
  "reaches those who missed an article although its first send's record was %s",
  async (_, damage) => {
    const [id] = await storeArticles(1);
    const sender = aSender();
    const sendTo = (token) => register({ token }).then(() => send(id, sender));
    const first = await sendTo('a');
    await sendTo('b');
    await damage(refs.pushes.doc(first.id));

    expect(await sendTo('c')).toMatchObject({ recipients: 1, heldBack: { alreadySent: 2 } });
    expect(sender.tokens()).toEqual(['a', 'b', 'c']);
  },
);

it('sends once when several editors click at the same moment', async () => {
  const [id] = await storeArticles(1);
  const tokens = await addDevices(5, {}, NOW);
  const sender = aSender();

  const clicks = await Promise.allSettled([1, 2, 3].map(() => send(id, sender)));

  expect(clicks.flatMap(({ reason }) => reason?.details.reason ?? [])).toEqual([
    'alreadySent',
    'alreadySent',
  ]);
  expect(sender.tokens()).toEqual(tokens.sort());
  expect(await stored('pushes')).toMatchObject([{ recipients: 5 }]);
});

it('keeps the cap of five when seven articles are pushed at once', async () => {
  const ids = await storeArticles(7);
  await register({ token: 'home' });
  await register({ token: 'away', timezone: 'Asia/Dubai' });
  const sender = aSender();

  const sends = await Promise.allSettled(ids.map((id) => send(id, sender)));

  expect(sender.tokens()).toEqual([...Array(5).fill('away'), ...Array(5).fill('home')]);
  expect(sends.flatMap(({ reason }) => reason?.details.reason ?? [])).toEqual([
    'dailyCap',
    'dailyCap',
  ]);
  expect(await stored('pushes')).toHaveLength(5);
});

it('refuses, and records nothing, when there is no channel or no article to open', async () => {
  const [id, removedId] = await storeArticles(2);
  const [disabledId] = await storeArticles(1, { sourceId: 'una' });
  await remove(removedId);
  await writeNews(NOW, ({ sources }) => sources.update('una', { enabled: false }));
  await register({});
  const sender = aSender();

  expect(await previewEditorPush({ articleId: id }, NOW, null)).toMatchObject({
    hasChannel: false,
    recipients: 0,
  });
  await expect(send(id, null)).rejects.toMatchObject(refused('noChannel'));
  await expect(send(removedId, sender)).rejects.toMatchObject(refused('missingArticle'));
  await expect(send(disabledId, sender)).rejects.toMatchObject(refused('sourceDisabled'));
  await expect(send(id, sender, NOW + PUSHABLE_AGE + 1)).rejects.toMatchObject(
    refused('articleTooOld'),
  );
  expect([sender.messages, await stored('pushes')]).toEqual([[], []]);
});

it.each([
  ['noDevices', { pushBreaking: false }],
  ['hiddenSource', { hiddenSourceIds: ['miljacka'] }],
  ['quietHours', { timezone: 'Pacific/Auckland' }],
])('refuses a push that would reach nobody as %s, and records none', async (reason, settings) => {
  const [id] = await storeArticles(1);
  await register(settings);
  await expect(send(id, aSender())).rejects.toMatchObject(refused(reason));
  expect(await stored('pushes')).toEqual([]);
});

it('gives the banner to the breaking article that was pushed last', async () => {
  const [older] = await storeArticles(1, { publishedAt: NOW - HOUR });
  const [newer] = await storeArticles(1, { publishedAt: NOW });
  const banner = async () => pickBreaking((await readFrontPage()).candidates, NOW)[0].id;
  await register({});
  await editArticle(older, { isBreaking: true }, NOW);
  await editArticle(newer, { isBreaking: true }, NOW + 1);
  expect(await banner()).toBe(newer);

  await send(older, aSender(), NOW + 2);

  expect(await banner()).toBe(older);
});

it('sends again to unconfirmed devices only when asked, in the same place among the five', async () => {
  const [articleId, ...others] = await storeArticles(6);
  await register({});
  const throwing = aSender({ afterBatch: () => Promise.reject(new Error('No answer')) });
  const sender = aSender();
  const resend = () =>
    sendEditorPush({ articleId, text: 'Opet', includesUnconfirmed: true }, NOW, sender);

  expect(await send(articleId, throwing)).toMatchObject({
    recipients: 0,
    failed: 0,
    unconfirmed: 1,
  });
  expect(await previewEditorPush({ articleId }, NOW, sender)).toMatchObject({
    recipients: 0,
    heldBack: { alreadySent: 0, unconfirmed: 1 },
  });
  await expect(send(articleId, sender)).rejects.toMatchObject(refused('unconfirmed'));
  expect(await resend()).toMatchObject({ recipients: 1, unconfirmed: 0 });
  await expect(resend()).rejects.toMatchObject(refused('alreadySent'));

  for (const id of others.slice(1)) await send(id, sender);
  await expect(send(others[0], sender)).rejects.toMatchObject(refused('dailyCap'));
  expect(sender.messages).toHaveLength(5);
});

it('shows its progress while the transport hangs, and then gives the batch up', async () => {
  const [id] = await storeArticles(1);
  await addDevices(BATCH_SIZE + 1, {}, NOW);
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout'],
    shouldAdvanceTime: true,
    shouldClearNativeTimers: true,
  });
  onTestFinished(() => vi.useRealTimers());
  const sender = aSender({ afterBatch: (batch) => batch === 2 && new Promise(() => {}) });

  const sending = send(id, sender);
  await expect
    .poll(() => stored('pushes'), { timeout: TRANSPORT_TIMEOUT })
    .toMatchObject([
      { status: 'sending', audience: BATCH_SIZE + 1, recipients: BATCH_SIZE, unconfirmed: 1 },
    ]);
  await expect.poll(() => sender.messages).toHaveLength(BATCH_SIZE + 1);
  vi.advanceTimersByTime(TRANSPORT_TIMEOUT);

  expect(await sending).toMatchObject({ status: 'sent', recipients: BATCH_SIZE, unconfirmed: 1 });
});

describe('a send to several ranges', () => {
  let id, tokens;

  beforeEach(async () => {
    [id] = await storeArticles(1);
    tokens = (await addDevices(5 * BATCH_SIZE, {}, NOW)).sort();
  });

  it('hands the transport a batch of each at once, and repeats none after a kill', async () => {
    let revive;
    const frozen = new Promise((resolve) => (revive = resolve));
    const sender = aSender({ afterBatch: (batch) => batch <= 3 && frozen });
    const killed = send(id, sender);
    await expect
      .poll(() => sender.messages.length, { timeout: TRANSPORT_TIMEOUT })
      .toBe(3 * BATCH_SIZE);

    await Promise.all([1, 2].map(() => runPushSweep(NOW + 5 * MINUTE, sender)));

    expect(sender.tokens()).toEqual(tokens);
    expect(await stored('pushes')).toMatchObject([
      { status: 'sent', recipients: 2 * BATCH_SIZE, unconfirmed: 3 * BATCH_SIZE },
    ]);
    revive();
    await killed;
    expect(sender.tokens()).toEqual(tokens);
  });

  it("gives each device's last allowance to exactly one of three sends at once", async () => {
    const ids = await storeArticles(6);
    for (const earlier of ids.slice(2)) await send(earlier, aSender());
    const sender = aSender();

    await Promise.allSettled([id, ...ids.slice(0, 2)].map((each) => send(each, sender)));

    expect(sender.tokens()).toEqual(tokens);
    expect((await stored('pushes')).filter(({ status }) => status !== 'sent')).toEqual([]);
  });
});

describe('a send of several batches', () => {
  const crashAt = (fatal) => (batch) => {
    if (batch === fatal) throw new Error('Killed');
  };
  let id, tokens;

  beforeEach(async () => {
    [id] = await storeArticles(1);
    tokens = await addDevices(2 * BATCH_SIZE, {}, NOW);
  });

  it('goes on after a crash without repeats, and counts only what was confirmed', async () => {
    const sender = aSender({ afterBatch: crashAt(1) });
    expect(await send(id, sender)).toMatchObject({ status: 'sending', recipients: 0 });

    await Promise.all([1, 2].map(() => runPushSweep(NOW + 5 * MINUTE, sender)));

    expect(sender.tokens()).toEqual(tokens.sort());
    expect(await stored('pushes')).toMatchObject([
      { status: 'sent', recipients: BATCH_SIZE, failed: 0, unconfirmed: BATCH_SIZE },
    ]);
  });

  it('is replaced when the editor sends again before the sweep', async () => {
    const sender = aSender({ afterBatch: crashAt(1) });
    await send(id, sender);

    await send(id, sender);
    await runPushSweep(NOW + 5 * MINUTE, sender);

    expect(sender.tokens()).toEqual(tokens.sort());
    expect(await stored('pushes')).toMatchObject([
      { status: 'stopped', unconfirmed: BATCH_SIZE },
      { status: 'sent', recipients: BATCH_SIZE, heldBack: { unconfirmed: BATCH_SIZE } },
    ]);
  });

  it('is given up an hour after a crash', async () => {
    const sender = aSender({ afterBatch: crashAt(1) });
    await send(id, sender);
    await runPushSweep(NOW + HOUR + 1, sender);
    expect(sender.messages).toHaveLength(BATCH_SIZE);
    expect(await stored('pushes')).toMatchObject([{ status: 'stopped' }]);
  });

  it('stops when its article is removed', async () => {
    const sender = aSender({ afterBatch: () => remove(id) });
    expect(await send(id, sender)).toMatchObject({ status: 'stopped', recipients: BATCH_SIZE });
  });
});

it('keeps a commit small when devices have long ledgers, and still reaches each once', async () => {
  const tokens = await addDevices(30, {}, NOW);
  const articles = Array.from({ length: 150 }, (_, index) => ({
    id: String(index).padStart(1000, '0'),
    publishedAt: NOW,
    isShown: false,
  }));
  for (const device of await refs.devices.listDocuments())
    await device.update({ 'ledger.articles': articles });
  const [articleId] = await storeArticles(1);
  const sentSoFar = [];
  const sender = aSender({ afterBatch: () => sentSoFar.push(sender.messages.length) });

  const record = await sendEditorPush({ articleId, text: 'Tekst' }, NOW, sender);

  expect(sentSoFar).toEqual([20, 30]);
  expect(sender.tokens()).toEqual(tokens.sort());
  expect(record).toMatchObject({ status: 'sent', recipients: 30 });
});

it('stops between batches before a timeout could lose one, and the sweep sends the rest', async () => {
  const tokens = await addDevices(BATCH_SIZE + 1, {}, NOW);
  const [articleId] = await storeArticles(1);
  const clock = vi.spyOn(performance, 'now');
  const sender = aSender({
    afterBatch: (batch) => batch === 1 && clock.mockReturnValue(performance.now() + 4 * MINUTE),
  });

  const record = await sendEditorPush({ articleId, text: 'Tekst' }, NOW, sender);
  clock.mockRestore();
  await runPushSweep(NOW + 5 * MINUTE, sender);

  expect(record).toMatchObject({ status: 'sending', recipients: BATCH_SIZE, failed: 0 });
  expect(sender.tokens()).toEqual(tokens.sort());
});
