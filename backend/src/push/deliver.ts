import { MINUTE, pushRecordSchema, type PushRecord } from '@vrelo/core';
import { FieldPath, FieldValue, type Query, type Transaction } from 'firebase-admin/firestore';
import { error } from 'firebase-functions/logger';
import * as z from 'zod';
import { parseDocument } from '../db/badDocuments';
import { inTransaction } from '../db/transaction';
import { deviceSchema, type Device } from './device';
import { releaseClaims, type Undelivered } from './deviceRecords';
import type { PushMessage, PushSender } from './pushSender';
import { pushRefs } from './refs';
import { NONE_HELD, withHolds, type Verdict } from './rules';

export const BATCH_SIZE = 250;
/** Long ledgers end a batch early, well before a commit's 10 MiB. */
const BATCH_BYTES = 3 * 1024 * 1024;
/** Inside the sweep's timeout, which would lose the batch in flight. The next sweep carries on. */
const SENDING_TIME = 4 * MINUTE;
const PAUSE_AFTER_FAILURE = 30 * MINUTE;

/** `cursor` is the last device that the send has dealt with. */
const progressSchema = pushRecordSchema.extend({ cursor: z.string().nullable().default(null) });
type Progress = z.infer<typeof progressSchema>;

type Judge = (device: Device) => Verdict;
type Claim = Pick<Undelivered, 'device' | 'entries'> & { message: PushMessage };

interface Send {
  /** If it is not stored yet, it will be once there is someone to send to. */
  record: PushRecord;
  audience: Query;
  /** Asked before each batch, so that a send follows the news. Null stops it. */
  currentJudge: () => Promise<Judge | null>;
}

export function blankRecord(
  fields: Pick<PushRecord, 'kind' | 'articleId' | 'text' | 'sentAt'>,
): PushRecord {
  const { id } = pushRefs.records.doc();
  return { ...fields, id, status: 'sending', recipients: 0, failed: 0, heldBack: NONE_HELD };
}

function batchAfter(audience: Query, cursor: string | null): Query {
  const batch = audience.orderBy(FieldPath.documentId()).limit(BATCH_SIZE);
  return cursor === null ? batch : batch.startAfter(cursor);
}

/**
 * Claims a batch in the devices' ledgers and only then sends it, so a crash can lose that batch but
 * never repeats it. Calling it again, even at the same time, carries on from the record's cursor.
 * Returns the earliest time at which a device that must wait can be tried again.
 */
export async function deliver(send: Send, sender: PushSender): Promise<{ retryAt: number }> {
  let progress: Progress = { ...send.record, cursor: null };
  let retryAt = Infinity;
  const start = performance.now();
  while (progress.status === 'sending') {
    if (performance.now() - start > SENDING_TIME) return { retryAt: progress.sentAt };
    const step = { before: progress, audience: send.audience, judge: await send.currentJudge() };
    const batch = await inTransaction((tx) => claimBatch(tx, step));
    const outcomes = await transmit(batch.claims, progress.id, sender);
    progress = batch.progress;
    retryAt = Math.min(retryAt, ...batch.verdicts.map((verdict) => verdict.retryAt ?? Infinity));
    if (outcomes.includes('failed'))
      retryAt = Math.min(retryAt, progress.sentAt + PAUSE_AFTER_FAILURE);
  }
  return { retryAt };
}

interface Step {
  before: Progress;
  audience: Query;
  judge: Judge | null;
}

interface Batch {
  progress: Progress;
  verdicts: Verdict[];
  claims: Claim[];
}

async function claimBatch(tx: Transaction, step: Step): Promise<Batch> {
  const stored = await tx.get(pushRefs.records.doc(step.before.id));
  const before = stored.exists ? progressSchema.parse(stored.data()) : step.before;
  if (before.status !== 'sending') return { progress: before, verdicts: [], claims: [] };
  const batch = await claimDevices(tx, { ...step, before });
  if (stored.exists || batch.claims.length > 0) tx.set(stored.ref, batch.progress);
  return batch;
}

async function claimDevices(tx: Transaction, { before, audience, judge }: Step): Promise<Batch> {
  if (!judge) return { progress: { ...before, status: 'stopped' }, verdicts: [], claims: [] };
  const { docs } = await tx.get(batchAfter(audience, before.cursor));
  const verdicts = [];
  const claims = [];
  let bytes = 0;
  for (const doc of docs) {
    if (bytes > BATCH_BYTES) break;
    const device = await parseDocument(doc, deviceSchema);
    const verdict = device ? judge(device) : {};
    verdicts.push(verdict);
    if (!device || !verdict.claim) continue;
    const { content, entries, ledger } = verdict.claim;
    tx.update(doc.ref, { ledger });
    bytes += JSON.stringify(ledger).length;
    claims.push({ device: doc.ref, entries, message: { ...content, token: device.token } });
  }
  const progress: Progress = {
    ...before,
    cursor: docs[verdicts.length - 1]?.id ?? before.cursor,
    status: docs.length < BATCH_SIZE && verdicts.length === docs.length ? 'sent' : 'sending',
    // Until the transport confirms them, so that a crash leaves no false send.
    failed: before.failed + claims.length,
    heldBack: withHolds(before.heldBack, verdicts),
  };
  return { progress, verdicts, claims };
}

async function transmit(claims: Claim[], recordId: string, sender: PushSender) {
  if (claims.length === 0) return [];
  const outcomes = await sender.send(claims.map(({ message }) => message));
  const undelivered = claims.flatMap<Undelivered>(({ message, ...claim }, index) => {
    if (outcomes[index] === 'deadToken') return { ...claim, deadToken: message.token };
    return outcomes[index] === 'failed' ? { ...claim, deadToken: null } : [];
  });
  const accepted = outcomes.filter((outcome) => outcome === 'accepted').length;
  await pushRefs.records.doc(recordId).update({
    recipients: FieldValue.increment(accepted),
    failed: FieldValue.increment(0 - accepted),
  });
  await releaseClaims(undelivered);
  return outcomes;
}

/** What is left of a send is on record, so its failure need not fail the caller's other work. */
export function leaveToSweep(cause: unknown): void {
  error('A push was interrupted. The next sweep carries on with it.', cause);
}
