import { CATEGORIES } from '@vrelo/core';
import { FEATURE_COUNT } from '../../src/categories/featureIds';
import type { FeatureGroup, Features } from '../../src/categories/features';
import {
  categoryScoresOf,
  likeliestCategory,
  probabilitiesOf,
  totalsOf,
  type Model,
} from '../../src/categories/model';
import type { Label, TrainingData } from './samples';

interface Example extends Label {
  readonly features: Features;
  /** How far the label is believed, from 0 to 1. */
  readonly trust: number;
}

const EPOCHS = 10;
/** Their average depends far less on the order of the examples than the last one does. */
const AVERAGED_EPOCHS = 8;
const LEARNING_RATE = 0.2;
const FIRST_STEP_DAMPING = 0.01;
const ALSO_RIGHT_SHARE = 0.35;
const SECTION_DROPOUT = 0.4;
const TEXT_DROPOUT = 0.4;
const SECTION_ONLY_SHARE = 0.1;

/** The Park–Miller generator, so that the same files always give the same weights. */
export function repeatableRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => (state = (state * 48271) % modulus) / modulus;
}

function shuffled(examples: readonly Example[], random: () => number): Example[] {
  return examples
    .map((example) => ({ example, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ example }) => example);
}

/** Hides features at random, so that the model cannot lean on a section or on one month's names. */
function withDropout({ sections, text }: Features, random: () => number): FeatureGroup[] {
  if (random() < SECTION_ONLY_SHARE) return [sections];
  const thinned = text.map(({ ids, strength }) => ({
    ids: ids.filter(() => random() >= TEXT_DROPOUT),
    strength: strength / (1 - TEXT_DROPOUT),
  }));
  return random() < SECTION_DROPOUT ? thinned : [sections, ...thinned];
}

/** By how much each category's probability exceeds what the example asks for. */
function errorsOf(totals: readonly number[], { category, alsoRight, trust }: Example): number[] {
  return probabilitiesOf(totals).map((probability, column) => {
    const first = CATEGORIES[column] === category ? 1 - ALSO_RIGHT_SHARE : 0;
    const second = CATEGORIES[column] === (alsoRight ?? category) ? ALSO_RIGHT_SHARE : 0;
    return trust * (probability - first - second);
  });
}

/** Multinomial logistic regression, by AdaGrad with one step size for each feature. */
function fitWeights(examples: readonly Example[]): Float32Array {
  const random = repeatableRandom();
  const weights = new Float32Array(FEATURE_COUNT * CATEGORIES.length);
  const squaredGradients = new Float32Array(FEATURE_COUNT).fill(FIRST_STEP_DAMPING);

  function descend({ ids, strength }: FeatureGroup, errors: readonly number[]): void {
    const squaredGradient = (strength * Math.hypot(...errors)) ** 2;
    for (const id of ids) {
      const total = (squaredGradients[id] ?? 0) + squaredGradient;
      squaredGradients[id] = total;
      const step = (LEARNING_RATE * strength) / Math.sqrt(total);
      for (let column = 0; column < errors.length; column++) {
        const cell = id * errors.length + column;
        weights[cell] = (weights[cell] ?? 0) - step * (errors[column] ?? 0);
      }
    }
  }

  const average = new Float32Array(weights.length);
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    for (const example of shuffled(examples, random)) {
      const groups = withDropout(example.features, random);
      const errors = errorsOf(totalsOf(groups, weights), example);
      for (const group of groups) descend(group, errors);
    }
    if (epoch < EPOCHS - AVERAGED_EPOCHS) continue;
    weights.forEach((weight, cell) => {
      average[cell] = (average[cell] ?? 0) + weight / AVERAGED_EPOCHS;
    });
  }
  return average;
}

const TRUST_IN_GUESSES = 0.3;

function asBytes(weights: Float32Array): Model {
  const largest = weights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0);
  const scale = largest / 127;
  return { weights: Int8Array.from(weights, (weight) => Math.round(weight / scale)), scale };
}

/**
 * A first model guesses the categories of the unlabelled rows, helped by their sections. The final
 * one learns from labels and guesses together, and so meets many times as many words.
 */
export function selfTrain({ labelled, extra, unlabelled }: TrainingData): Model {
  const known = [...labelled, ...extra].map((sample) => ({ ...sample, trust: 1 }));
  const knownUrls = new Set(known.map(({ url }) => url));
  const teacher = { weights: fitWeights(known), scale: 1 };
  const guessed = unlabelled
    .filter(({ url }) => !knownUrls.has(url))
    .map(({ features }) => ({
      features,
      category: likeliestCategory(categoryScoresOf(features, teacher)),
      trust: TRUST_IN_GUESSES,
    }));
  return asBytes(fitWeights([...known, ...guessed]));
}
