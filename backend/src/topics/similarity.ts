import { maxBy, uniq } from 'es-toolkit';
import type { ArticleTerms } from './articleTerms';
import { keysIn, textOf } from './keys';
import { UNKNOWN_KEY, VOCABULARY } from './model';

/** Below this similarity, two articles mostly share words by chance. */
export const RELATED_SIMILARITY = 0.22;

const WORDS_READ = 60;

/** How many of some texts have each key. */
type Counts = ReadonlyMap<string, number>;

function countsOf(texts: readonly string[]): Counts {
  const counts = new Map<string, number>();
  for (const key of texts.flatMap((stems) => uniq(keysIn(stems, WORDS_READ).map(textOf)))) {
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

/** The row whose headline is closest to what the other rows say. Ties go to the first. */
export function mostTypical<Row extends { readonly terms: ArticleTerms }>(
  rows: readonly Row[],
): Row | undefined {
  // A title's words count twice.
  const textsOf = ({ terms }: Row) => [terms.title, wholeTextOf(terms)];
  const all = countsOf(rows.flatMap(textsOf));
  return maxBy(rows, (row) => {
    const title = countsOf([row.terms.title]);
    const own = countsOf(textsOf(row));
    const others = new Map([...own].map(([key, count]) => [key, (all.get(key) ?? 0) - count]));
    return productOf(title, others) / Math.sqrt(productOf(title, title) || 1);
  });
}
