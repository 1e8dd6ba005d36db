import { newestFirst } from '@vrelo/core';
import { pushSender } from '#pushSender';
import { chunk } from 'es-toolkit';
import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import * as z from 'zod';
import { db } from '../db/firestore';
import { readAll } from '../db/readAll';
import { refs } from '../db/refs';
import { inTransaction } from '../db/transaction';
import { readTopics } from '../news/readNews';
import { NEWS_AGE, queuedSchema, type Queued } from '../news/writer/queueForFollowers';
import { blankRecord, deliver, leaveToSweep } from './deliver';
import type { Device } from './device';
import { mirrorFollows } from './deviceFollows';
import type { PushSender } from './pushSender';
import { readStories } from './readStories';
import { pushRefs } from './refs';
import { judgeTopicPush, momentAt, type TopicNews } from './rules';

/** The most values that Firestore's `array-contains-any` takes. */
const IDS_PER_QUERY = 30;

type PendingNews = Omit<TopicNews, 'stories'> & { arrivals: Queued[] };

export async function flushDueTopics(now: number, sender = pushSender): Promise<void> {
  if (sender) await mirrorFollows();
  for (const id of await dueTopicIds(now)) await flushTopic(id, now, sender).catch(leaveToSweep);
}

/**
 * Sends a topic's queue to the followers who can have it now, and keeps it for the others.
 * Without a sender it is dropped.
 */
export async function flushTopic(topicId: string, now: number, sender = pushSender): Promise<void> {
  const [topic] = await readTopics([topicId]);
  if (topic?.mergedInto) return flushTopic(topic.mergedInto, now, sender);

  const knownAs = await idsOf(topicId);
  const queues = await readQueues(knownAs);
  const arrivals = queues.flatMap((queue) => arrivalsIn(queue, now));
  const dueAt =
    sender && topic?.status === 'active'
      ? await announce({ topicId, title: topic.title, knownAs, arrivals }, now, sender)
      : Infinity;
  for (const queue of queues) await settleQueue(queue, dueAt, now);
}

/** Returns when the first follower who must wait can be told. */
async function announce(pending: PendingNews, now: number, sender: PushSender): Promise<number> {
  // Most topics have no followers, and then no article is read.
  const audiences = await audiencesOf(pending.knownAs);
  const [newest] = audiences.length > 0 ? await storiesOf(pending) : [];
  if (!newest) return Infinity;
  const moment = momentAt(now);
  const currentJudge = async () => {
    const news = { ...pending, stories: await storiesOf(pending) };
    return (device: Device) => judgeTopicPush(device, news, moment);
  };

  const retries = [];
  for (const audience of audiences) {
    const record = blankRecord({
      kind: 'topic',
      articleId: newest.id,
      text: pending.title,
      sentAt: now,
    });
    retries.push((await deliver({ record, audience, currentJudge }, sender)).retryAt);
  }
  return Math.min(...retries);
}

/** Queries for the devices that follow any of these ids, less those that would find none. */
async function audiencesOf(topicIds: readonly string[]): Promise<Query[]> {
  const audiences = [];
  for (const ids of chunk(topicIds, IDS_PER_QUERY)) {
    const audience = pushRefs.devices.where('topicIds', 'array-contains-any', ids);
    if (!(await audience.select().limit(1).get()).empty) audiences.push(audience);
  }
  return audiences;
}

/** A device that has not been opened since a merge still follows the old id. */
async function idsOf(topicId: string): Promise<string[]> {
  const ids = new Set([topicId]);
  for (const id of ids) {
    const merged = await refs.topics.where('mergedInto', '==', id).select().get();
    for (const topic of merged.docs) ids.add(topic.id);
  }
  return [...ids];
}

async function storiesOf({ topicId, arrivals }: PendingNews): Promise<TopicNews['stories']> {
  const times = new Map(arrivals.map(({ articleId, arrivedAt }) => [articleId, arrivedAt]));
  return (await readStories([...times.keys()]))
    .filter((story) => story.isSourceEnabled && story.topicId === topicId)
    .map((story) => ({ ...story, arrivedAt: times.get(story.id) ?? story.ingestedAt }))
    .sort(newestFirst);
}

function readQueues(topicIds: readonly string[]): Promise<DocumentSnapshot[]> {
  const queues = topicIds.map((id) => pushRefs.topicQueues.doc(id));
  return readAll(db, queues);
}

function arrivalsIn(queue: DocumentSnapshot, now: number): Queued[] {
  const arrivals = z.array(queuedSchema).parse(queue.get('arrivals'));
  return arrivals.filter(({ arrivedAt }) => now - arrivedAt < NEWS_AGE);
}

/** Puts the queue off until `dueAt`, or ends it. One that has grown meanwhile stays due. */
async function settleQueue(queue: DocumentSnapshot, dueAt: number, now: number) {
  await inTransaction(async (tx) => {
    if (!(await tx.get(queue.ref)).isEqual(queue)) return;
    if (dueAt === Infinity) tx.delete(queue.ref);
    else tx.set(queue.ref, { arrivals: arrivalsIn(queue, now), dueAt });
  });
}

async function dueTopicIds(now: number): Promise<string[]> {
  const due = await pushRefs.topicQueues.where('dueAt', '<=', now).select().get();
  return due.docs.map(({ id }) => id);
}
