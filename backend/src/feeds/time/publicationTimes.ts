import { DAY, SECOND } from '@vrelo/core';
import type { FeedItem } from '../parse/feedModel';
import { homeOffsetAt, parseTime } from './parseTime';

/** Anything older is an empty field that was printed as a date, such as 1 January 1970. */
const EARLIEST = Date.UTC(1990, 0, 1);

/** When each item was published, to the second, or null where the feed cannot be believed. */
export function publicationTimesOf(items: readonly FeedItem[], now: number): (number | null)[] {
  const times = items.map(statedTimeOf);
  const hasClock = times.some((time) => time !== null && !isMidnight(time));
  return times.map((time) => (hasClock && time !== null && time <= now ? time : null));
}

function statedTimeOf({ dates }: FeedItem): number | null {
  for (const date of dates) {
    const time = parseTime(date);
    if (time !== null && time >= EARLIEST) return time - (time % SECOND);
  }
  return null;
}

function isMidnight(time: number): boolean {
  return time % DAY === 0 || (time + homeOffsetAt(time)) % DAY === 0;
}
