import { instantSchema, newestFirst } from '@vrelo/core';
import { difference } from 'es-toolkit';
import * as z from 'zod';
import { unpackDocument } from '../db/badDocuments';
import { db, readAll } from '../db/firestore';
import { pack } from '../db/packed';
import { refs } from '../db/refs';
import { namesOf, type ArticleDraft } from '../feeds/draft';
import { contentHashOf } from '../news/shards/row';
import { isExpired } from '../news/stored';

const feedMemorySchema = z.object({
  url: z.string(),
  encoding: z.string().nullable().default(null),
  etag: z.string().nullable(),
  lastModified: z.string().nullable(),
  logoUrl: z.string().nullable(),
  /** Of a WordPress feed: after an outage, its older pages are read back to this time. */
  newestItemAt: instantSchema.default(0),
  /** The content hash of each listed article, by its id. */
  listing: z.record(z.string(), z.string()),
  /** The marks of what the feed lists or lately did. Null until all of that has been looked up. */
  seen: z.array(z.string()).nullable().default(null),
});
export type FeedMemory = z.infer<typeof feedMemorySchema>;

/** What earlier runs took from a source. Losing it costs reads, never articles. */
const sourceMemorySchema = z.object({
  /** The logo that ingestion found, whether or not an editor has chosen another. */
  logoUrl: z.string().nullable(),
  feeds: z.array(feedMemorySchema),
});
export type SourceMemory = z.infer<typeof sourceMemorySchema>;

export const NO_MEMORY: SourceMemory = { logoUrl: null, feeds: [] };

/** By source id. A damaged or older memory counts as none, and the next run replaces it. */
export async function readMemories(ids: readonly string[]): Promise<Map<string, SourceMemory>> {
  const targets = ids.map((id) => refs.sourceMemories.doc(id));
  const memories = new Map<string, SourceMemory>();
  for (const snapshot of await readAll(db, targets)) {
    const memory = await unpackDocument(snapshot, sourceMemorySchema);
    if (memory) memories.set(snapshot.id, memory);
  }
  return memories;
}

export async function deleteMemory(id: string): Promise<void> {
  await refs.sourceMemories.doc(id).delete();
}

export async function saveMemory(id: string, memory: SourceMemory): Promise<void> {
  await refs.sourceMemories.doc(id).set(pack(memory));
}

/** Fills about half a document. */
const LISTED_PER_SOURCE = 20_000;
/** What one feed may add or revise in a run. */
export const NEWS_PER_RUN = 300;

/** The newest of a feed's drafts, as many as its share of the memory can list. */
export function listableAmong(drafts: readonly ArticleDraft[], feedCount: number): ArticleDraft[] {
  return drafts.toSorted(newestFirst).slice(0, LISTED_PER_SOURCE / feedCount);
}

interface Memories {
  own: FeedMemory | undefined;
  /** Of all the source's feeds. */
  all: readonly FeedMemory[];
}

interface Share {
  news: ArticleDraft[];
  /** Left for later runs. */
  waitingCount: number;
  /** What to remember once `news` is stored. */
  listing: FeedMemory['listing'];
}

/**
 * This run's share of the drafts, given newest first, that are new to the source or that this feed
 * has changed. Each feed is compared with itself, so that two feeds which word an article
 * differently do not take turns rewriting it.
 */
export function takeShare(drafts: readonly ArticleDraft[], memories: Memories, now: number): Share {
  // Expired items are not remembered, so that one is taken once its mistyped year is mended.
  const listed = drafts
    .filter((draft) => !isExpired(draft, now))
    .map((draft) => ({
      draft,
      // Some feeds date all items anew in each answer, which changes only their aliases.
      hash: contentHashOf({ ...draft, aliases: [] }),
      known: memories.own?.listing[draft.id],
    }));
  const changed = listed.filter(({ draft, hash, known }) =>
    known ? known !== hash : !memories.all.some(({ listing }) => draft.id in listing),
  );
  // The newest are the news, and the oldest are about to leave the feed, so the middle waits.
  const waiting = new Set(changed.splice(NEWS_PER_RUN / 2, changed.length - NEWS_PER_RUN));
  const listing: Share['listing'] = {};
  for (const item of listed) {
    const hash = waiting.has(item) ? item.known : item.hash;
    if (hash) listing[item.draft.id] = hash;
  }
  return { news: changed.map(({ draft }) => draft), waitingCount: waiting.size, listing };
}

/** At least a thousand articles that have left the feed. */
const FORMER_MARKS = 4000;
/** What a document has room for beside the listings. */
const MARKS_PER_SOURCE = 80_000;
/** The starts of its id and aliases. Two articles that share one only cost a look-up. */
const marksOf = (draft: ArticleDraft) => namesOf(draft).map((name) => name.slice(0, 6));

/** The drafts that the source may have listed before, under this link or another. */
export function familiarAmong(drafts: ArticleDraft[], { own, all }: Memories): ArticleDraft[] {
  if (!own?.seen) return drafts;
  const seen = new Set(all.flatMap((memory) => memory.seen ?? []));
  return drafts.filter((draft) => marksOf(draft).some((mark) => seen.has(mark)));
}

export function seenAfter(
  drafts: readonly ArticleDraft[],
  { listing }: Share,
  before: string[],
  feedCount: number,
): string[] {
  const wasSeen = new Set(before);
  const listed = drafts.flatMap((draft) =>
    marksOf(draft).filter((mark) => draft.id in listing || wasSeen.has(mark)),
  );
  const former = difference(before, listed).slice(0, FORMER_MARKS);
  return [...listed, ...former].slice(0, MARKS_PER_SOURCE / feedCount);
}
