import { FUNCTIONS_REGION, MINUTE, SECOND } from '@vrelo/core';
import { onSchedule } from 'firebase-functions/scheduler';
import { INGEST_INTERVAL } from './ingest/health';
import { INGEST_TIMEOUT, ingestFeeds } from './ingest/ingestFeeds';
import { runUpkeep } from './upkeep/runUpkeep';

const ONE_AT_A_TIME = { region: FUNCTIONS_REGION, concurrency: 1, maxInstances: 1 };

export const ingest = onSchedule(
  {
    ...ONE_AT_A_TIME,
    schedule: `every ${INGEST_INTERVAL / MINUTE} minutes`,
    memory: '1GiB',
    timeoutSeconds: INGEST_TIMEOUT / SECOND,
  },
  async () => {
    await ingestFeeds(Date.now());
  },
);

export const upkeep = onSchedule(
  { ...ONE_AT_A_TIME, schedule: 'every 60 minutes', memory: '512MiB', timeoutSeconds: 540 },
  () => runUpkeep(Date.now()),
);
