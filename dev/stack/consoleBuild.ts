import { execa } from 'execa';
import { join } from 'node:path';
import { LOCAL_DIR, ROOT } from './project';

export const CONSOLE_PATH = '/console';
export const CONSOLE_DIR = join(LOCAL_DIR, 'console');

/** The console as a release would build it, but connected to the gateway that serves it. */
export async function buildLocalConsole(): Promise<void> {
  const inAdmin = execa({ cwd: join(ROOT, 'admin'), env: { NODE_ENV: 'production' } });
  await inAdmin`npx vite build --mode emulators --base ${CONSOLE_PATH}/ --outDir ${CONSOLE_DIR} --emptyOutDir`;
}
