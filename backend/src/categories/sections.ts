import { unescape } from 'node:querystring';
import type { Category, SourceSetup } from '@vrelo/core';
import { cachePerWord } from '../text/cachePerWord';
import { foldText } from '../text/fold';

/** Where a portal filed an article. */
export interface Filing {
  url: string;
  tags: readonly string[];
  feedSection: string | null;
  sectionMap: SourceSetup['sectionMap'];
}

/** What a section suggests. Unlike `bih`, `local` seldom holds politics; `magazine` is soft news. */
type SectionKind = Category | 'local' | 'magazine';

const NAMES_BY_KIND: [SectionKind, string][] = [
  [
    'sport',
    `sport sports sport1 sportklub nogomet fudbal kosarka tenis rukomet odbojka atletika plivanje
     skijanje boks formula1 ostalisportovi borilackisportovi zimskisportovi reprezentacija
     premijerliga ligaprvaka`,
  ],
  [
    'entertainment',
    `zabava showbiz showbizz showbuzz show soubiz jetset estrada poznati scena celebzone celebrity
     rijaliti kultura cooltura culture kulturaizabava muzika glazba film filmtv filmitv pozoriste
     kazaliste knjizevnost knjige umjetnost entertainment`,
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
     ratuukrajini bliskiistok`,
  ],
  ['crime', 'crnahronika crnakronika hronika kronika izsudnice kriminal crime'],
  ['politics', 'politika izbori politics'],
  ['bih', 'bih bosnaihercegovina republikasrpska srpska fbih'],
  [
    'local',
    `drustvo gradovi nasigradovi kantoni lokalno lokalnevijesti sarajevo banjaluka mostar tuzla
     zenica hercegovina obrazovanje vrijeme`,
  ],
  ['magazine', 'magazin magazine zivot'],
];

const KIND_BY_NAME = new Map(
  NAMES_BY_KIND.flatMap(([kind, names]) => names.split(/\s+/).map((name) => [name, kind] as const)),
);

/** "Crna hronika", "crna-hronika" and "Црна хроника" are one name, as are all years' "Izbori". */
const plainName = cachePerWord((section) =>
  foldText(unescape(section)).replace(/(?<=.)20\d\d$|[^a-z\d]/g, ''),
);

/** The folders of a url's path. Its last part is the article itself. */
function foldersOf(url: string): string[] {
  return new URL(url).pathname.split('/').filter(Boolean).slice(0, -1);
}

/** What an article's sections suggest. A source's own mapping silences the common names. */
export function sectionKindsOf({ url, tags, feedSection, sectionMap }: Filing): SectionKind[] {
  const sections = [...(feedSection ? [feedSection] : []), ...foldersOf(url)].map(plainName);
  const tagNames = tags.map(plainName);

  const mapped = Object.entries(sectionMap)
    .filter(([name]) => [...sections, ...tagNames].includes(plainName(name)))
    .map(([, category]) => category);
  if (mapped.length > 0) return [...new Set(mapped)];

  // Portals list the section first and keywords after it, and "Srbija" as a keyword says little.
  const sectionTag = tagNames.find((name) => KIND_BY_NAME.has(name)) ?? '';
  const kinds = [...sections, sectionTag].map((name) => KIND_BY_NAME.get(name));
  return [...new Set(kinds.filter((kind) => kind !== undefined))];
}
