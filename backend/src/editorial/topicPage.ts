import { PAGE_SIZE, topicSchema, type Topic, type TopicFilter } from '@vrelo/core';
import { chunk, orderBy } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import { parseDocuments } from '../db/badDocuments';
import { refs } from '../db/refs';
import { openNews, readTopics } from '../news/readNews';
import { shardCache } from '../news/shards/ShardCache';
import { lineOf, Query, textLineOf } from '../search/Query';

/** One more than a page, which tells whether there is another. */
const WANTED = PAGE_SIZE + 1;

const sortFieldOf = ({ sort }: TopicFilter) => (sort === 'size' ? 'articleCount' : 'lastArticleAt');

export async function topicPage(filter: TopicFilter) {
  const { topics, hasMore } = await (filter.query
    ? matching(new Query(filter.query), filter)
    : all(filter));
  const last = hasMore ? topics.at(-1) : undefined;
  return { topics, next: last ? { value: last[sortFieldOf(filter)], id: last.id } : null };
}

async function all(filter: TopicFilter) {
  const { status, after } = filter;
  const unmerged = refs.topics.where('mergedInto', '==', null);
  const ordered = (status ? unmerged.where('status', '==', status) : unmerged)
    .orderBy(sortFieldOf(filter), 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(WANTED);
  const { docs } = await (after ? ordered.startAfter(after.value, after.id) : ordered).get();
  const topics = await parseDocuments(docs.slice(0, PAGE_SIZE), topicSchema);
  return { topics, hasMore: docs.length > PAGE_SIZE };
}

async function matching(query: Query, filter: TopicFilter) {
  const { status, after } = filter;
  const places = (await sizesAndTimesOfMatches(query))
    .map((match) => ({ id: match.id, value: match[sortFieldOf(filter)] }))
    .filter(
      ({ id, value }) => !after || (value === after.value ? id < after.id : value < after.value),
    );
  const dueIds = orderBy(places, ['value', 'id'], ['desc', 'desc']).map(({ id }) => id);
  const found = [];
  for (const ids of chunk(dueIds, 2 * WANTED)) {
    found.push(...(await readTopics(ids)).filter((topic) => !status || topic.status === status));
    if (found.length >= WANTED) break;
  }
  return { topics: found.slice(0, PAGE_SIZE), hasMore: found.length > PAGE_SIZE };
}

/** From the shards alone, which come newest first. */
async function sizesAndTimesOfMatches(query: Query) {
  const { shards, topicNames } = await openNews();
  const named = Object.entries(topicNames).filter(([, stems]) => query.matches(lineOf([stems])));
  const matchingIds = new Set(named.map(([id]) => id));
  const topics = new Map<string, Pick<Topic, 'id' | 'lastArticleAt' | 'articleCount'>>();
  for (const shard of shards.filter((it) => shardCache.hasRoomFor(it))) {
    for (const row of await shardCache.rowsOf(shard)) {
      const { topicId: id, publishedAt } = row;
      if (id === null) continue;
      const topic = topics.get(id) ?? { id, lastArticleAt: publishedAt, articleCount: 0 };
      topic.articleCount++;
      topics.set(id, topic);
      if (query.matches(textLineOf(row))) matchingIds.add(id);
    }
  }
  return [...topics.values()].filter(({ id }) => matchingIds.has(id));
}
