import { stemOf } from '../text/stem';
import { isCommonWord } from '../text/commonWords';
import * as lists from './wordLists';

/** The details that tell two look-alike headlines apart. Only details of one kind can disagree. */
export type DetailKind = 'name' | 'number' | 'weekday' | 'relativeDay' | 'month';

/** A word as linking sees it: coarser than a stem, so that "sudar" meets "sudarili". */
export interface LinkKey {
  readonly key: string;
  readonly kind: DetailKind | null;
}

const COMMON_KEY_LENGTH = 5;
const THOUSANDS = / (?<=(?:^| )\d{1,3} )(?:hiljad|tisuc)\b/g;
const LEADING_ZERO = /^0(?=\d)/;
const PLACE_ADJECTIVE_SUFFIX = /(?<=...)(?:sk|(?<=c)k)$/;
const SHORT_NAMES = new Map([...lists.LONG_NAMES, ...lists.COMPOUND_PLACES]);
const LONG_NAME = new RegExp(`\\b(?:${[...SHORT_NAMES.keys()].join('|')})\\b`, 'g');
const LISTED_DETAILS = [
  ['name', lists.NAME_VARIANTS],
  ['name', new Map([...lists.COMPOUND_PLACES.values()].map((place) => [place, place]))],
  ['number', lists.NUMBER_WORDS],
  ['weekday', lists.WEEKDAYS],
  ['relativeDay', lists.RELATIVE_DAYS],
  ['month', lists.MONTHS],
] as const;

/** Makes "cijena" meet "cena", and "mlijeko" (stemmed "mlijec") meet "mleko". */
const asEkavian = (stem: string) => stem.replace(/(?<=.)i?je/g, 'e').replace(/ek$/, 'ec');

/** Stored stems, with a long name such as "Banja Luka", or "20 hiljada", made one. */
export function joinPhrases(stems: string): string {
  return stems
    .replace(LONG_NAME, (name) => SHORT_NAMES.get(name) ?? name)
    .replace(THOUSANDS, '000');
}

/** Null for a word that says nothing about the story. */
export function linkKeyOf(publishedStem: string): LinkKey | null {
  const stem = lists.SYNONYMS.get(publishedStem) ?? publishedStem;
  if (stem === '' || lists.EMPTY_WORDS.has(stem) || lists.DECORATIONS.has(stem)) return null;
  if (/^\d/.test(stem)) return { key: stem.replace(LEADING_ZERO, ''), kind: 'number' };
  for (const [kind, words] of LISTED_DETAILS) {
    const key = words.get(stem);
    if (key !== undefined) return { key, kind };
  }
  if (PLACE_ADJECTIVE_SUFFIX.test(stem)) {
    const place = stemOf(stem.replace(PLACE_ADJECTIVE_SUFFIX, ''));
    if (!isCommonWord(place)) return { key: asEkavian(place), kind: 'name' };
  }
  // Names stay whole: Austrija is not Australija.
  return {
    key: asEkavian(stem).slice(0, isCommonWord(stem) ? COMMON_KEY_LENGTH : undefined),
    kind: null,
  };
}
