import { execa } from 'execa';
import { join } from 'node:path';
import type { StackAddress } from './environment';
import { LOOPBACK, loopbackOrigin, PROJECT_ID, ROOT } from './project';
import { startProgram, type Program } from './service';

const APP_DIR = join(ROOT, 'mobile');

/** The app's configuration takes no build without these. */
export const MADE_UP_SETTINGS = {
  FIREBASE_PROJECT_ID: PROJECT_ID,
  FIREBASE_API_KEY: 'local',
  FIREBASE_APP_ID: 'local',
  PUBLISHER_NAME: 'Vrelo',
  PUBLISHER_EMAIL: 'redakcija@vrelo.test',
  PRIVACY_URL: 'https://vrelo.test/privacy',
  ACCOUNT_DELETION_URL: 'https://vrelo.test/settings',
  BUILD_NUMBER: '1',
};

const LOCAL_BUILD = {
  ...MADE_UP_SETTINGS,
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
      EXPO_PUBLIC_GATEWAY_HOST: host,
      EXPO_PUBLIC_GATEWAY_PORT: String(ports.gateway),
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    logFile,
    readyUrl: `${loopbackOrigin(ports.metro)}/status`,
  });
}

/** Builds a debug app for a phone on a cable. It loads its code from the running Metro. */
export async function installOnPhone(platform: 'android' | 'ios'): Promise<void> {
  const { failed } = await execa('npx', ['expo', `run:${platform}`, '--device', '--no-bundler'], {
    cwd: APP_DIR,
    // It asks which phone and which signing team to use.
    env: { ...LOCAL_BUILD, EXPO_UNSTABLE_HEADLESS: '0' },
    stdio: 'inherit',
    reject: false,
  });
  if (failed) console.error('The app was not installed on the phone. See docs/phones.md.');
}

/** The web app as a release would build it, but connected to the gateway that serves it. */
export async function exportLocalWebApp(outDir: string): Promise<string> {
  await execa('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outDir], {
    cwd: APP_DIR,
    env: LOCAL_BUILD,
  });
  return outDir;
}
