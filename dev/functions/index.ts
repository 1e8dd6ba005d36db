import { onRequest } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import { SECRETS } from '../../backend/src/config';
import * as functions from '../../backend/src/index';

export * from '../../backend/src/index';
export { collectLocalPushes } from '../push/postbox';

type Deployed = Pick<ScheduleFunction, '__endpoint'>;

const secrets = Object.values(SECRETS).map(({ name }) => ({ name, value: process.env[name] }));

/** The emulator hands every secret to every function. Cloud Functions does not. */
function withholdUndeclaredSecrets({ __endpoint }: Deployed): void {
  const listed = __endpoint.secretEnvironmentVariables;
  const declared = Array.isArray(listed) ? listed.map(({ key }) => key) : [];
  for (const { name, value } of secrets) process.env[name] = declared.includes(name) ? value : '';
}

const target = new Map(Object.entries(functions)).get(process.env.FUNCTION_TARGET ?? '');
if (target) withholdUndeclaredSecrets(target);

const isScheduled = (entry: [string, Deployed]): entry is [string, ScheduleFunction] =>
  entry[1].__endpoint.scheduleTrigger !== undefined;

const jobs = new Map(Object.entries(functions).filter(isScheduled));

/** Stands in for Cloud Scheduler: `/` lists the scheduled functions, and `/NAME` runs one. */
export const runJob = onRequest({ timeoutSeconds: 540 }, async (request, response) => {
  const job = jobs.get(request.path.slice(1));
  if (job) {
    withholdUndeclaredSecrets(job);
    await job.run({ scheduleTime: new Date().toISOString() });
  }
  response.status(job || request.method === 'GET' ? 200 : 404).json([...jobs.keys()]);
});
