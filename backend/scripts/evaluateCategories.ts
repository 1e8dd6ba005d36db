import { difference, groupBy } from 'es-toolkit';
import { eventCategoryOf } from '../src/categories/categorise';
import type { Features } from '../src/categories/features';
import { categoryScoresOf } from '../src/categories/model';
import { articleTermsOf } from '../src/topics/articleTerms';
import { linkArticles } from '../src/topics/linkArticles';
import { accuracyOf, foldsBy } from './categories/evaluation';
import { readTrainingData, urlHashOf, type Sample } from './categories/samples';
import { selfTrain } from './categories/training';

const { recent, ...data } = await readTrainingData();

const byTextAlone = ({ text }: Features) => ({ text, sections: { ids: [], strength: 0 } });

/** For the url of each article that has a time, the features of all its event's reports. */
function eventsAmong(samples: readonly Sample[]): Map<string, Features[]> {
  const rows = samples
    .map(({ url, portal, title, summary, publishedAt, features }) => ({
      id: url,
      sourceId: portal,
      publishedAt: Date.parse(publishedAt ?? ''),
      terms: articleTermsOf(title, summary),
      features,
    }))
    .filter(({ publishedAt }) => !Number.isNaN(publishedAt));
  const { eventIds } = linkArticles([], rows);
  const events = Object.values(groupBy(rows, ({ id }) => eventIds.get(id) ?? id));
  return new Map(
    events.flatMap((reports) => reports.map(({ id }) => [id, reports.map((it) => it.features)])),
  );
}

const events = eventsAmong(data.unlabelled);

function inBrief({ right, macroF1, lowestF1 }: ReturnType<typeof accuracyOf>): string {
  const share = (100 * right).toFixed(1);
  return `${share}% right, macro-F1 ${macroF1.toFixed(3)}, lowest F1 ${lowestF1.toFixed(2)}`;
}

function report(what: string, folds: ReturnType<typeof foldsBy>): void {
  const trials = folds.flatMap(({ test, training }) => {
    const model = selfTrain(training);
    return test.map((sample) => ({ sample, model }));
  });
  const accuracyFor = (evidenceOf: (sample: Sample) => Features[]) =>
    accuracyOf(
      trials.map(({ sample, model }) => ({
        ...sample,
        given: eventCategoryOf(evidenceOf(sample).map((it) => categoryScoresOf(it, model))),
      })),
    );

  const accuracy = accuracyFor(({ url, features }) => events.get(url) ?? [features]);
  console.log(`${trials.length} ${what}: ${inBrief(accuracy)}`);
  console.log(`Without their events: ${inBrief(accuracyFor((it) => [it.features]))}`);
  console.log(`Without sections too: ${inBrief(accuracyFor((it) => [byTextAlone(it.features)]))}`);
  console.table(accuracy.confusion);
}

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
