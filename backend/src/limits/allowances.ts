import { DAY, HOUR, instantSchema } from '@vrelo/core';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { db } from '../db/firestore';
import { keptUntil } from '../db/keptUntil';
import { keyedHash } from '../keyedHash';

/** A caller gets many, because mobile networks put crowds behind one address. */
const ALLOWANCES = {
  codesToAddress: { hourly: 5, daily: 10 },
  codesForCaller: { hourly: 120, daily: 500 },
  devicesForCaller: { hourly: 500, daily: 2000 },
};
type Kind = keyof typeof ALLOWANCES;

const usesSchema = z.array(instantSchema).default([]);

export const allowanceRef = (kind: Kind, subject: string) =>
  db.collection('allowances').doc(keyedHash(kind, subject));

/** What `subject` has left of an allowance, and the means to change that in the same transaction. */
export async function readAllowance(tx: Transaction, kind: Kind, subject: string, now: number) {
  const ref = allowanceRef(kind, subject);
  const stored = usesSchema.parse((await tx.get(ref)).get('usedAt'));
  const within = (span: number) => stored.filter((time) => time > now - span);
  const uses = within(DAY);
  const store = (usedAt: number[]) => tx.set(ref, { usedAt, ...keptUntil(now + DAY) });
  const { hourly, daily } = ALLOWANCES[kind];
  return {
    isSpent: within(HOUR).length >= hourly || uses.length >= daily,
    spend: () => store([...uses, now]),
    /** Gives back what was spent at the same `now`. */
    refund: () => store(uses.filter((_, index) => index !== uses.indexOf(now))),
  };
}
