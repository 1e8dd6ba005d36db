import { MINUTE, type Language, type verifyCode } from '@vrelo/core';
import { getAuth } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import type * as z from 'zod';
import { inTransaction } from '../db/firestore';
import { MailError, mailFaultOf } from '../mail/failures';
import { sendMail } from '../mail/sendMail';
import { Refusal } from '../triggers/Refusal';
import { readCodeAllowances, requireCodeAllowances, type SignInCall } from './codeLimits';
import { codeMail } from './codeMail';
import { newCode, readCodeState, tryCode, writeCodeState } from './codes';
import { ensureAccount } from './ensureAccount';
import { profileRef } from './refs';

const RESEND_PAUSE = MINUTE;

/** Neither its answer nor its timing tells whether a reader has an account. */
export async function sendCode(call: SignInCall, language: Language) {
  const { email, now } = call;
  const { digits, code } = newCode(email, now);
  // Stored first, since a server can deliver a message long before it says so.
  const earlier = await inTransaction(async (tx) => {
    const state = await readCodeState(tx, email);
    if (state.pausedUntil > now) return state;
    for (const allowance of await requireCodeAllowances(tx, call)) allowance.spend();
    writeCodeState(tx, call, { code, pausedUntil: now + RESEND_PAUSE });
    return state;
  });
  if (earlier.pausedUntil > now) return { resendIn: earlier.pausedUntil - now };

  const refusal = await sendMail(codeMail(email, digits, language)).then(() => null, refusalFor);
  if (!refusal) return { resendIn: RESEND_PAUSE };

  await inTransaction(async (tx) => {
    const state = await readCodeState(tx, email);
    const refunded = refusal === 'mailFailed' ? await readCodeAllowances(tx, call) : [];
    for (const allowance of refunded) allowance.refund();
    if (state.code?.hash === code.hash) writeCodeState(tx, call, earlier);
  });
  throw new Refusal(refusal);
}

/** Null when the code may still arrive. */
function refusalFor(error: unknown) {
  const fault = mailFaultOf(error);
  if (fault === 'mailbox') return 'addressRejected';
  const mayArrive = fault === 'unanswered' || fault === 'interrupted';
  const cause = error instanceof MailError ? error.message : String(error);
  logger.error(`A sign-in code was not ${mayArrive ? 'confirmed' : 'sent'}: ${cause}`);
  return mayArrive ? null : 'mailFailed';
}

/** Trades a good code for a custom token. Auth never learns the address, so none can be claimed. */
export async function redeemCode(
  { email, code, attemptId, wantsDigest, ...locale }: z.output<typeof verifyCode.request>,
  caller: string,
  now: number,
) {
  const verdict = await tryCode({ email, caller, now }, code, attemptId);
  if (verdict !== 'accepted') throw new Refusal(verdict);

  const uid = await ensureAccount(email, now, locale);
  await profileRef(uid).update({
    emailVerified: true,
    ...(wantsDigest && { digestEnabled: true }),
  });
  return { token: await getAuth().createCustomToken(uid) };
}
