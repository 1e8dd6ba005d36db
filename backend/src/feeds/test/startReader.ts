import { join } from 'node:path';
import { execaNode } from 'execa';

/** `fetch` answers with a fault or the number of articles, and rejects if the process dies. */
export function startReader({ nodeOptions = [], env = {} }) {
  const child = execaNode(join(import.meta.dirname, 'fetchAndRead.ts'), {
    nodeOptions: ['--conditions=local', '--import=tsx', ...nodeOptions],
    env,
    reject: false,
  });
  return {
    async fetch(url, deadline) {
      await child.sendMessage({ url, deadline });
      return child.getOneMessage();
    },
    stop: () => void child.kill('SIGKILL'),
  };
}
