import { cachePerWord } from '../../text/caches';
import { foldText } from '../../text/fold';

/** How each month begins in English, Bosnian, Serbian and Croatian. */
const MONTHS = [
  ['jan', 'sij'],
  ['feb', 'vel'],
  ['mar', 'ozu'],
  ['apr', 'tra'],
  ['may', 'maj', 'svi'],
  ['jun', 'lip'],
  ['jul', 'srp'],
  ['aug', 'avg', 'kol'],
  ['sep', 'ruj'],
  ['oct', 'okt', 'lis'],
  ['nov', 'stu'],
  ['dec', 'pro'],
];

const SPELLINGS = [
  // 07 Jan 2027, 7. januara 2027.
  /\b(?<day>\d\d?)(?:\.|st|nd|rd|th)?[ /-]?(?<month>\p{L}{3,})\.?,?[ ./-](?<year>\d{4}|\d\d)\b/u,
  // 2027-01-07
  /\b(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?!\d)/,
  // 7.1.2027., 07/01/27: the day comes first, as everywhere in the region.
  /\b(?<day>\d\d?)[-/.] ?(?<month>\d\d?)[-/.] ?(?<year>\d{4}|\d\d)\b/,
  // January 7, 2027
  /(?<month>\p{L}{3,})\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? +(?<year>\d{4})\b/u,
  // 01/25/2027, which has no other reading.
  /\b(?<month>\d\d?)\/(?<day>\d\d)\/(?<year>\d{4})\b/,
];

/** Midnight UTC of the day that a text names, or null if it names no real day. */
export const calendarDayIn = cachePerWord((text): number | null => {
  for (const spelling of SPELLINGS) {
    const { day, month, year } = spelling.exec(text)?.groups ?? {};
    if (!day || !month || !year) continue;
    const monthIndex = monthIndexOf(month);
    const midnight = Date.UTC(fullYearOf(year), monthIndex, Number(day));
    // 31 February would roll over into March.
    if (new Date(midnight).getUTCMonth() === monthIndex) return midnight;
  }
  return null;
});

const monthIndexOf = cachePerWord((month) => {
  if (month.length <= 2) return Number(month) - 1;
  const start = foldText(month).slice(0, 3);
  return MONTHS.findIndex((starts) => starts.includes(start));
});

function fullYearOf(year: string): number {
  const number = Number(year);
  return year.length === 2 ? number + (number < 70 ? 2000 : 1900) : number;
}
