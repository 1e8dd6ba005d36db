import { changeSourceContract, DAY, HOUR, MINUTE, searchContract, SOURCE_LIMIT } from '@vrelo/core';
import { expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { allOf, dataOf, expectConsistentNews } from '../../test/newsState';
import { anEditor, nobody } from '../../test/callers';
import { addSources } from '../../test/drafts';
import { anItem, feedOf, mockPortals } from '../../test/mockPortals';
import { refs } from '../db/refs';
import { ingestFeeds } from '../ingest/ingestFeeds';
import { applySourceChange } from './changeSource';

const portals = mockPortals();
const { urlOf } = portals;

const detailsOf = (fields = {}) => ({
  name: 'Una',
  homeUrl: urlOf('una/'),
  logoUrl: null,
  feeds: [{ url: urlOf('una'), section: null }],
  ...fields,
});
const add = (fields) => applySourceChange({ action: 'add', details: detailsOf(fields) }, NOW);
const editUna = (fields) =>
  applySourceChange({ action: 'edit', id: 'una', details: detailsOf(fields) }, NOW);
const shownLogo = async () => (await dataOf(refs.frontPage)).sources[0].logoUrl;

test('a source typed in a hurry is read, and leaves Home and Search for as long as it is disabled', async () => {
  const editor = await anEditor();
  const change = (request) => editor.call(changeSourceContract, request);
  const feeds = [{ url: ` ${urlOf('una').replace('http', 'HTTP')}#rss\n`, section: ' Sport ' }];
  const { sourceId: id } = await change({
    action: 'add',
    details: detailsOf({ name: ' Una  press ', logoUrl: '', feeds }),
  });
  portals.list('una', [anItem({ title: 'Derbi bez golova', publishedAt: Date.now() - MINUTE })]);
  await ingestFeeds(Date.now());
  const shownCounts = async () => {
    const { sources, candidates } = await dataOf(refs.frontPage);
    const { hits } = await nobody.call(searchContract, { query: 'derbi' });
    return [sources.length, candidates.length, hits.length];
  };
  expect(await allOf(refs.sources)).toMatchObject([{ id, name: 'Una press' }]);
  expect(await allOf(refs.articles)).toMatchObject([{ sourceId: id, category: 'sport' }]);

  await change({ action: 'disable', id });
  expect(await shownCounts()).toEqual([0, 0, 0]);
  await change({ action: 'edit', id, details: detailsOf() });
  await ingestFeeds(Date.now());
  expect(await shownCounts()).toEqual([0, 0, 0]);
  expect(portals.statusesOf('una')).toEqual([200]);

  await change({ action: 'enable', id });
  expect(await shownCounts()).toEqual([1, 1, 1]);
  await expect(change({ action: 'edit', id: 'gone', details: detailsOf() })).rejects.toMatchObject({
    details: { reason: 'sourceGone' },
  });
  await expectConsistentNews(Date.now());
});

test('edited feeds are read from the next run, and the section map is kept', async () => {
  await portals.addSource('una');
  await refs.sourceSetups.doc('una').update({ sectionMap: { globus: 'world' } });
  await ingestFeeds(NOW);
  portals.list('moved', [anItem()]);
  await editUna({ feeds: [{ url: urlOf('moved'), section: 'globus' }] });

  const report = await ingestFeeds(NOW);
  expect(report.feeds).toMatchObject([{ url: urlOf('moved'), failure: null }]);
  expect(await allOf(refs.articles)).toMatchObject([{ category: 'world' }]);
});

test.each(['chosen.png', 'found.png', 'favicon.ico'])(
  "an editor's logo %s outlasts ingestion, until the editor clears it",
  async (path) => {
    await portals.addSource('una');
    portals.list('una', [anItem()], { logoUrl: urlOf('found.png') });
    await ingestFeeds(NOW);
    await editUna({ logoUrl: urlOf(path) });
    portals.list('una', [anItem()], { logoUrl: urlOf('newer.png') });
    await ingestFeeds(NOW + HOUR);
    expect(await shownLogo()).toBe(urlOf(path));

    await editUna({ logoUrl: null });
    expect(await shownLogo()).toBe(urlOf('newer.png'));
  },
);

test('a logo that is chosen while the feed is being read stays', async () => {
  await portals.addSource('una');
  portals.serve('una', async () => {
    await editUna({ logoUrl: urlOf('chosen.png') });
    return feedOf([anItem()], { logoUrl: urlOf('found.png') });
  });
  await ingestFeeds(NOW);
  expect(await shownLogo()).toBe(urlOf('chosen.png'));
});

test("a source that moves gets its new home page's icon", async () => {
  await portals.addSource('una');
  portals.list('una', [anItem()]);
  for (const home of ['una', 'new'])
    portals.serve(`${home}/`, () => `<link rel="icon" href="/${home}.png">`);
  await ingestFeeds(NOW);
  await editUna({ homeUrl: urlOf('new/') });

  expect(await ingestFeeds(NOW + HOUR)).toMatchObject({ addedCount: 0 });
  expect(await shownLogo()).toBe(urlOf('new.png'));
});

test('the catalogue does not repeat a portal that an editor has added', async () => {
  await add({ name: 'Una press', feeds: [{ url: 'https://www.una.example/feed', section: null }] });
  expect(await addSources(['una', 'vrbas'])).toBe(1);
});

test("a feed's health has the time of its newest item, also after an unchanged answer", async () => {
  await portals.addSource('una');
  portals.list(
    'una',
    [200, 100].map((age) => anItem({ publishedAt: NOW - age * DAY })),
  );
  await ingestFeeds(NOW);
  const report = await ingestFeeds(NOW + HOUR);
  expect(report.feeds).toMatchObject([{ failure: null, newestItemAt: NOW - 100 * DAY }]);
});

test('a second source with the same name or feed is refused, as is one too many', async () => {
  await addSources(['una']);
  const sameFeed = [{ url: 'http://www.una.example/feed/', section: null }];
  await expect(add({ name: 'УНА' })).rejects.toThrow('nameInUse');
  await expect(add({ name: 'Sana', feeds: sameFeed })).rejects.toThrow('feedInUse');

  await addSources(Array.from({ length: SOURCE_LIMIT - 1 }, (_, index) => `s${index}`));
  await expect(add({ name: 'Sana' })).rejects.toThrow('tooManySources');
  expect(await allOf(refs.sources)).toHaveLength(SOURCE_LIMIT);
});
