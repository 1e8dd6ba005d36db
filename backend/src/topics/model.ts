import shipped from './linking.model.json' with { type: 'json' };

/** A hidden unit of a neural network, which adds `output` times its activation to the log-odds. */
export interface Unit {
  readonly weights: number[];
  bias: number;
  output: number;
}

/** Whether an article reports a known event, and whether two groups of reports tell of one matter. */
export type Question = 'sameEvent' | 'sameMatter';
export type Networks = Readonly<Record<Question, readonly Unit[]>>;

/** What holds for a key in any month's news. */
export interface KeyFacts {
  /** Minus the logarithm of the share of articles that have it. */
  readonly rarity: number;
  /** How much it makes unrelated articles look alike, as the words of accident reports do. */
  readonly routine: number;
}
export type Vocabulary = ReadonlyMap<string, KeyFacts>;

export const UNKNOWN_KEY: KeyFacts = { rarity: 7, routine: 0 };

export const NETWORKS: Networks = shipped.networks;
export const VOCABULARY: Vocabulary = new Map(
  Object.entries(shipped.vocabulary).map(([text, [rarity = 0, routine = 0]]) => [
    text,
    { rarity, routine },
  ]),
);

export function activationOf({ weights, bias }: Unit, measures: readonly number[]): number {
  let sum = bias;
  for (let i = 0; i < weights.length; i++) sum += (weights[i] ?? 0) * (measures[i] ?? 0);
  return Math.max(0, sum);
}

/** From 0 to 1. */
export function likelihoodOf(network: readonly Unit[], measures: readonly number[]): number {
  let logOdds = 0;
  for (const unit of network) logOdds += unit.output * activationOf(unit, measures);
  return 1 / (1 + Math.exp(-logOdds));
}
