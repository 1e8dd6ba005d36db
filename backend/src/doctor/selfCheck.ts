import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { MINUTE, type Callable } from '@vrelo/core';
import { attemptAsync } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import * as z from 'zod';
import { settingFaults } from '../config';
import { db } from '../db/firestore';
import { callerOf, forwardedAddressesOf } from '../limits/caller';
import { checkMailLogin } from '../mail/sendMail';
import { Refusal } from '../triggers/Refusal';

/** No rule opens these, so whoever names one has the operator's access to the database. */
export const passRef = (pass: string) => db.collection('doctorPasses').doc(pass);

export const selfCheckContract = {
  name: 'selfCheck',
  request: z.object({ pass: z.uuid() }),
  response: z.object({
    settingFaults: z.array(z.string()),
    mailFault: z.string().nullable(),
    signingFault: z.string().nullable(),
    /** Of an account with no profile, which the rules let do nothing. */
    token: z.string().nullable(),
    caller: z.string(),
    forwardedAddresses: z.array(z.string()),
  }),
  deadline: MINUTE,
} satisfies Callable;
export type SelfCheck = z.infer<typeof selfCheckContract.response>;

/** Tries what depends on the deployed functions' own account, secrets and network. */
export async function checkSelf(pass: string, request: IncomingMessage): Promise<SelfCheck> {
  if (!(await passRef(pass).get()).exists) throw new Refusal('notOperator');
  const [[mailError], [signingError, token]] = await Promise.all([
    attemptAsync<unknown, Error>(checkMailLogin),
    attemptAsync<string, Error>(() => getAuth().createCustomToken(randomUUID())),
  ]);
  return {
    settingFaults: settingFaults(),
    mailFault: mailError?.message ?? null,
    signingFault: signingError?.message ?? null,
    token,
    caller: callerOf(request),
    forwardedAddresses: forwardedAddressesOf(request),
  };
}
