import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

/** A "no" whose `reason` the client reads with `refusalOf`, and words in the user's language. */
export class Refusal extends HttpsError {
  constructor(code: FunctionsErrorCode, reason: string, message = reason) {
    super(code, message, { reason });
  }
}
