import { BATCH_SIZE } from '../news/batches';
import { isExpired } from '../news/retention';
import { writeNews, type NewsEdit } from '../news/writeNews';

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
