import { resolveWebUrl } from '../url/webUrl';
import { addressOf, attachmentsOf } from './attachments';
import { checkEncoding, decodeFeed } from './decode';
import type { FeedDocument, FeedItem, ParsedFeed } from './feedModel';
import { feedBaseOf, itemUrlOf, xmlBaseOf } from './links';
import { parseSitemap } from './sitemap';
import {
  childNamed,
  childrenNamed,
  contentOf,
  isItem,
  parseFeedXml,
  type XmlElement,
} from './xmlTree';

// Where the formats keep each field, the best place first.
const TITLES = ['title', 'dc:title', 'media:title'];
const BODIES = [
  'description',
  'summary',
  'dc:description',
  'content:encoded',
  'content',
  'media:description',
];
const DATES = [
  'pubdate',
  'published',
  'dc:date',
  'issued',
  'dcterms:issued',
  'dcterms:created',
  'updated',
  'modified',
  'dcterms:modified',
];
const TAGS = ['category', 'dc:subject'];
const LOGOS = ['image', 'logo', 'icon', 'webfeeds:icon', 'itunes:image'];

/** Throws a `FeedError` when the document is not a whole feed. */
export function parseFeed(document: FeedDocument): ParsedFeed {
  const root = parseFeedXml(decodeFeed(document));
  const parse = root.name === 'urlset' ? parseSitemap : parseChannel;
  const feed = parse(root, document.url);
  checkEncoding(feed.items, document);
  return feed;
}

function parseChannel(root: XmlElement, url: string): ParsedFeed {
  const channel = childNamed(root, 'channel') ?? root;
  // RSS 1.0 keeps its image beside the channel.
  const holders = [...new Set([channel, root])];
  const feedBase = feedBaseOf(channel, url);
  const base = holders.reduceRight<string | null>(
    (outer, holder) => xmlBaseOf(holder, outer, feedBase),
    null,
  );
  const logos = holders
    .flatMap((holder) => childrenNamed(holder, ...LOGOS))
    .map((logo) => resolveWebUrl(addressOf(logo), base ?? feedBase));
  const items = itemsIn(root).map((item) => parseItem(item, base, feedBase));
  return {
    items,
    logoUrl: logos.find((logo) => logo !== null)?.href ?? null,
    // Many portals hide their generator, but not the form of its guids.
    isPaged:
      /wordpress/i.test(contentOf(childNamed(channel, 'generator'))) ||
      /\/\?p=\d/.test(items[0]?.guid ?? ''),
  };
}

/** At any depth, since an element that lacks its end tag holds the items that follow it. */
function itemsIn(holder: XmlElement, found: XmlElement[] = []): XmlElement[] {
  for (const child of holder.children) {
    if (isItem(child.name)) found.push(child);
    itemsIn(child, found);
  }
  return found;
}

function parseItem(item: XmlElement, outerBase: string | null, feedBase: string | null): FeedItem {
  const base = xmlBaseOf(item, outerBase, feedBase);
  const mediaGroup = childNamed(item, 'media:group');
  const bodies = childrenNamed(item, ...BODIES);
  if (mediaGroup) bodies.push(...childrenNamed(mediaGroup, 'media:description').slice(0, 1));
  return {
    url: itemUrlOf(item, base ?? feedBase),
    guid: contentOf(childNamed(item, 'guid') ?? childNamed(item, 'id')),
    titleHtml: titleHtmlOf(item),
    bodies: bodies.map((body) => ({
      html: contentOf(body),
      base: xmlBaseOf(body, base, feedBase),
    })),
    dates: childrenNamed(item, ...DATES).map(contentOf),
    tags: childrenNamed(item, ...TAGS).map(
      (tag) => tag.attributes.label ?? tag.attributes.term ?? contentOf(tag),
    ),
    attachments: attachmentsOf(item),
    base,
  };
}

function titleHtmlOf(item: XmlElement): string {
  const title = childrenNamed(item, ...TITLES).find((element) => contentOf(element) !== '');
  const isPlainText = title?.attributes.type === 'text';
  return isPlainText ? contentOf(title).replaceAll('<', '&lt;') : contentOf(title);
}
