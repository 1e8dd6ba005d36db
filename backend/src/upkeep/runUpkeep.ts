import { ARTICLE_RETENTION, MINUTE, TOPIC_ARCHIVE_AGE } from '@vrelo/core';
import { inPages } from '../db/firestore';
import { refs } from '../db/refs';
import type { StoredTopic } from '../news/stored';
import { writeNews, type NewsEdit } from '../news/writeNews';
import { updateWordIndex } from '../search/storedIndex';
import { checkNews, continueRebuild } from './rebuild';

/** Leaves the rest of the function's nine minutes to its other work. */
const REBUILD_TIME = 6 * MINUTE;

export async function runUpkeep(now: number): Promise<void> {
  const deadline = Date.now() + REBUILD_TIME;
  await checkNews(now);
  await continueRebuild(now, { deadline });
  await expireArticles(now);
  await expireTopics(now);
  await archiveQuietTopics(now);
  await updateWordIndex();
}

const idsOf = (documents: readonly { id: string }[]) => documents.map(({ id }) => id);

async function expireArticles(now: number): Promise<void> {
  const expired = refs.articles.where('publishedAt', '<=', now - ARTICLE_RETENTION);
  for await (const page of inPages(expired.select('publishedAt'))) {
    await writeNews(now, async (edit) => {
      edit.isUnannounced = true;
      const { articles } = edit;
      await articles.find(idsOf(page));
      for (const { id } of page) if (articles.documents.exists(id)) await articles.remove(id);
    });
  }
}

/** A merged topic carries follows and links, so it stays for as long as it leads anywhere. */
async function expireTopics(now: number): Promise<void> {
  const expired = refs.topics.where('lastArticleAt', '<=', now - ARTICLE_RETENTION);
  for await (const page of inPages(expired.select('lastArticleAt'))) {
    await writeNews(now, async (edit) => {
      const { topics } = edit;
      for (const { id, mergedInto } of await topics.find(idsOf(page))) {
        const successor = mergedInto && (await successorOf(edit, mergedInto));
        if (successor) await topics.update(id, { lastArticleAt: successor.lastArticleAt });
        else if (mergedInto) topics.documents.delete(id);
        else topics.recheck(id);
      }
    });
  }
}

async function successorOf(
  { topics }: NewsEdit,
  firstId: string,
): Promise<StoredTopic | undefined> {
  const chain = new Set([firstId]);
  for (const id of chain) {
    const [topic] = await topics.find([id]);
    if (!topic?.mergedInto) return topic;
    chain.add(topic.mergedInto);
  }
  return undefined;
}

export async function archiveQuietTopics(now: number): Promise<void> {
  const cutOff = now - TOPIC_ARCHIVE_AGE;
  const quiet = refs.topics.where('status', '==', 'active').where('lastArticleAt', '<=', cutOff);
  for await (const page of inPages(quiet.select('lastArticleAt'))) {
    await writeNews(now, async ({ topics }) => {
      for (const { id, lastArticleAt } of await topics.find(idsOf(page))) {
        // An article may have arrived since the query.
        if (lastArticleAt <= cutOff) await topics.update(id, { status: 'archived' });
      }
    });
  }
}
