import { DAY, HOME_TIME_ZONE, HOUR, SECOND } from '@vrelo/core';
import type { FeedItem } from '../parse/feedModel';
import { offsetAt, parseTime } from './parseTime';

/** Anything older is an empty field that was printed as a date, such as 1 January 1970. */
const EARLIEST = Date.UTC(1990, 0, 1);
const WRITTEN_MIDNIGHT = /(?<![\d:+-])0?0:00(?::00)?(?![\d:])/;

interface Stamp {
  written: string;
  time: number;
}

/** When each item was published, to the second, or null where the feed cannot be believed. */
export function publicationTimesOf(items: readonly FeedItem[], now: number): (number | null)[] {
  const stamps = items.map(stampOf);
  const hasClock = !areAllMidnight(stamps.filter((stamp) => stamp !== null));
  return stamps.map((stamp) => (hasClock && stamp && stamp.time <= now ? stamp.time : null));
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
