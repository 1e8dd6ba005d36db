import { installBrowserIfMissing } from '../../dev/stack/browser';
import { buildLocalConsole } from '../../dev/stack/consoleBuild';
import { keptStack, startTestStack, webApp } from '../../dev/stack/testStack';
import { closeAfterIndexCheck } from '../../dev/test/indexes';

async function startOnePerWorker(workers) {
  const [app] = await Promise.all([webApp(), buildLocalConsole()]);
  return Promise.all(Array.from({ length: workers }, () => startTestStack(app)));
}

export default async function startStacks({ workers }) {
  await installBrowserIfMissing();
  const kept = keptStack();
  const stacks = kept ? [kept] : await startOnePerWorker(workers);
  process.env.VRELO_WORKER_STACKS = JSON.stringify(stacks.map((stack) => stack.address));
  process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --conditions=local`;
  return () => Promise.all(stacks.map(closeAfterIndexCheck));
}
