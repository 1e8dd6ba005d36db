import { escapeUTF8 as escape } from 'entities';

export interface FeedChannel {
  title: string;
  homeUrl: string;
  logoUrl?: string;
}

export interface FeedEntry {
  title: string;
  url: string;
  guid?: string;
  publishedAt: number;
  /** HTML, as in a real feed: escape plain text first. */
  description: string;
  tags?: readonly string[];
  /** Further elements, already XML, such as an enclosure. */
  extras?: readonly string[];
}

const PROLOG = '<?xml version="1.0" encoding="UTF-8"?>';

const element = (name: string, text: string) => `<${name}>${escape(text)}</${name}>`;
const isoTime = (time: number) => new Date(time).toISOString();

export function rssXml(channel: FeedChannel, entries: readonly FeedEntry[]): string {
  const identity = element('title', channel.title) + element('link', channel.homeUrl);
  return [
    PROLOG,
    '<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"><channel>',
    identity + element('description', channel.title),
    channel.logoUrl ? `<image>${element('url', channel.logoUrl)}${identity}</image>` : '',
    ...entries.map(rssItem),
    '</channel></rss>',
  ].join('\n');
}

function rssItem(entry: FeedEntry) {
  const { title, url, guid = url, publishedAt, description, tags = [], extras = [] } = entry;
  return [
    '<item>',
    element('title', title),
    element('link', url),
    element('guid', guid),
    element('pubDate', new Date(publishedAt).toUTCString()),
    element('description', description),
    ...tags.map((tag) => element('category', tag)),
    ...extras,
    '</item>',
  ].join('');
}

/** `entries` come newest first. */
export function atomXml(channel: FeedChannel, entries: readonly FeedEntry[]): string {
  return [
    PROLOG,
    '<feed xmlns="http://www.w3.org/2005/Atom">',
    element('title', channel.title),
    element('id', channel.homeUrl),
    `<link href="${escape(channel.homeUrl)}"/>`,
    `<author>${element('name', channel.title)}</author>`,
    element('updated', isoTime(entries[0]?.publishedAt ?? 0)),
    channel.logoUrl ? element('icon', channel.logoUrl) : '',
    ...entries.map(atomEntry),
    '</feed>',
  ].join('\n');
}

function atomEntry({ title, url, publishedAt, description, tags = [], extras = [] }: FeedEntry) {
  return [
    '<entry>',
    element('title', title),
    `<link rel="alternate" href="${escape(url)}"/>`,
    element('id', url),
    element('published', isoTime(publishedAt)),
    element('updated', isoTime(publishedAt)),
    `<summary type="html">${escape(description)}</summary>`,
    ...tags.map((tag) => `<category term="${escape(tag)}"/>`),
    ...extras,
    '</entry>',
  ].join('');
}

/** A news sitemap, which has no place for descriptions. */
export function sitemapXml(channel: FeedChannel, entries: readonly FeedEntry[]): string {
  const publication = element('news:name', channel.title) + element('news:language', 'bs');
  const urlOf = ({ url, title, publishedAt }: FeedEntry) =>
    [
      `<url>${element('loc', url)}<news:news><news:publication>${publication}</news:publication>`,
      element('news:publication_date', isoTime(publishedAt)),
      element('news:title', title),
      '</news:news></url>',
    ].join('');
  return [
    PROLOG,
    '<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9"',
    'xmlns:news="http://www.google.com/schemas/sitemap-news/0.9">',
    ...entries.map(urlOf),
    '</urlset>',
  ].join('\n');
}
