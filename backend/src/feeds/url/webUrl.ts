import { URL_MAX_LENGTH } from '@vrelo/core';
import { decodeXML } from 'entities/decode';

const TRACKER =
  /^(?:(?:utm|mtm|pk|at|ns|mc|hsa)_\w+|wt[_.]\w+|(?:fb|g|d|y|tt|tw)clid|msclkid|[gw]braid|igshid|_ga|_gl|_hs\w+|mibextid|xtor|maca|ocid|cmpid|ref_src)(?:=|$)|^(?:ref|source|src|from|via)=(?:rss|feed|atom|facebook|fb|twitter|newsletter)(?![a-z\d])|^rss(?:=1|=true)?$/i;

/** Editions of one site: for phones, and in either alphabet. */
const EDITION_PREFIX = /^(?:(?:www\d?|m|mobile|amp|lat|cir)\.)+(?=.+\.)/;

/** An absolute http(s) url that can be stored and opened, or null. */
export function resolveWebUrl(written: string | undefined, base: string | null): URL | null {
  if (!written) return null;
  // Inside CDATA and HTML attributes, `&` is still escaped.
  const address = decodeXML(written).trim();
  if (address === '' || /^[#<]/.test(address)) return null;
  const url = URL.parse(address.replace(/^www\./, 'https://$&'), base ?? undefined);
  if (url?.protocol !== 'https:' && url?.protocol !== 'http:') return null;
  // RTRS publishes http://host:443/…, which no server answers.
  if (url.port === '443') url.protocol = 'https:';
  if (url.username || url.password) url.username = url.password = '';
  return url.href.length <= URL_MAX_LENGTH ? url : null;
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
  return pairs.filter((pair) => pair !== '' && !TRACKER.test(pair));
}

/** The host without `www.` and its like. */
export function siteOf(url: URL): string {
  return url.hostname.replace(EDITION_PREFIX, '');
}

export function isWithinSite(host: string, site: string): boolean {
  return host === site || host.endsWith(`.${site}`);
}
