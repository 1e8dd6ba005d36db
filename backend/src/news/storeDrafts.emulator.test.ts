import { ARTICLE_RETENTION, DAY, HOUR, MINUTE } from '@vrelo/core';
import { beforeEach, expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { allOf, dataOf, expectConsistentNews, storedArticle } from '../../test/newsState';
import { countOperations } from '../../test/countOperations';
import { addSources, aDraft, SOURCE_IDS, wordsFor } from '../../test/drafts';
import { refs } from '../db/refs';
import { takeOutOfTopic } from './editTopics';
import { editArticle, removeArticle } from './editArticles';
import { SHARD_MAX_BYTES } from './shards/packShard';
import { SHARD_FORMAT } from './shards/row';
import { storeDrafts } from './storeDrafts';

const snow = (sourceId, fields) => aDraft({ story: 'snow', sourceId, ...fields });

beforeEach(() => addSources());

test('a draft becomes an article, a candidate and a change', async () => {
  const draft = aDraft({ publishedAt: NOW - 3 * HOUR });
  expect(await storeDrafts([draft, draft], NOW)).toMatchObject({ addedCount: 1, revisedCount: 0 });

  const alone = { topicId: null, sourceCount: 1, isBreaking: false, isTop: false };
  expect(await expectConsistentNews(NOW)).toEqual([
    {
      ...draft,
      ...alone,
      eventId: draft.id,
      eventSourceIds: ['miljacka'],
      importance: 12,
      revision: 1,
      ingestedAt: NOW,
    },
  ]);
  expect((await dataOf(refs.changeList)).changes).toMatchObject([{ id: draft.id, kind: 'added' }]);
});

test('storing the same drafts again writes nothing', async () => {
  const drafts = [snow('una'), snow('vrbas'), aDraft({ publishedAt: NOW - 40 * DAY })];
  await storeDrafts(drafts, NOW);
  expect((await countOperations(() => storeDrafts(drafts, NOW + HOUR))).writes).toEqual([]);
});

test.each([HOUR, 30 * DAY])(
  "seen again %i ms later, an article gets new text and keeps its time and an editor's choices",
  async (delay) => {
    const draft = aDraft();
    await storeDrafts([draft], NOW);
    await editArticle(draft.id, { isTop: true, category: 'crime' }, NOW);

    const later = NOW + delay;
    const content = { title: 'Ispravljen naslov', imageUrl: 'https://miljacka.example/a.jpg' };
    const receipt = await storeDrafts([{ ...draft, ...content, publishedAt: later }], later);

    expect(receipt).toMatchObject({ addedCount: 0, revisedCount: 1 });
    expect(await expectConsistentNews(later)).toMatchObject([
      { ...content, isTop: true, category: 'crime', publishedAt: NOW, ingestedAt: NOW },
    ]);
  },
);

test('a poorer copy erases nothing, and another source cannot reword an article', async () => {
  const draft = aDraft({ imageUrl: 'https://miljacka.example/a.jpg' });
  await storeDrafts([draft], NOW);
  await storeDrafts([{ ...draft, imageUrl: null, summary: '' }], NOW);
  await storeDrafts([{ ...draft, sourceId: 'una', title: 'Tuđi naslov' }], NOW);
  expect(await storedArticle(draft)).toMatchObject(draft);
});

test('a removed article stays removed, and one past retention is never stored', async () => {
  const draft = aDraft();
  await storeDrafts([draft, aDraft({ publishedAt: NOW - ARTICLE_RETENTION })], NOW);
  await removeArticle(draft.id, NOW);
  await storeDrafts([{ ...draft, title: 'Opet', publishedAt: NOW + 9 * DAY }], NOW + 9 * DAY);

  expect(await expectConsistentNews(NOW + 9 * DAY)).toEqual([]);
  const { changes } = await dataOf(refs.changeList);
  expect(changes.map(({ kind }) => kind)).toEqual(['added', 'removed']);
});

test('a new source rewrites no earlier member, and each is announced only as it joins', async () => {
  const drafts = SOURCE_IDS.map((id, index) =>
    snow(id, { publishedAt: NOW - (5 - index) * MINUTE }),
  );
  const { writes } = await countOperations(async () => {
    for (const draft of drafts) await storeDrafts([draft], NOW);
  });

  expect(await allOf(refs.topics)).toMatchObject([{ articleCount: 5, status: 'active' }]);
  expect(writes.filter((path) => path.startsWith('articles'))).toHaveLength(5 + 1);
  expect(await storedArticle(drafts[4])).toMatchObject({ sourceCount: 5, importance: 30 });
  await expectConsistentNews(NOW);
  const { changes } = await dataOf(refs.changeList);
  expect(changes.filter(({ kind }) => kind !== 'added')).toMatchObject([{ id: drafts[0].id }]);
  expect(changes.map(({ eventSourceIds }) => eventSourceIds.length)).toEqual([1, 2, 2, 3, 4, 5]);
});

test("a source's second article on a topic rewrites no other member", async () => {
  await storeDrafts([snow('una'), snow('vrbas')], NOW);
  const second = snow('una', { publishedAt: NOW + 1 });
  const { writes } = await countOperations(() => storeDrafts([second], NOW));
  expect(writes.filter((path) => path.startsWith('articles'))).toEqual([`articles/${second.id}`]);
  expect(await allOf(refs.topics)).toMatchObject([{ articleCount: 3 }]);
});

test('an article that an editor took out of its topic is not linked back', async () => {
  const stray = snow('drina');
  await storeDrafts([snow('una'), snow('vrbas'), stray], NOW);
  await takeOutOfTopic((await storedArticle(stray)).topicId, stray.id, NOW);
  await editArticle(stray.id, { isTop: true }, NOW);
  await storeDrafts([snow('neretva'), stray], NOW);

  expect(await storedArticle(stray)).toMatchObject({ topicId: null });
  expect(await allOf(refs.topics)).toMatchObject([{ sourceIds: ['neretva', 'una', 'vrbas'] }]);
});

test('a late arrival links with a stored article across an old midnight', async () => {
  const midnight = Date.parse('2026-12-20T00:00:00Z');
  await storeDrafts([snow('una', { publishedAt: midnight - 30 * MINUTE })], NOW);
  await storeDrafts([snow('vrbas', { publishedAt: midnight + 30 * MINUTE })], NOW);
  expect(await expectConsistentNews(NOW)).toMatchObject([{ sourceCount: 2 }, { sourceCount: 2 }]);
});

test("followers are told of a source's later news, but not of its first import, however long", async () => {
  await storeDrafts([snow('una'), snow('vrbas')], NOW);
  const backlog = Array.from({ length: 250 }, () => aDraft({ publishedAt: NOW - HOUR }));
  const [first, later] = [snow('miljacka'), snow('miljacka')];

  await storeDrafts([first, ...backlog], NOW);
  await storeDrafts([later, aDraft()], NOW);

  expect(await allOf(refs.topics)).toMatchObject([{ articleCount: 4 }]);
  expect(await allOf(refs.topicQueues)).toEqual([
    { arrivals: [{ articleId: later.id, arrivedAt: NOW }], dueAt: NOW, judgedAt: null },
  ]);
});

test('overlapping writers double nothing and lose nothing', async () => {
  const [a, b, c] = ['una', 'vrbas', 'drina'].map((id) => snow(id));
  const batches = [
    [a, b],
    [b, c],
    [c, a],
  ];
  const receipts = await Promise.all(batches.map((drafts) => storeDrafts(drafts, NOW)));

  expect(receipts.map(({ addedCount }) => addedCount).sort()).toEqual([0, 1, 2]);
  expect(await expectConsistentNews(NOW)).toHaveLength(3);
  expect(await allOf(refs.topics)).toMatchObject([{ articleCount: 3 }]);
});

test('a busy day splits into small shards, and its public documents stay short', async () => {
  const drafts = Array.from({ length: 2000 }, (_, index) =>
    aDraft({
      sourceId: SOURCE_IDS[index % 5],
      title: wordsFor(index, 30),
      summary: wordsFor(-index - 1, 55),
      publishedAt: NOW - Math.floor(index / 4) * MINUTE,
    }),
  );
  await storeDrafts(
    drafts.filter((_, index) => index % 10 > 0),
    NOW,
  );
  expect(await storeDrafts(drafts, NOW)).toMatchObject({ addedCount: 200, revisedCount: 0 });

  expect(await expectConsistentNews(NOW)).toHaveLength(2000);
  const sizes = (await allOf(refs.shards)).map(({ gzip }) => gzip.length);
  expect(sizes.length).toBeGreaterThan(2);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(SHARD_MAX_BYTES);
  const bytesOf = async (ref) => Buffer.byteLength(JSON.stringify((await ref.get()).data()));
  expect((await dataOf(refs.changeList)).changes.length).toBeGreaterThan(90);
  expect(await bytesOf(refs.changeList)).toBeLessThan(14_500);
  expect(await bytesOf(refs.frontPage)).toBeLessThan(41_500);
  expect((await dataOf(refs.frontPage)).candidates.length).toBeLessThan(40);
});

test('a manifest in a later format is refused, not overwritten', async () => {
  await storeDrafts([aDraft()], NOW);
  await refs.manifest.update({ format: SHARD_FORMAT + 1 });
  await expect(storeDrafts([aDraft()], NOW)).rejects.toThrow(/format/);
  expect(await allOf(refs.articles)).toHaveLength(1);
});
