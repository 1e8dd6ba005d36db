import {
  candidatesAsShown,
  CATEGORIES,
  HOUR,
  MINUTE,
  pickBreaking,
  pickMostReported,
  pickTopStories,
  rankStories,
  storyIdOf,
} from '@vrelo/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anArticle, anEvent, NOW } from '../../../../core/test/builders';
import { rowOf } from '../shards/row';
import { contendersAmong, pickCandidates } from './candidates';

const SOURCES = [...'abcdefg'];
const rarely = fc.nat(24).map((roll) => roll === 7);

const contendersOf = (articles) =>
  contendersAmong(
    articles.map((article) => rowOf(article)),
    [...SOURCES, 'miljacka'],
  );

const days = fc
  .array(
    fc
      .tuple(
        fc.array(fc.constantFrom(...SOURCES), { minLength: 1, maxLength: 8 }),
        fc.record({
          topicId: fc.option(fc.nat(15).map(String), { freq: 2 }),
          category: fc.constantFrom(...CATEGORIES),
          sourceCount: fc.integer({ min: 1, max: 5 }),
          isTop: rarely,
          isBreaking: rarely,
          publishedAt: fc.nat(23 * 60).map((age) => NOW - age * MINUTE),
        }),
      )
      .map((event) => anEvent(...event)),
    { maxLength: 120, size: 'max' },
  )
  .map((events) => contendersOf(events.flat()));

test("the candidates give the same banner, top stories and blocks as all the day's articles", () => {
  const picksAmong = (articles) => [
    pickBreaking(articles, NOW).map(({ id }) => id),
    ...[0, 1, 3, 6].map((age) => pickTopStories(articles, NOW + age * HOUR).map(storyIdOf)),
    ...CATEGORIES.map((category) => pickMostReported(articles, category, NOW).map(storyIdOf)),
  ];
  fc.assert(
    fc.property(days, (all) => {
      expect(picksAmong(pickCandidates(all, NOW))).toEqual(picksAmong(all));
    }),
  );
});

test('a reader who hides three sources keeps each top story whose event another source reported', () => {
  fc.assert(
    fc.property(days, fc.subarray(SOURCES, { maxLength: 3 }), (all, hidden) => {
      const isShown = (id) => !hidden.includes(id);
      const left = pickTopStories(all, NOW).filter((card) => card.eventSourceIds.some(isShown));
      const offered = rankStories(candidatesAsShown(pickCandidates(all, NOW), isShown), NOW);
      expect(offered.map(storyIdOf)).toEqual(expect.arrayContaining(left.map(storyIdOf)));
    }),
  );
});

test.each([
  ['lose a point of freshness', { sourceCount: 2, publishedAt: NOW - 4 * HOUR - 59 * MINUTE }],
  ['turn a day old', { isTop: true, publishedAt: NOW - 24 * HOUR + MINUTE }],
])('the eleventh story is kept when the ten ahead are about to %s', (_, fields) => {
  const [, eleventh] = anEvent(['a', 'b']);
  const all = contendersOf([...Array.from({ length: 10 }, () => anArticle(fields)), eleventh]);
  expect(pickTopStories(all, NOW).map(({ id }) => id)).not.toContain(eleventh.id);
  expect(pickTopStories(pickCandidates(all, NOW), NOW + 2 * MINUTE)[0].id).toBe(eleventh.id);
});
