import { DAY, MINUTE } from '@vrelo/core';
import type { Transaction } from 'firebase-admin/firestore';
import { keptUntil } from '../db/keptUntil';
import { inTransaction } from '../db/transaction';
import { readAllowance } from '../limits/allowances';
import { Refusal } from '../triggers/Refusal';
import { readCodeState } from './codes';
import { codeRef } from './refs';

export const RESEND_PAUSE = MINUTE;

export interface CodeRequest {
  email: string;
  caller: string;
  now: number;
}

function readAllowances(tx: Transaction, { email, caller, now }: CodeRequest) {
  return Promise.all([
    readAllowance(tx, 'codesToAddress', email, now),
    readAllowance(tx, 'codesForCaller', caller, now),
  ]);
}

function setPause(tx: Transaction, { email, now }: CodeRequest, pausedUntil: number): void {
  tx.set(codeRef(email), { pausedUntil, ...keptUntil(now + DAY) }, { merge: true });
}

/** Counts a request and gives 0, or gives what is left of the pause after the last code. */
export function admitRequest(request: CodeRequest): Promise<number> {
  const { email, now } = request;
  return inTransaction(async (tx) => {
    const { pausedUntil } = await readCodeState(tx, email);
    if (pausedUntil > now) return pausedUntil - now;
    const allowances = await readAllowances(tx, request);
    if (allowances.some(({ isSpent }) => isSpent)) throw new Refusal('tooManyRequests');

    for (const allowance of allowances) allowance.spend();
    setPause(tx, request, now + RESEND_PAUSE);
    return 0;
  });
}

/** Ends the pause of a request whose mail did not leave, and if `isRefunded` uncounts it. */
export function withdrawRequest(request: CodeRequest, { isRefunded }: { isRefunded: boolean }) {
  return inTransaction(async (tx) => {
    if (isRefunded) for (const allowance of await readAllowances(tx, request)) allowance.refund();
    setPause(tx, request, 0);
  });
}
