import type { PushContent } from '@vrelo/core';

export type PushHandler = (push: PushContent) => void;
type Unsubscribe = () => void;

/** The app's side of a push transport. */
export interface PushChannel {
  /**
   * The device's token, or null when permission is denied. Shows the system's prompt only if the
   * reader has never answered it, since the app calls this again at every return.
   */
  register(): Promise<string | null>;
  /** A push has arrived while the app is open. */
  onReceive(handler: PushHandler): Unsubscribe;
  /** The reader tapped a push. The tap that launched the app goes to the first handler. */
  onOpen(handler: PushHandler): Unsubscribe;
}

/** Vrelo ships with no push transport. docs/pushTransport.md shows how to put one here. */
export const pushChannel: PushChannel | null = null;
