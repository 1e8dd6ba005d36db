import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startEmulators } from './emulators';
import { currentStack, type StackAddress } from './environment';
import { exportLocalWebApp } from './expo';
import { startGateway } from './gateway';
import { startMailServer } from './mailServer';
import { choosePorts } from './ports';
import { LOCAL_DIR, LOOPBACK, ROOT } from './project';
import type { Service } from './service';

export interface TestStack extends Service {
  address: StackAddress;
}

/** Empty emulators on free ports, so that tests can run beside `npm start` and each other. */
export async function startTestStack(app?: string): Promise<TestStack & { dir: string }> {
  // Not in .local: the emulator would not notice changed functions below a hidden folder.
  const dir = await mkdtemp(join(tmpdir(), 'vrelo-test-'));
  await symlink(join(ROOT, 'node_modules'), join(dir, 'node_modules'));
  const address = { host: LOOPBACK, ports: await choosePorts() };
  const emulators = await startEmulators(address, { dir });
  const stopEmulators = () => void emulators.close();
  process.once('exit', stopEmulators);
  await emulators.ready;
  const gateway = await startGateway(address.ports, { bindHost: LOOPBACK, app });
  const mail = await startMailServer(address.ports, dir);
  return {
    address,
    dir,
    async close() {
      process.off('exit', stopEmulators);
      await gateway.close();
      await mail.close();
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
