import type { Category } from '@vrelo/core';
import model from './categories.model.json' with { type: 'json' };
import { featuresOf, type FiledStory } from './features';
import { likeliestCategory } from './model';

const weights = new Int8Array(Buffer.from(model.weights, 'base64'));

/** Weighs where the portal filed a story against what its title and summary say. */
export function categorise(story: FiledStory): Category {
  return likeliestCategory(featuresOf(story), weights);
}
