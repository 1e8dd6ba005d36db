import { groupBy } from 'es-toolkit';
import { isCommonWord } from './commonWords';
import type { StemSet } from './stem';

/**
 * A pattern in an original spelling, then what Serbian transcription may write for it, without
 * diacritics. A dash is nothing. The first rule that fits and its first sound are the likeliest.
 */
const TRANSCRIPTIONS = `
  eau o, ea i e ea, ee i, ei ej aj i, ey$ - ej, ey ej i aj, eu eu oj, ew$ - j, ew ju u ev,
  e(?=s$|[^aeiou]{2}|[^aeiou][aeiou]) e - i, e e i,
  ai ej aj e ai, ay ej aj, ae ae e -, au au o, aw o av, a a ej e o,
  igh aj, ie i ije ij aj, ia ija ij j, ih(?=a) ih ij, io io jo, ir ir er, i i aj ij,
  oo u o, oa oa ou o, oe e o, oh(?![aeiou]) o, oi oi oj oa, ou u o au ju, ow$ ov - ou, ow ov ou au o, o o ou e,
  ue ue i u, ur ur er, u u ju a i, y$ - ij j, y(?=[aeiou]) j ij, y i j aj,
  cch k, cci c, cc k, chr kr hr, ch c k h s, ck k, cs c, cz c, ci(?=[aou]) c sij, c(?=[eiy]) s c, c$ c s, c k c,
  dg dz, dt t, gh g -, gli lj, gn gn nj, gi(?=[aou]) d dz, geo geo dzo, gu(?=[aei]) g gv, g(?=[eiy]|$) g dz d h,
  j j dz h z, kh h k, lh lj, ll l lj j, lz lc lz, ngh ng, nh nh nj, pf f, ph f, qu kv k, q k,
  sch s sk sh, sc(?=[ei]) s, sh s, sz s, s s z, tsch c, tch c, th t d, ts c ts, tz c,
  v v f, wh v, w v u, x ks h s, zh z, zs z, zz c z, z z c s
`;

const RULES_BY_LETTER = groupBy(
  TRANSCRIPTIONS.split(/,\s/).map((rule) => {
    const [pattern = '', ...sounds] = rule.trim().split(' ');
    return { pattern: new RegExp(`^${pattern}`), sounds: sounds.map((it) => it.replace('-', '')) };
  }),
  ({ pattern }) => pattern.source.charAt(1),
);

/** Letters and clusters that the region's own names lack. Adnan's stem ends in "nn". */
const FOREIGN_SPELLING =
  /[qwxy]|(?!(?<=^.{0,3})nn$)([a-z])\1|[cgkpst]h|h[ln]|ck.|c[lt]|cr[aou]|c[aou][^aeiou]{2}|sco|dt|pf|^ts|[elt]z$|^c[ao].{4}|[aio]e|[eiu]a|[aeo]u|[ae]i|mp$/;
/** Sounds that mostly come from transcription: Džejms, Blejk. */
const TRANSCRIBED_SPELLING = /^dz|dzer|[ae]j[^aeiou]/;
const LOCAL_SURNAME = /..ic$/;
/** A vowel tells it from an abbreviation. */
const NAME = /^(?=.*[aeiouy])[a-z]{3,16}$/;
/** Shorter stems sound like too many local ones: House like Huso. */
const SHORTEST_SOUND = 4;

const mayBeForeign = (stem: string) =>
  NAME.test(stem) && !LOCAL_SURNAME.test(stem) && !isCommonWord(stem);

/** The sounds that a spelling may begin with, and what is left of it. A doubled letter is one sound. */
function firstSoundsOf(spelling: string): { sounds: readonly string[]; rest: string } {
  const letter = spelling.charAt(0);
  const rule = RULES_BY_LETTER[letter]?.find(({ pattern }) => pattern.test(spelling));
  const rest = rule ? spelling.replace(rule.pattern, '') : spelling.slice(1);
  const isDoubled = rest.length === spelling.length - 1 && rest.startsWith(letter);
  return { sounds: rule?.sounds ?? [letter], rest: isDoubled ? rest.slice(1) : rest };
}

function likeliestSoundOf(spelling: string): string {
  if (spelling === '') return '';
  const { sounds, rest } = firstSoundsOf(spelling);
  return `${sounds[0] ?? ''}${likeliestSoundOf(rest)}`;
}

/** The likeliest transcription of a stem that is spelt like a foreign name, else the stem itself. */
export function transcribed(stem: string): string {
  if (!FOREIGN_SPELLING.test(stem) || !mayBeForeign(stem)) return stem;
  const sound = likeliestSoundOf(stem);
  return sound.length < SHORTEST_SOUND || isCommonWord(sound) ? stem : sound;
}

/** Stemming may have dropped a vowel before the last consonant, or changed a last k to c. */
function endsAlike(likeliest: string, sound: string): boolean {
  const [own, other] = [likeliest, sound].map((end) => end.replace(/^[ae](?=.$)/, ''));
  return own === other || own?.replace(/k$/, 'c') === other;
}

/** A less likely sound spends 1 of `doubt`, and another vowel 2, since Damir is not Demir. */
function canSoundLike(spelling: string, sound: string, doubt: number): boolean {
  if (doubt < 0) return false;
  if (spelling === '') return sound === '' || (sound === 'ij' && doubt > 3); // Icardi, Ikardija
  if (sound.length <= 2 && endsAlike(likeliestSoundOf(spelling), sound)) return true;
  const { sounds, rest } = firstSoundsOf(spelling);
  const isOneLetter = rest.length === spelling.length - 1;
  return sounds.some((first, rank) => {
    if (!sound.startsWith(first)) return false;
    const spent = rank === 0 ? 0 : 1 + Number(isOneLetter && /^[aeiou]$/.test(first));
    return canSoundLike(rest, sound.slice(first.length), doubt - spent);
  });
}

/** One side must look foreign, and the longer a name is, the more doubt it can bear. */
function isTranscription(original: string, sound: string): boolean {
  const looksForeign =
    FOREIGN_SPELLING.test(original) ||
    (TRANSCRIBED_SPELLING.test(sound) && !TRANSCRIBED_SPELLING.test(original));
  return (
    looksForeign &&
    Math.min(original.length, sound.length) >= SHORTEST_SOUND &&
    canSoundLike(original, sound, sound.length + 1 - SHORTEST_SOUND)
  );
}

/** The stems that may be the same foreign name, in the original or transcribed. */
export function respellingsOf(stem: string, isExcluded: (other: string) => boolean): StemSet[] {
  if (!mayBeForeign(stem)) return [];
  // No rule changes these letters, so they narrow the search to a few stems.
  const kept = stem.match(/([blmnr])\1*/g)?.map((run) => `${run.charAt(0)}+`) ?? [];
  const accepts = (other: string) =>
    (isTranscription(stem, other) || isTranscription(other, stem)) &&
    mayBeForeign(other) &&
    !isExcluded(other);
  return [{ pattern: ['', ...kept, ''].join('[^blmnr ]*'), accepts }];
}
