import { TOPIC_ARCHIVE_AGE } from '@vrelo/core';
import { chunk } from 'es-toolkit';
import { BATCH_SIZE } from '../news/batches';
import { writeNews } from '../news/writeNews';
import { refs } from '../db/refs';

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
