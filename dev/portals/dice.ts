import { createHash } from 'node:crypto';

/** The item at `index` of a list that repeats without end. */
export function cycle<T>(items: readonly T[], index: number): T {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item ${index} in a list of ${items.length}`);
  return item;
}

export interface Dice {
  /** A whole number, both ends included. */
  between: (min: number, max: number) => number;
  pick: <T>(choices: readonly T[]) => T;
}

/** The same seed always rolls the same numbers, so a picture never changes under its address. */
export function seededDice(seed: number): Dice {
  let rolls = 0;
  const roll = () => createHash('sha1').update(`${seed}/${rolls++}`).digest().readUInt32BE();
  return {
    between: (min, max) => min + (roll() % (max - min + 1)),
    pick: (choices) => cycle(choices, roll()),
  };
}
