import { newestFirst, PAGE_SIZE } from '@vrelo/core';
import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scanShards } from './scanShards';

/** Shards cut without regard to ids, so that neighbours share instants in any order. */
async function readAllPages(unnamed, shardSize, capacity) {
  const rows = unnamed.map((row, index) => ({ ...row, id: `a${index}` }));
  const byTime = rows.toSorted((a, b) => b.publishedAt - a.publishedAt);
  const shards = chunk(byTime, shardSize).map((own, place) => ({
    place,
    newest: own[0].publishedAt,
    oldest: own.at(-1).publishedAt,
    rows: own.toSorted(newestFirst),
  }));
  const hasRoomFor = ({ place }) => place < capacity;
  const pages = [];
  for (let after = null; after || pages.length === 0;) {
    let reads = 0;
    const read = async (shard) => {
      if (!hasRoomFor(shard)) reads++;
      return shard;
    };
    const cache = { hasRoomFor, read, holdsOutdated: () => false };
    const scan = await scanShards(cache, shards, after, (it) => it.isWanted);
    pages.push({ rows: scan.page, reads: reads + scan.page.length });
    after = scan.next;
  }
  return { pages, wanted: rows.filter((it) => it.isWanted).sort(newestFirst) };
}

const rowsUpTo = (max) =>
  fc.array(fc.record({ publishedAt: fc.nat(max), isWanted: fc.boolean() }), {
    maxLength: 300,
    size: 'max',
  });
const shardSizes = fc.integer({ min: 1, max: 60 });

test('pages skip and repeat nothing, however times tie and whatever the cache holds', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(60).chain(rowsUpTo), shardSizes, fc.nat(10), async (...news) => {
      const { pages, wanted } = await readAllPages(...news);
      expect(pages.flatMap(({ rows }) => rows)).toEqual(wanted);
    }),
  ));

test('every page but the last is full while the cache holds every shard', () =>
  fc.assert(
    fc.asyncProperty(rowsUpTo(20), shardSizes, async (rows, shardSize) => {
      const { pages } = await readAllPages(rows, shardSize, Infinity);
      expect(pages.slice(0, -1).filter(({ rows }) => rows.length !== PAGE_SIZE)).toEqual([]);
    }),
  ));

test('shards beyond the cache and articles together cost a page of reads at most', async () => {
  const rows = Array.from({ length: 900 }, (_, time) => ({
    publishedAt: time,
    isWanted: time % 37 === 0,
  }));
  const { pages } = await readAllPages(rows, 10, 5);
  expect(pages.length).toBeGreaterThan(4);
  expect(Math.max(...pages.map(({ reads }) => reads))).toBe(PAGE_SIZE);
});
