import { MINUTE } from '@vrelo/core';
import { linkStories } from '../../src/topics/linkStories';
import { articleTermsOf } from '../../src/topics/articleTerms';
import { isOneStory, verdictOf } from '../../src/topics/verdict';
import { readCorpus, type Headline, type LabelledPair } from './corpus';
import { examplesOf, type Example } from './examples';
import { learnSameStory } from './learnSameStory';

const FOLDS = 5;

interface Outcome {
  readonly label: Example['label'];
  readonly isLinked: boolean;
}

function linkAlone({ a, b, label }: LabelledPair): Outcome {
  const entryOf = ({ title, summary }: Headline, index: number) => ({
    id: String(index),
    sourceId: String(index),
    publishedAt: index * 30 * MINUTE,
    topicId: null,
    terms: articleTermsOf(title, summary),
  });
  return { label, isLinked: linkStories([], [a, b].map(entryOf)).newTopics.length > 0 };
}

/** Folds hold whole days, since the pairs about one event would give each other away. */
function crossValidate(examples: readonly Example[]): Outcome[] {
  return Array.from({ length: FOLDS }).flatMap((_, fold) => {
    const model = learnSameStory(examples.filter(({ day }) => day % FOLDS !== fold));
    return examples
      .filter(({ day }) => day % FOLDS === fold)
      .map(({ a, b, label }) => ({ label, isLinked: isOneStory(verdictOf(a, b, model)) }));
  });
}

function sharesLinked(outcomes: readonly Outcome[]) {
  const shareOf = (wanted: Outcome['label']) => {
    const all = outcomes.filter(({ label }) => label === wanted);
    const linked = all.filter(({ isLinked }) => isLinked).length;
    return `${linked} of ${all.length} (${((100 * linked) / all.length).toFixed(1)}%)`;
  };
  return { 'same linked': shareOf('same'), 'different linked': shareOf('different') };
}

const { stream, pairs } = await readCorpus();
console.table({
  'shipped model': sharesLinked(pairs.map(linkAlone)),
  'cross-validated': sharesLinked(crossValidate(examplesOf(pairs, stream))),
});
