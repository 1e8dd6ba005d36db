import { FeedError } from '../../http/FeedError';
import { resolveWebUrl } from '../url/webUrl';
import type { FeedItem, ParsedFeed } from './feedModel';
import { childNamed, childrenNamed, contentOf, type XmlElement } from './xmlTree';

const MEDIA = [
  { path: ['image:image', 'image:loc'], type: 'image' },
  { path: ['video:video', 'video:thumbnail_loc'], type: 'image' },
  { path: ['video:video', 'video:content_loc'], type: 'video/mp4' },
];

/** Reads a news sitemap. A plain sitemap has no headlines, so it is no feed. */
export function parseSitemap(root: XmlElement, sitemapUrl: string): ParsedFeed {
  const entries = childrenNamed(root, 'url');
  const news = entries.filter((entry) => childNamed(entry, 'news:news'));
  const isQuiet = entries.length === 0 && 'xmlns:news' in root.attributes;
  if (news.length === 0 && !isQuiet) throw new FeedError('notFeed');
  return { items: news.map((entry) => itemOf(entry, sitemapUrl)), logoUrl: null, isPaged: false };
}

function itemOf(entry: XmlElement, sitemapUrl: string): FeedItem {
  const textAt = (...path: string[]) =>
    contentOf(path.reduce<XmlElement | undefined>(childNamed, entry));
  return {
    url: resolveWebUrl(textAt('loc'), sitemapUrl),
    guid: '',
    titleHtml: textAt('news:news', 'news:title'),
    bodies: [],
    dates: [textAt('news:news', 'news:publication_date'), textAt('lastmod')],
    tags: textAt('news:news', 'news:keywords').split(','),
    attachments: MEDIA.map(({ path, type }) => ({
      address: textAt(...path),
      type,
      width: null,
      height: null,
    })),
    base: null,
  };
}
