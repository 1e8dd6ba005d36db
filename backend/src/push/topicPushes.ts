import { pushSender } from '#pushSender';
import { instantSchema, MINUTE, pushRecordSchema, type PushRecord, type Topic } from '@vrelo/core';
import { isEqual, mapValues } from 'es-toolkit';
import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import * as z from 'zod';
import { parseDocuments } from '../db/badDocuments';
import { db, inTransaction, readAll } from '../db/firestore';
import { refs } from '../db/refs';
import { readTopics } from '../news/readNews';
import { NEWS_AGE, queuedSchema, type Queued } from '../news/writer/queueForFollowers';
import { readSourcedArticles } from './articles';
import {
  claimBatch,
  deadlineIn,
  isPast,
  leaveToSweep,
  transmit,
  untilCommitted,
  type Judge,
  type Run,
} from './deliver';
import { mirrorFollows } from './deviceFollows';
import { findFollowers, idsOfTopic } from './followers';
import { clockAt, countHolds, judgeTopicPush, sumHolds, TOPIC_PAUSE } from './rules';

const PAUSE_AFTER_FAILURE = 30 * MINUTE;

const queueSchema = z.object({
  arrivals: z.array(queuedSchema),
  /** Every follower who was ready at this time has been judged against all the arrivals. */
  judgedAt: instantSchema.nullable().default(null),
});

interface PendingNews {
  topic: Topic;
  knownAs: string[];
  arrivals: Queued[];
  judgedAt: number | null;
}

/** The longest overdue first, so that a topic which the deadline cuts off leads the next run. */
export async function flushDueTopics(now: number, sender = pushSender, deadline = deadlineIn()) {
  if (sender) await mirrorFollows();
  const due = await refs.topicQueues.where('dueAt', '<=', now).orderBy('dueAt').select().get();
  for (const { id } of due.docs) {
    if (!isPast(deadline)) await flushTopic(id, now, sender, deadline).catch(leaveToSweep);
  }
}

/**
 * Sends a topic's queue to the followers who can have it now, and keeps it for the others.
 * Without a sender it is dropped.
 */
export async function flushTopic(
  topicId: string,
  now: number,
  sender: Run['sender'] | null,
  deadline: number,
): Promise<void> {
  const [topic] = await readTopics([topicId]);
  if (topic?.mergedInto) return flushTopic(topic.mergedInto, now, sender, deadline);

  const knownAs = await idsOfTopic(topicId);
  const stored = await readAll(
    db,
    knownAs.map((id) => refs.topicQueues.doc(id)),
  );
  const queues = await parseDocuments(stored, queueSchema);
  const arrivals = stillNews(
    queues.flatMap((queue) => queue.arrivals),
    now,
  );
  const [judgedAt = null, ...others] = new Set(queues.map((queue) => queue.judgedAt));
  const pending = { knownAs, arrivals, judgedAt: others.length > 0 ? null : judgedAt };
  const dueAt =
    sender && topic?.status === 'active' && arrivals.length > 0
      ? await tellFollowers({ topic, ...pending }, { now, sender, deadline })
      : Infinity;
  if (dueAt > now) for (const queue of stored) await settleQueue(queue, dueAt, now);
}

const stillNews = (arrivals: Queued[], now: number) =>
  arrivals.filter(({ arrivedAt }) => now - arrivedAt < NEWS_AGE);

/** Puts the queue off until `dueAt`, or ends it. One that has grown meanwhile stays due. */
async function settleQueue(queue: DocumentSnapshot, dueAt: number, now: number): Promise<void> {
  await inTransaction(async (tx) => {
    if (!isEqual((await tx.get(queue.ref)).get('arrivals'), queue.get('arrivals'))) return;
    const arrivals = stillNews(queueSchema.safeParse(queue.data()).data?.arrivals ?? [], now);
    if (dueAt === Infinity) tx.delete(queue.ref);
    else tx.set(queue.ref, { arrivals, dueAt, judgedAt: now });
  });
}

/** Returns when the first follower who must wait can be told, which is now if time ran out. */
async function tellFollowers(pending: PendingNews, run: Run): Promise<number> {
  const followers = await Promise.all(
    pending.knownAs.map((id) => findFollowers(id, run.now, pending.judgedAt)),
  );
  const audiences = followers.flatMap(({ ready }) => ready);
  const send = new TopicSend(pending, run);
  try {
    for (const audience of audiences) await send.deliverTo(audience);
  } catch (cause) {
    await send.close('stopped');
    throw cause;
  }
  await send.close(send.retryAt > run.now ? 'sent' : 'stopped');
  return Math.min(send.retryAt, ...followers.map(({ nextAt }) => nextAt));
}

/** Reads the articles anew, so that each batch leaves out what an editor has just removed. */
async function currentJudge({ topic, knownAs, arrivals }: PendingNews, now: number) {
  const times = new Map(arrivals.map(({ articleId, arrivedAt }) => [articleId, arrivedAt]));
  const starts = new Map(topic.events.map(({ id, firstAt }) => [id, firstAt]));
  const articles = (await readSourcedArticles([...times.keys()]))
    .filter(({ isSourceEnabled, topicId }) => isSourceEnabled && knownAs.includes(topicId ?? ''))
    .map((article) => ({
      ...article,
      arrivedAt: times.get(article.id) ?? article.ingestedAt,
      startsEvent: starts.get(article.eventId) === article.publishedAt,
    }));
  if (articles.length === 0) return null;

  const news = { topicId: topic.id, title: topic.title, knownAs, articles };
  const clock = clockAt(now);
  const judge: Judge = (device) => {
    const verdict = judgeTopicPush(device, news, clock);
    const until = verdict.claim ? now + TOPIC_PAUSE : verdict.retryAt;
    if (until === undefined) return verdict;
    const readyAt = mapValues(device.readyAt, (at, id) => (knownAs.includes(id) ? until : at));
    return { ...verdict, fields: { readyAt } };
  };
  return judge;
}

/** One run's send of a topic. It is recorded from its first claim on. */
class TopicSend {
  retryAt = Infinity;
  private record: PushRecord | undefined;
  private heldBack = countHolds([]);
  private readonly ref = refs.pushes.doc();

  constructor(
    private readonly pending: PendingNews,
    private readonly run: Run,
  ) {}

  async deliverTo(audience: Query): Promise<void> {
    let rest: Query | undefined = audience;
    while (rest && !isPast(this.run.deadline)) rest = await this.deliverBatch(rest);
    if (rest) this.retryAt = this.run.now;
  }

  async close(status: PushRecord['status']): Promise<void> {
    if (this.record) await this.ref.set({ ...this.record, heldBack: this.heldBack, status });
  }

  /** Returns the rest of the audience, if there is any. */
  private async deliverBatch(audience: Query): Promise<Query | undefined> {
    const { now, sender } = this.run;
    const judge = await currentJudge(this.pending, now);
    if (!judge) return undefined;
    const { verdicts, claims, resumeAfter, record } = await untilCommitted(async () => {
      const writes = db.batch();
      const batch = await claimBatch(audience, judge, writes);
      const [first] = batch.claims;
      const record = first && this.recordWith(first.message.articleId, batch.claims.length);
      if (record) writes.set(this.ref, record);
      await writes.commit();
      return { ...batch, record };
    });
    this.heldBack = sumHolds([this.heldBack, countHolds(verdicts)]);
    this.retryAt = Math.min(this.retryAt, ...verdicts.map((it) => it.retryAt ?? Infinity));
    if (record) {
      this.record = record;
      const { recipients, failed } = await transmit(claims, sender);
      record.recipients += recipients;
      record.failed += failed;
      record.unconfirmed = 0;
      if (failed > 0) this.retryAt = Math.min(this.retryAt, now + PAUSE_AFTER_FAILURE);
    }
    return resumeAfter && audience.startAfter(resumeAfter);
  }

  private recordWith(articleId: string, unconfirmed: number): PushRecord {
    const first = { id: this.ref.id, kind: 'topic', articleId, text: this.pending.topic.title };
    const counts = { recipients: 0, failed: 0, heldBack: this.heldBack };
    const record = this.record ?? { ...first, ...counts, status: 'sending', sentAt: this.run.now };
    return pushRecordSchema.parse({ ...record, unconfirmed });
  }
}
