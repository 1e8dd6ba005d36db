import {
  applyRules,
  isOneStory,
  MEASURES,
  weighEvidence,
  type SameStoryModel,
} from '../../src/topics/verdict';
import type { Example } from './examples';

/** A wrong link costs more than a missed one; a distant pair's label is only a guess. */
const LABEL_WEIGHTS = { same: 1, different: 3, distant: 0.05 };
const SHARE_OF_SAME_TO_LINK = 0.7;
const STEPS = 3000;
const STEP_SIZE = 2;
const PENALTY = 0.3;

const emptyModel = (): SameStoryModel => ({
  bias: 0,
  sharedNames: 0,
  sharedWords: 0,
  sharedBeyondTitles: 0,
  namesDisagree: 0,
});

/** Logistic regression by gradient descent, on the pairs that the fixed rules leave open. */
function fitWeights(examples: readonly Example[]): SameStoryModel {
  const rows = examples.flatMap(({ a, b, label }) => {
    const evidence = applyRules(a, b);
    return typeof evidence === 'string' ? [] : [{ evidence, label }];
  });
  const rate = STEP_SIZE / rows.reduce((sum, { label }) => sum + LABEL_WEIGHTS[label], 0);
  const model = emptyModel();
  for (let step = 0; step < STEPS; step++) {
    const slope = emptyModel();
    for (const { evidence, label } of rows) {
      const probability = 1 / (1 + Math.exp(-weighEvidence(evidence, model)));
      const error = LABEL_WEIGHTS[label] * (probability - Number(label === 'same'));
      slope.bias += error;
      for (const measure of MEASURES) slope[measure] += error * evidence[measure];
    }
    model.bias -= rate * slope.bias;
    for (const measure of MEASURES)
      model[measure] -= rate * (slope[measure] + PENALTY * model[measure]);
  }
  return model;
}

/** Fits the weights, then moves the bias until the wanted share of the `same` pairs link. */
export function learnSameStory(examples: readonly Example[]): SameStoryModel {
  const model = fitWeights(examples);
  const scores = examples
    .filter(({ label }) => label === 'same')
    .map(({ a, b }) => {
      const outcome = applyRules(a, b);
      if (typeof outcome !== 'string') return weighEvidence(outcome, model);
      return isOneStory(outcome) ? Number.MAX_VALUE : -Number.MAX_VALUE;
    })
    .sort((a, b) => b - a);
  const threshold = scores[Math.floor(SHARE_OF_SAME_TO_LINK * scores.length)] ?? 0;
  return { ...model, bias: model.bias - threshold };
}
