import { MINUTE, SECOND } from '@vrelo/core';
import { queueTopicPushes } from '../push/queueTopicPushes';
import { scheduled } from '../triggers/scheduled';
import { INGEST_INTERVAL } from './health';
import { INGEST_TIMEOUT, ingestFeeds } from './ingestFeeds';

export const ingest = scheduled(
  {
    schedule: `every ${INGEST_INTERVAL / MINUTE} minutes`,
    memory: '1GiB',
    timeoutSeconds: INGEST_TIMEOUT / SECOND,
  },
  async (now) => {
    const run = await ingestFeeds(now);
    if (run) await queueTopicPushes(run.arrivals, Date.now());
  },
);
