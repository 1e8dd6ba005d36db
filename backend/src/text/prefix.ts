import { escapeRegExp } from 'es-toolkit';
import { IRREGULAR_FORMS, spellingOf, stemOf } from './stem';
import { wordsOf } from './words';

/** The rest of a word that was cut where its stem differs from its spelling: minista|r, izbori|ma. */
const COMPLETIONS = ['', ...wordsOf('a o m g h j v c l n r t nj i ima ma am ac ca')];

/** The dot in "19.0" may be a decimal point, or the start of thousands, which stems do not keep. */
function numberPatternsOf(typed: string): string[] {
  const lastGroup = /\.(\d{1,3})$/.exec(typed)?.[1];
  const digits = escapeRegExp(typed.replaceAll('.', '').replaceAll(',', '.'));
  if (lastGroup === undefined) return [`${digits}[^ ]*`];
  return [String.raw`${digits}\d{${3 - lastGroup.length}}(?:\d{3})*(?:\.\d+)?`];
}

/** Regular expressions for the stems of the words that begin with `unfinishedWord`. */
export function prefixPatternsOf(unfinishedWord: string): string[] {
  const typed = spellingOf(unfinishedWord);
  const irregular = [...IRREGULAR_FORMS.keys()].filter((form) => form.startsWith(typed));
  const completed = [...COMPLETIONS.map((rest) => typed + rest), ...irregular].map(stemOf);
  return [
    `${escapeRegExp(typed)}[^ ]*`,
    ...completed.filter((stem) => !stem.startsWith(typed)).map(escapeRegExp),
    ...(/^\d/.test(typed) ? numberPatternsOf(typed) : []),
  ];
}
