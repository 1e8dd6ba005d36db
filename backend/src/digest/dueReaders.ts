import {
  DAY,
  DIGEST_HOURS,
  digestRecordSchema,
  profileSchema,
  type DigestRecord,
  type Profile,
} from '@vrelo/core';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';
import { profileRef } from '../accounts/refs';
import { parseDocuments } from '../db/badDocuments';
import { db, inPages, readAll } from '../db/firestore';
import { refs } from '../db/refs';
import { localDay } from '../localDay';
import { subscribers } from './records';

/** The reader's date at `now`, and when its digest is due, which may still be ahead. */
export function morningOf(
  { timezone, digestHour }: Pick<Profile, 'timezone' | 'digestHour'>,
  now: number,
): Pick<DigestRecord, 'date' | 'dueAt' | 'endsAt'> {
  const { date, at } = localDay(now, timezone);
  return { date, dueAt: at(digestHour), endsAt: at(24) };
}

/** Those of the profiles whose readers may be sent a digest. */
export async function recipientsIn(snapshots: DocumentSnapshot[]): Promise<Profile[]> {
  const profiles = await parseDocuments(snapshots, profileSchema);
  return profiles.filter(({ digestEnabled, emailVerified }) => digestEnabled && emailVerified);
}

/** Pages of the readers who fell due after `since`, up to `now`. */
export async function* dueReaders(since: number, now: number): AsyncGenerator<Profile[]> {
  yield* whoseHourHasCome(since, now);
  yield* whoMovedTheirHourBack(since, now);
}

async function* whoseHourHasCome(since: number, now: number): AsyncGenerator<Profile[]> {
  for await (const timezone of zonesInUse()) {
    for (const digestHour of DIGEST_HOURS) {
      const { dueAt } = morningOf({ timezone, digestHour }, now);
      if (dueAt <= since || dueAt > now) continue;
      const due = subscribers
        .where('timezone', '==', timezone)
        .where('digestHour', '==', digestHour);
      for await (const page of inPages(due)) yield await recipientsIn(page);
    }
  }
}

/** Hops through the index, at one read for each zone however many live in it. */
async function* zonesInUse(): AsyncGenerator<string> {
  const zoneAfter = async (zone: string) => {
    const { docs } = await subscribers
      .where('timezone', '>', zone)
      .select('timezone')
      .limit(1)
      .get();
    return z.string().optional().parse(docs[0]?.get('timezone'));
  };
  for (let zone = await zoneAfter(''); zone !== undefined; zone = await zoneAfter(zone)) yield zone;
}

/**
 * By an earlier hour or a flight east, a reader can move today's digest into the past. Rather than
 * lose it, they get it at the time when they got yesterday's.
 */
async function* whoMovedTheirHourBack(since: number, now: number): AsyncGenerator<Profile[]> {
  const yesterdays = refs.digests.where('dueAt', '>', since - DAY).where('dueAt', '<=', now - DAY);
  for await (const page of inPages(yesterdays)) {
    const records = await parseDocuments(page, digestRecordSchema);
    const profiles = records.map(({ userId }) => profileRef(userId));
    const readers = await recipientsIn(await readAll(db, profiles));
    yield readers.filter((reader) => morningOf(reader, now).dueAt <= since);
  }
}
