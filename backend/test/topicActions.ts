import { batchesOf } from '../src/archive/batches';
import { writeArchive } from '../src/archive/writeArchive';

export const moveArticle = (id, topicId, now) =>
  writeArchive(now, ({ articles }) => articles.update(id, { topicId }));

export const groupArticles = (topicId, members, now) =>
  writeArchive(now, async ({ articles, topics }) => {
    topics.create(topicId, 'Tema');
    for (const { id } of members) await articles.update(id, { topicId });
  });

export async function mergeTopics(from, topicId, now) {
  const { result: hasMore } = await writeArchive(now, async ({ articles, topics }) => {
    const [batch, next] = batchesOf(await topics.membersOf(from));
    for (const { id } of batch) await articles.update(id, { topicId });
    if (!next) await topics.update(from, { mergedInto: topicId, status: 'archived' });
    return Boolean(next);
  });
  if (hasMore) await mergeTopics(from, topicId, now);
}
