import { MINUTE } from '@vrelo/core';
import { once } from 'es-toolkit';
import { underLease } from '../db/lease';
import { deliverDigests } from './deliverDigests';
import { readEdition } from './edition';
import { queueDigests } from './queueDigests';

/** Longer than a run may live, and shorter than the wait for the next one. */
const LEASE = 10 * MINUTE;

/** Safe to run twice, late, or after a run that died. `signal` ends it between two e-mails. */
export async function sendDueDigests(
  now: number,
  signal = new AbortController().signal,
): Promise<void> {
  // Most runs find nobody due, and then read no news.
  const edition = once(() => readEdition(now));
  await underLease({ name: 'digests', now, duration: LEASE }, async () => {
    await queueDigests(edition, now);
    await deliverDigests({ edition, now, signal });
  });
}
