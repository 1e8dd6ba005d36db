import type { Article } from '@vrelo/core';
import { uniq } from 'es-toolkit';
import { batchesOf } from './batches';
import { MissingError } from './stored';
import { writeNews, type NewsEdit } from './writeNews';

type Newcomer = Pick<Article, 'id' | 'publishedAt' | 'topicId'>;

export function createTopic(
  { id, title }: { id: string; title: string },
  articleIds: readonly string[],
  now: number,
): Promise<void> {
  return gather(id, { now, isNews: true }, async (edit) => {
    const [begun] = await edit.topics.find([id]);
    if (!begun) edit.topics.create(id, title);
    return chosenOutside(edit, id, articleIds);
  });
}

export function addToTopic(id: string, articleIds: readonly string[], now: number): Promise<void> {
  return gather(id, { now, isNews: true }, (edit) => chosenOutside(edit, id, articleIds));
}

/** Leaves alone an article that another editor has moved in the meantime. */
export async function takeOutOfTopic(id: string, articleId: string, now: number): Promise<void> {
  await writeNews(now, async ({ articles }) => {
    const [article] = await articles.find([articleId]);
    if (article?.topicId === id) await articles.update(articleId, { topicId: null });
  });
}

export async function renameTopic(id: string, title: string, now: number): Promise<void> {
  await writeNews(now, async (edit) => {
    await requireUnmerged(edit, id);
    await edit.topics.update(id, { title });
  });
}

export async function mergeTopics(id: string, intoId: string, now: number): Promise<void> {
  if (id === intoId) return;
  await gather(intoId, { now, isNews: false }, async (edit) => {
    await requireUnmerged(edit, id);
    return edit.topics.membersOf(id);
  });
}

/**
 * Moves articles into a topic, a batch to each write. Every write checks that the topic is still
 * unmerged, so successors can form a chain but never a cycle.
 */
async function gather(
  topicId: string,
  { now, isNews }: { now: number; isNews: boolean },
  findNewcomers: (edit: NewsEdit) => Promise<Newcomer[]>,
): Promise<void> {
  const hasMore = await writeNews(now, async (edit) => {
    const [batch = [], nextBatch] = batchesOf(await findNewcomers(edit));
    await requireUnmerged(edit, topicId);
    const inheritedIds = await moveInto(edit, topicId, batch);
    for (const { id } of batch) if (isNews && !inheritedIds.includes(id)) edit.tellFollowers(id);
    return nextBatch !== undefined;
  });
  if (hasMore) await gather(topicId, { now, isNews }, findNewcomers);
}

/**
 * A topic that this empties is merged, so that its follows carry over. Gives the ids of the articles
 * from such topics, which are no news to those followers.
 */
async function moveInto({ articles, topics }: NewsEdit, topicId: string, batch: Newcomer[]) {
  for (const { id } of await articles.find(batch.map((newcomer) => newcomer.id))) {
    await articles.update(id, { topicId });
  }
  const left = await topics.find(uniq(batch.flatMap((newcomer) => newcomer.topicId ?? [])));
  const emptied = left.filter(({ articleCount }) => articleCount === 0);
  for (const { id } of emptied)
    await topics.update(id, { mergedInto: topicId, status: 'archived' });
  return batch.filter((it) => emptied.some(({ id }) => id === it.topicId)).map(({ id }) => id);
}

async function chosenOutside({ articles }: NewsEdit, topicId: string, ids: readonly string[]) {
  const found = await articles.find(uniq(ids));
  const missingId = ids.find((id) => !found.some((article) => article.id === id));
  if (missingId) throw new MissingError('article', missingId);
  return found.filter((article) => article.topicId !== topicId);
}

async function requireUnmerged({ topics }: NewsEdit, id: string): Promise<void> {
  const [topic] = await topics.find([id]);
  if (topic?.mergedInto !== null) throw new MissingError('topic', id);
}
