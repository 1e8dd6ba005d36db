import { randomUUID } from 'node:crypto';
import {
  detailsOf,
  FEEDS_PER_SOURCE,
  SOURCE_LIMIT,
  type Source,
  type SourceChange,
  type SourceDetails,
} from '@vrelo/core';
import { isEqual, union } from 'es-toolkit';
import { portalIconOf } from '../feeds/logo';
import { recheckSource } from '../ingest/pollSource';
import { deleteMemory, readMemories } from '../ingest/sourceMemory';
import { MissingError } from '../news/stored';
import { writeNews, type NewsEdit } from '../news/writeNews';
import { reclaimArticles } from '../sources/credit';
import { clashFinder, readSources, setSourceEnabled } from '../sources/storedSources';
import { Refusal } from '../triggers/Refusal';

export async function applySourceChange(change: SourceChange, now: number) {
  if (change.action === 'add') return { sourceId: await addSource(change.details, now) };
  if (change.action === 'edit') await editSource(change, now);
  else await setSourceEnabled(change.id, change.action === 'enable', now);
  return { sourceId: change.id };
}

async function addSource(details: SourceDetails, now: number): Promise<string> {
  // Short, because every row and every entry of the change list repeats it.
  const id = randomUUID().slice(0, 8);
  await writeNews(now, async (edit) => {
    if ((await edit.sources.all()).length >= SOURCE_LIMIT) throw new Refusal('tooManySources');
    await putSource(edit, { id, enabled: true, logoUrl: portalIconOf(details.homeUrl) }, details);
  });
  await reclaimArticles(details.homeUrl, await readSources(), now);
  return id;
}

async function editSource(change: Extract<SourceChange, { action: 'edit' }>, now: number) {
  const { id, base, details } = change;
  const hasMoved = details.homeUrl !== base.homeUrl;
  // After a move, the remembered logo is that of the old home page.
  const foundLogo = hasMoved ? null : (await readMemories([id])).get(id)?.logoUrl;
  await writeNews(now, async (edit) => {
    const [source] = await edit.sources.find([id]);
    const [setup] = await edit.sources.setupsOf([id]);
    if (!source) throw new MissingError('source', id);
    const merged = mergeDetails(base, details, detailsOf(source, setup));
    await putSource(
      edit,
      { ...source, logoUrl: foundLogo ?? portalIconOf(merged.homeUrl) },
      merged,
    );
  });

  const sources = await readSources();
  if (hasMoved) {
    await deleteMemory(id);
    await reclaimArticles(details.homeUrl, sources, now);
  }
  await recheckSource(id, sources, now);
}

async function putSource(
  edit: NewsEdit,
  source: Pick<Source, 'id' | 'enabled' | 'logoUrl'>,
  details: SourceDetails,
): Promise<void> {
  const others = (await edit.sources.all()).filter(({ id }) => id !== source.id);
  const clash = (await clashFinder(edit, others))(details);
  if (clash) throw new Refusal(clash);

  const { logoUrl, feeds, sections, ...shown } = details;
  const sectionMap = Object.fromEntries(sections.map((it) => [it.section, it.category]));
  edit.sources.put(
    { ...source, ...shown, logoUrl: logoUrl ?? source.logoUrl },
    { feeds, sectionMap, hasChosenLogo: logoUrl !== null },
  );
}

type Versions<T> = [base: T, typed: T, stored: T];

/** Keeps what this editor and any other have changed, unless both changed the same thing. */
function mergeDetails(...[base, typed, stored]: Versions<SourceDetails>): SourceDetails {
  const versionsOf = <Field extends keyof SourceDetails>(
    field: Field,
  ): Versions<SourceDetails[Field]> => [base[field], typed[field], stored[field]];
  const feeds = mergeRows(versionsOf('feeds'), ({ url }) => url);
  if (feeds.length === 0 || feeds.length > FEEDS_PER_SOURCE) throw new Refusal('sourceChanged');
  return {
    name: mergeValue(versionsOf('name')),
    city: mergeValue(versionsOf('city')),
    homeUrl: mergeValue(versionsOf('homeUrl')),
    logoUrl: mergeValue(versionsOf('logoUrl')),
    feeds,
    sections: mergeRows(versionsOf('sections'), ({ section }) => section),
  };
}

function mergeRows<Row>(
  [base, typed, stored]: Versions<Row[]>,
  keyOf: (row: Row) => string,
): Row[] {
  return union(typed.map(keyOf), stored.map(keyOf)).flatMap((key) => {
    const rowIn = (rows: Row[]) => rows.find((row) => keyOf(row) === key);
    return mergeValue([rowIn(base), rowIn(typed), rowIn(stored)]) ?? [];
  });
}

function mergeValue<T>([base, typed, stored]: Versions<T>): T {
  if (isEqual(typed, base) || isEqual(typed, stored)) return stored;
  if (isEqual(stored, base)) return typed;
  throw new Refusal('sourceChanged');
}
