import type { PushContent } from '@vrelo/core';

export interface PushMessage extends PushContent {
  token: string;
}

/** `deadToken` means that the token will never work again, as after an uninstall. */
export type PushOutcome = 'accepted' | 'deadToken' | 'failed';

/** The server's counterpart of the app's `PushChannel`. */
export interface PushSender {
  /** Answers with one outcome for each message, in their order. */
  send(messages: readonly PushMessage[]): Promise<PushOutcome[]>;
}
