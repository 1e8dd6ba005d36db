import {
  changeSourceContract,
  DAY,
  detailsOf,
  HOUR,
  MINUTE,
  searchContract,
  SOURCE_LIMIT,
} from '@vrelo/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { allOf, dataOf, expectConsistentNews } from '../../test/newsState';
import { anEditor, nobody } from '../../test/callers';
import { addSources } from '../../test/drafts';
import { anItem, feedOf, mockPortals } from '../../test/mockPortals';
import { refs } from '../db/refs';
import { ingestFeeds } from '../ingest/ingestFeeds';
import { readFrontPage } from '../news/readNews';
import { loadCatalogue } from '../sources/storedSources';
import { applySourceChange } from './changeSource';
import { tryFeed } from './tryFeed';

const portals = mockPortals();
const { urlOf } = portals;

const feedAt = (path, fields) => ({ url: urlOf(path), section: null, encoding: null, ...fields });
const someDetails = (fields = {}) => ({
  name: 'Una',
  homeUrl: urlOf('una/'),
  logoUrl: null,
  city: null,
  feeds: [feedAt('una')],
  sections: [],
  ...fields,
});
const add = (fields) => applySourceChange({ action: 'add', details: someDetails(fields) }, NOW);
const storedDetails = async (id = 'una') =>
  detailsOf(await dataOf(refs.sources.doc(id)), await dataOf(refs.sourceSetups.doc(id)));

/** Gives a function that saves the form, as it is now, with some fields changed. */
async function openForm() {
  const base = await storedDetails();
  return (fields) =>
    applySourceChange(
      { action: 'edit', id: 'una', base, details: { ...base, ...fields } },
      NOW + 1,
    );
}
const editUna = async (fields) => (await openForm())(fields);
const shownHealth = async () => (await dataOf(refs.lastIngestion)).feeds;
const shownLogo = async () => (await dataOf(refs.frontPage)).sources[0].logoUrl;

test('a source typed in a hurry is read, and leaves Home and Search for as long as it is disabled', async () => {
  const editor = await anEditor();
  const change = (request) => editor.call(changeSourceContract, request);
  const feeds = [{ url: ` ${urlOf('una').replace('http', 'HTTP')}#rss\n`, section: ' Sport ' }];
  const { sourceId: id } = await change({
    action: 'add',
    details: someDetails({ name: ' Una  press ', logoUrl: '', feeds }),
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
  await change({ action: 'edit', id, base: await storedDetails(id), details: someDetails() });
  await ingestFeeds(Date.now());
  expect(await shownCounts()).toEqual([0, 0, 0]);
  expect(portals.statusesOf('una')).toEqual([200]);

  await change({ action: 'enable', id });
  expect(await shownCounts()).toEqual([1, 1, 1]);
  await expect(
    change({ action: 'edit', id: 'gone', base: someDetails(), details: someDetails() }),
  ).rejects.toMatchObject({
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

test('a source that was disabled for a run is working again, although its feed has not changed', async () => {
  await portals.addSource('una');
  portals.list('una', [anItem()]);
  for (const action of ['enable', 'disable', 'enable']) {
    await applySourceChange({ action, id: 'una' }, NOW);
    await ingestFeeds(NOW);
  }
  expect(await shownHealth()).toMatchObject([{ itemCount: 1, failure: null }]);
});

test.each([
  ['saves its source', () => editUna({})],
  ['gives it another address', () => editUna({ feeds: [feedAt('moved')] })],
  ['tests it', () => tryFeed({ ...feedAt('una'), sourceId: 'una' }, NOW)],
])('a mended feed is working as soon as an editor %s', async (_, act) => {
  await portals.addSource('una');
  await ingestFeeds(NOW);
  for (const path of ['una', 'moved']) portals.list(path, [anItem()]);
  await act();
  expect(await shownHealth()).toMatchObject([{ itemCount: 1, failure: null }]);
  expect((await ingestFeeds(NOW + MINUTE)).addedCount).toBe(1);
});

test('a feed that is mended during a run is not reported as failing by that run', async () => {
  await portals.addSource('una');
  await ingestFeeds(NOW - MINUTE);
  await portals.addSource('vrbas');
  portals.list('una', [anItem()]);
  portals.serve('vrbas', () => editUna({}).then(() => feedOf([])));
  await ingestFeeds(NOW);
  expect(await shownHealth()).toMatchObject([{ failure: null }, { failure: null }]);
});

test('a garbled feed fails until an editor sets its encoding, and a new city reaches readers', async () => {
  await portals.addSource('una');
  const xml = feedOf([anItem({ title: 'Novo vijeće' })]);
  portals.serve('una', () => xml.replace('UTF-8', 'windows-1250'));
  expect(await ingestFeeds(NOW)).toMatchObject({
    addedCount: 0,
    feeds: [{ failure: { fault: 'wrongEncoding', detail: 'windows-1250' } }],
  });
  await editUna({ city: 'Bihać', feeds: [feedAt('una', { encoding: 'UTF-8' })] });
  await ingestFeeds(NOW + MINUTE);
  expect(await allOf(refs.articles)).toMatchObject([{ title: 'Novo vijeće' }]);
  expect((await readFrontPage()).sources).toMatchObject([{ city: 'Bihać' }]);
});

describe("another portal's feed, pasted by mistake", () => {
  const items = ['a', 'b'].map((slug) => anItem({ url: `https://www.vrbas.example/${slug}` }));
  const vrbas = { name: 'Vrbas', homeUrl: 'https://vrbas.example/' };
  const creditedIds = async () => (await expectConsistentNews(NOW)).map(({ sourceId }) => sourceId);
  beforeEach(async () => {
    await portals.addSource('una', ['pasted']);
    portals.list('pasted', items);
  });

  test('gives up its articles when their portal is added, listed or not', async () => {
    await ingestFeeds(NOW);
    const { sourceId } = await add({ ...vrbas, feeds: [feedAt('vrbas')] });
    expect(await creditedIds()).toEqual([sourceId, sourceId]);
  });

  test('takes its articles along to its own source, although their links are on neither site', async () => {
    await ingestFeeds(NOW);
    await editUna({ feeds: [feedAt('una')] });
    const { sourceId } = await add({
      name: 'Vrbas',
      homeUrl: urlOf('vrbas/'),
      feeds: [feedAt('pasted')],
    });
    await ingestFeeds(NOW);
    expect(await creditedIds()).toEqual([sourceId, sourceId]);
  });

  test('gives up those that their own source lists, and takes no more', async () => {
    await ingestFeeds(NOW);
    await loadCatalogue([{ ...vrbas, id: 'vrbas', feeds: [feedAt('vrbas')], sectionMap: {} }], NOW);
    portals.list('vrbas', items);
    portals.list('pasted', [anItem({ url: 'https://vrbas.example/c' })]);
    await ingestFeeds(NOW);
    expect(await creditedIds()).toEqual(['vrbas', 'vrbas']);
    expect(await tryFeed({ ...feedAt('pasted'), sourceId: 'una' }, NOW)).toMatchObject({
      items: [{ fate: 'otherSource' }],
    });
  });
});

test('two editors of one source keep both their changes, unless they changed the same detail', async () => {
  await portals.addSource('una', ['una', 'old']);
  const [first, second, third] = await Promise.all([openForm(), openForm(), openForm()]);
  const sections = [{ section: 'globus', category: 'world' }];
  await first({ name: 'Una press', feeds: [feedAt('una'), feedAt('sport')] });
  await second({ sections, feeds: ['una', 'old', 'scena'].map((path) => feedAt(path)) });
  await expect(third({ name: 'Una info', city: 'Bihać' })).rejects.toThrow('sourceChanged');

  expect(await storedDetails()).toEqual(
    someDetails({
      name: 'Una press',
      sections,
      feeds: ['una', 'scena', 'sport'].map((path) => feedAt(path)),
    }),
  );
});

test('a source whose setup is lost is given its feeds again', async () => {
  await portals.addSource('una');
  await refs.sourceSetups.doc('una').delete();
  await editUna({ feeds: [feedAt('una')] });
  portals.list('una', [anItem()]);
  expect((await ingestFeeds(NOW)).addedCount).toBe(1);
});
