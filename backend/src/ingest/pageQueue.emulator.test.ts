import { HOUR, MINUTE } from '@vrelo/core';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { sitemapXml } from '../../../dev/portals/feedXml';
import { currentStack } from '../../../dev/stack/environment';
import { runJob } from '../../../dev/stack/jobs';
import { anItem, mockPortals } from '../../test/mockPortals';
import { allOf, dataOf, expectConsistentNews } from '../../test/newsState';
import { refs } from '../db/refs';
import { PAGES_PER_PORTAL } from '../feeds/pages/articlePages';
import { ingestFeeds } from './ingestFeeds';
import { completeFromPages } from './pageQueue';
import { deleteMemory } from './sourceMemory';

const portals = mockPortals();
const { urlOf } = portals;
const PAGE =
  '<meta property="og:description" content="Sa stranice."><meta property="og:image" content="/slika.jpg">';

beforeEach(async () => {
  await portals.addSource('una');
  portals.serve('robots.txt', () => '');
});

function anItemWithPage(path, fields) {
  portals.serve(path, () => PAGE);
  return anItem({ url: urlOf(path), ...fields });
}

async function run(now) {
  await ingestFeeds(now);
  await completeFromPages(now);
  return allOf(refs.articles);
}

test("the scheduled function stores a sitemap's article first, and then completes it", async () => {
  const item = anItem({ url: urlOf('most'), publishedAt: Date.now() - MINUTE });
  let storedMeanwhile;
  portals.serve('una', () => sitemapXml({ title: 'Una' }, [item]));
  portals.serve('most', async () => {
    storedMeanwhile = await allOf(refs.articles);
    return PAGE;
  });
  await runJob(currentStack(), 'ingest');

  expect(storedMeanwhile).toMatchObject([{ title: item.title, summary: '' }]);
  expect(await expectConsistentNews(Date.now())).toMatchObject([
    { summary: 'Sa stranice.', imageUrl: urlOf('slika.jpg') },
  ]);
});

test('a page is read once, only fills gaps, and what it gave outlasts a revision', async () => {
  const item = anItemWithPage('most', { description: 'Iz feeda.' });
  portals.list('una', [item]);
  await run(NOW);
  await deleteMemory('una');
  portals.list('una', [{ ...item, title: 'Ispravljen naslov' }]);

  expect(await run(NOW + HOUR)).toMatchObject([
    { title: 'Ispravljen naslov', summary: 'Iz feeda.', imageUrl: urlOf('slika.jpg') },
  ]);
  expect(portals.statusesOf('most')).toEqual([200]);
});

test('no page is wanted for a whole article, or from a site that did not serve the feed', async () => {
  const whole = anItemWithPage('most', { extras: ['<enclosure url="/a.jpg"/>'] });
  portals.list('una', [whole, anItem({ description: '' })]);
  await ingestFeeds(NOW);
  expect(await dataOf(refs.pageQueue)).toBeUndefined();
});

test("pages beyond a run's limit, or a portal's Retry-After, wait for a later run", async () => {
  const items = range(PAGES_PER_PORTAL + 2).map((age) =>
    anItemWithPage(`clanak-${age}`, { publishedAt: NOW - age * MINUTE }),
  );
  portals.list('una', items);
  const bareAfterRun = async (now) =>
    (await run(now))
      .filter((it) => !it.imageUrl)
      .map((it) => it.url)
      .sort();
  const oldest = items.slice(-2).map(({ url }) => url);
  expect(await bareAfterRun(NOW)).toEqual(oldest);

  portals.serve('robots.txt', (response) => void response.setHeader('retry-after', '3600'));
  await run(NOW + 5 * MINUTE);
  portals.serve('robots.txt', () => '');
  expect(await bareAfterRun(NOW + HOUR)).toEqual(oldest);
  expect(await bareAfterRun(NOW + 2 * HOUR)).toEqual([]);
});

test('a damaged queue is started again', async () => {
  await refs.pageQueue.set({ gzip: 'ništa' });
  portals.list('una', [anItemWithPage('most')]);
  expect(await run(NOW)).toMatchObject([{ imageUrl: urlOf('slika.jpg') }]);
});
