import { countBy, maxBy } from 'es-toolkit';
import type { Group } from '../../src/topics/Group';
import { Linker, type Judge } from '../../src/topics/Linker';
import {
  likelihoodOf,
  type Networks,
  type Question,
  type Vocabulary,
} from '../../src/topics/model';
import { headlinesOfPair, thinned, type Corpus, type Headline } from './corpus';
import { fitNetwork, type Example } from './network';
import { repeatableRandom } from './random';

/** Sparse news is learned from thinned copies of each labelled block. */
const THINNED_SHARES = [0.4, 0.2, 0.1, 0.1, 0.05, 0.05, 0.05];
/** The labelled pairs are mostly `same`, and with two articles alone a wrong link is the worse fault. */
const PAIR_REPEATS = { same: 1, different: 3 };
const LABELS = { sameEvent: 'event', sameMatter: 'matter' } as const;

/** The commonest of some labels. Null if that is no label. */
export function commonestOf(labels: readonly (string | null | undefined)[]): string | null {
  const known = labels.filter((label) => typeof label === 'string');
  return maxBy(Object.entries(countBy(known, String)), ([, count]) => count)?.[0] ?? null;
}

/**
 * Learns from the questions that the linker asks on labelled days: first with every answer right, and
 * then with the first networks' answers, so that it also meets groups that hold mistakes.
 */
export function learnNetworks(
  { blocks, pairs }: Pick<Corpus, 'blocks' | 'pairs'>,
  vocabulary: Vocabulary,
): Networks {
  const random = repeatableRandom();
  const examples: Record<Question, Example[]> = { sameEvent: [], sameMatter: [] };

  function collect(headlines: readonly Headline[], networks?: Networks): void {
    const byId = new Map(headlines.map((it) => [it.id, it]));
    const labelOf = ({ reports }: Group, field: 'event' | 'matter') =>
      commonestOf(reports.map(({ id }) => byId.get(id)?.[field]));
    const judge: Judge = (question, measures, own, other) => {
      const [a, b] = [own, other].map((group) => labelOf(group, LABELS[question]));
      const isSame = a !== null && a === b;
      const isStray = labelOf(own, 'matter') !== labelOf(other, 'matter');
      const cost = question === 'sameEvent' && isStray ? 1.4 : 1;
      if (a && b) examples[question].push({ measures, isSame, cost });
      return networks ? likelihoodOf(networks[question], measures) : Number(isSame);
    };
    const linker = new Linker(vocabulary, judge);
    for (const headline of headlines) linker.link(headline);
  }

  function learnAfter(networks?: Networks): Networks {
    for (const block of blocks) {
      collect(block, networks);
      for (const share of THINNED_SHARES) collect(thinned(block, share, random), networks);
    }
    for (const pair of pairs) {
      for (let i = 0; i < PAIR_REPEATS[pair.label]; i++) collect(headlinesOfPair(pair), networks);
    }
    return {
      sameEvent: fitNetwork(examples.sameEvent, random),
      sameMatter: fitNetwork(examples.sameMatter, random),
    };
  }

  return learnAfter(learnAfter());
}
