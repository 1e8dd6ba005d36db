import { execa } from 'execa';
import { join } from 'node:path';
import type { StackAddress } from './environment';
import { LOOPBACK, loopbackOrigin, ROOT } from './project';
import { startProgram, type Program } from './service';

const APP_DIR = join(ROOT, 'mobile');

const LOCAL_BUILD = {
  VRELO_LOCAL: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function startMetro({ host, ports }: StackAddress, logFile: string): Promise<Program> {
  return startProgram({
    name: 'The app server',
    command: [
      'npx',
      'expo',
      'start',
      host === LOOPBACK ? '--localhost' : '--lan',
      '--port',
      String(ports.metro),
    ],
    cwd: APP_DIR,
    env: {
      ...LOCAL_BUILD,
      EXPO_PUBLIC_GATEWAY_PORT: String(ports.gateway),
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    logFile,
    readyUrl: `${loopbackOrigin(ports.metro)}/status`,
  });
}

/** The web app as a release would build it, but connected to the gateway that serves it. */
export async function exportLocalWebApp(outDir: string): Promise<string> {
  await execa('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outDir], {
    cwd: APP_DIR,
    env: LOCAL_BUILD,
  });
  return outDir;
}
