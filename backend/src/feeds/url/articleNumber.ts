import { isWithinSite } from '@vrelo/core';
import { cachePerWord } from '../../text/caches';

const OWN_SEGMENT = /^(?:a-)?([1-9]\d{4,})(?:\.[a-z]+)?$/;
const AFTER_SLUG = /-([1-9]\d{5,})(?<!000)(?:\.[a-z]+)?$/;
const BEFORE_SLUG = /^([1-9]\d{4,})(?<!000)-/;

/** Portals known to give every article a number from one series, and where they put it. */
const NUMBERED_SITES: [place: RegExp, sites: string[]][] = [
  [
    OWN_SEGMENT,
    [
      'atvbl.rs',
      'avaz.ba',
      'bljesak.info',
      'depo.ba',
      'faktor.ba',
      'fokus.ba',
      'glassrpske.com',
      'hercegovina.info',
      'klix.ba',
      'nezavisne.com',
      'radiosarajevo.ba',
      'slobodna-bosna.ba',
      'vijesti.ba',
    ],
  ],
  [AFTER_SLUG, ['dnevnik.ba', 'oslobodjenje.ba', 'vecernji.ba']],
  [BEFORE_SLUG, ['haber.ba', 'reprezentacija.ba']],
];

const knownPlaceOn = cachePerWord(
  (site) =>
    NUMBERED_SITES.find(([, sites]) => sites.some((one) => isWithinSite(site, one)))?.[0] ?? null,
);

const DAY = '(?:0[1-9]|[12]\\d|3[01])';
const MONTH = '(?:0[1-9]|1[0-2])';
const YEAR = '(?:19|20)\\d\\d';
const SHORT_YEAR = '[1-3]\\d';
const DATES = [
  `${YEAR}${MONTH}(?:${DAY}(?:\\d{4}|\\d{6})?)?`,
  `[1-3]?\\d[01]?\\d${YEAR}`,
  `${YEAR}(?:${YEAR}|${SHORT_YEAR})`,
  `${SHORT_YEAR}${MONTH}${DAY}`,
  `${DAY}${MONTH}${SHORT_YEAR}`,
];
const DATE_OR_ROUND_COUNT = new RegExp(`^(?:${DATES.join('|')})$|000$`);

/** Headlines end in counts of up to six digits often enough, and in longer ones only if round. */
const LONG_AFTER_SLUG = /-([1-9]\d{6,})(?<!00)(?:\.[a-z]+)?$/;

/**
 * What identifies an article however its slug is reworded, or null if its path has no number.
 * Merging two articles loses one, so a number that might be anything else does not count.
 */
export function articleNumberOf(site: string, segments: string[]): string | null {
  const knownPlace = knownPlaceOn(site);
  if (knownPlace) return onlyNumberAt(knownPlace, segments);

  const number =
    onlyNumberAt(OWN_SEGMENT, segments) ?? onlyNumberAt(LONG_AFTER_SLUG, segments.slice(-1));
  if (number === null || DATE_OR_ROUND_COUNT.test(number)) return null;
  // On an unknown portal, /video/ and /vijesti/ may each count from one.
  const [first = ''] = segments;
  const isSlug = first.includes(number) || (segments.length === 2 && first.includes('-'));
  return isSlug ? number : `${first}/${number}`;
}

/** The number ends the path or stands just before the slug, and no other number rivals it. */
function onlyNumberAt(place: RegExp, segments: string[]): string | null {
  const numbers = segments.map((segment) => place.exec(segment)?.[1]);
  const index = numbers.findIndex(Boolean);
  const isAlone = index === numbers.findLastIndex(Boolean);
  return isAlone && index >= segments.length - 2 ? (numbers[index] ?? null) : null;
}
