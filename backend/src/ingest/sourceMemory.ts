import { newestFirst } from '@vrelo/core';
import * as z from 'zod';
import { db } from '../db/firestore';
import { pack, unpack } from '../db/packed';
import { readAll } from '../db/readAll';
import { refs } from '../db/refs';
import type { ArticleDraft } from '../feeds/draft';
import { contentHashOf } from '../news/contentHash';
import { isExpired } from '../news/stored';

const feedMemorySchema = z.object({
  url: z.string(),
  etag: z.string().nullable(),
  lastModified: z.string().nullable(),
  logoUrl: z.string().nullable(),
  /** The content hash of each listed article, by its id. */
  listing: z.record(z.string(), z.string()),
});
export type FeedMemory = z.infer<typeof feedMemorySchema>;

/** A source as it was when all of it had been stored. Losing this costs reads, never articles. */
const sourceMemorySchema = z.object({
  /** The logo that ingestion found, whether or not an editor has chosen another. */
  logoUrl: z.string().nullable(),
  feeds: z.array(feedMemorySchema),
});
export type SourceMemory = z.infer<typeof sourceMemorySchema>;

export const NO_MEMORY: SourceMemory = { logoUrl: null, feeds: [] };

export async function recallSources(ids: readonly string[]): Promise<Map<string, SourceMemory>> {
  const targets = ids.map((id) => refs.sourceMemories.doc(id));
  const snapshots = await readAll(db, targets);
  return new Map(snapshots.map((snapshot) => [snapshot.id, unpack(snapshot, sourceMemorySchema)]));
}

export async function forgetSource(id: string): Promise<void> {
  await refs.sourceMemories.doc(id).delete();
}

export async function rememberSource(id: string, memory: SourceMemory): Promise<void> {
  await refs.sourceMemories.doc(id).set(pack(memory));
}

/** Fills about half a document. Items beyond it are looked up whenever their feed changes. */
const LISTED_PER_SOURCE = 20_000;

/** Leaves out what is too old to store, so that an item is taken once a mistyped year is mended. */
export function listingOf(drafts: readonly ArticleDraft[], feedCount: number, now: number) {
  const newest = drafts
    .filter((draft) => !isExpired(draft, now))
    .sort(newestFirst)
    .slice(0, LISTED_PER_SOURCE / feedCount);
  return Object.fromEntries(newest.map((draft) => [draft.id, contentHashOf(draft)]));
}

/**
 * The drafts that are new to the source, or that this very feed has reworded. Each feed is compared
 * with itself, so two feeds that word an article differently do not take turns rewriting it.
 */
export function newsAmong(
  drafts: readonly ArticleDraft[],
  own: FeedMemory | undefined,
  ofSource: readonly FeedMemory[],
): ArticleDraft[] {
  return drafts.filter((draft) => {
    const listed = own?.listing[draft.id];
    if (listed !== undefined) return listed !== contentHashOf(draft);
    return !ofSource.some(({ listing }) => draft.id in listing);
  });
}
