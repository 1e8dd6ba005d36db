import { DAY, HOUR, newestFirst } from '@vrelo/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anArticle } from '../../../../core/test/builders';
import { listRowsOf } from './listRows';

const today = new Date(2027, 0, 7).getTime();
const at = (publishedAt) => anArticle({ publishedAt });
const kindsOf = (articles, gaps = []) =>
  listRowsOf(articles, { today, gaps }).map((row) => row.kind);

test('a divider opens each day before today, from the stroke of midnight', () => {
  const articles = [today, today - 1, today - DAY, today - DAY - 1].map(at);
  expect(kindsOf(articles)).toEqual(['top', 'card', 'day', 'card', 'card', 'day', 'card']);
});

test('a quiet list says which day its first story is from', () => {
  expect(kindsOf([at(today - HOUR)])).toEqual(['top', 'day', 'card']);
});

test('a slow clock on the device brings no divider for tomorrow', () => {
  expect(kindsOf([today + DAY, today].map(at))).toEqual(['top', 'card', 'card']);
});

test('a gap is marked only between two cards, also when the row at its place is not shown', () => {
  const [first, hidden, second, older] = [4, 3, 2, 1].map((hour) => at(today + hour * HOUR));
  expect(kindsOf([first, second], [hidden])).toEqual(['top', 'card', 'gap', 'card']);
  expect(kindsOf([first, second], [first, older])).not.toContain('gap');
});

test('every story keeps its place, under the divider of its own day', () => {
  const times = fc.array(fc.integer({ min: today - 100 * DAY, max: today + DAY - 1 }));
  fc.assert(
    fc.property(times, (publishedAts) => {
      const articles = publishedAts.map(at).sort(newestFirst);
      const rows = listRowsOf(articles, { today, gaps: articles });

      expect(rows.flatMap((row) => row.article ?? [])).toEqual(articles);
      expect(new Set(rows.map((row) => row.key)).size).toBe(rows.length);
      let day = today;
      for (const row of rows) {
        day = row.day ?? day;
        if (row.article) expect(new Date(row.article.publishedAt).setHours(0, 0, 0, 0)).toBe(day);
      }
    }),
  );
});
