import type { SignInRefusal } from '@vrelo/core';
import type { FunctionsErrorCode } from 'firebase-functions/https';
import { Refusal } from '../triggers/Refusal';

const REFUSALS: Record<SignInRefusal, [FunctionsErrorCode, string]> = {
  tooManyRequests: ['resource-exhausted', 'Too many codes were requested. Try again later.'],
  addressRejected: ['invalid-argument', 'The mail server does not accept this address.'],
  mailFailed: ['unavailable', 'The code could not be sent. Try again.'],
  wrongCode: ['permission-denied', 'The code is wrong.'],
  expiredCode: ['failed-precondition', 'The code has expired or was used. Request a new one.'],
  tooManyTries: ['resource-exhausted', 'Too many wrong tries. Request a new code.'],
};

export function refusalFor(reason: SignInRefusal): Refusal {
  const [code, message] = REFUSALS[reason];
  return new Refusal(code, reason, message);
}
