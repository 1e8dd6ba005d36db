import type { FeedAddress, FeedHealth } from '@vrelo/core';
import * as logger from 'firebase-functions/logger';
import type { ArticleDraft } from '../feeds/draft';
import { readFeed } from '../feeds/readFeed';
import { download } from '../http/download';
import { FeedError } from '../http/FeedError';
import type { SourceWithSetup } from '../sources/storedSources';
import { listableAmong, takeShare, type FeedMemory } from './sourceMemory';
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
    // "Not modified" would leave a feed that the last report lacks without its counts.
    const answer = await download(feed.url, health.lastSuccessAt === null ? {} : memory);
    if (answer.notModified) return { drafts: [], health: afterSuccess(health, now), memory };

    const context = { source, feedSection: feed.section, now };
    const { drafts, skipped, logoUrl } = readFeed(answer, context);
    const listable = listableAmong(drafts, source.feeds.length);
    const { news, waitingCount, listing } = takeShare(
      listable,
      { own: memory, all: memories },
      now,
    );
    // With no ETag, the next run is sent the waiting items again.
    const { etag = null, lastModified = null } = waitingCount === 0 ? answer : {};
    return {
      drafts: news,
      health: {
        ...afterSuccess(health, now),
        itemCount: listable.length,
        skippedCount: skipped + drafts.length - listable.length,
        waitingCount,
        newestItemAt: listable[0]?.publishedAt ?? null,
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
