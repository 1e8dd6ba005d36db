import { randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME, DAY, instantSchema, type SignInRefusal } from '@vrelo/core';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { keptUntil } from '../db/keptUntil';
import { inTransaction } from '../db/transaction';
import { keyedHash } from '../keyedHash';
import { codeRef } from './refs';

const TRIES_PER_CODE = 5;

const codeStateSchema = z
  .object({
    pausedUntil: instantSchema.default(0),
    code: z.object({ hash: z.string(), expiresAt: instantSchema, triesLeft: z.int() }).optional(),
  })
  .prefault({});

const hashOf = (email: string, digits: string) => keyedHash('code', email, digits);

export function randomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export async function readCodeState(tx: Transaction, email: string) {
  return codeStateSchema.parse((await tx.get(codeRef(email))).data());
}

/** Makes `digits` the address's only good code. */
export async function storeCode(email: string, digits: string, now: number): Promise<void> {
  const code = {
    hash: hashOf(email, digits),
    expiresAt: now + CODE_LIFETIME,
    triesLeft: TRIES_PER_CODE,
  };
  await codeRef(email).set({ code, ...keptUntil(now + DAY) }, { merge: true });
}

/** Uses up the code, or one of its tries. No verdict leaves before that is committed. */
export function tryCode(email: string, digits: string, now: number) {
  return inTransaction<SignInRefusal | 'accepted'>(async (tx) => {
    const { code } = await readCodeState(tx, email);
    if (!code || code.expiresAt <= now) return 'expiredCode';
    if (code.triesLeft === 0) return 'tooManyTries';

    if (timingSafeEqual(Buffer.from(code.hash), Buffer.from(hashOf(email, digits)))) {
      tx.delete(codeRef(email));
      return 'accepted';
    }
    if (code.triesLeft > 1) {
      tx.update(codeRef(email), { 'code.triesLeft': code.triesLeft - 1 });
      return 'wrongCode';
    }
    // The pause protects a code that is on its way. This one has ended.
    tx.update(codeRef(email), { 'code.triesLeft': 0, pausedUntil: 0 });
    return 'tooManyTries';
  });
}
