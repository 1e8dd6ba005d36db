import type { FeedHealth } from '@vrelo/core';
import pMap from 'p-map';
import type { ArticleDraft } from '../feeds/draft';
import type { SourceWithSetup } from '../sources/storedSources';
import { untriedFeed } from './health';
import { findLogo } from './logos';
import { pollFeed } from './pollFeed';
import { NO_MEMORY, type SourceMemory } from './sourceMemory';

const CONNECTIONS_PER_PORTAL = 4;

export interface SourcePoll {
  source: SourceWithSetup;
  /** In the order of the source's feeds, so that its first feed's wording wins. */
  drafts: ArticleDraft[];
  health: FeedHealth[];
  before: SourceMemory | undefined;
  after: SourceMemory;
}

export async function pollSource(
  source: SourceWithSetup,
  last: { memory: SourceMemory | undefined; health: readonly FeedHealth[] },
  now: number,
): Promise<SourcePoll> {
  const before = last.memory ?? NO_MEMORY;
  const healthOf = (url: string) =>
    last.health.find((health) => health.sourceId === source.id && health.url === url) ??
    untriedFeed(source.id, url, now);
  const polls = await pMap(
    source.feeds,
    (feed) => pollFeed({ source, feed, memories: before.feeds, health: healthOf(feed.url) }, now),
    { concurrency: CONNECTIONS_PER_PORTAL },
  );
  const feeds = polls.flatMap(({ memory }) => memory ?? []);
  return {
    source,
    drafts: polls.flatMap(({ drafts }) => drafts),
    health: polls.map(({ health }) => health),
    before: last.memory,
    after: { feeds, logoUrl: await findLogo(source.homeUrl, { ...before, feeds }) },
  };
}
