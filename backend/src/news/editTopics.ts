import { pickBy, union, without } from 'es-toolkit';
import { batchesOf } from './batches';
import { newEventId } from './editArticles';
import type { Row } from './shards/row';
import { MissingError, type StoredTopic } from './stored';
import { writeNews, type NewsEdit } from './writeNews';

const DISMISSALS_PER_TOPIC = 200;

/** Here and in `addToTopic`, each article brings its whole event. */
export function createTopic(
  { id, title }: { id: string; title: string },
  articleIds: readonly string[],
  now: number,
): Promise<void> {
  return gather(id, { now, isNews: true }, async (edit) => {
    const [begun] = await edit.topics.find([id]);
    if (!begun) edit.topics.create(id, title);
    return reportsWith(edit, articleIds);
  });
}

export function addToTopic(id: string, articleIds: readonly string[], now: number): Promise<void> {
  return gather(id, { now, isNews: true }, (edit) => reportsWith(edit, articleIds));
}

/** The article leaves its event too. */
export async function takeOutOfTopic(id: string, articleId: string, now: number): Promise<void> {
  await writeNews(now, async (edit) =>
    takeOut(edit, id, await edit.articles.find([articleId]), newEventId()),
  );
}

export async function takeEventOutOfTopic(id: string, eventId: string, now: number): Promise<void> {
  await writeNews(now, async (edit) =>
    takeOut(edit, id, await edit.events.reports(eventId), eventId),
  );
}

export async function renameTopic(id: string, title: string, now: number): Promise<void> {
  await writeNews(now, async (edit) => {
    await requireUnmerged(edit, id);
    await edit.topics.update(id, { title, namedAt: now });
  });
}

export async function mergeTopics(id: string, intoId: string, now: number): Promise<void> {
  if (id === intoId) return;
  await gather(intoId, { now, isNews: false }, async (edit) => {
    const { dismissedIds = [] } = await requireUnmerged(edit, id);
    const others = pickBy(edit.manifest.topicChoices, (it) => !!it.dismissedIds?.includes(id));
    await keepOut(edit, intoId, [...dismissedIds, ...Object.keys(others)]);
    return edit.topics.membersOf(id);
  });
}

/** Notes that these topics and events are another matter. The note outlasts a merge of either side. */
export async function keepOut(
  edit: NewsEdit,
  id: string,
  otherIds: readonly string[],
): Promise<void> {
  const { dismissedIds = [] } = await requireUnmerged(edit, id);
  const all = without(union(dismissedIds, otherIds), id).slice(-DISMISSALS_PER_TOPIC);
  if (all.length > 0) await edit.topics.update(id, { dismissedIds: all });
}

/**
 * Moves articles into a topic, a batch to each write. Every write checks that the topic is still
 * unmerged, so successors can form a chain but never a cycle.
 */
async function gather(
  topicId: string,
  { now, isNews }: { now: number; isNews: boolean },
  findArticles: (edit: NewsEdit) => Promise<Row[]>,
): Promise<void> {
  const hasMore = await writeNews(now, async (edit) => {
    const outside = (await findArticles(edit)).filter((row) => row.topicId !== topicId);
    await requireUnmerged(edit, topicId);
    const [batch = []] = batchesOf(outside);
    const eventIds = new Set(batch.map(({ eventId }) => eventId));
    const moving = outside.filter(({ eventId }) => eventIds.has(eventId));
    await edit.articles.updateAll(moving, { topicId, isKeptApart: undefined });
    if (isNews) for (const { id } of moving) edit.tellFollowers(id);
    return moving.length < outside.length;
  });
  if (hasMore) await gather(topicId, { now, isNews }, findArticles);
}

/** The reports stay out for good, as one event. Any that another editor has moved is left alone. */
async function takeOut(
  { articles }: NewsEdit,
  id: string,
  reports: readonly Pick<Row, 'id' | 'topicId'>[],
  eventId: string,
): Promise<void> {
  const members = reports.filter(({ topicId }) => topicId === id);
  await articles.updateAll(members, { topicId: null, eventId, isKeptApart: true });
}

/** The articles with the other reports of their events. Those that are gone are passed over. */
async function reportsWith({ articles, events }: NewsEdit, ids: readonly string[]): Promise<Row[]> {
  const found = await articles.find(ids);
  if (found.length === 0) throw new MissingError('article', ids.join());
  return [...(await events.reportsOf(found.map(({ eventId }) => eventId))).values()].flat();
}

async function requireUnmerged({ topics }: NewsEdit, id: string): Promise<StoredTopic> {
  const [topic] = await topics.find([id]);
  if (topic?.mergedInto !== null) throw new MissingError('topic', id);
  return topic;
}
