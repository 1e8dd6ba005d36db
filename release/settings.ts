/** These are built into the app, where anyone can read them. */
export const APP_SETTING_NAMES = [
  'FIREBASE_PROJECT_ID',
  'FIREBASE_API_KEY',
  'FIREBASE_APP_ID',
  'PUBLISHER_NAME',
  'PUBLISHER_EMAIL',
  'PRIVACY_URL',
  'ACCOUNT_DELETION_URL',
  'BUILD_NUMBER',
] as const;

const WEB_ADDRESS = {
  pattern: /^https:\/\/[^\s/]\S*$/,
  name: 'an address that starts with https://',
};
const FORMS: Partial<Record<string, typeof WEB_ADDRESS>> = {
  PUBLISHER_EMAIL: { pattern: /^[\w.+-]+@[\w.-]+$/, name: 'a bare e-mail address' },
  PRIVACY_URL: WEB_ADDRESS,
  ACCOUNT_DELETION_URL: WEB_ADDRESS,
  BUILD_NUMBER: { pattern: /^[1-9]\d{0,8}$/, name: 'a whole number from 1 to 999999999' },
};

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

/** Throws an error that names each missing setting, or the first of a wrong form. */
export function readSettings<Name extends string>(
  environment: Environment,
  names: readonly Name[],
) {
  const settings = names.map((name) => [name, environment[name]?.trim() ?? ''] as const);
  const missing = settings.flatMap(([name, value]) => (value ? [] : name));
  if (missing.length > 0)
    throw new Error(`Set ${missing.join(', ')} in the environment or in .env (see .env.example).`);
  for (const [name, value] of settings) {
    const form = FORMS[name];
    if (form && !form.pattern.test(value)) throw new Error(`${name} must be ${form.name}.`);
  }
  return Object.fromEntries(settings) as Record<Name, string>;
}

export function requireSettings(environment: Environment): void {
  readSettings(environment, [...APP_SETTING_NAMES, 'MAIL_FROM', 'FUNCTIONS_URL']);
}

export function functionsDotenv(environment: Environment): string {
  return FUNCTION_SETTING_NAMES.filter((name) => environment[name])
    .map((name) => `${name}=${JSON.stringify(environment[name])}\n`)
    .join('');
}
