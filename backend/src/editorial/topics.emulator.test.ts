import {
  changeTopicContract,
  DAY,
  HOUR,
  listTopicsContract,
  MINUTE,
  PATHS,
  searchContract,
} from '@vrelo/core';
import { expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { currentStack } from '../../../dev/stack/environment';
import { runJob } from '../../../dev/stack/jobs';
import { zoneAt } from '../../../dev/test/zoneAt';
import { allOf, expectConsistentNews, storedArticle, storedTopic } from '../../test/newsState';
import { anEditor, nobody } from '../../test/callers';
import { addSources, aDraft } from '../../test/drafts';
import { anItem, mockPortals } from '../../test/mockPortals';
import { MissingError } from '../news/stored';
import { storeDrafts } from '../news/storeDrafts';
import { writeNews } from '../news/writeNews';
import { db } from '../db/firestore';
import { refs } from '../db/refs';
import { ingestFeeds } from '../ingest/ingestFeeds';
import { addDevices } from '../push/test/devices';
import { runUpkeep } from '../upkeep/runUpkeep';
import {
  addToTopic,
  createTopic,
  mergeTopics,
  renameTopic,
  takeOutOfTopic,
} from '../news/editTopics';
import { topicPage } from './topicPage';

const portals = mockPortals();
const idsOf = (things) => things.map(({ id }) => id);

/** A topic of one article for each entry, which holds that article's fields. */
async function topicsOf(fieldsById, now = NOW) {
  const drafts = Object.values(fieldsById).map((fields) => aDraft({ publishedAt: now, ...fields }));
  await storeDrafts(drafts, now);
  await writeNews(now, async ({ articles, topics }) => {
    for (const [index, topicId] of Object.keys(fieldsById).entries()) {
      topics.create(topicId, topicId);
      await articles.update(drafts[index].id, { topicId });
    }
  });
  return drafts;
}

test("an editor's topic is made, grown, renamed and taken from, and ingestion leaves it so", async () => {
  const items = [1, 2, 3].map((age) => anItem({ publishedAt: Date.now() - age * HOUR }));
  await portals.addSource('una');
  portals.list('una', items);
  await ingestFeeds(Date.now());
  const [first, second, stray] = await allOf(refs.articles);
  const editor = await anEditor();
  const change = (request) => editor.call(changeTopicContract, request);

  const { topicId: id } = await change({
    action: 'create',
    title: 'Poplave',
    articleIds: [first.id, first.id],
  });
  await change({ action: 'add', id, articleIds: idsOf([first, second, stray]) });
  await change({ action: 'rename', id, title: '  Budžet\n za 2027. ' });
  await change({ action: 'takeOut', id, articleId: stray.id });
  const topic = { id, title: 'Budžet za 2027.', articleCount: 2 };
  expect((await nobody.call(searchContract, { query: 'budzet' })).topics).toMatchObject([
    { topic },
  ]);

  portals.list(
    'una',
    items.map((item) => ({ ...item, title: `${item.title} danas` })),
  );
  await ingestFeeds(Date.now());
  expect((await editor.call(listTopicsContract)).topics).toMatchObject([topic]);
  expect(await storedArticle(stray)).toMatchObject({ topicId: null });
  await expect(change({ action: 'merge', id, intoId: 'gone' })).rejects.toMatchObject({
    details: { reason: 'topicGone' },
  });
  await expectConsistentNews(Date.now());
});

test('followers hear of what an editor adds and of what ingestion links, but not of a merge', async () => {
  const now = Date.now();
  for (const id of ['una', 'vrbas', 'drina']) await portals.addSource(id);
  const snow = () => anItem({ story: 'snow', publishedAt: now - MINUTE });
  portals.list('una', [snow()]);
  portals.list('vrbas', [snow()]);
  portals.list('drina', [anItem({ publishedAt: now - MINUTE })]);
  await ingestFeeds(now);
  const [linked] = await allOf(refs.topics);
  const fromUna = { sourceId: 'una', publishedAt: now };
  await topicsOf({ budget: fromUna, floods: fromUna, rain: fromUna }, now);
  const sequel = aDraft(fromUna);
  await storeDrafts([sequel], now);
  await addDevices(
    1,
    { topicIds: [linked.id, 'budget', 'floods'], timezone: zoneAt(12) },
    now - HOUR,
  );
  const editor = await anEditor();

  await editor.call(changeTopicContract, { action: 'merge', id: 'rain', intoId: 'floods' });
  await editor.call(changeTopicContract, { action: 'add', id: 'budget', articleIds: [sequel.id] });
  portals.list('drina', [snow()]);
  await runJob(currentStack(), 'ingest');

  expect(await allOf(db.collection(PATHS.pushes).orderBy('sentAt'))).toMatchObject([
    { kind: 'topic', text: 'budget', articleId: sequel.id, recipients: 1 },
    { kind: 'topic', text: linked.title, recipients: 1 },
  ]);
});

test('merges form a chain, and a merged topic can be neither target, merged again nor renamed', async () => {
  await topicsOf({ a: {}, b: {}, c: {} });
  await mergeTopics('a', 'b', NOW);
  await mergeTopics('b', 'c', NOW);
  await mergeTopics('c', 'c', NOW);

  await expect(mergeTopics('c', 'a', NOW)).rejects.toThrow(MissingError);
  await expect(mergeTopics('a', 'c', NOW)).rejects.toThrow(MissingError);
  await expect(renameTopic('b', 'Novo', NOW)).rejects.toThrow(MissingError);
  expect(await allOf(refs.topics)).toMatchObject([
    { mergedInto: 'b' },
    { mergedInto: 'c' },
    { mergedInto: null, articleCount: 3 },
  ]);
});

test('of two editors who merge the same topics in opposite directions, one is refused', async () => {
  await topicsOf({ a: {}, b: {} });
  const outcomes = await Promise.allSettled([
    mergeTopics('a', 'b', NOW),
    mergeTopics('b', 'a', NOW),
  ]);

  expect(outcomes.flatMap(({ reason }) => reason ?? [])).toEqual([expect.any(MissingError)]);
  expect((await topicPage({})).topics).toMatchObject([{ articleCount: 2 }]);
  await expectConsistentNews(NOW);
});

test('a topic whose every article is chosen for another is merged into it, which is no news', async () => {
  const [only] = await topicsOf({ old: {} });
  const single = aDraft();
  await storeDrafts([single], NOW);
  await createTopic({ id: 'new', title: 'Nova' }, [only.id, single.id], NOW);

  expect(await storedTopic('old')).toMatchObject({ mergedInto: 'new' });
  expect(await allOf(refs.topicQueues)).toMatchObject([{ arrivals: [{ articleId: single.id }] }]);

  await takeOutOfTopic('old', only.id, NOW);
  expect(await storedArticle(only)).toMatchObject({ topicId: 'new' });
});

test('an archived topic is revived by a recent article, not by an old one', async () => {
  await addSources();
  await topicsOf({ budget: { publishedAt: NOW - 9 * DAY } });
  const [old, recent] = [8, 1].map((age) => aDraft({ publishedAt: NOW - age * DAY }));
  await storeDrafts([old, recent], NOW);
  await runUpkeep(NOW);

  await addToTopic('budget', [old.id], NOW);
  expect(await storedTopic('budget')).toMatchObject({ status: 'archived', articleCount: 2 });
  await addToTopic('budget', [recent.id], NOW);
  await runUpkeep(NOW);
  expect(await storedTopic('budget')).toMatchObject({ status: 'active', articleCount: 3 });
});

test('topics are listed and found in the same order, by their title or by an article', async () => {
  const bridges = Array.from({ length: 45 }, (_, index) => [
    `t${index + 10}`,
    { title: `Most broj ${index}`, publishedAt: NOW - (index % 2) * 8 * DAY },
  ]);
  await topicsOf({ ...Object.fromEntries(bridges), merged: { title: 'Stari most' }, named: {} });
  await mergeTopics('merged', 't10', NOW);
  await renameTopic('named', 'Obnova mostova', NOW);
  await runUpkeep(NOW);
  const everyPage = async (filter) => {
    const { topics, next } = await topicPage(filter);
    return [idsOf(topics), ...(next ? await everyPage({ ...filter, after: next }) : [])];
  };

  for (const [filter, sizes] of [
    [{}, [20, 20, 6]],
    [{ status: 'active' }, [20, 4]],
    [{ status: 'archived' }, [20, 2]],
    [{ sort: 'size' }, [20, 20, 6]],
    [{ sort: 'size', status: 'active' }, [20, 4]],
  ]) {
    const listed = await everyPage(filter);
    expect(listed.map((page) => page.length)).toEqual(sizes);
    expect(await everyPage({ ...filter, query: 'мост' })).toEqual(listed);
  }
  expect((await topicPage({ sort: 'size' })).topics[0]).toMatchObject({
    id: 't10',
    articleCount: 2,
  });
  expect(await everyPage({ query: 'obnovi' })).toEqual([['named']]);
  expect(await everyPage({ query: 'stari most' })).toEqual([['t10']]);
});
