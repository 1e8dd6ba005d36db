import { foldText } from '../text/fold';
import { EMPTY_HASH, extendHash, hashOf } from './hash';
import { listOf } from './lexicon/lexicon';

const ID_BITS = 17;
export const FEATURE_COUNT = 2 ** ID_BITS;

const SHORTEST_PREFIX = 3;
const LONGEST_PREFIX = 7;
const WORDS_READ = 40;

/** Hashed ids spare the model a vocabulary to store and load. */
const idOfHash = (hash: number) => (hash ^ (hash >>> ID_BITS)) & (FEATURE_COUNT - 1);

// The marks keep the prefix, the word and the list "sport" apart.
const WORD_END = 0;
const NAME_END = 1;

const isLetter = (code: number) => code >= 0x61 && code <= 0x7a;
const isDigit = (code: number) => code >= 0x30 && code <= 0x39;

export function idOfName(name: string): number {
  return idOfHash(extendHash(hashOf(name), NAME_END));
}

export function idOfPair(a: number, b: number): number {
  return idOfHash(extendHash(extendHash(EMPTY_HASH, a), b));
}

/**
 * The ids of a text's first words, of their lexicon lists, and of their beginnings, which tie a
 * word's inflected forms together. One pass over the letters is far faster than a cache per word.
 */
export function idsOfText(text: string) {
  const folded = foldText(text);
  const wordIds: number[] = [];
  const listIds: number[] = [];
  let wordCount = 0;
  let length = 0;
  let hash = EMPTY_HASH;

  for (let i = 0; i <= folded.length && wordCount < WORDS_READ; i++) {
    const code = i < folded.length ? folded.charCodeAt(i) : WORD_END;
    if (isLetter(code) || isDigit(code)) {
      hash = extendHash(hash, code);
      length++;
      if (length >= SHORTEST_PREFIX && length <= LONGEST_PREFIX) wordIds.push(idOfHash(hash));
    } else if (length > 0) {
      wordIds.push(idOfHash(extendHash(hash, WORD_END)));
      const list = listOf(folded.slice(i - length, i));
      if (list) listIds.push(idOfName(list));
      wordCount++;
      length = 0;
      hash = EMPTY_HASH;
    }
  }
  return { wordIds, listIds, wordCount };
}
