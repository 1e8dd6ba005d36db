import type { CatalogueEntry } from '@vrelo/core';

export const LOCAL_EDITOR = 'urednik@vrelo.test';

/** What an operator does after deploying. The backend loads late: it must find the emulators. */
export async function seed(catalogue: CatalogueEntry[]): Promise<void> {
  const { loadCatalogue } = await import('../../backend/src/sources/storedSources');
  const { grantEditor } = await import('../../backend/src/editorial/roles');
  await loadCatalogue(catalogue, Date.now());
  await grantEditor(LOCAL_EDITOR, Date.now());
}
