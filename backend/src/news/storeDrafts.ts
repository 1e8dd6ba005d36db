import { mergeContent, mergeRepeats, type ArticleDraft } from '../feeds/draft';
import { LINK_WINDOW, linkArticles } from '../topics/linkArticles';
import { batchesOf } from './batches';
import { editorChoicesOf, keepSuggestedLinks } from './suggestedLinks';
import { mergeTopics } from './editTopics';
import { contentHashOf, type Row } from './shards/row';
import { isExpired, MissingError } from './stored';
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
      const links = added.length > 0 ? await link(edit, added) : null;
      for (const [id, last] of lastBatchBySource) if (last === batch) edit.finishFirstImport(id);
      return { added, links, revisions: await revisionsAmong(edit, batch) };
    });
    receipt.addedCount += result.added.length;
    revisions.push(...result.revisions);
    if (!result.links) continue;
    // A long topic can take several writes to move.
    for (const [id, intoId] of result.links.merges)
      await mergeTopics(id, intoId, now).catch(unlessGone);
    await keepSuggestedLinks(result.links.suggestedLinks);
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

/** An editor may have merged or emptied either topic since the linker saw it. */
function unlessGone(error: unknown): void {
  if (!(error instanceof MissingError)) throw error;
}

/** Gives new articles their events, and events their topics. Merges are left to the caller. */
async function link(edit: NewsEdit, added: readonly Row[]) {
  const { articles, events, topics, rows } = edit;
  const near = await rows.within(
    added.map(({ publishedAt }) => ({
      from: publishedAt - LINK_WINDOW,
      to: publishedAt + LINK_WINDOW,
    })),
  );
  const addedIds = new Set(added.map(({ id }) => id));
  const stored = near.filter(({ id }) => !addedIds.has(id));
  const links = linkArticles(stored, added, editorChoicesOf(edit.manifest));

  for (const [id, eventId] of links.eventIds) await articles.update(id, { eventId });
  for (const id of await topics.documents.absentAmong(links.newTopicIds)) topics.create(id);
  const reports = await events.reportsOf([...links.topicIds.keys()]);
  const joining = [...reports.values()].flat().filter(({ topicId }) => topicId === null);
  for (const { id, eventId } of await articles.find(joining.map((it) => it.id))) {
    // An event whose topic is about to merge stays whole until then.
    const current = reports.get(eventId)?.find(({ topicId }) => topicId !== null)?.topicId;
    await articles.update(id, { topicId: current ?? links.topicIds.get(eventId) });
    edit.tellFollowers(id);
  }
  return links;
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
