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
export function formatDay(time: number, language: string): string {
  return language === 'bs'
    ? format(time, 'EEEE, d.\u00A0MMMM', { locale: bosnian })
    : format(time, 'EEEE, d\u00A0MMMM');
}

export function formatTimeOfDay(time: number): string {
  return format(time, 'HH:mm');
}

/** "prije 21 sat" or "21 hours ago" within a day, and calendar days after that. */
export function formatAge(time: number, now: number, language: string): string {
  const age =
    now - time < DAY ? now - time : Math.max(1, differenceInCalendarDays(now, time)) * DAY;
  if (age === DAY) return language === 'bs' ? 'jučer' : 'yesterday';
  return formatDistanceStrict(0, age, {
    addSuffix: true,
    roundingMethod: 'floor',
    locale: language === 'bs' ? bosnian : undefined,
  });
}
