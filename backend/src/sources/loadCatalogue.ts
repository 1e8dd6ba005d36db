import type { CatalogueEntry } from '@vrelo/core';
import { writeNews } from '../news/writeNews';
import { portalIconOf } from '../feeds/logo';
import { clashFinder } from './clashes';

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
