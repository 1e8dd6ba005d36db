import { closenessOf, SECOND, type IngestionReport, type Source } from '@vrelo/core';
import { isEqual } from 'es-toolkit';
import pMap from 'p-map';
import { storeDrafts } from '../news/storeDrafts';
import { writeNews } from '../news/writeNews';
import { underLease } from '../db/lease';
import { mergeRepeats, namesOf } from '../feeds/draft';
import { wantsPage } from '../feeds/pages/articlePages';
import { changeCredit } from '../sources/credit';
import { readSources, type SourceWithSetup } from '../sources/storedSources';
import { INGEST_INTERVAL } from './health';
import { adoptLogo } from './logos';
import { queuePages } from './pageQueue';
import { pollSource, type SourcePoll } from './pollSource';
import { recognise, updateTombstones, type Recognised } from './recognise';
import { readHealth, saveReport } from './report';
import { readMemories, saveMemory } from './sourceMemory';

/** Also the lease's length, so a run that was killed never holds up the next. */
export const INGEST_TIMEOUT = INGEST_INTERVAL - 30 * SECOND;
const PORTALS_AT_ONCE = 16;

/** Stores what the enabled sources' feeds list. Null means that another run holds the lease. */
export function ingestFeeds(now: number): Promise<IngestionReport | null> {
  return underLease({ name: 'ingest', now, duration: INGEST_TIMEOUT }, async () => {
    const start = performance.now();
    const sources = await readSources();
    const polls = await pollSources(sources, now);
    const feeds = polls.flatMap((poll) => poll.feeds);
    const counts = await storeNews(polls, sources, now);
    // Any write ranks the front page afresh, so this one keeps it current when there is no news.
    await writeNews(now, async (edit) => {
      for (const { source, after } of polls) await adoptLogo(edit, source, after);
    });

    // Saved last: after a run that dies earlier, the next is sent the same items again.
    const changed = polls.filter(({ before, after }) => !isEqual(before, after));
    await Promise.all(changed.map(({ source, after }) => saveMemory(source.id, after)));

    const duration = Math.round(performance.now() - start);
    const report = { startedAt: now, duration, ...counts, feeds: feeds.map((it) => it.health) };
    await saveReport(report);
    return report;
  });
}

async function pollSources(allSources: SourceWithSetup[], now: number): Promise<SourcePoll[]> {
  const enabled = allSources.filter((source) => source.enabled);
  const [health, memories] = await Promise.all([
    readHealth(),
    readMemories(enabled.map(({ id }) => id)),
  ]);
  return pMap(
    enabled,
    (source) => pollSource(source, { allSources, memory: memories.get(source.id), health }, now),
    { concurrency: PORTALS_AT_ONCE },
  );
}

async function storeNews(polls: readonly SourcePoll[], sources: readonly Source[], now: number) {
  const feeds = polls.flatMap((poll) => poll.feeds);
  const familiar = new Set(feeds.flatMap((feed) => feed.familiar.flatMap(namesOf)));
  const recognised = await recognise(mergeRepeats(feeds.flatMap(({ drafts }) => drafts)), (name) =>
    familiar.has(name),
  );
  await updateTombstones(recognised);
  const miscredited = recognised.filter((it) => isMiscredited(it, polls, sources));
  await changeCredit(
    miscredited.map(({ draft }) => draft),
    now,
  );

  // Queued first, since after a run that dies in between they would no longer be new.
  const feedUrls = new Map(feeds.flatMap(({ drafts, url }) => drafts.map(({ id }) => [id, url])));
  const fresh = recognised.flatMap(({ draft, record }) => (record ? [] : draft));
  await queuePages(
    fresh.filter((draft) => wantsPage(draft, feedUrls.get(draft.id))),
    now,
  );
  return storeDrafts(
    recognised.map(({ draft }) => draft),
    now,
  );
}

/** Whether an article belongs to the source that lists it, rather than the one it is stored under. */
function isMiscredited(
  { draft, record }: Recognised,
  polls: readonly SourcePoll[],
  sources: readonly Source[],
): boolean {
  const lister = sources.find(({ id }) => id === draft.sourceId);
  const credited = sources.find(({ id }) => id === record?.sourceId);
  if (!lister || !credited || lister === credited) return false;
  const lead = closenessOf(draft.url, lister.homeUrl) - closenessOf(draft.url, credited.homeUrl);
  if (lead !== 0) return lead > 0;
  // The link does not tell, so the sign is that its feed has passed from one source to the other.
  const feeds = polls.find(({ source }) => source.id === credited.id)?.after.feeds ?? [];
  return record?.title === draft.title && !feeds.some(({ listing }) => draft.id in listing);
}
