import { siteOf, URL_MAX_LENGTH } from '@vrelo/core';
import { decodeXML } from 'entities/decode';

/** Short prefixes such as `at_` count only with a known rest: `at_id` may well name the article. */
const TRACKERS = [
  /^(?:utm|mtm|hsa|wt)(?:[_.-]|%5f)\w+(?:=|$)/i,
  /^(?:at|ns|pk)_(?:campaign|source|medium|content|keyword|kwd|mchannel|link\w+|custom\d|fee)(?:=|$)/i,
  /^(?:(?:fb|g|d|y|tt|tw)clid|msclkid|[gw]braid|gclsrc|gad_\w+|srsltid|_ga|_gl)(?:=|$)/i,
  /^(?:igsh(?:id)?|mibextid|fb_(?:action_\w+|source|ref)|ref_src|__twitter_impression)(?:=|$)/i,
  /^(?:mc_[ce]id|mkt_tok|_hs\w+|xtor|maca|ocid|cmpid)(?:=|$)/i,
  /^(?:ref|source|src|from|via)=(?:rss|feed|atom|facebook|fb|twitter|newsletter)(?![a-z\d])/i,
  /^rss(?:=1|=true)?$/i,
];

/** Whether a query's `name=value` pair only tells the portal where a reader came from. */
const isTracker = (pair: string): boolean => TRACKERS.some((tracker) => tracker.test(pair));

/** What a template prints for an empty field would pass for a relative link. */
const NO_ADDRESS = /^(?:null|undefined|false|none|n\/a|-|)$|^[#<]/i;
/** A template put the portal's origin before an address that already had one. */
const SPARE_ORIGIN = /^https?:\/\/[\w.-]+?\/?(?=https?:\/\/)/;

/** An absolute http(s) url that can be stored and opened, or null. */
export function resolveWebUrl(written: string | undefined, base: string | null): URL | null {
  // Parsing a host of foreign letters takes time that grows with the square of its length.
  if (!written || written.length > 2 * URL_MAX_LENGTH) return null;
  const address = withPlainAmpersands(written).trim().replace(SPARE_ORIGIN, '');
  if (NO_ADDRESS.test(address)) return null;
  const url = URL.parse(address) ?? parseRelative(address, base);
  if (url?.protocol !== 'https:' && url?.protocol !== 'http:') return null;
  // RTRS publishes http://host:443/…, which no server answers.
  if (url.port === '443') url.protocol = 'https:';
  if (url.username || url.password) url.username = url.password = '';
  return url.href.length <= URL_MAX_LENGTH ? url : null;
}

/** Inside CDATA and HTML attributes, `&` is still escaped, sometimes twice. */
function withPlainAmpersands(address: string): string {
  return address.includes('&') ? decodeXML(decodeXML(address)) : address;
}

/** "www.portal.ba/a" only lacks its scheme, and so does "portal.ba/a" on that portal. */
function parseRelative(address: string, base: string | null): URL | null {
  const baseUrl = URL.parse(base ?? '');
  const hasHost =
    address.startsWith('www.') || (baseUrl && address.startsWith(`${siteOf(baseUrl)}/`));
  return hasHost ? URL.parse(`https://${address}`) : URL.parse(address, baseUrl?.href);
}

/** The link to store: as the portal wrote it, so that it opens, less trackers and the fragment. */
export function storedLinkOf(url: URL): string {
  const query = ownParametersOf(url).join('&');
  return url.origin + url.pathname + (query && `?${query}`);
}

/** The `name=value` pairs that are not trackers, still encoded. */
export function ownParametersOf({ search }: URL): string[] {
  if (search === '') return [];
  const pairs = search.slice(1).split('&');
  return pairs.filter((pair) => pair !== '' && !isTracker(pair));
}
