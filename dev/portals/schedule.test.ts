import { CATEGORIES, DAY, HOUR, MINUTE, PAGE_SIZE } from '@vrelo/core';
import { groupBy } from 'es-toolkit';
import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { articleAtPath, articlesAt } from './schedule';

const anyTime = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2040, 0) });
const atAnyTime = (check) => fc.assert(fc.property(anyTime, check), { numRuns: 15 });
const firstRun = (now) => articlesAt(now, now);
const byPath = (articles) => new Map(articles.map((article) => [article.path, article]));
const titlesOf = (articles) => articles.map(({ title }) => title);

test('a first run has some 200 finished articles from the last three days', () => {
  atAnyTime((now) => {
    const articles = firstRun(now);
    const countOf = (category) =>
      articles.filter((article) => article.category === category).length;

    expect(articles.length).toBeGreaterThan(195);
    expect(new Set(titlesOf(articles)).size).toBe(articles.length);
    expect(articles[0].publishedAt).toBeLessThanOrEqual(now);
    expect(articles.at(-1).publishedAt).toBeGreaterThan(now - 3 * DAY);
    expect(Math.min(...CATEGORIES.map(countOf))).toBeGreaterThanOrEqual(15);
    expect(countOf('sport')).toBeGreaterThan(2 * PAGE_SIZE);
    expect(articles.filter(({ title, summary }) => /[{|}]/.test(title + summary))).toEqual([]);
    expect(now - articles.find(({ videoPath }) => videoPath).publishedAt).toBeLessThan(2 * HOUR);
  });
});

test('a first run has a story that has developed over two nights', () => {
  atAnyTime((now) => {
    const stories = Object.values(groupBy(firstRun(now), ({ story }) => story));
    const daysOf = (articles) => new Set(articles.map((it) => Math.floor(it.publishedAt / DAY)));
    expect(Math.max(...stories.map((articles) => daysOf(articles).size))).toBe(3);
  });
});

test('something new arrives every two minutes, however long the server has run', () => {
  atAnyTime((now) => {
    const [newest] = articlesAt(now + 2 * MINUTE, now - 30 * DAY);
    expect(newest.publishedAt).toBeGreaterThan(now);
  });
});

test.each([MINUTE, HOUR, DAY, 5 * DAY])(
  'a restart %i ms later re-dates and repeats nothing',
  (gap) => {
    atAnyTime((now) => {
      const before = firstRun(now);
      const stored = byPath([...before, ...firstRun(now + gap)]);

      expect(before.map(({ path }) => stored.get(path))).toEqual(before);
      expect(new Set(titlesOf([...stored.values()])).size).toBe(stored.size);
    });
  },
);

test('a day of running brings no headline twice', () => {
  const start = Date.UTC(2027, 0, 7);
  const hourly = Array.from({ length: 25 }, (_, hour) => articlesAt(start + hour * HOUR, start));
  const stored = [...byPath(hourly.flat()).values()];

  expect(stored.length).toBeGreaterThan(900);
  expect(new Set(titlesOf(stored)).size).toBe(stored.length);
});

test('every article can be found again from its address alone', () => {
  const articles = firstRun(Date.UTC(2027, 0, 7));
  expect(articles.map(({ path }) => articleAtPath(path))).toEqual(articles);
});

test('the articles of release 1.0 keep their addresses, so an upgrade doubles none', () => {
  const isSerial = ({ story }) => story % 10 === 3;
  const paths = articlesAt(Date.UTC(2027, 0, 7), 0)
    .filter((article) => article.portal !== 'sana' && !isSerial(article))
    .map(({ path }) => path);

  expect(paths).toHaveLength(232);
  expect(createHash('sha1').update(paths.sort().join()).digest('hex')).toBe(
    '610250f824ca6de67ccd2cdcac89d794f2438328',
  );
});
