import { foldText } from './fold';
import { IRREGULAR_FORMS, WHOLE_BASES } from './stemExceptions';

const SHORTEST_STEM = 3;
/** What is left of a case, plural or possessive ending once its last vowel is gone: -ov-im(a). */
const ENDING = /(?:[aeio]m|[oe][gv]|oj|ih)$/;

/** People type đ as "dj" or as "d", so both must give the same spelling. */
export function spellingOf(word: string): string {
  return foldText(word).replace(/-.*/, '').replace(/dj+/g, 'd');
}

function withoutEndings(spelling: string): string {
  let base = spelling
    .replace(/(?<=..[aeiu])o$/, 'l') // poginuo, poginula; posao, posla
    .replace(/(?<=..)lozi(?:ma)?$/, 'log') // razlog, razlozi
    .replace(/(?<=..[ai])laca?$/, 'oc') // tužilac, tužioca
    .replace(/(?<=...)izam$/, 'izm') // turizam, turizma
    .replace(/(?<=...)[aeiou]{1,2}$/, '');
  while (base.length - 2 >= SHORTEST_STEM && ENDING.test(base) && !WHOLE_BASES.has(base)) {
    base = base.slice(0, -2);
  }
  return base;
}

function withoutSoundChanges(base: string): string {
  return base
    .replace(/(?<=...[aeiou]|..[^aeioucs])k$/, 'c') // radnik, radnici; banka, banci
    .replace(/(?<=..[^aeiou])a(?=(?:[clnrt]|nj)$)/, ''); // ministar, ministra
}

/**
 * The key that the forms of one Bosnian, Croatian or Serbian word share, in either script and with
 * or without diacritics. Day shards store stems, so a change here needs a new shard format.
 */
export function stemOf(word: string): string {
  const spelling = spellingOf(word);
  if (/^\d/.test(spelling)) return spelling.replace(/\.(?=\d{3}\b)/g, '').replaceAll(',', '.');
  const base = withoutEndings(IRREGULAR_FORMS.get(spelling) ?? spelling);
  return WHOLE_BASES.has(base) ? base : withoutSoundChanges(base);
}
