import {
  frontPageSchema,
  sourceSetupSchema,
  type CatalogueEntry,
  type Source,
  type SourceSetup,
} from '@vrelo/core';
import { refs } from '../db/refs';
import { portalIconOf } from '../feeds/logo';
import { siteOf } from '../feeds/url/webUrl';
import { writeNews, type NewsEdit } from '../news/writeNews';
import { foldText } from '../text/fold';

export type SourceWithSetup = Source & SourceSetup;

export async function readEnabledSources(): Promise<SourceWithSetup[]> {
  // The front page lists them all, for the price of one read.
  const [page, setups] = await Promise.all([refs.frontPage.get(), refs.sourceSetups.get()]);
  const sources = page.exists ? frontPageSchema.parse(page.data()).sources : [];
  return sources.map((source) => ({
    ...source,
    ...sourceSetupSchema.parse(setups.docs.find(({ id }) => id === source.id)?.data()),
  }));
}

export async function setSourceEnabled(id: string, enabled: boolean, now: number): Promise<void> {
  await writeNews(now, ({ sources }) => sources.update(id, { enabled }));
}

/** Adds the sources that are missing, leaves the rest as editors have them, and counts the added. */
export function loadCatalogue(entries: readonly CatalogueEntry[], now: number): Promise<number> {
  return writeNews(now, async (edit) => {
    const { sources } = edit;
    const stored = await sources.all();
    const clashOf = await clashFinder(edit, stored);
    const missing = entries.filter(
      (entry) => !stored.some(({ id }) => id === entry.id) && !clashOf(entry),
    );
    for (const { id, name, homeUrl, ...setup } of missing) {
      sources.put({ id, name, homeUrl, logoUrl: portalIconOf(homeUrl), enabled: true }, setup);
    }
    return missing.length;
  });
}

/**
 * Tells whether a source would repeat one of `others`. An article belongs to the first source that
 * lists it, so a feed's second source would get none.
 */
export async function clashFinder({ sources }: NewsEdit, others: readonly Source[]) {
  const setups = await sources.setupsOf(others.map(({ id }) => id));
  const feedKeys = new Set(setups.flatMap(({ feeds }) => feeds.map(({ url }) => feedKeyOf(url))));
  return ({ name, feeds }: Pick<CatalogueEntry, 'name' | 'feeds'>) => {
    if (others.some((other) => foldText(other.name) === foldText(name))) return 'nameInUse';
    return feeds.some(({ url }) => feedKeys.has(feedKeyOf(url))) ? 'feedInUse' : null;
  };
}

function feedKeyOf(address: string): string {
  const url = new URL(address);
  return siteOf(url) + url.pathname.replace(/\/$/, '') + url.search;
}
