import type { Language } from '@vrelo/core';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { failureCodesOf } from '../mail/failureCodes';
import { sendMail } from '../mail/sendMail';
import { codeMail } from './codeMail';
import { randomCode, storeCode } from './codes';
import { refusalFor } from './refusals';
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
    throw refusalFor(isOurFault ? 'mailFailed' : 'addressRejected');
  }
  // Stored last: a refunded request must give no guesses, and must leave the earlier code good.
  await storeCode(request.email, code, request.now);
  return { resendIn: RESEND_PAUSE };
}
