import { CATEGORIES, type Category } from '@vrelo/core';
import { stemOf } from '../../src/text/stem';
import { wordsOf } from '../../src/text/words';
import type { Label, Sample, TrainingData } from './samples';

const FOLDS = 5;
/** The share of all their stems that two titles must have in common to count as copies. */
const COPY_OVERLAP = 0.5;

function titleStemsOf({ title }: Sample): string[] {
  return [...new Set(wordsOf(title).map(stemOf))].filter((stem) => stem.length > 2);
}

/** Portals reprint one another, and a model that has seen the copy has seen the answer. */
function copyDetectorFor(originals: readonly Sample[]): (sample: Sample) => boolean {
  const titlesByStem = new Map<string, string[][]>();
  for (const title of originals.map(titleStemsOf)) {
    for (const stem of title) titlesByStem.set(stem, [...(titlesByStem.get(stem) ?? []), title]);
  }
  return (sample) => {
    const stems = titleStemsOf(sample);
    const shared = new Map<string[], number>();
    for (const title of stems.flatMap((stem) => titlesByStem.get(stem) ?? [])) {
      shared.set(title, (shared.get(title) ?? 0) + 1);
    }
    return [...shared].some(([title, n]) => n >= COPY_OVERLAP * (stems.length + title.length - n));
  };
}

/**
 * Each fold tests on the labelled rows of a fifth of the groups, such as days. It trains on no row of
 * theirs, labelled or not, and on no copy of a tested title.
 */
export function foldsBy(
  groupOf: (sample: Sample) => string,
  { labelled, extra, unlabelled }: TrainingData,
) {
  const values = [...new Set(labelled.map(groupOf))].sort();
  return Array.from({ length: FOLDS }, (_, fold) => {
    const heldOut = new Set(
      values.filter((_, i) => Math.floor((i * FOLDS) / values.length) === fold),
    );
    const test = labelled.filter((sample) => heldOut.has(groupOf(sample)));
    const isCopy = copyDetectorFor(test);
    const isFair = (sample: Sample) => !heldOut.has(groupOf(sample)) && !isCopy(sample);
    const training: TrainingData = {
      labelled: labelled.filter(isFair),
      extra: extra.filter(isFair),
      unlabelled: unlabelled.filter(isFair),
    };
    return { test, training };
  });
}

interface Answer extends Label {
  readonly given: Category;
}

/** The share of right answers, macro-F1, and a confusion table whose rows are the truth. */
export function accuracyOf(answers: readonly Answer[]) {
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
