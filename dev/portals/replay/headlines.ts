import { idSchema } from '@vrelo/core';
import { escapeUTF8 as escape } from 'entities';
import * as z from 'zod';
import { readJsonLines } from '../../../backend/scripts/jsonLines';
import { rssXml, type FeedChannel } from '../feedXml';

const headlineSchema = z.object({
  /** The portal's domain, which serves as the source's id and name. */
  portal: idSchema.max(60),
  url: z.url({ protocol: /^https?$/ }),
  title: z.string(),
  summary: z
    .string()
    .nullish()
    .transform((summary) => summary ?? ''),
  publishedAt: z.iso.datetime({ offset: true }).transform((time) => Date.parse(time)),
});
export type Headline = z.infer<typeof headlineSchema>;

/** Reads a .jsonl or .jsonl.gz file, oldest first. A bad file throws a message of one line. */
export async function readHeadlines(file: string): Promise<Headline[]> {
  const headlines = await readJsonLines(file, headlineSchema);
  return headlines.sort((a, b) => a.publishedAt - b.publishedAt);
}

/** Moves headlines, given oldest first, so that their first `span`, or all of them, ends at `now`. */
export function moveToPresent(
  headlines: readonly Headline[],
  span: number,
  now: number,
): Headline[] {
  const first = headlines[0]?.publishedAt ?? now;
  const last = headlines.at(-1)?.publishedAt ?? now;
  const shift = now - Math.min(first + span, last);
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
