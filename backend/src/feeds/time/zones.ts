import { tzOffset } from '@date-fns/tz/tzOffset';
import { HOME_TIME_ZONE, HOUR, MINUTE } from '@vrelo/core';
import { once } from 'es-toolkit';

// prettier-ignore
const ZONE_HOURS: Partial<Record<string, number>> = {
  Z: 0, UT: 0, UTC: 0, GMT: 0, WET: 0, WEST: 1, BST: 1,
  CET: 1, CEST: 2, MEZ: 1, MESZ: 2, EET: 2, EEST: 3, MSK: 3,
  EST: -5, EDT: -4, CST: -6, CDT: -5, MST: -7, MDT: -6, PST: -8, PDT: -7,
};

const knownPlaces = once(() => new Set(Intl.supportedValuesOf('timeZone')));

/** How far a place's clocks are ahead of UTC at an instant. */
export function offsetAt(instant: number, place: string): number {
  return tzOffset(place, new Date(instant)) * MINUTE;
}

/** The offset of "CET" or "Europe/Zagreb" when its clocks show `wallTime`. Null if it is unknown. */
export function offsetOfZone(zone: string, wallTime: number): number | null {
  const hours = ZONE_HOURS[zone.toUpperCase()];
  if (hours !== undefined) return hours * HOUR;
  const isPlace = zone === HOME_TIME_ZONE || knownPlaces().has(zone);
  // Our clocks change at 01:00 UTC, so reading the time as winter's finds the right side of a change.
  return isPlace ? offsetAt(wallTime - HOUR, zone) : null;
}
