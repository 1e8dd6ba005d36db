import { DIGEST_HOURS } from '@vrelo/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { morningOf } from './dueReaders';

const wallClock = (time, timeZone) => new Date(time).toLocaleString('sv', { timeZone });

it('agrees with the wall clock in every zone, on any day', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'), 'Asia/Kolkata', 'UTC');
  const instants = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2030-01-01') });
  fc.assert(
    fc.property(zones, fc.constantFrom(...DIGEST_HOURS), instants, (timezone, digestHour, now) => {
      const { date, dueAt, endsAt } = morningOf({ timezone, digestHour }, now);
      expect(wallClock(now, timezone).slice(0, 10)).toBe(date);
      expect(wallClock(dueAt, timezone)).toBe(`${date} ${`${digestHour}`.padStart(2, '0')}:00:00`);
      expect(wallClock(endsAt - 1, timezone).slice(0, 10)).toBe(date);
      expect(wallClock(endsAt, timezone).slice(0, 10)).not.toBe(date);
    }),
    { numRuns: 500 },
  );
});

it.each(['Mars/Olympus', 'constructor', 'toString', 'x'])(
  'reads the zone %s as home time',
  (timezone) => {
    const now = Date.parse('2027-01-08T03:00:00Z');
    expect(morningOf({ timezone, digestHour: 7 }, now).dueAt).toBe(Date.parse('2027-01-08T06:00Z'));
  },
);
