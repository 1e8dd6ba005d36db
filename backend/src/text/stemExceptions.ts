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
