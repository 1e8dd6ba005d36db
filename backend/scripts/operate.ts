import { existsSync } from 'node:fs';
import { applicationDefault } from 'firebase-admin/app';

const NO_CREDENTIALS =
  'Set GOOGLE_APPLICATION_CREDENTIALS to a service account key, or run "gcloud auth application-default login".';

const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/**
 * Runs an operator's command against the project in the settings, and prints its answer. The
 * database connects as it is imported, so `command` must import whatever uses it.
 */
export async function operate(command: () => Promise<string>): Promise<void> {
  try {
    if (existsSync('.env')) process.loadEnvFile();
    await chooseProject();
    console.log(await command());
  } catch (error) {
    console.error(messageOf(error));
    process.exitCode = 1;
  }
}

export function requireSetting(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`Set ${name} in the environment or in .env (see .env.example).`);
  return value;
}

async function chooseProject(): Promise<void> {
  const projectId = requireSetting('FIREBASE_PROJECT_ID');
  // Outranks the project that the credentials or gcloud would choose.
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId });

  const emulator = process.env.FIRESTORE_EMULATOR_HOST;
  console.log(`Project: ${projectId}${emulator ? `, in the emulator at ${emulator}` : ''}`);
  if (emulator) return;
  try {
    await applicationDefault().getAccessToken();
  } catch (error) {
    throw new Error(`${NO_CREDENTIALS}\n${messageOf(error)}`, { cause: error });
  }
}
