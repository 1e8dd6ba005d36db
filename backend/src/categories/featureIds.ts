import { foldCode } from '../text/fold';
import { EMPTY_HASH, extendHash, hashOf } from '../text/hash';
import { listOfBeginning, listOfWord } from './lexicon/lexicon';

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

/** Takes folded text a letter at a time, which is far faster than cutting out words to look up. */
class TextIds {
  /** Of each word, and of its beginnings, which tie its inflected forms together. */
  readonly wordIds: number[] = [];
  /** Of the lexicon list that holds each word. The longest entry wins. */
  readonly listIds: number[] = [];
  wordCount = 0;
  private length = 0;
  private hash = EMPTY_HASH;
  private list: string | undefined;

  read(code: number): void {
    if (isLetter(code) || isDigit(code)) this.extendWord(code);
    else if (this.length > 0) this.endWord();
  }

  private extendWord(code: number): void {
    this.hash = extendHash(this.hash, code);
    if (++this.length < SHORTEST_PREFIX) return;
    if (this.length <= LONGEST_PREFIX) this.wordIds.push(idOfHash(this.hash));
    this.list = listOfBeginning(this.hash) ?? this.list;
  }

  private endWord(): void {
    const list = listOfWord(this.hash) ?? this.list;
    if (list) this.listIds.push(idOfName(list));
    this.wordIds.push(idOfHash(extendHash(this.hash, WORD_END)));
    this.wordCount++;
    this.length = 0;
    this.hash = EMPTY_HASH;
    this.list = undefined;
  }
}

/** The feature ids of a text's first words. */
export function idsOfText(text: string): Omit<TextIds, 'read'> {
  const ids = new TextIds();
  for (let i = 0; i < text.length && ids.wordCount < WORDS_READ; i++) {
    const letters = foldCode(text.charCodeAt(i));
    for (let j = 0; j < letters.length; j++) ids.read(letters.charCodeAt(j));
  }
  ids.read(WORD_END);
  return ids;
}
