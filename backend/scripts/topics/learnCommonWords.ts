import { stemOf } from '../../src/text/stem';
import type { Headline } from './corpus';

const WORD_MID_SENTENCE = /(?<=\p{Ll},? )\p{L}\p{Ll}+/gu;
const FEWEST_USES = 2;
/** Below half, since "Vlada" and "Tužilaštvo" mostly have a capital and still name nobody. */
const LEAST_LOWER_CASE_SHARE = 0.15;

/** The stems that the news writes in lower case, sorted and joined by spaces. */
export function learnCommonWords(stream: readonly Headline[]): string {
  const uses = new Map<string, { lowerCase: number; all: number }>();
  for (const { title, summary } of stream) {
    for (const word of new Set(`${title}. ${summary}`.match(WORD_MID_SENTENCE))) {
      const { lowerCase, all } = uses.get(stemOf(word)) ?? { lowerCase: 0, all: 0 };
      uses.set(stemOf(word), {
        lowerCase: lowerCase + Number(word === word.toLowerCase()),
        all: all + 1,
      });
    }
  }
  return [...uses]
    .filter(
      ([, { lowerCase, all }]) => lowerCase >= Math.max(FEWEST_USES, LEAST_LOWER_CASE_SHARE * all),
    )
    .map(([stem]) => stem)
    .sort()
    .join(' ');
}
