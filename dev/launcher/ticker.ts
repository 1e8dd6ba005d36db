import type { StackAddress } from '../stack/environment';
import { listJobs, runJob } from '../stack/jobs';
import type { Service } from '../stack/service';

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
