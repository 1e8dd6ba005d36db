import { newestFirst, type ArticleCursor } from '@vrelo/core';
import { uniq } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { db, inTransaction } from '../db/firestore';
import { refs } from '../db/refs';
import { keepEditorsChoices, upgradeArticles } from './migration';
import { cursorAbove, readManifest, writeManifest, type Manifest } from './shards/manifest';
import type { NewsEdit } from './writer/NewsEdit';

export const ARTICLES_PER_STEP = 500;

/** The last instant that a `Date` can hold. */
const END_OF_TIME = 8.64e15;

/** The highest revision of any article or topic, if it is above `known`. */
async function latestRevision(known: number): Promise<number> {
  const answers = await Promise.all(
    [refs.articles, refs.topics].map((collection) =>
      collection.where('revision', '>', known).orderBy('revision', 'desc').limit(1).get(),
    ),
  );
  const revisions = answers.flatMap(({ docs }) => docs.map((it) => Number(it.get('revision'))));
  return Math.max(known, ...revisions.filter(Number.isSafeInteger));
}

export async function isBehind({ revision }: Manifest): Promise<boolean> {
  return (await latestRevision(revision)) > revision;
}

/** Costs a read for each 1,000 documents. */
export async function countDocuments(): Promise<Pick<Manifest, 'articleCount' | 'topicCount'>> {
  const [articles, topics] = await Promise.all([
    refs.articles.count().get(),
    refs.topics.count().get(),
  ]);
  return { articleCount: articles.data().count, topicCount: topics.data().count };
}

/**
 * Marks everything for a rebuild if there is no manifest or `isNeeded` says so. The shards that are
 * still good go on serving search meanwhile.
 */
export async function startRebuild(
  isNeeded: (manifest: Manifest) => boolean | Promise<boolean>,
): Promise<void> {
  if (!(await readManifest(db))) await keepEditorsChoices();
  await inTransaction(async (tx) => {
    const earlier = await readManifest(tx);
    if (earlier && !(await isNeeded(earlier))) return;
    const counts = await countDocuments();
    if (counts.articleCount > 0) logger.info(`Rebuilding from ${counts.articleCount} articles`);
    writeManifest(tx, {
      shards: [],
      enabledSourceIds: [],
      importedSourceIds: [],
      unlinked: null,
      ...earlier,
      ...counts,
      revision: await latestRevision(earlier?.revision ?? 0),
      frontPageVersion: null,
      changeListVersion: null,
      topicChoices: {},
      badArticleIds: [],
      rebuildBefore: cursorAbove(END_OF_TIME),
    });
  });
}

/** Makes the next rows again, going back in time, and checks their events and topics. */
export async function rebuildNextRows(edit: NewsEdit): Promise<void> {
  const { articles, rows, manifest } = edit;
  const start = edit.rebuildBefore();
  if (!start) return;
  const found = await articles.documents.run(
    refs.articles
      .where('publishedAt', '>=', 0)
      .orderBy('publishedAt', 'desc')
      .orderBy(FieldPath.documentId(), 'desc')
      .startAfter(start.publishedAt, start.id)
      .limit(ARTICLES_PER_STEP),
  );
  const last = found.at(ARTICLES_PER_STEP - 1);
  const end = last ? { publishedAt: Number(last.get('publishedAt')), id: last.id } : null;
  const isInStep = (row: ArticleCursor) =>
    newestFirst(start, row) < 0 && (!end || newestFirst(row, end) <= 0);

  const span = { from: end?.publishedAt ?? -Infinity, to: start.publishedAt };
  const listed = (await rows.within([span])).filter(isInStep);
  const remade = await recheckArticles(edit, uniq([...found, ...listed].map(({ id }) => id)));
  for (const { sourceId } of remade) edit.finishFirstImport(sourceId);
  await upgradeArticles(edit, remade);

  edit.isUnannounced = true;
  manifest.rebuildBefore = end;
  if (rows.lostUntil < start.publishedAt) rows.lostUntil = -Infinity;
}

/** Makes these articles' rows again, and has their events and topics checked. */
export async function recheckArticles(
  { articles, events, topics }: NewsEdit,
  ids: readonly string[],
) {
  const found = await articles.remakeRows(ids);
  for (const { id, eventId, eventStartedAt, topicId } of found) {
    // Most articles are alone in their events, and any later report has its event checked.
    if (eventId !== id || eventStartedAt !== undefined) events.recheck(eventId);
    if (topicId) topics.recheck(topicId);
  }
  return found;
}
