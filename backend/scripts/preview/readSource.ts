import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { siteOf } from '@vrelo/core';
import { normaliseFeed, type CleanFeed, type FeedContext } from '../../src/feeds/readFeed';
import type { FeedDocument, FeedItem } from '../../src/feeds/parse/feedModel';
import { parseFeed } from '../../src/feeds/parse/parseFeed';
import { readWithinLimit } from '../../src/http/body';
import { catalogueEntryOn } from '../../src/sources/catalogue';

const ID_MAX_LENGTH = 64;
const FILE_CHUNK_BYTES = 1024 * 1024;

export const isUrl = (address: string) => /^https?:/i.test(address);

export interface SourceFeed {
  address: string;
  context: FeedContext;
  feed: CleanFeed;
}

export async function readSource(address: string, now: number): Promise<SourceFeed> {
  const document = await load(address);
  const parsed = parseFeed(document);
  const context = { ...sourceOf(commonestSiteOf(parsed.items), address), now };
  const feed = normaliseFeed(parsed, context.source.id, now);
  if (isUrl(address)) {
    const { completeItems } = await import('../../src/feeds/pages/articlePages');
    await completeItems(feed.items, document.url, now);
  }
  return { address, context, feed };
}

async function load(address: string): Promise<FeedDocument> {
  if (isUrl(address)) {
    // Loading the HTTP client takes longer than reading most files.
    const { download } = await import('../../src/http/download');
    return download(address);
  }
  // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
  const path = address.startsWith('file://')
    ? new URL(address)
    : resolve(process.env.INIT_CWD ?? '', address);
  const file = createReadStream(path, { highWaterMark: FILE_CHUNK_BYTES });
  return { bytes: await readWithinLimit(file), url: address, contentType: null };
}

function sourceOf(site: string, address: string): Omit<FeedContext, 'now'> {
  const listed = catalogueEntryOn(site);
  const id = site.replace(/^[\W_]+|[^\w.-]/g, '').slice(0, ID_MAX_LENGTH) || 'unknown';
  return {
    source: listed ?? { id, sectionMap: {} },
    feedSection: listed?.feeds.find(({ url }) => url === address)?.section ?? null,
  };
}

/** One sponsored link to another site must not rename the source. */
function commonestSiteOf(items: readonly FeedItem[]): string {
  const counts = new Map<string, number>();
  for (const site of items.flatMap(({ url }) => (url ? siteOf(url) : []))) {
    counts.set(site, (counts.get(site) ?? 0) + 1);
  }
  return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0] ?? '';
}
