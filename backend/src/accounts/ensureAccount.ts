import { randomUUID } from 'node:crypto';
import { DEFAULT_DIGEST_HOUR, emailSchema, HOME_TIME_ZONE, type Profile } from '@vrelo/core';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';
import { inTransaction } from '../db/firestore';
import { addressRef, profileRef } from './refs';

type Locale = Pick<Profile, 'language' | 'timezone'>;

const addressSchema = z.object({ uid: z.string() }).optional();
const uidIn = (address: DocumentSnapshot) => addressSchema.parse(address.data())?.uid ?? null;

/** The uid of the address's account, if it has one. */
export async function findAccount(address: string): Promise<string | null> {
  return uidIn(await addressRef(emailSchema.parse(address)).get());
}

/** The uid of the address's account. A new one is unverified until its owner enters a code. */
export async function ensureAccount(
  address: string,
  now: number,
  { language, timezone }: Locale = { language: 'bs', timezone: HOME_TIME_ZONE },
): Promise<string> {
  const email = emailSchema.parse(address);
  return inTransaction(async (tx) => {
    const known = uidIn(await tx.get(addressRef(email)));
    // An account with no profile is being deleted, and must not come back with half of its data.
    if (known !== null && (await tx.get(profileRef(known))).exists) return known;

    const uid = randomUUID();
    tx.set(addressRef(email), { uid, email, createdAt: now });
    tx.create(profileRef(uid), {
      userId: uid,
      email,
      emailVerified: false,
      digestEnabled: false,
      digestHour: DEFAULT_DIGEST_HOUR,
      timezone,
      language,
    } satisfies Profile);
    return uid;
  });
}
