import { DAY, instantSchema, type DigestRecord, type Profile } from '@vrelo/core';
import { db, keptUntil, readAll } from '../db/firestore';
import { dueReaders, morningOf } from './dueReaders';
import type { Edition } from './edition';
import { digestRef, queueMarkRef } from './records';

const RECORD_RETENTION = 30 * DAY;

/** Writes a record for each reader who has fallen due since the last run that got this far. */
export async function queueDigests(edition: () => Promise<Edition>, now: number): Promise<void> {
  const mark = instantSchema.catch(0).parse((await queueMarkRef.get()).get('queuedUntil'));
  for await (const readers of dueReaders(Math.max(mark, now - DAY), now)) {
    const articleIds = (await edition()).map(({ article }) => article.id);
    if (articleIds.length === 0) break;
    await createMissing(readers.map((reader) => recordFor(reader, articleIds, now)));
  }
  await queueMarkRef.set({ queuedUntil: now });
}

function recordFor(reader: Profile, articleIds: string[], now: number): DigestRecord {
  return {
    userId: reader.userId,
    ...morningOf(reader, now),
    articleIds,
    status: 'queued',
    attempts: 0,
    nextTryAt: now,
    failure: null,
  };
}

async function createMissing(records: DigestRecord[]): Promise<void> {
  const refOf = ({ userId, date }: DigestRecord) => digestRef(userId, date);
  const existing = new Set((await readAll(db, records.map(refOf))).map(({ id }) => id));
  const batch = db.batch();
  for (const record of records.filter((it) => !existing.has(refOf(it).id))) {
    batch.create(refOf(record), { ...record, ...keptUntil(record.dueAt + RECORD_RETENTION) });
  }
  await batch.commit();
}
