import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatAge, formatClockTime, formatDay, formatSince, formatTimeOfDay } from './dates';
import { DAY, HOUR, MINUTE } from './time';

describe('formatAge', () => {
  const now = new Date(2027, 0, 7, 8, 0).getTime();
  const inBothLanguages = (age) =>
    ['bs', 'en'].map((language) => formatAge(now - age, now, language));

  it.each([
    [MINUTE, 'prije 1 min', '1 minute ago'],
    [4 * MINUTE, 'prije 4 min', '4 minutes ago'],
    [12 * MINUTE, 'prije 12 min', '12 minutes ago'],
    [22 * MINUTE, 'prije 22 min', '22 minutes ago'],
    [HOUR - 1, 'prije 59 min', '59 minutes ago'],
    [2 * HOUR - 1, 'prije sat', '1 hour ago'],
    [11 * HOUR, 'prije 11 sati', '11 hours ago'],
    [21 * HOUR, 'prije 21 sat', '21 hours ago'],
    [DAY - 1, 'prije 23 sata', '23 hours ago'],
    [DAY, 'jučer', 'yesterday'],
    [32 * HOUR, 'jučer', 'yesterday'],
    [32 * HOUR + 1, 'prije 2 dana', '2 days ago'],
    [2 * DAY, 'prije 2 dana', '2 days ago'],
    [21 * DAY, 'prije 21 dan', '21 days ago'],
    [65 * DAY, 'prije 2 mjeseca', '2 months ago'],
  ])('words %d ms as "%s"', (age, bosnian, english) => {
    expect(inBothLanguages(age)).toEqual([bosnian, english]);
  });

  it('counts whole elapsed hours, in both languages', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 2 * HOUR, max: DAY - 1 }),
        fc.constantFrom('bs', 'en'),
        (age, language) => {
          expect(Number(/\d+/.exec(formatAge(now - age, now, language))[0])).toBe(
            Math.floor(age / HOUR),
          );
        },
      ),
    );
  });
});

describe('calendar dates', () => {
  const morning = new Date(2027, 7, 5, 7, 5).getTime();

  it('spells August the Bosnian way', () => {
    expect(formatDay(morning, 'bs')).toBe('četvrtak, 5.\u00A0august');
  });

  it('puts the day first in English', () => {
    expect(formatDay(morning, 'en')).toBe('Thursday, 5\u00A0August');
  });

  it.each([
    [0, '07:05', '07:05', null, null],
    [1, 'jučer 07:05', 'yesterday 07:05', 'od jučer', 'since yesterday'],
    [2, '3.\u00A08. 07:05', '3\u00A0Aug 07:05', 'od utorka', 'since Tuesday'],
    [7, '29.\u00A07. 07:05', '29\u00A0Jul 07:05', 'od 29.\u00A07.', 'since 29\u00A0Jul'],
  ])('names the day of a time %d days ago', (days, ...expected) => {
    const wordings = [formatClockTime, formatSince].flatMap((word) =>
      ['bs', 'en'].map((language) => word(morning - days * DAY, morning, language)),
    );
    expect(wordings).toEqual(expected);
  });

  it('tells the time by the 24-hour clock', () => {
    expect(formatTimeOfDay(morning + 12 * HOUR)).toBe('19:05');
  });
});
