import { siteOf, type Article } from '@vrelo/core';
import { intersection } from 'es-toolkit';
import { fingerprintOf } from '../db/fingerprint';
import type { StatedTime } from './time/publicationTimes';
import { articleIdOf } from './url/articleId';
import { resolveWebUrl } from './url/webUrl';

/** A post's number, a UUID, a hash or a slug, which a portal never gives to a second article. */
const SERIAL = /[?&]p=\d|\d{5}|(?=[a-f]{0,7}\d)[\da-f]{8}|-\w{1,30}-\w{1,30}-/i;
const ALIKE_SHARE = 0.7;

interface Identifiable {
  sourceId: string;
  link: URL;
  title: string;
  summary: string;
  /** Empty if the feed gives none, repeats the link or misuses it. */
  guid: string;
  stated: StatedTime | null;
}

/** Stored articles and tombstones depend on this not changing. */
const aliasOf = (...parts: (string | number)[]) => fingerprintOf(parts.join('\n'));
const pathOf = ({ pathname, search }: URL) => pathname + search;

/** What still identifies an article after its link has changed. */
export function aliasesOf(item: Identifiable): string[] {
  const { sourceId, link, title, summary, stated } = item;
  const aliases = [aliasOf(sourceId, title, stated?.hasClock ? stated.time : pathOf(link))];
  // A portal can use one headline twice in a day.
  if (stated?.hasClock === false && summary) {
    aliases.push(aliasOf(sourceId, title, stated.time, summary));
  }
  return item.guid ? [...guidAliasesOf(item), ...aliases] : aliases;
}

function guidAliasesOf({ sourceId, link, guid, stated }: Identifiable): string[] {
  // Any other guid may be a section's name, or come round again.
  if (!SERIAL.test(guid)) return stated ? [aliasOf(sourceId, guid, stated.time)] : [];
  // A guid that was the article's first link gives the id that it was stored under.
  const url = guid.includes('?p=') ? null : resolveWebUrl(guid, null);
  const wasLink = url && !url.hash && siteOf(url) === siteOf(link);
  return [aliasOf(sourceId, guid), ...(wasLink ? [articleIdOf(url)] : [])];
}

/** For an article of release 1.0, whose time is the stated one unless it is when it was first seen. */
export function aliasesOfStored({
  sourceId,
  title,
  url,
  publishedAt,
  ingestedAt,
}: Article): string[] {
  const marks = publishedAt === ingestedAt ? [publishedAt, pathOf(new URL(url))] : [publishedAt];
  return marks.map((mark) => aliasOf(sourceId, title, mark));
}

type Listed = Record<'guid' | 'title' | 'description', string>;

/** The guids that only count a feed's items, or that different articles of it share. */
export function misusedGuidsIn(items: readonly Listed[]): Set<string> {
  const misused = new Set<string>();
  const sharers = new Map<string, Listed[]>();
  for (const item of items) {
    const { guid, title } = item;
    const [first, second] = sharers.get(guid) ?? [];
    if (Number(guid) <= items.length) misused.add(guid);
    else if (!first) sharers.set(guid, [item]);
    else if (title === first.title || title === second?.title) continue;
    else if (!second && isCorrection(first, item)) sharers.set(guid, [first, item]);
    else misused.add(guid);
  }
  return misused;
}

/** A corrected post keeps its description, or most words of its title. */
function isCorrection(one: Listed, other: Listed): boolean {
  const { description, guid } = one;
  if (description && description === other.description && SERIAL.test(guid)) return true;
  const [a, b] = [one.title.toLowerCase().split(' '), other.title.toLowerCase().split(' ')];
  return intersection(a, b).length >= ALIKE_SHARE * Math.min(a.length, b.length);
}
