import { compact, upperFirst } from 'es-toolkit';
import { cachePerWord } from '../text/caches';
import { isCommonWord } from '../text/commonWords';
import { stemOf, stemsOf } from '../text/stem';
import { LONG_NAMES } from '../text/variantLists';
import { joinLongNames, wordKeyOf } from '../text/variants';
import { wordGroupsOf } from '../text/words';
import * as lists from './keyLists';

/** The details that tell two look-alike headlines apart. Only details of one kind can disagree. */
export type DetailKind = 'name' | 'number' | 'weekday' | 'relativeDay' | 'month';

/** A word as linking sees it: coarser than a stem, so that "sudar" meets "sudarili". */
export interface Key {
  readonly text: string;
  readonly kind: DetailKind | null;
}

const COMMON_KEY_LENGTH = 5;
const THOUSANDS = / (?<=(?:^| )\d{1,3} )(?:hiljad|tisuc)\b/g;
const LEADING_ZERO = /^0(?=\d)/;
const ADJECTIVE_ENDING = /[sc]k$/;

/** Pairs every word of a comma-separated group with the group's first. */
function firstOfGroups(list: string): [string, string][] {
  const groups = wordGroupsOf(list).map((words) => words.map(stemOf).map(wordKeyOf));
  return groups.flatMap((words) => words.map((word): [string, string] => [word, words[0] ?? word]));
}

const IGNORED_STEMS = new Set(stemsOf(lists.LABELS + lists.EMPTY_WORDS));
const LISTED_NAMES = new Set(
  LONG_NAMES.split(/[=,]/)
    .filter((name) => name !== name.toLowerCase())
    .map((name) => wordKeyOf(joinLongNames(stemsOf(name).join(' ')))),
);
const PARAPHRASES = new Map(firstOfGroups(lists.PARAPHRASES));

const detailsOf = (list: string, kind: DetailKind) =>
  firstOfGroups(list).map(([word, text]): [string, Key] => [word, { text, kind }]);

const LISTED_DETAILS = new Map([
  ...detailsOf(lists.NUMBERS, 'number'),
  ...detailsOf(lists.WEEKDAYS, 'weekday'),
  ...detailsOf(lists.RELATIVE_DAYS, 'relativeDay'),
  ...detailsOf(lists.MONTHS, 'month'),
]);

/** Stems keep no capitals, so any word outside the news's everyday vocabulary gets one. */
export const mayBeName = ({ text }: Key): boolean => /^[A-Z]/.test(text);

/** A key is ekavian, and the common words were learned from ijekavian news. */
const spellingsOf = (word: string) =>
  [...word.matchAll(/e/g)]
    .flatMap(({ index }) => ['j', 'ij'].map((it) => word.slice(0, index) + it + word.slice(index)))
    .concat(word);

export const keyOf = cachePerWord((stem): Key | null => {
  if (stem === '' || IGNORED_STEMS.has(stem)) return null;
  if (/^\d/.test(stem)) return { text: stem.replace(LEADING_ZERO, ''), kind: 'number' };
  const word = PARAPHRASES.get(wordKeyOf(stem)) ?? wordKeyOf(stem);
  const listed = LISTED_DETAILS.get(word);
  if (listed) return listed;
  const isPlaceAdjective = ADJECTIVE_ENDING.test(stem) && !ADJECTIVE_ENDING.test(word);
  const isName = LISTED_NAMES.has(word) || (isPlaceAdjective && !isCommonWord(word));
  if (!isName && (isCommonWord(stem) || spellingsOf(word).some(isCommonWord))) {
    return { text: word.slice(0, COMMON_KEY_LENGTH), kind: null };
  }
  // Names stay whole: Austrija is not Australija.
  return { text: upperFirst(word), kind: isName ? 'name' : null };
});

/** Parts stored stems. A long name such as "Banja Luka", or "20 hiljada", stays one. */
export const splitStems = (stems: string, most?: number): string[] =>
  joinLongNames(stems).replace(THOUSANDS, '000').split(' ', most);

export const keysIn = (stems: string, most?: number): Key[] =>
  compact(splitStems(stems, most).map(keyOf));
