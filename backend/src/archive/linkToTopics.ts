import { TOPIC_LINK_WINDOW } from '@vrelo/core';
import { uniq } from 'es-toolkit';
import { linkStories } from '../topics/linkStories';
import { topicTitleOf } from '../topics/topicTitle';
import type { Row } from './shards/row';
import type { ArchiveEdit } from './writeArchive';

/** Puts articles that were just added into topics, with each other and with stored ones. */
export async function linkToTopics(edit: ArchiveEdit, added: readonly Row[]): Promise<void> {
  const { articles, rows, topics } = edit;
  const spans = added.map(({ publishedAt }) => ({
    from: publishedAt - TOPIC_LINK_WINDOW,
    to: publishedAt + TOPIC_LINK_WINDOW,
  }));
  await rows.open(spans);
  const addedIds = new Set(added.map(({ id }) => id));
  const neighbours = rows.filter(
    ({ id, publishedAt }) =>
      spans.some(({ from, to }) => publishedAt >= from && publishedAt <= to) && !addedIds.has(id),
  );

  const { topicIds, newTopics } = linkStories(neighbours, added);
  const linked = await articles.find([...topicIds.keys()]);
  for (const { id, firstArticleId } of newTopics) {
    const first = linked.find((article) => article.id === firstArticleId);
    if (first) topics.create(id, topicTitleOf(first.title));
  }
  // One round trip here saves one for each topic below.
  await topics.find(uniq([...topicIds.values()]));
  for (const [id, topicId] of topicIds) await articles.update(id, { topicId });
}
