import type { PushChannel } from '@/push/channel';

/** Vrelo ships with no push transport. docs/pushes.md shows how to put one here. */
export const pushChannel: PushChannel | null = null;
