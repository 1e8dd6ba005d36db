import { DAY, HOUR, MINUTE } from '@vrelo/core';
import { chunk, range } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { beforeEach, expect, test, vi } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { anItem, mockPortals } from '../../test/mockPortals';
import { tryFeed } from '../editorial/tryFeed';
import { ingestFeeds } from './ingestFeeds';

vi.mock('firebase-functions/logger');

const portals = mockPortals();
beforeEach(async () => {
  vi.clearAllMocks();
  await portals.addSource('una');
});

test.each([
  ['7200', 2 * HOUR],
  [new Date(NOW + 30 * MINUTE).toUTCString(), 30 * MINUTE],
  ['9'.repeat(400), DAY - 5 * MINUTE],
])(
  'a feed that asks for a pause is left alone, for a day at most (%#)',
  async (retryAfter, pause) => {
    portals.serve('una', (response) => void response.setHeader('retry-after', retryAfter));
    await ingestFeeds(NOW);
    await ingestFeeds(NOW + pause);
    expect(portals.statusesOf('una')).toHaveLength(1);
    await ingestFeeds(NOW + pause + 5 * MINUTE);
    expect(portals.statusesOf('una')).toHaveLength(2);
  },
);

test('a failure is logged as an error once it has lasted an hour', async () => {
  await ingestFeeds(NOW);
  await ingestFeeds(NOW + 30 * MINUTE);
  expect(logger.error).not.toHaveBeenCalled();
  await ingestFeeds(NOW + HOUR);
  expect(logger.error.mock.calls).toMatchObject([
    [
      expect.any(String),
      { event: 'feedFailing', sourceId: 'una', fault: 'httpStatus', since: NOW },
    ],
  ]);
});

const posts = range(40).map((age) =>
  anItem({ guid: `https://portal.example/?p=${age}`, publishedAt: NOW - age * MINUTE }),
);

function listInThrees(items) {
  for (const [index, page] of chunk(items, 3).entries()) {
    portals.list(index === 0 ? 'una' : `una?paged=${index + 1}`, page);
  }
}

/** Gives how many posts a run adds, and how many older pages it asks for. */
async function ingestPaged(items) {
  listInThrees(items);
  const { addedCount } = await ingestFeeds(NOW);
  return [addedCount, portals.askedPaths().filter((path) => path.includes('paged')).length];
}

test.each([
  [2, [2, 0]],
  [7, [7, 2]],
  [30, [15, 4]],
])(
  'after missing %i posts of a WordPress feed, a run adds and reads on for %j',
  async (missed, outcome) => {
    expect(await ingestPaged(posts.slice(missed))).toEqual([3, 0]);
    expect(await ingestPaged(posts)).toEqual(outcome);
  },
);

test('the missed posts are read although an editor has tested the mended feed first', async () => {
  await ingestPaged(posts.slice(7));
  portals.serve('una', () => undefined);
  await ingestFeeds(NOW);
  listInThrees(posts);
  await tryFeed({ sourceId: 'una', url: portals.urlOf('una'), section: null }, NOW);
  expect(await ingestPaged(posts)).toEqual([7, 2]);
});

test('no older page is asked of a feed whose links merely changed, or that is not from WordPress', async () => {
  await ingestPaged(posts.slice(10));
  expect(
    await ingestPaged(posts.slice(10).map((post) => ({ ...post, url: `${post.url}.html` }))),
  ).toEqual([0, 0]);
  expect(await ingestPaged(posts.map(({ guid, ...post }) => post))).toEqual([3, 0]);
});
