import type { CatalogueEntry } from '@vrelo/core';
import { writeArchive } from '../archive/writeArchive';
import { portalIconOf } from '../feeds/logo';

/** Adds the sources that are missing, leaves the rest as editors have them, and counts the added. */
export async function loadCatalogue(
  entries: readonly CatalogueEntry[],
  now: number,
): Promise<number> {
  const { result } = await writeArchive(now, async ({ sources }) => {
    const stored = await sources.find(entries.map(({ id }) => id));
    const missing = entries.filter((entry) => !stored.some(({ id }) => id === entry.id));
    for (const { id, name, homeUrl, ...setup } of missing) {
      sources.put({ id, name, homeUrl, logoUrl: portalIconOf(homeUrl), enabled: true }, setup);
    }
    return missing.length;
  });
  return result;
}
