import { idSchema, instantSchema } from '@vrelo/core';
import * as z from 'zod';
import { unpack } from '../../db/packed';
import { readAll, type Reader } from '../../db/readAll';
import { refs } from '../../db/refs';

const shardSchema = z.object({
  /** The UTC day, then a random part: a busy day has several shards, each for a span of time. */
  id: z.string(),
  version: z.string(),
  oldest: instantSchema,
  newest: instantSchema,
});
export type Shard = z.infer<typeof shardSchema>;

const manifestSchema = z.object({
  /** Oldest first. Neighbours may share an instant, but overlap no further. */
  shards: z.array(shardSchema),
  /** The front page's sources again, which saves every search a read. */
  enabledSourceIds: z.array(idSchema).default([]),
  /** The sources whose first import is complete. */
  importedSourceIds: z.array(idSchema),
  /** By topic id, the stems of each title that is no article's headline. The latest is last. */
  topicNames: z.record(z.string(), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export async function readManifest(reader: Reader): Promise<Manifest> {
  const [snapshot] = await readAll(reader, [refs.manifest]);
  return snapshot
    ? unpack(snapshot, manifestSchema)
    : { shards: [], enabledSourceIds: [], importedSourceIds: [], topicNames: {} };
}
