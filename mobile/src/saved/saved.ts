import { SECOND } from '@vrelo/core';
import { withDeadline } from '@/api/deadline';
import { savedServer } from '@/api/saved';
import { SavedStore } from './SavedStore';

/** The reader is waiting, and a sync on a silent network takes a minute to give up. */
const FLUSH_DEADLINE = 15 * SECOND;

/** `library` is the folder in which release 1.0 stored these records. */
export const saved = new SavedStore(savedServer, 'library', () => Date.now());

/** For sign-out: tries to upload what waits, and is false if anything would be lost. */
export const flushSaved = (): Promise<boolean> =>
  withDeadline(saved.flush(), { deadline: FLUSH_DEADLINE }).catch(() => false);
