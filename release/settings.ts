const SETTING_NAMES = [
  'FIREBASE_PROJECT_ID',
  'FIREBASE_API_KEY',
  'FIREBASE_APP_ID',
  'MAIL_FROM',
  'FUNCTIONS_URL',
];

/** The Firebase CLI deploys these with the functions. Secrets go to Secret Manager instead. */
const FUNCTION_SETTING_NAMES = [
  'MAIL_FROM',
  'FUNCTIONS_URL',
  'CONTACT_ADDRESS',
  'MAIL_RATE',
  'MAIL_CONNECTIONS',
  'DAILY_CODE_LIMIT',
];

/** Keeps Metro from swapping dev/ in, whatever the shell has set, and Expo off the network. */
export const RELEASE_BUILD = { VRELO_LOCAL: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

type Environment = Record<string, string | undefined>;

export function requireSettings(environment: Environment): void {
  const missing = SETTING_NAMES.filter((name) => !environment[name]?.trim());
  if (missing.length > 0)
    throw new Error(`Set ${missing.join(', ')} in the environment or in .env (see .env.example).`);
}

export function functionsDotenv(environment: Environment): string {
  return FUNCTION_SETTING_NAMES.filter((name) => environment[name])
    .map((name) => `${name}=${JSON.stringify(environment[name])}\n`)
    .join('');
}
