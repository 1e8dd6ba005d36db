import { MINUTE } from '@vrelo/core';
import { SECRETS } from '../config';
import { publicEndpoint, scheduled } from '../triggers/triggers';
import { answerUnsubscribe } from './unsubscribe';
import { sendDueDigests } from './sendDueDigests';

/** Well inside the timeout, which would cut off e-mails in flight and have them sent again. */
const SENDING_TIME = 7 * MINUTE;

export const sendDigests = scheduled(
  {
    // On the quarters, since that is when the hour strikes in one zone or another.
    schedule: '*/15 * * * *',
    memory: '512MiB',
    timeoutSeconds: 540,
    secrets: [SECRETS.mail, SECRETS.signing],
  },
  (now) => sendDueDigests(now, AbortSignal.timeout(SENDING_TIME)),
);

export const unsubscribe = publicEndpoint(
  {
    memory: '512MiB',
    timeoutSeconds: 30,
    concurrency: 40,
    maxInstances: 2,
    secrets: [SECRETS.signing],
  },
  answerUnsubscribe,
);
