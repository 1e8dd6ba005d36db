import { DAY, DEVICE_LIST_LIMIT, instantSchema, MINUTE } from '@vrelo/core';
import { groupBy } from 'es-toolkit';
import { Timestamp, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import * as z from 'zod';
import { db, inPages, inTransaction, readAll } from '../db/firestore';
import { refs } from '../db/refs';
import { readTopics } from '../news/readNews';
import { deviceSchema, followFields, type DeviceFollow } from './device';

/** A write can show later than its `syncedAt`. */
const MIRROR_OVERLAP = MINUTE;

const accountFollowSchema = z.object({ deleted: z.boolean(), addedAt: instantSchema });

const followsOf = (uid: string) => refs.users.doc(uid).collection('followed');

export function storedFollows(record: DocumentSnapshot | undefined): DeviceFollow[] {
  return deviceSchema.shape.follows.catch([]).parse(record?.get('follows'));
}

/** A topic keeps the time from which it was followed, or one that was merged into it. */
export async function dateFollows(topicIds: string[], before: DeviceFollow[], now: number) {
  const times = new Map(before.map(({ topicId, since }) => [topicId, since]));
  const sinceOf = (topicId: string) => times.get(topicId) ?? now;

  let mayBeMerged = [...times.keys()].filter((id) => !topicIds.includes(id));
  while (topicIds.length > 0 && mayBeMerged.length > 0) {
    const topics = await readTopics(mayBeMerged);
    mayBeMerged = [];
    for (const { id, mergedInto } of topics) {
      if (mergedInto === null || sinceOf(mergedInto) <= sinceOf(id)) continue;
      times.set(mergedInto, sinceOf(id));
      mayBeMerged.push(mergedInto);
    }
  }
  return topicIds.map((topicId) => ({ topicId, since: sinceOf(topicId) }));
}

/** Corrects a device's follows by what the account holds for `topicIds`. */
export async function withAccountFollows(
  tx: Transaction,
  follows: DeviceFollow[],
  { uid, topicIds }: { uid: string; topicIds: string[] },
): Promise<DeviceFollow[]> {
  const times = new Map(follows.map(({ topicId, since }) => [topicId, since]));
  const targets = topicIds.map((id) => followsOf(uid).doc(id));
  for (const document of await readAll(tx, targets)) {
    const follow = accountFollowSchema.safeParse(document.data()).data;
    if (follow?.deleted) times.delete(document.id);
    else if (follow) times.set(document.id, follow.addedAt);
  }
  return [...times].slice(-DEVICE_LIST_LIMIT).map(([topicId, since]) => ({ topicId, since }));
}

/** Copies the follows and unfollows since the last call to their accounts' devices, closed or not. */
export async function mirrorFollows(): Promise<void> {
  const mark = await refs.mirroredFollows.get();
  const startedAt = mark.readTime.toMillis();
  const since = instantSchema.catch(startedAt - DAY).parse(mark.get('until'));
  const synced = db
    .collectionGroup('followed')
    .where('syncedAt', '>', Timestamp.fromMillis(since - MIRROR_OVERLAP))
    .orderBy('syncedAt');
  for await (const docs of inPages(synced)) {
    const byAccount = Object.entries(groupBy(docs, ({ ref }) => ref.parent.parent?.id ?? ''));
    await pMap(byAccount, ([uid, changed]) => mirrorAccount(uid, changed), { concurrency: 20 });
  }
  await mark.ref.set({ until: startedAt });
}

function mirrorAccount(uid: string, changed: DocumentSnapshot[]): Promise<void> {
  const topicIds = changed.map(({ id }) => id);
  return inTransaction(async (tx) => {
    const { docs } = await tx.get(refs.devices.where('userId', '==', uid));
    const listening = docs.filter((record) => record.get('pushTopics') === true);
    const updates = await pMap(listening, async (record) => ({
      ref: record.ref,
      follows: await withAccountFollows(tx, storedFollows(record), { uid, topicIds }),
    }));
    for (const { ref, follows } of updates) tx.update(ref, followFields(follows));
  });
}
