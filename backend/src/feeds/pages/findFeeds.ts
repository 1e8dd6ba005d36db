import { SECOND, type FoundFeed } from '@vrelo/core';
import { maxBy, orderBy, partition, uniq, uniqBy } from 'es-toolkit';
import pMap from 'p-map';
import { download } from '../../http/download';
import { FeedError, ignoreFault } from '../../http/FeedError';
import { parseFeed } from '../parse/parseFeed';
import { normaliseFeed } from '../readFeed';
import { resolveWebUrl } from '../url/webUrl';
import { readHead } from './head';
import { readRobots } from './robots';

const USUAL_PATHS = [
  ...['feed/', 'rss', 'rss.xml', 'feed.xml', 'atom.xml'],
  ...[
    'news-sitemap.xml',
    'sitemap-news.xml',
    'sitemap_news.xml',
    'sitemap.xml',
    'sitemap_index.xml',
  ],
];
const FEED_TYPE = /(?:rss|atom|rdf)\+xml/i;
const COMMENTS = /comments|komentar/i;
const NEWS = /news|v(?:ij)?esti|latest/i;
const INDEXED_SITEMAP = /<sitemap>\s*<loc>(?:<!\[CDATA\[)?([^<\]]+)/g;

/** Of a page's link tags, and of the sitemaps that a robots.txt or an index lists. */
const TRIED_OF_EACH = 6;
const CONNECTIONS = 4;
const REQUEST_DEADLINE = 8 * SECOND;
/** No request starts later than this. */
const SEARCH_DEADLINE = 30 * SECOND;

/** The feeds and news sitemaps of a portal that list articles now, the most current first. */
export async function findFeeds(homeUrl: string, now: number): Promise<FoundFeed[]> {
  const stopAt = performance.now() + SEARCH_DEADLINE;
  const head = await readHead(homeUrl, { deadline: REQUEST_DEADLINE }).catch(ignoreFault);
  const { origin, pathname, href } = new URL(head?.url ?? homeUrl);
  const robots = await readRobots(origin, REQUEST_DEADLINE).catch(ignoreFault);
  const resolved = (addresses: readonly (string | undefined)[], base = href) =>
    addresses.flatMap((address) => resolveWebUrl(address, base)?.href ?? []);

  const linked = (head?.links ?? [])
    .filter(({ type = '', href = '' }) => FEED_TYPE.test(type) && !COMMENTS.test(href))
    .map((link) => link.href);
  const usual = [pathname.replace(/\/?$/, '/'), '/']
    .flatMap((folder) => resolved(USUAL_PATHS, origin + folder))
    .filter((url) => robots?.allows(url) ?? true);
  const candidates = uniq([
    ...resolved(linked).slice(0, TRIED_OF_EACH),
    ...likeliestSitemaps(resolved(robots?.sitemaps ?? [])),
    ...usual,
  ]);

  const tryAll = async (urls: readonly string[]) => {
    const inTime = (url: string) =>
      performance.now() < stopAt ? tryAddress(url, now).catch(ignoreFault) : null;
    return (await pMap(urls, inTime, { concurrency: CONNECTIONS })).filter((it) => it !== null);
  };
  const direct = await tryAll(candidates);
  const indexed = uniq(resolved(direct.flatMap(({ sitemaps }) => sitemaps ?? [])));
  const indirect = await tryAll(
    likeliestSitemaps(indexed.filter((url) => !candidates.includes(url))),
  );

  const working = [...direct, ...indirect].flatMap(({ feed }) => feed ?? []);
  // A portal often serves one feed at several addresses.
  const distinct = uniqBy(working, ({ content }) => content).map(({ content, ...feed }) => feed);
  return orderBy(distinct, ['newestItemAt', 'hasSummaries'], ['desc', 'desc']);
}

function likeliestSitemaps(urls: readonly string[]): string[] {
  return partition(urls, (url) => NEWS.test(new URL(url).pathname))
    .flat()
    .slice(0, TRIED_OF_EACH);
}

interface Finding {
  feed?: FoundFeed & { content: string };
  /** What it lists, if it is an index of sitemaps. */
  sitemaps?: (string | undefined)[];
}

async function tryAddress(address: string, now: number): Promise<Finding> {
  const document = await download(address, { deadline: REQUEST_DEADLINE });
  if (document.bytes.includes('<sitemapindex')) {
    const entries = document.bytes.toString().matchAll(INDEXED_SITEMAP);
    return { sitemaps: Array.from(entries, ([, url]) => url) };
  }
  const { items } = normaliseFeed(parseFeed(document), 'found', now);
  const newest = maxBy(items, ({ publishedAt }) => publishedAt);
  if (!newest) throw new FeedError('empty');
  const hasSummaries = items.some(({ summary }) => summary !== '');
  return {
    feed: {
      url: document.url,
      itemCount: items.length,
      newestItemAt: newest.publishedAt,
      hasSummaries,
      content: [hasSummaries, ...items.map(({ id }) => id)].join(),
    },
  };
}
