import { DAY, instantSchema, type Article } from '@vrelo/core';
import { uniq } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { refs } from '../../db/refs';

/** Older than this, an article is no news to a topic's followers. */
export const NEWS_AGE = DAY;

export const queuedSchema = z.object({ articleId: z.string(), arrivedAt: instantSchema });
export type Queued = z.infer<typeof queuedSchema>;

/** Adds to what each topic's followers are yet to hear of, and makes it due. */
export function queueForFollowers(tx: Transaction, joined: readonly Article[], now: number): void {
  const news = joined.filter(({ publishedAt }) => now - publishedAt < NEWS_AGE);
  for (const topicId of uniq(news.flatMap((article) => article.topicId ?? []))) {
    const arrivals = news
      .filter((article) => article.topicId === topicId)
      .map(({ id }): Queued => ({ articleId: id, arrivedAt: now }));
    const addition = { arrivals: FieldValue.arrayUnion(...arrivals), dueAt: now, judgedAt: null };
    tx.set(refs.topicQueues.doc(topicId), addition, { merge: true });
  }
}
