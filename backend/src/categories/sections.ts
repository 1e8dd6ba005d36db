import { unescape } from 'node:querystring';
import type { Category, SourceSetup } from '@vrelo/core';
import { uniq } from 'es-toolkit';
import { cachePerWord } from '../text/caches';
import { foldText } from '../text/fold';

/** Where a portal filed an article. */
export interface Filing {
  url: string;
  tags: readonly string[];
  feedSection: string | null;
  sectionMap: SourceSetup['sectionMap'];
}

/** What a section suggests. Unlike `bih`, `local` seldom holds politics; `magazine` is soft news. */
type SectionKind = Category | 'local' | 'magazine' | 'opinion';

const NAMES_BY_KIND: [SectionKind, string][] = [
  [
    'sport',
    `sport sports sport1 sportklub nogomet fudbal kosarka tenis rukomet odbojka atletika plivanje
     skijanje boks formula1 ostalisportovi borilackisportovi zimskisportovi reprezentacija
     premijerliga premijerligabih ligaprvaka sportske sportovi nba evroliga euroliga`,
  ],
  [
    'entertainment',
    `zabava showbiz showbizz showbuzz show soubiz jetset estrada poznati scena celebzone celebrity
     rijaliti kultura cooltura culture kulturaizabava muzika glazba film filmtv filmitv pozoriste
     kazaliste knjizevnost knjige umjetnost entertainment showtime`,
  ],
  [
    'economy',
    `ekonomija biznis privreda gospodarstvo finansije financije novac investicije trziste berza
     burza banke kompanije energetika poljoprivreda economy business`,
  ],
  [
    'other',
    `lifestyle zivotstil zivotistil zdravlje zdravljeisavjeti zdravikutak savjeti ishrana hrana
     hranaipice gastro recepti moda ljepota modailjepota zena putovanja ljubimci horoskop astro
     astrologija scitech tech technology tehnologija nauka znanost naukaitehnologija
     naukatehnologija auto automoto automobili zanimljivosti zanimljivo razonoda viralno promo`,
  ],
  [
    'world',
    `svijet svet world globus evropa europa region regija regiona exyu srbija hrvatska crnagora
     ratuukrajini bliskiistok svijeta sveta planeta inostranstvo inozemstvo`,
  ],
  ['crime', 'crnahronika crnakronika hronika kronika sudnice kriminal crime'],
  ['politics', 'politika izbori politics'],
  ['bih', 'bih bosnaihercegovina republikasrpska srpska fbih'],
  [
    'local',
    `drustvo gradovi nasigradovi kantoni lokalno lokalne sarajevo banjaluka mostar tuzla
     zenica hercegovina obrazovanje vrijeme`,
  ],
  ['magazine', 'magazin magazine zivot'],
  [
    'opinion',
    'kolumne kolumna kolumnisti komentar komentari misljenja stav stavovi blog analize intervju intervjui',
  ],
];

const KIND_BY_NAME = new Map(
  NAMES_BY_KIND.flatMap(([kind, names]) => names.split(/\s+/).map((name) => [name, kind] as const)),
);

/** "Crna hronika", "crna-hronika" and "Црна хроника" are one name, as are all years' "Izbori". */
const plainName = cachePerWord((section) =>
  foldText(unescape(section)).replace(/(?<=.)20\d\d$|[^a-z\d]/g, ''),
);

const PART_SEPARATOR = /[/>»|,&:]| [i–-] /;
const FILLER_WORDS = /\b(?:v(?:ij)?esti|novosti|iz)\b/g;

/** By the whole name, else by its last known part: "Vijesti / Crna hronika", "Vijesti iz svijeta". */
const kindOf = cachePerWord((section) => {
  const name = foldText(unescape(section)).replace(FILLER_WORDS, '');
  const kinds = [...name.split(PART_SEPARATOR), name].map((part) =>
    KIND_BY_NAME.get(plainName(part)),
  );
  return kinds.findLast(Boolean) ?? null;
});

/** The folders of a url's path. Its last part is the article itself. */
function foldersOf(url: string): string[] {
  const path = /\/\/[^/?#]*([^?#]*)/.exec(url)?.[1] ?? '';
  return path.split('/').filter(Boolean).slice(0, -1);
}

/** What an article's sections suggest. A source's own mapping silences the common names. */
export function sectionKindsOf({ url, tags, feedSection, sectionMap }: Filing): SectionKind[] {
  const sections = foldersOf(url);
  if (feedSection) sections.unshift(feedSection);

  const mapped = Object.entries(sectionMap)
    .filter(([name]) => [...sections, ...tags].map(plainName).includes(plainName(name)))
    .map(([, category]) => category);
  if (mapped.length > 0) return uniq(mapped);

  // Portals list the section first and keywords after it, and "Srbija" as a keyword says little.
  const kinds = sections.concat(tags.find(kindOf) ?? []).map(kindOf);
  return uniq(kinds.filter((kind) => kind !== null));
}
