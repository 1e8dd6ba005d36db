import {
  HOUR,
  importanceOf,
  newestFirst,
  pickBreaking,
  rankByImportance,
  TOP_STORY_COUNT,
  TOP_STORY_WINDOW,
  type Rankable,
} from '@vrelo/core';
import { groupBy, range, sum, uniq } from 'es-toolkit';

/** Top stories are exact for a reader who hides any this many sources. */
export const HIDDEN_SOURCES_COVERED = 3;
/** They stay exact this long on a phone that keeps the page. A whole day would double its size. */
export const PAGE_LIFE = 6 * HOUR;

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

/** A rival can fall behind only as it turns another hour old, when it loses a point or its place. */
function staysAhead(rival: Contender, article: Contender, now: number): boolean {
  const isNewer = newestFirst(rival, article) < 0;
  if (isNewer && standingOf(rival) >= standingOf(article)) return true;
  const end = Math.min(now + PAGE_LIFE, article.publishedAt + TOP_STORY_WINDOW - 1);
  if (end - rival.publishedAt >= TOP_STORY_WINDOW) return false;
  return range(rival.publishedAt, end + 1, HOUR)
    .filter((time) => time > now)
    .map((time) => importanceOf(rival, time) - importanceOf(article, time))
    .every((lead) => lead > 0 || (lead === 0 && isNewer));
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
