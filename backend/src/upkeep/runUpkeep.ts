import { TOPIC_ARCHIVE_AGE } from '@vrelo/core';
import { chunk } from 'es-toolkit';
import { refs } from '../db/refs';
import { BATCH_SIZE } from '../news/batches';
import { isExpired } from '../news/stored';
import { writeNews, type NewsEdit } from '../news/writeNews';

export async function runUpkeep(now: number): Promise<void> {
  await expireArticles(now);
  await archiveQuietTopics(now);
}

export async function expireArticles(now: number): Promise<void> {
  const count = await writeNews(now, (edit) => expireOldest(edit, now));
  if (count > 0) await expireArticles(now);
}

/** Opens only the oldest shard, so that a backlog of any size takes little memory. */
async function expireOldest({ articles, rows }: NewsEdit, now: number): Promise<number> {
  await rows.openOldest();
  const expired = rows.filter((row) => isExpired(row, now)).slice(0, BATCH_SIZE);
  for (const row of expired) await articles.expire(row);
  return expired.length;
}

export async function archiveQuietTopics(now: number): Promise<void> {
  const cutOff = now - TOPIC_ARCHIVE_AGE;
  const quiet = refs.topics.where('status', '==', 'active').where('lastArticleAt', '<=', cutOff);
  const quietIds = (await quiet.select().get()).docs.map(({ id }) => id);

  for (const ids of chunk(quietIds, BATCH_SIZE)) {
    await writeNews(now, async ({ topics }) => {
      for (const { id, lastArticleAt } of await topics.find(ids)) {
        // An article may have arrived since the query.
        if (lastArticleAt <= cutOff) await topics.update(id, { status: 'archived' });
      }
    });
  }
}
