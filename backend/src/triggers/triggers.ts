import { FUNCTIONS_REGION } from '@vrelo/core';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

/** With less than a whole CPU, an instance may serve only one request at a time. */
export const PLACEMENT = { region: FUNCTIONS_REGION, cpu: 1 };

/** The emulator hides the platform's small defaults, so every function states its own. */
export interface Sizing extends Pick<GlobalOptions, 'secrets'> {
  /** Every function loads the whole bundle, which alone takes nearly half of 256 MiB. */
  memory: '512MiB' | '1GiB';
  timeoutSeconds: number;
  concurrency: number;
  maxInstances: number;
}

interface Timetable extends Omit<Sizing, 'concurrency' | 'maxInstances'> {
  schedule: string;
}

/** A job that runs on a timetable, one run at a time. */
export function scheduled(timetable: Timetable, job: (now: number) => Promise<unknown>) {
  return onSchedule({ ...PLACEMENT, concurrency: 1, maxInstances: 1, ...timetable }, async () => {
    await job(Date.now());
  });
}

/** A plain HTTP function that anyone may ask. */
export function publicEndpoint(
  sizing: Sizing,
  answer: (...exchange: Parameters<HttpsFunction>) => Promise<void>,
) {
  return onRequest({ ...PLACEMENT, ...sizing, invoker: 'public' }, answer);
}
