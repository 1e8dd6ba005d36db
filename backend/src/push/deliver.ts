import { MINUTE, SECOND } from '@vrelo/core';
import { random, retry, withTimeout } from 'es-toolkit';
import {
  GrpcStatus,
  type DocumentReference,
  type Query,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import * as z from 'zod';
import { parseDocument } from '../db/badDocuments';
import { inTransaction } from '../db/firestore';
import { deviceSchema, dormantDeviceSchema, followFields, type Device } from './device';
import { ledgerWithout, type Ledger } from './ledger';
import type { PushMessage, PushOutcome, PushSender } from './pushSender';
import type { Verdict } from './rules';

export const BATCH_SIZE = 250;
/** Long ledgers end a batch early, well before a commit's 10 MiB. */
const BATCH_BYTES = 3 * 1024 * 1024;
export const TRANSPORT_TIMEOUT = 20 * SECOND;
/** With the last batch's `TRANSPORT_TIMEOUT`, this ends inside a scheduled function's 270 s. */
const SENDING_TIME = 4 * MINUTE;

/** One invocation of a function. All its sends share the deadline, after which no batch starts. */
export interface Run {
  now: number;
  sender: PushSender;
  deadline: number;
}

export const deadlineIn = (time = SENDING_TIME) => performance.now() + time;
export const isPast = (deadline: number) => performance.now() >= deadline;

/** What is left of a send is on record, so its failure need not fail the caller's other work. */
export function leaveToSweep(cause: unknown): void {
  logError('A push was interrupted. The next sweep carries on with it.', cause);
}

export interface Claim {
  device: DocumentReference;
  entries: Partial<Ledger>;
  message: PushMessage;
}

/** `fields` are stored on the device, with a claim or without one. */
export type Judge = (device: Device, id: string) => Verdict & { fields?: Partial<Device> };

/**
 * Judges the next batch of `audience`, and adds the claims to `writes`. Nothing is sent before they
 * are committed, so a crash can lose a batch but never repeats it. The commit fails if a device has
 * changed since it was read, which keeps the limits exact without holding locks.
 */
export async function claimBatch(audience: Query, judge: Judge, writes: WriteBatch) {
  const { docs } = await audience.limit(BATCH_SIZE).get();
  const verdicts: Verdict[] = [];
  const claims: Claim[] = [];
  let last: QueryDocumentSnapshot | undefined;
  let bytes = 0;
  for (const doc of docs) {
    if (bytes > BATCH_BYTES) break;
    last = doc;
    const device = await parseDocument(doc, deviceSchema);
    if (!device) continue;
    const { claim, fields, ...verdict } = judge(device, doc.id);
    const changes = claim ? { ...fields, ledger: claim.ledger } : fields;
    verdicts.push(verdict);
    if (!changes) continue;
    writes.update(doc.ref, changes, { lastUpdateTime: doc.updateTime });
    bytes += JSON.stringify(changes).length;
    if (!claim) continue;
    const message = { ...claim.content, token: device.token };
    claims.push({ device: doc.ref, entries: claim.entries, message });
  }
  const hasMore = docs.length === BATCH_SIZE || last !== docs.at(-1);
  return { verdicts, claims, resumeAfter: hasMore ? last : undefined };
}

const collisionSchema = z.object({
  code: z.literal([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND]),
});

/** Runs `claim` again when its commit lost to another write. Each round has one winner. */
export function untilCommitted<T>(claim: () => Promise<T>): Promise<T> {
  return retry(claim, {
    retries: 20,
    delay: (attempt) => random(50 * (attempt + 1)),
    shouldRetry: (cause) => collisionSchema.safeParse(cause).success,
  });
}

/** Throws if the transport does, or hangs. The claims then stand, since the push may have left. */
export async function transmit(claims: Claim[], sender: PushSender) {
  const send = () => sender.send(claims.map(({ message }) => message));
  const outcomes = await withTimeout(send, TRANSPORT_TIMEOUT);
  const undelivered = claims
    .map((claim, index) => ({ ...claim, outcome: outcomes[index] }))
    .filter(({ outcome }) => outcome !== 'accepted');
  if (outcomes.length !== claims.length) throw new Error('The transport left out some outcomes.');
  if (undelivered.length > 0) await releaseClaims(undelivered);
  return { recipients: claims.length - undelivered.length, failed: undelivered.length };
}

/** Frees the devices to be sent these pushes again, and drops dead tokens that are still in use. */
async function releaseClaims(claims: (Claim & { outcome?: PushOutcome })[]): Promise<void> {
  await inTransaction(async (tx) => {
    const records = await tx.getAll(...claims.map(({ device }) => device));
    for (const [index, { device, entries, message, outcome }] of claims.entries()) {
      const data = records[index]?.data();
      const dormant = dormantDeviceSchema.safeParse(data).data;
      if (!dormant) continue;
      const ledger = ledgerWithout(dormant.ledger, entries);
      const live = deviceSchema.safeParse(data).data;
      if (outcome === 'deadToken' && live?.token === message.token)
        tx.set(device, { ...dormant, ledger });
      else tx.update(device, { ledger, ...(live && followFields(live.follows)) });
    }
  });
}
