import { difference } from 'es-toolkit';
import { readManifest } from '../news/shards/manifest';
import { db } from '../db/firestore';
import type { ShardShelf } from './ShardShelf';

/** The archive as it is now for one reader, at the price of one read. Shards are newest first. */
export async function openArchive(shelf: ShardShelf, hiddenSourceIds?: readonly string[] | null) {
  const manifest = await readManifest(db);
  const shards = manifest.shards.toReversed();
  shelf.arrange(shards);
  const shownSourceIds = new Set(difference(manifest.enabledSourceIds, hiddenSourceIds ?? []));
  return { shards, shownSourceIds, topicNames: manifest.topicNames };
}
