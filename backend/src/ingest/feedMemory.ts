import * as z from 'zod';
import { db } from '../db/firestore';
import { pack, unpack } from '../db/packed';
import { readAll } from '../db/readAll';
import { refs } from '../db/refs';

/** A feed as it was when all of it had been stored. Losing this costs reads, never articles. */
const feedMemorySchema = z.object({
  url: z.string(),
  etag: z.string().nullable(),
  lastModified: z.string().nullable(),
  logoUrl: z.string().nullable(),
  /** The content hash of each listed article, by its id. */
  listing: z.record(z.string(), z.string()),
});
export type FeedMemory = z.infer<typeof feedMemorySchema>;

const memoriesSchema = z.array(feedMemorySchema);

export async function recallFeeds(
  sourceIds: readonly string[],
): Promise<Map<string, FeedMemory[]>> {
  const targets = sourceIds.map((id) => refs.feedMemories.doc(id));
  const snapshots = await readAll(db, targets);
  return new Map(snapshots.map((snapshot) => [snapshot.id, unpack(snapshot, memoriesSchema)]));
}

export async function rememberFeeds(sourceId: string, feeds: readonly FeedMemory[]): Promise<void> {
  await refs.feedMemories.doc(sourceId).set(pack(feeds));
}
