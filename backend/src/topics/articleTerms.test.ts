import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stemOf } from '../text/stem';
import { wordsOf } from '../text/words';
import { articleTermsOf } from './articleTerms';

const stemsOf = (text) => wordsOf(text).map(stemOf).join(' ');

test('terms hold every word of the title and the summary', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aučЖM15 .,-"\u00a0\n'), size: 'large' });
  fc.assert(
    fc.property(text, text, (title, summary) => {
      expect(articleTermsOf(title, summary)).toMatchObject({
        title: stemsOf(title),
        summary: stemsOf(summary),
      });
    }),
  );
});

test.each([
  ['Požar u Tuzli je ugašen', 'Tuzla'],
  ['MOSTAR DOBIO NOVI BAZEN', 'Mostar'],
  ['Vitez: Otvoren novi bazen', 'Vitez'],
  ['Počela akcija Mreža', 'Mreža'],
  ['Hapšenja u akciji „Mreža“', 'Mreža'],
  ['Policija upozorava: Vozite oprezno', ''],
])('finds the names in "%s"', (title, names) => {
  expect(articleTermsOf(title, '').names).toBe(stemsOf(names));
});
