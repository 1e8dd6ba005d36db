import '@/store/test/device';
import { MINUTE, newestFirst, packPublic, PATHS } from '@vrelo/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { fetchArticle, fetchPage } from '@/api/articles';
import { fetchChangeList, fetchFrontPage } from '@/api/publicDocuments';
import { queryClient } from '@/api/queryClient';
import { fetchSuccessors } from '@/api/topics';
import { editArticle, removeArticle } from '../../../backend/src/news/editArticles';
import { db } from '../../../backend/src/db/firestore';
import { createTopic, mergeTopics } from '../../../backend/src/news/editTopics';
import { billedReadsOf, isFirestoreRead } from '../../../dev/stack/billedReads';
import { idsOf, publish, series } from '../../../e2e/support/newsroom';
import { usePicks } from './frontPage';
import { scopeOf } from './listKey';
import { loadList, loadMore, stateOf } from './listQuery';
import { shownRowsOf } from './listState';
import { checkForNews, showNewStories } from './news';

vi.mock('@react-native-community/netinfo', () => ({}));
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
});

async function readsOf(action) {
  reads = 0;
  await action();
  return reads;
}

async function readAllPages(key) {
  const pages = [await fetchPage(scopeOf(key), null)];
  while (pages.at(-1).next) pages.push(await fetchPage(scopeOf(key), pages.at(-1).next));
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
  await db.doc(PATHS.frontPage).set(packPublic({ ...page, sources: [{ id: 7 }, ...page.sources] }));
  expect(await fetchFrontPage()).toEqual(page);
});

test('a backend that has never ingested is empty, not unreachable', async () => {
  expect(await fetchFrontPage()).toMatchObject({ sources: [], candidates: [] });
  expect(await fetchChangeList()).toMatchObject({ latestChange: 0, changes: [] });
  expect(await fetchPage(null, null)).toEqual({ articles: [], next: null });
});

test('a check downloads the change list only when it has changed', async () => {
  const blank = await fetchChangeList();
  expect(await fetchChangeList(blank)).toBe(blank);
  const [{ id }] = await publish([{ title: 'Otvoren most' }]);
  const changed = await fetchChangeList(blank);
  expect(idsOf(changed.changes)).toEqual([id]);
  expect(await fetchChangeList(changed)).toBe(changed);
});

test('an article is found by its id, and a wrong link finds none', async () => {
  const [{ id }] = await publish([{ title: 'Otvoren most' }]);
  expect(await fetchArticle(id)).toMatchObject({ id, title: 'Otvoren most' });
  for (const wrong of ['unknown', '', 'a/b']) expect(await fetchArticle(wrong)).toBeNull();
});

test('the lists follow the real writer, at the promised cost', async () => {
  const ids = idsOf(await publish(series('Vijest', 70)));
  const key = 'category/bih';
  const check = () => {
    checkForNews();
    return vi.waitUntil(() => queryClient.isFetching() === 0, { timeout: 30_000 });
  };

  expect(await readsOf(() => Promise.all([loadList(key), check()]))).toBe(22);
  expect(await readsOf(() => loadMore(key))).toBe(20);
  expect(await readsOf(() => loadList(key))).toBe(0);

  const [fresh] = await publish([{ title: 'Otvoren novi most' }]);
  expect(await readsOf(check)).toBe(1);
  expect(await readsOf(() => showNewStories(key))).toBe(1);

  await removeArticle(ids[0], Date.now());
  await editArticle(ids[5], { isBreaking: true }, Date.now());
  expect(await readsOf(check)).toBe(2);
  expect(usePicks.getState().breaking.id).toBe(ids[5]);
  expect(idsOf(shownRowsOf(stateOf(key)))).toEqual([fresh.id, ...ids.slice(1, 40)]);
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
