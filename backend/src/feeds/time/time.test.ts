import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { item, NOW, read, rss } from '../test/feeds';
import { parseTime } from './parseTime';

function timesOf(...dates) {
  const items = dates.map((date, n) => item({ link: `/${n}`, rest: `<pubDate>${date}</pubDate>` }));
  return read(rss(...items)).drafts.map(({ publishedAt }) => publishedAt);
}

it.each([
  'Thu, 07 Jan 2027 14:05:00 +0100',
  'Thu,  7 Jan 27 13:05 GMT',
  'Thu, 07 Jan 2027 14:05:00 CET',
  'Thu, 07 Jan 2027 15:05:00 CEST',
  'Thu, 07 Jan 2027 05:05:00 PST',
  'Thu, 07 Jan 2027 14:05:00 GMT+1',
  'Thu Jan 07 2027 14:05:00 GMT+0100 (CET)',
  'Thu Jan 7 14:05:00 CET 2027',
  '07 Jan 27 1305 GMT',
  'January 7th, 2027 2:05 PM',
  '2027-01-07T13:05:00.000Z',
  '2027-01-07T18:35+05:30',
  '2027-01-07 14:05:00',
  '20270107T130500Z',
  '7.1.2027. 14:05',
  '07. 01. 2027. u 14:05h',
  '7.1.2027 14.05',
  '14:05 7.1.2027.',
  '07/01/2027 - 14:05',
  'Čet, 07 jan 2027 14:05:00 +0100',
  'četvrtak, 7. januara 2027. u 14:05 sati',
  '7. siječnja 2027. 14:05',
  '7. јануар 2027. 14:05',
  '1799327100',
  'Thu, 07 Jan 2027 13:05:00 &#43;0000',
  'Thu, 07 Jan 2027 15:05:00 + 0200',
  'Thu, 07 Jan 2027 13:5:0 Gmt',
  '2027-01-07 14:05:00 Europe/Sarajevo',
  '2027-01-07 08:05:00 America/New_York',
  '7. JANUAR 2027. U 14:05 SATI',
  '07.Jan.2027 14:05',
  '7. 1. 2027. 14,05',
])('reads %s', (written) => expect(parseTime(written)).toBe(Date.parse('2027-01-07T13:05:00Z')));

it.each([
  ['01/25/2027 14:05', '2027-01-25T13:05Z'],
  ['7.1.2027. u 14h', '2027-01-07T13:00Z'],
])('reads %s as %s', (written, time) => expect(parseTime(written)).toBe(Date.parse(time)));

it('reads any time in Sarajevo, in summer and in winter', () => {
  const local = (time) => format(time, 'd.M.yyyy. HH:mm', { in: tz('Europe/Sarajevo') });
  const dates = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });
  const changes = [
    '2027-03-28T00:59Z',
    '2027-03-28T01:00Z',
    '2027-10-30T23:59Z',
    '2027-10-31T02:00Z',
  ];
  fc.assert(
    fc.property(dates, (date) => local(parseTime(local(date))) === local(date)),
    { examples: changes.map((time) => [new Date(time)]) },
  );
});

it.each([
  '',
  'jučer',
  '31.2.2027. 10:00',
  '7.1.2027. 25:00',
  '0000-00-00 00:00:00',
  '1970-01-01T01:00:01Z',
  '2027-08-01T12:00:01Z',
  '2027-01-07 14:05 Europe/Atlantis',
])('takes "%s" as first seen', (date) => expect(timesOf(date)).toEqual([NOW]));

it('distrusts a feed that stamps everything midnight, but not one midnight among other times', () => {
  expect(timesOf('2027-07-30T22:00:00Z', '30.7.2027.', '2027-07-29T00:00:00Z')).toEqual([
    NOW,
    NOW,
    NOW,
  ]);
  expect(timesOf('29 Jul 2027 00:00:00 +0100', '30 Jul 2027 00:00:00 +0100')).toEqual([NOW, NOW]);
  const mixed = ['2027-07-30T22:00:00Z', '2027-07-30T21:40:00Z'];
  expect(timesOf(...mixed)).toEqual(mixed.map(Date.parse));
});

it('keeps the day of old news in a feed without clocks, so that it does not pass for new', () => {
  expect(timesOf('1.8.2027.', '20.7.2027.')).toEqual([NOW, Date.parse('2027-07-19T22:00:00Z')]);
});
