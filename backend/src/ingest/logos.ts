import { siteOf } from '@vrelo/core';
import type { NewsEdit } from '../news/writeNews';
import { findPortalIcon } from '../feeds/logo';
import type { SourceWithSetup } from '../sources/storedSources';
import type { SourceMemory } from './sourceMemory';

/** A feed's image, else the portal's icon, which is looked for once. */
export async function findLogo(homeUrl: string, memory: SourceMemory): Promise<string | null> {
  const known = memory.feeds.find(({ logoUrl }) => logoUrl)?.logoUrl ?? memory.logoUrl;
  // Ingestion asks nothing of a site that has not served it a feed.
  const hasAnswered = memory.feeds.some(
    ({ url }) => siteOf(new URL(url)) === siteOf(new URL(homeUrl)),
  );
  return known ?? (hasAnswered ? findPortalIcon(homeUrl) : null);
}

/** Gives a source its newly found logo, unless an editor has chosen one. */
export async function adoptLogo(
  { sources }: NewsEdit,
  source: SourceWithSetup,
  { logoUrl }: SourceMemory,
): Promise<void> {
  if (source.hasChosenLogo || logoUrl === null || logoUrl === source.logoUrl) return;
  // An editor may have chosen one while the feeds were being read.
  const [setup] = await sources.setupsOf([source.id]);
  if (!setup?.hasChosenLogo) await sources.update(source.id, { logoUrl });
}
