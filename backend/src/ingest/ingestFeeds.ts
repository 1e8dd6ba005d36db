import { ingestionReportSchema, SECOND, type IngestionReport } from '@vrelo/core';
import { isEqual } from 'es-toolkit';
import pMap from 'p-map';
import { storeDrafts } from '../news/storeDrafts';
import { writeNews } from '../news/writeNews';
import { parseDocument } from '../db/badDocuments';
import { underLease } from '../db/lease';
import { refs } from '../db/refs';
import { readSources } from '../sources/storedSources';
import { INGEST_INTERVAL } from './health';
import { adoptLogo } from './logos';
import { pollSource, type SourcePoll } from './pollSource';
import { readMemories, saveMemory } from './sourceMemory';

/** Also the lease's length, so a run that was killed never holds up the next. */
export const INGEST_TIMEOUT = INGEST_INTERVAL - 30 * SECOND;
const PORTALS_AT_ONCE = 16;

/** Stores what the enabled sources' feeds list. Null means that another run holds the lease. */
export function ingestFeeds(now: number): Promise<IngestionReport | null> {
  return underLease({ name: 'ingest', now, duration: INGEST_TIMEOUT }, async () => {
    const start = performance.now();
    const polls = await pollSources(now);
    const drafts = polls.flatMap((poll) => poll.drafts);
    const counts = await storeDrafts(drafts, now);
    // Any write ranks the front page afresh, so this one keeps it current when there is no news.
    await writeNews(now, async (edit) => {
      for (const { source, after } of polls) await adoptLogo(edit, source, after);
    });

    // Saved last: after a run that dies earlier, the next is sent the same items again.
    const changed = polls.filter(({ before, after }) => !isEqual(before, after));
    await Promise.all(changed.map(({ source, after }) => saveMemory(source.id, after)));

    const duration = Math.round(performance.now() - start);
    const report = { startedAt: now, duration, ...counts, feeds: polls.flatMap((it) => it.health) };
    await refs.lastIngestion.set(report);
    return report;
  });
}

async function pollSources(now: number): Promise<SourcePoll[]> {
  const [sources, lastRun] = await Promise.all([readSources(), refs.lastIngestion.get()]);
  const enabled = sources.filter((source) => source.enabled);
  const health = (await parseDocument(lastRun, ingestionReportSchema))?.feeds ?? [];
  const memories = await readMemories(enabled.map(({ id }) => id));
  return pMap(
    enabled,
    (source) => pollSource(source, { memory: memories.get(source.id), health }, now),
    { concurrency: PORTALS_AT_ONCE },
  );
}
