import { MINUTE, SECOND } from '@vrelo/core';
import { flushDueTopics } from '../push/topicPushes';
import { scheduled } from '../triggers/triggers';
import { continueRebuild } from '../upkeep/rebuild';
import { INGEST_INTERVAL } from './health';
import { INGEST_TIMEOUT, ingestFeeds } from './ingestFeeds';

export const ingest = scheduled(
  {
    schedule: `every ${INGEST_INTERVAL / MINUTE} minutes`,
    memory: '1GiB',
    timeoutSeconds: INGEST_TIMEOUT / SECOND,
  },
  async (now) => {
    if (await ingestFeeds(now)) await flushDueTopics(Date.now());
    await continueRebuild(now, { deadline: now + INGEST_TIMEOUT - MINUTE });
  },
);
