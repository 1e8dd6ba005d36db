import { CATEGORIES, type Category } from '@vrelo/core';
import type { FeatureGroup, Features } from './features';

/** A row for each feature and a column for each category: bytes as shipped, floats in training. */
export type Weights = Int8Array | Float32Array;

const COLUMNS = CATEGORIES.length;

function sumOf(ids: readonly number[], weights: Weights, column: number): number {
  let sum = 0;
  for (let i = 0; i < ids.length; i++) sum += weights[(ids[i] ?? 0) * COLUMNS + column] ?? 0;
  return sum;
}

/** A score for each of `CATEGORIES`. */
export function scoresOf(groups: readonly FeatureGroup[], weights: Weights): number[] {
  return CATEGORIES.map((_, column) => {
    let score = 0;
    for (const { ids, strength } of groups) score += strength * sumOf(ids, weights, column);
    return score;
  });
}

export function likeliestCategory({ sections, text }: Features, weights: Weights): Category {
  const scores = scoresOf([sections, ...text], weights);
  const best = Math.max(...scores);
  // With no word and no section to go by, every score is 0.
  return CATEGORIES.find((_, column) => best > 0 && scores[column] === best) ?? 'other';
}
