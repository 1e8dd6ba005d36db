import { uniq } from 'es-toolkit';
import { stemOf } from '../text/stem';
import type { ArticleTerms } from './articleTerms';
import { keysIn } from './keys';
import { UNKNOWN_KEY, VOCABULARY } from './model';

/** Below this similarity, two articles mostly share words by chance. */
export const RELATED_SIMILARITY = 0.22;

const WORDS_READ = 60;
/** A headline with "danas", "sutra" or "uživo" is soon untrue, so it keeps this share of its score. */
const STALE_SHARE = 0.6;
const LIVE = stemOf('uživo');

interface Analysed {
  readonly terms: ArticleTerms;
}

/** How many of some texts have each key. */
type Counts = ReadonlyMap<string, number>;

function countsOf(texts: readonly string[]): Counts {
  const counts = new Map<string, number>();
  for (const key of texts.flatMap((stems) =>
    uniq(keysIn(stems, WORDS_READ).map(({ text }) => text)),
  )) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

function productOf(a: Counts, b: Counts): number {
  let product = 0;
  for (const [text, count] of a) {
    const other = b.get(text);
    if (other) product += count * other * (VOCABULARY.get(text) ?? UNKNOWN_KEY).rarity;
  }
  return product;
}

function cosineTo(own: Counts): (other: Counts) => number {
  const square = productOf(own, own);
  return (other) => {
    const product = productOf(other, own);
    return product && product / Math.sqrt(square * productOf(other, other));
  };
}

const wholeTextOf = ({ title, summary }: ArticleTerms) => `${title} ${summary}`;

/**
 * Measures one article, or the articles of one topic, against others: from 0 (no telling word in
 * common) to 1 (the same words).
 */
export function similarityTo(...terms: ArticleTerms[]): (...others: ArticleTerms[]) => number {
  const cosineOf = cosineTo(countsOf(terms.map(wholeTextOf)));
  return (...others) => cosineOf(countsOf(others.map(wholeTextOf)));
}

const goesStale = ({ title }: ArticleTerms) =>
  title.split(' ').includes(LIVE) || keysIn(title).some(({ kind }) => kind === 'relativeDay');

/** Sorts rows by how close each one's headline is to what the others say. Ties keep their order. */
export function mostTypicalFirst<Row extends Analysed>(rows: readonly Row[]): Row[] {
  // A title's words count twice.
  const textsOf = ({ terms }: Row) => [terms.title, wholeTextOf(terms)];
  const all = countsOf(rows.flatMap(textsOf));
  const scored = rows.map((row) => {
    const title = countsOf([row.terms.title]);
    const own = countsOf(textsOf(row));
    const closeness =
      (productOf(title, all) - productOf(title, own)) / Math.sqrt(productOf(title, title) || 1);
    return { row, score: goesStale(row.terms) ? STALE_SHARE * closeness : closeness };
  });
  return scored.sort((a, b) => b.score - a.score).map(({ row }) => row);
}

export const mostTypical = <Row extends Analysed>(rows: readonly Row[]): Row | undefined =>
  mostTypicalFirst(rows)[0];
