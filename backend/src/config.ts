import { defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod';

const SETTINGS = {
  SMTP_URL: {
    param: defineSecret('SMTP_URL'),
    schema: z.url({ protocol: /^smtps?$/, hostname: /./ }),
    expected: 'a url such as smtps://user:password@smtp.example.com',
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
};

/** A function can read only the secrets that it lists. */
export const SECRETS = { mail: SETTINGS.SMTP_URL.param, signing: SETTINGS.SIGNING_KEY.param };

/** Params have values only while a function runs. An error names the setting, never its value. */
export function setting(name: keyof typeof SETTINGS): string {
  const { param, schema, expected } = SETTINGS[name];
  const value = param.value().trim();
  const { success, data } = schema.safeParse(value);
  if (success) return data;
  throw new Error(`The setting ${name} is ${value ? 'not valid' : 'missing'}: give ${expected}.`);
}

const CONTACT_ADDRESS = defineString('CONTACT_ADDRESS', {
  description: 'An e-mail address or a page at which portals can reach the operator',
  default: '',
});

/** Goes with every request to a portal. Without one, it is the address that e-mails come from. */
export function contactAddress(): string | undefined {
  const written = CONTACT_ADDRESS.value().trim() || SETTINGS.MAIL_FROM.param.value();
  return /[\w.+-]+@[\w.-]+|https?:\/\/[!-'*-~]+/.exec(written)?.[0];
}
