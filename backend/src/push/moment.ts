import { TZDate, tzOffset } from '@date-fns/tz';
import { HOME_TIME_ZONE } from '@vrelo/core';
import { memoize } from 'es-toolkit';

const QUIET_FROM = 23;
const QUIET_UNTIL = 7;

interface LocalDay {
  start: number;
  end: number;
  /** Null outside the quiet hours. */
  quietUntil: number | null;
}

export interface Moment {
  now: number;
  dayIn: (timezone: string) => LocalDay;
}

/** A send meets thousands of devices but few zones, so each zone's day is worked out once. */
export function momentAt(now: number): Moment {
  const dayIn = (claimedZone: string): LocalDay => {
    const isKnown = !Number.isNaN(tzOffset(claimedZone, new Date(now)));
    const timezone = isKnown ? claimedZone : HOME_TIME_ZONE;
    const local = new TZDate(now, timezone);
    const [year, month, day] = [local.getFullYear(), local.getMonth(), local.getDate()];
    const at = (date: number, hour: number) =>
      new TZDate(year, month, date, hour, timezone).getTime();
    const isLate = local.getHours() >= QUIET_FROM;
    const isQuiet = isLate || local.getHours() < QUIET_UNTIL;
    return {
      start: at(day, 0),
      end: at(day + 1, 0),
      quietUntil: isQuiet ? at(isLate ? day + 1 : day, QUIET_UNTIL) : null,
    };
  };
  return { now, dayIn: memoize(dayIn) };
}
