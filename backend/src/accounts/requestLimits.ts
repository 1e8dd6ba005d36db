import { DAY, HOUR, instantSchema, MINUTE } from '@vrelo/core';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { db } from '../db/firestore';
import { readCodeState } from './codes';
import { codeRef, keptForADay, limitRef } from './refs';
import { refusalFor } from './refusals';

export const RESEND_PAUSE = MINUTE;

/** Codes that may be sent. A caller gets many: mobile networks put crowds behind one address. */
const ALLOWANCES = {
  address: { hourly: 5, daily: 10 },
  caller: { hourly: 30, daily: 200 },
};

export interface CodeRequest {
  email: string;
  caller: string;
  now: number;
}

const limitSchema = z.object({ sentAt: z.array(instantSchema) }).default({ sentAt: [] });

function readLimits(tx: Transaction, { email, caller, now }: CodeRequest) {
  const read = async (kind: keyof typeof ALLOWANCES, subject: string) => {
    const ref = limitRef(kind, subject);
    const { sentAt } = limitSchema.parse((await tx.get(ref)).data());
    const within = (span: number) => sentAt.filter((time) => time > now - span);
    const { hourly, daily } = ALLOWANCES[kind];
    const isReached = within(HOUR).length >= hourly || within(DAY).length >= daily;
    return { ref, isReached, sentAt: within(DAY) };
  };
  return Promise.all([read('address', email), read('caller', caller)]);
}

/** Counts a request and gives 0, or gives what is left of the pause after the last code. */
export function admitRequest(request: CodeRequest): Promise<number> {
  const { email, now } = request;
  return db.runTransaction(async (tx) => {
    const { pausedUntil } = await readCodeState(tx, email);
    if (pausedUntil > now) return pausedUntil - now;

    const limits = await readLimits(tx, request);
    if (limits.some(({ isReached }) => isReached)) throw refusalFor('tooManyRequests');
    const expiry = keptForADay(now);
    for (const { ref, sentAt } of limits) tx.set(ref, { sentAt: [...sentAt, now], ...expiry });
    tx.set(codeRef(email), { pausedUntil: now + RESEND_PAUSE, ...expiry }, { merge: true });
    return 0;
  });
}

/** Ends the pause of a request whose mail did not leave, and if `isRefunded` uncounts it. */
export function withdrawRequest(request: CodeRequest, { isRefunded }: { isRefunded: boolean }) {
  const { email, now } = request;
  return db.runTransaction(async (tx) => {
    for (const { ref, sentAt } of isRefunded ? await readLimits(tx, request) : []) {
      const own = sentAt.indexOf(now);
      tx.set(ref, { sentAt: sentAt.filter((_, index) => index !== own), ...keptForADay(now) });
    }
    tx.set(codeRef(email), { pausedUntil: 0, ...keptForADay(now) }, { merge: true });
  });
}
