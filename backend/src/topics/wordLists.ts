import { stemOf } from '../text/stem';
import { wordsOf } from '../text/words';

const stemsOf = (words: string) => wordsOf(words).map(stemOf);

/** Maps every word of a comma-separated group to the group's first. */
const groupsOf = (groups: string): ReadonlyMap<string, string> =>
  new Map(
    groups.split(',').flatMap((group) => {
      const stems = stemsOf(group);
      return stems.map((stem) => [stem, stems[0] ?? stem]);
    }),
  );

/** Labels that portals hang on a headline. */
export const DECORATIONS: ReadonlySet<string> = new Set(
  stemsOf(`
    foto photo video audio fotogalerija galerija uživo live breaking ekskluzivno hitno anketa
    saznajemo doznajemo otkrivamo pogledajte ažurirano uznemirujuće zvanično službeno
  `),
);

/** Function words, then the exclamations of kickers. */
export const EMPTY_WORDS: ReadonlySet<string> = new Set(
  stemsOf(`
    a ako ali bi bio bila biti će ćemo da do dok evo ga i ih ili im iz je jer još joj k ka kad kako
    kao ko kod koji li me mi mu na nad nakon nam nas ni njegov njen njih o od oko on ona oni ono ova
    ovaj ove ovi ovo ovog ovom ovu pa po pod poslije pred preko prema pri s sa sam se si smo su svoj
    sve šta što ta taj te tko to tokom tijekom tu u uz vam vas već za zbog

    bravo detalji drama dramatično haos horor jezivo kaos nevjerovatno nevjerojatno skandal
    skandalozno stravično strašno šok šokantno tragedija tuga tužna upravo užas užasno vijest
  `),
);

/** One thing under the names that the three standard languages, or two newsrooms, give it. */
export const SYNONYMS = groupsOf(`
  preminuo umro umrla izdahnuo, poginuo stradao usmrćen, povrijeđen ozlijeđen povređen,
  povrede ozljede, nesreća nezgoda udes saobraćajka, saobraćajna prometna, saobraćaj promet,
  uhapšen uhićen priveden uhapsio uhitio hapšenje uhićenje, ubistvo ubojstvo likvidacija,
  ubica ubojica, zemljotres potres, voz vlak, automobil auto, avion zrakoplov, autoput autocesta,
  fudbal nogomet fudbalski nogometni, fudbaler nogometaš, selektor izbornik, utakmica meč,
  pobijedio pobedio savladao svladao pobjeda pobeda, hiljada tisuća,
  posto odsto procenata, euro evro eura evra, penzija mirovina, penzioner umirovljenik,
  opština općina, kanton županija, vijeće savjet, tužilaštvo tužiteljstvo, advokat odvjetnik,
  poslanik zastupnik, ambasada veleposlanstvo, ambasador veleposlanik, protest prosvjed,
  predsjednik predsednik, ljekar liječnik lekar doktor, univerzitet sveučilište, fabrika tvornica,
  gas plin, hljeb kruh hleb, vazduh zrak, muzika glazba, historija istorija povijest,
  saopštio saopćio priopćio, vrijeme vreme, sedmica tjedan, van izvan, km maraka
`);

/** Names with more than one spelling, or with an adjective that no rule traces back to them. */
export const NAME_VARIANTS = groupsOf(`
  bih bh, rs, fbih federacija, banjaluka, eu, un, sad usa, ks, tk, njujork, tuzla tuzlanski,
  livno livanjski, evropa europa evropski europski, rusija ruski, amerika američki,
  španija španjolska španski, švicarska švajcarska, rumunija rumunjska, holandija nizozemska,
  italija italijanski talijanski, turska, poljska, grčka, češka, danska, finska, irska,
  francuska, švedska,
  trump tramp, biden bajden, macron makron, washington vašington, bruxelles brisel,
  zelenski zelensky, schmidt šmit, merz merc, netanyahu netanjahu, münchen minhen,
  chicago čikago, chelsea čelsi, liverpool liverpul, bayern bajern, manchester mančester,
  barcelona barselona, wimbledon vimbldon, alcaraz alkaras alkaraz, sinner siner,
  lakers lejkers, google gugl, facebook fejsbuk, hollywood holivud
`);

/** Everyday words that are also places or clubs, and so count as names wherever capitalised. */
export const ALSO_NAMES: ReadonlySet<string> = new Set(
  stemsOf(`
    Bar Bor Borac Brod Čelik Gaza Grude Ključ Kneževo Niš Olovo Pale Prag Prozor Ravno Rijeka Rudar
    Rudo Sana Sava Sloboda Široki Trnovo Visoko Vitez Zvezda
  `),
);

export const NUMBER_WORDS = groupsOf(`
  1 jedan prvi, 2 dva dvije dve dvoje dvojica drugi, 3 tri troje trojica treći,
  4 četiri četvero četvoro četvorica četvrti, 5 pet petero petoro petorica,
  6 šest šestero šestoro šestorica, 7 sedam sedmero sedmoro sedmi, 8 osam osmero osmoro osmi,
  9 devet devetero devetoro, 10 deset desetero desetoro, 11 jedanaest, 12 dvanaest, 13 trinaest,
  14 četrnaest, 15 petnaest, 16 šesnaest, 17 sedamnaest, 18 osamnaest, 19 devetnaest, 20 dvadeset,
  30 trideset, 40 četrdeset, 50 pedeset, 60 šezdeset, 70 sedamdeset, 80 osamdeset, 90 devedeset,
  200 dvjesto dvjesta, 300 tristo, 400 četiristo, 500 petsto, 1000000 milion milijun,
  1000000000 milijarda
`);

export const WEEKDAYS = groupsOf(`
  ponedjeljak ponedeljak, utorak, srijeda sreda, četvrtak, petak, subota, nedjelja nedelja
`);

export const RELATIVE_DAYS = groupsOf(`
  danas jutros večeras današnji, sutra sutrašnji, jučer juče sinoć, prekosutra
`);

export const MONTHS = groupsOf(`
  januar siječanj, februar veljača, mart ožujak, april travanj, maj svibanj, juni lipanj,
  juli srpanj, august avgust, septembar rujan, oktobar listopad, novembar studeni,
  decembar prosinac
`);

/** Names of several words, as stems, and the single word that portals also use for each. */
export const LONG_NAMES: ReadonlyMap<string, string> = new Map(
  Object.entries({
    'Federacija Bosne i Hercegovine': 'FBiH',
    'Federacija BiH': 'FBiH',
    'Bosna i Hercegovina': 'BiH',
    'Republika Srpska': 'RS',
    'Banja Luka': 'Banjaluka',
    'Evropska unija': 'EU',
    'Europska unija': 'EU',
    'Ujedinjene nacije': 'UN',
    'Ujedinjeni narodi': 'UN',
    'Sjedinjene Američke Države': 'SAD',
    'Kanton Sarajevo': 'KS',
    'Tuzlanski kanton': 'TK',
    'New York': 'Njujork',
  }).map(([long, short]) => [stemsOf(long).join(' '), stemOf(short)]),
);

/** Places that the rest of their name would pass off as another: Novi Travnik is not Travnik. */
export const COMPOUND_PLACES: ReadonlyMap<string, string> = new Map(
  `Istočno Sarajevo, Istočna Ilidža, Novi Travnik, Novi Sad, Novi Grad, Gornji Vakuf, Donji Vakuf,
   Sjeverna Koreja, Južna Koreja, Sjeverna Irska`
    .split(',')
    .map((place) => [stemsOf(place).join(' '), stemsOf(place).join('')]),
);
