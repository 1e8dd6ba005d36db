import { otherOwnerOf, type FeedAddress, type FeedHealth, type Source } from '@vrelo/core';
import * as logger from 'firebase-functions/logger';
import { mergeRepeats, type ArticleDraft } from '../feeds/draft';
import { readFeed } from '../feeds/readFeed';
import { download, type Download } from '../http/download';
import { FeedError, ignoreFault } from '../http/FeedError';
import type { SourceWithSetup } from '../sources/storedSources';
import { afterFailure, afterSuccess, isDue } from './health';
import {
  familiarAmong,
  listableAmong,
  NEWS_PER_RUN,
  seenAfter,
  takeShare,
  type FeedMemory,
} from './sourceMemory';

const LAST_OLDER_PAGE = 5;

interface FeedToPoll {
  source: SourceWithSetup;
  allSources: readonly Source[];
  feed: FeedAddress;
  health: FeedHealth;
  /** Of all the source's feeds. */
  memories: readonly FeedMemory[];
}

export interface FeedPoll {
  drafts: ArticleDraft[];
  /** Those of the drafts that may be on record. */
  familiar: ArticleDraft[];
  /** The address after redirects. */
  url: string;
  health: FeedHealth;
  memory: FeedMemory | undefined;
}

/** Never rejects: whatever goes wrong becomes the feed's health. */
export async function pollFeed(target: FeedToPoll, now: number): Promise<FeedPoll> {
  const { source, allSources, feed, health, memories } = target;
  const memory = memories.find(({ url }) => url === feed.url);
  const unchanged = { drafts: [], familiar: [], url: feed.url, health, memory };
  if (!isDue(health, now)) return unchanged;

  try {
    // "Not modified" is no answer for a feed that lacks its counts or marks, or has a new encoding.
    const isCurrent =
      health.lastSuccessAt !== null && memory?.seen && memory.encoding === feed.encoding;
    const answer = await download(feed.url, isCurrent ? memory : {});
    if (answer.notModified) return { ...unchanged, health: afterSuccess(health, now) };

    const { drafts: firstPage, skipped, logoUrl, isPaged } = read(answer, target, now);
    const drafts = isPaged && memory ? await readOn(firstPage, memory, target, now) : firstPage;
    const own = drafts.filter(({ url }) => !otherOwnerOf(url, source.homeUrl, allSources));
    const listable = listableAmong(own, source.feeds.length);
    const share = takeShare(listable, { own: memory, all: memories }, now);
    const { news, waitingCount, listing } = share;
    // After a memory is lost, the items that wait may be stored under other links.
    const isUnsure = !memory?.seen && waitingCount > 0 && health.lastSuccessAt !== null;
    const seen = isUnsure
      ? null
      : seenAfter(listable, share, memory?.seen ?? [], source.feeds.length);
    const newestItemAt = listable[0]?.publishedAt ?? null;
    // With no ETag, the next run is sent the waiting items again.
    const { etag = null, lastModified = null } = waitingCount === 0 ? answer : {};
    return {
      drafts: news,
      familiar: familiarAmong(news, { own: memory, all: memories }),
      url: answer.url,
      health: {
        ...afterSuccess(health, now),
        itemCount: listable.length,
        skippedCount: skipped + drafts.length - listable.length,
        waitingCount,
        newestItemAt,
      },
      memory: {
        url: feed.url,
        encoding: feed.encoding,
        etag,
        lastModified,
        logoUrl,
        newestItemAt: isPaged && newestItemAt ? newestItemAt : 0,
        listing,
        seen,
      },
    };
  } catch (error) {
    return { ...unchanged, health: afterFailure(health, asFeedError(error, feed), now) };
  }
}

function read(answer: Download, { source, feed }: FeedToPoll, now: number) {
  const context = { source, feedSection: feed.section, now };
  return readFeed({ ...answer, encoding: feed.encoding }, context);
}

/** Adds the items that left a WordPress feed since its last answer, from its older pages. */
async function readOn(
  firstPage: ArticleDraft[],
  { listing, newestItemAt }: FeedMemory,
  target: FeedToPoll,
  now: number,
): Promise<ArticleDraft[]> {
  const isNew = ({ id, publishedAt }: ArticleDraft) =>
    !(id in listing) && publishedAt >= newestItemAt;
  const url = new URL(target.feed.url);
  let [drafts, page] = [firstPage, firstPage];
  for (let number = 2; number <= LAST_OLDER_PAGE; number++) {
    // The next run would not come back for items that this one cannot take.
    const hasRoom = drafts.length + firstPage.length <= NEWS_PER_RUN;
    if (!hasRoom || page.length === 0 || !page.every(isNew)) break;
    url.searchParams.set('paged', String(number));
    const older = await download(url.href)
      .then((answer) => read(answer, target, now).drafts)
      .catch(ignoreFault);
    const merged = mergeRepeats([...drafts, ...(older ?? [])]);
    [drafts, page] = [merged, merged.slice(drafts.length)];
  }
  return drafts;
}

function asFeedError(error: unknown, { url }: FeedAddress): FeedError {
  if (error instanceof FeedError) return error;
  logger.error(`Reading ${url} failed unexpectedly`, error);
  return new FeedError('notFeed');
}
