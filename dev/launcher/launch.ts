import { mkdir, rm } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { MINUTE } from '@vrelo/core';
import { requireJava, startEmulators } from '../stack/emulators';
import { enterStack, gatewayOrigin, portalsOrigin, type StackAddress } from '../stack/environment';
import { startMetro } from '../stack/expo';
import { startGateway } from '../stack/gateway';
import { runJob } from '../stack/jobs';
import { choosePorts } from '../stack/ports';
import { LOCAL_DIR, LOOPBACK, loopbackOrigin, ROOT } from '../stack/project';
import type { Service } from '../stack/service';
import { startNewsSupply } from './newsSupply';
import type { StartOptions } from './options';
import { startTicker } from './ticker';

/** Takes a service as it starts, so that it is closed however the run ends. */
export type Keep = <T extends Service>(starting: Promise<T>) => Promise<T>;

/** Starts all of Vrelo. It settles only when one of the programs ends. */
export async function launch(options: StartOptions, keep: Keep): Promise<void> {
  const { news, host, bindHost, port } = options;
  await requireJava();
  const ports = await choosePorts({ gateway: port, metro: port + 1, portals: port + 2 });
  const stack = { host, ports };
  enterStack(stack);

  // Stored links hold the sample portals' address, so each address keeps its own data.
  const dir = join(LOCAL_DIR, `${news.kind}-${host}-${port}`);
  const dataDir = join(dir, 'data');
  const appLog = join(dir, 'app.log');
  await mkdir(dir, { recursive: true });
  // A stored article never changes its time, so a replay can reach the present only from empty.
  if (news.kind === 'replay') await rm(dataDir, { recursive: true, force: true });

  console.log('1/4 Starting the portals');
  const { catalogue } = await keep(startNewsSupply(stack, options));

  console.log('2/4 Starting the emulators and the app server');
  const programs = await Promise.all([
    keep(startEmulators(stack, { dir, dataDir })),
    keep(startMetro(stack, appLog)),
  ]);
  await Promise.all(programs.map((program) => program.ready));
  await keep(startGateway(ports, { bindHost, app: loopbackOrigin(ports.metro) }));

  console.log(`3/4 Reading the feeds of ${catalogue.length} portals`);
  const { loadCatalogue } = await import('../../backend/src/sources/loadCatalogue');
  await loadCatalogue(catalogue, Date.now());
  await Promise.all([
    runJob(stack, 'ingest').then(() => console.log('4/4 Building the app')),
    buildWebBundle(loopbackOrigin(ports.metro), appLog),
  ]);
  await keep(startTicker(stack, news.kind === 'live' ? 5 * MINUTE : MINUTE));

  printAddresses(stack, options, dir);
  await Promise.race(programs.map((program) => program.ended));
}

/** Metro builds on the first request, which would otherwise be a long blank page. */
async function buildWebBundle(metro: string, logFile: string): Promise<void> {
  const page = await (await fetch(metro)).text();
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1];
  const built = bundle === undefined ? undefined : await fetch(new URL(bundle, metro));
  if (!built?.ok) throw new Error(`The app did not build. See ${logFile}.`);
  await built.body?.cancel();
}

function printAddresses(stack: StackAddress, { news, host }: StartOptions, dir: string): void {
  const rows = {
    App: gatewayOrigin(stack),
    Phone:
      host === LOOPBACK
        ? 'start with "npm start -- --lan"'
        : `exp://${host}:${stack.ports.metro} in Expo Go`,
    ...(news.kind === 'samples' && { Portals: portalsOrigin(stack) }),
    'Data, logs': relative(ROOT, dir),
  };
  const lines = Object.entries(rows).map(([name, value]) => `  ${name.padEnd(12)}${value}`);
  console.log(`\nVrelo is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`);
}
