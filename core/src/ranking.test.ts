import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anArticle, anEvent, NOW } from '../test/builders';
import {
  candidatesAsShown,
  importanceOf,
  pickBreaking,
  pickHome,
  pickMostReported,
  pickTopStories,
  rankByImportance,
  scoreStories,
} from './ranking';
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

test('the banner shows the story last flagged or pushed, which is then not the first card', () => {
  const newer = anArticle({ isBreaking: true, breakingAt: NOW - 1 });
  const pushed = anArticle({ isBreaking: true, breakingAt: NOW, publishedAt: NOW - 2 * HOUR });
  const plain = anArticle();

  expect(pickHome([newer, pushed], NOW)).toEqual({ breaking: pushed, topStories: [newer, pushed] });
  expect(pickHome([newer, plain], NOW)).toEqual({ breaking: newer, topStories: [plain, newer] });
  expect(pickHome([newer], NOW)).toEqual({ breaking: newer, topStories: [] });
  expect(pickHome([plain], NOW)).toEqual({ breaking: null, topStories: [plain] });
});

test("a story has its most important article's points, whichever is its card", () => {
  const card = { ...anArticle({ sourceCount: 3, publishedAt: NOW - 9 * HOUR }), storyLastAt: NOW };
  expect(scoreStories([card], NOW)).toEqual([
    { card, points: { breaking: 0, top: 0, sources: 15, freshness: 10 } },
  ]);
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

const SOURCES = ['una', 'vrbas', 'drina', 'neretva', 'miljacka', 'sana'];
const idsOf = (articles) => articles.map(({ id }) => id);

/** The newest report of an event from that many sources. */
const reportedBy = (sourceCount, fields) =>
  anEvent(SOURCES.slice(0, sourceCount), { sourceCount, ...fields }).at(-1);

test('of equally important stories, the more widely covered comes first', () => {
  const wide = reportedBy(6, { publishedAt: NOW - HOUR + 1 });
  const narrow = reportedBy(4);
  expect(pickTopStories([narrow, wide], NOW)).toEqual([wide, narrow]);
});

test("a topic's card is the flagged article, else a typical report of its widest event", () => {
  const topic = { topicId: 'storm', sourceCount: 5 };
  const newest = reportedBy(5, { ...topic, publishedAt: NOW - 9 * HOUR, cardRank: 1 });
  const typical = { ...newest, id: 'typical', publishedAt: NOW - 10 * HOUR, cardRank: 0 };
  const sequel = reportedBy(1, topic);
  const other = reportedBy(4, { publishedAt: NOW - HOUR });

  expect(pickTopStories([newest, typical, sequel, other], NOW)).toEqual([typical, other]);
  expect(idsOf(pickTopStories([newest, typical, { ...sequel, isTop: true }], NOW))).toEqual([
    sequel.id,
  ]);
});

test("a category's block has its three most widely reported stories, each topic once", () => {
  const sport = (count, fields) => reportedBy(count, { category: 'sport', ...fields });
  const block = [sport(5, { topicId: 'derby' }), sport(3), sport(2)];
  const rest = [
    sport(4, { topicId: 'derby' }),
    sport(2, { publishedAt: NOW - HOUR }),
    sport(6, { publishedAt: NOW - 24 * HOUR }),
    reportedBy(6),
  ];
  expect(pickMostReported([...rest, ...block], 'sport', NOW)).toEqual(block);
});

test('there is no block where little stands out among the sources that a reader shows', () => {
  const news = [reportedBy(3), reportedBy(2), reportedBy(1)];
  const without = (hidden) => candidatesAsShown(news, (id) => id !== hidden);
  expect(pickMostReported(without('sana'), 'bih', NOW)).toHaveLength(2);
  expect(pickMostReported(without('drina'), 'bih', NOW)).toEqual([]);
  expect(pickMostReported([reportedBy(6), reportedBy(1)], 'bih', NOW)).toEqual([]);
});
