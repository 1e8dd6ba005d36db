import { SECRETS } from '../config';
import { publicCallable } from '../triggers/callables';
import { checkSelf, selfCheckContract } from './selfCheck';

export const selfCheck = publicCallable(
  selfCheckContract,
  {
    memory: '512MiB',
    timeoutSeconds: 60,
    concurrency: 8,
    maxInstances: 1,
    secrets: Object.values(SECRETS),
  },
  ({ pass }, { rawRequest }) => checkSelf(pass, rawRequest),
);
