import { newestFirst, topicSchema, type Topic } from '@vrelo/core';
import { chunk } from 'es-toolkit';
import { refs } from '../db/refs';
import { blankRecord, deliver } from './deliver';
import type { Device } from './device';
import { momentAt } from './moment';
import { readStories } from './readStories';
import { pushRefs } from './refs';
import { judgeTopicPush, type TopicNews } from './rules';
import type { PushSender } from './sender';
import { arrivalsIn, enqueue, settleQueue, type Queued } from './topicQueue';

/** The most values that Firestore's `array-contains-any` takes. */
const IDS_PER_QUERY = 30;

/** Sends a topic's queue to the followers who can have it now, and keeps it for the others. */
export async function flushTopic(topicId: string, now: number, sender: PushSender): Promise<void> {
  const queue = await pushRefs.topicQueues.doc(topicId).get();
  const topic = topicSchema.optional().parse((await refs.topics.doc(topicId).get()).data());
  const arrivals = arrivalsIn(queue, now);

  if (topic?.mergedInto && arrivals.length > 0) {
    await enqueue(topic.mergedInto, arrivals, now);
    await flushTopic(topic.mergedInto, now, sender);
  }
  const isActive = topic?.status === 'active';
  await settleQueue(queue, isActive ? await announce(topic, arrivals, now, sender) : Infinity, now);
}

/** Returns when the first follower who must wait can be told. */
async function announce(topic: Topic, arrivals: Queued[], now: number, sender: PushSender) {
  const [newest] = await storiesOf(topic, arrivals);
  if (!newest) return Infinity;
  const moment = momentAt(now);
  const subject = { topicId: topic.id, title: topic.title, knownAs: await idsOf(topic.id) };
  const currentJudge = async () => {
    const news = { ...subject, stories: await storiesOf(topic, arrivals) };
    return (device: Device) => judgeTopicPush(device, news, moment);
  };

  const retries = [];
  for (const ids of chunk(subject.knownAs, IDS_PER_QUERY)) {
    const audience = pushRefs.devices.where('topicIds', 'array-contains-any', ids);
    const record = blankRecord({
      kind: 'topic',
      articleId: newest.id,
      text: topic.title,
      sentAt: now,
    });
    retries.push((await deliver({ record, audience, currentJudge }, sender)).retryAt);
  }
  return Math.min(...retries);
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

async function storiesOf(topic: Topic, arrivals: Queued[]): Promise<TopicNews['stories']> {
  const times = new Map(arrivals.map(({ articleId, arrivedAt }) => [articleId, arrivedAt]));
  return (await readStories([...times.keys()]))
    .filter((story) => story.isSourceEnabled && story.topicId === topic.id)
    .map((story) => ({ ...story, arrivedAt: times.get(story.id) ?? story.ingestedAt }))
    .sort(newestFirst);
}
