import { memoize } from 'es-toolkit';
import { localDay } from '../localDay';

const QUIET_FROM = 23;
const QUIET_UNTIL = 7;

interface DeviceDay {
  start: number;
  end: number;
  /** Null outside the quiet hours. */
  quietUntil: number | null;
}

export interface Moment {
  now: number;
  dayIn: (timezone: string) => DeviceDay;
}

/** A send meets thousands of devices but few zones, so each zone's day is worked out once. */
export function momentAt(now: number): Moment {
  const dayIn = (timezone: string): DeviceDay => {
    const day = localDay(now, timezone);
    const isEarly = day.hour < QUIET_UNTIL;
    const isQuiet = isEarly || day.hour >= QUIET_FROM;
    const nextMorning = day.at(isEarly ? QUIET_UNTIL : 24 + QUIET_UNTIL);
    return { start: day.at(0), end: day.at(24), quietUntil: isQuiet ? nextMorning : null };
  };
  return { now, dayIn: memoize(dayIn) };
}
