import { onRequest } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import { ingest, sendDigests, sweepPushes, upkeep } from '../../backend/src/index';

export * from '../../backend/src/index';
export { collectLocalPushes } from '../push/postbox';

const jobs = new Map<string, ScheduleFunction>(
  Object.entries({ ingest, sweepPushes, sendDigests, upkeep }),
);

/** Stands in for Cloud Scheduler: `/` lists the scheduled functions, and `/NAME` runs one. */
export const runJob = onRequest({ timeoutSeconds: 540 }, async (request, response) => {
  const job = jobs.get(request.path.slice(1));
  if (job) await job.run({ scheduleTime: new Date().toISOString() });
  response.status(job || request.method === 'GET' ? 200 : 404).json([...jobs.keys()]);
});
