import { execa } from 'execa';
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import which from 'which';
import { bundleFunctions } from '../../release/bundleFunctions';
import { functionSecrets, functionSettings, jobRunnerUrl, type StackAddress } from './environment';
import type { Ports } from './ports';
import { LOOPBACK, loopbackOrigin, PROJECT_ID, ROOT } from './project';
import { startProgram, type Program } from './service';

interface EmulatorOptions {
  /** Holds the generated Firebase project and its logs. */
  dir: string;
  /** Where the data is kept between runs. Without it, nothing is kept. */
  dataDir?: string;
}

export async function requireJava(): Promise<void> {
  const { failed } = await execa('java', ['-version'], { reject: false });
  if (failed)
    throw new Error('Java is missing. The Firestore emulator needs Java 11 or newer on PATH.');
}

export async function startEmulators(
  stack: StackAddress,
  { dir, dataDir }: EmulatorOptions,
): Promise<Program> {
  await requireJava();
  await writeProject(stack, dir);
  if (dataDir) await mkdir(dataDir, { recursive: true });
  // The CLI finds "its" emulators through a file in the temporary folder, so stacks share none.
  const privateTmp = await mkdtemp(join(tmpdir(), 'vrelo-'));

  const program = await startProgram({
    name: 'The Firebase emulators',
    command: [
      ...(await firebaseCommand()),
      ...['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
      ...(dataDir ? ['--import', dataDir, '--export-on-exit'] : []),
    ],
    cwd: dir,
    env: {
      TMPDIR: privateTmp,
      CI: 'true',
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    logFile: join(dir, 'emulators.log'),
    readyUrl: jobRunnerUrl(stack),
  });
  return {
    ...program,
    async close() {
      await program.close();
      await rm(privateTmp, { recursive: true, force: true });
    },
  };
}

async function firebaseCommand(): Promise<[string, ...string[]]> {
  const isInstalled = await which('firebase', { nothrow: true });
  return isInstalled ? ['firebase'] : ['npx', '-y', 'firebase-tools@14.27.0'];
}

/** Running emulators watch these files, so writing them again reloads the functions and rules. */
export async function writeProject(stack: StackAddress, dir: string): Promise<void> {
  const outDir = join(dir, 'functions');
  await bundleFunctions({
    entry: join(ROOT, 'dev/functions/index.ts'),
    outDir,
    conditions: ['local'],
  });
  await writeFile(join(outDir, '.env.local'), toDotenv(functionSettings(stack)));
  await writeFile(join(outDir, '.secret.local'), toDotenv(functionSecrets(stack)));
  await copyFile(join(ROOT, 'firestore.rules'), join(dir, 'firestore.rules'));
  await writeFile(join(dir, 'firebase.json'), JSON.stringify(firebaseConfig(stack.ports)));
}

const toDotenv = (settings: Record<string, string>) =>
  Object.entries(settings)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('');

function firebaseConfig(ports: Ports) {
  const at = (port: number) => ({ host: LOOPBACK, port });
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: at(ports.auth),
      firestore: { ...at(ports.firestore), websocketPort: ports.firestoreSocket },
      functions: at(ports.functions),
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: { enabled: false },
    },
  };
}

/** The Auth emulator revokes the sessions of every account that it imports. This undoes that. */
export async function restoreSessions({ auth }: Ports): Promise<void> {
  const accounts = `${loopbackOrigin(auth)}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
  async function call(method: string, request: object): Promise<unknown> {
    const response = await fetch(`${accounts}:${method}`, {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify(request),
    });
    if (!response.ok) throw new Error(`The Auth emulator refused: ${await response.text()}`);
    return response.json();
  }
  const { userInfo = [] } = (await call('query', {})) as { userInfo?: { localId: string }[] };
  for (const { localId } of userInfo) await call('update', { localId, validSince: '1' });
}
