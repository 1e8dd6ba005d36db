import { inTransaction } from '../db/firestore';
import { isBehind, rebuildNextRows, startRebuild } from './rebuildSteps';
import { readManifest } from './shards/manifest';
import { NewsEdit } from './writer/NewsEdit';

export type { NewsEdit };

/**
 * The only way that articles, topics and sources are written. `work` says what changes; events,
 * topics, shards, the front page and the change list follow in the same transaction. If the rows of
 * the last days are lost, they are rebuilt first.
 *
 * `work` runs again when writers collide, so it must have no other effect. Divide work on many
 * articles with `batchesOf`.
 */
export async function writeNews<T>(
  now: number,
  work: (edit: NewsEdit) => T | Promise<T>,
): Promise<T> {
  for (;;) {
    const outcome = await inTransaction(async (tx) => {
      const manifest = await readManifest(tx);
      if (!manifest || (await isBehind(manifest))) return 'lost';
      const edit = await NewsEdit.open(tx, manifest, now);
      const done = edit.hasRecentRows() && { result: await work(edit) };
      if (!done) await rebuildNextRows(edit);
      await edit.commit();
      return done;
    });
    if (outcome === 'lost') await startRebuild(isBehind);
    else if (outcome) return outcome.result;
  }
}
