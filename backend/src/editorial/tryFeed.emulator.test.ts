import { once } from 'node:events';
import { createServer } from 'node:http';
import { DAY, MINUTE, testFeedContract } from '@vrelo/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { allOf } from '../../test/newsState';
import { anEditor } from '../../test/callers';
import { countOperations } from '../../test/countOperations';
import { anItem, mockPortals } from '../../test/mockPortals';
import { removeArticle } from '../news/editArticles';
import { refs } from '../db/refs';
import { ingestFeeds } from '../ingest/ingestFeeds';
import { tryFeed } from './tryFeed';

const portals = mockPortals();
const tryUna = () => tryFeed({ url: portals.urlOf('una'), section: null, sourceId: 'una' }, NOW);

test('a test shows exactly what ingestion then stores, and writes nothing', async () => {
  await portals.addSource('una');
  await refs.sourceSetups.doc('una').update({ sectionMap: { globus: 'world' } });
  portals.list('una', [
    anItem({ publishedAt: NOW - 91 * DAY }),
    anItem({
      url: 'https://portal.example/globus/a?utm_source=rss',
      description: '<p>Kratko &amp; jasno</p>',
    }),
    anItem({ publishedAt: NOW - MINUTE }),
    anItem({ title: '' }),
  ]);

  const { result, writes } = await countOperations(tryUna);
  expect(writes).toEqual([]);
  expect(result).toMatchObject({
    itemCount: 3,
    skippedCount: 1,
    items: [
      { fate: 'new', category: 'world', summary: 'Kratko & jasno' },
      { fate: 'new' },
      { fate: 'tooOld' },
    ],
  });

  await ingestFeeds(NOW);
  const promised = result.items.slice(0, 2).map(({ fate, ...item }) => item);
  expect(await allOf(refs.articles.orderBy('publishedAt', 'desc'))).toMatchObject(promised);
  await removeArticle(promised[1].id, NOW);
  expect((await tryUna()).items.map(({ fate }) => fate)).toEqual(['stored', 'removed', 'tooOld']);
});

test('a long feed is counted whole, and only its newest items are looked up', async () => {
  portals.list(
    'una',
    Array.from({ length: 300 }, (_, index) =>
      anItem({ publishedAt: NOW - (299 - index) * MINUTE }),
    ),
  );
  const { result, reads } = await countOperations(tryUna);
  expect([result.itemCount, result.items.length, result.items[0].publishedAt]).toEqual([
    300,
    50,
    NOW,
  ]);
  expect(reads).toBeLessThan(50);
});

test('the callable names why a feed cannot be read, and asks nothing of a private address', async () => {
  const answer = vi.fn((_, response) => response.end());
  const inside = createServer(answer).listen(0, '127.0.0.1');
  onTestFinished(() => inside.close());
  await once(inside, 'listening');
  portals.serve('page', () => '<!doctype html><html><body>Naslovna</body></html>');
  const editor = await anEditor();
  const trialOf = (url) => editor.call(testFeedContract, { url, section: '', sourceId: null });

  expect(await trialOf(portals.urlOf('down'))).toEqual({
    outcome: 'failed',
    fault: 'httpStatus',
    detail: 'HTTP 503',
  });
  expect(await trialOf(portals.urlOf('page'))).toMatchObject({ fault: 'htmlPage' });
  expect(await trialOf(`http://127.0.0.1:${inside.address().port}/`)).toMatchObject({
    fault: 'privateAddress',
  });
  expect(answer).not.toHaveBeenCalled();
});
