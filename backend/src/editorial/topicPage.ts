import { newestFirst, PAGE_SIZE, topicSchema, type Topic, type TopicFilter } from '@vrelo/core';
import { chunk } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import { openNews, readTopics } from '../news/readNews';
import { refs } from '../db/refs';
import { lineOf, Query, textLineOf } from '../search/Query';
import { shardCache } from '../news/shards/ShardCache';

/** One more than a page, which tells whether there is another. */
const WANTED = PAGE_SIZE + 1;

export async function topicPage(filter: TopicFilter) {
  const found = await (filter.query ? matching(new Query(filter.query), filter) : latest(filter));
  const topics = found.slice(0, PAGE_SIZE);
  const last = found.length > PAGE_SIZE ? topics.at(-1) : undefined;
  return { topics, next: last ? { value: last.lastArticleAt, id: last.id } : null };
}

async function latest({ status, after }: TopicFilter): Promise<Topic[]> {
  const unmerged = refs.topics.where('mergedInto', '==', null);
  const ordered = (status ? unmerged.where('status', '==', status) : unmerged)
    .orderBy('lastArticleAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(WANTED);
  const { docs } = await (after ? ordered.startAfter(after.value, after.id) : ordered).get();
  return docs.map((snapshot) => topicSchema.parse(snapshot.data()));
}

async function matching(query: Query, { status, after }: TopicFilter): Promise<Topic[]> {
  const start = after && { id: after.id, publishedAt: after.value };
  const dueIds = (await placesOfMatches(query))
    .filter((place) => !start || newestFirst(start, place) < 0)
    .map(({ id }) => id);
  const found = [];
  for (const ids of chunk(dueIds, 2 * WANTED)) {
    found.push(...(await readTopics(ids)).filter((topic) => !status || topic.status === status));
    if (found.length >= WANTED) break;
  }
  return found;
}

/** Each matching topic with the time of its latest article, from the shards alone. */
async function placesOfMatches(query: Query) {
  const { shards, topicNames } = await openNews();
  const named = Object.entries(topicNames).filter(([, stems]) => query.matches(lineOf([stems])));
  const matchingIds = new Set(named.map(([id]) => id));
  const latestById = new Map<string, number>();
  for (const shard of shards.filter((it) => shardCache.hasRoomFor(it))) {
    for (const row of await shardCache.rowsOf(shard)) {
      const { topicId, publishedAt } = row;
      if (topicId === null) continue;
      if (!latestById.has(topicId)) latestById.set(topicId, publishedAt);
      if (query.matches(textLineOf(row))) matchingIds.add(topicId);
    }
  }
  return [...latestById]
    .flatMap(([id, publishedAt]) => (matchingIds.has(id) ? [{ id, publishedAt }] : []))
    .sort(newestFirst);
}
