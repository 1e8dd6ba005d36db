import { DAY, HOME_TIME_ZONE, HOUR, SECOND } from '@vrelo/core';
import type { FeedItem } from '../parse/feedModel';
import { offsetAt, parseTime } from './parseTime';

/** Anything older is an empty field that was printed as a date, such as 1 January 1970. */
const EARLIEST = Date.UTC(1990, 0, 1);
const WRITTEN_MIDNIGHT = /(?<![\d:+-])0?0:00(?::00)?(?![\d:])/;
/** A portal may post on Monday what it dated on Friday. An older day marks old news. */
const RECENT_DAYS = 4 * DAY;

export interface StatedTime {
  /** To the second. */
  time: number;
  /** False in a feed that gives only days. */
  hasClock: boolean;
}

interface Stamp {
  written: string;
  time: number;
}

/** When the feed says that each item was published, or null where it does not. */
export function statedTimesOf(items: readonly FeedItem[]): (StatedTime | null)[] {
  const stamps = items.map(stampOf);
  const hasClock = !areAllMidnight(stamps.filter((stamp) => stamp !== null));
  return stamps.map((stamp) => stamp && { time: stamp.time, hasClock });
}

/** The stated time or, where that would misplace the article, `now`, when it is first seen. */
export function publicationTimeOf(stated: StatedTime | null, now: number): number {
  return stated && stated.time <= (stated.hasClock ? now : now - RECENT_DAYS) ? stated.time : now;
}

function stampOf({ dates }: FeedItem): Stamp | null {
  for (const written of dates) {
    const time = parseTime(written);
    if (time !== null && time >= EARLIEST) return { written, time: time - (time % SECOND) };
  }
  return null;
}

/** Some templates print one offset all year, so several midnights count in any zone. */
function areAllMidnight(stamps: readonly Stamp[]): boolean {
  return stamps.every(
    ({ written, time }) =>
      isMidnight(time) || (stamps.length > 1 && WRITTEN_MIDNIGHT.test(written)),
  );
}

function isMidnight(time: number): boolean {
  if (time % HOUR !== 0) return false;
  return time % DAY === 0 || (time + offsetAt(time, HOME_TIME_ZONE)) % DAY === 0;
}
