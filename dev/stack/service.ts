import { execa, type Options } from 'execa';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import type { Server } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@vrelo/core';

export interface Service {
  close(): Promise<void>;
}

export interface Program extends Service {
  /** Rejects when the program ends first. */
  ready: Promise<void>;
  /** Rejects when the program ends without being asked to. */
  ended: Promise<void>;
}

interface ProgramOptions extends Pick<Options, 'cwd' | 'env'> {
  name: string;
  command: readonly [string, ...string[]];
  logFile: string;
  /** The program is ready once this answers with success. */
  readyUrl: string;
}

/** Long enough for a first run, which downloads the Firebase CLI and its emulator. */
const START_DEADLINE = 10 * MINUTE;

export async function startProgram({
  name,
  command: [file, ...args],
  logFile,
  readyUrl,
  ...options
}: ProgramOptions): Promise<Program> {
  await writeFile(logFile, '');
  const log = { file: logFile, append: true };
  // In its own process group, Ctrl-C reaches it once, from `close`: a second one skips its export.
  const child = execa(file, args, {
    ...options,
    detached: true,
    reject: false,
    stdio: ['ignore', log, log],
    buffer: false,
  });

  let state: 'running' | 'closing' | 'ended' = 'running';
  const ended = child.then(() => {
    const wasAsked = state === 'closing';
    state = 'ended';
    if (!wasAsked) throw new Error(`${name} stopped. See ${logFile}.`);
  });

  async function waitUntilAnswering() {
    const deadline = Date.now() + START_DEADLINE;
    while (state === 'running' && !(await answers(readyUrl))) {
      if (Date.now() > deadline) throw new Error(`${name} did not start. See ${logFile}.`);
      await sleep(300);
    }
  }

  return {
    ready: Promise.race([ended, waitUntilAnswering()]),
    ended,
    async close() {
      if (state === 'running' && child.pid !== undefined) {
        state = 'closing';
        process.kill(-child.pid, 'SIGINT');
      }
      await child;
    },
  };
}

const answers = (url: string) =>
  fetch(url).then(
    (response) => response.ok,
    () => false,
  );

export async function serve(server: Server, port: number, host: string): Promise<Service> {
  await once(server.listen(port, host), 'listening');
  return {
    close() {
      server.close();
      server.closeAllConnections();
      return Promise.resolve();
    },
  };
}
