import { mapValues, minBy, partition, range, sumBy } from 'es-toolkit';
import { judgeBy } from '../../src/topics/model';
import { repeatableRandom } from '../categories/training';
import { headlinesOfPair, readCorpus, thinned, type Headline } from './corpus';
import { learnRegressions } from './learn';
import { linkAll, pairScoresOf, scoresOf, type Scores } from './scores';
import { learnVocabulary } from './vocabulary';

const THINNED_SHARE = 0.1;
const THINNED_COPIES = 10;

function totalOf(runs: readonly Scores[]): Record<string, string> {
  return mapValues(runs[0] ?? {}, (_, name) => {
    const count = sumBy(runs, (scores) => scores[name]?.[0] ?? 0);
    const total = sumBy(runs, (scores) => scores[name]?.[1] ?? 0);
    return `${((100 * count) / total).toFixed(1)}% of ${total}`;
  });
}

const { stream, blocks, pairs } = await readCorpus();
const random = repeatableRandom();
const middleOf = (block: readonly Headline[]) => block[block.length >> 1]?.publishedAt ?? 0;

// Each block is linked by a model that has seen nothing of it, nor of the days around it.
const results = blocks.map((block) => {
  const isHeldOut = ({ publishedAt }: Headline) =>
    minBy(blocks, (it) => Math.abs(middleOf(it) - publishedAt)) === block;
  const [ownPairs, otherPairs] = partition(pairs, ({ a }) => isHeldOut(a));
  const vocabulary = learnVocabulary(stream.filter((it) => !isHeldOut(it)));
  const others = { blocks: blocks.filter((it) => it !== block), pairs: otherPairs };
  const regressions = learnRegressions(others, vocabulary);
  const link = (headlines: readonly Headline[]) =>
    linkAll(headlines, vocabulary, judgeBy(regressions));
  return {
    name: `around ${new Date(middleOf(block)).toISOString().slice(0, 10)}`,
    whole: scoresOf(link(block)),
    sparse: range(THINNED_COPIES).map(() => scoresOf(link(thinned(block, THINNED_SHARE, random)))),
    pairs: ownPairs.map((pair) => pairScoresOf(link(headlinesOfPair(pair)))),
  };
});

console.table({
  ...Object.fromEntries(results.map(({ name, whole }) => [name, totalOf([whole])])),
  thinned: totalOf(results.flatMap(({ sparse }) => sparse)),
});
console.table({ pairs: totalOf(results.flatMap((result) => result.pairs)) });
