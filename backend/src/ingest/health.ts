import { DAY, HOUR, MINUTE, type FeedHealth } from '@vrelo/core';
import { clamp } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import type { FeedError } from '../http/FeedError';

export const INGEST_INTERVAL = 5 * MINUTE;
const LONGEST_BACK_OFF = HOUR;
const LONGEST_RETRY_AFTER = DAY;
/** Portals have short outages all the time, which are no cause for an alert. */
const LASTING_FAILURE = HOUR;
/** Runs start a little early or late, which must not cost a feed a whole interval. */
const SCHEDULE_SLACK = MINUTE;

/** What the last report says of a feed, or that it is yet to be tried. */
export function healthOf(sourceId: string, url: string, report: readonly FeedHealth[]): FeedHealth {
  const counts = { itemCount: 0, skippedCount: 0, waitingCount: 0 };
  const untried = {
    ...counts,
    checkedAt: 0,
    lastSuccessAt: null,
    newestItemAt: null,
    failure: null,
  };
  return (
    report.find((it) => it.sourceId === sourceId && it.url === url) ?? { sourceId, url, ...untried }
  );
}

export function isDue({ failure }: FeedHealth, now: number): boolean {
  return failure === null || now >= failure.retryAt - SCHEDULE_SLACK;
}

export function afterSuccess(health: FeedHealth, now: number): FeedHealth {
  return { ...health, checkedAt: now, lastSuccessAt: now, failure: null };
}

export function afterFailure(health: FeedHealth, error: FeedError, now: number): FeedHealth {
  const { since, attempts } = health.failure ?? { since: now, attempts: 0 };
  const backOff = Math.min(LONGEST_BACK_OFF, INGEST_INTERVAL * 2 ** attempts);
  // The server counts from its answer, which comes some time into the run.
  const asked = error.retryAt(now) + 2 * SCHEDULE_SLACK;
  const retryAt = clamp(asked, now + backOff, now + LONGEST_RETRY_AFTER);
  const { fault, detail } = error;
  if (now - since >= LASTING_FAILURE) {
    const { sourceId, url } = health;
    logger.error('A feed keeps failing', {
      event: 'feedFailing',
      sourceId,
      url,
      fault,
      detail,
      since,
    });
  }
  const failure = { fault, detail, since, attempts: attempts + 1, retryAt };
  return { ...health, checkedAt: now, failure };
}
