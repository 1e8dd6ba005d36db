import getPort, { portNumbers } from 'get-port';
import { randomInt } from 'node:crypto';

const SERVICES = [
  'gateway',
  'metro',
  'portals',
  'inbox',
  'smtp',
  'firestore',
  'firestoreSocket',
  'auth',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof SERVICES)[number], number>;

/** Takes the `fixed` ports, or refuses when one is busy, and finds free ones for the rest. */
export async function choosePorts(fixed: Partial<Ports> = {}): Promise<Ports> {
  // Below the ephemeral range, where an outgoing connection could take a port before its server.
  const firstCandidate = randomInt(12_000, 31_000);
  const chosen: Partial<Ports> = {};
  for (const service of SERVICES) {
    const wanted = fixed[service];
    const port = await getPort({ port: wanted ?? portNumbers(firstCandidate, 32_000) });
    if (wanted !== undefined && port !== wanted) {
      throw new Error(
        `Port ${wanted} is busy. Stop what uses it, or move Vrelo with "npm start -- --port 9080".`,
      );
    }
    chosen[service] = port;
  }
  return chosen as Ports;
}
