import { DAY, HOUR, ingestionReportSchema, MINUTE } from '@vrelo/core';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { currentStack } from '../../../dev/stack/environment';
import { runJob } from '../../../dev/stack/jobs';
import { allOf, dataOf, expectConsistentNews } from '../../test/newsState';
import { countOperations } from '../../test/countOperations';
import { anItem, feedOf, mockPortals } from '../../test/mockPortals';
import { refs } from '../db/refs';
import { setSourceEnabled } from '../sources/storedSources';
import { runUpkeep } from '../upkeep/runUpkeep';
import { ingestFeeds } from './ingestFeeds';
import { NEWS_PER_RUN } from './sourceMemory';

const portals = mockPortals();
const logoOf = async (id) => (await dataOf(refs.sources.doc(id))).logoUrl;

test('the scheduled functions store and keep what the feeds list', async () => {
  for (const id of ['una', 'vrbas']) {
    await portals.addSource(id);
    portals.list(id, [anItem({ story: 'snow', publishedAt: Date.now() - MINUTE })]);
  }
  await runJob(currentStack(), 'ingest');
  await runJob(currentStack(), 'upkeep');
  const articles = await expectConsistentNews(Date.now());
  expect(articles).toMatchObject([{ sourceCount: 2 }, { sourceCount: 2 }]);
});

test('a broken feed harms no other, and the report gives each cause', async () => {
  await portals.addSource('una', ['down', 'page', 'cut', 'good']);
  portals.serve('page', () => '<!doctype html><html><body>Održavanje</body></html>');
  portals.serve('cut', () => feedOf([anItem()]).slice(0, -60));
  portals.list('good', [anItem(), anItem({ url: 'javascript:void(0)' })]);
  await ingestFeeds(NOW);

  expect(ingestionReportSchema.parse(await dataOf(refs.lastIngestion))).toMatchObject({
    startedAt: NOW,
    addedCount: 1,
    feeds: [
      { lastSuccessAt: null, failure: { fault: 'httpStatus', detail: 'HTTP 503' } },
      { failure: { fault: 'htmlPage' } },
      { failure: { fault: 'cutOff' } },
      { lastSuccessAt: NOW, failure: null, itemCount: 1, skippedCount: 1 },
    ],
  });
});

test('a failing feed is tried less often, down to hourly, until it recovers', async () => {
  await portals.addSource('una');
  const triedAt = [];
  for (let minute = 0; minute <= 195; minute += 5) {
    const now = NOW + minute * MINUTE + (minute % 10 ? -3000 : 3000);
    const report = await ingestFeeds(now);
    if (report.feeds[0].checkedAt === now) triedAt.push(minute);
  }
  expect(triedAt).toEqual([0, 5, 15, 35, 75, 135, 195]);
  expect(portals.statusesOf('una')).toHaveLength(7);

  portals.list('una', [anItem()]);
  const report = await ingestFeeds(NOW + 255 * MINUTE);
  expect(report).toMatchObject({ addedCount: 1, feeds: [{ failure: null }] });
});

test('an unchanged feed is not downloaded again, yet the front page ages', async () => {
  await portals.addSource('una');
  portals.list('una', [anItem()]);
  await ingestFeeds(NOW);
  expect((await dataOf(refs.frontPage)).candidates).toHaveLength(1);
  const report = await ingestFeeds(NOW + DAY);

  expect(portals.statusesOf('una')).toEqual([200, 304]);
  expect(report.feeds).toMatchObject([{ itemCount: 1, lastSuccessAt: NOW + DAY }]);
  expect((await dataOf(refs.frontPage)).candidates).toEqual([]);
});

test('a disabled source is not fetched', async () => {
  await portals.addSource('una');
  await setSourceEnabled('una', false, NOW);
  expect((await ingestFeeds(NOW)).feeds).toEqual([]);
  expect(portals.statusesOf('una')).toEqual([]);
});

test('two feeds that word an article differently do not take turns rewriting it', async () => {
  await portals.addSource('una', ['main', 'sport']);
  const item = anItem({ title: 'Naslov s početne' });
  const wordings = { main: item, sport: { ...item, title: 'Naslov iz rubrike' } };
  for (const [path, wording] of Object.entries(wordings)) portals.list(path, [wording]);
  await ingestFeeds(NOW);
  const [{ id, title }] = await allOf(refs.articles);
  expect(title).toBe('Naslov s početne');

  for (const path of ['sport', 'main', 'sport']) {
    portals.list(path, [anItem(), wordings[path]]);
    const { result, writes } = await countOperations(() => ingestFeeds(NOW + HOUR));
    expect(result.addedCount).toBe(1);
    expect(writes).not.toContain(`articles/${id}`);
  }

  portals.list('main', [anItem()]);
  portals.list('sport', [{ ...item, title: 'Ispravljen naslov' }]);
  await ingestFeeds(NOW + HOUR);
  expect((await dataOf(refs.articles.doc(id))).title).toBe('Ispravljen naslov');
});

test('an undated item keeps the time it was first seen, and stays gone once expired', async () => {
  await portals.addSource('una');
  const item = anItem();
  const relistOn = async (day) => {
    portals.list('una', [{ ...item, title: `Izdanje ${day}` }], { isUndated: true });
    await runUpkeep(NOW + day * DAY);
    await ingestFeeds(NOW + day * DAY);
    return allOf(refs.articles);
  };
  await relistOn(0);
  expect(await relistOn(20)).toMatchObject([{ title: 'Izdanje 20', publishedAt: NOW }]);
  expect(await relistOn(91)).toEqual([]);
});

test('an item with a mistyped year is taken once the portal mends it', async () => {
  await portals.addSource('una');
  const item = anItem();
  portals.list('una', [{ ...item, publishedAt: NOW - 365 * DAY }]);
  expect((await ingestFeeds(NOW)).addedCount).toBe(0);
  portals.list('una', [item]);
  expect((await ingestFeeds(NOW + HOUR)).addedCount).toBe(1);
});

test("a source's logo follows its feed's image", async () => {
  await portals.addSource('una');
  const offer = async (logoUrl) => {
    portals.list('una', [anItem()], { logoUrl });
    await ingestFeeds(NOW);
    return logoOf('una');
  };
  const [first, second] = ['1.png', '2.png'].map(portals.urlOf);
  expect(await offer(first)).toBe(first);
  expect(await offer(second)).toBe(second);
});

test("without a feed image, the logo is the portal's icon, looked up once", async () => {
  await portals.addSource('una');
  portals.list('una', [anItem()]);
  portals.serve('una/', () => '<html><head><link rel="icon" href="/znak.png"></head></html>');
  await ingestFeeds(NOW);
  await ingestFeeds(NOW + HOUR);
  expect(await logoOf('una')).toBe(portals.urlOf('znak.png'));
  expect(portals.statusesOf('una/')).toEqual([200]);
});

test('a flood of items is taken over several runs, the newest at once, and none is lost', async () => {
  await portals.addSource('una');
  const items = range(2 * NEWS_PER_RUN + 20).map((age) =>
    anItem({ publishedAt: NOW - age * MINUTE }),
  );
  portals.list('una', items);
  expect(await ingestFeeds(NOW)).toMatchObject({
    addedCount: NEWS_PER_RUN,
    feeds: [{ waitingCount: NEWS_PER_RUN + 20 }],
  });
  expect((await allOf(refs.articles)).map(({ url }) => url)).toContain(items[0].url);

  portals.list('una', items.slice(0, -50));
  expect((await ingestFeeds(NOW)).addedCount).toBe(NEWS_PER_RUN);
  expect(await ingestFeeds(NOW)).toMatchObject({ addedCount: 20, feeds: [{ waitingCount: 0 }] });
  await ingestFeeds(NOW);
  expect(portals.statusesOf('una')).toEqual([200, 200, 200, 304]);
  expect(await allOf(refs.articles)).toHaveLength(items.length);
});
