import { linkKeyOf, joinPhrases } from '../../src/topics/linkKey';
import { articleTermsOf } from '../../src/topics/articleTerms';
import { dayOf, type Headline } from './corpus';

const RARE_WEIGHT = 7;

function keysOf({ title, summary }: Headline): Set<string> {
  const terms = articleTermsOf(title, summary);
  return new Set(
    joinPhrases(`${terms.title} ${terms.summary}`)
      .split(' ')
      .flatMap((stem) => linkKeyOf(stem)?.key ?? []),
  );
}

/**
 * Inverse document frequency on a key's median day. A name that floods two days of news thus stays
 * rare, and only the vocabulary that lasts is marked down.
 */
export function learnKeyWeights(stream: readonly Headline[]) {
  const days = [...new Set(stream.map(dayOf))];
  const dailyShares = new Map<string, number[]>();
  for (const [index, day] of days.entries()) {
    const headlines = stream.filter((headline) => dayOf(headline) === day);
    for (const key of headlines.flatMap((headline) => [...keysOf(headline)])) {
      const shares = dailyShares.get(key) ?? days.map(() => 0);
      shares[index] = (shares[index] ?? 0) + 1 / headlines.length;
      dailyShares.set(key, shares);
    }
  }

  const keysByWeight = new Map<number, string[]>();
  for (const [key, shares] of dailyShares) {
    const median = shares.sort((a, b) => a - b)[days.length >> 1] ?? 0;
    const weight = Math.round(-2 * Math.log(median)) / 2;
    if (weight < RARE_WEIGHT) keysByWeight.set(weight, [...(keysByWeight.get(weight) ?? []), key]);
  }
  const byWeight = [...keysByWeight].map(
    ([weight, keys]) => [weight, keys.sort().join(' ')] as const,
  );
  return { rare: RARE_WEIGHT, byWeight: Object.fromEntries(byWeight) };
}
