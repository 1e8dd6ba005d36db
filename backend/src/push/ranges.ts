import { countSchema, DAY, heldBackSchema, PUSHABLE_AGE, type PushRecord } from '@vrelo/core';
import { range as indexesBelow, sumBy } from 'es-toolkit';
import {
  FieldPath,
  FieldValue,
  type DocumentReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import { parseDocuments } from '../db/badDocuments';
import { db, keptUntil } from '../db/firestore';
import { refs } from '../db/refs';
import {
  BATCH_SIZE,
  claimBatch,
  isPast,
  transmit,
  untilCommitted,
  type Judge,
  type Run,
} from './deliver';
import { countHolds, sumHolds } from './rules';

/** How many batches are under way at once, and so the bound on a send's memory. */
const MOST_RANGES = 8;
const SMALLEST_RANGE = 2 * BATCH_SIZE;

/**
 * An editor's push goes to several ranges of device ids side by side. Each has a document of its
 * own, since one document that all of them wrote would make them take turns.
 */
const rangeSchema = z.object({
  pushId: z.string(),
  /** The last id dealt with, and the last to deal with. Null is an open end. */
  after: z.string().nullable(),
  upTo: z.string().nullable(),
  isDone: z.boolean().default(false),
  recipients: countSchema.default(0),
  failed: countSchema.default(0),
  /** Claimed devices for which the transport has not answered. */
  unconfirmedIds: z.array(z.string()).default([]),
  heldBack: heldBackSchema.default(countHolds([])),
});
type Range = z.infer<typeof rangeSchema>;
type Bounds = Pick<Range, 'after' | 'upTo'>;

export const editorsAudience = refs.devices.where('pushBreaking', '==', true);

/** Device ids are hashes in hex, so equal shares of their first four digits hold equally many. */
export function boundsFor(deviceCount: number): Bounds[] {
  const count = Math.min(Math.ceil(deviceCount / SMALLEST_RANGE), MOST_RANGES);
  const edge = (index: number) =>
    index % count === 0
      ? null
      : Math.floor((0x10000 * index) / count)
          .toString(16)
          .padStart(4, '0');
  return indexesBelow(count).map((index) => ({ after: edge(index), upTo: edge(index + 1) }));
}

export function audienceWithin({ after, upTo }: Bounds): Query {
  const all = editorsAudience.orderBy(FieldPath.documentId());
  const rest = after === null ? all : all.startAfter(after);
  return upTo === null ? rest : rest.endAt(upTo);
}

export function createRanges(tx: Transaction, { id, audience, sentAt }: PushRecord): void {
  for (const [index, bounds] of boundsFor(audience).entries()) {
    const range = rangeSchema.parse({ pushId: id, ...bounds });
    tx.set(refs.pushRanges.doc(`${id}.${index}`), {
      ...range,
      ...keptUntil(sentAt + PUSHABLE_AGE + DAY),
    });
  }
}

export const rangesOf = (pushId: string) => refs.pushRanges.where('pushId', '==', pushId);

export async function readRanges(pushId: string): Promise<Range[]> {
  return parseDocuments((await rangesOf(pushId).get()).docs, rangeSchema);
}

export function totalsOf(ranges: readonly Range[]) {
  return {
    recipients: sumBy(ranges, (range) => range.recipients),
    failed: sumBy(ranges, (range) => range.failed),
    unconfirmed: sumBy(ranges, (range) => range.unconfirmedIds.length),
    heldBack: sumHolds(ranges.map((range) => range.heldBack)),
  };
}

/** Asked before each batch, so that a send follows its article's changes. Null stops the send. */
type CurrentJudge = () => Promise<Judge | null>;

/** Carries on from the range's cursor, also beside another run that does the same. */
export async function deliverRange(ref: DocumentReference, currentJudge: CurrentJudge, run: Run) {
  while (!isPast(run.deadline)) {
    const { claims, hasMore } = await untilCommitted(() => claimNext(ref, currentJudge));
    if (claims.length > 0) {
      const { recipients, failed } = await transmit(claims, run.sender);
      await ref.update({
        recipients: FieldValue.increment(recipients),
        failed: FieldValue.increment(failed),
        unconfirmedIds: FieldValue.arrayRemove(...claims.map(({ device }) => device.id)),
      });
    }
    if (!hasMore) return;
  }
}

async function claimNext(ref: DocumentReference, currentJudge: CurrentJudge) {
  const [stored, judge] = await Promise.all([ref.get(), currentJudge()]);
  const range = rangeSchema.parse(stored.data());
  if (range.isDone || !judge) return { claims: [], hasMore: false };

  const writes = db.batch();
  const { verdicts, claims, resumeAfter } = await claimBatch(audienceWithin(range), judge, writes);
  const progress = {
    after: resumeAfter?.id ?? null,
    isDone: !resumeAfter,
    unconfirmedIds: [...range.unconfirmedIds, ...claims.map(({ device }) => device.id)],
    heldBack: sumHolds([range.heldBack, countHolds(verdicts)]),
  };
  await writes.update(ref, progress, { lastUpdateTime: stored.updateTime }).commit();
  return { claims, hasMore: !progress.isDone };
}
