import {
  newestFirst,
  otherOwnerOf,
  trialItemSchema,
  type FeedToTest,
  type FeedTrial,
} from '@vrelo/core';
import { wantsPage } from '../feeds/pages/articlePages';
import { readFeed } from '../feeds/readFeed';
import { download } from '../http/download';
import { FeedError } from '../http/FeedError';
import { recheckSource } from '../ingest/pollSource';
import { recognise, type Recognised } from '../ingest/recognise';
import { isExpired } from '../news/stored';
import { readSources } from '../sources/storedSources';

const ITEMS_SHOWN = 50;

/** What ingestion would make of a feed. It stores no article, but ends a mended feed's back-off. */
export async function tryFeed(feed: FeedToTest, now: number): Promise<FeedTrial> {
  const sources = await readSources();
  const saved = sources.find(({ id }) => id === feed.sourceId);
  const others = sources.filter((source) => source !== saved);
  const source = saved ?? { id: 'unsaved', sectionMap: {} };
  const homeUrl = feed.homeUrl ?? saved?.homeUrl ?? feed.url;

  function fateOf({ draft, record }: Recognised) {
    if (otherOwnerOf(draft.url, homeUrl, others)) return 'otherSource';
    if (record && !record.isRemoved) return 'stored';
    if (isExpired(draft, now)) return 'tooOld';
    return record ? 'removed' : 'new';
  }

  try {
    const document = { ...(await download(feed.url)), encoding: feed.encoding };
    const { drafts, skipped } = readFeed(document, { source, feedSection: feed.section, now });
    const newest = await recognise(drafts.toSorted(newestFirst).slice(0, ITEMS_SHOWN));
    if (saved?.feeds.some(({ url }) => url === feed.url))
      await recheckSource(saved.id, sources, now);
    return {
      outcome: 'read',
      itemCount: drafts.length,
      skippedCount: skipped,
      needsPages: newest.some(({ draft }) => wantsPage(draft, document.url)),
      items: newest.map((item) => trialItemSchema.parse({ ...item.draft, fate: fateOf(item) })),
    };
  } catch (error) {
    if (!(error instanceof FeedError)) throw error;
    return { outcome: 'failed', fault: error.fault, detail: error.detail };
  }
}
