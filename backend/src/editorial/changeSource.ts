import { randomUUID } from 'node:crypto';
import { SOURCE_LIMIT, type Source, type SourceChange, type SourceDetails } from '@vrelo/core';
import { MissingError } from '../news/stored';
import { writeNews, type NewsEdit } from '../news/writeNews';
import { portalIconOf } from '../feeds/logo';
import { deleteMemory, readMemories } from '../ingest/sourceMemory';
import { clashFinder, setSourceEnabled } from '../sources/storedSources';
import { Refusal } from '../triggers/Refusal';

export async function applySourceChange(change: SourceChange, now: number) {
  if (change.action === 'add') return { sourceId: await addSource(change.details, now) };
  if (change.action === 'edit') await editSource(change.id, change.details, now);
  else await setSourceEnabled(change.id, change.action === 'enable', now);
  return { sourceId: change.id };
}

async function addSource(details: SourceDetails, now: number): Promise<string> {
  // Short, because every row and every entry of the change list repeats it.
  const id = randomUUID().slice(0, 8);
  await writeNews(now, async (edit) => {
    const others = await edit.sources.all();
    if (others.length >= SOURCE_LIMIT) throw new Refusal('tooManySources');
    await refuseClash(edit, others, details);
    const { name, homeUrl, logoUrl, feeds } = details;
    edit.sources.put(
      { id, name, city: null, homeUrl, logoUrl: logoUrl ?? portalIconOf(homeUrl), enabled: true },
      { feeds, sectionMap: {}, hasChosenLogo: logoUrl !== null },
    );
  });
  return id;
}

async function editSource(id: string, details: SourceDetails, now: number): Promise<void> {
  const { name, homeUrl, logoUrl, feeds } = details;
  const memory = (await readMemories([id])).get(id);
  const hasMoved = await writeNews(now, async (edit) => {
    const all = await edit.sources.all();
    const source = all.find((stored) => stored.id === id);
    const [setup] = await edit.sources.setupsOf([id]);
    if (!source || !setup) throw new MissingError('source', id);
    const others = all.filter((stored) => stored !== source);
    await refuseClash(edit, others, details);

    const foundLogo = source.homeUrl === homeUrl ? memory?.logoUrl : null;
    edit.sources.put(
      { ...source, name, homeUrl, logoUrl: logoUrl ?? foundLogo ?? portalIconOf(homeUrl) },
      { ...setup, feeds, hasChosenLogo: logoUrl !== null },
    );
    return source.homeUrl !== homeUrl;
  });
  // The remembered logo is that of the old home page.
  if (hasMoved) await deleteMemory(id);
}

async function refuseClash(edit: NewsEdit, others: Source[], details: SourceDetails) {
  const clashOf = await clashFinder(edit, others);
  const clash = clashOf(details);
  if (clash) throw new Refusal(clash);
}
