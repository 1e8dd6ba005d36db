/** Editions of one site: for phones, and in either alphabet. A final dot is the same host too. */
const HOST_VARIATION = /^(?:(?:www\d?|m|mobile|amp|lat|cir)\.)+(?=.+\..)|\.$/g;

/** The host without `www.` and its like. */
export function siteOf({ hostname }: URL): string {
  return hostname.replace(HOST_VARIATION, '');
}

export function isWithinSite(host: string, site: string): boolean {
  return host === site || host.endsWith(`.${site}`);
}

/** Either may be on a subdomain of the other, as `rss.portal.ba` is. */
export function isSameSite(one: string, other: string): boolean {
  const [a, b] = [siteOf(new URL(one)), siteOf(new URL(other))];
  return isWithinSite(a, b) || isWithinSite(b, a);
}

/** 2 for an address under the home page, 1 for one elsewhere on its site, else 0. */
export function closenessOf(url: string, homeUrl: string): number {
  if (!isSameSite(url, homeUrl)) return 0;
  const folderOf = (address: string) => new URL(address).pathname.replace(/\/?$/, '/');
  const isOnHost = isWithinSite(siteOf(new URL(url)), siteOf(new URL(homeUrl)));
  return isOnHost && folderOf(url).startsWith(folderOf(homeUrl)) ? 2 : 1;
}

/** The source that an address belongs to, if that is not the one at `homeUrl`. */
export function otherOwnerOf<Portal extends { homeUrl: string }>(
  url: string,
  homeUrl: string,
  sources: readonly Portal[],
): Portal | undefined {
  const own = closenessOf(url, homeUrl);
  const ownerAt = (closeness: number) =>
    closeness > own ? sources.find((it) => closenessOf(url, it.homeUrl) === closeness) : undefined;
  return ownerAt(2) ?? ownerAt(1);
}
