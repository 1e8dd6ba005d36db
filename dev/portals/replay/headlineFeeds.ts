import { DAY } from '@vrelo/core';
import { escapeUTF8 as escape } from 'entities';
import { rssXml, type FeedChannel } from '../feedXml';
import type { Headline } from './headlines';

/** Moves headlines, given oldest first, so that their first day, or all of a shorter span, ends at `now`. */
export function moveToPresent(headlines: readonly Headline[], now: number): Headline[] {
  const first = headlines[0]?.publishedAt ?? now;
  const last = headlines.at(-1)?.publishedAt ?? now;
  const shift = now - Math.min(first + DAY, last);
  return headlines.map((headline) => ({ ...headline, publishedAt: headline.publishedAt + shift }));
}

export interface PortalHeadlines {
  id: string;
  homeUrl: string;
  headlines: Headline[];
}

export function groupByPortal(headlines: readonly Headline[]): PortalHeadlines[] {
  const portals = new Map<string, PortalHeadlines>();
  for (const headline of headlines) {
    const id = headline.portal;
    const portal = portals.get(id) ?? { id, homeUrl: new URL(headline.url).origin, headlines: [] };
    portal.headlines.push(headline);
    portals.set(id, portal);
  }
  return [...portals.values()];
}

/** An RSS feed of headlines, given oldest first, with their original links. */
export function headlinesXml(channel: FeedChannel, headlines: readonly Headline[]): string {
  const entries = headlines.map((headline) => ({
    ...headline,
    description: escape(headline.summary),
  }));
  return rssXml(channel, entries.reverse());
}
