import type { CatalogueEntry } from '@vrelo/core';
import { categorise } from '../categories/categorise';
import { mergeRepeats, type ArticleDraft } from './draft';
import { itemContentOf } from './itemContent';
import type { FeedDocument, FeedItem, ParsedFeed } from './parse/feedModel';
import { parseFeed } from './parse/parseFeed';
import { cleanTitle } from './text/cleanText';
import { publicationTimesOf } from './time/publicationTimes';
import { articleIdOf } from './url/articleId';
import { storedLinkOf } from './url/webUrl';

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

const MAX_TAGS = 30;

/** A draft that still lacks its category. */
export interface CleanItem extends Omit<ArticleDraft, 'category'> {
  tags: string[];
}

export interface CleanFeed {
  /** In the feed's order, each article once. One with no usable date is published `now`. */
  items: CleanItem[];
  /** Items without a title or a web link. */
  skipped: number;
  logoUrl: string | null;
}

export function normaliseFeed(
  { items, logoUrl }: ParsedFeed,
  sourceId: string,
  now: number,
): CleanFeed {
  const times = publicationTimesOf(items, now);
  const usable = items
    .map((item, index) => cleanItem(item, sourceId, times[index] ?? now))
    .filter((item) => item !== null);
  return { items: mergeRepeats(usable), skipped: items.length - usable.length, logoUrl };
}

function cleanItem(item: FeedItem, sourceId: string, publishedAt: number): CleanItem | null {
  const title = cleanTitle(item.titleHtml);
  if (!item.url || !title) return null;
  const id = articleIdOf(item.url);
  const url = storedLinkOf(item.url);
  const { summary, imageUrl, videoUrl } = itemContentOf(item, title, url);
  const tags = item.tags.slice(0, MAX_TAGS).map(cleanTitle).filter(Boolean);
  return { id, url, sourceId, title, summary, imageUrl, videoUrl, publishedAt, tags };
}
