import { onRequest } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import * as functions from '../../backend/src/index';

export * from '../../backend/src/index';
export { collectLocalPushes } from '../push/postbox';

const isScheduled = (
  entry: [string, Pick<ScheduleFunction, '__endpoint'>],
): entry is [string, ScheduleFunction] => entry[1].__endpoint.scheduleTrigger !== undefined;

const jobs = new Map(Object.entries(functions).filter(isScheduled));

/** Stands in for Cloud Scheduler: `/` lists the scheduled functions, and `/NAME` runs one. */
export const runJob = onRequest({ timeoutSeconds: 540 }, async (request, response) => {
  const job = jobs.get(request.path.slice(1));
  if (job) await job.run({ scheduleTime: new Date().toISOString() });
  response.status(job || request.method === 'GET' ? 200 : 404).json([...jobs.keys()]);
});
