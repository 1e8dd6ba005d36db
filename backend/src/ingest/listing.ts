import { newestFirst } from '@vrelo/core';
import { contentHashOf } from '../news/contentHash';
import { isExpired } from '../news/retention';
import type { ArticleDraft } from '../feeds/draft';
import type { FeedMemory } from './sourceMemory';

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
