import { mergeContent, mergeRepeats, type ArticleDraft } from '../feeds/draft';
import { batchesOf } from './batches';
import { contentHashOf } from './contentHash';
import { linkToTopics } from './linkToTopics';
import { isExpired } from './stored';
import { writeNews, type NewsEdit } from './writeNews';

interface StoreReceipt {
  addedCount: number;
  revisedCount: number;
}

/** Adds what is new and revises what has changed. Safe to repeat, overlap or interrupt. */
export async function storeDrafts(
  drafts: readonly ArticleDraft[],
  now: number,
): Promise<StoreReceipt> {
  const batches = [...batchesOf(mergeRepeats(drafts).filter((draft) => !isExpired(draft, now)))];
  const lastBatchBySource = new Map(
    batches.flatMap((batch) => batch.map(({ sourceId }) => [sourceId, batch])),
  );
  const receipt: StoreReceipt = { addedCount: 0, revisedCount: 0 };
  const revisions = [];

  for (const batch of batches) {
    const result = await writeNews(now, async (edit) => {
      const added = await edit.articles.add(batch);
      await linkToTopics(edit, added);
      for (const [id, last] of lastBatchBySource) if (last === batch) edit.finishFirstImport(id);
      return { added, revisions: await revisionsAmong(edit, batch) };
    });
    receipt.addedCount += result.added.length;
    revisions.push(...result.revisions);
  }

  // Batched again by their stored times, which decide the shards and can be far from the feed's.
  for (const batch of batchesOf(revisions)) {
    receipt.revisedCount += await writeNews(now, async (edit) => {
      const stillDue = await revisionsAmong(edit, batch);
      for (const { id, content } of stillDue) await edit.articles.update(id, content);
      return stillDue.length;
    });
  }
  return receipt;
}

/** The drafts that differ from their stored articles, each with the content to store. */
async function revisionsAmong({ articles, rows }: NewsEdit, drafts: readonly ArticleDraft[]) {
  const suspects = drafts.filter((it) => rows.get(it.id)?.contentHash !== contentHashOf(it));
  const found = await articles.find(suspects.map(({ id }) => id));
  return suspects.flatMap((draft) => {
    // A portal that links to another's article cannot rewrite it.
    const stored = found.find(({ id, sourceId }) => id === draft.id && sourceId === draft.sourceId);
    if (!stored) return [];
    const content = mergeContent(draft, stored);
    if (contentHashOf(content) === contentHashOf(stored)) return [];
    return [{ ...draft, publishedAt: stored.publishedAt, content }];
  });
}
