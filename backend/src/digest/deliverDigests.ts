import { digestRecordSchema, HOUR, MINUTE, type DigestRecord } from '@vrelo/core';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { profileRef } from '../accounts/refs';
import { inPages } from '../db/inPages';
import { failureCodesOf } from '../mail/failures';
import { withMailer, type SendMail } from '../mail/sendMail';
import { digestMail } from './digestMail';
import { recipientIn } from './dueReaders';
import type { Edition } from './edition';
import { digests, updateIfExists } from './records';

/** Also the most e-mails that a crash can repeat. */
export const CONNECTIONS = 8;

const FIRST_PAUSE = 10 * MINUTE;
const LONGEST_PAUSE = 2 * HOUR;

interface Delivery {
  edition: () => Promise<Edition>;
  now: number;
  /** Once aborted, no further e-mail is begun. */
  signal?: AbortSignal;
}

/** Sends what is queued, and what has failed and waited long enough. */
export async function deliverDigests(delivery: Delivery): Promise<void> {
  await withMailer(CONNECTIONS, async (send) => {
    const deliverOrLog = (record: QueryDocumentSnapshot) =>
      deliver(record, send, delivery).catch((error: unknown) => {
        logger.error(`Digest ${record.id} is left for the next run`, error);
      });
    for await (const page of inPages(digests.where('nextTryAt', '<=', delivery.now))) {
      await pMap(page, deliverOrLog, { concurrency: CONNECTIONS });
      if (delivery.signal?.aborted) return;
    }
  });
}

async function deliver(snapshot: QueryDocumentSnapshot, send: SendMail, delivery: Delivery) {
  const { edition, now, signal } = delivery;
  if (signal?.aborted) return;
  const record = digestRecordSchema.parse(snapshot.data());
  const note = (change: Partial<DigestRecord>) => updateIfExists(snapshot.ref, change);
  if (now >= record.endsAt) {
    return note({ status: 'failed', nextTryAt: null, failure: record.failure ?? 'EXPIRED' });
  }

  const items = await edition();
  if (items.length === 0) return;
  // Read at the last moment: since it was queued, the reader may have unsubscribed or left.
  const reader = recipientIn(await profileRef(record.userId).get());
  if (!reader) return snapshot.ref.delete();

  const attempt = {
    attempts: record.attempts + 1,
    articleIds: items.map(({ article }) => article.id),
  };
  return send(digestMail(reader, record.date, items)).then(
    () => note({ ...attempt, status: 'sent', nextTryAt: null, failure: null }),
    (error: unknown) => {
      const nextTryAt = now + Math.min(FIRST_PAUSE * 2 ** record.attempts, LONGEST_PAUSE);
      const failure = failureCodesOf(error) ?? 'UNKNOWN';
      return note({ ...attempt, status: 'failed', nextTryAt, failure });
    },
  );
}
