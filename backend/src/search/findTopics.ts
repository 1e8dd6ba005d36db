import type { Topic, TopicHit } from '@vrelo/core';
import { orderBy } from 'es-toolkit';
import { readTopics } from '../news/readNews';
import type { Row } from '../news/shards/row';
import { lineOf, titleLineOf, type Query } from './Query';
import type { Scope } from './Scope';

/** More would push the first article off a phone's screen. */
const TOPICS_SHOWN = 2;

interface TopicSearch {
  query: Query;
  scope: Scope;
  /** The stems of the titles that editors gave. */
  topicNames: Readonly<Record<string, string>>;
  /** Newest first. */
  scanned: readonly (readonly Row[])[];
}

/** What the scanned shards show of one topic. */
interface Tally {
  id: string;
  /** How many of its articles the reader would see. */
  size: number;
  hasMatch: boolean;
  /** The first headline is nearly always the topic's title. */
  beginsWithMatch: boolean;
}

function tallyTopics({ scanned, query, scope }: TopicSearch): Map<string, Tally> {
  const tallies = new Map<string, Tally>();
  for (const rows of scanned) {
    for (const row of rows) {
      const id = row.topicId;
      if (id === null) continue;
      const { size = 0, hasMatch = false } = tallies.get(id) ?? {};
      const isMatch = query.matches(titleLineOf(row));
      tallies.set(id, {
        id,
        size: size + Number(scope.has(row)),
        hasMatch: hasMatch || isMatch,
        beginsWithMatch: isMatch,
      });
    }
  }
  return tallies;
}

/** Those that editors named, the latest first, and then the largest of the rest. */
function likelyTopicIds(search: TopicSearch): string[] {
  const { query, scope, topicNames } = search;
  const tallies = tallyTopics(search);
  // A topic older than the scanned shards has no tally, and its document names no category.
  const mayBeInScope = (id: string) => (tallies.get(id)?.size ?? Number(!scope.category)) > 0;
  const namedIds = Object.entries(topicNames)
    .filter(([id, stems]) => mayBeInScope(id) && query.matches(lineOf([stems])))
    .map(([id]) => id);
  const others = [...tallies.values()].filter(
    ({ id, size, hasMatch }) => hasMatch && size > 0 && !Object.hasOwn(topicNames, id),
  );
  const ranked = orderBy(others, ['beginsWithMatch', 'size'], ['desc', 'desc']);
  return [...namedIds.reverse(), ...ranked.map(({ id }) => id)];
}

export async function findTopics(search: TopicSearch): Promise<TopicHit[]> {
  const { query, scope } = search;
  const isWanted = ({ title, lastArticleAt, sourceIds }: Topic) =>
    query.matchesText(title) &&
    lastArticleAt >= scope.since &&
    sourceIds.some((id) => scope.sourceIds.has(id));
  const topics = await readTopics(likelyTopicIds(search).slice(0, TOPICS_SHOWN));
  return topics
    .filter(isWanted)
    .map((topic) => ({ topic, highlights: query.highlightsIn(topic.title) }));
}
