import {
  importanceOf,
  MINUTE,
  newestFirst,
  pickBreaking,
  rankByImportance,
  TOP_STORY_COUNT,
  TOP_STORY_WINDOW,
  type Rankable,
} from '@vrelo/core';
import { groupBy, sum, uniq } from 'es-toolkit';

/** Top stories are exact for a reader who hides any this many sources. */
export const HIDDEN_SOURCES_COVERED = 3;
/** They stay exact this long, although every ingestion run builds the page again. */
export const PAGE_LIFE = 15 * MINUTE;

type Contender = Rankable & { sourceId: string };

/** The few articles that can be breaking or a top story for some reader, newest first. */
export function pickCandidates<T extends Contender>(articles: readonly T[], now: number): T[] {
  const kept: T[] = [];
  const crowdedOut = new Set<string>();
  for (const article of rankByImportance(articles, now)) {
    // What crowds an article out does the same to its source's older ones of equal standing.
    const peers = `${article.sourceId} ${standingOf(article)}`;
    if (crowdedOut.has(peers)) continue;
    const ahead = kept.filter((rival) => staysAhead(rival, article, now));
    const ownStory = ahead.filter((rival) => storyOf(rival) === storyOf(article));
    if (storiesLeftAfterHiding(ahead, article.sourceId) >= TOP_STORY_COUNT) crowdedOut.add(peers);
    else if (storiesLeftAfterHiding(ownStory, article.sourceId) === 0) kept.push(article);
  }
  return uniq([...kept, ...pickBreaking(articles, now)]).sort(newestFirst);
}

const storyOf = ({ topicId, id }: Contender) => topicId ?? `article/${id}`;

/** Importance once freshness has run out. */
const standingOf = (article: Contender) => importanceOf(article, Infinity);

function staysAhead(rival: Contender, article: Contender, now: number): boolean {
  const end = now + PAGE_LIFE;
  const narrowestLead = importanceOf(rival, end) - importanceOf(article, now);
  if (newestFirst(rival, article) < 0) {
    return narrowestLead >= 0 || standingOf(rival) >= standingOf(article);
  }
  return narrowestLead > 0 && end - rival.publishedAt < TOP_STORY_WINDOW;
}

/**
 * The fewest of these stories that a reader of `shownSourceId` can be left with. A story goes only
 * when all its sources are hidden, so each source answers for an equal share of it.
 */
function storiesLeftAfterHiding(articles: readonly Contender[], shownSourceId: string): number {
  const stories = Object.values(groupBy(articles, storyOf));
  const shares = new Map<string, number>();
  for (const story of stories) {
    const sourceIds = uniq(story.map(({ sourceId }) => sourceId));
    if (sourceIds.length > HIDDEN_SOURCES_COVERED || sourceIds.includes(shownSourceId)) continue;
    for (const id of sourceIds) shares.set(id, (shares.get(id) ?? 0) + 1 / sourceIds.length);
  }
  const largest = [...shares.values()].sort((a, b) => b - a).slice(0, HIDDEN_SOURCES_COVERED);
  const roundingError = 1e-9;
  return stories.length - Math.floor(sum(largest) + roundingError);
}
