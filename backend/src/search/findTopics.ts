import { topicAsShown, type Topic, type TopicHit } from '@vrelo/core';
import { groupBy, orderBy } from 'es-toolkit';
import { readTopics } from '../news/readNews';
import type { Row } from '../news/shards/row';
import { mostTypical } from '../topics/similarity';
import { lineOf, titleLineOf, type Query } from './Query';
import type { Scan } from './scanShards';
import type { Scope } from './Scope';

/** More would push the first article off a phone's screen. */
const TOPICS_SHOWN = 2;
/** The rows at hand only suggest a topic's title, so one more is read in case it lacks a word. */
const TOPICS_READ = TOPICS_SHOWN + 1;

interface TopicSearch {
  query: Query;
  scope: Scope;
  /** The stems of the titles that editors gave. */
  topicNames: Readonly<Record<string, string>>;
  scan: Scan;
}

export function namedTopicIds(query: Query, topicNames: TopicSearch['topicNames']): string[] {
  return Object.entries(topicNames)
    .filter(([, stems]) => query.matches(lineOf([stems])))
    .map(([id]) => id);
}

/** The topics whose title is likely to match, the newest first. */
function likelyTopicIds({ query, scope, topicNames, scan }: TopicSearch): string[] {
  const namedIds = namedTopicIds(query, topicNames);
  const metIds = new Set([...namedIds, ...scan.found.flatMap(({ topicId }) => topicId ?? [])]);
  const rows = scan.scanned.flatMap((all) =>
    all.filter(({ topicId }) => topicId && metIds.has(topicId)),
  );
  const members = groupBy(rows, ({ topicId }) => topicId ?? '');
  const hasWords = (row?: Row) => row !== undefined && query.matches(titleLineOf(row));
  function isLikely(id: string): boolean {
    if (Object.hasOwn(topicNames, id)) return namedIds.includes(id);
    const own = members[id] ?? [];
    return own.some(hasWords) && hasWords(mostTypical(own.toReversed()));
  }

  const likely: string[] = [];
  for (const id of new Set(rows.filter((row) => scope.has(row)).map(({ topicId }) => topicId))) {
    if (id && likely.length < TOPICS_READ && isLikely(id)) likely.push(id);
  }
  // Only rows tell a topic's category.
  const unseen = scope.category ? [] : namedIds.filter((id) => !Object.hasOwn(members, id));
  return likely.toSpliced(TOPICS_SHOWN, 0, ...unseen.reverse());
}

/** The newest topics whose title has every word of the query. */
export async function findTopics(search: TopicSearch): Promise<TopicHit[]> {
  const { query, scope } = search;
  const isWanted = ({ title, lastArticleAt, sourceIds }: Topic) =>
    query.matchesText(title) &&
    lastArticleAt >= scope.since &&
    sourceIds.some((id) => scope.hasSource(id));
  const topics = await readTopics(likelyTopicIds(search).slice(0, TOPICS_READ));
  return orderBy(topics.filter(isWanted), ['lastArticleAt'], ['desc'])
    .slice(0, TOPICS_SHOWN)
    .map((topic) => ({
      topic: topicAsShown(topic, (id) => scope.shownSourceIds.has(id)),
      highlights: query.highlightsIn(topic.title),
    }));
}
