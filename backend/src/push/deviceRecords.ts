import { hash } from 'node:crypto';
import { DAY, type DeviceSettings } from '@vrelo/core';
import type { DocumentReference } from 'firebase-admin/firestore';
import { db } from '../db/firestore';
import { readAll } from '../db/readAll';
import { deviceOf, deviceSchema, dormantDeviceSchema } from './device';
import { ledgerOf, ledgerWithout, type Ledger } from './ledger';
import { pushRefs } from './refs';

export const UNSEEN_LIMIT = 90 * DAY;
const DROPS_PER_SWEEP = 500;

interface Registration {
  secret: string;
  settings: DeviceSettings | null;
}

/**
 * The record's id is the secret's hash, so only the secret leads to it. A reinstalled app has a new
 * secret but may have its old token: it then replaces the old record, and inherits its ledger.
 */
export async function saveDevice({ secret, settings }: Registration, now: number): Promise<void> {
  const ref = pushRefs.devices.doc(hash('sha256', secret));
  await db.runTransaction(async (tx) => {
    const own = await readAll(tx, [ref]);
    const holders =
      settings && (await tx.get(pushRefs.devices.where('token', '==', settings.token)));
    const replaced = holders?.docs.filter(({ id }) => id !== ref.id) ?? [];
    const ledgers = [...own, ...replaced].map((it) => dormantDeviceSchema.parse(it.data()).ledger);
    const ledger = ledgerOf(ledgers, now);
    const follows = deviceSchema.safeParse(own[0]?.data()).data?.follows ?? [];

    for (const record of replaced) tx.delete(record.ref);
    if (settings) tx.set(ref, deviceOf(settings, { ledger, follows }, now));
    else if (own.length > 0) tx.set(ref, { ledger, seenAt: now });
  });
}

export interface Undelivered {
  device: DocumentReference;
  entries: Partial<Ledger>;
  deadToken: string | null;
}

/** Frees the devices to be sent these pushes again, and drops dead tokens that are still in use. */
export async function releaseClaims(pushes: readonly Undelivered[]): Promise<void> {
  if (pushes.length === 0) return;
  await db.runTransaction(async (tx) => {
    const records = await tx.getAll(...pushes.map(({ device }) => device));
    for (const [index, { device, entries, deadToken }] of pushes.entries()) {
      const record = records[index];
      if (!record?.exists) continue;
      const stored = dormantDeviceSchema.parse(record.data());
      const ledger = ledgerWithout(stored.ledger, entries);
      if (record.get('token') === deadToken) tx.set(device, { ...stored, ledger });
      else tx.update(device, { ledger });
    }
  });
}

export async function dropUnseenDevices(now: number): Promise<void> {
  const unseen = pushRefs.devices.where('seenAt', '<', now - UNSEEN_LIMIT);
  await db.runTransaction(async (tx) => {
    for (const { ref } of (await tx.get(unseen.select().limit(DROPS_PER_SWEEP))).docs)
      tx.delete(ref);
  });
}
