import { attempt } from 'es-toolkit';
import { defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod';

/** Not a param, since the Firebase CLI stops to ask for one even if it has a default. */
const optional = (name: string, fallback: string) => ({
  value: () => process.env[name] || fallback,
});

const SETTINGS = {
  SMTP_URL: {
    param: defineSecret('SMTP_URL'),
    // A bare /, # or ? ends the host, so the url would name another server than was meant.
    schema: z.url({ protocol: /^smtps?$/, hostname: /./ }).regex(/^\w+:\/\/[^/#?]+([/?][^@#]*)?$/),
    expected:
      'a url such as smtps://user:password@smtp.example.com, and percent-encode any /, # or ? in the password (%2F, %23, %3F)',
  },
  SIGNING_KEY: {
    param: defineSecret('SIGNING_KEY'),
    schema: z.string().min(32),
    expected: 'at least 32 random characters',
  },
  MAIL_FROM: {
    param: defineString('MAIL_FROM', { description: 'The sender of every e-mail' }),
    schema: z.string().regex(/^(.*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/),
    expected: 'a sender such as Vrelo <vijesti@example.com>',
  },
  FUNCTIONS_URL: {
    param: defineString('FUNCTIONS_URL', { description: 'The public base url of the functions' }),
    schema: z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/$/, '')),
    expected: 'a url such as https://europe-west3-PROJECT.cloudfunctions.net',
  },
  MAIL_RATE: {
    param: optional('MAIL_RATE', '12'),
    schema: z.coerce.number().positive(),
    expected: 'the number of digests to send in a second, such as 12 or 0.5',
  },
  MAIL_CONNECTIONS: {
    param: optional('MAIL_CONNECTIONS', '8'),
    schema: z.coerce.number().int().min(1).max(100),
    expected: 'a whole number from 1 to 100',
  },
  DAILY_CODE_LIMIT: {
    param: optional('DAILY_CODE_LIMIT', '2000'),
    schema: z.coerce.number().int().min(0),
    expected: 'a whole number, such as 2000',
  },
};
type Settings = typeof SETTINGS;

/** A function can read only the secrets that it lists. */
export const SECRETS = { mail: SETTINGS.SMTP_URL.param, signing: SETTINGS.SIGNING_KEY.param };

/** Params have values only while a function runs. An error names the setting, never its value. */
export function setting<Name extends keyof Settings>(name: Name) {
  const { param, schema, expected } = SETTINGS[name];
  const value = param.value().trim();
  const { success, data } = schema.safeParse(value);
  if (success) return data as z.output<Settings[Name]['schema']>;
  throw new Error(`The setting ${name} is ${value ? 'not valid' : 'missing'}: give ${expected}.`);
}

const CONTACT_ADDRESS = optional('CONTACT_ADDRESS', '');

/** Goes with every request to a portal. Without one, it is the address that e-mails come from. */
export function contactAddress(): string | undefined {
  const written = CONTACT_ADDRESS.value().trim() || SETTINGS.MAIL_FROM.param.value();
  return /[\w.+-]+@[\w.-]+|https?:\/\/[!-'*-~]+/.exec(written)?.[0];
}

export function settingFaults(): string[] {
  const names = Object.keys(SETTINGS) as (keyof Settings)[];
  return names.flatMap((name) => attempt<unknown, Error>(() => setting(name))[0]?.message ?? []);
}
