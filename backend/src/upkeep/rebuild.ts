import { chunk, isEqual, pick } from 'es-toolkit';
import pMap from 'p-map';
import { db } from '../db/firestore';
import { versionOf } from '../db/packed';
import { refs } from '../db/refs';
import { linkNextArticles } from '../news/migration';
import {
  countDocuments,
  rebuildNextRows,
  recheckArticles,
  startRebuild,
} from '../news/rebuildSteps';
import { readManifest } from '../news/shards/manifest';
import { shardCache } from '../news/shards/ShardCache';
import { writeNews } from '../news/writeNews';
import { updateWordIndex } from '../search/storedIndex';

const SHARDS_READ_AT_ONCE = 4;
/** A commit holds 10 MiB, and a deleted document counts with its size. */
const SHARDS_PER_WRITE = 16;
/** The cache would otherwise come to hold every shard that a rebuild writes. */
const STEPS_PER_CACHE = 20;

export interface Progress {
  stage: 'rows' | 'events';
  /** The publication time reached: going back for rows, and forward for events. */
  reached: number;
}

interface RebuildOptions {
  /** By the real clock. No step begins after it. */
  deadline?: number;
  onProgress?: (progress: Progress) => void;
}

/** Goes on with a rebuild that has begun. Each step is one write, so it can stop anywhere. */
export async function continueRebuild(
  now: number,
  { deadline = Infinity, onProgress }: RebuildOptions = {},
): Promise<void> {
  for (let step = 1; Date.now() < deadline; step++) {
    const progress = await readProgress(now);
    if (!progress) return;
    onProgress?.(progress);
    await writeNews(now, (edit) =>
      edit.rebuildBefore() ? rebuildNextRows(edit) : linkNextArticles(edit),
    );
    if (step % STEPS_PER_CACHE === 0) shardCache.clear();
  }
}

/** Null when nothing is left to do. */
async function readProgress(now: number): Promise<Progress | null> {
  const manifest = await readManifest(db);
  if (!manifest) return { stage: 'rows', reached: now };
  const { rebuildBefore, unlinked } = manifest;
  if (rebuildBefore) return { stage: 'rows', reached: Math.min(now, rebuildBefore.publishedAt) };
  return unlinked && { stage: 'events', reached: unlinked.from };
}

/** Makes everything derived again, whether or not anything seems wrong with it. */
export async function rebuildAll(now: number, options?: RebuildOptions): Promise<void> {
  await startRebuild(() => true);
  await continueRebuild(now, options);
  await checkNews(now);
  await continueRebuild(now, options);
  await updateWordIndex();
}

/** Looks for damage that no write has met. It mends what is quick, and marks the rest for a rebuild. */
export async function checkNews(now: number): Promise<void> {
  await startRebuild(async (manifest) => {
    return !isEqual(await countDocuments(), pick(manifest, ['articleCount', 'topicCount']));
  });
  for (const ids of chunk(await suspectShardIds(), SHARDS_PER_WRITE)) {
    await writeNews(now, async ({ rows }) => {
      for (const id of ids) await rows.check(id);
    });
  }
  await writeNews(now, async (edit) => {
    // The front page then lists them as they are stored.
    await edit.sources.all();
    const mended = await recheckArticles(edit, edit.manifest.badArticleIds);
    for (const { eventId } of mended) edit.events.recheck(eventId);
  });
}

/** Reads outside a transaction so as to hold up no editor, and so may name one that just changed. */
async function suspectShardIds(): Promise<string[]> {
  const [manifest, stored] = await Promise.all([readManifest(db), refs.shards.listDocuments()]);
  const versions = new Map(manifest?.shards.map(({ id, version }) => [id, version]));
  const suspects = await pMap(
    new Set([...versions.keys(), ...stored.map(({ id }) => id)]),
    async (id) => {
      const isGood =
        versions.has(id) &&
        versionOf((await refs.shards.doc(id).get()).data()) === versions.get(id);
      return isGood ? [] : [id];
    },
    { concurrency: SHARDS_READ_AT_ONCE },
  );
  return suspects.flat();
}
