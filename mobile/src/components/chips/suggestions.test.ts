import '@/store/test/device';
import { expect, test } from 'vitest';
import { aSource } from '../../../../core/test/builders';
import { chipTypedAs, suggestionsFor } from './suggestions';

const sources = [aSource({ id: 'una', name: 'Una press' }), aSource({ id: 'tuzlak' })];
const suggested = (text, pins = []) => suggestionsFor(text, sources, pins).map(({ chip }) => chip);

test.each([
  ['  FK   Sloboda ', 'search/FK Sloboda'],
  ['kosarka', 'search/Košarka'],
  ['Бања Лука', 'search/Banja Luka'],
  ['UNA PRESS', 'source/una'],
  ['AC/DC', 'search/AC/DC'],
])('"%s" is the chip %s', (text, chip) => {
  expect(chipTypedAs(text, sources)).toMatchObject({ chip });
});

test('text that no search could use says why', () => {
  const reasons = ['t', '?!', 'a'.repeat(101)].map((text) => chipTypedAs(text, sources));
  expect(reasons).toEqual(['tooShort', 'tooShort', 'tooLong']);
});

test('suggestions follow the text, and leave out what is pinned', () => {
  expect(suggested('')).toEqual(expect.arrayContaining(['search/Mostar', 'source/una']));
  expect(suggested('tuz')).toEqual(['search/tuz', 'search/Tuzla', 'source/tuzlak']);
  expect(suggested('tuzla', [{ chip: 'search/TUZLA' }])).toEqual(['source/tuzlak']);
});
