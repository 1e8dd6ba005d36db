import { HOUR, MINUTE, type FeedHealth } from '@vrelo/core';
import type { FeedError } from '../http/FeedError';

export const INGEST_INTERVAL = 5 * MINUTE;
const LONGEST_BACK_OFF = HOUR;
/** Runs start a little early or late, which must not cost a feed a whole interval. */
const SCHEDULE_SLACK = MINUTE;

export function untriedFeed(sourceId: string, url: string, now: number): FeedHealth {
  const nothingYet = {
    lastSuccessAt: null,
    newestItemAt: null,
    itemCount: 0,
    skippedCount: 0,
    waitingCount: 0,
    failure: null,
  };
  return { sourceId, url, checkedAt: now, ...nothingYet };
}

export function isDue({ failure }: FeedHealth, now: number): boolean {
  return failure === null || now >= failure.retryAt - SCHEDULE_SLACK;
}

export function afterSuccess(health: FeedHealth, now: number): FeedHealth {
  return { ...health, checkedAt: now, lastSuccessAt: now, failure: null };
}

export function afterFailure(health: FeedHealth, error: FeedError, now: number): FeedHealth {
  const { since, attempts } = health.failure ?? { since: now, attempts: 0 };
  const retryAt = now + Math.min(LONGEST_BACK_OFF, INGEST_INTERVAL * 2 ** attempts);
  const { fault, detail } = error;
  const failure = { fault, detail, since, attempts: attempts + 1, retryAt };
  return { ...health, checkedAt: now, failure };
}
