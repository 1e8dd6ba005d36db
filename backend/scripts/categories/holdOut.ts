import { stemOf } from '../../src/text/stem';
import { wordsOf } from '../../src/text/words';
import type { Sample } from './sample';
import type { TrainingData } from './trainingData';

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
 * Each fold tests on the labelled rows of a fifth of the days or portals. It trains on no row of
 * theirs, labelled or not, and on no copy of a tested title.
 */
export function foldsBy(key: 'day' | 'portal', { labelled, extra, unlabelled }: TrainingData) {
  const values = [...new Set(labelled.map((sample) => sample[key]))].sort();
  return Array.from({ length: FOLDS }, (_, fold) => {
    const heldOut = values.filter((_, i) => Math.floor((i * FOLDS) / values.length) === fold);
    const test = labelled.filter((sample) => heldOut.includes(sample[key]));
    const isCopy = copyDetectorFor(test);
    const isFair = (sample: Sample) => !heldOut.includes(sample[key]) && !isCopy(sample);
    const training: TrainingData = {
      labelled: labelled.filter(isFair),
      extra: extra.filter(isFair),
      unlabelled: unlabelled.filter(isFair),
    };
    return { test, training };
  });
}
