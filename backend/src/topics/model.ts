import shipped from './linking.model.json' with { type: 'json' };

/** A logistic regression, with a weight for each measure, in the measures' order. */
export interface Regression {
  readonly bias: number;
  readonly weights: Readonly<Record<string, number>>;
}

/** Whether an article reports a known event, and whether two groups of reports tell of one matter. */
export type Question = 'sameEvent' | 'sameMatter';
export type Regressions = Readonly<Record<Question, Regression>>;

/** What holds for a key in any month's news. */
export interface KeyFacts {
  /** Minus the logarithm of the share of articles that have it. */
  readonly rarity: number;
  /** How much it makes unrelated articles look alike, as the words of accident reports do. */
  readonly routine: number;
}
export type Vocabulary = ReadonlyMap<string, KeyFacts>;

export const UNKNOWN_KEY: KeyFacts = { rarity: 7, routine: 0 };

export const REGRESSIONS: Regressions = shipped.regressions;
export const VOCABULARY: Vocabulary = new Map(
  Object.entries(shipped.vocabulary).map(([text, [rarity = 0, routine = 0]]) => [
    text,
    { rarity, routine },
  ]),
);

/** From 0 to 1. */
export function likelihoodOf(
  values: readonly number[],
  weights: readonly number[],
  bias: number,
): number {
  const logOdds = values.reduce((sum, value, index) => sum + value * (weights[index] ?? 0), bias);
  return 1 / (1 + Math.exp(-logOdds));
}

/** `sameEvent` is learned within matters, since reports of one event are also of one matter. */
export function judgeBy({ sameEvent, sameMatter }: Regressions) {
  const eventWeights = Object.values(sameEvent.weights);
  const matterWeights = Object.values(sameMatter.weights);
  return (question: Question, measures: Readonly<Record<string, number>>): number => {
    const values = Object.values(measures);
    const ofOneMatter = likelihoodOf(values, matterWeights, sameMatter.bias);
    if (question === 'sameMatter') return ofOneMatter;
    return ofOneMatter * likelihoodOf(values, eventWeights, sameEvent.bias);
  };
}
