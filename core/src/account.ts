import * as z from 'zod';
import { refusalOf, type Callable } from './callable';
import { rawText } from './fields';
import { HOME_TIME_ZONE, MINUTE } from './time';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 10 * MINUTE;
export const DIGEST_HOURS = [6, 7, 8, 9, 10] as const;
export const DEFAULT_DIGEST_HOUR = 7;

export const languageSchema = z.enum(['bs', 'en']);
export type Language = z.infer<typeof languageSchema>;

/** Exactly one bare address, so it can name no second recipient and start no header. */
export const emailSchema = rawText(254).trim().toLowerCase().max(254).pipe(z.email());

/** People copy a code with the spaces or the dash that made it readable. */
export const codeSchema = rawText(CODE_LENGTH)
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d*$/)
  .length(CODE_LENGTH);

/** The shape of an IANA name, which is as much as the security rules can check. */
export const timeZoneSchema = z.string().regex(/^[A-Za-z][\w+/-]{0,63}$/);

/** The part of a profile that its owner may change. */
export const profileSettingsSchema = z.object({
  digestEnabled: z.boolean(),
  digestHour: z.literal(DIGEST_HOURS),
  timezone: timeZoneSchema,
  language: languageSchema,
  /** Orders the owner's changes, so that a slow one cannot undo a later. */
  changedAt: z.int().optional(),
});
export type ProfileSettings = z.infer<typeof profileSettingsSchema>;

export const profileSchema = profileSettingsSchema.extend({
  userId: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

const signInRefusalSchema = z.enum([
  'tooManyRequests',
  'addressRejected',
  'mailFailed',
  'wrongCode',
  'expiredCode',
  'tooManyTries',
]);
export type SignInRefusal = z.infer<typeof signInRefusalSchema>;

export type SignInProblem = SignInRefusal | 'invalidEmail' | 'incompleteCode' | 'unreachable';

export function signInProblemOf(error: unknown): SignInProblem {
  return signInRefusalSchema.safeParse(refusalOf(error)).data ?? 'unreachable';
}

const waitSchema = z.object({ details: z.object({ retryAt: z.number() }) });

/** When a call that was refused as one too many may be repeated, by the server's clock. */
export function retryTimeOf(error: unknown): number | undefined {
  return waitSchema.safeParse(error).data?.details.retryAt;
}

/** The app and the console say the same. */
export const SIGN_IN_PROBLEMS: Record<Language, Record<SignInProblem, string>> = {
  en: {
    invalidEmail: 'Enter one address, such as name@example.com.',
    incompleteCode: 'Enter all six digits.',
    tooManyRequests: 'Too many codes were requested. Try again later.',
    addressRejected: "Mail can't be delivered to this address. Check it for typos.",
    mailFailed: "We couldn't send the e-mail. Try again in a moment.",
    wrongCode: "That code isn't right. Try again.",
    expiredCode: 'That code has expired. Ask for a new one.',
    tooManyTries: 'Too many wrong tries. Ask for a new code.',
    unreachable: "Vrelo can't be reached. Check your connection and try again.",
  },
  bs: {
    invalidEmail: 'Unesite jednu adresu, npr. ime@example.com.',
    incompleteCode: 'Unesite svih šest cifara.',
    tooManyRequests: 'Zatraženo je previše kodova. Pokušajte kasnije.',
    addressRejected: 'Na ovu adresu nije moguće dostaviti poštu. Provjerite je li tačna.',
    mailFailed: 'Nismo uspjeli poslati poruku. Pokušajte ponovo za trenutak.',
    wrongCode: 'Kod nije ispravan. Pokušajte ponovo.',
    expiredCode: 'Kod je istekao. Zatražite novi.',
    tooManyTries: 'Previše pogrešnih pokušaja. Zatražite novi kod.',
    unreachable: 'Vrelo nije dostupno. Provjerite vezu i pokušajte ponovo.',
  },
};

export const requestCode = {
  name: 'requestCode',
  request: z.object({ email: emailSchema, language: languageSchema.default('bs') }),
  /** How long until another code may be sent: a duration, as the caller's clock may be wrong. */
  response: z.object({ resendIn: z.int() }),
} satisfies Callable;

export const verifyCode = {
  name: 'verifyCode',
  /** The language and the time zone are only a new profile's first values. */
  request: requestCode.request.extend({
    code: codeSchema,
    /** A random secret of the client's. With it, a call whose answer was lost can be repeated. */
    attemptId: z.string().min(32).max(64).nullish(),
    /** The reader turned the digest on before signing in. */
    wantsDigest: z.boolean().nullish(),
    timezone: timeZoneSchema.catch(HOME_TIME_ZONE).default(HOME_TIME_ZONE),
  }),
  response: z.object({ token: z.string() }),
} satisfies Callable;

export const deleteAccount = {
  name: 'deleteAccount',
  request: z.object({}).nullish(),
  response: z.null(),
} satisfies Callable;
