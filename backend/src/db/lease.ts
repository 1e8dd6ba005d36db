import { randomUUID } from 'node:crypto';
import { instantSchema } from '@vrelo/core';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { refs } from './refs';
import { inTransaction } from './firestore';

const leaseSchema = z.object({ holder: z.string(), expiresAt: instantSchema });

interface LeaseTerms {
  name: string;
  now: number;
  /** How long a holder that died keeps others out. */
  duration: number;
}

/** Runs `job`, or returns null at once if another run holds the lease. */
export async function underLease<T>(terms: LeaseTerms, job: () => Promise<T>): Promise<T | null> {
  const ref = refs.leases.doc(terms.name);
  const holder = randomUUID();
  const read = async (tx: Transaction) => leaseSchema.safeParse((await tx.get(ref)).data()).data;

  const isOurs = await inTransaction(async (tx) => {
    const lease = await read(tx);
    if (lease && lease.expiresAt > terms.now) return lease.holder === holder;
    tx.set(ref, { holder, expiresAt: terms.now + terms.duration });
    return true;
  });
  if (!isOurs) return null;

  try {
    return await job();
  } finally {
    await inTransaction(async (tx) => {
      if ((await read(tx))?.holder === holder) tx.delete(ref);
    });
  }
}
