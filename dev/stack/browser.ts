import { chromium, type LaunchOptions } from '@playwright/test';
import { execa } from 'execa';
import { existsSync } from 'node:fs';
import which from 'which';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findBrowser(): string | undefined {
  const candidates = [
    ...BROWSER_NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? []),
    chromium.executablePath(),
  ];
  return process.env.VRELO_BROWSER ?? candidates.find((path) => existsSync(path));
}

export async function installBrowserIfMissing(): Promise<void> {
  if (findBrowser()) return;
  const run = execa({ stdio: 'inherit' });
  // A bare container also lacks the browser's libraries, which Debian's package brings along.
  if (process.getuid?.() === 0 && existsSync('/etc/debian_version')) {
    await run`apt-get update -qq`;
    await run`apt-get install -y -qq chromium`;
  } else {
    await run`npx playwright install chromium`;
  }
}

export const browserOptions = (): LaunchOptions => ({
  executablePath: findBrowser(),
  args: [
    // Lets a test switch between Wi-Fi and cellular.
    '--enable-blink-features=NetInfoDownlinkMax',
    // Replayed articles link to real portals, which no test or benchmark may contact.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
});
