import { topicAsShown, type Topic, type TopicHit } from '@vrelo/core';
import { groupBy, meanBy, orderBy, partition } from 'es-toolkit';
import { readTopics } from '../news/readNews';
import type { Row } from '../news/shards/row';
import { lineOf, titleLineOf, type Query } from './Query';
import type { Scope } from './Scope';

/** More would push the first article off a phone's screen. */
const TOPICS_SHOWN = 2;
/** Rows do not say which headline is a topic's title, so one more is read in case it lacks a word. */
const TOPICS_READ = TOPICS_SHOWN + 1;

interface TopicSearch {
  query: Query;
  scope: Scope;
  /** The stems of the titles that editors gave. */
  topicNames: Readonly<Record<string, string>>;
  /** Newest first. */
  rows: readonly Row[];
}

export function namedTopicIds(query: Query, topicNames: TopicSearch['topicNames']): string[] {
  return Object.entries(topicNames)
    .filter(([, stems]) => query.matches(lineOf([stems])))
    .map(([id]) => id);
}

/** The topics whose title is likely to match, the newest first. */
function likelyTopicIds({ query, scope, topicNames, rows }: TopicSearch): string[] {
  const namedIds = namedTopicIds(query, topicNames);
  const inTopics = rows.filter((row) => row.topicId !== null && scope.has(row));
  const members = groupBy(inTopics, ({ topicId }) => topicId ?? '');
  const topics = Object.entries(members).map(([id, own]) => ({
    id,
    newest: own[0]?.publishedAt,
    likelihood: Object.hasOwn(topicNames, id)
      ? Number(namedIds.includes(id))
      : meanBy(own, (row) => Number(query.matches(titleLineOf(row)))),
  }));
  const [likely, possible] = partition(
    orderBy(topics, ['newest'], ['desc']).filter(({ likelihood }) => likelihood > 0),
    ({ likelihood }) => likelihood > 0.5,
  );
  // Only rows tell a topic's category.
  const unseenIds = scope.category ? [] : namedIds.filter((id) => !Object.hasOwn(members, id));
  const unseen = unseenIds.reverse().map((id) => ({ id }));
  const [newest, older] = [likely.slice(0, TOPICS_SHOWN), likely.slice(TOPICS_SHOWN)];
  return [...newest, ...unseen, ...older, ...possible].map(({ id }) => id);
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
