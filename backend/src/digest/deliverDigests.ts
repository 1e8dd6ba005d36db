import { digestRecordSchema, HOUR, MINUTE, type DigestRecord } from '@vrelo/core';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { profileRef } from '../accounts/refs';
import { setting } from '../config';
import { parseDocument } from '../db/badDocuments';
import { inPages } from '../db/firestore';
import { refs } from '../db/refs';
import { MailError, type MailFault } from '../mail/failures';
import { withBulkMailer, type SendMail } from '../mail/sendMail';
import { digestMail } from './digestMail';
import { recipientsIn } from './dueReaders';
import type { Edition } from './edition';
import { updateIfExists } from './records';

const FIRST_WAIT = 10 * MINUTE;
const LONGEST_WAIT = 2 * HOUR;
/** More than one, since a server may refuse a single message in words that blame no mailbox. */
export const SERVER_FAULTS_IN_A_ROW = 10;

interface Delivery {
  edition: () => Promise<Edition>;
  now: number;
  /** Once aborted, no further e-mail is begun. */
  signal: AbortSignal;
}

/** Counts a run's outcomes, and ends the run when the mail server takes nothing. */
class Tally {
  readonly serverFailed = new AbortController();
  private readonly counts: Partial<Record<MailFault | 'sent', number>> = {};
  private serverFaults = 0;
  private serverError: MailError | undefined;

  add(outcome: MailError | 'sent'): void {
    const kind = outcome === 'sent' ? outcome : outcome.fault;
    this.counts[kind] = (this.counts[kind] ?? 0) + 1;
    if (outcome === 'sent' || kind === 'mailbox' || kind === 'mailboxBusy') {
      this.serverFaults = 0;
      return;
    }
    this.serverError = outcome;
    const isFinal = kind === 'login' || kind === 'throttled';
    if (isFinal || ++this.serverFaults >= SERVER_FAULTS_IN_A_ROW) this.serverFailed.abort();
  }

  log(): void {
    if (this.serverError) {
      logger.error(`Digests: the mail server failed with ${this.serverError.message}`, this.counts);
    } else if (Object.keys(this.counts).length > 0) logger.info('Digests were sent', this.counts);
  }
}

/** Sends what is queued, and what has failed and waited long enough. */
export async function deliverDigests(delivery: Delivery): Promise<void> {
  const tally = new Tally();
  const signal = AbortSignal.any([delivery.signal, tally.serverFailed.signal]);
  await withBulkMailer(signal, async (send) => {
    async function deliverAndCount(record: QueryDocumentSnapshot) {
      try {
        const outcome = signal.aborted ? null : await deliver(record, send, delivery);
        if (outcome) tally.add(outcome);
      } catch (error) {
        logger.error(`Digest ${record.id} is left for the next run`, error);
      }
    }
    for await (const page of inPages(refs.digests.where('nextTryAt', '<=', delivery.now))) {
      await pMap(page, deliverAndCount, { concurrency: setting('MAIL_CONNECTIONS') });
      if (signal.aborted) return;
    }
  });
  tally.log();
}

/** Null when there was nothing to send. */
async function deliver(
  snapshot: QueryDocumentSnapshot,
  send: SendMail,
  { edition, now }: Delivery,
): Promise<MailError | 'sent' | null> {
  const record = await parseDocument(snapshot, digestRecordSchema);
  if (!record) return null;
  const note = (change: Partial<DigestRecord>) => updateIfExists(snapshot.ref, change);
  if (now >= record.endsAt) {
    await note({ status: 'failed', nextTryAt: null, failure: record.failure ?? 'EXPIRED' });
    return null;
  }

  const items = await edition();
  if (items.length === 0) return null;
  // Read at the last moment: since it was queued, the reader may have unsubscribed or left.
  const [reader] = await recipientsIn([await profileRef(record.userId).get()]);
  if (!reader) {
    await snapshot.ref.delete();
    return null;
  }

  const articleIds = items.map(({ article }) => article.id);
  const attempt = { attempts: record.attempts + 1, articleIds };
  try {
    await send(digestMail(reader, record.date, items));
  } catch (error) {
    if (!(error instanceof MailError)) throw error;
    await note({ ...attempt, failure: error.message, ...afterFault(error.fault, record, now) });
    return error;
  }
  await note({ ...attempt, status: 'sent', nextTryAt: null, failure: null });
  return 'sent';
}

/** Only a fault of the reader's own mailbox lengthens their wait. */
function afterFault(
  fault: MailFault,
  { attempts }: DigestRecord,
  now: number,
): Partial<DigestRecord> {
  switch (fault) {
    case 'unanswered':
      return { status: 'sent', nextTryAt: null };
    case 'mailbox':
      return { status: 'failed', nextTryAt: null };
    case 'mailboxBusy':
      return {
        status: 'failed',
        nextTryAt: now + Math.min(FIRST_WAIT * 2 ** attempts, LONGEST_WAIT),
      };
    case 'throttled':
    case 'login':
      return { attempts, nextTryAt: now + MINUTE };
    case 'interrupted':
    case 'server':
      return { status: 'failed', nextTryAt: now + MINUTE };
  }
}
