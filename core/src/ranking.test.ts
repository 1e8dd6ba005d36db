import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anArticle, NOW } from '../test/builders';
import { importanceOf, pickBreaking, pickTopStories, rankByImportance } from './ranking';
import { HOUR } from './time';

test.each([
  [{}, 15],
  [{ publishedAt: NOW - HOUR + 1 }, 15],
  [{ publishedAt: NOW - 3 * HOUR }, 12],
  [{ publishedAt: NOW - 30 * HOUR }, 5],
  [{ publishedAt: NOW + HOUR }, 15],
  [{ sourceCount: 3 }, 25],
  [{ isTop: true }, 45],
  [{ isBreaking: true, isTop: true, sourceCount: 9 }, 100],
])('the importance of %o is %i', (fields, importance) => {
  expect(importanceOf(anArticle(fields), NOW)).toBe(importance);
});

test('the banner takes breaking articles under six hours old', () => {
  const young = anArticle({ isBreaking: true, publishedAt: NOW - 6 * HOUR + 1 });
  const old = anArticle({ isBreaking: true, publishedAt: NOW - 6 * HOUR });
  expect(pickBreaking([old, young, anArticle()], NOW)).toEqual([young]);
});

test('top stories cover the ten most important articles and repeat no story', () => {
  const articles = fc.array(
    fc
      .record({
        topicId: fc.constantFrom(null, null, 'budget', 'snow', 'derby'),
        isTop: fc.boolean(),
        sourceCount: fc.integer({ min: 1, max: 6 }),
        publishedAt: fc.integer({ min: NOW - 30 * HOUR, max: NOW }),
      })
      .map(anArticle),
    { maxLength: 60, size: 'max' },
  );
  const storyOf = (article) => article.topicId ?? article.id;

  fc.assert(
    fc.property(articles, (all) => {
      const stories = pickTopStories(all, NOW).map(storyOf);
      expect(stories).toEqual([...new Set(stories)].slice(0, 10));
      const topTen = rankByImportance(all, NOW).slice(0, 10);
      expect(stories).toEqual(expect.arrayContaining(topTen.map(storyOf)));
    }),
  );
});
