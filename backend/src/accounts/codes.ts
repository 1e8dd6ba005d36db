import { randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME, DAY, instantSchema, type SignInRefusal } from '@vrelo/core';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { inTransaction, keptUntil } from '../db/firestore';
import { keyedHash } from '../keyedHash';
import { requireGuessAllowances, type SignInCall } from './codeLimits';
import { codeRef } from './refs';

const TRIES_PER_CALLER = 5;

const codeSchema = z.object({
  hash: z.hash('sha256'),
  expiresAt: instantSchema,
  /** By the caller's hash, so that a stranger's guesses do not end the code for its owner. */
  wrongTries: z.record(z.string(), z.int()).default({}),
  /** The hash of the attempt that used the code. Only that attempt may be repeated. */
  usedBy: z.string().nullable().default(null),
});
type Code = z.infer<typeof codeSchema>;

const codeStateSchema = z
  .object({ pausedUntil: instantSchema.default(0), code: codeSchema.nullable().default(null) })
  .catch({ pausedUntil: 0, code: null });
export type CodeState = z.infer<typeof codeStateSchema>;

const hashOf = (email: string, digits: string) => keyedHash('code', email, digits);

export function newCode(email: string, now: number): { digits: string; code: Code } {
  const digits = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const hash = hashOf(email, digits);
  return { digits, code: { hash, expiresAt: now + CODE_LIFETIME, wrongTries: {}, usedBy: null } };
}

export async function readCodeState(tx: Transaction, email: string): Promise<CodeState> {
  return codeStateSchema.parse((await tx.get(codeRef(email))).data());
}

export function writeCodeState(tx: Transaction, { email, now }: SignInCall, state: CodeState) {
  tx.set(codeRef(email), { ...state, ...keptUntil(now + DAY) });
}

/** Uses up the code, or one of the caller's tries. No verdict leaves before that is committed. */
export function tryCode(call: SignInCall, digits: string, attemptId?: string | null) {
  const { email, caller, now } = call;
  const callerHash = keyedHash('guesser', email, caller);
  const attemptHash = attemptId ? keyedHash('attempt', attemptId) : null;

  return inTransaction<SignInRefusal | 'accepted'>(async (tx) => {
    const { code, pausedUntil } = await readCodeState(tx, email);
    if (!code || code.expiresAt <= now) return 'expiredCode';
    if (code.usedBy !== null && code.usedBy !== attemptHash) return 'expiredCode';
    const tries = (code.wrongTries[callerHash] ?? 0) + 1;
    if (tries > TRIES_PER_CALLER) return 'tooManyTries';
    const allowances = await requireGuessAllowances(tx, call);

    if (timingSafeEqual(Buffer.from(code.hash), Buffer.from(hashOf(email, digits)))) {
      const used = attemptHash ? { ...code, usedBy: attemptHash } : null;
      writeCodeState(tx, call, { pausedUntil: 0, code: used });
      return 'accepted';
    }

    const isLastTry = tries === TRIES_PER_CALLER;
    for (const allowance of allowances) allowance.spend();
    writeCodeState(tx, call, {
      // Someone with no tries left may ask for a new code at once.
      pausedUntil: isLastTry ? 0 : pausedUntil,
      code: { ...code, wrongTries: { ...code.wrongTries, [callerHash]: tries } },
    });
    return isLastTry ? 'tooManyTries' : 'wrongCode';
  });
}
