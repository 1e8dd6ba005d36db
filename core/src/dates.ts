import type { FormatDistanceToken, Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { bs } from 'date-fns/locale/bs';
import { DAY } from './time';

type NounForms = Partial<Record<Intl.LDMLPluralRule, string>>;

const UNITS_AGO: Partial<Record<FormatDistanceToken, NounForms>> = {
  xMinutes: { one: 'min', few: 'min', other: 'min' },
  xHours: { one: 'sat', few: 'sata', other: 'sati' },
  xDays: { one: 'dan', few: 'dana', other: 'dana' },
};

const plurals = new Intl.PluralRules('bs');

/** date-fns spells August the Serbian way, and takes the wrong plural from 21 up. */
const bosnian: Locale = {
  ...bs,
  localize: {
    ...bs.localize,
    month: (month, options) => bs.localize.month(month, options).replace('avg', 'aug'),
  },
  formatDistance: (unit, count, options) => {
    if (unit === 'xHours' && count === 1) return 'prije sat';
    const noun = UNITS_AGO[unit]?.[plurals.select(count)];
    return noun ? `prije ${count} ${noun}` : bs.formatDistance(unit, count, options);
  },
};

/** "četvrtak, 7. januar" or "Thursday, 7 January", which can wrap only after the comma. */
export function formatDay(time: number | Date, language: string): string {
  return language === 'bs'
    ? format(time, 'EEEE, d.\u00A0MMMM', { locale: bosnian })
    : format(time, 'EEEE, d\u00A0MMMM');
}

export function formatTimeOfDay(time: number | Date): string {
  return format(time, 'HH:mm');
}

const yesterdayIn = (language: string) => (language === 'bs' ? 'jučer' : 'yesterday');

function formatShortDay(time: number, language: string): string {
  return language === 'bs' ? format(time, 'd.\u00A0M.') : format(time, 'd\u00A0MMM');
}

/** "11:20" today, and before that "jučer 11:20" or "5 Jan 11:20". */
export function formatClockTime(time: number, now: number, language: string): string {
  const days = differenceInCalendarDays(now, time);
  if (days < 1) return formatTimeOfDay(time);
  return `${days === 1 ? yesterdayIn(language) : formatShortDay(time, language)} ${formatTimeOfDay(time)}`;
}

/** date-fns has no genitives. */
const SINCE_WEEKDAY = [
  'nedjelje',
  'ponedjeljka',
  'utorka',
  'srijede',
  'četvrtka',
  'petka',
  'subote',
];

/** "od utorka" or "since Tuesday", with a date from a week back. Null for today. */
export function formatSince(time: number, now: number, language: string): string | null {
  const days = differenceInCalendarDays(now, time);
  if (days < 1) return null;
  const weekday = language === 'bs' ? SINCE_WEEKDAY[new Date(time).getDay()] : format(time, 'EEEE');
  const recentDay = days === 1 ? yesterdayIn(language) : weekday;
  return [
    language === 'bs' ? 'od' : 'since',
    days < 7 ? recentDay : formatShortDay(time, language),
  ].join(' ');
}

/** "prije 21 sat" or "21 hours ago" within a day, and calendar days after that. */
export function formatAge(time: number, now: number | Date, language: string): string {
  const elapsed = Number(now) - time;
  const age = elapsed < DAY ? elapsed : Math.max(1, differenceInCalendarDays(now, time)) * DAY;
  if (age === DAY) return yesterdayIn(language);
  return formatDistanceStrict(0, age, {
    addSuffix: true,
    roundingMethod: 'floor',
    locale: language === 'bs' ? bosnian : undefined,
  });
}
