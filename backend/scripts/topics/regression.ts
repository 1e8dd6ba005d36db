import { meanBy, sum, zipObject } from 'es-toolkit';
import type { Measures } from '../../src/topics/measures';
import { likelihoodOf, type Regression } from '../../src/topics/model';

export interface Example {
  readonly measures: Measures;
  readonly isSame: boolean;
  /** What a wrong answer to it costs. */
  readonly cost: number;
}

const STEPS = 1_000_000;
const FIRST_STEP_SIZE = 0.002;
const WEIGHT_DECAY = 0.002;

/** Stochastic gradient descent on standardised measures. The result takes them as they are. */
export function fitRegression(examples: readonly Example[], random: () => number): Regression {
  const names = Object.keys(examples[0]?.measures ?? {});
  const rows = examples.map((it) => ({ ...it, values: Object.values(it.measures) }));
  const scales = names.map((_, i) => {
    const mean = meanBy(rows, ({ values }) => values[i] ?? 0);
    const variance = meanBy(rows, ({ values }) => ((values[i] ?? 0) - mean) ** 2);
    return { mean, spread: Math.sqrt(variance) || 1 };
  });
  for (const row of rows) {
    row.values = scales.map(({ mean, spread }, i) => ((row.values[i] ?? 0) - mean) / spread);
  }

  const weights = names.map(() => 0);
  let bias = 0;
  for (let step = 0; step < STEPS; step++) {
    const row = rows[Math.floor(random() * rows.length)];
    if (!row) break;
    const size = FIRST_STEP_SIZE * (1 - step / STEPS);
    const error = row.cost * (likelihoodOf(row.values, weights, bias) - Number(row.isSame));
    weights.forEach((weight, i) => {
      weights[i] = weight - size * (error * (row.values[i] ?? 0) + WEIGHT_DECAY * weight);
    });
    bias -= size * error;
  }

  const unscaled = scales.map(({ spread }, i) => (weights[i] ?? 0) / spread);
  return {
    bias: bias - sum(scales.map(({ mean }, i) => mean * (unscaled[i] ?? 0))),
    weights: zipObject(names, unscaled),
  };
}
