import * as contracts from '@vrelo/core';
import { SECRETS } from '../config';
import { publicCallable, readerCallable, type Sizing } from '../triggers/callables';
import { scheduled } from '../triggers/scheduled';
import { callerOf } from './caller';
import { eraseAccount, resumeDeletions } from './eraseAccount';
import { redeemCode } from './redeemCode';
import { sendCode } from './sendCode';

const sizing: Sizing = {
  memory: '512MiB',
  cpu: 1,
  timeoutSeconds: 60,
  concurrency: 40,
  maxInstances: 3,
  secrets: [SECRETS.signing],
};

export const requestCode = publicCallable(
  contracts.requestCode,
  { ...sizing, secrets: [SECRETS.signing, SECRETS.mail] },
  ({ email, language }, { now, rawRequest }) =>
    sendCode({ email, caller: callerOf(rawRequest), now }, language),
);

export const verifyCode = publicCallable(contracts.verifyCode, sizing, (request, { now }) =>
  redeemCode(request, now),
);

export const deleteAccount = readerCallable(
  contracts.deleteAccount,
  sizing,
  async (_request, { uid, now }) => {
    await eraseAccount(uid, now);
    return null;
  },
);

export const finishDeletions = scheduled(
  { schedule: 'every 60 minutes', memory: '512MiB', timeoutSeconds: 300, secrets: sizing.secrets },
  resumeDeletions,
);
