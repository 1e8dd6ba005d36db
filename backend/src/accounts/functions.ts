import * as contracts from '@vrelo/core';
import { SECRETS } from '../config';
import { callerOf } from '../limits/caller';
import { publicCallable, readerCallable } from '../triggers/callables';
import type { Sizing } from '../triggers/triggers';
import { eraseAccount } from './eraseAccount';
import { redeemCode, sendCode } from './signIn';

const SIZING: Sizing = {
  memory: '512MiB',
  timeoutSeconds: 60,
  concurrency: 40,
  maxInstances: 3,
  secrets: [SECRETS.signing],
};

export const requestCode = publicCallable(
  contracts.requestCode,
  { ...SIZING, secrets: [SECRETS.signing, SECRETS.mail] },
  ({ email, language }, { now, rawRequest }) =>
    sendCode({ email, caller: callerOf(rawRequest), now }, language),
);

export const verifyCode = publicCallable(
  contracts.verifyCode,
  SIZING,
  (request, { now, rawRequest }) => redeemCode(request, callerOf(rawRequest), now),
);

export const deleteAccount = readerCallable(
  contracts.deleteAccount,
  SIZING,
  async (_request, { uid, now }) => {
    await eraseAccount(uid, now);
    return null;
  },
);
