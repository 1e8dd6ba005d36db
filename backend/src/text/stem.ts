import { foldText } from './fold';
import { wordGroupsOf, wordsOf } from './words';

const SHORTEST_STEM = 3;
/** What is left of a case, plural or possessive ending once its last vowel is gone: -ov-im(a). */
const ENDING = /(?:[aeio]m|[oe][gv]|oj|ih)$/;

/** Bases that the rules would cut down to an unrelated word: Kosovo to kosa, vijek to vijeće. */
const WHOLE_BASES: ReadonlySet<string> = new Set(
  wordsOf(`
    ali bacac bekam besim brijeg celik cesc cijev cirih crijev decak dinam dizac doboj drzac eko
    evo fatih fatim gnjev grahov harem ide idu islam karat kisik knezev koleg kolik kosac kosev
    kosov kostim kovceg kresev lijek lijev majam manjak marak maram medvedev mlijek naslov nisam
    novak obrat oci ogrev ogrjev peskov petev pjesak postoj predlog prijedlog prijem problem
    pusac radoj reklam rezim rijek sedam sefik sipov sirov snijeg srebrenik srijem tenisac trnov
    usjev uslov uvijek veljac vijek vozac zahtev zahtjev zalih zastoj zenev zidov zverev
  `),
);

/** A regular form of a word, then the forms that the rules cannot trace back to it. */
const IRREGULAR_WORDS = `
  luka luci, ruka ruci, slika slici, nauka nauci, buka buci, bitka bici, bruka bruci,
  znak znaci znacima, zrak zraci, unuk unuci unucima, dak daci dacima, liga lizi, knjiga knjizi,
  droga drozi, snaga snazi, noga nozi, pruga pruzi, vlaga vlazi, zadruga zadruzi,
  udruga udruzi, supruga supruzi, istraga istrazi, potraga potrazi, pretraga pretrazi, uloga ulozi,
  usluga usluzi, pozega pozezi, bubreg bubrezi bubrezima, uspjeh uspjesi uspjesima, svrha svrsi,
  uspeh uspesi uspesima, orah orasi orasima, monah monasi monasima, ceh cesi cesima,
  decak decaci decacima, pjesak pjesaci pjesacima pesaci pesacima,

  podatak podaci podacima, zadatak zadaci zadacima, gubitak gubici gubicima, metak meci mecima,
  dodatak dodaci dodacima, nedostatak nedostaci nedostacima, trenutak trenuci trenucima,
  pocetak poceci pocecima, izuzetak izuzeci izuzecima, napitak napici napicima, dobitak dobici,
  otac oca ocu ocem ocevi oceva oceve ocevima, sudac suca sucu suci suce sucem sucima,
  pas psa psu psom psi pse psima, talac taoca taoci taoce taocima talaca, vrabac vrapca vrapci,
  stolac stocu stoca, sokolac sokocu sokoca, srbac srpcu srpca, snovi sna snu snom,
  sajma sajam, pojma pojam, zajma zajam, najma najam, ritma ritam, jecma jecam, ugla ugao,
  orla orao, uglja ugalj, igra igara, ovca ovaca, pjesma pjesama, pesma pesama, pismo pisama,

  vremena vrijeme vreme, nevremena nevrijeme nevreme, poluvremena poluvrijeme poluvreme,
  imena ime, prezimena prezime, ramena rame, plemena pleme, sjemena sjeme seme, bremena breme,
  dugme dugmeta dugmetu, drvo drveta drvetu drvetom drvece drveca, tla tlo tlu tlom, dno dnu,
  covjek ljudi ljude ljudima, brat braca brace braci bracu bracom, oci ociju ocima,
  deca dijete dete deteta detetu detetom, uha usi usiju usima uvo, srbi srbin srbina srbinu srbinom,
  turci turcin turcina turcinu, kcerka kci kcer kceri, sadasnji sada, nebo nebesa,
  dijela dio deo delovi delova delove delovima, smrt smrcu, krv krvlju, ljubav ljubavlju,
  vlast vlascu, bolest bolescu, vijest vijescu, vogosca vogoscu,
  voziti vozi voze vozim, gasiti gasi gase, odsto posto, bioskop kino kinima,

  radija radiom, video videa videu videom, tokija tokio, scenarija scenario, derbija derbi,
  taksija taksi, zirija ziri, hobija hobi, mesija mesi, messija messi,

  svijet svet svetovi svetova svjetovi svjetova, ljeto leto, rijec rec, cijeli ceo cio,
  tijelo telo tela telu telom, tijesto testo, poslije posle, prije pre, dvije dve, obje obe,
  musk mask, truss tras
`;

export const IRREGULAR_FORMS: ReadonlyMap<string, string> = new Map(
  wordGroupsOf(IRREGULAR_WORDS).flatMap(([regular = '', ...irregular]) =>
    irregular.map((form) => [form, regular]),
  ),
);

/** People type đ as "dj" or as "d", so both must give the same spelling. */
export function spellingOf(word: string): string {
  return foldText(word).replace(/-.*/, '').replace(/dj+/g, 'd');
}

function withoutEndings(spelling: string): string {
  if (WHOLE_BASES.has(spelling)) return spelling;
  let base = spelling
    .replace(/(?<=^[aeiou][^aeiou])(?:[eiou]|om)$/, 'a') // Una, Uni
    .replace(/(?<=..[aeiu])o$/, 'l') // poginuo, poginula; posao, posla
    .replace(/(?<=..)lozi(?:ma)?$/, 'log') // razlog, razlozi
    .replace(/(?<=..[ai])laca?$/, 'oc') // tužilac, tužioca
    .replace(/(?<=...)izam$/, 'izm') // turizam, turizma
    .replace(/(?<=...)oscu$/, 'ost') // javnost, javnošću
    .replace(/(?<=...)[aeiou]{1,2}$/, '');
  while (base.length - 2 >= SHORTEST_STEM && ENDING.test(base) && !WHOLE_BASES.has(base)) {
    base = base.slice(0, -2);
  }
  return base
    .replace(/(?<=...an)in$/, '') // građanin, građani
    .replace(/(?<=..y)j$/, '') // City, Cityja
    .replace(/(?<=...sk)(?:ij|[iy]?y)$/, ''); // Zelenskij, Zelensky, Zelenskog
}

function withoutSoundChanges(base: string): string {
  return base
    .replace(/(?<=...[aeiou]|..[^aeiou])k$/, 'c') // radnik, radnici; banka, banci
    .replace(/(?<=..[^aeiou])a(?=(?:[clnrt]|[ln]j)$)|(?<=..[kt])a(?=v$)/, '') // ministar, ministra
    .replace(/(?<=..)dc$/, 'tc') // napredak, napretka
    .replace(/(?<=..)[sz]c$/, 'sk') // dolazak, dolaska, dolasci
    .replace(/(?<=..)cc$/, 'ck'); // ručak, ručka
}

/**
 * What the forms of one Bosnian, Croatian or Serbian word share, in either script and with or
 * without diacritics. Shards store stems, so a change here needs a new shard format.
 */
export function stemOf(word: string): string {
  const spelling = spellingOf(word);
  if (/^\d/.test(spelling)) return spelling.replace(/\.(?=\d{3}\b)/g, '').replaceAll(',', '.');
  const base = withoutEndings(IRREGULAR_FORMS.get(spelling) ?? spelling);
  return WHOLE_BASES.has(base) ? base : withoutSoundChanges(base);
}

export const stemsOf = (text: string): string[] => wordsOf(text).map(stemOf);

/** The stems that a regular expression matches whole, less those that `accepts` turns down. */
export interface StemSet {
  pattern: string;
  accepts?: (stem: string) => boolean;
}
