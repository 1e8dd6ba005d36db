import { MINUTE } from '@vrelo/core';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buildLocalConsole } from '../stack/consoleBuild';
import { requireJava, restoreSessions, startEmulators } from '../stack/emulators';
import { enterStack, functionsUrl, type StackAddress } from '../stack/environment';
import { installOnPhone, startMetro } from '../stack/expo';
import { startGateway } from '../stack/gateway';
import { importBacklog, runJob, startTicker } from '../stack/jobs';
import { startMailServer } from '../stack/mailServer';
import { choosePorts } from '../stack/ports';
import { LOCAL_DIR, loopbackOrigin } from '../stack/project';
import type { Service } from '../stack/service';
import { startNewsSupply } from './newsSupply';
import type { StartOptions } from './options';
import { printAddresses } from './printAddresses';
import { seed } from './seed';

/** Takes a service as it starts, so that it is closed however the run ends. */
export type Keep = <T extends Service>(starting: Promise<T>) => Promise<T>;

/** Starts all of Vrelo. It settles only when one of the programs ends. */
export async function launch(options: StartOptions, keep: Keep): Promise<void> {
  const { news, host, bindHost, port } = options;
  await requireJava();
  const ports = await choosePorts({
    gateway: port,
    metro: port + 1,
    portals: port + 2,
    inbox: port + 3,
  });
  const stack = { host, ports };
  enterStack(stack);

  // Stored links hold the sample portals' address, so each address keeps its own data.
  const dir = join(LOCAL_DIR, `${news.kind}-${host}-${port}`);
  const dataDir = join(dir, 'data');
  const appLog = join(dir, 'app.log');
  await mkdir(dir, { recursive: true });
  // A stored article never changes its time, so a replay can reach the present only from empty.
  if (news.kind === 'replay') await rm(dataDir, { recursive: true, force: true });

  console.log('1/4 Starting the portals and the mail server');
  const { catalogue } = await keep(startNewsSupply(stack, options));
  await keep(startMailServer(ports, dir));

  console.log('2/4 Starting the emulators and the app server');
  const programs = await Promise.all([
    keep(startEmulators(stack, { dir, dataDir })),
    keep(startMetro(stack, appLog)),
  ]);
  await Promise.all(programs.map((program) => program.ready));
  await restoreSessions(ports);
  await keep(startGateway(ports, { bindHost, app: loopbackOrigin(ports.metro) }));

  console.log(`3/4 Reading the feeds of ${catalogue.length} portals`);
  await seed(catalogue);
  await Promise.all([
    importBacklog(() => runJob(stack, 'ingest')).then(() =>
      console.log('4/4 Building the app and the console'),
    ),
    buildLocalConsole(),
    warmFunctions(stack),
    buildWebBundle(loopbackOrigin(ports.metro), appLog),
  ]);
  await keep(startTicker(stack, news.kind === 'live' ? 5 * MINUTE : MINUTE));
  if (options.phone) await installOnPhone(options.phone);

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

/** A browser loads six pictures at once, and its other requests wait behind them. */
const FIRST_CALLS = [...Array<string>(6).fill('picture'), 'related', 'search'];

/** The emulator starts a process for each simultaneous call. Any answer, even a refusal, will do. */
async function warmFunctions(stack: StackAddress): Promise<void> {
  await Promise.all(
    FIRST_CALLS.map((name) => fetch(`${functionsUrl(stack)}/${name}`, { method: 'OPTIONS' })),
  );
}
