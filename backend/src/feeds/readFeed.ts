import type { CatalogueEntry } from '@vrelo/core';
import { categorise } from '../categories/categorise';
import type { ArticleDraft } from './draft';
import { itemContentOf } from './itemContent';
import { mergeRepeats } from './mergeDrafts';
import type { FeedDocument, FeedItem, ParsedFeed } from './parse/feedModel';
import { parseFeed } from './parse/parseFeed';
import { cleanTitle } from './text/cleanText';
import { publicationTimesOf } from './time/publicationTimes';
import { articleIdOf } from './url/articleId';
import { storedLinkOf } from './url/webUrl';

const MAX_TAGS = 30;

export interface FeedContext {
  source: Pick<CatalogueEntry, 'id' | 'sectionMap'>;
  feedSection: string | null;
  now: number;
}

export interface FeedReading {
  /** In the feed's order, each article once. One with no usable date is published `now`. */
  drafts: ArticleDraft[];
  /** Items without a title or a web link. */
  skipped: number;
  logoUrl: string | null;
}

/** From a feed's bytes to drafts. Throws a `FeedError` when the document is not a whole feed. */
export function readFeed(document: FeedDocument, context: FeedContext): FeedReading {
  return normaliseFeed(parseFeed(document), context);
}

export function normaliseFeed({ items, logoUrl }: ParsedFeed, context: FeedContext): FeedReading {
  const times = publicationTimesOf(items, context.now);
  const drafts = items
    .map((item, index) => draftOf(item, times[index] ?? context.now, context))
    .filter((draft) => draft !== null);
  return { drafts: mergeRepeats(drafts), skipped: items.length - drafts.length, logoUrl };
}

function draftOf(
  item: FeedItem,
  publishedAt: number,
  { source: { id: sourceId, sectionMap }, feedSection }: FeedContext,
): ArticleDraft | null {
  const title = cleanTitle(item.titleHtml);
  if (!item.url || !title) return null;
  const id = articleIdOf(item.url);
  const url = storedLinkOf(item.url);
  const { summary, imageUrl, videoUrl } = itemContentOf(item, title, url);
  const tags = item.tags.slice(0, MAX_TAGS).map(cleanTitle).filter(Boolean);
  const category = categorise({ title, summary, url, tags, feedSection, sectionMap });
  return { id, url, sourceId, title, summary, imageUrl, videoUrl, category, publishedAt };
}
