import type { ArticleDraft } from './draft';
import { itemContentOf } from './itemContent';
import { mergeRepeats } from './mergeDrafts';
import type { FeedItem, ParsedFeed } from './parse/feedModel';
import { cleanTitle } from './text/cleanText';
import { publicationTimesOf } from './time/publicationTimes';
import { articleIdOf } from './url/articleId';
import { storedLinkOf } from './url/webUrl';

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
