import type { PushContent } from '@vrelo/core';

export interface PushMessage extends PushContent {
  token: string;
}

/** A push that `failed` was certainly not delivered. A `deadToken` will never work again. */
export type PushOutcome = 'accepted' | 'deadToken' | 'failed';

/** The server's counterpart of the app's `PushChannel`. */
export interface PushSender {
  /** Answers with one outcome for each message, in their order. Throws when it cannot tell. */
  send(messages: readonly PushMessage[]): Promise<PushOutcome[]>;
}

/** Vrelo ships with no push transport. docs/pushes.md shows how to put one here. */
export const pushSender: PushSender | null = null;
