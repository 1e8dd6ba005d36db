import { relative } from 'node:path';
import { CONSOLE_PATH } from '../stack/consoleBuild';
import { gatewayOrigin, portalsOrigin, type StackAddress } from '../stack/environment';
import { LOOPBACK, loopbackOrigin, ROOT } from '../stack/project';
import type { StartOptions } from './options';
import { LOCAL_EDITOR } from './seed';

export function printAddresses(
  stack: StackAddress,
  { news, host }: StartOptions,
  dir: string,
): void {
  const rows = {
    App: gatewayOrigin(stack),
    Phone:
      host === LOOPBACK
        ? 'start with "npm start -- --lan"'
        : `exp://${host}:${stack.ports.metro} in Expo Go`,
    Console: `${gatewayOrigin(stack)}${CONSOLE_PATH}/  (sign in as ${LOCAL_EDITOR})`,
    Inbox: `${loopbackOrigin(stack.ports.inbox)}  (sign-in codes and digests arrive here)`,
    ...(news.kind === 'samples' && { Portals: portalsOrigin(stack) }),
    'Data, logs': relative(ROOT, dir),
  };
  const lines = Object.entries(rows).map(([name, value]) => `  ${name.padEnd(12)}${value}`);
  console.log(`\nVrelo is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`);
}
