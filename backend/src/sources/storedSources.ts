import {
  siteOf,
  sourceSchema,
  sourceSetupSchema,
  type CatalogueEntry,
  type Source,
  type SourceSetup,
} from '@vrelo/core';
import { union } from 'es-toolkit';
import type { DocumentReference, QuerySnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';
import { noteBadDocument, parseDocument } from '../db/badDocuments';
import { refs } from '../db/refs';
import { portalIconOf } from '../feeds/logo';
import { writeNews, type NewsEdit } from '../news/writeNews';
import { foldText } from '../text/fold';

const MISSING = 'Missing, so this source is not read';

/** Every feed's links are compared with every source's home page. */
const readableSourceSchema = sourceSchema.extend({
  homeUrl: sourceSchema.shape.homeUrl.pipe(z.url()),
});

export type SourceWithSetup = Source & SourceSetup;

/** Enabled or not. A source that lacks one of its two documents is named in the console instead. */
export async function readSources(): Promise<SourceWithSetup[]> {
  const [sources, setups] = await Promise.all([refs.sources.get(), refs.sourceSetups.get()]);
  const idsIn = ({ docs }: QuerySnapshot) => docs.map(({ id }) => id);
  const whole = [];
  for (const id of union(idsIn(sources), idsIn(setups))) {
    const storedSource = await documentIn(sources, refs.sources.doc(id));
    const storedSetup = await documentIn(setups, refs.sourceSetups.doc(id));
    if (!storedSource.exists) await noteBadDocument(storedSource, MISSING, storedSetup.ref);
    if (!storedSetup.exists) await noteBadDocument(storedSetup, MISSING, storedSource.ref);
    const source = await parseDocument(storedSource, readableSourceSchema);
    const setup = await parseDocument(storedSetup, sourceSetupSchema);
    if (source && setup) whole.push({ ...source, ...setup });
  }
  return whole;
}

/** Reads one that the answer lacks, since a source may have been added between the two queries. */
async function documentIn({ docs }: QuerySnapshot, ref: DocumentReference) {
  return docs.find(({ id }) => id === ref.id) ?? (await ref.get());
}

export async function setSourceEnabled(id: string, enabled: boolean, now: number): Promise<void> {
  await writeNews(now, ({ sources }) => sources.update(id, { enabled }));
}

/** Adds and counts the missing sources. The rest only gain a city, if they have none. */
export function loadCatalogue(entries: readonly CatalogueEntry[], now: number): Promise<number> {
  return writeNews(now, async (edit) => {
    const { sources } = edit;
    const stored = await sources.all();
    const clashOf = await clashFinder(edit, stored);
    const missing = entries.filter(
      (entry) => !stored.some(({ id }) => id === entry.id) && !clashOf(entry),
    );
    for (const { id, name, city = null, homeUrl, ...setup } of missing) {
      sources.put(
        { id, name, city, homeUrl, logoUrl: portalIconOf(homeUrl), enabled: true },
        sourceSetupSchema.parse(setup),
      );
    }
    for (const source of stored) {
      const city = entries.find(({ id }) => id === source.id)?.city;
      if (city && source.city === null) sources.put({ ...source, city });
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
