import { articleSchema, frontPageSchema, type Article } from '@vrelo/core';
import { readManifest } from '../archive/shards/manifest';
import { db } from '../db/firestore';
import { readAll } from '../db/readAll';
import { refs } from '../db/refs';
import type { ShardShelf } from './ShardShelf';

async function readEnabledSourceIds(): Promise<string[]> {
  const [page] = await db.getAll(refs.frontPage, { fieldMask: ['sources'] });
  return frontPageSchema.shape.sources.parse(page?.get('sources') ?? []).map(({ id }) => id);
}

/** The archive as it is now for one reader, at the price of two reads. Shards are newest first. */
export async function openArchive(shelf: ShardShelf, hiddenSourceIds?: readonly string[] | null) {
  const [manifest, enabledIds] = await Promise.all([readManifest(db), readEnabledSourceIds()]);
  const shards = manifest.shards.toReversed();
  shelf.arrange(shards);
  const shownSourceIds = new Set(enabledIds.filter((id) => !hiddenSourceIds?.includes(id)));
  return { shards, shownSourceIds, topicNames: manifest.topicNames };
}

/** In the order given, less any that was removed a moment ago. */
export async function readArticles(entries: readonly { id: string }[]): Promise<Article[]> {
  const targets = entries.map(({ id }) => refs.articles.doc(id));
  return (await readAll(db, targets)).map((snapshot) => articleSchema.parse(snapshot.data()));
}
