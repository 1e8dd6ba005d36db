import { error } from 'firebase-functions/logger';

/** What is left of a send is on record, so its failure need not fail the caller's other work. */
export function leaveToSweep(cause: unknown): void {
  error('A push was interrupted. The next sweep carries on with it.', cause);
}
