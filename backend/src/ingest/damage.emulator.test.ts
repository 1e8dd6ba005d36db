import { HOUR, ingestionReportSchema } from '@vrelo/core';
import { beforeEach, expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { anItem, mockPortals } from '../../test/mockPortals';
import { allOf, dataOf } from '../../test/newsState';
import { listBadDocuments } from '../db/badDocuments';
import { db } from '../db/firestore';
import { pack } from '../db/packed';
import { refs } from '../db/refs';
import { ingestFeeds } from './ingestFeeds';

const portals = mockPortals();
const IDS = ['una', 'vrbas'];

/** Each portal has one stored article, and lists a second. */
beforeEach(async () => {
  const items = IDS.map(() => anItem());
  for (const [index, id] of IDS.entries()) {
    await portals.addSource(id);
    portals.list(id, [items[index]], { logoUrl: portals.urlOf('1.png') });
  }
  await ingestFeeds(NOW);
  for (const [index, id] of IDS.entries()) {
    portals.list(id, [anItem(), items[index]], { logoUrl: portals.urlOf('2.png') });
  }
});

const replace = (path, data) => (data ? db.doc(path).set(data) : db.doc(path).delete());

test.each([
  ['sources/una', null],
  ['sources/una', { id: 'una', enabled: 'da' }],
  ['sourceSetups/una', null],
  ['sourceSetups/una', { feeds: 'https://una.example/feed' }],
])('with %s as %j, the other sources are read and the document is named', async (path, data) => {
  const good = await dataOf(db.doc(path));
  await replace(path, data);
  const report = await ingestFeeds(NOW + HOUR);
  expect(report).toMatchObject({ addedCount: 1, feeds: [{ sourceId: 'vrbas' }] });
  expect(await listBadDocuments()).toMatchObject([{ path }]);

  await replace(path, good);
  expect((await ingestFeeds(NOW + 2 * HOUR)).addedCount).toBe(1);
  expect(await listBadDocuments()).toEqual([]);
});

test.each([{ id: 'Una' }, { homeUrl: 'https://una.example:vijesti/' }])(
  'a source that was given %j is named, and the others are read',
  async (fields) => {
    await refs.sources.doc('una').update(fields);
    expect(await ingestFeeds(NOW + HOUR)).toMatchObject({ feeds: [{ sourceId: 'vrbas' }] });
    expect(await listBadDocuments()).toMatchObject([{ path: 'sources/una' }]);
  },
);

test('a missing source is named only until its setup is deleted too', async () => {
  await refs.sources.doc('una').delete();
  await ingestFeeds(NOW + HOUR);
  await refs.sourceSetups.doc('una').delete();
  expect(await listBadDocuments()).toEqual([]);
});

test.each([
  ['sourceMemories/una', 'missing', null],
  ['sourceMemories/una', 'damaged', { ...pack({}), gzip: Buffer.from('nije gzip') }],
  ['sourceMemories/una', 'of an older shape', pack({ feeds: [{ url: 'https://una.example/' }] })],
  ['reports/lastIngestion', 'missing', null],
  ['reports/lastIngestion', 'damaged', { feeds: [{ sourceId: 'una' }] }],
])('%s comes back when it is %s, and doubles nothing', async (path, _, data) => {
  await replace(path, data);
  expect((await ingestFeeds(NOW + HOUR)).addedCount).toBe(2);
  await replace(path, data);
  await ingestFeeds(NOW + 2 * HOUR);
  await ingestFeeds(NOW + 3 * HOUR);

  expect(await allOf(refs.articles)).toHaveLength(4);
  expect(portals.statusesOf('una')).toEqual([200, 200, 200, 304]);
  expect(ingestionReportSchema.parse(await dataOf(refs.lastIngestion)).feeds).toMatchObject([
    { itemCount: 2, failure: null },
    { itemCount: 2, failure: null },
  ]);
  expect(await listBadDocuments()).toEqual([]);
});
