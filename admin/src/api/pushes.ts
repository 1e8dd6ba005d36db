import { PATHS, pushRecordSchema } from '@vrelo/core';
import { orderBy } from 'firebase/firestore/lite';
import { readPage, type Cursor } from './documents';

export function readPushes(after: Cursor | null) {
  return readPage(PATHS.pushes, pushRecordSchema, after, orderBy('sentAt', 'desc'));
}
