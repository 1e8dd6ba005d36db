import { stemOf, stemsOf } from '../text/stem';
import { wordsOf } from '../text/words';
import { articleTermsOf, splitKicker } from './articleTerms';
import { LABELS } from './keyLists';
import { keysIn } from './keys';

const LABEL_STEMS = new Set(stemsOf(LABELS));

/** Where a label can stand. Outside brackets it is set off by a separator or by shouting. */
const LABEL_PLACES = [
  /[([][^()[\]]*[)\]]/gu,
  /^(?:\p{L}+ ?[/+] ?)?\p{L}+(?: ?[:/|!]| [–-] )/u,
  /^\p{L}+ ?\//u,
  /^\p{Lu}+(?: ?[/+,] ?\p{Lu}+)?(?= \P{Ll})/u,
  /[\s/]\p{Lu}+[ /+,]+\p{Lu}+$/u,
  /[\s/]\p{Lu}+$/u,
  / [/|–-] \p{L}+$/u,
];
const STRAY_SEPARATORS = /^[\s:/|–-]+(?!\d)|[\s:/|,–-]{1,9}$/g;

const FEWEST_WORDS_LEFT = 3;

function isLabel(text: string): boolean {
  const words = wordsOf(text).filter((word) => word.length > 1);
  return words.length > 0 && words.every((word) => LABEL_STEMS.has(stemOf(word)));
}

const withoutLabelAt = (headline: string, place: RegExp) =>
  headline
    .replace(place, (text) => (isLabel(text) ? ' ' : text))
    .replace(/\s+/g, ' ')
    .replace(/ (?=[:,] )/g, '')
    .replace(STRAY_SEPARATORS, '')
    .trim();

/** A kicker stays when it has a name, a number or a day that the rest of the headline lacks. */
function withoutKicker(headline: string): string {
  const split = splitKicker(headline);
  if (!split) return headline;
  const { title: kicker, summary: rest, names } = articleTermsOf(split.kicker, split.headline);
  const details = [...keysIn(names), ...keysIn(kicker).filter(({ kind }) => kind !== null)];
  const left = keysIn(rest).map(({ text }) => text);
  const standsAlone =
    left.length >= FEWEST_WORDS_LEFT && details.every(({ text }) => left.includes(text));
  return standsAlone ? split.headline : headline;
}

/** A headline without labels such as "(FOTO)" and without a shouted kicker, to name a topic. */
export function topicTitleOf(headline: string): string {
  return withoutKicker(LABEL_PLACES.reduce(withoutLabelAt, headline)) || headline;
}
