import { newestFirst } from './article';
import type { Category } from './categories';
import type { Candidate } from './frontPage';
import { BREAKING_WINDOW, TOP_STORY_COUNT, TOP_STORY_WINDOW } from './limits';
import { HOUR } from './time';

const MOST_REPORTED_COUNT = 3;
/** A category's block needs two stories, and the first from this many sources. */
const SOURCES_TO_STAND_OUT = 3;

type Scored = Pick<Candidate, 'isBreaking' | 'isTop' | 'sourceCount' | 'publishedAt'>;

export type Rankable = Scored &
  Pick<
    Candidate,
    | 'id'
    | 'category'
    | 'eventId'
    | 'eventSourceIds'
    | 'topicId'
    | 'breakingAt'
    | 'storyLastAt'
    | 'cardRank'
  >;

/** The four parts of an article's importance. */
function pointsOf({ isBreaking, isTop, sourceCount, publishedAt }: Scored, now: number) {
  const wholeHours = Math.max(0, Math.floor((now - publishedAt) / HOUR));
  return {
    breaking: isBreaking ? 40 : 0,
    top: isTop ? 30 : 0,
    sources: Math.min(20, 5 * sourceCount),
    freshness: Math.max(0, 10 - wholeHours),
  };
}
export type Points = ReturnType<typeof pointsOf>;

const sumOf = ({ breaking, top, sources, freshness }: Points) =>
  breaking + top + sources + freshness;

export const importanceOf = (article: Scored, now: number) => sumOf(pointsOf(article, now));

const flagRankOf = ({ isBreaking, isTop }: Scored) => 2 * Number(isBreaking) + Number(isTop);

/** A story is a topic, or an event that has none. */
export const storyIdOf = ({ topicId, eventId }: Pick<Rankable, 'topicId' | 'eventId'>) =>
  topicId ?? `event/${eventId}`;

const coverageOf = ({ eventSourceIds }: Rankable) => eventSourceIds.length;

const ofToday = <T extends Rankable>(articles: readonly T[], now: number) =>
  articles.filter(({ publishedAt }) => now - publishedAt < TOP_STORY_WINDOW);

const latestFlaggedFirst = (a: Rankable, b: Rankable) =>
  (b.breakingAt ?? b.publishedAt) - (a.breakingAt ?? a.publishedAt) || newestFirst(a, b);

/** A typical report of the most widely reported event comes first. */
const widestFirst = (a: Rankable, b: Rankable) =>
  coverageOf(b) - coverageOf(a) || (a.cardRank ?? 0) - (b.cardRank ?? 0) || newestFirst(a, b);

function flaggedThenWidestFirst(a: Rankable, b: Rankable): number {
  const among = flagRankOf(a) > 0 ? latestFlaggedFirst : widestFirst;
  return flagRankOf(b) - flagRankOf(a) || among(a, b);
}

function firstOfEachStory<T extends Rankable>(articles: readonly T[]): T[] {
  const firsts = new Map<string, T>();
  for (const article of articles) {
    if (!firsts.has(storyIdOf(article))) firsts.set(storyIdOf(article), article);
  }
  return [...firsts.values()];
}

const widerStoryFirst = (a: Rankable, b: Rankable) =>
  coverageOf(b) - coverageOf(a) || b.sourceCount - a.sourceCount || newerStoryFirst(a, b);

/** The same whichever report is a story's card. */
function newerStoryFirst(a: Rankable, b: Rankable): number {
  const placeOf = (card: Rankable) => ({
    publishedAt: card.storyLastAt ?? card.publishedAt,
    id: storyIdOf(card),
  });
  return newestFirst(placeOf(a), placeOf(b));
}

/** The candidates as a reader sees them: without the articles and the coverage of other sources. */
export function candidatesAsShown<T extends Pick<Candidate, 'sourceId' | 'eventSourceIds'>>(
  candidates: readonly T[],
  isShown: (sourceId: string) => boolean,
): T[] {
  return candidates
    .filter(({ sourceId }) => isShown(sourceId))
    .map((article) => ({ ...article, eventSourceIds: article.eventSourceIds.filter(isShown) }));
}

/** The last 24 hours' articles, most important first. */
export function rankByImportance<T extends Rankable>(articles: readonly T[], now: number): T[] {
  return ofToday(articles, now).sort(
    (a, b) => importanceOf(b, now) - importanceOf(a, now) || widestFirst(a, b),
  );
}

/**
 * The last 24 hours' stories in order, each with the points of its most important article. Its card
 * is the article that an editor flagged, or else a typical report of its most widely reported event.
 */
export function scoreStories<T extends Rankable>(articles: readonly T[], now: number) {
  const today = ofToday(articles, now).sort(flaggedThenWidestFirst);
  const stories = new Map<string, { card: T; points: Points }>();
  for (const article of today) {
    // The front page has no room for a story's newest article, only for its time.
    const { sourceCount, storyLastAt = article.publishedAt } = article;
    const newest = { isBreaking: false, isTop: false, sourceCount, publishedAt: storyLastAt };
    const id = storyIdOf(article);
    for (const points of [pointsOf(article, now), pointsOf(newest, now)]) {
      const story = stories.get(id);
      if (!story) stories.set(id, { card: article, points });
      else if (sumOf(points) > sumOf(story.points)) story.points = points;
    }
  }
  return [...stories.values()].sort(
    (a, b) => sumOf(b.points) - sumOf(a.points) || widerStoryFirst(a.card, b.card),
  );
}

export function rankStories<T extends Rankable>(articles: readonly T[], now: number): T[] {
  return scoreStories(articles, now).map(({ card }) => card);
}

/** Breaking articles that are young enough for the banner, the last flagged or pushed first. */
export function pickBreaking<T extends Rankable>(articles: readonly T[], now: number): T[] {
  return articles
    .filter((article) => article.isBreaking && now - article.publishedAt < BREAKING_WINDOW)
    .sort(latestFlaggedFirst);
}

export function pickTopStories<T extends Rankable>(articles: readonly T[], now: number): T[] {
  return rankStories(articles, now).slice(0, TOP_STORY_COUNT);
}

/** What Home shows. The banner's story gives up the first card, which would only repeat it. */
export function pickHome<T extends Rankable>(articles: readonly T[], now: number) {
  const [breaking = null] = pickBreaking(articles, now);
  const topStories = pickTopStories(articles, now);
  const [first, second, ...rest] = topStories;
  if (!breaking || !first || storyIdOf(first) !== storyIdOf(breaking)) {
    return { breaking, topStories };
  }
  return { breaking, topStories: second ? [second, first, ...rest] : [] };
}

/** A category's most widely reported stories of 24 hours, or none where little stands out. */
export function pickMostReported<T extends Rankable>(
  articles: readonly T[],
  category: Category,
  now: number,
): T[] {
  const shared = ofToday(articles, now).filter(
    (it) => it.category === category && coverageOf(it) > 1,
  );
  const cards = firstOfEachStory(shared.sort(widestFirst)).sort(widerStoryFirst);
  const standsOut = cards.length > 1 && cards.some((it) => coverageOf(it) >= SOURCES_TO_STAND_OUT);
  return standsOut ? cards.slice(0, MOST_REPORTED_COUNT) : [];
}
