import type { FormatDistanceToken, Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { bs } from 'date-fns/locale/bs';

type NounForms = Partial<Record<Intl.LDMLPluralRule, string>>;

const UNITS_AGO: Partial<Record<FormatDistanceToken, NounForms>> = {
  xMinutes: { one: 'minutu', few: 'minute', other: 'minuta' },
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

/** "prije 21 sat" or "21 hours ago", in whole elapsed units. */
export function formatAge(age: number, language: string): string {
  return formatDistanceStrict(0, age, {
    addSuffix: true,
    roundingMethod: 'floor',
    locale: language === 'bs' ? bosnian : undefined,
  });
}
