import { escapeUTF8 as escape } from 'entities';

export interface FeedChannel {
  title: string;
  homeUrl: string;
  logoUrl?: string;
}

export interface FeedEntry {
  title: string;
  url: string;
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

function rssItem({ title, url, publishedAt, description, tags = [], extras = [] }: FeedEntry) {
  return [
    '<item>',
    element('title', title),
    element('link', url),
    element('guid', url),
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
