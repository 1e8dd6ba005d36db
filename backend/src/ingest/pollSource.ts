import type { FeedHealth } from '@vrelo/core';
import pMap from 'p-map';
import type { ArticleDraft } from '../feeds/draft';
import type { SourceWithSetup } from '../sources/readEnabledSources';
import type { FeedMemory } from './feedMemory';
import { untriedFeed } from './health';
import { pollFeed } from './pollFeed';

const CONNECTIONS_PER_PORTAL = 4;

export interface SourcePoll {
  source: SourceWithSetup;
  /** In the order of the source's feeds, so that its first feed's wording wins. */
  drafts: ArticleDraft[];
  health: FeedHealth[];
  memoriesBefore: readonly FeedMemory[];
  memories: FeedMemory[];
}

export async function pollSource(
  source: SourceWithSetup,
  before: { memories: readonly FeedMemory[]; health: readonly FeedHealth[] },
  now: number,
): Promise<SourcePoll> {
  const { memories } = before;
  const healthOf = (url: string) =>
    before.health.find((health) => health.sourceId === source.id && health.url === url) ??
    untriedFeed(source.id, url, now);
  const polls = await pMap(
    source.feeds,
    (feed) => pollFeed({ source, feed, memories, health: healthOf(feed.url) }, now),
    { concurrency: CONNECTIONS_PER_PORTAL },
  );
  return {
    source,
    drafts: polls.flatMap(({ drafts }) => drafts),
    health: polls.map(({ health }) => health),
    memoriesBefore: memories,
    memories: polls.flatMap(({ memory }) => memory ?? []),
  };
}
