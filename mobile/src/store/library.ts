import { SECOND } from '@vrelo/core';
import { withDeadline } from '@/api/deadline';
import { libraryServer } from '@/api/library';
import { Library } from '@/library/Library';

/** The reader is waiting, and a sync on a silent network takes a minute to give up. */
const FLUSH_DEADLINE = 15 * SECOND;

export const library = new Library(libraryServer, 'library', () => Date.now());

/** For sign-out: tries to upload what waits, and is false if anything would be lost. */
export const flushLibrary = (): Promise<boolean> =>
  withDeadline(library.flush(), { deadline: FLUSH_DEADLINE }).catch(() => false);
