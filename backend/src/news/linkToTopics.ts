import { TOPIC_LINK_WINDOW } from '@vrelo/core';
import { union, uniq } from 'es-toolkit';
import { linkStories } from '../topics/linkStories';
import { topicTitleOf } from '../topics/topicTitle';
import type { Row } from './shards/row';
import type { NewsEdit } from './writeNews';

/** Puts articles that were just added into topics, with each other and with stored ones. */
export async function linkToTopics(edit: NewsEdit, added: readonly Row[]): Promise<void> {
  const { articles, topics } = edit;
  const { topicIds, newTopics } = linkStories(await neighboursOf(edit, added), added);
  const linked = await articles.find([...topicIds.keys()]);
  for (const { id, firstArticleId } of newTopics) {
    const first = linked.find((article) => article.id === firstArticleId);
    if (first) topics.create(id, topicTitleOf(first.title));
  }
  // One round trip here saves one for each topic below.
  await topics.find(uniq([...topicIds.values()]));
  for (const [id, topicId] of topicIds) {
    await articles.update(id, { topicId });
    edit.tellFollowers(id);
  }
}

/** The stored articles close in time, with their topics' other members where those are at hand. */
async function neighboursOf({ rows }: NewsEdit, added: readonly Row[]): Promise<Row[]> {
  const spans = added.map(({ publishedAt }) => ({
    from: publishedAt - TOPIC_LINK_WINDOW,
    to: publishedAt + TOPIC_LINK_WINDOW,
  }));
  await rows.open(spans);
  const addedIds = new Set(added.map(({ id }) => id));
  const isClose = (time: number) => spans.some(({ from, to }) => time >= from && time <= to);
  const close = rows.filter(
    ({ id, publishedAt, isKeptApart }) => isClose(publishedAt) && !isKeptApart && !addedIds.has(id),
  );
  const topicIds = new Set(close.map(({ topicId }) => topicId));
  return union(
    close,
    rows.filter(({ topicId }) => topicId !== null && topicIds.has(topicId)),
  );
}
