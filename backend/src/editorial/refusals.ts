import type { EditorialRefusal } from '@vrelo/core';
import { MissingError } from '../news/MissingError';
import { Refusal } from '../triggers/Refusal';

export const refusal = (reason: EditorialRefusal) => new Refusal('failed-precondition', reason);

/** Another editor, or expiry, can remove a thing while it is still on this editor's screen. */
export function refuseIfGone(error: unknown): never {
  throw error instanceof MissingError ? refusal(`${error.kind}Gone`) : error;
}
