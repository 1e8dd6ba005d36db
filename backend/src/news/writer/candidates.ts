import {
  candidateSchema,
  CATEGORIES,
  DIGEST_MIN_ARTICLES,
  HOUR,
  newestFirst,
  oldestFirst,
  pickBreaking,
  pickMostReported,
  rankByImportance,
  rankStories,
  storyIdOf,
  TOP_STORY_COUNT,
  TOP_STORY_WINDOW,
  type Candidate,
  type Rankable,
} from '@vrelo/core';
import { chunk, groupBy, memoize, partition, uniq, uniqBy } from 'es-toolkit';
import { mostTypicalFirst } from '../../topics/similarity';
import type { Row } from '../shards/row';
import type { Articles } from './Articles';
import { bytesOf } from './PublicDocuments';

/** A story has cards from this many sources at most, for readers who hide some. */
const CARDS_PER_STORY = 4;
const RUNNERS_UP = 20;
/** A phone ranks the page again as it ages. */
const LATER = [HOUR, 3 * HOUR, 6 * HOUR];
/** No story further down is likely to reach the top ten by ageing better. */
const STORIES_RANKED_AGAIN = 300;
const SPARES_PER_READ = 4;

type Contender = Row & Rankable;
type Picked = Contender & { isSpare: boolean };

/** The day's rows from enabled sources, each with the facts of its whole event and story. */
export function contendersAmong(rows: readonly Row[], sourceIds: readonly string[]): Contender[] {
  const today = rows.toSorted(oldestFirst);
  const shown = today.filter(({ sourceId }) => sourceIds.includes(sourceId));
  const sourcesByEvent = new Map(today.map((row) => [row.eventId, row.eventSourceIds]));
  const sourceCounts = new Map(today.map((row) => [storyIdOf(row), row.sourceCount]));
  const lastTimes = new Map(shown.map((row) => [storyIdOf(row), row.publishedAt]));
  return shown.map((row) => ({
    ...row,
    eventSourceIds: sourcesByEvent.get(row.eventId)?.filter((id) => sourceIds.includes(id)) ?? [],
    sourceCount: sourceCounts.get(storyIdOf(row)) ?? 1,
    storyLastAt: lastTimes.get(storyIdOf(row)),
  }));
}

/**
 * What the front page should hold: all that a reader of every source sees, and then the spares, the
 * most useful first. These are other sources' cards for the same stories, and the stories next in line.
 */
export function pickCandidates(contenders: readonly Contender[], now: number): Picked[] {
  const byEvent = groupBy(contenders, ({ eventId }) => eventId);
  const typicalOf = memoize((eventId: string) => typicalReports(byEvent[eventId] ?? []));
  const cardsOf = (card: Contender) =>
    card.isBreaking || card.isTop
      ? uniqBy([card, ...typicalOf(card.eventId)], ({ sourceId }) => sourceId)
      : typicalOf(card.eventId);
  const choice = (place: number, stories: readonly Contender[]) =>
    stories.flatMap((card) => cardsOf(card)[place] ?? []);

  const ranked = rankStories(contenders, now);
  const top = ranked.slice(0, TOP_STORY_COUNT);
  const next = ranked.slice(TOP_STORY_COUNT, TOP_STORY_COUNT + RUNNERS_UP);
  const leadingIds = new Set(ranked.slice(0, STORIES_RANKED_AGAIN).map(storyIdOf));
  const leading = contenders.filter((it) => leadingIds.has(storyIdOf(it)));
  const later = LATER.flatMap((delay) =>
    rankStories(leading, now + delay)
      .slice(0, TOP_STORY_COUNT)
      .map(
        (card) =>
          cardsOf(card).find((it) => now + delay - it.publishedAt < TOP_STORY_WINDOW) ?? card,
      ),
  );
  const mostReported = CATEGORIES.flatMap((it) => pickMostReported(contenders, it, now));
  const needed = [...pickBreaking(contenders, now), ...choice(0, [...top, ...mostReported])];
  const spares = [
    ...choice(1, [...top, ...mostReported]),
    ...choice(0, next.slice(0, 2)),
    ...later,
    ...choice(2, [...top, ...mostReported]),
    ...choice(3, top),
    ...choice(0, next),
    // The digest fills a quiet day with further articles of the same stories.
    ...rankByImportance(leading, now).slice(0, DIGEST_MIN_ARTICLES),
  ];
  return uniq([...needed, ...spares]).map((card) => {
    const place = typicalOf(card.eventId).indexOf(card);
    const cardRank = place < 0 ? CARDS_PER_STORY : place;
    return { ...card, cardRank, isSpare: !needed.includes(card) };
  });
}

/** The most typical first, and one of each source. */
function typicalReports(reports: readonly Contender[]): Contender[] {
  return uniqBy(mostTypicalFirst(reports), ({ sourceId }) => sourceId).slice(0, CARDS_PER_STORY);
}

/** Newest first, with the spares that fit in `room` bytes. Those on the `stored` page are not read. */
export async function readCandidates(
  picked: readonly Picked[],
  { articles, stored, room }: { articles: Articles; stored: readonly Candidate[]; room: number },
): Promise<Candidate[]> {
  const copies = new Map(stored.map((candidate) => [candidate.id, candidate]));
  const { documents } = articles;
  const candidates = [];
  const [spares, needed] = partition(picked, ({ isSpare }) => isSpare);
  for (const some of [needed, ...chunk(spares, SPARES_PER_READ)]) {
    await articles.find(some.map(({ id }) => id).filter((id) => !copies.has(id)));
    for (const contender of some) {
      const { id } = contender;
      const article = documents.isKnown(id) ? documents.get(id) : copies.get(id);
      if (!article) continue;
      const candidate = candidateSchema.parse({ ...article, ...contender });
      room -= bytesOf(candidate);
      if (room >= 0 || !contender.isSpare) candidates.push(candidate);
    }
    if (room <= 0) break;
  }
  return candidates.sort(newestFirst);
}
