import type { Highlight } from '@vrelo/core';
import { escapeRegExp, memoize, partition, uniq } from 'es-toolkit';
import type { Row } from '../news/shards/row';
import { stemOf, stemsOf, type StemSet } from '../text/stem';
import { prefixPatternsOf } from '../text/typing';
import { otherNamesAt, readingsOf, variantsOf } from '../text/variants';
import { wordsOf, wordSpansOf } from '../text/words';

/** A closing quotation mark says that the last word is whole: "rat" does not find Ratko. */
const ENDS_QUOTED = /["'“”‘’«»]$/;

/** Stems with a space on both sides of each, so that a plain pattern finds whole ones only. */
export const lineOf = (stems: readonly string[]) => ['', ...stems, ''].join(' ');

export const titleLineOf = ({ terms }: Row) => ` ${terms.title} `;
export const textLineOf = ({ terms }: Row) => ` ${terms.title} ${terms.summary} `;

export const completionsOf = (word: string): StemSet => ({
  pattern: uniq(prefixPatternsOf(word)).join('|'),
});

/** One word of a query: the stems that match it, and the names of several stems that do. */
export class Term {
  private readonly finders;

  constructor(
    readonly word: string,
    sets: readonly StemSet[],
    readonly longNames: readonly string[] = [],
  ) {
    const names = longNames.map((name): StemSet => ({ pattern: escapeRegExp(name) }));
    this.finders = [...sets, ...names].map(({ pattern, accepts }) => ({
      pattern: new RegExp(` (${pattern})(?= )`, 'g'),
      accepts: accepts && memoize(accepts),
    }));
  }

  /** Each match in a line, with the place of the space before it. */
  matchesIn(line: string): { stems: string; index: number }[] {
    const matches = [];
    for (const { pattern, accepts } of this.finders) {
      // Not `matchAll`, which would copy the pattern for each of thousands of rows.
      for (let match; (match = pattern.exec(line));) {
        const { index, 1: stems = '' } = match;
        if (accepts?.(stems) ?? true) matches.push({ stems, index });
      }
    }
    return matches;
  }
}

interface QueryOptions {
  /** Whether the last word is whole. Otherwise it also matches the words that begin with it. */
  isFinished?: boolean;
  /** The stem to look for in place of a typed word. */
  corrections?: ReadonlyMap<string, string>;
}

/** What a reader asks for: every word, in any of its variants. One without words matches nothing. */
export class Query {
  readonly terms: readonly Term[];
  readonly isFinished: boolean;

  constructor(text: string, { isFinished, corrections }: QueryOptions = {}) {
    const words = wordsOf(text);
    const stems = words.map((word) => corrections?.get(word) ?? stemOf(word));
    this.isFinished = isFinished ?? ENDS_QUOTED.test(text);
    this.terms = words.map((word, place) => {
      const corrected = corrections?.get(word);
      const [long, short] = partition(otherNamesAt(stems, place), (name) => name.includes(' '));
      const variants = variantsOf([...(corrected ? [corrected] : readingsOf(word)), ...short]);
      const isUnfinished = !this.isFinished && place === words.length - 1;
      return new Term(word, isUnfinished ? [...variants, completionsOf(word)] : variants, long);
    });
  }

  get hasWords(): boolean {
    return this.terms.length > 0;
  }

  matches(line: string): boolean {
    return this.hasWords && this.terms.every((term) => term.matchesIn(line).length > 0);
  }

  matchesText(text: string): boolean {
    return this.matches(lineOf(stemsOf(text)));
  }

  /** Where the query's words stand in `text`, in reading order. */
  highlightsIn(text: string): Highlight[] {
    return highlightsOf(this.terms, text);
  }

  /** As `highlightsIn`, for only those words that `title` lacks. */
  highlightsBeyond(title: string, text: string): Highlight[] {
    const titleLine = lineOf(stemsOf(title));
    const lacking = this.terms.filter((term) => term.matchesIn(titleLine).length === 0);
    return lacking.length === 0 ? [] : highlightsOf(lacking, text);
  }
}

function highlightsOf(terms: readonly Term[], text: string): Highlight[] {
  const spans = wordSpansOf(text).map((span) => ({ ...span, stem: stemOf(span.word) }));
  const line = lineOf(spans.map(({ stem }) => stem));
  const found = terms.flatMap((term) => term.matchesIn(line));
  let nextPlace = 0;
  return spans.flatMap(({ stem, start, end }) => {
    const place = nextPlace;
    nextPlace += stem.length + 1;
    const isFound = found.some(
      ({ index, stems }) => place >= index && place <= index + stems.length,
    );
    return isFound ? [{ start, end }] : [];
  });
}
