import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { LOOPBACK } from '../stack/project';

export type NewsSupply =
  { kind: 'samples' } | { kind: 'live' } | { kind: 'replay'; file: string; days: number };

export interface StartOptions {
  news: NewsSupply;
  /** The address that browsers and phones use. */
  host: string;
  bindHost: string;
  /** The app's port. The other public ports follow it. */
  port: number;
}

const MOST_DAYS = 30;
const USAGE = 'Usage: npm start -- [--live | --replay FILE [--days 1]] [--lan] [--port 8080]';

export function readStartOptions(args: string[]): StartOptions {
  const { live, replay, days, lan, port } = parseFlags(args);
  if (live && replay !== undefined)
    throw new Error(`Choose --live or --replay, not both. ${USAGE}`);
  const pastDays = Number(days ?? 1);
  if (!(pastDays > 0 && pastDays <= MOST_DAYS) || (days !== undefined && replay === undefined)) {
    throw new Error(`--days goes with --replay, and takes a number up to ${MOST_DAYS}. ${USAGE}`);
  }
  if (!/^\d+$/.test(port) || Number(port) < 1024 || Number(port) > 65_000) {
    throw new Error(`--port takes a number from 1024 to 65000. ${USAGE}`);
  }
  return {
    // npm runs scripts in the project's root, and INIT_CWD is where the user typed the path.
    news:
      replay === undefined
        ? { kind: live ? 'live' : 'samples' }
        : { kind: 'replay', file: resolve(process.env.INIT_CWD ?? '', replay), days: pastDays },
    host: lan ? lanAddress() : LOOPBACK,
    bindHost: lan ? '0.0.0.0' : LOOPBACK,
    port: Number(port),
  };
}

function parseFlags(args: string[]) {
  try {
    return parseArgs({
      args,
      options: {
        live: { type: 'boolean' },
        replay: { type: 'string' },
        days: { type: 'string' },
        lan: { type: 'boolean' },
        port: { type: 'string', default: '8080' },
      },
    }).values;
  } catch (error) {
    throw new Error(`${(error as Error).message}. ${USAGE}`);
  }
}

function lanAddress(): string {
  const network = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!network) throw new Error('--lan needs a network, and this machine is on none.');
  return network.address;
}
