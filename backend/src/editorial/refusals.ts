import { MissingError } from '../news/stored';
import { Refusal } from '../triggers/Refusal';

/** Another editor, or expiry, can remove a thing while it is still on this editor's screen. */
export function refuseIfGone(error: unknown): never {
  throw error instanceof MissingError ? new Refusal(`${error.kind}Gone`) : error;
}
