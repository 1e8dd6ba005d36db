import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { cachePerWord, chunkMapper } from './caches';

const manyWords = Array.from({ length: 300_000 }, (_, index) => index.toString(36));

test('cachePerWord computes a word once, and forgets rather than grow for ever', () => {
  const onRiver = vi.fn();
  const lengthOf = cachePerWord((word) => {
    if (word === 'Una') onRiver();
    return word.length;
  });
  expect([lengthOf('Una'), lengthOf('Una')]).toEqual([3, 3]);
  expect(onRiver).toHaveBeenCalledTimes(1);

  manyWords.forEach(lengthOf);
  lengthOf('Una');
  expect(onRiver).toHaveBeenCalledTimes(2);
});

test('chunkMapper gives what splitting and mapping would', () => {
  const shoutedIn = chunkMapper((chunk) => chunk.toUpperCase() || null);
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'ač ж') }), (text) => {
      expect(shoutedIn(text)).toEqual(text.toUpperCase().split(' ').filter(Boolean));
    }),
  );
});

test('chunkMapper stays right with more words than slots', () => {
  const chunks = chunkMapper((chunk) => chunk)(manyWords.join(' '));
  expect(manyWords.filter((word, index) => chunks[index] !== word)).toEqual([]);
});
