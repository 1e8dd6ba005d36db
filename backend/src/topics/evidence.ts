import { bagOf, sharedWeight, weightOf, type Bag, type KeyCode } from './bag';
import type { DetailKind } from './linkKey';
import type { StoryProfile } from './StoryProfile';

/** About three rare words. It keeps a chance word or two from counting for much in a short text. */
const PHRASE_WEIGHT = 20;
const SENTENCE_WEIGHT = 50;
/** Two rare names. More would only show that two articles are about the same people. */
const ENOUGH_NAME_WEIGHT = 14;

const hasOwnDetail = (story: StoryProfile, other: StoryProfile, kind: DetailKind) =>
  story.details.some((detail) => detail.kind === kind && !other.text.codes.includes(detail.code));

/** How many of the two titles have a detail of this kind that the other article mentions nowhere. */
export const sidesWithOwnDetail = (a: StoryProfile, b: StoryProfile, kind: DetailKind): number =>
  Number(hasOwnDetail(a, b, kind)) + Number(hasOwnDetail(b, a, kind));

const isNameIn = ({ details }: StoryProfile, code: KeyCode) =>
  details.some((detail) => detail.code === code && detail.kind === 'name');

const follows = ({ text }: StoryProfile, code: KeyCode, before: KeyCode | undefined) =>
  before !== undefined && text.codes[text.codes.indexOf(before) + 1] === code;

/** The weight of the title words, from either article, that both mention. */
function confirmedWeights(shared: Bag, a: StoryProfile, b: StoryProfile) {
  const confirmed = { names: 0, words: 0 };
  let lastName: KeyCode | undefined;
  for (const code of shared.codes) {
    if (isNameIn(a, code) || isNameIn(b, code)) {
      // A surname after its first name is still one person.
      if (!follows(a, code, lastName) || !follows(b, code, lastName))
        confirmed.names += weightOf(code);
      lastName = code;
    } else if (a.title.codes.includes(code) || b.title.codes.includes(code)) {
      confirmed.words += weightOf(code);
    }
  }
  return confirmed;
}

/** The measures from which the learned model judges whether two articles tell one story. */
export function evidenceOf(a: StoryProfile, b: StoryProfile) {
  const shared = bagOf(a.text.codes.filter((code) => b.text.codes.includes(code)));
  const confirmed = confirmedWeights(shared, a, b);
  const inBothTitles = sharedWeight(a.title, b.title);
  const restA = a.text.total - inBothTitles + SENTENCE_WEIGHT;
  const restB = b.text.total - inBothTitles + SENTENCE_WEIGHT;
  return {
    sharedNames: Math.min(1, confirmed.names / ENOUGH_NAME_WEIGHT),
    sharedWords: Math.log1p(confirmed.words / PHRASE_WEIGHT),
    sharedBeyondTitles: (shared.total - inBothTitles) / Math.sqrt(restA * restB),
    namesDisagree: Number(sidesWithOwnDetail(a, b, 'name') === 2),
  };
}
export type Evidence = ReturnType<typeof evidenceOf>;
