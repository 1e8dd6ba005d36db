import { HOME_TIME_ZONE } from '@vrelo/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { setting } from '../config';
import { keptUntil } from '../db/firestore';
import { allowances, readAllowance, type Allowance } from '../limits/allowances';
import { localDay } from '../localDay';
import { Refusal } from '../triggers/Refusal';
import { findAccount } from './ensureAccount';
import { roleRef } from './refs';

export interface SignInCall {
  email: string;
  caller: string;
  now: number;
}

/** One name for all the aliases that reach an inbox. They share limits, but not an account. */
function inboxOf(email: string): string {
  const [, name = '', domain = ''] = /^([^+@]*).*@(.*)$/.exec(email) ?? [];
  const isGmail = domain === 'gmail.com' || domain === 'googlemail.com';
  return isGmail ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}

/** All of the day's codes, which must leave the digests their share of the mail server's quota. */
async function readDailyTotal(tx: Transaction, now: number): Promise<Allowance> {
  const { date, at } = localDay(now, HOME_TIME_ZONE);
  const ref = allowances.doc(`codes-${date}`);
  // Read outside the transaction, or every sign-in would wait for every other.
  const count = z
    .int()
    .catch(0)
    .parse((await ref.get()).get('count'));
  const add = (step: number) =>
    tx.set(ref, { count: FieldValue.increment(step), ...keptUntil(at(24)) }, { merge: true });
  return {
    isSpent: count >= setting('DAILY_CODE_LIMIT'),
    freeAt: at(24),
    spend: () => add(1),
    refund: () => add(-1),
  };
}

export function readCodeAllowances(tx: Transaction, { email, caller, now }: SignInCall) {
  const inbox = inboxOf(email);
  return Promise.all([
    readDailyTotal(tx, now),
    readAllowance(tx, 'codesToInbox', inbox, now),
    readAllowance(tx, 'codesToInboxByCaller', `${inbox} ${caller}`, now),
    readAllowance(tx, 'codesForCaller', caller, now),
  ]);
}

export async function requireCodeAllowances(tx: Transaction, call: SignInCall) {
  const [total, ...others] = await readCodeAllowances(tx, call);
  refuseIfSpent(others);
  if (total.isSpent && !(await isEditor(call.email))) {
    logger.error('A sign-in code was refused: DAILY_CODE_LIMIT is reached');
    refuseIfSpent([total]);
  }
  return [total, ...others];
}

export async function requireGuessAllowances(tx: Transaction, { email, caller, now }: SignInCall) {
  const guesses = await Promise.all([
    readAllowance(tx, 'guessesAtAddress', email, now),
    readAllowance(tx, 'guessesAtAddressByCaller', `${email} ${caller}`, now),
  ]);
  refuseIfSpent(guesses);
  return guesses;
}

function refuseIfSpent(needed: Allowance[]): void {
  const waits = needed.filter(({ isSpent }) => isSpent).map(({ freeAt }) => freeAt);
  if (waits.length > 0) throw new Refusal('tooManyRequests', { retryAt: Math.max(...waits) });
}

async function isEditor(email: string): Promise<boolean> {
  const uid = await findAccount(email);
  return uid !== null && (await roleRef(uid).get()).exists;
}
