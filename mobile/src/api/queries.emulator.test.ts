import '@/store/test/device';
import { MINUTE, newestFirst, PATHS } from '@vrelo/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { NewsClient } from '@/lists/NewsClient';
import { usePreferences } from '@/store/preferences';
import { editArticle, removeArticle } from '../../../backend/src/news/editArticles';
import { db } from '../../../backend/src/db/firestore';
import { createTopic, mergeTopics } from '../../../backend/src/news/editTopics';
import { billedReadsOf, isFirestoreRead } from '../../../dev/stack/billedReads';
import { idsOf, publish, series } from '../../../e2e/support/newsroom';
import { fetchArticle, fetchArticles, fetchPage } from './articles';
import { fetchChangeList, fetchFrontPage } from './publicDocuments';
import { fetchSuccessors } from './topics';

vi.mock('@/config/firebase', async () => {
  const { initializeApp } = await import('firebase/app');
  const { initializeFirestore } = await import('firebase/firestore/lite');
  const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT });
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  return { publicFirestore: initializeFirestore(app, { host, ssl: false }) };
});

let reads;
beforeEach(() => {
  const realFetch = fetch;
  vi.stubGlobal('fetch', async (url, options) => {
    const response = await realFetch(url, options);
    if (!isFirestoreRead(String(url))) return response;
    const billed = billedReadsOf(await response.clone().json());
    reads += billed;
    return response;
  });
});
afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

async function readsOf(action) {
  reads = 0;
  await action();
  return reads;
}

async function readAllPages(key) {
  const pages = [await fetchPage(key, null)];
  while (pages.at(-1).next) pages.push(await fetchPage(key, pages.at(-1).next));
  return pages.flatMap(({ articles }) => articles);
}

test('pages run through ties in the order of newestFirst, at one read an article', async () => {
  const publishedAt = Date.now() - MINUTE;
  const sport = await publish(series('Utakmica', 45, { category: 'sport', publishedAt }));
  const world = await publish(series('Samit', 10, { category: 'world' }));

  reads = 0;
  expect(idsOf(await readAllPages('category/sport'))).toEqual(idsOf(sport.sort(newestFirst)));
  expect(reads).toBe(45);
  expect(idsOf(await readAllPages('latest'))).toEqual(
    idsOf([...sport, ...world].sort(newestFirst)),
  );
});

test('a bad document, even at the end of a page, loses no other', async () => {
  const ids = idsOf(await publish(series('Vijest', 25)));
  await db.doc(`${PATHS.articles}/${ids[19]}`).update({ url: 'javascript:alert(1)' });
  expect(idsOf(await readAllPages('latest'))).toEqual(ids.toSpliced(19, 1));

  const page = await fetchFrontPage();
  await db.doc(PATHS.frontPage).update({ sources: [{ id: 7 }, ...page.sources] });
  expect(await fetchFrontPage()).toEqual(page);
});

test('a backend that has never ingested is empty, not unreachable', async () => {
  expect(await fetchFrontPage()).toMatchObject({ sources: [], candidates: [] });
  expect(await fetchChangeList()).toMatchObject({ latestChange: 0, changes: [] });
  expect(await fetchPage('latest', null)).toEqual({ articles: [], next: null });
});

test('an article is found by its id, and a wrong link finds none', async () => {
  const [{ id }] = await publish([{ title: 'Otvoren most' }]);
  expect(await fetchArticle(id)).toMatchObject({ id, title: 'Otvoren most' });
  for (const wrong of ['unknown', '', 'a/b']) expect(await fetchArticle(wrong)).toBeNull();
});

test('the lists follow the real writer, at the promised cost', async () => {
  const ids = idsOf(await publish(series('Vijest', 70)));
  const server = { fetchPage, fetchArticles, fetchFrontPage, fetchChangeList };
  const client = new NewsClient(server, usePreferences);
  const list = client.list('category/bih');
  const settle = () => new Promise((resolve) => setTimeout(resolve, 300));
  const checkUntil = async (isHeard) => {
    vi.setSystemTime(Date.now() + MINUTE);
    client.watch()();
    await vi.waitUntil(isHeard, { timeout: 30_000 });
    await settle();
  };
  const front = client.frontPage.store.getState;
  await client.restore();

  const launch = () => {
    client.visit(list.key);
    return checkUntil(
      () => front().page && list.state.rows.length > 0 && client.unseen.getState().latestChange,
    );
  };
  expect(await readsOf(launch)).toBe(22);
  expect(await readsOf(() => list.loadMore())).toBe(20);
  expect(await readsOf(() => list.load())).toBe(0);

  const [fresh] = await publish([{ title: 'Otvoren novi most' }]);
  expect(await readsOf(() => checkUntil(() => list.state.pending.has(fresh.id)))).toBe(1);
  expect(await readsOf(() => list.showNew())).toBe(1);

  await removeArticle(ids[0], Date.now());
  await editArticle(ids[5], { isBreaking: true }, Date.now());
  expect(await readsOf(() => checkUntil(() => front().breaking?.id === ids[5]))).toBe(2);
  expect(idsOf(list.state.rows)).toEqual([fresh.id, ...ids.slice(1, 40)]);
});

test('looking for merged topics costs one read for 30 follows, and finds the last successor', async () => {
  const ids = ['nacrt', 'budzet', 'rebalans', 'most'];
  for (const [index, article] of (await publish(series('Vijest', 4))).entries()) {
    await createTopic({ id: ids[index], title: `Tema ${index}` }, [article.id], Date.now());
  }
  const followed = [...Array.from({ length: 56 }, (_, index) => `stara${index}`), ...ids];
  expect(await readsOf(() => fetchSuccessors(followed))).toBe(2);

  await mergeTopics('nacrt', 'budzet', Date.now());
  await mergeTopics('budzet', 'rebalans', Date.now());
  const successors = [...(await fetchSuccessors(followed))].map(([id, to]) => [id, to.id]);
  expect(Object.fromEntries(successors)).toEqual({ nacrt: 'rebalans', budzet: 'rebalans' });
});
