import { DAY, HOUR, instantSchema } from '@vrelo/core';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { db, keptUntil } from '../db/firestore';
import { keyedHash } from '../keyedHash';

const ALLOWANCES = {
  // One caller may spend only half of what an address has, and so cannot lock its owner out.
  codesToInbox: { hourly: 10, daily: 20 },
  codesToInboxByCaller: { hourly: 5, daily: 10 },
  guessesAtAddress: { hourly: 25, daily: 50 },
  guessesAtAddressByCaller: { hourly: 15, daily: 25 },
  // These are large because mobile networks put crowds behind one address.
  codesForCaller: { hourly: 120, daily: 500 },
  devicesForCaller: { hourly: 500, daily: 2000 },
  changesToDevice: { hourly: 100, daily: 300 },
};
type Kind = keyof typeof ALLOWANCES;

const usesSchema = z.array(instantSchema).catch([]);

export const allowances = db.collection('allowances');
export const allowanceRef = (kind: Kind, subject: string) =>
  allowances.doc(keyedHash(kind, subject));

export interface Allowance {
  isSpent: boolean;
  /** When a spent allowance has room again. */
  freeAt: number;
  spend: () => unknown;
  /** Gives back what was spent at the same `now`. */
  refund: () => unknown;
}

/** What `subject` has left of an allowance, and the means to change that in the same transaction. */
export async function readAllowance(
  tx: Transaction,
  kind: Kind,
  subject: string,
  now: number,
): Promise<Allowance> {
  const ref = allowanceRef(kind, subject);
  const stored = usesSchema.parse((await tx.get(ref)).get('usedAt'));
  const uses = stored.filter((time) => time > now - DAY).sort((a, b) => a - b);
  const store = (usedAt: number[]) => tx.set(ref, { usedAt, ...keptUntil(now + DAY) });
  const { hourly, daily } = ALLOWANCES[kind];
  const freeAt = Math.max(
    (uses.at(-hourly) ?? -Infinity) + HOUR,
    (uses.at(-daily) ?? -Infinity) + DAY,
  );
  return {
    isSpent: freeAt > now,
    freeAt,
    spend: () => store([...uses, now]),
    refund: () => store(uses.filter((_, index) => index !== uses.indexOf(now))),
  };
}
