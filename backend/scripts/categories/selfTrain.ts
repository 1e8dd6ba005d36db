import { likeliestCategory } from '../../src/categories/model';
import { fitWeights } from './regression';
import type { TrainingData } from './trainingData';

const TRUST_IN_GUESSES = 0.3;

/** Only the order of the scores matters, so the scale need not be kept. */
function asBytes(weights: Float32Array): Int8Array {
  const largest = weights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0);
  return Int8Array.from(weights, (weight) => Math.round((127 * weight) / largest));
}

/**
 * A first model guesses the categories of the unlabelled rows, helped by their sections. The final
 * one learns from labels and guesses together, and so meets many times as many words.
 */
export function selfTrain({ labelled, extra, unlabelled }: TrainingData): Int8Array {
  const known = [...labelled, ...extra].map((sample) => ({ ...sample, trust: 1 }));
  const knownUrls = new Set(known.map(({ url }) => url));
  const teacher = fitWeights(known);
  const guessed = unlabelled
    .filter(({ url }) => !knownUrls.has(url))
    .map(({ features }) => ({
      features,
      category: likeliestCategory(features, teacher),
      trust: TRUST_IN_GUESSES,
    }));
  return asBytes(fitWeights([...known, ...guessed]));
}
