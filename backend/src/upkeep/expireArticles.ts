import { ARTICLE_RETENTION } from '@vrelo/core';
import { ARTICLES_PER_WRITE, writeArchive, type ArchiveEdit } from '../archive/writeArchive';

export async function expireArticles(now: number): Promise<void> {
  const cutOff = now - ARTICLE_RETENTION;
  const { result: count } = await writeArchive(now, (edit) => expireOldest(edit, cutOff));
  if (count > 0) await expireArticles(now);
}

/** Opens only the oldest shard, so that a backlog of any size takes little memory. */
async function expireOldest({ articles, rows }: ArchiveEdit, cutOff: number): Promise<number> {
  await rows.open([{ from: -Infinity, to: Math.min(rows.oldestTime, cutOff) }]);
  const expired = rows.filter((row) => row.publishedAt <= cutOff).slice(0, ARTICLES_PER_WRITE);
  for (const row of expired) await articles.expire(row);
  return expired.length;
}
