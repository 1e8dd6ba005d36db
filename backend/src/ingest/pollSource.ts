import type { FeedHealth, Source } from '@vrelo/core';
import pMap from 'p-map';
import type { SourceWithSetup } from '../sources/storedSources';
import { healthOf } from './health';
import { findLogo } from './logos';
import { pollFeed, type FeedPoll } from './pollFeed';
import { amendReport, readHealth } from './report';
import { NO_MEMORY, type SourceMemory } from './sourceMemory';

const CONNECTIONS_PER_PORTAL = 4;

export interface SourcePoll {
  source: SourceWithSetup;
  /** In the source's order, so that its first feed's wording wins. */
  feeds: FeedPoll[];
  before: SourceMemory | undefined;
  after: SourceMemory;
}

interface Known {
  allSources: readonly Source[];
  memory: SourceMemory | undefined;
  health: readonly FeedHealth[];
}

export async function pollSource(
  source: SourceWithSetup,
  known: Known,
  now: number,
): Promise<SourcePoll> {
  const polls = await pollFeeds(source, known, now);
  const feeds = polls.flatMap(({ memory }) => memory ?? []);
  const logoUrl = await findLogo(source.homeUrl, { ...(known.memory ?? NO_MEMORY), feeds });
  return { source, feeds: polls, before: known.memory, after: { feeds, logoUrl } };
}

/**
 * Asks a failing source's feeds now, whatever their back-off, and reports how they are. The next
 * run stores what they list.
 */
export async function recheckSource(
  id: string,
  allSources: readonly SourceWithSetup[],
  now: number,
) {
  const source = allSources.find((it) => it.id === id);
  const own = (await readHealth()).filter(({ sourceId }) => sourceId === id);
  if (!source?.enabled || own.every(({ failure }) => failure === null)) return;
  const health = own.map((it) => ({
    ...it,
    failure: it.failure && { ...it.failure, retryAt: now },
  }));
  const polls = await pollFeeds(source, { allSources, memory: undefined, health }, now);
  await amendReport(polls.map((poll) => poll.health));
}

function pollFeeds(source: SourceWithSetup, known: Known, now: number): Promise<FeedPoll[]> {
  const shared = { source, allSources: known.allSources, memories: known.memory?.feeds ?? [] };
  return pMap(
    source.feeds,
    (feed) =>
      pollFeed({ ...shared, feed, health: healthOf(source.id, feed.url, known.health) }, now),
    { concurrency: CONNECTIONS_PER_PORTAL },
  );
}
