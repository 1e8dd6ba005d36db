import { range } from 'es-toolkit';
import type { Group } from '../../src/topics/Group';
import type { Judge } from '../../src/topics/Linker';
import { judgeBy, type Regressions, type Question, type Vocabulary } from '../../src/topics/model';
import { repeatableRandom } from '../categories/training';
import { headlinesOfPair, thinned, type Corpus, type Headline } from './corpus';
import { fitRegression, type Example } from './regression';
import { commonestOf, linkAll } from './scores';

/** Sparse news is learned from thinned copies of each labelled block. Thinner ones have fewer links. */
const THINNED_SHARES = [0.4, 0.2, 0.1, 0.05, 0.02].flatMap((share) =>
  range(Math.ceil(0.02 / share ** 2)).map(() => share),
);
/** The pairs were picked for being alike, so those that differ are the ones that teach. */
const PAIR_COSTS = { same: 0.1, different: 1.5 };

/**
 * Learns from the questions that the linker asks on labelled days: first with every answer right, and
 * then with the first regressions' answers, so that it also meets groups that hold mistakes.
 */
export function learnRegressions(
  { blocks, pairs }: Pick<Corpus, 'blocks' | 'pairs'>,
  vocabulary: Vocabulary,
): Regressions {
  const random = repeatableRandom();
  const examples: Record<Question, Example[]> = { sameEvent: [], sameMatter: [] };

  function collect(headlines: readonly Headline[], cost: number, answer?: Judge): void {
    const byId = new Map(headlines.map((it) => [it.id, it]));
    const labelOf = ({ reports }: Group, field: 'event' | 'matter') =>
      commonestOf(reports.map(({ id }) => byId.get(id)?.[field]));

    linkAll(headlines, vocabulary, (question, measures, own, other) => {
      const isKnown = labelOf(own, 'event') !== null && labelOf(other, 'event') !== null;
      const truth = {
        sameEvent: isKnown && labelOf(own, 'event') === labelOf(other, 'event'),
        sameMatter: isKnown && labelOf(own, 'matter') === labelOf(other, 'matter'),
      };
      if (isKnown) examples.sameMatter.push({ measures, isSame: truth.sameMatter, cost });
      if (question === 'sameEvent' && truth.sameMatter) {
        examples.sameEvent.push({ measures, isSame: truth.sameEvent, cost });
      }
      return answer ? answer(question, measures, own, other) : Number(truth[question]);
    });
  }

  function learnAfter(answer?: Judge): Regressions {
    for (const block of blocks) {
      collect(block, 1, answer);
      for (const share of THINNED_SHARES) collect(thinned(block, share, random), 1, answer);
    }
    for (const pair of pairs) collect(headlinesOfPair(pair), PAIR_COSTS[pair.label], answer);
    return {
      sameEvent: fitRegression(examples.sameEvent, random),
      sameMatter: fitRegression(examples.sameMatter, random),
    };
  }

  return learnAfter(judgeBy(learnAfter()));
}
