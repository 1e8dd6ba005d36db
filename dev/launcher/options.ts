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
  /** The phone on which to install a debug build. */
  phone?: 'android' | 'ios';
}

const MOST_DAYS = 30;
const DEFAULT_PORT = '8080';
const USAGE = `Usage: npm start -- [--live | --replay FILE [--days 1]] [--lan] [--phone android|ios | --port ${DEFAULT_PORT}]`;

export function readStartOptions(args: string[]): StartOptions {
  const { live, replay, days, lan, phone, port } = parseFlags(args);
  if (live && replay !== undefined)
    throw new Error(`Choose --live or --replay, not both. ${USAGE}`);
  const pastDays = Number(days ?? 1);
  if (!(pastDays > 0 && pastDays <= MOST_DAYS) || (days !== undefined && replay === undefined)) {
    throw new Error(`--days goes with --replay, and takes a number up to ${MOST_DAYS}. ${USAGE}`);
  }
  if (!/^\d+$/.test(port) || Number(port) < 1024 || Number(port) > 65_000) {
    throw new Error(`--port takes a number from 1024 to 65000. ${USAGE}`);
  }
  if (phone !== undefined && phone !== 'android' && phone !== 'ios')
    throw new Error(`--phone takes android or ios. ${USAGE}`);
  if (phone && port !== DEFAULT_PORT)
    throw new Error(`A debug build looks only at the default port. ${USAGE}`);
  const isOnLan = lan === true || phone !== undefined;
  return {
    // npm runs scripts in the project's root, and INIT_CWD is where the user typed the path.
    news:
      replay === undefined
        ? { kind: live ? 'live' : 'samples' }
        : { kind: 'replay', file: resolve(process.env.INIT_CWD ?? '', replay), days: pastDays },
    host: isOnLan ? lanAddress() : LOOPBACK,
    bindHost: isOnLan ? '0.0.0.0' : LOOPBACK,
    port: Number(port),
    phone,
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
        phone: { type: 'string' },
        port: { type: 'string', default: DEFAULT_PORT },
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
  if (!network) throw new Error('A phone needs a network, and this machine is on none.');
  return network.address;
}
