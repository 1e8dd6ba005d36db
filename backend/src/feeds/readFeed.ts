import type { CatalogueEntry } from '@vrelo/core';
import { categorise } from '../categories/categorise';
import { aliasesOf, misusedGuidsIn } from './aliases';
import { mergeRepeats, type ArticleDraft } from './draft';
import { itemContentOf } from './itemContent';
import type { FeedDocument, ParsedFeed } from './parse/feedModel';
import { parseFeed } from './parse/parseFeed';
import { cleanTitle } from './text/cleanText';
import { cutAtFeedLimit } from './text/cuts';
import { publicationTimeOf, statedTimesOf } from './time/publicationTimes';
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
  const { id, aliases, url, sourceId, title, summary, imageUrl, videoUrl, publishedAt, tags } =
    item;
  const filing = categorise({ title, summary, url, tags, feedSection, sectionMap });
  return { id, aliases, url, sourceId, title, summary, imageUrl, videoUrl, ...filing, publishedAt };
}

const MAX_TAGS = 30;

/** A draft that still lacks its category. */
export interface CleanItem extends Omit<ArticleDraft, 'category'> {
  tags: string[];
}

export interface CleanFeed extends Omit<ParsedFeed, 'items'> {
  /** In the feed's order, each article once. One with no usable date is published `now`. */
  items: CleanItem[];
  /** Items without a title or a web link. */
  skipped: number;
}

export function normaliseFeed(feed: ParsedFeed, sourceId: string, now: number): CleanFeed {
  const times = statedTimesOf(feed.items);
  const usable = feed.items.flatMap((item, index) => {
    const { url: link, guid, bodies } = item;
    const title = cleanTitle(item.titleHtml);
    const description = bodies[0]?.html ?? '';
    const stated = times[index] ?? null;
    return link && title ? [{ item, link, guid, title, description, stated }] : [];
  });
  const misusedGuids = misusedGuidsIn(usable);
  const cutDescriptions = cutAtFeedLimit(usable.map(({ description }) => description));

  const items = usable.map(({ item, link, title, stated }): CleanItem => {
    const url = storedLinkOf(link);
    const { summary, imageUrl, videoUrl } = itemContentOf(item, { title, url, cutDescriptions });
    const guid =
      [link.href, url].includes(item.guid) || misusedGuids.has(item.guid) ? '' : item.guid;
    return {
      id: articleIdOf(link),
      aliases: aliasesOf({ sourceId, link, title, summary, guid, stated }),
      url,
      sourceId,
      title,
      summary,
      imageUrl,
      videoUrl,
      publishedAt: publicationTimeOf(stated, now),
      tags: item.tags.slice(0, MAX_TAGS).map(cleanTitle).filter(Boolean),
    };
  });
  return { ...feed, items: mergeRepeats(items), skipped: feed.items.length - usable.length };
}
