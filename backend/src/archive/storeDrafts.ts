import { ARTICLE_RETENTION, MINUTE, newestFirst } from '@vrelo/core';
import { chunk } from 'es-toolkit';
import type { ArticleDraft } from '../feeds/draft';
import { mergeContent, mergeRepeats } from '../feeds/mergeDrafts';
import { contentHashOf } from './contentHash';
import { linkToTopics } from './linkToTopics';
import {
  ARTICLES_PER_WRITE,
  SCATTERED_PER_WRITE,
  writeArchive,
  type ArchiveEdit,
  type TopicArrival,
} from './writeArchive';

/** About what one shard spans at the busiest time of a 20,000-article day. */
const SHORTEST_SHARD_SPAN = 30 * MINUTE;

export interface StoreReceipt {
  addedCount: number;
  revisedCount: number;
  arrivals: TopicArrival[];
}

/** Adds what is new and revises what has changed. Safe to repeat, overlap or interrupt. */
export async function storeDrafts(
  drafts: readonly ArticleDraft[],
  now: number,
): Promise<StoreReceipt> {
  const current = mergeRepeats(drafts)
    .filter(({ publishedAt }) => now - publishedAt < ARTICLE_RETENTION)
    .sort((a, b) => newestFirst(b, a));
  const lastBySource = new Map(current.map((draft) => [draft.sourceId, draft]));
  const receipt: StoreReceipt = { addedCount: 0, revisedCount: 0, arrivals: [] };
  const changed = [];

  for (const batch of batchesOf(current)) {
    const { result, arrivals } = await writeArchive(now, async (edit) => {
      const added = await edit.articles.add(batch);
      await linkToTopics(edit, added);
      for (const [id, last] of lastBySource) if (batch.includes(last)) edit.finishFirstImport(id);
      return { added, changed: await changedAmong(edit, batch) };
    });
    receipt.addedCount += result.added.length;
    receipt.arrivals.push(...arrivals);
    changed.push(...result.changed);
  }

  // Written apart, since a draft's date need not be near the time stored for it.
  for (const batch of chunk(changed, SCATTERED_PER_WRITE)) {
    const { result } = await writeArchive(now, async (edit) => {
      const revisions = await changedAmong(edit, batch);
      for (const { id, content } of revisions) await edit.articles.update(id, content);
      return revisions.length;
    });
    receipt.revisedCount += result;
  }
  return receipt;
}

function* batchesOf(oldestFirst: readonly ArticleDraft[]): Generator<ArticleDraft[]> {
  let batch: ArticleDraft[] = [];
  let spans = new Set<number>();
  for (const draft of oldestFirst) {
    batch.push(draft);
    spans.add(Math.floor(draft.publishedAt / SHORTEST_SHARD_SPAN));
    if (batch.length < ARTICLES_PER_WRITE && spans.size < SCATTERED_PER_WRITE) continue;
    yield batch;
    batch = [];
    spans = new Set();
  }
  if (batch.length > 0) yield batch;
}

/** The drafts that differ from their stored articles, each with the content to store. */
async function changedAmong({ articles, rows }: ArchiveEdit, drafts: readonly ArticleDraft[]) {
  const suspects = drafts.filter((it) => rows.get(it.id)?.contentHash !== contentHashOf(it));
  const found = await articles.find(suspects.map(({ id }) => id));
  return suspects.flatMap((draft) => {
    // A portal that links to another's article cannot rewrite it.
    const stored = found.find(({ id, sourceId }) => id === draft.id && sourceId === draft.sourceId);
    if (!stored) return [];
    const content = mergeContent(draft, stored);
    return contentHashOf(content) === contentHashOf(stored) ? [] : [{ ...draft, content }];
  });
}
