import { idSchema, instantSchema, type ArticleCursor } from '@vrelo/core';
import { attempt } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { pack, unpack } from '../../db/packed';
import { readAll, type Reader } from '../../db/firestore';
import { refs } from '../../db/refs';
import { topicChoicesSchema } from '../stored';
import { SHARD_FORMAT } from './row';

const shardSchema = z.object({
  /** The UTC day, then a random part: a busy day has several shards, each for a span of time. */
  id: z.string(),
  version: z.string(),
  oldest: instantSchema,
  newest: instantSchema,
});
export type Shard = z.infer<typeof shardSchema>;

/** Looser than a list's cursor, since it may rest on a bad article. */
const cursorSchema = z.object({ publishedAt: z.number(), id: z.string() });

const manifestSchema = z.object({
  /** Counts the writes. An article or a topic with a higher one shows that this is an old copy. */
  revision: z.int(),
  /** How many documents the two collections hold, unless someone else has added or deleted one. */
  articleCount: z.int(),
  topicCount: z.int(),
  /** Oldest first. Neighbours may share an instant, but overlap no further. */
  shards: z.array(shardSchema),
  frontPageVersion: z.string().nullable(),
  changeListVersion: z.string().nullable(),
  /** The front page's sources again, which saves every search a read. */
  enabledSourceIds: z.array(idSchema),
  /** The sources whose first import is complete. */
  importedSourceIds: z.array(idSchema),
  /** By topic id, for the linker and for search. `name` has the stems of an editor's title. */
  topicChoices: z.record(z.string(), topicChoicesSchema.extend({ name: z.string().optional() })),
  /** They have no rows, and upkeep looks whether they were mended. */
  badArticleIds: z.array(z.string()),
  /** During a rebuild: the rows older than this are yet to be made from their articles. */
  rebuildBefore: cursorSchema.nullable(),
  /** After an upgrade from 1.0: the articles from one time to another that await their events. */
  unlinked: z.object({ from: instantSchema, to: instantSchema }).nullable(),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** In a list, newest first, it stands just before the articles of `time`. */
export const cursorAbove = (time: number): ArticleCursor => ({ publishedAt: time + 1, id: '0' });

/** Null if it is missing, damaged or of an older format. */
export async function readManifest(reader: Reader): Promise<Manifest | null> {
  const [snapshot] = await readAll(reader, [refs.manifest]);
  if (!snapshot) return null;
  if (snapshot.get('format') > SHARD_FORMAT) {
    throw new Error(
      `A later release wrote ${snapshot.ref.path} in its own format. To go back, delete that document.`,
    );
  }
  return attempt(() => unpack(snapshot, manifestSchema, SHARD_FORMAT))[1];
}

export function writeManifest(tx: Transaction, manifest: Manifest): void {
  tx.set(refs.manifest, pack(manifest, SHARD_FORMAT));
}
