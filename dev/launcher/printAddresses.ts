import { relative } from 'node:path';
import app from '../../mobile/package.json';
import { CONSOLE_PATH } from '../stack/consoleBuild';
import { gatewayOrigin, portalsOrigin, type StackAddress } from '../stack/environment';
import { LOOPBACK, loopbackOrigin, ROOT } from '../stack/project';
import type { StartOptions } from './options';
import { LOCAL_EDITOR } from './seed';

const SDK = Number.parseInt(app.dependencies.expo);

/** The stores' Expo Go runs only one SDK, which may not be ours. */
const phoneRows = ({ host, ports }: StackAddress) => ({
  Phone: `exp://${host}:${ports.metro} in Expo Go for SDK ${SDK}`,
  Android: `get that from https://expo.dev/go?sdkVersion=${SDK}&platform=android&device=true`,
  iPhone: 'with Xcode and a cable, start with "npm start -- --phone ios"',
});

export function printAddresses(
  stack: StackAddress,
  { news, host }: StartOptions,
  dir: string,
): void {
  const rows = {
    App: gatewayOrigin(stack),
    ...(host === LOOPBACK ? { Phone: 'start with "npm start -- --lan"' } : phoneRows(stack)),
    Console: `${gatewayOrigin(stack)}${CONSOLE_PATH}/  (sign in as ${LOCAL_EDITOR})`,
    Inbox: `${loopbackOrigin(stack.ports.inbox)}  (sign-in codes and digests arrive here)`,
    ...(news.kind === 'samples' && { Portals: portalsOrigin(stack) }),
    'Data, logs': relative(ROOT, dir),
  };
  const lines = Object.entries(rows).map(([name, value]) => `  ${name.padEnd(12)}${value}`);
  console.log(`\nVrelo is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`);
}
