import * as z from 'zod';
import { db } from '../db/firestore';
import { pack, unpack } from '../db/packed';
import { readAll } from '../db/readAll';
import { refs } from '../db/refs';

const feedMemorySchema = z.object({
  url: z.string(),
  etag: z.string().nullable(),
  lastModified: z.string().nullable(),
  logoUrl: z.string().nullable(),
  /** The content hash of each listed article, by its id. */
  listing: z.record(z.string(), z.string()),
});
export type FeedMemory = z.infer<typeof feedMemorySchema>;

/** A source as it was when all of it had been stored. Losing this costs reads, never articles. */
const sourceMemorySchema = z.object({
  /** The logo that ingestion found, whether or not an editor has chosen another. */
  logoUrl: z.string().nullable(),
  feeds: z.array(feedMemorySchema),
});
export type SourceMemory = z.infer<typeof sourceMemorySchema>;

export const NO_MEMORY: SourceMemory = { logoUrl: null, feeds: [] };

export async function recallSources(ids: readonly string[]): Promise<Map<string, SourceMemory>> {
  const targets = ids.map((id) => refs.sourceMemories.doc(id));
  const snapshots = await readAll(db, targets);
  return new Map(snapshots.map((snapshot) => [snapshot.id, unpack(snapshot, sourceMemorySchema)]));
}

export async function forgetSource(id: string): Promise<void> {
  await refs.sourceMemories.doc(id).delete();
}

export async function rememberSource(id: string, memory: SourceMemory): Promise<void> {
  await refs.sourceMemories.doc(id).set(pack(memory));
}
