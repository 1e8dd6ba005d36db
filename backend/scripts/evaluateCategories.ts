import { difference } from 'es-toolkit';
import type { Features } from '../src/categories/features';
import { categoryScoresOf, likeliestCategory } from '../src/categories/model';
import { accuracyOf, foldsBy } from './categories/evaluation';
import { readTrainingData, urlHashOf } from './categories/samples';
import { selfTrain } from './categories/training';

const asPublished = (features: Features) => features;
const byTextAlone = ({ text }: Features) => ({ text, sections: { ids: [], strength: 0 } });

function inBrief({ right, macroF1, lowestF1 }: ReturnType<typeof accuracyOf>): string {
  const share = (100 * right).toFixed(1);
  return `${share}% right, macro-F1 ${macroF1.toFixed(3)}, lowest F1 ${lowestF1.toFixed(2)}`;
}

function report(what: string, folds: ReturnType<typeof foldsBy>): void {
  const trials = folds.flatMap(({ test, training }) => {
    const model = selfTrain(training);
    return test.map((sample) => ({ sample, model }));
  });
  const accuracyFor = (view: typeof asPublished) =>
    accuracyOf(
      trials.map(({ sample, model }) => ({
        ...sample,
        given: likeliestCategory(categoryScoresOf(view(sample.features), model)),
      })),
    );

  const accuracy = accuracyFor(asPublished);
  console.log(`${trials.length} ${what}: ${inBrief(accuracy)}`);
  console.log(`With their sections hidden: ${inBrief(accuracyFor(byTextAlone))}`);
  console.table(accuracy.confusion);
}

const { recent, ...data } = await readTrainingData();
for (const key of ['day', 'portal'] as const) {
  report(
    `articles of unseen ${key}s`,
    foldsBy((sample) => sample[key], data),
  );
}
if (recent.length > 0) {
  const extra = [...data.labelled, ...difference(data.extra, recent)];
  report('unseen recent articles', foldsBy(urlHashOf, { ...data, labelled: recent, extra }));
}
