import { BATCH_SIZE } from '../archive/batches';
import { isExpired } from '../archive/retention';
import { writeArchive, type ArchiveEdit } from '../archive/writeArchive';

export async function expireArticles(now: number): Promise<void> {
  const count = await writeArchive(now, (edit) => expireOldest(edit, now));
  if (count > 0) await expireArticles(now);
}

/** Opens only the oldest shard, so that a backlog of any size takes little memory. */
async function expireOldest({ articles, rows }: ArchiveEdit, now: number): Promise<number> {
  await rows.openOldest();
  const expired = rows.filter((row) => isExpired(row, now)).slice(0, BATCH_SIZE);
  for (const row of expired) await articles.expire(row);
  return expired.length;
}
