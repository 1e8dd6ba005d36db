import { FieldPath, FieldValue, type Query } from 'firebase-admin/firestore';
import { db } from '../db/firestore';
import { refs } from '../db/refs';
import { BATCH_SIZE, untilCommitted } from './deliver';
import { followFields, UNJUDGED } from './device';
import { storedFollows } from './deviceFollows';

/** The topic's id and those of the topics merged into it, which unopened devices still follow. */
export async function idsOfTopic(topicId: string): Promise<string[]> {
  const ids = new Set([topicId]);
  for (const id of ids) {
    const merged = await refs.topics.where('mergedInto', '==', id).select().get();
    for (const topic of merged.docs) ids.add(topic.id);
  }
  return [...ids];
}

/**
 * `ready` has queries for the followers who can be told now, less those who could already be told
 * at `judgedAt`. `nextAt` is when the first of the others can be.
 */
export async function findFollowers(topicId: string, now: number, judgedAt: number | null) {
  await upgradeFollowers(topicId);
  const readyAt = new FieldPath('readyAt', topicId);
  const due = refs.devices.where(readyAt, '<=', now).orderBy(readyAt);
  const queries =
    judgedAt === null ? [due] : [due.endAt(UNJUDGED), due.where(readyAt, '>', judgedAt)];
  const firstOf = async (query: Query) => (await query.select(readyAt).limit(1).get()).docs[0];

  const next = await firstOf(refs.devices.where(readyAt, '>', now).orderBy(readyAt));
  const firsts = await Promise.all(queries.map(firstOf));
  return {
    ready: queries.filter((_, index) => firsts[index]),
    nextAt: next ? Number(next.get(readyAt)) : Infinity,
  };
}

/** Release 1.0 listed a device's follows in `topicIds`, and had no `readyAt`. */
async function upgradeFollowers(topicId: string): Promise<void> {
  const outdated = refs.devices.where('topicIds', 'array-contains', topicId);
  const count = await untilCommitted(async () => {
    const { docs } = await outdated.select('follows').limit(BATCH_SIZE).get();
    const writes = db.batch();
    for (const doc of docs) {
      const fields = { ...followFields(storedFollows(doc)), topicIds: FieldValue.delete() };
      writes.update(doc.ref, fields, { lastUpdateTime: doc.updateTime });
    }
    if (docs.length > 0) await writes.commit();
    return docs.length;
  });
  if (count === BATCH_SIZE) await upgradeFollowers(topicId);
}
