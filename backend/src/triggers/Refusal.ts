import type { EditorialRefusal, PushRefusal, SignInRefusal } from '@vrelo/core';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

type Reason =
  | SignInRefusal
  | EditorialRefusal
  | PushRefusal
  | 'invalidRequest'
  | 'signedOut'
  | 'notEditor'
  | 'notOperator'
  | 'tooManyDevices';

const STATUS: Partial<Record<Reason, FunctionsErrorCode>> = {
  invalidRequest: 'invalid-argument',
  addressRejected: 'invalid-argument',
  signedOut: 'unauthenticated',
  notEditor: 'permission-denied',
  notOperator: 'permission-denied',
  wrongCode: 'permission-denied',
  tooManyRequests: 'resource-exhausted',
  tooManyTries: 'resource-exhausted',
  tooManyDevices: 'resource-exhausted',
  mailFailed: 'unavailable',
};

/** The client reads `reason` with `refusalOf`, and words it in the user's language. */
export class Refusal extends HttpsError {
  constructor(
    reason: Reason,
    { message, ...details }: { message?: string; retryAt?: number } = {},
  ) {
    super(STATUS[reason] ?? 'failed-precondition', message ?? reason, { reason, ...details });
  }
}
