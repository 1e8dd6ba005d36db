import { DAY, HOUR, TOPIC_LINK_WINDOW } from '@vrelo/core';
import { stemsOf } from '../text/stem';
import { ACCIDENT_WORDS, DAILY_WORDS } from './keyLists';
import type { DetailKind } from './keys';
import type { Report, Word } from './RecentNews';

/**
 * What two articles settle without the model. Twins have near-identical titles. Rivals are the same
 * kind of news with another place, name or day. A recount differs only in a number, so it is another
 * event, but may be the same matter.
 */
export type Verdict = 'twin' | 'rival' | 'recount';

const NEAR_IDENTICAL_SHARE = 0.8;
const FEWEST_WORDS_UNDER_A_KICKER = 3;
/** Less than a day, since a daily column does not keep to one hour. */
const NEXT_EDITION = 16 * HOUR;

const timeBetween = (a: Report, b: Report): number => Math.abs(a.publishedAt - b.publishedAt);

/** A date without a clock is read as midnight, in UTC or in Sarajevo's winter or summer. */
export const hasNoClock = ({ publishedAt }: Report): boolean =>
  publishedAt % HOUR === 0 && (publishedAt + 2 * HOUR) % DAY <= 2 * HOUR;

/** Two sources within two hours. A report without a clock may be of any hour of its day. */
export function mayStartTopic(a: Report, b: Report): boolean {
  const earlier = a.publishedAt < b.publishedAt ? a : b;
  const longestGap = hasNoClock(earlier) ? DAY - 1 : TOPIC_LINK_WINDOW;
  return a.sourceId !== b.sourceId && timeBetween(a, b) <= longestGap;
}

function hasWordOf(list: string): (report: Report) => boolean {
  const pattern = new RegExp(`\\b(?:${stemsOf(list).join('|')})\\b`);
  return ({ terms }) => pattern.test(terms.title) || pattern.test(terms.summary);
}

export const isDailyColumn = hasWordOf(DAILY_WORDS);
const isAccident = hasWordOf(ACCIDENT_WORDS);

const countShared = (a: readonly Word[], b: readonly Word[]) =>
  a.reduce((count, word) => (b.includes(word) ? count + 1 : count), 0);

/** The same words in any order with hardly a change, or one headline with a kicker or a tail. */
function areNearIdentical(a: readonly Word[], b: readonly Word[], shared: number): boolean {
  if (2 * shared >= NEAR_IDENTICAL_SHARE * (a.length + b.length)) return true;
  if (shared < Math.min(a.length, b.length) || shared < FEWEST_WORDS_UNDER_A_KICKER) return false;
  const [short, long] = a.length <= b.length ? [a, b] : [b, a];
  return [long.slice(0, shared), long.slice(-shared)].some(
    (end) => countShared(end, short) === shared,
  );
}

/** Kickers are each portal's own, so one headline under any of them is one event, unless it is vague. */
function haveOneHeadline({ headline, details }: Report, other: Report): boolean {
  const { length } = headline;
  if (length !== other.headline.length || countShared(headline, other.headline) < length)
    return false;
  const names = details.filter(({ word, kind }) => kind === 'name' && headline.includes(word));
  return length > (names.length || FEWEST_WORDS_UNDER_A_KICKER);
}

const timesIn = ({ details }: Report, word: Word) =>
  details.filter((it) => it.word === word).length;

/** Numbers are counted, since 1:1 is not 1:0. */
const detailsOnlyIn = (report: Report, other: Report) =>
  report.details.filter(({ word, kind }) =>
    kind === 'number' ? timesIn(report, word) > timesIn(other, word) : !other.title.includes(word),
  );

const hasOwnDetail = (report: Report, other: Report, kind: DetailKind | null) =>
  report.details.some((it) => it.kind === kind && !other.words.includes(it.word));

/** Each title has a detail of this kind that the other article mentions nowhere. */
export const disagreeOn = (a: Report, b: Report, kind: DetailKind | null): boolean =>
  hasOwnDetail(a, b, kind) && hasOwnDetail(b, a, kind);

const shareAName = (a: Report, b: Report) =>
  a.words.some((word) => word.sort === 'name' && b.words.includes(word));

function verdictOfTitles(a: Report, b: Report): Verdict | null {
  const shared = countShared(a.title, b.title);
  if (shared === 0) return null;
  const ownA = detailsOnlyIn(a, b);
  const ownB = detailsOnlyIn(b, a);
  const disputed = ownA
    .concat(ownB)
    .filter(
      ({ kind }) => ownA.some((it) => it.kind === kind) && ownB.some((it) => it.kind === kind),
    );
  const difference = disputed.every(({ kind }) => kind === 'number') ? 'recount' : 'rival';
  if (haveOneHeadline(a, b)) return disputed.length === 0 ? 'twin' : difference;

  const isUndisputed = (word: Word) => !disputed.some((it) => it.word === word);
  const restA = a.title.filter(isUndisputed);
  const restB = b.title.filter(isUndisputed);
  if (!areNearIdentical(restA, restB, shared)) return null;
  if (disputed.length === 0) {
    // A detail that stands in place of another word may be a difference: "treći" for "uvodni".
    const swapsWords = Math.min(restA.length, restB.length) > shared;
    return swapsWords && ownA.length + ownB.length > 0 ? null : 'twin';
  }
  if (Math.max(restA.length, restB.length) <= shared) return difference;
  // Reworded titles may each have picked another detail of one event, as the summaries would show.
  return disputed.some(({ kind }) => disagreeOn(a, b, kind)) ? difference : null;
}

/** The count spares most pairs a verdict. */
export const isCopy = (a: Report, b: Report): boolean =>
  a.sourceId !== b.sourceId &&
  2 * countShared(a.title, b.title) > Math.min(a.headline.length, b.headline.length) &&
  verdictOf(a, b) === 'twin';

export function verdictOf(a: Report, b: Report): Verdict | null {
  const verdict = verdictOfTitles(a, b);
  if (timeBetween(a, b) >= NEXT_EDITION) {
    const mayRecur =
      a.sourceId === b.sourceId || a.details.some(({ kind }) => kind === 'relativeDay');
    if ((verdict === 'twin' && mayRecur) || (isDailyColumn(a) && isDailyColumn(b))) return 'rival';
    if (verdict === 'twin') return null;
  }
  if (verdict !== null || shareAName(a, b)) return verdict;
  const areTwoAccidents = timeBetween(a, b) > TOPIC_LINK_WINDOW && isAccident(a) && isAccident(b);
  return areTwoAccidents || disagreeOn(a, b, 'name') ? 'rival' : null;
}
