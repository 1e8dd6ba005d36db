import { meanBy, range, sum } from 'es-toolkit';
import { activationOf, likelihoodOf, type Unit } from '../../src/topics/model';

export interface Example {
  readonly measures: readonly number[];
  readonly isSame: boolean;
  /** What a wrong answer to it costs. */
  readonly cost: number;
}

/** The mean of a few small networks depends less on chance than one large network does. */
const NETWORKS = 3;
const UNITS = 6;
const STEPS = 150_000;
const FIRST_STEP_SIZE = 0.01;
const WEIGHT_DECAY = 0.002;

/** Stochastic gradient descent on the log loss, with steps that shrink to nothing. */
function descend(examples: readonly Example[], random: () => number): Unit[] {
  const network = range(UNITS).map((index) => ({
    weights: examples[0]?.measures.map(() => 0.3 * (random() - 0.5)) ?? [],
    bias: 0.5,
    output: index % 2 === 0 ? 0.3 : -0.3,
  }));
  for (let step = 0; step < STEPS; step++) {
    const example = examples[Math.floor(random() * examples.length)];
    if (!example) break;
    const { measures, isSame, cost } = example;
    const size = FIRST_STEP_SIZE * (1 - step / STEPS);
    const error = cost * (likelihoodOf(network, measures) - Number(isSame));
    for (const unit of network) {
      const { weights, output } = unit;
      const activation = activationOf(unit, measures);
      const slope = activation > 0 ? error * output : 0;
      for (let i = 0; i < weights.length; i++) {
        weights[i] =
          (weights[i] ?? 0) * (1 - size * WEIGHT_DECAY) - size * slope * (measures[i] ?? 0);
      }
      unit.bias -= size * slope;
      unit.output -= size * (error * activation + WEIGHT_DECAY * output);
    }
  }
  return network;
}

/** Learns on standardised measures, and returns a network that takes them as they are. */
export function fitNetwork(examples: readonly Example[], random: () => number): Unit[] {
  const scales = (examples[0]?.measures ?? []).map((_, i) => {
    const mean = meanBy(examples, ({ measures }) => measures[i] ?? 0);
    const variance = meanBy(examples, ({ measures }) => ((measures[i] ?? 0) - mean) ** 2);
    return { mean, spread: Math.sqrt(variance) || 1 };
  });
  const standardised = examples.map((example) => ({
    ...example,
    measures: scales.map(({ mean, spread }, i) => ((example.measures[i] ?? 0) - mean) / spread),
  }));
  return range(NETWORKS)
    .flatMap(() => descend(standardised, random))
    .map((unit) => {
      const weights = scales.map(({ spread }, i) => (unit.weights[i] ?? 0) / spread);
      const bias = unit.bias - sum(scales.map(({ mean }, i) => mean * (weights[i] ?? 0)));
      return { weights, bias, output: unit.output / NETWORKS };
    });
}
