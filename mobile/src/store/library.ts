import { libraryServer } from '@/api/library';
import { Library } from '@/library/Library';

export const library = new Library(libraryServer, 'library', () => Date.now());

/** For sign-out: tries to upload what waits, and is false if anything would be lost. */
export const flushLibrary = (): Promise<boolean> => library.flush();
