import { foldText } from './fold';
import { wordsOf } from './words';

/** Bases that the rules would cut down to an unrelated word: Kosovo to kosa, vijek to vijeće. */
export const WHOLE_BASES: ReadonlySet<string> = new Set(
  wordsOf(`
    celik cijev cirih doboj harem islam karat kolik kosov kovceg lijek manjak marak maram naslov
    nisam novak obrat petev postoj prijem reklam rijek sedam sefik sirov srebrenik uslov vijek
    zalih zastoj
  `),
);

/** A regular form of a word, then the forms that the rules cannot trace back to it. */
const IRREGULAR_WORDS = `
  luka luci, ruka ruci, slika slici, nauka nauci, buka buci, bitka bici, vojska vojsci,
  znak znaci znacima, liga lizi, knjiga knjizi, droga drozi, snaga snazi, noga nozi, pruga pruzi,
  supruga supruzi, istraga istrazi, potraga potrazi, uloga ulozi, usluga usluzi, uspjeh uspjesi uspjesima,
  podatak podaci podacima, zadatak zadaci zadacima, gubitak gubici gubicima, dodatak dodaci dodacima,
  metak meci mecima, otac oca ocu ocem, sudac suca sucu suci sucem sucima, pas psa psu psom psi pse psima,
  sajma sajam, teska tezak, radija radiom, video videa videu videom, tokija tokio,
  covjek ljudi ljude ljudima, dijete djeteta djetetu djetetom, kcerka kcerci, smrt smrcu,
  derbija derbi, taksija taksi, mesija mesi, messija messi, stolac stocu stoca, srbac srpcu srpca,
  sokolac sokocu sokoca, unuk unuci unucima, svrha svrsi, sadasnji sada
`;

export const IRREGULAR_FORMS: ReadonlyMap<string, string> = new Map(
  IRREGULAR_WORDS.split(',').flatMap((forms) => {
    const [regular = '', ...irregular] = wordsOf(forms);
    return irregular.map((form) => [form, regular]);
  }),
);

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
