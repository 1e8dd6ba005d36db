import { escapeRegExp, uniq } from 'es-toolkit';
import { cachePerWord } from './caches';
import { isCommonWord } from './commonWords';
import { respellingsOf, transcribed } from './foreignNames';
import { spellingOf, stemOf, stemsOf, type StemSet } from './stem';
import * as lists from './variantLists';
import { wordGroupsOf } from './words';

const DISTINCT_STEMS = new Set(stemsOf(lists.DISTINCT_WORDS));
/** Stjepanović and Stepanović are two families. */
const SURNAME = /...[eo]vic$/;
const PLACE_ADJECTIVE = /(?<=..[^aeiou])sk$|(?<=...c)k$/;

const USUAL_BEGINNINGS = new Map(
  wordGroupsOf(lists.BEGINNINGS).flatMap(([usual = '', ...others]) =>
    others.map((other) => [other, usual]),
  ),
);
const OTHER_BEGINNING = new RegExp(`^(?:${[...USUAL_BEGINNINGS.keys()].join('|')})`);

const withUsualBeginning = (stem: string) =>
  stem.replace(OTHER_BEGINNING, (other) => USUAL_BEGINNINGS.get(other) ?? other);

/** Mostar for mostarski, but not polje for Poljska. */
function placeOf(stem: string): string {
  if (!PLACE_ADJECTIVE.test(stem)) return stem;
  const place = stemOf(stem.replace(PLACE_ADJECTIVE, ''));
  return isCommonWord(place) ? stem : place;
}

/** mlijeko, mleko */
const asEkavian = (stem: string) => stem.replace(/(?<=[^aeiou])i?je(?=.)/g, 'e');

/** Suffixes that the three languages choose differently, as stems have them, and what stands for each. */
const SUFFIXES = [
  [/(?<=...ij)um$/, ''], // kriterijum, kriterij
  [/(?<=...[ai])oc$/, 'telj'], // gledalac, gledatelj
  [/(?<=telj|..[st]or)c$|(?<=..[ans]t)kinj$/, 'ic'], // autorka, studentkinja; autorica, studentica
  [/(?<=...[csz])ion$/, 'ijsk'], // koalicioni, koalicijski
  [/(?<=.{4})(?:uj$|ov(?=(?:[lt]|nj?)$)|(?<!p)is(?=(?:[lt]|nj?)?$))/, 'ir'], // organizovan, organiziran
  [/(?<=...i)[kz](?=ir)/, 'c'], // kritikovati, kritizirati
] as const;

function keyByRule(stem: string): string {
  if (DISTINCT_STEMS.has(stem) || SURNAME.test(stem)) return stem;
  const usual = transcribed(placeOf(withUsualBeginning(stem)));
  const key = SUFFIXES.reduce((it, [suffix, same]) => it.replace(suffix, same), asEkavian(usual));
  // doživio, doživjela, doživeo; but Adil is not Adel
  return key.replace(isCommonWord(stem) ? /(?<=...)il$/ : /(?<=.{5})il$/, 'el');
}

const GROUPS = [lists.SYNONYMS, lists.PLACES, lists.NAMES]
  .flatMap(wordGroupsOf)
  .map((words) => words.map(stemOf));
const GROUP_BY_KEY = new Map(
  GROUPS.flatMap((stems) => stems.map((stem) => [keyByRule(stem), stems])),
);

/**
 * What the stems of one word share across the country's spellings: ekavian and ijekavian, the three
 * languages' words, a foreign name and its likeliest transcription, a place and its adjective.
 * Nothing stores keys, so the rules and lists here can change without a rebuild.
 */
export const wordKeyOf = cachePerWord((stem) => {
  const key = keyByRule(stem);
  const [first] = GROUP_BY_KEY.get(key) ?? [];
  return first === undefined ? key : keyByRule(first);
});

/** Apart from `BEGINNINGS` and transcription, no rule changes this many first letters of a stem. */
const STEADY_LENGTH = 3;

/** A pattern that every stem with this key by rule matches, and few others. */
function loosePatternOf(key: string): string {
  const others = [...USUAL_BEGINNINGS].filter(([, usual]) => key.startsWith(asEkavian(usual)));
  const own = escapeRegExp(key.slice(0, STEADY_LENGTH)).replaceAll('e', '(?:i?j)?e');
  return `(?:${[own, ...others.map(([other]) => other)].join('|')})[^ ]*`;
}

const OTHER_READINGS = wordGroupsOf(lists.AMBIGUOUS_FORMS).flatMap(([word = '', ...forms]) =>
  forms.map((form) => ({ spelling: spellingOf(form), stem: stemOf(word) })),
);

const WORDS_BY_SPORT = new Map(
  wordGroupsOf(lists.SPORTS).map(([sport = '', ...words]) => [
    wordKeyOf(stemOf(sport)),
    words.map(stemOf),
  ]),
);

/** The stems that a typed word may stand for: "svetu" is a form of both svijet and sveti. */
export function readingsOf(word: string): string[] {
  const [spelling, stem] = [spellingOf(word), stemOf(word)];
  const listed = OTHER_READINGS.filter((it) => it.spelling === spelling).map((it) => it.stem);
  // Austria, Austrije; Icardi, Icardija
  const takesJ = /...ia$/.test(spelling) || (/...io?$/.test(spelling) && !isCommonWord(stem));
  const withJ = takesJ ? [stemOf(spelling.replace(/i[ao]?$/, 'ija'))] : [];
  return [stem, ...listed, ...withJ, ...(WORDS_BY_SPORT.get(wordKeyOf(stem)) ?? [])];
}

/** The lists give all the spellings of their names, so none is guessed: Charles is not Carlos. */
const isListed = (stem: string) => DISTINCT_STEMS.has(stem) || GROUP_BY_KEY.has(wordKeyOf(stem));

/** Every stem that is the same word as one of `stems`. */
export function variantsOf(stems: readonly string[]): StemSet[] {
  const keys = stems.map(wordKeyOf);
  const known = [...stems, ...keys.flatMap((key) => GROUP_BY_KEY.get(key) ?? [])];
  const loose = known.map(keyByRule).map(loosePatternOf);
  const pattern = uniq([...known.map(escapeRegExp), ...loose]).join('|');
  const hasKey = (stem: string) => keys.includes(wordKeyOf(stem));
  const names = stems.filter((stem) => !isCommonWord(stem) && !isListed(stem));
  const respellings = uniq([...names, ...names.map(wordKeyOf)]).flatMap((name) =>
    respellingsOf(name, isListed),
  );
  return [{ pattern, accepts: hasKey }, ...respellings];
}

/** Each name as its stems joined by spaces. */
const NAME_GROUPS = lists.LONG_NAMES.split(',').map((names) =>
  names.split('=').map((name) => stemsOf(name).join(' ')),
);
const JOINED_NAMES = new Map(
  NAME_GROUPS.flatMap((names) =>
    names.filter((name) => name.includes(' ')).map((name) => [name, names[0]?.replace(' ', '')]),
  ),
);
const LONG_NAME = new RegExp(`\\b(?:${[...JOINED_NAMES.keys()].join('|')})\\b`, 'g');

/** Makes one stem of each long name, such as "Banja Luka", in stems that are joined by spaces. */
export const joinLongNames = (stems: string): string =>
  stems.replace(LONG_NAME, (name) => JOINED_NAMES.get(name) ?? name);

/** The other names for the one that the stem at `place` is part of: "Banja Luka" for Banjaluka. */
export function otherNamesAt(stems: readonly string[], place: number): string[] {
  const keys = stems.map(wordKeyOf);
  const coversPlace = (name: string) => {
    const parts = name.split(' ').map(wordKeyOf);
    return parts.some((_, own) => parts.every((part, at) => keys[place - own + at] === part));
  };
  return NAME_GROUPS.filter((names) => names.some(coversPlace))
    .flat()
    .filter((name) => !coversPlace(name));
}
