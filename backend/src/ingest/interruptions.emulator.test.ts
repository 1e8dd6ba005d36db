import { HOUR } from '@vrelo/core';
import { DocumentReference } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { clearStack } from '../../../dev/stack/clearStack';
import { dataOf, expectConsistentNews } from '../../test/newsState';
import { anItem, feedOf, mockPortals } from '../../test/mockPortals';
import { db } from '../db/firestore';
import { refs } from '../db/refs';
import { INGEST_INTERVAL } from './health';
import { ingestFeeds } from './ingestFeeds';

const portals = mockPortals();
const NEXT_RUN = NOW + INGEST_INTERVAL;

/** Spread over enough hours to take two transactions. */
const stories = () =>
  Array.from({ length: 30 }, (_, story) => anItem({ story, publishedAt: NOW - story * HOUR }));

async function addTwoPortals() {
  for (const id of ['una', 'vrbas']) {
    await portals.addSource(id);
    portals.list(id, stories());
  }
}

async function expectEverythingOnce() {
  const articles = await expectConsistentNews(NEXT_RUN);
  expect(articles.map(({ sourceCount }) => sourceCount)).toEqual(Array(60).fill(2));
  const { changes } = await dataOf(refs.changeList);
  expect(changes.filter(({ kind }) => kind === 'added')).toHaveLength(60);
}

/** Lets `count` commits through. Every later one fails, as if the instance had been killed. */
function dieAfter(count) {
  let left = count;
  const survive = (value) => {
    if (left-- <= 0) throw new Error('Killed');
    return value;
  };
  const runTransaction = db.runTransaction.bind(db);
  const { set } = DocumentReference.prototype;
  vi.spyOn(db, 'runTransaction').mockImplementation((work, options) =>
    runTransaction((tx) => work(tx).then(survive), options),
  );
  vi.spyOn(DocumentReference.prototype, 'set').mockImplementation(async function (data) {
    return set.call(this, survive(data));
  });
}

/** Starts a run, and holds it at one portal's feed until `finish` is called. */
async function startStalledRun() {
  const xml = feedOf(stories());
  const held = [];
  portals.serve('una', () => (held.length > 0 ? xml : new Promise((answer) => held.push(answer))));
  const run = ingestFeeds(NOW);
  await vi.waitUntil(() => held.length > 0, { timeout: 30_000 });
  return function finish() {
    held[0](xml);
    return run;
  };
}

test('wherever a run dies, the next completes it', async () => {
  let commits = 0;
  for (let outcome; !outcome; commits++) {
    await clearStack();
    await addTwoPortals();
    dieAfter(commits);
    outcome = await ingestFeeds(NOW).catch((error) => {
      expect(error.message).toBe('Killed');
    });
    vi.restoreAllMocks();

    await ingestFeeds(NEXT_RUN);
    await expectEverythingOnce();
  }
  expect(commits).toBeGreaterThan(7);
});

test('a run that finds another at work leaves it the job', async () => {
  await addTwoPortals();
  const finish = await startStalledRun();
  expect(await ingestFeeds(NOW + 1000)).toBeNull();
  await finish();
  await expectEverythingOnce();
});

test('a run that outlives its lease doubles nothing that its successor stored', async () => {
  await addTwoPortals();
  const finish = await startStalledRun();
  expect((await ingestFeeds(NEXT_RUN)).addedCount).toBe(60);
  expect((await finish()).addedCount).toBe(0);
  await expectEverythingOnce();
});
