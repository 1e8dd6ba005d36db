import { siteOf } from '@vrelo/core';
import { resolveWebUrl } from '../url/webUrl';
import { childNamed, childrenNamed, contentOf, type XmlElement } from './xmlTree';

/** Words would pass for a relative link. */
const NO_LINK = /^[^\s/?]+\s[^/?]*$/;

/** What a feed's links are relative to: its own address, unless another host serves it. */
export function feedBaseOf(channel: XmlElement, documentUrl: string): string | null {
  const self = childrenNamed(channel, 'link').find((link) => link.attributes.rel === 'self');
  const fetchedFrom = /^https?:/i.test(documentUrl) ? documentUrl : self?.attributes.href;
  const feed = resolveWebUrl(fetchedFrom, null);
  const home = pageLinkOf(channel, feed?.href ?? null);
  const isServedElsewhere = home && (!feed || siteOf(feed) !== siteOf(home));
  return (isServedElsewhere ? home : feed)?.href ?? null;
}

/** The `xml:base` in force inside an element, or null where there is none. */
export function xmlBaseOf(
  element: XmlElement,
  outerBase: string | null,
  feedBase: string | null,
): string | null {
  return resolveWebUrl(element.attributes['xml:base'], outerBase ?? feedBase)?.href ?? outerBase;
}

export function itemUrlOf(item: XmlElement, base: string | null): URL | null {
  return (
    resolveWebUrl(contentOf(childNamed(item, 'feedburner:origlink')), null) ??
    pageLinkOf(item, base) ??
    permalinkOf(item, base) ??
    resolveWebUrl(rdfAboutOf(item), null)
  );
}

function pageLinkOf(parent: XmlElement, base: string | null): URL | null {
  for (const link of childrenNamed(parent, 'link')) {
    const { rel = 'alternate', type = 'html', href = contentOf(link) } = link.attributes;
    if (rel !== 'alternate' || !type.includes('html') || NO_LINK.test(href)) continue;
    const url = resolveWebUrl(href, xmlBaseOf(link, base, null));
    if (url) return url;
  }
  return null;
}

/** An id such as "4711" is no relative link, unless the feed says that it is one. */
function permalinkOf(item: XmlElement, base: string | null): URL | null {
  const [id] = childrenNamed(item, 'guid', 'id');
  const claim = id?.attributes.ispermalink?.toLowerCase();
  if (claim === 'false') return null;
  const address = contentOf(id);
  return resolveWebUrl(address, claim === 'true' || address.startsWith('/') ? base : null);
}

function rdfAboutOf({ attributes }: XmlElement): string | undefined {
  return Object.entries(attributes).find(([name]) => name.endsWith(':about'))?.[1];
}
