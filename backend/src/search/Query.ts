import type { Highlight } from '@vrelo/core';
import { escapeRegExp, uniq } from 'es-toolkit';
import type { Row } from '../news/shards/row';
import { prefixPatternsOf } from '../text/prefix';
import { stemOf } from '../text/stem';
import { wordsOf, wordSpansOf } from '../text/words';
import { otherStemsOf } from './otherStems';

/** A closing quotation mark says that the last word is whole: "rat" does not find Ratko. */
const ENDS_QUOTED = /["'“”‘’«»]$/;

/** Stems with a space on both sides of each, so that a plain pattern finds whole ones only. */
export const lineOf = (stems: readonly string[]) => ['', ...stems, ''].join(' ');

export const titleLineOf = ({ terms }: Row) => ` ${terms.title} `;
export const textLineOf = ({ terms }: Row) => ` ${terms.title} ${terms.summary} `;

/** Finds any of `patterns` as a whole stem, or a run of stems, in a line. */
export const anyStemOf = (patterns: readonly string[]) => ` (?:${uniq(patterns).join('|')})(?= )`;

/** What a reader asks for: every word, in any of its forms. One without words matches nothing. */
export class Query {
  private readonly terms: readonly RegExp[];

  constructor(text: string) {
    const words = wordsOf(text);
    const line = lineOf(words.map(stemOf));
    const unfinished = ENDS_QUOTED.test(text) ? -1 : words.length - 1;
    const termOf = (word: string, index: number) =>
      anyStemOf([
        ...[stemOf(word), ...otherStemsOf(word, line)].map(escapeRegExp),
        ...(index === unfinished ? prefixPatternsOf(word) : []),
      ]);
    this.terms = uniq(words.map(termOf)).map((term) => new RegExp(term));
  }

  get hasWords(): boolean {
    return this.terms.length > 0;
  }

  matches(line: string): boolean {
    return this.hasWords && this.terms.every((term) => term.test(line));
  }

  matchesText(text: string): boolean {
    return this.matches(lineOf(wordsOf(text).map(stemOf)));
  }

  /** Where the query's words stand in `text`, in reading order. */
  highlightsIn(text: string): Highlight[] {
    return highlightsOf(this.terms, text);
  }

  /** As `highlightsIn`, for only those words that `title` lacks. */
  highlightsBeyond(title: string, text: string): Highlight[] {
    const lacking = this.terms.filter((term) => highlightsOf([term], title).length === 0);
    return lacking.length === 0 ? [] : highlightsOf(lacking, text);
  }
}

function highlightsOf(terms: readonly RegExp[], text: string): Highlight[] {
  const spans = wordSpansOf(text);
  const line = lineOf(spans.map(({ word }) => stemOf(word)));
  const found = terms.flatMap((term) => [...line.matchAll(new RegExp(term, 'g'))]);
  let nextPlace = 0;
  return spans.flatMap(({ word, start, end }) => {
    const place = nextPlace;
    nextPlace += stemOf(word).length + 1;
    const isFound = found.some(({ index, 0: run }) => place >= index && place < index + run.length);
    return isFound ? [{ start, end }] : [];
  });
}
