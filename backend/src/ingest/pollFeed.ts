import type { FeedAddress, FeedHealth } from '@vrelo/core';
import { maxBy } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import type { ArticleDraft } from '../feeds/draft';
import { readFeed } from '../feeds/readFeed';
import { download } from '../http/download';
import { FeedError } from '../http/FeedError';
import type { SourceWithSetup } from '../sources/storedSources';
import { listingOf, newsAmong, type FeedMemory } from './sourceMemory';
import { afterFailure, afterSuccess, isDue } from './health';

interface FeedToPoll {
  source: SourceWithSetup;
  feed: FeedAddress;
  health: FeedHealth;
  /** Of all the source's feeds. */
  memories: readonly FeedMemory[];
}

interface FeedPoll {
  drafts: ArticleDraft[];
  health: FeedHealth;
  memory: FeedMemory | undefined;
}

/** Never rejects: whatever goes wrong becomes the feed's health. */
export async function pollFeed(target: FeedToPoll, now: number): Promise<FeedPoll> {
  const { source, feed, health, memories } = target;
  const memory = memories.find(({ url }) => url === feed.url);
  if (!isDue(health, now)) return { drafts: [], health, memory };

  try {
    const answer = await download(feed.url, {
      etag: memory?.etag,
      lastModified: memory?.lastModified,
    });
    if (answer.notModified) return { drafts: [], health: afterSuccess(health, now), memory };

    const { etag, lastModified } = answer;
    const context = { source, feedSection: feed.section, now };
    const { drafts, skipped, logoUrl } = readFeed(answer, context);
    const listing = listingOf(drafts, source.feeds.length, now);
    return {
      drafts: newsAmong(drafts, memory, memories),
      health: {
        ...afterSuccess(health, now),
        itemCount: drafts.length,
        skippedCount: skipped,
        newestItemAt: maxBy(drafts, (draft) => draft.publishedAt)?.publishedAt ?? null,
      },
      memory: { url: feed.url, etag, lastModified, logoUrl, listing },
    };
  } catch (error) {
    return { drafts: [], health: afterFailure(health, asFeedError(error, feed), now), memory };
  }
}

function asFeedError(error: unknown, { url }: FeedAddress): FeedError {
  if (error instanceof FeedError) return error;
  logger.error(`Reading ${url} failed unexpectedly`, error);
  return new FeedError('notFeed');
}
