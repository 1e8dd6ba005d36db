import { ARTICLE_RETENTION, DAY, HOUR, MINUTE } from '@vrelo/core';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { countOperations } from '../../test/countOperations';
import { addSources, aDraft, SOURCE_IDS, wordsFor } from '../../test/drafts';
import {
  allOf,
  dataOf,
  expectConsistentNews,
  storedArticle,
  storedTopic,
} from '../../test/newsState';
import { listBadDocuments } from '../db/badDocuments';
import { db } from '../db/firestore';
import { pack } from '../db/packed';
import { refs } from '../db/refs';
import { editArticle, removeArticle } from '../news/editArticles';
import { renameTopic, takeOutOfTopic } from '../news/editTopics';
import { readFrontPage } from '../news/readNews';
import { ARTICLES_PER_STEP } from '../news/rebuildSteps';
import { readManifest } from '../news/shards/manifest';
import { SHARD_FORMAT } from '../news/shards/row';
import { shardCache } from '../news/shards/ShardCache';
import { storeDrafts } from '../news/storeDrafts';
import { writeNews } from '../news/writeNews';
import { searchNews } from '../search/searchNews';
import { partCache } from '../search/storedIndex';
import { setSourceEnabled } from '../sources/storedSources';
import { continueRebuild, rebuildAll } from './rebuild';
import { runUpkeep } from './runUpkeep';

/** Every title has the word "vijest", so that one search lists all that can be found. */
const report = (story, sourceId, age) =>
  aDraft({ story, sourceId, title: `${wordsFor(story, 8)} vijest`, publishedAt: NOW - age });

const snow = ['una', 'vrbas', 'drina'].map((id, index) => report('snow', id, (3 - index) * MINUTE));
const flood = ['una', 'neretva'].map((id) => report('flood', id, 20 * DAY));
const singles = [HOUR, 2 * DAY, 9 * DAY, 60 * DAY].map((age) => report(age, 'miljacka', age));
const ALL = [...snow, ...flood, ...singles];

const idsOf = (articles) => articles.map(({ id }) => id).sort();
const topicIdOf = async (draft) => (await storedArticle(draft)).topicId;

async function search(query = 'vijest') {
  shardCache.clear();
  partCache.clear();
  return searchNews({ query }, NOW);
}
const foundIds = async () => idsOf((await search()).hits.map(({ article }) => article));

/** By path. */
async function derivedDocuments() {
  const all = await Promise.all(
    ['shards', 'server', 'public', 'wordIndexes'].map((it) => db.collection(it).get()),
  );
  return new Map(all.flatMap(({ docs }) => docs.map((doc) => [doc.ref.path, doc.data()])));
}

async function shardAt(place) {
  return refs.shards.doc((await readManifest(db)).shards.at(place).id);
}

beforeEach(async () => {
  await addSources();
  await storeDrafts(ALL, NOW);
});

describe.each([
  ['no manifest', () => refs.manifest.delete()],
  ['a damaged manifest', () => refs.manifest.update({ gzip: Buffer.from('nije gzip') })],
  ['a manifest of an older format', () => refs.manifest.update({ format: SHARD_FORMAT - 1 })],
  ['an old shard missing', async () => (await shardAt(0)).delete()],
  ["today's shard missing", async () => (await shardAt(-1)).delete()],
  ["today's shard damaged", async () => (await shardAt(-1)).set(pack([{ id: 7 }], SHARD_FORMAT))],
  ['no front page', () => refs.frontPage.delete()],
])('with %s', (_, damage) => {
  test('news is stored, and upkeep brings every article back to search and expires it in time', async () => {
    await damage();
    shardCache.clear();
    const late = report('snow', 'neretva', 0);
    await storeDrafts([late], NOW);
    expect(await storedTopic(await topicIdOf(late))).toMatchObject({ articleCount: 4 });
    expect((await readFrontPage()).sources).toHaveLength(SOURCE_IDS.length);

    await runUpkeep(NOW);
    expect(await foundIds()).toEqual(idsOf([...ALL, late]));
    await expectConsistentNews(NOW);

    await runUpkeep(NOW + ARTICLE_RETENTION);
    expect(await expectConsistentNews(NOW + ARTICLE_RETENTION)).toEqual([]);
  });
});

test('an older copy of everything derived is noticed by the next write', async () => {
  const older = await derivedDocuments();
  await editArticle(singles[0].id, { isBreaking: true }, NOW);
  const { latestChange } = await dataOf(refs.changeList);
  for (const [path, data] of older) await db.doc(path).set(data);

  await writeNews(NOW, () => {});
  await expectConsistentNews(NOW);
  const list = await dataOf(refs.changeList);
  // The gap makes every reader reload.
  expect(list.latestChange).toBeGreaterThan(latestChange);
  expect(list.changes).toEqual([]);
});

test.each([
  ['deleted', (ref) => ref.delete()],
  ['damaged', (ref) => ref.update({ articleCount: 'tri' })],
])(
  'a %s topic is made again under its id, by the next report or by a rebuild',
  async (_, damage) => {
    const [snowId, floodId] = [await topicIdOf(snow[0]), await topicIdOf(flood[0])];
    for (const id of [snowId, floodId]) await damage(refs.topics.doc(id));

    await storeDrafts([report('snow', 'neretva', 0)], NOW);
    expect(await storedTopic(snowId)).toMatchObject({ articleCount: 4 });
    await rebuildAll(NOW);
    expect(await storedTopic(floodId)).toMatchObject({ articleCount: 2 });
    await expectConsistentNews(NOW);
  },
);

test('a damaged topic keeps the name that an editor gave it', async () => {
  const id = await topicIdOf(snow[0]);
  await renameTopic(id, 'Prvi snijeg', NOW);
  await refs.topics.doc(id).update({ status: 'aktivna' });
  await storeDrafts([report('snow', 'neretva', 0)], NOW);
  expect(await storedTopic(id)).toMatchObject({ title: 'Prvi snijeg', status: 'active' });
});

test('deleted articles and topics stop neither the next report nor expiry', async () => {
  await refs.topics.doc(await topicIdOf(flood[0])).delete();
  for (const { id } of [snow[1], flood[0], singles[2]]) await refs.articles.doc(id).delete();

  await storeDrafts([report('snow', 'neretva', 5 * MINUTE)], NOW);
  await runUpkeep(NOW);
  expect(await expectConsistentNews(NOW)).toHaveLength(ALL.length - 2);
  await runUpkeep(NOW + ARTICLE_RETENTION);
  expect([...(await allOf(refs.articles)), ...(await allOf(refs.topics))]).toEqual([]);
});

test('documents that were added by hand under another name are passed over and named', async () => {
  const { revision, ...article } = await storedArticle(snow[0]);
  await refs.articles.doc('copy').set({ ...article, id: 'other' });
  await refs.topics
    .doc('copy')
    .set({ ...(await storedTopic(await topicIdOf(flood[0]))), id: 'other' });

  await runUpkeep(NOW);
  expect(await foundIds()).toEqual(idsOf(ALL));
  const paths = (await listBadDocuments()).map(({ path }) => path);
  expect(paths.sort()).toEqual(['articles/copy', 'topics/copy']);
});

test('a deleted source leaves the front page within the hour', async () => {
  await refs.sources.doc('una').delete();
  await runUpkeep(NOW);
  expect(idsOf((await readFrontPage()).sources)).not.toContain('una');
  await expectConsistentNews(NOW);
});

describe('an article with the category "Sport"', () => {
  const [bad] = snow;
  const others = idsOf(ALL.filter((draft) => draft !== bad));
  beforeEach(() => refs.articles.doc(bad.id).update({ category: 'Sport' }));

  test('is passed over by search, named for editors, and can be removed', async () => {
    expect(await foundIds()).toEqual(others);
    expect(await listBadDocuments()).toMatchObject([
      { path: `articles/${bad.id}`, problem: expect.stringContaining('category') },
    ]);

    await removeArticle(bad.id, NOW);
    await storeDrafts([bad], NOW);
    expect(idsOf(await expectConsistentNews(NOW))).toEqual(others);
    expect(await listBadDocuments()).toEqual([]);
  });

  test('starts no rebuild each hour, and comes back once it is mended', async () => {
    await rebuildAll(NOW);
    await runUpkeep(NOW);
    expect((await countOperations(() => runUpkeep(NOW))).writes).toEqual([]);

    await refs.articles.doc(bad.id).update({ category: 'bih' });
    await runUpkeep(NOW);
    expect(await foundIds()).toEqual(idsOf(ALL));
    await expectConsistentNews(NOW);
  });
});

test("editors' choices outlast the loss of everything derived", async () => {
  const id = await topicIdOf(snow[0]);
  await renameTopic(id, 'Zimska služba', NOW);
  await takeOutOfTopic(id, snow[2].id, NOW);
  for (const path of (await derivedDocuments()).keys()) await db.doc(path).delete();

  await storeDrafts([report('snow', 'neretva', 0)], NOW);
  expect(await topicIdOf(snow[2])).toBeNull();
  expect((await search('zimska')).topics).toMatchObject([
    { topic: { id, title: 'Zimska služba' } },
  ]);
});

test('a rebuild brings the newest back first, stops at its deadline, and goes on from there', async () => {
  const backlog = range(2 * ARTICLES_PER_STEP).map((it) =>
    aDraft({ publishedAt: NOW - 30 * DAY - (it % 3) }),
  );
  await storeDrafts(backlog, NOW);
  await refs.manifest.delete();
  const searchForOldest = () => searchNews({ query: wordsFor(60 * DAY, 3), exact: true }, NOW);
  expect(await search()).toMatchObject({ hits: [], isRebuilding: true });

  const deadline = Date.now() + DAY;
  const onProgress = () => vi.setSystemTime(deadline);
  await continueRebuild(NOW, { deadline, onProgress }).finally(() => vi.useRealTimers());
  expect(await foundIds()).toEqual(idsOf(ALL.slice(0, -1)));
  expect(await searchForOldest()).toMatchObject({ hits: [], isRebuilding: true });

  const { reads } = await countOperations(() => continueRebuild(NOW));
  expect(reads).toBeLessThan(50);
  expect(await foundIds()).toEqual(idsOf(ALL));
  expect((await searchForOldest()).hits).toHaveLength(1);
  expect(await search('xqzw')).toEqual({ topics: [], hits: [], next: null });
});

test('whatever happens to derived documents, upkeep ends with the same search and front page', async () => {
  await runUpkeep(NOW);
  const older = await derivedDocuments();
  await storeDrafts([report('snow', 'neretva', 0), report('rain', 'una', 5 * DAY)], NOW);
  await renameTopic(await topicIdOf(flood[0]), 'Vijest o poplavi', NOW);
  await editArticle(singles[0].id, { isTop: true, category: 'sport' }, NOW);
  await removeArticle(singles[2].id, NOW);
  await setSourceEnabled('drina', false, NOW);
  await runUpkeep(NOW);

  const seenByReaders = async () => {
    const { sources, candidates } = await readFrontPage();
    return { sources, candidates, found: await search() };
  };
  const expected = await seenByReaders();
  const DAMAGE = {
    delete: (ref) => ref.delete(),
    empty: (ref) => ref.set({}),
    garble: (ref) => ref.set({ gzip: Buffer.from('x'), json: '{"sources":' }, { merge: true }),
    outdate: (ref) => ref.set({ format: 0 }, { merge: true }),
    restore: (ref) => (older.has(ref.path) ? ref.set(older.get(ref.path)) : ref.delete()),
    spare: () => {},
  };
  const kinds = fc.constantFrom('spare', 'spare', 'restore', ...Object.keys(DAMAGE));

  await fc.assert(
    fc.asyncProperty(fc.infiniteStream(kinds), fc.boolean(), async (damages, isCold) => {
      for (const path of new Set([...(await derivedDocuments()).keys(), ...older.keys()])) {
        await DAMAGE[damages.next().value](db.doc(path));
      }
      if (isCold) shardCache.clear();
      await searchNews({ query: 'vijest' }, NOW);

      await runUpkeep(NOW);
      expect(await seenByReaders()).toEqual(expected);
      await expectConsistentNews(NOW);
    }),
    { numRuns: 15, endOnFailure: true },
  );
});
