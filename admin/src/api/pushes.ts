import { PATHS, pushRecordSchema } from '@vrelo/core';
import { readPage, type Cursor } from './documents';

export function readPushes(after: Cursor | null) {
  return readPage({ path: PATHS.pushes, schema: pushRecordSchema, newestBy: 'sentAt' }, after);
}
