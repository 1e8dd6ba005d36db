import { writeArchive } from '../src/archive/writeArchive';

export const moveArticle = (id, topicId, now) =>
  writeArchive(now, ({ articles }) => articles.update(id, { topicId }));

export const groupArticles = (topicId, members, now) =>
  writeArchive(now, async ({ articles, topics }) => {
    topics.create(topicId, 'Tema');
    for (const { id } of members) await articles.update(id, { topicId });
  });

export const mergeTopics = (from, topicId, now) =>
  writeArchive(now, async ({ articles, topics }) => {
    for (const { id } of await topics.membersOf(from)) await articles.update(id, { topicId });
    await topics.update(from, { mergedInto: topicId, status: 'archived' });
  });
