import { spellingOf, stemOf } from '../text/stem';
import { LONG_NAMES } from '../topics/wordLists';

/** Forms of one word that the stemmer keeps apart: a typed ending, and another that it can have. */
const OTHER_ENDINGS = [
  [/(?<=..)y$/, 'yja'], // City, Cityja
  [/(?<=..)yj(?:[au]|em|ev.*)$/, 'y'],
  [/(?<=...)i[ao]$/, 'ija'], // studio, studiju
  [/(?<=...)ost(?:i|ima)?$/, 'oscu'], // javnost, javnošću
  [/(?<=...)oscu$/, 'ost'],
] as const;

/** Banjaluka finds "Banja Luka", and both words of "Banja Luka" find Banjaluka. */
function otherNamesOf(stem: string, queryLine: string): string[] {
  return [...LONG_NAMES].flatMap(([long, short]) => {
    if (stem === short) return [long];
    return queryLine.includes(` ${long} `) && long.split(' ').includes(stem) ? [short] : [];
  });
}

/** What a query's word may be stored as, apart from its own stem. */
export function otherStemsOf(word: string, queryLine: string): string[] {
  const spelling = spellingOf(word);
  const forms = OTHER_ENDINGS.map(([typed, other]) => spelling.replace(typed, other));
  return [...forms.map(stemOf), ...otherNamesOf(stemOf(word), queryLine)];
}
