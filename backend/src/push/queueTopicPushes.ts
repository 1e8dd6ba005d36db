import { pushSender } from '#pushSender';
import { uniq } from 'es-toolkit';
import type { TopicArrival } from '../archive/writeArchive';
import { flushTopic } from './flushTopic';
import { leaveToSweep } from './leaveToSweep';
import { enqueue, NEWS_AGE } from './topicQueue';

/** Tells followers of the articles that joined their topics: now, or else by a later sweep. */
export async function queueTopicPushes(
  arrivals: readonly TopicArrival[],
  now: number,
  sender = pushSender,
): Promise<void> {
  if (!sender) return;
  const articles = arrivals
    .filter(({ article, isFirstImport }) => !isFirstImport && now - article.publishedAt < NEWS_AGE)
    .map(({ article }) => article);
  const topicIds = uniq(articles.flatMap(({ topicId }) => topicId ?? []));
  const queuedFor = (topicId: string) =>
    articles
      .filter((article) => article.topicId === topicId)
      .map(({ id }) => ({ articleId: id, arrivedAt: now }));

  await Promise.all(topicIds.map((topicId) => enqueue(topicId, queuedFor(topicId), now)));
  for (const topicId of topicIds) await flushTopic(topicId, now, sender).catch(leaveToSweep);
}
