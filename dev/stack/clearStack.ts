import { currentStack } from './environment';
import { loopbackOrigin, PROJECT_ID } from './project';

/** Removes every document and account from the stack that this process has entered. */
export async function clearStack(): Promise<void> {
  const { ports } = currentStack();
  const clear = async (port: number, path: string) => {
    const url = `${loopbackOrigin(port)}/emulator/v1/projects/${PROJECT_ID}/${path}`;
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`Could not clear ${path}: ${await response.text()}`);
  };
  await Promise.all([
    clear(ports.firestore, 'databases/(default)/documents'),
    clear(ports.auth, 'accounts'),
  ]);
}
