import { hashOf } from '../text/hash';
import keyWeights from './keyWeights.model.json' with { type: 'json' };

/**
 * A link key as one small integer: its hash, and in the low bits its weight in halves. Comparing
 * short arrays of integers is several times faster than looking strings up in maps.
 */
export type KeyCode = number;

const WEIGHT_BITS = 4;

const WEIGHTS = new Map(
  Object.entries(keyWeights.byWeight).flatMap(([weight, keys]) =>
    keys.split(' ').map((key) => [key, Number(weight)]),
  ),
);

export function codeOf(key: string): KeyCode {
  return (hashOf(key) << WEIGHT_BITS) | (2 * (WEIGHTS.get(key) ?? keyWeights.rare));
}

/** The rarer a word is in the news, the more it weighs. */
export const weightOf = (code: KeyCode): number => (code & ((1 << WEIGHT_BITS) - 1)) / 2;

/** The distinct keys of a text in reading order, and their total weight. */
export interface Bag {
  readonly codes: readonly KeyCode[];
  readonly total: number;
}

export function bagOf(repeated: readonly KeyCode[]): Bag {
  const codes: KeyCode[] = [];
  let total = 0;
  for (const code of repeated) {
    if (codes.includes(code)) continue;
    codes.push(code);
    total += weightOf(code);
  }
  return { codes, total };
}

export function sharedWeight(a: Bag, b: Bag): number {
  let shared = 0;
  for (const code of a.codes) if (b.codes.includes(code)) shared += weightOf(code);
  return shared;
}

export function cosine(a: Bag, b: Bag, shared = sharedWeight(a, b)): number {
  return shared === 0 ? 0 : shared / Math.sqrt(a.total * b.total);
}
