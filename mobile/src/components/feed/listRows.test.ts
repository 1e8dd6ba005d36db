import { DAY, HOUR, newestFirst } from '@vrelo/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anArticle } from '../../../../core/test/builders';
import { listRowsOf } from './listRows';

const today = new Date(2027, 0, 7).getTime();
const imageUrl = 'https://miljacka.example/slika.jpg';
const at = (publishedAt) => anArticle({ publishedAt, imageUrl });
const kindsOf = (articles, withLead = false) =>
  listRowsOf(articles, { today, withLead }).map((row) => row.kind);

test('a divider opens each day before today, from the stroke of midnight', () => {
  const articles = [today, today - 1, today - DAY, today - DAY - 1].map(at);
  expect(kindsOf(articles)).toEqual(['top', 'row', 'day', 'row', 'row', 'day', 'row']);
});

test('a quiet list says which day its first story is from', () => {
  expect(kindsOf([at(today - HOUR)], true)).toEqual(['top', 'day', 'lead']);
});

test('a slow clock on the device brings no divider for tomorrow', () => {
  expect(kindsOf([today + DAY, today].map(at))).toEqual(['top', 'row', 'row']);
});

test('only the first story leads, and only with a picture', () => {
  expect(kindsOf([at(today), at(today)], true)).toEqual(['top', 'lead', 'row']);
  expect(kindsOf([anArticle({ publishedAt: today }), at(today)], true)).not.toContain('lead');
});

test('every story keeps its place, under the divider of its own day', () => {
  const times = fc.array(fc.integer({ min: today - 100 * DAY, max: today + DAY - 1 }));
  fc.assert(
    fc.property(times, (publishedAts) => {
      const articles = publishedAts.map(at).sort(newestFirst);
      const rows = listRowsOf(articles, { today, withLead: true });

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
