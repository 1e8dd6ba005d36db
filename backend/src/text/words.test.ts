import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldText } from './fold';
import { wordSpansOf, wordsOf } from './words';

test.each([
  ['ČĆŽŠĐ Džep', 'cczsdj dzep'],
  ['Љубиње, Џеп и Ђак', 'ljubinje, dzep i djak'],
  ['Bihać'.normalize('NFD'), 'bihac'],
  ['\u0408ajce', 'jajce'],
  ['pred\u00adsjednik', 'predsjednik'],
])('folds %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test.each([
  ['Most (opet) „otvoren“!', ['Most', 'opet', 'otvoren']],
  ['19.000 KM, rast 5,6%.', ['19.000', 'KM', 'rast', '5,6']],
  ['Iz MUP-a i УН-овог тима', ['Iz', 'MUP-a', 'i', 'УН-овог', 'тима']],
  ['Put Tuzla-Orašje', ['Put', 'Tuzla', 'Orašje']],
  [' … ', []],
])('splits %s', (text, words) => {
  expect(wordsOf(text)).toEqual(words);
});

test('places a repeated word each time', () => {
  expect(wordSpansOf('Gol, pa gol i gol').map(({ start }) => start)).toEqual([0, 5, 8, 12, 14]);
});

test('spans cover every letter of any text as published', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      let covered = 0;
      for (const { word, start, end } of wordSpansOf(text)) {
        expect(text.slice(covered, start)).not.toMatch(/\p{L}/u);
        expect(text.slice(start, end)).toBe(word);
        covered = end;
      }
      expect(text.slice(covered)).not.toMatch(/\p{L}/u);
    }),
  );
});
