import { DAY, HOUR, MINUTE } from '@vrelo/core';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { countOperations } from '../../test/countOperations';
import { anItem, mockPortals } from '../../test/mockPortals';
import { shardCache } from '../news/shards/ShardCache';
import { ingestFeeds } from './ingestFeeds';

const portals = mockPortals();

test('a cold run reads at most 100 documents and 3 per new article, with 90 days stored', async () => {
  const feeds = range(16).map((number) => ({ id: `portal${number}`, items: [] }));
  for (const { id } of feeds) await portals.addSource(id);

  let now = NOW;
  /** Each feed goes on listing all that it ever had. */
  const expectCheapRun = async (newsOf, addedCount) => {
    now += 5 * MINUTE;
    for (const [number, { id, items }] of feeds.entries()) {
      items.unshift(...newsOf(number));
      portals.list(id, [...items, anItem({ publishedAt: NOW - 200 * DAY })]);
    }
    shardCache.clear();
    const { result, reads, writes } = await countOperations(() => ingestFeeds(now));
    expect(result.addedCount).toBe(addedCount);
    expect(reads).toBeLessThanOrEqual(100 + 3 * addedCount);
    return writes.filter((path) => path.startsWith('articles'));
  };

  const ninetyDays = () => range(90).map((age) => anItem({ publishedAt: NOW - age * DAY - HOUR }));
  const tenStories = (number) =>
    range(10).map((story) => anItem({ story: `${number} ${story}`, publishedAt: now }));

  await expectCheapRun(ninetyDays, 1440);
  expect(await expectCheapRun(() => [], 0)).toEqual([]);
  expect(await expectCheapRun(tenStories, 160)).toHaveLength(160);
  // The dearest news: every article founds a topic with a stored one, then each topic grows.
  expect(await expectCheapRun((number) => tenStories((number + 1) % 16), 160)).toHaveLength(320);
  expect(await expectCheapRun((number) => tenStories((number + 2) % 16), 160)).toHaveLength(160);
  await expectCheapRun((number) => (number === 0 ? ninetyDays() : []), 90);
});
