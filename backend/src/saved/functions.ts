import { serverTimeContract } from '@vrelo/core';
import { readerCallable } from '../triggers/callables';

export const serverTime = readerCallable(
  serverTimeContract,
  { memory: '512MiB', timeoutSeconds: 10, concurrency: 80, maxInstances: 4 },
  (_request, { now }) => Promise.resolve(now),
);
