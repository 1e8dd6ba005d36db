import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { startEmulators } from './emulators';
import { currentStack, type StackAddress } from './environment';
import { exportLocalWebApp } from './expo';
import { startGateway } from './gateway';
import { choosePorts } from './ports';
import { LOCAL_DIR, LOOPBACK } from './project';
import type { Service } from './service';

export interface TestStack extends Service {
  address: StackAddress;
}

/** Empty emulators on free ports, so that tests can run beside `npm start` and each other. */
export async function startTestStack(app?: string): Promise<TestStack & { dir: string }> {
  await mkdir(LOCAL_DIR, { recursive: true });
  const dir = await mkdtemp(join(LOCAL_DIR, 'test-'));
  const address = { host: LOOPBACK, ports: await choosePorts() };
  const emulators = await startEmulators(address, { dir });
  const stopEmulators = () => void emulators.close();
  process.once('exit', stopEmulators);
  await emulators.ready;
  const gateway = await startGateway(address.ports, { bindHost: LOOPBACK, app });
  return {
    address,
    dir,
    async close() {
      process.off('exit', stopEmulators);
      await gateway.close();
      await emulators.close();
      await rm(dir, { recursive: true, force: true });
    },
  };
}

/** The stack that `npm run test:stack` keeps running, if this shell has entered one. */
export function keptStack(): TestStack | undefined {
  if (!process.env.VRELO_STACK) return undefined;
  return { address: currentStack(), close: () => Promise.resolve() };
}

/** The web build that `VRELO_APP` names, or a fresh one. */
export async function webApp(): Promise<string> {
  return process.env.VRELO_APP ?? exportLocalWebApp(join(LOCAL_DIR, 'web'));
}
