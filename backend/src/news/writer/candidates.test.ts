import { HOUR, MINUTE, pickBreaking, pickTopStories } from '@vrelo/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anArticle, NOW } from '../../../../core/test/builders';
import { HIDDEN_SOURCES_COVERED, PAGE_LIFE, pickCandidates } from './candidates';

const SOURCES = [...'abcdefg'];
const rarely = fc.nat(14).map((roll) => roll === 7);

test("the candidates give any reader the same front page as all the day's articles", () => {
  const newsOf = (hours) =>
    fc.array(
      fc
        .record({
          sourceId: fc.constantFrom(...SOURCES),
          topicId: fc.option(fc.nat(15).map(String), { freq: 2 }),
          sourceCount: fc.integer({ min: 1, max: 5 }),
          isTop: rarely,
          isBreaking: rarely,
          publishedAt: fc.nat(hours * 60).map((age) => NOW - age * MINUTE),
        })
        .map(anArticle),
      { maxLength: 250, size: 'max' },
    );

  fc.assert(
    fc.property(
      fc.oneof(newsOf(7), newsOf(25)),
      fc.subarray(SOURCES, { maxLength: HIDDEN_SOURCES_COVERED }),
      (articles, hidden) => {
        const isShown = ({ sourceId }) => !hidden.includes(sourceId);
        const candidates = pickCandidates(articles, NOW).filter(isShown);
        const all = articles.filter(isShown);
        for (let time = NOW; time <= NOW + PAGE_LIFE; time += 18 * MINUTE) {
          expect(pickTopStories(candidates, time)).toEqual(pickTopStories(all, time));
          expect(pickBreaking(candidates, time)).toEqual(pickBreaking(all, time));
        }
      },
    ),
    { numRuns: 300 },
  );
});

test('a day of 20,000 articles in widely covered stories needs four tellings of ten', () => {
  const articles = Array.from({ length: 20_000 }, (_, index) =>
    anArticle({
      sourceId: `source${index % 16}`,
      topicId: `topic${Math.floor(index / 8)}`,
      sourceCount: 8,
      publishedAt: NOW - index * 4000,
    }),
  );
  expect(pickCandidates(articles, NOW)).toHaveLength(40);
});

test.each([
  ['lose a point of freshness', { sourceCount: 2, publishedAt: NOW - 5 * HOUR + MINUTE }],
  ['turn a day old', { isTop: true, publishedAt: NOW - 24 * HOUR + MINUTE }],
])('the eleventh story is kept when the ten ahead are about to %s', (_, fields) => {
  const eleventh = anArticle();
  const articles = [...Array.from({ length: 10 }, () => anArticle(fields)), eleventh];
  expect(pickTopStories(articles, NOW)).not.toContain(eleventh);
  expect(pickTopStories(pickCandidates(articles, NOW), NOW + 2 * MINUTE)[0]).toBe(eleventh);
});
