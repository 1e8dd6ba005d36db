import { jobRunnerUrl, type StackAddress } from './environment';

/** Runs a scheduled function inside the emulator, which has no scheduler of its own. */
export async function runJob(stack: StackAddress, name: string): Promise<void> {
  const response = await fetch(`${jobRunnerUrl(stack)}/${name}`, { method: 'POST' });
  if (!response.ok) throw new Error(`The ${name} job failed: ${await response.text()}`);
}

export async function listJobs(stack: StackAddress): Promise<string[]> {
  const response = await fetch(jobRunnerUrl(stack));
  return (await response.json()) as string[];
}
