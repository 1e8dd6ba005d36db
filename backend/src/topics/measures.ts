import { HOUR } from '@vrelo/core';
import { sumBy } from 'es-toolkit';
import { strengthOf, type Group } from './Group';
import { UNKNOWN_KEY } from './model';
import { LEAST_CLOSENESS, type Neighbour, type RecentNews, type Report } from './RecentNews';
import { disagreeOn, hasNoClock } from './rules';

/** Stands in for the gap between reports of one day whose hours are unknown. */
const USUAL_GAP = 4 * HOUR;

/** A fresh report, and the reports that share most with it. */
export interface Arrival {
  readonly report: Report;
  readonly neighbours: readonly Neighbour[];
}

const isIn = (group: Group, { report: { event } }: Neighbour) =>
  event === group || event.whole === group;

export const membersOf = (group: Group, { neighbours }: Arrival): Neighbour[] =>
  neighbours.filter((it) => isIn(group, it));

const shareOf = (part: number, whole: number) => part / (whole + 1);
/** The root spreads out the low cosines, where most decisions fall. */
const cosineOf = (product: number, a: number, b: number) =>
  Math.sqrt(shareOf(product, Math.sqrt(a * b)));
const inRareWords = (weight: number) => Math.log1p(weight / UNKNOWN_KEY.rarity);

/** How much of what the smaller group says is said by the larger. */
function measureGroups(smaller: Group, larger: Group, news: RecentNews): number[] {
  const [a, b] = [smaller.profile, larger.profile];
  const [sizeA, sizeB] = [smaller.reports.length, larger.reports.length];
  let text = 0,
    title = 0,
    square = 0,
    names = 0,
    routine = 0,
    ownNames = 0;
  let product = 0,
    lasting = 0,
    sNames = 0,
    sRoutine = 0,
    ofText = 0,
    ofTitle = 0,
    titles = 0,
    titleWords = 0,
    numbers = 0,
    bestName = 0,
    exclusive = 0,
    exMax = 0,
    burst = 0,
    nameW = 0,
    wordW = 0,
    exName = 0,
    exTitle = 0,
    core = 0;
  a.uses.forEach((use, word) => {
    const weight = news.weightOf(word);
    const inText = use.texts / sizeA,
      inTitle = use.titles / sizeA,
      strength = strengthOf(use) / sizeA;
    const own = weight * weight * strength;
    text += weight * inText;
    title += weight * inTitle;
    square += own * strength;
    routine += weight * inText * word.routine;
    if (word.sort === 'name') names += own * strength;
    const other = b.uses.get(word);
    if (!other) {
      if (word.sort === 'name') ownNames += weight * inTitle;
      return;
    }
    const oText = other.texts / sizeB,
      oTitle = other.titles / sizeB,
      oStrength = strengthOf(other) / sizeB;
    const both = inText * oText;
    product += own * oStrength;
    lasting += word.rarity * word.rarity * strength * oStrength;
    sRoutine += own * oStrength * word.routine;
    ofText += weight * inText;
    ofTitle += weight * inTitle * oText;
    titles += weight * inTitle * oTitle;
    const held = (use.texts + other.texts) / (Math.exp(word.logCount) + 1);
    if (word.sort === 'name') {
      sNames += own * oStrength;
      bestName = Math.max(bestName, weight * both);
      nameW += weight * both;
      exName = Math.max(exName, held * both);
    } else if (word.sort === 'number') numbers += weight * both;
    else {
      titleWords += weight * Math.max(inTitle * oText, inText * oTitle);
      wordW += weight * both;
    }
    exclusive += held * both;
    exMax = Math.max(exMax, held * both);
    burst += Math.max(0, word.rarity - weight) * both;
    exTitle += held * inTitle;
    core += held * inText * weight;
  });
  const squareA = a.square / (sizeA * sizeA),
    squareB = b.square / (sizeB * sizeB);
  return [
    cosineOf(lasting, squareA, squareB),
    cosineOf(product, square, square),
    cosineOf(sNames, names + 20, names + 20),
    shareOf(ofText, text),
    shareOf(ofTitle, title),
    shareOf(titles, title),
    shareOf(sRoutine, product),
    inRareWords(titleWords),
    inRareWords(numbers),
    bestName,
    inRareWords(ownNames),
    Math.log1p(text),
    shareOf(routine, text),
    Math.log1p(squareB),
    Math.log(sizeA),
    Math.log(sizeB),
    Math.log1p(exclusive),
    exMax,
    exName,
    Math.log1p(burst),
    inRareWords(nameW),
    inRareWords(wordW),
    Math.log1p(exTitle),
    shareOf(core, text),
  ];
}

function sideOf(report: Report, other: Report, news: RecentNews) {
  let square = 0,
    product = 0,
    title = 0,
    covered = 0,
    titleSquare = 0,
    titleProduct = 0,
    runs = 0,
    previous = -2;
  report.words.forEach((word, index) => {
    const weight = news.weightOf(word);
    const place = other.words.indexOf(word);
    const isTitle = index < report.title.length;
    const own = weight * (isTitle ? 1.7 : 1);
    square += own * own;
    if (isTitle) {
      title += weight;
      titleSquare += weight * weight;
    }
    if (place >= 0) {
      product += own * weight * (place < other.title.length ? 1.7 : 1);
      if (isTitle) covered += weight;
      if (isTitle && place < other.title.length) titleProduct += weight * weight;
      if (place === previous + 1 && previous >= 0 && word.sort !== 'name') runs++;
    }
    previous = place;
  });
  let ownNames = 0;
  for (const { word, kind } of report.details)
    if (kind === 'name' && !other.words.includes(word)) ownNames += news.weightOf(word);
  const [first] = report.details;
  const speaker =
    first?.kind === 'name' && first.word === report.words[0] && !other.words.includes(first.word);
  return {
    square,
    product,
    titleSquare,
    titleProduct,
    covered: shareOf(covered, title),
    runs,
    ownNames,
    speaker,
  };
}

function measurePair(report: Report, other: Report, news: RecentNews): number[] {
  const a = sideOf(report, other, news),
    b = sideOf(other, report, news);
  return [
    cosineOf(a.product, a.square, b.square),
    cosineOf(a.titleProduct, a.titleSquare, b.titleSquare),
    a.covered,
    b.covered,
    Math.log1p(a.runs),
    inRareWords(a.ownNames),
    inRareWords(b.ownNames),
    Number(a.speaker) + Number(b.speaker),
    Number(disagreeOn(report, other, 'number')),
    Number(disagreeOn(report, other, 'weekday') || disagreeOn(report, other, 'relativeDay')),
  ];
}

function logHoursBetween(a: Report, b = a): number {
  const middayOr = (it: Report) => it.publishedAt + (hasNoClock(it) ? 12 * HOUR : 0);
  // Undated articles that were first seen together share an instant.
  const isUnknown = hasNoClock(a) || hasNoClock(b) || a.publishedAt === b.publishedAt;
  const gap = Math.max(Math.abs(middayOr(a) - middayOr(b)), isUnknown ? USUAL_GAP : 0);
  return Math.log(0.5 + gap / HOUR);
}

/**
 * What the networks judge by, of the fresh report's group and a group among its neighbours. A change
 * here needs `npm run topics:train`.
 */
export function measuresOf(arrival: Arrival, other: Group, news: RecentNews): number[] {
  const { report, neighbours } = arrival;
  const own = report.event.whole;
  const inside = membersOf(other, arrival);
  const [closest, nextClosest = closest] = inside;
  const closenessOf = (neighbour?: Neighbour) => neighbour?.closeness ?? LEAST_CLOSENESS;
  const groups =
    own.reports.length <= other.reports.length
      ? measureGroups(own, other, news)
      : measureGroups(other, own, news);
  return groups.concat(measurePair(report, closest?.report ?? report, news), [
    Number(other.reports.some(({ sourceId }) => sourceId === report.sourceId)),
    logHoursBetween(report, other.reports.at(0)),
    logHoursBetween(report, other.reports.at(-1)),
    Math.sqrt(closenessOf(closest)),
    Math.sqrt(closenessOf(nextClosest)),
    Math.sqrt(closenessOf(neighbours.find((it) => !isIn(other, it)))),
    shareOf(sumBy(inside, closenessOf), sumBy(neighbours, closenessOf) - 0.7),
    Math.log(news.count + 5),
  ]);
}
