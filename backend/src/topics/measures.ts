import { HOUR } from '@vrelo/core';
import { sumBy } from 'es-toolkit';
import type { Group } from './Group';
import { UNKNOWN_KEY } from './model';
import {
  LEAST_CLOSENESS,
  type Arrival,
  type Neighbour,
  type RecentNews,
  type Report,
} from './RecentNews';
import { disagreeOn, hasNoClock } from './rules';

/** Stands in for the gap between reports of one day whose hours are unknown. */
const USUAL_GAP = 4 * HOUR;
const FEW_ARTICLES = 100;

const isIn = (group: Group, { report: { event } }: Neighbour) =>
  event === group || event.whole === group;

export const membersOf = (group: Group, { neighbours }: Arrival): Neighbour[] =>
  neighbours.filter((it) => isIn(group, it));

const shareOf = (part: number, whole: number) => part / (whole + 1);
const inRareWords = (weight: number) => Math.log1p(weight / UNKNOWN_KEY.rarity);
const closenessOf = (neighbour?: Neighbour) => neighbour?.closeness ?? LEAST_CLOSENESS;

/**
 * Sums over the words of the smaller group's average report. Each word counts by its weight, and by
 * the shares of the two groups' reports that have it.
 */
function weighWords(smaller: Group, larger: Group, news: RecentNews) {
  const all = { text: 0, title: 0, names: 0, routine: 0 };
  const shared = { count: 0, text: 0, titles: 0, otherTitle: 0, summaries: 0, surge: 0, owned: 0 };
  const names = { shared: 0, best: 0, mostOwned: 0 };
  const others = { numbers: 0, words: 0, titleWords: 0 };
  const { uses, reports } = larger;
  smaller.uses.forEach((use, word) => {
    const weight = news.weightOf(word);
    const inText = use.texts / smaller.reports.length;
    const inTitle = use.titles / smaller.reports.length;
    all.text += weight * inText;
    all.title += weight * inTitle;
    all.routine += weight * inText * word.routine;
    if (word.sort === 'name') all.names += weight * (inText + inTitle);

    const other = uses.get(word);
    if (!other) return;
    const inOtherText = other.texts / reports.length;
    const inOtherTitle = other.titles / reports.length;
    const inBoth = inText * inOtherText;
    // Near 1 for a word of this matter alone, and near 0 for a politician who is in all the news.
    const owned = shareOf(use.texts + other.texts, word.count + word.usualCount);
    shared.count += inText;
    shared.text += weight * inText;
    shared.titles += weight * inTitle * inOtherTitle;
    shared.otherTitle += weight * inText * inOtherTitle;
    shared.summaries += weight * (inBoth - inTitle * inOtherTitle);
    shared.surge += Math.max(0, word.rarity - weight) * inBoth;
    shared.owned += owned * inTitle;
    if (word.sort === 'name') {
      names.shared += weight * (inText + inTitle) * inOtherText;
      names.best = Math.max(names.best, weight * inBoth);
      names.mostOwned = Math.max(names.mostOwned, owned * inBoth);
    } else if (word.sort === 'number') {
      others.numbers += weight * inBoth;
    } else {
      others.words += weight * inBoth;
      others.titleWords += weight * Math.max(inTitle * inOtherText, inText * inOtherTitle);
    }
  });
  return { all, shared, names, others };
}

/** A headline often opens with its speaker, and another speaker makes another event. */
const hasOwnSpeaker = ({ details: [first], title }: Report, other: Report) =>
  first?.kind === 'name' && first.word === title[0] && !other.words.includes(first.word);

function hoursBetween(a: Report, b = a): number {
  const middayOr = (it: Report) => it.publishedAt + (hasNoClock(it) ? 12 * HOUR : 0);
  // Undated articles that were first seen together share an instant.
  const isUnknown = hasNoClock(a) || hasNoClock(b) || a.publishedAt === b.publishedAt;
  const gap = Math.max(Math.abs(middayOr(a) - middayOr(b)), isUnknown ? USUAL_GAP : 0);
  return gap / HOUR;
}

/**
 * What the model judges by, of the fresh report's group and a group among its neighbours. A change
 * here needs `npm run topics:train`.
 */
export function measuresOf(arrival: Arrival, other: Group, news: RecentNews) {
  const { report, neighbours } = arrival;
  const own = report.event.whole;
  const smaller = own.reports.length <= other.reports.length ? own : other;
  const larger = smaller === own ? other : own;
  const { all, shared, names, others } = weighWords(smaller, larger, news);
  const members = membersOf(other, arrival);
  const closest = members[0]?.report ?? report;

  return {
    sharedCount: Math.log1p(shared.count),
    sharedText: shareOf(shared.text, all.text),
    sharedTitles: shareOf(shared.titles, all.title),
    sharedWithOtherTitle: inRareWords(shared.otherTitle),
    sharedBeyondTitles: inRareWords(shared.summaries),
    sharedNames: Math.sqrt(names.shared / (all.names + UNKNOWN_KEY.rarity)),
    bestSharedName: names.best,
    sharedNumbers: inRareWords(others.numbers),
    sharedWords: inRareWords(others.words),
    sharedTitleWords: inRareWords(others.titleWords),
    surgeOfSharedWords: Math.log1p(shared.surge),
    ownedTitleWords: Math.log1p(shared.owned),
    mostOwnedName: names.mostOwned,
    sameOpening: Number(report.title[0] === closest.title[0]),

    noSharedName: Number(names.best === 0),
    noSharedTitleWord: Number(shared.titles === 0),
    otherName: Number(disagreeOn(report, closest, 'name')),
    otherNumber: Number(disagreeOn(report, closest, 'number')),
    otherSpeaker: Number(hasOwnSpeaker(report, closest)) + Number(hasOwnSpeaker(closest, report)),

    length: Math.log1p(all.text),
    routine: shareOf(all.routine, all.text),
    smallerSize: Math.log(smaller.reports.length),
    largerVocabulary: Math.log1p(larger.uses.size),
    isInLargerTopic: Number(other.whole.reports.length > other.reports.length),
    sameSource: Number(other.reports.some(({ sourceId }) => sourceId === report.sourceId)),
    sinceFirst: Math.log(0.5 + hoursBetween(report, other.reports.at(0))),
    sinceLast: Math.log(0.5 + hoursBetween(report, other.reports.at(-1))),
    sinceClosest: hoursBetween(report, closest),

    closestMember: Math.sqrt(closenessOf(members[0])),
    closestOutsider: Math.sqrt(closenessOf(neighbours.find((it) => !isIn(other, it)))),
    shareOfNeighbours:
      sumBy(members, closenessOf) / (sumBy(neighbours, closenessOf) + 2 * LEAST_CLOSENESS),
    amountOfNews: Math.log(news.count + FEW_ARTICLES),
    // Among a handful of articles, standing out from the others says nothing.
    lackOfNews: 1 / news.count,
  };
}

export type Measures = ReturnType<typeof measuresOf>;
