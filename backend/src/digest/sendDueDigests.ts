import { MINUTE } from '@vrelo/core';
import { noop, once } from 'es-toolkit';
import { underLease } from '../db/lease';
import { writeNews } from '../news/writeNews';
import { deliverDigests } from './deliverDigests';
import { readEdition, type Edition } from './edition';
import { queueDigests } from './queueDigests';

/** Longer than a run may live, and shorter than the wait for the next one. */
const LEASE = 10 * MINUTE;

/** Safe to run twice, late, or after a run that died. `signal` ends it between two e-mails. */
export async function sendDueDigests(
  now: number,
  signal = new AbortController().signal,
): Promise<void> {
  // Most runs find nobody due, and then read no news.
  const edition = once(() => currentEdition(now));
  await underLease({ name: 'digests', now, duration: LEASE }, async () => {
    await queueDigests(edition, now);
    await deliverDigests({ edition, now, signal });
  });
}

/** A front page that is missing, damaged or old looks like a day without news. Any write mends it. */
async function currentEdition(now: number): Promise<Edition> {
  const edition = await readEdition(now);
  if (edition.length > 0) return edition;
  await writeNews(now, noop);
  return readEdition(now);
}
