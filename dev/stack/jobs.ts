import { ingestionReportSchema } from '@vrelo/core';
import { jobRunnerUrl, type StackAddress } from './environment';
import type { Service } from './service';

/** Runs a scheduled function inside the emulator, which has no scheduler of its own. */
export async function runJob(stack: StackAddress, name: string): Promise<void> {
  const response = await fetch(`${jobRunnerUrl(stack)}/${name}`, { method: 'POST' });
  if (!response.ok) throw new Error(`The ${name} job failed: ${await response.text()}`);
}

export async function listJobs(stack: StackAddress): Promise<string[]> {
  const response = await fetch(jobRunnerUrl(stack));
  return (await response.json()) as string[];
}

/** Runs every scheduled function at each tick. A job that has nothing to do yet does nothing. */
export async function startTicker(stack: StackAddress, interval: number): Promise<Service> {
  const jobs = await listJobs(stack);
  const tick = async () => {
    for (const job of jobs) {
      await runJob(stack, job).catch((error: unknown) => console.error(String(error)));
    }
  };
  const timer = setInterval(() => void tick(), interval);
  return {
    close() {
      clearInterval(timer);
      return Promise.resolve();
    },
  };
}

/** Repeats ingestion until no feed has items waiting, since one run takes only so many of each. */
export async function importBacklog(ingest: () => Promise<unknown>): Promise<void> {
  await ingest();
  const { refs } = await import('../../backend/src/db/refs');
  const { feeds } = ingestionReportSchema.parse((await refs.lastIngestion.get()).data());
  if (feeds.some((feed) => feed.waitingCount > 0 && !feed.failure)) await importBacklog(ingest);
}
