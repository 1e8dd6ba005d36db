import type { CatalogueEntry } from '@vrelo/core';
import { categorise } from '../categories/categorise';
import type { ArticleDraft } from './draft';
import { normaliseFeed, type CleanFeed, type CleanItem } from './normaliseFeed';
import type { FeedDocument } from './parse/feedModel';
import { parseFeed } from './parse/parseFeed';

export interface FeedContext {
  source: Pick<CatalogueEntry, 'id' | 'sectionMap'>;
  feedSection: string | null;
  now: number;
}

export interface FeedReading extends Omit<CleanFeed, 'items'> {
  drafts: ArticleDraft[];
}

/** From a feed's bytes to drafts. Throws a `FeedError` when the document is not a whole feed. */
export function readFeed(document: FeedDocument, context: FeedContext): FeedReading {
  const feed = normaliseFeed(parseFeed(document), context.source.id, context.now);
  return categoriseFeed(feed, context);
}

export function categoriseFeed({ items, ...facts }: CleanFeed, context: FeedContext): FeedReading {
  return { drafts: items.map((item) => draftOf(item, context)), ...facts };
}

function draftOf(
  item: CleanItem,
  { source: { sectionMap }, feedSection }: FeedContext,
): ArticleDraft {
  const { id, url, sourceId, title, summary, imageUrl, videoUrl, publishedAt, tags } = item;
  const category = categorise({ title, summary, url, tags, feedSection, sectionMap });
  return { id, url, sourceId, title, summary, imageUrl, videoUrl, category, publishedAt };
}
