import {
  newestFirst,
  sourceSetupSchema,
  type FeedToTest,
  type FeedTrial,
  type TrialItem,
} from '@vrelo/core';
import type { CollectionReference } from 'firebase-admin/firestore';
import { isExpired } from '../news/stored';
import { db } from '../db/firestore';
import { readAll } from '../db/readAll';
import { refs } from '../db/refs';
import type { ArticleDraft } from '../feeds/draft';
import { readFeed } from '../feeds/readFeed';
import { download } from '../http/download';
import { FeedError } from '../http/FeedError';

const ITEMS_SHOWN = 50;

/** What ingestion would make of a feed. Nothing is written. */
export async function tryFeed(feed: FeedToTest, now: number): Promise<FeedTrial> {
  const context = { source: await sourceFor(feed.sourceId), feedSection: feed.section, now };
  try {
    const { drafts, skipped } = readFeed(await download(feed.url), context);
    const items = await withFates(drafts.toSorted(newestFirst).slice(0, ITEMS_SHOWN), now);
    return { outcome: 'read', itemCount: drafts.length, skippedCount: skipped, items };
  } catch (error) {
    if (!(error instanceof FeedError)) throw error;
    return { outcome: 'failed', fault: error.fault, detail: error.detail };
  }
}

async function sourceFor(id: string | null) {
  if (id === null) return { id: 'unsaved', sectionMap: {} };
  const setup = sourceSetupSchema.optional().parse((await refs.sourceSetups.doc(id).get()).data());
  return { id, sectionMap: setup?.sectionMap ?? {} };
}

async function withFates(drafts: readonly ArticleDraft[], now: number): Promise<TrialItem[]> {
  const idsIn = async (collection: CollectionReference) => {
    const targets = drafts.map(({ id }) => collection.doc(id));
    return new Set((await readAll(db, targets)).map(({ id }) => id));
  };
  const [stored, buried] = await Promise.all([idsIn(refs.articles), idsIn(refs.tombstones)]);
  return drafts.map(({ sourceId, ...item }) => {
    if (stored.has(item.id)) return { ...item, fate: 'stored' };
    if (isExpired(item, now)) return { ...item, fate: 'tooOld' };
    return { ...item, fate: buried.has(item.id) ? 'removed' : 'new' };
  });
}
