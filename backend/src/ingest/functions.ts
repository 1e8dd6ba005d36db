import { pushSender } from '#pushSender';
import { MINUTE, SECOND } from '@vrelo/core';
import { deadlineIn } from '../push/deliver';
import { flushDueTopics } from '../push/topicPushes';
import { scheduled } from '../triggers/triggers';
import { continueRebuild } from '../upkeep/rebuild';
import { INGEST_INTERVAL } from './health';
import { INGEST_TIMEOUT, ingestFeeds } from './ingestFeeds';
import { completeFromPages } from './pageQueue';

export const ingest = scheduled(
  {
    schedule: `every ${INGEST_INTERVAL / MINUTE} minutes`,
    memory: '1GiB',
    timeoutSeconds: INGEST_TIMEOUT / SECOND,
  },
  async (now) => {
    const deadline = deadlineIn();
    if (await ingestFeeds(now)) {
      // Side by side, so that no push waits for a page.
      await Promise.all([
        flushDueTopics(Date.now(), pushSender, deadline),
        completeFromPages(Date.now()),
      ]);
    }
    await continueRebuild(now, { deadline: now + INGEST_TIMEOUT - MINUTE });
  },
);
