import { PATHS, sourceSchema, type Source } from '@vrelo/core';
import { readPage, type Cursor } from './documents';

async function readSourcesAfter(cursor: Cursor | null): Promise<Source[]> {
  const { rows, next } = await readPage(PATHS.sources, sourceSchema, cursor);
  return next ? [...rows, ...(await readSourcesAfter(next))] : rows;
}

/** Enabled or not, by name. */
export async function readAllSources(): Promise<Source[]> {
  return (await readSourcesAfter(null)).sort((a, b) => a.name.localeCompare(b.name, 'bs'));
}
