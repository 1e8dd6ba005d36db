import { TZDate } from '@date-fns/tz';
import { HOME_TIME_ZONE } from '@vrelo/core';
import { lightFormat } from 'date-fns/lightFormat';
import { attempt, memoize } from 'es-toolkit';

/** A phone may know a zone that the server does not. Its reader is then served by home time. */
const knownZone = memoize((timeZone: string) => {
  const [error] = attempt(() => new Intl.DateTimeFormat('en', { timeZone }));
  return error ? HOME_TIME_ZONE : timeZone;
});

/** The day that a reader in `zone` is having at `now`. */
export function localDay(now: number, zone: string) {
  const timeZone = knownZone(zone);
  const time = new TZDate(now, timeZone);
  return {
    date: lightFormat(time, 'yyyy-MM-dd'),
    hour: time.getHours(),
    /** When its clocks strike `hour`. From 24 up, that is on the next day. */
    at: (hour: number) =>
      new TZDate(time.getFullYear(), time.getMonth(), time.getDate(), hour, timeZone).getTime(),
  };
}
