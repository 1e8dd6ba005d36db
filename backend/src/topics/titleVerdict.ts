import type { KeyCode } from './bag';
import { sidesWithOwnDetail } from './evidence';
import type { Detail, StoryProfile } from './StoryProfile';

const NEAR_IDENTICAL_SHARE = 0.8;
const FEWEST_WORDS_UNDER_A_KICKER = 3;

function countShared(a: readonly KeyCode[], b: readonly KeyCode[]): number {
  let shared = 0;
  for (const code of a) if (b.includes(code)) shared++;
  return shared;
}

/** The same words in any order with hardly a change, or one headline with a kicker or a tail. */
function areNearIdentical(a: readonly KeyCode[], b: readonly KeyCode[], shared: number): boolean {
  if (2 * shared >= NEAR_IDENTICAL_SHARE * (a.length + b.length)) return true;
  const [short, long] = a.length <= b.length ? [a, b] : [b, a];
  if (shared < short.length || shared < FEWEST_WORDS_UNDER_A_KICKER) return false;
  return [long.slice(0, shared), long.slice(-shared)].some(
    (end) => countShared(end, short) === shared,
  );
}

const plainWordsIn = ({ title, details }: StoryProfile) => title.codes.length - details.length;

const timesIn = ({ details }: StoryProfile, code: KeyCode) =>
  details.filter((detail) => detail.code === code).length;

/** Numbers are counted, since 1:1 is not 1:0. */
const detailsOnlyIn = (story: StoryProfile, other: StoryProfile) =>
  story.details.filter(({ code, kind }) =>
    kind === 'number'
      ? timesIn(story, code) > timesIn(other, code)
      : !other.title.codes.includes(code),
  );

const disputedAmong = (own: readonly Detail[], others: readonly Detail[]) =>
  own.filter(({ kind }) => others.some((other) => other.kind === kind));

const titleWithout = ({ title }: StoryProfile, details: readonly Detail[]) =>
  title.codes.filter((code) => !details.some((detail) => detail.code === code));

/** Kickers are each portal's own, so one headline under any of them is one story, unless it is vague. */
function haveOneHeadline(a: StoryProfile, b: StoryProfile): boolean {
  const { codes, total } = a.headline;
  if (total !== b.headline.total || countShared(codes, b.headline.codes) < codes.length)
    return false;
  const names = a.details.filter(({ code, kind }) => kind === 'name' && codes.includes(code));
  return names.length > 0
    ? codes.length > names.length
    : codes.length > FEWEST_WORDS_UNDER_A_KICKER;
}

/**
 * What near-identical titles settle by themselves: one story, or two because a detail differs.
 * Null when the titles are further apart, and the summaries must help.
 */
export function titleVerdictOf(a: StoryProfile, b: StoryProfile): 'twin' | 'rival' | null {
  const shared = countShared(a.title.codes, b.title.codes);
  const isOneHeadline = haveOneHeadline(a, b);
  if (!isOneHeadline && 2 * shared < Math.min(plainWordsIn(a), plainWordsIn(b))) return null;

  const [ownA, ownB] = [detailsOnlyIn(a, b), detailsOnlyIn(b, a)];
  const disputed = disputedAmong(ownA, ownB);
  if (isOneHeadline) return disputed.length === 0 ? 'twin' : 'rival';

  const [restA, restB] = [titleWithout(a, disputed), titleWithout(b, disputedAmong(ownB, ownA))];
  if (!areNearIdentical(restA, restB, shared)) return null;

  if (disputed.length === 0) {
    // A detail that stands in place of another word may be a difference: "treći" for "uvodni".
    const swapsWords = Math.min(restA.length, restB.length) > shared;
    return swapsWords && ownA.length + ownB.length > 0 ? null : 'twin';
  }
  if (Math.max(restA.length, restB.length) <= shared) return 'rival';
  // Reworded titles may each have picked another detail of one story, as the summaries would show.
  return disputed.some(({ kind }) => sidesWithOwnDetail(a, b, kind) === 2) ? 'rival' : null;
}
