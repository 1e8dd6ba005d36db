import { CATEGORIES, type Category } from '@vrelo/core';
import type { Label } from './sample';

interface Answer extends Label {
  readonly given: Category;
}

/** The share of right answers, macro-F1, and a confusion table whose rows are the truth. */
export function marksOf(answers: readonly Answer[]) {
  const marked = answers.map(({ category, alsoRight, given }) => ({
    truth: given === alsoRight ? given : category,
    given,
  }));
  const count = (truth: Category, given: Category) =>
    marked.filter((answer) => answer.truth === truth && answer.given === given).length;
  const sum = (term: (category: Category) => number) =>
    CATEGORIES.reduce((total, category) => total + term(category), 0);
  const f1Of = (category: Category) =>
    (2 * count(category, category)) /
    Math.max(
      1,
      sum((other) => count(category, other) + count(other, category)),
    );
  const rowOf = (truth: Category) => ({
    ...Object.fromEntries(CATEGORIES.map((given) => [given, count(truth, given)])),
    F1: Number(f1Of(truth).toFixed(2)),
  });

  return {
    right: sum((category) => count(category, category)) / marked.length,
    macroF1: sum(f1Of) / CATEGORIES.length,
    lowestF1: Math.min(...CATEGORIES.map(f1Of)),
    confusion: Object.fromEntries(CATEGORIES.map((truth) => [truth, rowOf(truth)])),
  };
}
