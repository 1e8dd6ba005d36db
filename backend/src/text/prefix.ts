import { escapeRegExp } from 'es-toolkit';
import { spellingOf, stemOf } from './stem';
import { IRREGULAR_FORMS } from './stemExceptions';
import { wordsOf } from './words';

/** The rest of a word that was cut where its stem differs from its spelling: minista|r, izbori|ma. */
const COMPLETIONS = ['', ...wordsOf('a o m g h j v c l n r t nj i ima ma am ac ca')];

/** Regular expressions for the stems of the words that begin with `unfinishedWord`. */
export function prefixPatternsOf(unfinishedWord: string): string[] {
  const typed = spellingOf(unfinishedWord);
  const irregular = [...IRREGULAR_FORMS.keys()].filter((form) => form.startsWith(typed));
  const completed = new Set([...COMPLETIONS.map((rest) => typed + rest), ...irregular].map(stemOf));
  // The dot in "19.0" may be a decimal point, or the start of thousands.
  const beginnings = new Set([typed, typed.replaceAll('.', '').replaceAll(',', '.')]);
  return [
    ...[...beginnings].map((beginning) => `${escapeRegExp(beginning)}[^ ]*`),
    ...[...completed].filter((stem) => !stem.startsWith(typed)).map(escapeRegExp),
  ];
}
