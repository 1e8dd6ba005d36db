import { CATEGORIES, type Category } from '@vrelo/core';
import type { FeatureGroup, Features } from './features';

/** A row for each feature and a column for each category: bytes as shipped, floats in training. */
export type Weights = Int8Array | Float32Array;

const COLUMNS = CATEGORIES.length;

/** A score for each of `CATEGORIES`. */
export function scoresOf(groups: readonly FeatureGroup[], weights: Weights): number[] {
  return CATEGORIES.map((_, column) => {
    let score = 0;
    for (const { ids, strength } of groups) {
      let sum = 0;
      for (const id of ids) sum += weights[id * COLUMNS + column] ?? 0;
      score += sum * strength;
    }
    return score;
  });
}

export function likeliestCategory({ sections, text }: Features, weights: Weights): Category {
  const scores = scoresOf([sections, ...text], weights);
  const best = Math.max(...scores);
  // With no word and no section to go by, every score is 0.
  return CATEGORIES.find((_, column) => best > 0 && scores[column] === best) ?? 'other';
}
