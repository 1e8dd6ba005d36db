import { CATEGORIES } from '@vrelo/core';
import { FEATURE_COUNT } from '../../src/categories/featureIds';
import type { FeatureGroup, Features } from '../../src/categories/features';
import { scoresOf } from '../../src/categories/model';
import type { Label } from './sample';

export interface Lesson extends Label {
  readonly features: Features;
  /** How far the label is believed, from 0 to 1. */
  readonly trust: number;
}

const EPOCHS = 10;
/** Their average depends far less on the order of the lessons than the last one does. */
const AVERAGED_EPOCHS = 8;
const LEARNING_RATE = 0.2;
const FIRST_STEP_DAMPING = 0.01;
const ALSO_RIGHT_SHARE = 0.35;
const SECTION_DROPOUT = 0.4;
const TEXT_DROPOUT = 0.4;
const SECTION_ONLY_SHARE = 0.1;

/** The Park–Miller generator, so that the same files always give the same weights. */
function repeatableRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => (state = (state * 48271) % modulus) / modulus;
}

function shuffled(lessons: readonly Lesson[], random: () => number): Lesson[] {
  return lessons
    .map((lesson) => ({ lesson, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ lesson }) => lesson);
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

/** By how much each category's probability exceeds what the lesson asks for. */
function errorsOf(scores: readonly number[], { category, alsoRight, trust }: Lesson): number[] {
  const best = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - best));
  const total = odds.reduce((sum, value) => sum + value);
  return odds.map((value, column) => {
    const first = CATEGORIES[column] === category ? 1 - ALSO_RIGHT_SHARE : 0;
    const second = CATEGORIES[column] === (alsoRight ?? category) ? ALSO_RIGHT_SHARE : 0;
    return trust * (value / total - first - second);
  });
}

/** Multinomial logistic regression, by AdaGrad with one step size for each feature. */
export function fitWeights(lessons: readonly Lesson[]): Float32Array {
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
    for (const lesson of shuffled(lessons, random)) {
      const groups = withDropout(lesson.features, random);
      const errors = errorsOf(scoresOf(groups, weights), lesson);
      for (const group of groups) descend(group, errors);
    }
    if (epoch < EPOCHS - AVERAGED_EPOCHS) continue;
    weights.forEach((weight, cell) => {
      average[cell] = (average[cell] ?? 0) + weight / AVERAGED_EPOCHS;
    });
  }
  return average;
}
