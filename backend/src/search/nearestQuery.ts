import type { Article } from '@vrelo/core';
import { maxBy, minBy, uniqBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { isCommonWord } from '../text/commonWords';
import { spellingOf, stemOf } from '../text/stem';
import { correctionsOf, isFiller, splitsOf } from '../text/typing';
import { wordsOf } from '../text/words';
import { completionsOf, lineOf, Query, Term } from './Query';
import type { WordIndex } from './WordIndex';

/** Each costs a few passes over all stored words. */
const WORDS_TRIED = 8;
const GUESSES_TRIED = 8;
/** Portals make slips too. */
const MOST_ROWS_OF_A_SLIP = 5;
/** Enough for one name to outweigh two everyday words. */
const NAME_WEIGHT = 2.5;
const GUESS_WEIGHT = 0.8;

/** One way to read a typed word, and the rows that it would find. */
interface Reading {
  word: string;
  /** The stem that the reader may have meant, or null for the word as typed. */
  guess: string | null;
  rows: readonly number[];
  /** Always less than that of a likelier reading. */
  weight: number;
}

/** The likeliest first: as typed, then finished or with a slip corrected. */
function readingsOf(term: Term, isUnfinished: boolean, index: WordIndex): Reading[] {
  const { word } = term;
  const typed = { guess: null, rows: index.rowsMeeting(term) };
  const { likely = [], unlikely = [] } =
    typed.rows.length <= MOST_ROWS_OF_A_SLIP ? correctionsOf(word) : {};
  const guesses = [isUnfinished ? [...likely, completionsOf(word)] : likely, unlikely]
    .flatMap((sets) => index.stemsMatching(new Term(word, sets)))
    .slice(0, GUESSES_TRIED)
    .map((guess) => ({ guess, rows: index.rowsMeeting([guess]) }));

  let weight = Infinity;
  return [typed, ...guesses]
    .filter(({ rows }) => rows.length > 0)
    .map(({ guess, rows }) => {
      const own = weightOf(guess ?? stemOf(word), rows) * (guess === null ? 1 : GUESS_WEIGHT);
      weight = Math.min(own, weight - 0.01);
      return { word, guess, rows, weight };
    });
}

/** The two stored words that were typed as one, if there are such. */
function halvesOf({ word }: Term, index: WordIndex): readonly Term[] {
  const halves = splitsOf(word).find((both) => both.every((half) => index.useOf(stemOf(half)) > 0));
  return new Query(halves?.join(' ') ?? '', { isFinished: true }).terms;
}

/** A name says more than an everyday word, and between two of a kind the rarer does. */
function weightOf(stem: string, rows: readonly number[]): number {
  const isName = /^\D/.test(stem) && !isCommonWord(stem);
  return (isName ? NAME_WEIGHT : 1) - Math.log10(rows.length) / 20;
}

/**
 * For a query that matches nothing: its most telling words that one article has together, with
 * slips corrected. Null if no word is left.
 */
export function nearestQueryOf({ terms }: Query, index: WordIndex): Query | null {
  const words = uniqBy(terms, ({ word }) => word)
    .filter(({ word }) => !isFiller(word))
    .slice(0, WORDS_TRIED)
    .flatMap((term) => {
      const readings = readingsOf(term, term === terms.at(-1), index);
      if (readings.length > 0) return [readings];
      return halvesOf(term, index).map((half) => readingsOf(half, false, index));
    });

  const weightByRow = new Map<number, number>();
  for (const readings of words) {
    // Where a row fits several readings, the likeliest is set last.
    const weights = new Map(
      readings.toReversed().flatMap(({ rows, weight }) => rows.map((row) => [row, weight])),
    );
    for (const [row, weight] of weights) weightByRow.set(row, weight + (weightByRow.get(row) ?? 0));
  }
  const [bestRow] = maxBy([...weightByRow], ([, weight]) => weight) ?? [];
  if (bestRow === undefined) return null;

  const chosen = words.flatMap(
    (readings) => readings.find(({ rows }) => rows.includes(bestRow)) ?? [],
  );
  const corrections = new Map(chosen.flatMap(({ word, guess }) => (guess ? [[word, guess]] : [])));
  return new Query(chosen.map(({ word }) => word).join(' '), { isFinished: true, corrections });
}

/** The query in words for the reader: each corrected one as the found articles spell it. */
export function wordingOf({ terms }: Query, found: readonly Article[]): string {
  const published = found.flatMap(({ title, summary }) => wordsOf(`${title} ${summary}`));
  const words = terms.map((term) => {
    const fits = (word: string) => term.matchesIn(lineOf([stemOf(word)])).length > 0;
    const distanceTo = (word: string) =>
      distance(spellingOf(term.word), spellingOf(word)) + (/[a-z]{2}/.test(word) ? 0 : 0.5);
    return fits(term.word) ? term.word : (minBy(published.filter(fits), distanceTo) ?? term.word);
  });
  return words.join(' ');
}
