import { tzOffset } from '@date-fns/tz/tzOffset';
import { HOME_TIME_ZONE, HOUR, MINUTE, SECOND } from '@vrelo/core';
import { decodeHTMLStrict } from 'entities/decode';
import { once } from 'es-toolkit';
import { calendarDayIn } from './calendarDay';

const MAX_LENGTH = 100;

const CLOCK_PARTS = [
  /(?<hour>\d\d?):(?<minute>\d\d?)(?::(?<second>\d\d?(?:[.,]\d+)?))?/,
  /(?:(?:[Hh]|SATI|sati)\b|(?<half>[AaPp])\.?[Mm]\b\.?)?/,
  /\(?(?<zone>[A-Z][a-z]+\/\w+|[A-Z]{1,4}\b|z\b|[Gg]mt|[Uu]tc|[Cc]es?t\b(?!,))?/,
  /(?:(?<sign>\+ ?|-)(?<offsetHours>\d\d?):?(?<offsetMinutes>\d\d)?(?![\d.]))?/,
];
const CLOCK = new RegExp(CLOCK_PARTS.map(({ source }) => source).join(' ?'));
const UNIX_TIME = /^\d{10}(?:\d{3})?$/;
/** RFC 822 as most feeds write it, on a day that every month has. `Date.parse` is far quicker. */
const USUAL_TIME =
  /^[A-Z][a-z]{2}, (?:0[1-9]|1\d|2[0-8]) (?:Jan|Feb|Ma[ry]|Apr|Ju[nl]|Aug|Sep|Oct|Nov|Dec) 20\d\d (?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d (?:GMT|\+0\d00)$/;

type Clock = Partial<Record<string, string>>;

/** The instant that a feed's date means, or null. With no zone, it is Sarajevo's time. */
export function parseTime(written: string): number | null {
  if (written.length > MAX_LENGTH) return null;
  if (UNIX_TIME.test(written)) return Number(written.padEnd(13, '0'));
  if (USUAL_TIME.test(written)) return Date.parse(written.slice(5));

  const spaced = decodeHTMLStrict(written).replace(/\s{2,}|[^\S ]/g, ' ');
  const text = spaced.includes(':') ? spaced : withColons(spaced);
  const match = CLOCK.exec(text);
  const clock: Clock = match?.groups ?? {};
  const day = calendarDayIn(match ? text.replace(match[0], ' ') : text);
  const sinceMidnight = sinceMidnightOf(clock);
  if (day === null || sinceMidnight === null) return null;

  const wallTime = day + sinceMidnight;
  const offset = offsetOf(clock, wallTime);
  return offset === null ? null : wallTime - offset;
}

/** Respells the clocks of "20270107T140500", "7.1.2027. u 14.05", "u 14h" and "07 Jan 27 1305 GMT". */
function withColons(text: string): string {
  return text
    .replace(/^(\d{4})(\d\d)(\d\d)T?(\d\d)(\d\d)(\d\d)/, '$1-$2-$3 $4:$5:$6')
    .replace(/(?<=\d{4}\D{0,12} \d\d?)[.,h](?=\d\d(?!\d))/, ':')
    .replace(/(?<= \d\d?) ?(?:h|sati)$/, ':00')
    .replace(/(?<=[a-z] \d{2,4} \d\d)(?=\d\d [A-Z+-])/, ':');
}

function sinceMidnightOf({ hour = '0', minute = '0', second = '0', half }: Clock): number | null {
  const seconds = Number(second.replace(',', '.'));
  if (Number(hour) > 24 || Number(minute) > 59 || seconds >= 61) return null;
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  return hours * HOUR + Number(minute) * MINUTE + Math.round(seconds * SECOND);
}

function offsetOf(clock: Clock, wallTime: number): number | null {
  const { zone = HOME_TIME_ZONE, sign, offsetHours, offsetMinutes = '0' } = clock;
  if (sign) {
    return (sign === '-' ? -1 : 1) * (Number(offsetHours) * HOUR + Number(offsetMinutes) * MINUTE);
  }
  return offsetOfZone(zone, wallTime);
}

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
function offsetOfZone(zone: string, wallTime: number): number | null {
  const hours = ZONE_HOURS[zone.toUpperCase()];
  if (hours !== undefined) return hours * HOUR;
  const isPlace = zone === HOME_TIME_ZONE || knownPlaces().has(zone);
  // Our clocks change at 01:00 UTC, so reading the time as winter's finds the right side of a change.
  return isPlace ? offsetAt(wallTime - HOUR, zone) : null;
}
