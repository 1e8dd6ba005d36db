import { importanceOf, TOP_STORY_WINDOW } from '@vrelo/core';
import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { pack } from '../db/packed';
import { refs } from '../db/refs';
import { inTransaction } from '../db/transaction';
import { readManifest, type Manifest } from './shards/manifest';
import { ArticleEdits } from './writer/ArticleEdits';
import { pickCandidates } from './writer/candidates';
import { PendingArticles } from './writer/PendingArticles';
import { PendingPages } from './writer/PendingPages';
import { PendingRows } from './writer/PendingRows';
import { PendingSources } from './writer/PendingSources';
import { PendingTopics } from './writer/PendingTopics';
import { queueForFollowers } from './writer/queueForFollowers';

/** All that can be done to the news. Await each call before making the next. */
export interface NewsEdit {
  articles: ArticleEdits;
  rows: Pick<PendingRows, 'open' | 'get' | 'filter' | 'openOldest'>;
  topics: Pick<PendingTopics, 'find' | 'create' | 'update' | 'membersOf'>;
  sources: Pick<PendingSources, 'all' | 'find' | 'setupsOf' | 'put' | 'update'>;
  /** Until then, the source's articles are a backlog, of which no follower is told. */
  finishFirstImport(sourceId: string): void;
  /** Queues a push for an article that has joined a topic, in the same commit. */
  tellFollowers(articleId: string): void;
}

/**
 * The only way that articles, topics and sources are written. `work` says what changes; counts,
 * importance, shards, the front page and the change list follow in the same transaction.
 * `work` runs again when writers collide, so it must have no other effect. Divide work on many
 * articles with `batchesOf`.
 */
export function writeNews<T>(now: number, work: (edit: NewsEdit) => T | Promise<T>): Promise<T> {
  return inTransaction(async (tx) => {
    const pending = await begin(tx, now);
    const { manifest, articles, rows, topics, sources, pages } = pending;
    const imported = new Set(manifest.importedSourceIds);
    const toldIds = new Set<string>();
    const result = await work({
      articles: new ArticleEdits(pending, now),
      rows,
      topics,
      sources,
      finishFirstImport: (sourceId) => imported.add(sourceId),
      tellFollowers: (articleId) => toldIds.add(articleId),
    });

    await settleTopics(pending, now);
    const shown = rows.filter(({ sourceId }) => pages.isShown(sourceId));
    const candidates = await articles.find(pickCandidates(shown, now).map(({ id }) => id));
    const news = (await articles.find([...toldIds])).filter(({ sourceId }) =>
      manifest.importedSourceIds.includes(sourceId),
    );

    articles.write(now);
    topics.write();
    sources.write();
    pages.write(candidates, now);
    queueForFollowers(tx, news, now);
    const nextManifest: Manifest = {
      shards: rows.write(),
      enabledSourceIds: pages.shownSourceIds(),
      importedSourceIds: [...imported],
      topicNames: topics.namesAfter(manifest.topicNames),
    };
    if (!isEqual(nextManifest, manifest)) tx.set(refs.manifest, pack(nextManifest));
    return result;
  });
}

async function begin(tx: Transaction, now: number) {
  const manifest = await readManifest(tx);
  const pages = await PendingPages.read(tx);
  const rows = new PendingRows(tx, manifest.shards);
  await rows.open([{ from: now - TOP_STORY_WINDOW, to: Infinity }]);
  const articles = new PendingArticles(tx, pages.storedPage.candidates);
  const topics = new PendingTopics(tx, rows, articles, now);
  return { manifest, pages, rows, articles, topics, sources: new PendingSources(tx, pages) };
}

type Pending = Awaited<ReturnType<typeof begin>>;

async function settleTopics({ topics, articles, rows, pages }: Pending, now: number) {
  for (const member of await topics.settle()) {
    const { id, sourceCount } = member;
    articles.setCoverage(id, { sourceCount, importance: importanceOf(member, now) });
    pages.recount(id, sourceCount);
    const row = rows.get(id);
    if (row) await rows.put({ ...row, sourceCount });
  }
}
