import { hash } from 'node:crypto';
import { DAY, type DeviceSettings } from '@vrelo/core';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { readAll } from '../db/readAll';
import { inTransaction } from '../db/transaction';
import { readAllowance } from '../limits/allowances';
import { Refusal } from '../triggers/Refusal';
import { deviceOf, deviceSchema, dormantDeviceSchema } from './device';
import { ledgerOf, ledgerWithout, type Ledger } from './ledger';
import { pushRefs } from './refs';

export const UNSEEN_LIMIT = 90 * DAY;
const DROPS_PER_SWEEP = 500;

interface Registration {
  secret: string;
  settings: DeviceSettings | null;
  caller: string;
}

/**
 * The record's id is the secret's hash, so only the secret leads to it. A reinstalled app has a new
 * secret but may have its old token: it then replaces the old record, and inherits its ledger.
 */
export async function saveDevice(registration: Registration, now: number): Promise<void> {
  const { secret, settings, caller } = registration;
  const ref = pushRefs.devices.doc(hash('sha256', secret));
  await inTransaction(async (tx) => {
    const own = await readAll(tx, [ref]);
    const holders =
      settings && (await tx.get(pushRefs.devices.where('token', '==', settings.token)));
    const replaced = holders?.docs.filter(({ id }) => id !== ref.id) ?? [];
    const ledgers = [...own, ...replaced].map((it) => dormantDeviceSchema.parse(it.data()).ledger);
    const ledger = ledgerOf(ledgers, now);
    const follows = deviceSchema.safeParse(own[0]?.data()).data?.follows ?? [];

    const addsRecord = settings !== null && own.length + replaced.length === 0;
    if (addsRecord) await admitNewDevice(tx, caller, now);
    for (const record of replaced) tx.delete(record.ref);
    if (settings) tx.set(ref, deviceOf(settings, { ledger, follows }, now));
    else if (own.length > 0) tx.set(ref, { ledger, seenAt: now });
  });
}

/** Every record costs a read at each send, so one caller cannot add them without end. */
async function admitNewDevice(tx: Transaction, caller: string, now: number): Promise<void> {
  const allowance = await readAllowance(tx, 'devicesForCaller', caller, now);
  if (allowance.isSpent) throw new Refusal('tooManyDevices');
  allowance.spend();
}

export interface Undelivered {
  device: DocumentReference;
  entries: Partial<Ledger>;
  deadToken: string | null;
}

/** Frees the devices to be sent these pushes again, and drops dead tokens that are still in use. */
export async function releaseClaims(pushes: readonly Undelivered[]): Promise<void> {
  if (pushes.length === 0) return;
  await inTransaction(async (tx) => {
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
  await inTransaction(async (tx) => {
    for (const { ref } of (await tx.get(unseen.select().limit(DROPS_PER_SWEEP))).docs)
      tx.delete(ref);
  });
}
