import { DAY, HOUR, MINUTE } from '@vrelo/core';
import { error as logError } from 'firebase-functions/logger';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { storedArticle } from '../../test/newsState';
import { countOperations } from '../../test/countOperations';
import { addSources, aDraft } from '../../test/drafts';
import { refs } from '../db/refs';
import { storeDrafts } from '../news/storeDrafts';
import { writeNews } from '../news/writeNews';
import { addToTopic, createTopic, mergeTopics } from '../news/editTopics';
import { BATCH_SIZE } from './deliver';
import { flushDueTopics } from './topicPushes';
import { runPushSweep } from './sweep';
import { aDevice } from './test/builders';
import { addDevices } from './test/devices';
import { aSender, register, storeArticles, stored } from './test/sends';

vi.mock('firebase-functions/logger');

let sender;

async function arrive(now, { topicId = 'budzet', ...fields } = {}) {
  const draft = aDraft({ publishedAt: now, ...fields });
  await storeDrafts([draft], now);
  await addToTopic(topicId, [draft.id], now);
  await flushDueTopics(now, sender);
  return draft;
}

async function addTopic(id) {
  await createTopic({ id, title: `Tema ${id}` }, await storeArticles(1), NOW);
  await flushDueTopics(NOW, sender);
}

const follow = (token, fields = {}) => register({ token, topicIds: ['budzet'], ...fields });

beforeEach(async () => {
  sender = aSender();
  logError.mockImplementation((_message, cause) => {
    throw cause;
  });
  await addSources();
  await addTopic('budzet');
  await storeArticles(1, { sourceId: 'una' });
});

it('tells followers at once, and combines what follows into one push two hours later', async () => {
  await follow('follower');
  await follow('off', { pushTopics: false });
  await follow('hides', { hiddenSourceIds: ['miljacka'] });
  await follow('elsewhere', { topicIds: ['izbori'] });
  const first = await arrive(NOW);
  const common = { token: 'follower', title: 'Tema budzet' };
  await arrive(NOW + MINUTE);
  await arrive(NOW + 2 * MINUTE);
  const last = await arrive(NOW + 3 * MINUTE);

  await runPushSweep(NOW + 2 * HOUR - 1, sender);
  expect(sender.messages).toHaveLength(1);
  await Promise.all([1, 2].map(() => runPushSweep(NOW + 2 * HOUR, sender)));

  expect(sender.messages).toEqual([
    { ...common, articleId: first.id, body: `miljacka: ${first.title}` },
    { ...common, articleId: last.id, body: `3 nova članka · miljacka: ${last.title}` },
  ]);
  const record = { kind: 'topic', text: 'Tema budzet', recipients: 1, status: 'sent' };
  expect(await stored('pushes')).toMatchObject([record, record]);
  expect(await stored('topicQueues')).toEqual([]);
});

it("waits out each follower's own night", async () => {
  await follow('sarajevo');
  await follow('auckland', { timezone: 'Pacific/Auckland' });
  const morning = Date.parse('2027-01-08T07:00+13:00');

  await arrive(NOW);
  await runPushSweep(morning - 1, sender);
  expect(sender.tokens()).toEqual(['sarajevo']);

  await runPushSweep(morning, sender);
  expect(sender.tokens()).toEqual(['auckland', 'sarajevo']);
});

it.each([
  ['its topic is archived', ({ topics }) => topics.update('budzet', { status: 'archived' })],
  ['it is removed', ({ articles }, id) => articles.remove(id)],
  ['it is taken out', ({ articles }, id) => articles.update(id, { topicId: null })],
  ['its source is disabled', ({ sources }) => sources.update('una', { enabled: false })],
])('drops a waiting article when %s', async (_, change) => {
  await follow('follower');
  const first = await arrive(NOW);
  const waiting = await arrive(NOW + MINUTE, { sourceId: 'una' });

  await writeNews(NOW + HOUR, (edit) => change(edit, waiting.id));
  await runPushSweep(NOW + 2 * HOUR, sender);

  expect(sender.messages).toMatchObject([{ articleId: first.id }]);
  expect(await stored('topicQueues')).toEqual([]);
});

it('carries followers, their pause and waiting articles through a chain of merges', async () => {
  await addTopic('vlada');
  await addTopic('kriza');
  await follow('old');
  await follow('both', { topicIds: ['budzet', 'kriza'] });
  await arrive(NOW);
  await arrive(NOW + MINUTE);
  await mergeTopics('budzet', 'vlada', NOW + HOUR);
  await mergeTopics('vlada', 'kriza', NOW + HOUR);
  const last = await arrive(NOW + HOUR, { topicId: 'kriza' });
  expect(sender.messages.splice(0)).toHaveLength(2);

  await arrive(NOW + 2 * HOUR, { topicId: 'kriza', publishedAt: NOW });
  await runPushSweep(NOW + 5 * HOUR, sender);

  const push = { title: 'Tema kriza', body: `3 nova članka · miljacka: ${last.title}` };
  expect(sender.messages).toMatchObject([push, push]);
  expect(sender.tokens()).toEqual(['both', 'old']);
  expect(await stored('topicQueues')).toEqual([]);
});

it("pushes nothing from a source's first import, and no old article", async () => {
  await arrive(NOW - MINUTE, { story: 'budžet' });
  await follow('follower');

  const backlog = aDraft({ story: 'budžet', sourceId: 'drina' });
  await storeDrafts([backlog], NOW);
  await arrive(NOW, { publishedAt: NOW - DAY });

  expect(await storedArticle(backlog)).toMatchObject({ topicId: 'budzet' });
  expect([sender.messages, await stored('pushes'), await stored('topicQueues')]).toEqual([
    [],
    [],
    [],
  ]);
});

it('keeps and records nothing without a channel', async () => {
  await follow('follower');
  sender = null;
  await arrive(NOW);
  expect([await stored('pushes'), await stored('topicQueues')]).toEqual([[], []]);
});

it('reads ten documents for a topic that nobody follows, however much arrived', async () => {
  await addToTopic('budzet', await storeArticles(5), NOW);
  expect((await countOperations(() => flushDueTopics(NOW, sender))).reads).toBe(10);
  expect(await stored('topicQueues')).toEqual([]);
});

it('tries a push that the transport failed again after half an hour', async () => {
  await follow('lucky');
  await follow('unlucky');
  sender = aSender({ outcomeFor: (token) => (token === 'lucky' ? 'accepted' : 'failed') });
  await arrive(NOW);

  sender = aSender();
  await runPushSweep(NOW + 30 * MINUTE, sender);

  expect(sender.tokens()).toEqual(['unlucky']);
});

it('tells of an article whose ingestion died as soon as it was stored', async () => {
  await arrive(NOW - MINUTE, { story: 'budžet' });
  await follow('follower');
  const draft = aDraft({ story: 'budžet', sourceId: 'una' });

  await storeDrafts([draft], NOW);
  await runPushSweep(NOW + 5 * MINUTE, sender);
  await storeDrafts([draft], NOW + 5 * MINUTE);
  await runPushSweep(NOW + 3 * HOUR, sender);

  expect(sender.messages).toMatchObject([{ token: 'follower', body: `una: ${draft.title}` }]);
});

it('goes on after a crash without repeats', async () => {
  const tokens = await addDevices(BATCH_SIZE + 3, { topicIds: ['budzet'] }, NOW);
  logError.mockReturnValueOnce();
  sender = aSender({ afterBatch: (batch) => batch === 1 && Promise.reject(new Error('Killed')) });

  await arrive(NOW);
  expect(sender.messages).toHaveLength(BATCH_SIZE);
  await runPushSweep(NOW + 5 * MINUTE, sender);

  expect(sender.tokens()).toEqual(tokens.sort());
});

it('reads only the followers whose pause is over when a topic grows', async () => {
  const tokens = await addDevices(300, { topicIds: ['budzet'] }, NOW);
  await arrive(NOW);
  async function grow(now) {
    sender = aSender();
    await addToTopic('budzet', await storeArticles(1), now);
    return (await countOperations(() => flushDueTopics(now, sender))).reads;
  }

  expect(await grow(NOW + MINUTE)).toBeLessThanOrEqual(10);
  expect(sender.tokens()).toEqual([]);

  await follow('newcomer');
  expect(await grow(NOW + HOUR)).toBeLessThanOrEqual(15);
  expect(sender.tokens()).toEqual(['newcomer']);

  sender = aSender();
  await runPushSweep(NOW + 2 * HOUR, sender);
  expect(sender.tokens()).toEqual(tokens.sort());
  const afterNewcomersPause = await countOperations(() => flushDueTopics(NOW + 3 * HOUR, sender));
  expect(afterNewcomersPause.reads).toBeLessThanOrEqual(15);
});

it("shares one deadline among a sweep's topics, and the next sweep sends the rest", async () => {
  const topicIds = ['budzet', 'izbori', 'poplave'];
  await addTopic('izbori');
  await addTopic('poplave');
  const tokens = await addDevices(BATCH_SIZE + 1, { topicIds }, NOW);
  for (const id of topicIds) await addToTopic(id, await storeArticles(1), NOW);
  const start = performance.now();
  const clock = vi.spyOn(performance, 'now').mockReturnValue(start);
  onTestFinished(() => clock.mockRestore());
  sender = aSender({ afterBatch: (batch) => clock.mockReturnValue(start + batch * 85_000) });

  await runPushSweep(NOW, sender);
  expect(performance.now() - start).toBeLessThan(270_000);
  await runPushSweep(NOW + 5 * MINUTE, sender);

  expect(sender.tokens()).toEqual([...tokens, ...tokens, ...tokens].sort());
  expect((await stored('pushes')).filter(({ status }) => status === 'sending')).toEqual([]);
});

it('tells a follower that release 1.0 stored, and one beside a damaged device', async () => {
  const { readyAt, ...device } = aDevice({ token: 'unopened', topicIds: ['budzet'] }, NOW);
  await refs.devices.doc('unopened').set({ ...device, topicIds: ['budzet'] });
  await refs.devices.doc('damaged').set({ readyAt });
  await follow('follower');

  await arrive(NOW);

  expect(sender.tokens()).toEqual(['follower', 'unopened']);
});
