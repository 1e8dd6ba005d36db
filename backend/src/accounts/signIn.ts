import type { Language, verifyCode } from '@vrelo/core';
import { getAuth } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { failureCodesOf } from '../mail/failures';
import { sendMail } from '../mail/sendMail';
import { Refusal } from '../triggers/Refusal';
import { codeMail } from './codeMail';
import { randomCode, storeCode, tryCode } from './codes';
import { ensureAccount } from './ensureAccount';
import { profileRef } from './refs';
import { admitRequest, RESEND_PAUSE, withdrawRequest, type CodeRequest } from './requestLimits';

/** SMTP's answers for a mailbox that does not exist or cannot be named. */
const badMailboxSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([501, 550, 551, 553]),
});

/** Never looks at accounts, so neither its answer nor its timing tells whether one exists. */
export async function sendCode(request: CodeRequest, language: Language) {
  const pauseLeft = await admitRequest(request);
  if (pauseLeft > 0) return { resendIn: pauseLeft };

  const code = randomCode();
  try {
    await sendMail(codeMail(request.email, code, language));
  } catch (error) {
    const isOurFault = !badMailboxSchema.safeParse(error).success;
    const cause = failureCodesOf(error) ?? String(error);
    if (isOurFault) logger.error(`A sign-in code was not sent: ${cause}`);
    await withdrawRequest(request, { isRefunded: isOurFault });
    throw new Refusal(isOurFault ? 'mailFailed' : 'addressRejected');
  }
  // Stored last: a refunded request must give no guesses, and must leave the earlier code good.
  await storeCode(request.email, code, request.now);
  return { resendIn: RESEND_PAUSE };
}

/** Trades a good code for a custom token. Auth never learns the address, so none can be claimed. */
export async function redeemCode(
  { email, code, ...locale }: z.output<typeof verifyCode.request>,
  now: number,
) {
  const verdict = await tryCode(email, code, now);
  if (verdict !== 'accepted') throw new Refusal(verdict);

  const uid = await ensureAccount(email, now, locale);
  await profileRef(uid).update({ emailVerified: true });
  return { token: await getAuth().createCustomToken(uid) };
}
