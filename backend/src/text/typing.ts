import { escapeRegExp, partition, range, uniq } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { IRREGULAR_FORMS, spellingOf, stemOf, type StemSet } from './stem';
import { wordsOf } from './words';

/** The rest of a word that was cut where its stem differs from its spelling: minista|r, izbori|ma. */
const COMPLETIONS = ['', ...wordsOf('a o m g h j v c l n r t nj i ima ma am ac ca k lj u cu in')];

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

/** A shorter word is one slip away from too many others. */
const MAY_HAVE_A_SLIP = /^[a-z]{4,30}$/;
const SHORTEST_WITH_TWO_SLIPS = 8;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');

/** Every spelling with one letter added, left out or mistyped, or with two neighbours swapped. */
function oneSlipFrom(spelling: string): string[] {
  return range(spelling.length + 1).flatMap((at) => {
    const [start, rest] = [spelling.slice(0, at), spelling.slice(at)];
    const swapped = rest.charAt(1) + rest.charAt(0) + rest.slice(2);
    const withLetter = LETTERS.flatMap((letter) => [letter + rest, letter + rest.slice(1)]);
    return [rest.slice(1), swapped, ...withLetter].map((end) => start + end);
  });
}

/** The stems of the words that a mistyped one may stand for. */
export function correctionsOf(word: string): { likely: StemSet[]; unlikely: StemSet[] } {
  const [spelling, stem] = [spellingOf(word), stemOf(word)];
  if (!MAY_HAVE_A_SLIP.test(spelling)) return { likely: [], unlikely: [] };
  // A first letter is seldom wrong, and a far shorter stem has a made-up ending: Đokovć, "dokovi".
  const [near, far] = partition(
    uniq(oneSlipFrom(spelling).map(stemOf)),
    (meant) => meant.startsWith(stem.charAt(0)) && meant.length >= stem.length - 1,
  );
  const twoSlipsAway = {
    pattern: `${stem.slice(0, 2)}[a-z]*|[a-z]*${stem.slice(-2)}`,
    accepts: (meant: string) => distance(stem, meant) <= 2,
  };
  return {
    likely: [{ pattern: near.join('|') }],
    unlikely: [
      { pattern: [stem, ...far].join('|') },
      ...(stem.length < SHORTEST_WITH_TWO_SLIPS ? [] : [twoSlipsAway]),
    ],
  };
}

const SHORTEST_HALF = 3;

/** The two words that one may be if a space was left out, the longest first word first. */
export const splitsOf = (word: string): string[][] =>
  range(SHORTEST_HALF, word.length - SHORTEST_HALF + 1).map((back) => [
    word.slice(0, -back),
    word.slice(-back),
  ]);

const FILLERS = new Set(
  wordsOf(`
    a ako ali bi bila bili bilo bio biti ce da do ga i ih ili ima imaju iz je jer jesu jos k ka kao
    kod li me mi mogu moze na nad nakon ne nije o od oko ova ovaj ove ovo pa po pod pred prema s sa
    se smo su ta taj te to u uz vec za zbog

    cemu ciji dokle gde kad kada kakav kakva kakvi kakvo kako kamo ko koga koja koje koji koliko
    kome kuda odakle sta sto tko zasto

    desilo desava dogodilo dogada novo novog novoga novosti vijesti vesti najnovije danas jucer
    juce jutros sinoc sada trenutno rekao rekla kaze izjavio izjavila

    about at happened how in is latest news of the today what when where who why
  `),
);

/** A word that makes a sentence or a question of the others, and says nothing of their subject. */
export const isFiller = (word: string): boolean => FILLERS.has(spellingOf(word));
