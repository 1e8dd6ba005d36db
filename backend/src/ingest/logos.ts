import type { ArchiveEdit } from '../archive/writeArchive';
import { findPortalIcon, portalIconOf } from '../feeds/logo';
import type { SourceMemory } from './sourceMemory';

const siteOf = (url: string) => new URL(url).hostname.replace(/^www\./, '');

/** A feed's image, else the portal's icon, which is looked for once. */
export async function findLogo(homeUrl: string, memory: SourceMemory): Promise<string | null> {
  const known = memory.feeds.find(({ logoUrl }) => logoUrl)?.logoUrl ?? memory.logoUrl;
  // Ingestion asks nothing of a site that has not served it a feed.
  const hasAnswered = memory.feeds.some(({ url }) => siteOf(url) === siteOf(homeUrl));
  return known ?? (hasAnswered ? findPortalIcon(homeUrl) : null);
}

/** Gives a source its newly found logo, unless an editor has chosen another. */
export async function adoptLogo(
  { sources }: ArchiveEdit,
  { sourceId, before, after }: { sourceId: string; before: SourceMemory; after: SourceMemory },
): Promise<void> {
  if (after.logoUrl === null || after.logoUrl === before.logoUrl) return;
  const [source] = await sources.find([sourceId]);
  if (source && [before.logoUrl, portalIconOf(source.homeUrl)].includes(source.logoUrl)) {
    sources.put({ ...source, logoUrl: after.logoUrl });
  }
}
