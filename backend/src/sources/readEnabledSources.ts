import { frontPageSchema, sourceSetupSchema, type Source, type SourceSetup } from '@vrelo/core';
import { refs } from '../db/refs';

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
