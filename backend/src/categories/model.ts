import { CATEGORIES, type Category } from '@vrelo/core';
import { sum } from 'es-toolkit';
import type { FeatureGroup, Features } from './features';

/** A row for each feature and a column for each category: bytes as shipped, floats in training. */
type Weights = Int8Array | Float32Array;

export interface Model {
  weights: Weights;
  /** What a weight of 1 stands for. */
  scale: number;
}

const COLUMNS = CATEGORIES.length;

function sumOf(ids: readonly number[], weights: Weights, column: number): number {
  let total = 0;
  for (let i = 0; i < ids.length; i++) total += weights[(ids[i] ?? 0) * COLUMNS + column] ?? 0;
  return total;
}

/** The features' weights, added up for each of `CATEGORIES`. */
export function totalsOf(groups: readonly FeatureGroup[], weights: Weights): number[] {
  return CATEGORIES.map((_, column) => {
    let total = 0;
    for (const { ids, strength } of groups) total += strength * sumOf(ids, weights, column);
    return total;
  });
}

export function probabilitiesOf(totals: readonly number[], scale = 1): number[] {
  const best = Math.max(...totals);
  const odds = totals.map((total) => Math.exp(scale * (total - best)));
  const all = sum(odds);
  return odds.map((value) => value / all);
}

/** The likelihood of each of `CATEGORIES`, in whole percent. */
export function categoryScoresOf(
  { sections, text }: Features,
  { weights, scale }: Model,
): number[] {
  const totals = totalsOf([sections, ...text], weights);
  return probabilitiesOf(totals, scale).map((probability) => Math.round(100 * probability));
}

/** With no word and no section to go by, all are equal, and the last is "other". */
export function likeliestCategory(scores: readonly number[]): Category {
  return CATEGORIES[scores.lastIndexOf(Math.max(...scores))] ?? 'other';
}
