import type { PushSender } from './sender';

/** Vrelo ships with no push transport. docs/pushes.md shows how to put one here. */
export const pushSender: PushSender | null = null;
