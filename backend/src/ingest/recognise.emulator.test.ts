import { DAY, HOUR, MINUTE } from '@vrelo/core';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { FieldValue } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { clearStack } from '../../../dev/stack/clearStack';
import { countOperations } from '../../test/countOperations';
import { anItem, mockPortals } from '../../test/mockPortals';
import { allOf, expectConsistentNews } from '../../test/newsState';
import { refs } from '../db/refs';
import { articleIdOf } from '../feeds/url/articleId';
import { removeArticle } from '../news/editArticles';
import { runUpkeep } from '../upkeep/runUpkeep';
import { ingestFeeds } from './ingestFeeds';
import { deleteMemory } from './sourceMemory';

const portals = mockPortals();
const idOf = ({ url }) => articleIdOf(new URL(url));
const onDomain = (domain) => (item) => ({
  ...item,
  url: item.url.replace(/\/\/[^/]+/, `//${domain}`),
});

async function ingest(items, { now = NOW, isUndated } = {}) {
  portals.list('una', items, { isUndated });
  await ingestFeeds(now);
  return sortBy(await allOf(refs.articles.where('sourceId', '==', 'una')), ['id']);
}

/** Each of `items` as it is now, under the id that it got when it was `first` listed. */
const storedAs = (first, items) =>
  sortBy(
    items.map(({ url, title }, index) => ({ id: idOf(first[index]), url, title })),
    ['id'],
  );

test('however a portal changes links, titles and times, each article stays one and a removed one stays out', async () => {
  const changes = {
    domain: (step) => (item) => ({
      ...onDomain(`novo${step}.example`)(item),
      guid: item.guid.replace(/\/\/[^/]+/, `//novo${step}.example`),
    }),
    permalinks: (step) => (item, index) => ({
      ...item,
      url: new URL(`/${step}/clanak-${index}`, item.url).href,
    }),
    rewritten: (step) => (item) => ({
      ...item,
      url: `${item.url}-${step}`,
      title: anItem().title,
      publishedAt: item.publishedAt + MINUTE,
    }),
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(changes)), fc.boolean()), {
    minLength: 3,
    maxLength: 4,
  });
  const holds = async (plan) => {
    await clearStack();
    await portals.addSource('una');
    const first = range(3).map((post) =>
      anItem({ guid: `https://portal.example/?p=${post}`, publishedAt: NOW - HOUR }),
    );
    await ingest(first);
    await removeArticle(idOf(first[2]), NOW);
    let items = first;
    for (const [step, [change, isMemoryLost]] of plan.entries()) {
      if (isMemoryLost) await deleteMemory('una');
      items = items.map(changes[change](step));
      expect(await ingest(items)).toMatchObject(storedAs(first, items.slice(0, 2)));
    }
  };
  await fc.assert(fc.asyncProperty(steps, holds), { numRuns: 4, endOnFailure: true });
});

test('a new domain pushes nothing, and an article can be retitled after it', async () => {
  for (const id of ['una', 'vrbas']) await portals.addSource(id);
  const first = [anItem({ story: 'bridge' })];
  portals.list('vrbas', [anItem({ story: 'bridge' })]);
  expect((await ingest(first))[0].topicId).not.toBeNull();

  const moved = first.map(onDomain('novo.example'));
  const { result, writes } = await countOperations(() => ingest(moved));
  expect(result).toMatchObject(storedAs(first, moved));
  expect(writes.filter((path) => path.startsWith('topicQueues'))).toEqual([]);

  const retitled = [{ ...moved[0], title: 'Ispravljen naslov' }];
  expect(await ingest(retitled)).toMatchObject(storedAs(first, retitled));
  await expectConsistentNews(NOW);
});

test("release 1.0's articles are followed to a new domain, and its removed ones stay out", async () => {
  await portals.addSource('una');
  const first = range(2).map(() => anItem({ publishedAt: NOW - HOUR }));
  await ingest(first);
  await removeArticle(idOf(first[1]), NOW);
  await refs.tombstones.doc(idOf(first[1])).set({ buriedAt: NOW });
  await refs.articles.doc(idOf(first[0])).update({ aliases: FieldValue.delete(), revision: 0 });
  await refs.manifest.delete();
  await runUpkeep(NOW);

  const moved = first.map(onDomain('novo.example'));
  expect(await ingest(moved)).toMatchObject(storedAs(first, moved.slice(0, 1)));
});

test.each([
  ['has no dates', 'novo.example', {}, true],
  ['dates its items ahead', 'novo.example', { publishedAt: NOW + HOUR }, false],
  ['only gains "www."', 'www.portal.example', {}, false],
])('a feed that %s is followed to %s', async (_, domain, fields, isUndated) => {
  await portals.addSource('una');
  const first = [anItem(fields)];
  await ingest(first, { isUndated });
  const moved = first.map(onDomain(domain));
  expect(await ingest(moved, { isUndated, now: NOW + 2 * HOUR })).toMatchObject(
    storedAs(first, moved),
  );
});

test.each([
  ['that all items share', () => 'https://portal.example/?p=0'],
  ['that is the place in the feed', (index) => String(index + 1)],
])('a guid %s loses no article', async (_, guidAt) => {
  await portals.addSource('una');
  const listed = () => range(2).map((index) => anItem({ guid: guidAt(index) }));
  await ingest(listed());
  expect(await ingest(listed())).toHaveLength(4);
});

test('a post that has left the feed is known when it returns with a new slug and time', async () => {
  await portals.addSource('una');
  const post = anItem({ guid: 'https://portal.example/?p=41', publishedAt: NOW - 9 * DAY });
  await ingest([post]);
  await ingest([]);
  const returned = [anItem({ guid: post.guid })];
  expect(await ingest(returned)).toMatchObject(storedAs([post], returned));
});
