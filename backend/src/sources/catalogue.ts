import { isWithinSite, siteOf, type CatalogueEntry } from '@vrelo/core';

interface Portal extends Pick<CatalogueEntry, 'id' | 'name' | 'homeUrl'> {
  /** The path of the feed that has all the news. */
  feed: string;
  /** Paths by section, where the main feed is too short to last between two runs. */
  sectionFeeds?: Record<string, string>;
  /** Only sections that mean something else here than on other portals. */
  sectionMap?: CatalogueEntry['sectionMap'];
}

const SARAJEVO: Portal[] = [
  { id: 'klix', name: 'Klix.ba', homeUrl: 'https://www.klix.ba/', feed: '/rss' },
  {
    id: 'avaz',
    name: 'Dnevni avaz',
    homeUrl: 'https://avaz.ba/',
    feed: '/rss',
    sectionFeeds: { sport: '/rss/sport', 'crna-hronika': '/rss/crna-hronika' },
  },
  {
    id: 'oslobodjenje',
    name: 'Oslobođenje',
    homeUrl: 'https://www.oslobodjenje.ba/',
    feed: '/rss.xml',
    sectionMap: { vremeplov: 'other' },
  },
  { id: 'n1', name: 'N1 BiH', homeUrl: 'https://n1info.ba/', feed: '/feed' },
  {
    id: 'radiosarajevo',
    name: 'Radio Sarajevo',
    homeUrl: 'https://radiosarajevo.ba/',
    feed: '/rss',
  },
];

const BANJA_LUKA: Portal[] = [
  {
    id: 'nezavisne',
    name: 'Nezavisne novine',
    homeUrl: 'https://www.nezavisne.com/',
    feed: '/rss/najnovije',
  },
  { id: 'rtrs', name: 'RTRS', homeUrl: 'https://www.rtrs.tv/', feed: '/vijesti/rss.php' },
  { id: 'atv', name: 'ATV', homeUrl: 'https://www.atvbl.rs/', feed: '/rss' },
  {
    id: 'srpskainfo',
    name: 'Srpskainfo',
    homeUrl: 'https://srpskainfo.com/',
    feed: '/category-feed/sve-vijesti/',
    sectionMap: { ishrana: 'other' },
  },
  { id: 'buka', name: 'Buka', homeUrl: 'https://6yka.com/', feed: '/feed/' },
];

const MOSTAR: Portal[] = [
  { id: 'bljesak', name: 'Bljesak.info', homeUrl: 'https://www.bljesak.info/', feed: '/rss' },
  {
    id: 'hercegovina-info',
    name: 'Hercegovina.info',
    homeUrl: 'https://www.hercegovina.info/',
    feed: '/rss',
  },
  { id: 'dnevnik', name: 'Dnevnik.ba', homeUrl: 'https://www.dnevnik.ba/', feed: '/rss.xml' },
  {
    id: 'vecernji',
    name: 'Večernji.ba',
    homeUrl: 'https://www.vecernji.ba/',
    feed: '/feeds/latest',
  },
  { id: 'pogled', name: 'Pogled.ba', homeUrl: 'https://pogled.ba/', feed: '/feed/' },
];

/** The real portals. Their addresses come from public feed lists, and none has been tried live. */
export const CATALOGUE: CatalogueEntry[] = Object.entries({
  Sarajevo: SARAJEVO,
  'Banja Luka': BANJA_LUKA,
  Mostar: MOSTAR,
}).flatMap(([city, portals]) => portals.map((portal) => ({ ...entryOf(portal), city })));

function entryOf({ feed, sectionFeeds = {}, sectionMap = {}, ...source }: Portal): CatalogueEntry {
  const paths = [[null, feed] as const, ...Object.entries(sectionFeeds)];
  const feeds = paths.map(([section, path]) => ({
    url: new URL(path, source.homeUrl).href,
    section,
    encoding: null,
  }));
  return { ...source, feeds, sectionMap };
}

/** The catalogue's portal on a site such as `sport.avaz.ba`. */
export function catalogueEntryOn(site: string): CatalogueEntry | undefined {
  return CATALOGUE.find(({ homeUrl }) => isWithinSite(site, siteOf(new URL(homeUrl))));
}
