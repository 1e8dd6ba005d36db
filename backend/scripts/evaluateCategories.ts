import type { Features } from '../src/categories/features';
import { likeliestCategory } from '../src/categories/model';
import { foldsBy } from './categories/holdOut';
import { marksOf } from './categories/marks';
import { selfTrain } from './categories/selfTrain';
import { readTrainingData } from './categories/trainingData';

const asPublished = (features: Features) => features;
const byTextAlone = ({ text }: Features) => ({ text, sections: { ids: [], strength: 0 } });

function inBrief({ right, macroF1, lowestF1 }: ReturnType<typeof marksOf>): string {
  const share = (100 * right).toFixed(1);
  return `${share}% right, macro-F1 ${macroF1.toFixed(3)}, lowest F1 ${lowestF1.toFixed(2)}`;
}

const data = await readTrainingData();
for (const key of ['day', 'portal'] as const) {
  const trials = foldsBy(key, data).flatMap(({ test, training }) => {
    const weights = selfTrain(training);
    return test.map((sample) => ({ sample, weights }));
  });
  const marksFor = (view: typeof asPublished) =>
    marksOf(
      trials.map(({ sample, weights }) => ({
        ...sample,
        given: likeliestCategory(view(sample.features), weights),
      })),
    );

  const marks = marksFor(asPublished);
  console.log(`${trials.length} articles of unseen ${key}s: ${inBrief(marks)}`);
  console.log(`With their sections hidden: ${inBrief(marksFor(byTextAlone))}`);
  console.table(marks.confusion);
}
