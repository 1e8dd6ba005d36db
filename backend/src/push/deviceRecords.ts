import { hash } from 'node:crypto';
import { DAY, type DeviceSettings } from '@vrelo/core';
import { pushSender } from '#pushSender';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { inTransaction, readAll } from '../db/firestore';
import { refs } from '../db/refs';
import { readAllowance } from '../limits/allowances';
import { Refusal } from '../triggers/Refusal';
import { deviceOf, type DeviceFollow } from './device';
import { dateFollows, storedFollows, withAccountFollows } from './deviceFollows';
import { ledgerOf, ledgerSchema, type Ledger } from './ledger';

export const UNSEEN_LIMIT = 90 * DAY;
const DROPS_PER_SWEEP = 500;

interface Registration {
  secret: string;
  settings: DeviceSettings | null;
  caller: string;
  /** Who is signed in, by the call's token. */
  uid: string | null;
}

/**
 * The record's id is the secret's hash, so only the secret leads to it. A reinstalled app has a new
 * secret but may have its old token: it then replaces the old record, and inherits its ledger.
 */
export async function saveDevice(
  registration: Registration,
  now: number,
  sender = pushSender,
): Promise<void> {
  const { secret, settings, caller, uid } = registration;
  if (settings && !sender) throw new Refusal('noChannel');
  if (settings && ![null, uid].includes(settings.userId)) throw new Refusal('signedOut');
  const ref = refs.devices.doc(hash('sha256', secret));
  await inTransaction(async (tx) => {
    const [own] = await readAll(tx, [ref]);
    if (!settings) {
      if (own?.get('token') !== undefined)
        tx.set(ref, { ledger: ledgerIn([own], now), seenAt: now });
      return;
    }
    const holders = await tx.get(refs.devices.where('token', '==', settings.token));
    const replaced = holders.docs.filter(({ id }) => id !== ref.id);
    const earlier = own ? [own, ...replaced] : replaced;
    const { userId, follows } = await followsFor(tx, settings, storedFollows(own), now);

    // Every record costs a read at each send. A reinstall has a new id, so its caller is counted.
    if (earlier.length === 0) await spend(tx, 'devicesForCaller', caller, now);
    else await spend(tx, 'changesToDevice', own ? ref.id : caller, now);
    for (const record of replaced) tx.delete(record.ref);
    tx.set(
      ref,
      deviceOf({ ...settings, userId }, { ledger: ledgerIn(earlier, now), follows }, now),
    );
  });
}

const REFUSALS = {
  devicesForCaller: 'tooManyDevices',
  changesToDevice: 'tooManyRequests',
} as const;

async function spend(tx: Transaction, kind: keyof typeof REFUSALS, subject: string, now: number) {
  const allowance = await readAllowance(tx, kind, subject, now);
  if (allowance.isSpent) throw new Refusal(REFUSALS[kind]);
  allowance.spend();
}

/** A damaged ledger starts afresh, or its device could never register again. */
function ledgerIn(records: DocumentSnapshot[], now: number): Ledger {
  const ledgers = records.flatMap((it) => ledgerSchema.safeParse(it.get('ledger')).data ?? []);
  return ledgerOf(ledgers, now);
}

/** A phone that has not synced yet may still list what its account has unfollowed or deleted. */
async function followsFor(
  tx: Transaction,
  settings: DeviceSettings,
  before: DeviceFollow[],
  now: number,
) {
  const { userId } = settings;
  const follows = await dateFollows(settings.topicIds, before, now);
  if (userId === null) return { userId, follows };
  const profile = await tx.get(refs.users.doc(userId));
  if (!profile.exists) return { userId: null, follows: [] };
  const topicIds = settings.topicIds.filter((id) => !before.some((it) => it.topicId === id));
  return { userId, follows: await withAccountFollows(tx, follows, { uid: userId, topicIds }) };
}

export async function dropUnseenDevices(now: number): Promise<void> {
  const unseen = refs.devices.where('seenAt', '<', now - UNSEEN_LIMIT);
  await inTransaction(async (tx) => {
    for (const { ref } of (await tx.get(unseen.select().limit(DROPS_PER_SWEEP))).docs)
      tx.delete(ref);
  });
}
