import { pushSender } from '#pushSender';
import {
  HELD_BACK_REASONS,
  PUSHABLE_AGE,
  pushRecordSchema,
  SECOND,
  type HeldBack,
  type PushOrder,
  type PushPreview,
  type PushRecord,
  type PushRefusal,
} from '@vrelo/core';
import { delay, maxBy, sum } from 'es-toolkit';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { parseDocument, parseDocuments } from '../db/badDocuments';
import { inPages, inTransaction } from '../db/firestore';
import { refs } from '../db/refs';
import { editArticle } from '../news/editArticles';
import { Refusal } from '../triggers/Refusal';
import { readSourcedArticles, type SourcedArticle } from './articles';
import { deadlineIn, leaveToSweep, type Judge, type Run } from './deliver';
import { deviceSchema } from './device';
import {
  audienceWithin,
  boundsFor,
  createRanges,
  deliverRange,
  editorsAudience,
  rangesOf,
  readRanges,
  totalsOf,
} from './ranges';
import { clockAt, countHolds, judgeEditorPush, sumHolds } from './rules';

/** Firestore sustains about one write a second to a document. */
const PROGRESS_INTERVAL = SECOND;

async function readPushable(articleId: string, now: number): Promise<SourcedArticle | PushRefusal> {
  const [article] = await readSourcedArticles([articleId]);
  if (!article) return 'missingArticle';
  if (!article.isSourceEnabled) return 'sourceDisabled';
  return now - article.publishedAt > PUSHABLE_AGE ? 'articleTooOld' : article;
}

async function requirePushable(articleId: string, now: number): Promise<SourcedArticle> {
  const article = await readPushable(articleId, now);
  if (typeof article === 'string') throw new Refusal(article);
  return article;
}

/** Their ids are the article's and a number, by which a damaged one is found too. */
async function readSendsOf(articleId: string) {
  const byId = refs.pushes.orderBy(FieldPath.documentId());
  return (await byId.startAt(`${articleId}.`).endAt(`${articleId}.~`).get()).docs;
}

/** Gives the judge for the article as it is at any moment of a send. */
async function judgesFor({ articleId, text, includesUnconfirmed }: PushOrder, now: number) {
  const sends = await readSendsOf(articleId);
  const ranges = (await Promise.all(sends.map(({ id }) => readRanges(id)))).flat();
  const unconfirmed = new Set(
    ranges.flatMap(({ pushId, unconfirmedIds }) => unconfirmedIds.map((id) => `${pushId}/${id}`)),
  );
  const clock = clockAt(now);
  return (article: SourcedArticle, pushId = ''): Judge =>
    (device, deviceId) => {
      const wasUnconfirmed = (earlierId: string) =>
        earlierId !== pushId && unconfirmed.has(`${earlierId}/${deviceId}`);
      const push = { id: pushId, article, text, includesUnconfirmed, wasUnconfirmed };
      return judgeEditorPush(device, push, clock);
    };
}

/** Judges devices without claiming any, until it has found `enough` recipients. */
async function countRecipients(audience: Query, judge: Judge, enough = Infinity) {
  const counts = { recipients: 0, heldBack: countHolds([]) };
  for await (const docs of inPages(audience)) {
    const verdicts = [];
    for (const doc of docs) {
      const device = await parseDocument(doc, deviceSchema);
      if (device) verdicts.push(judge(device, doc.id));
    }
    counts.recipients += verdicts.filter(({ claim }) => claim).length;
    counts.heldBack = sumHolds([counts.heldBack, countHolds(verdicts)]);
    if (counts.recipients >= enough) break;
  }
  return counts;
}

const countAudience = async () => (await editorsAudience.count().get()).data().count;

export async function readReach(sender = pushSender) {
  return { hasChannel: sender !== null, devices: await countAudience() };
}

export async function previewEditorPush(
  { articleId, asBreaking }: { articleId: string; asBreaking?: boolean },
  now: number,
  sender = pushSender,
): Promise<PushPreview> {
  if (!sender) return { hasChannel: false, recipients: 0, heldBack: countHolds([]) };
  const article = await requirePushable(articleId, now);
  const judgeOf = await judgesFor({ articleId, text: article.title }, now);
  const judge = judgeOf(asBreaking ? { ...article, isBreaking: true } : article);
  const parts = await Promise.all(
    boundsFor(await countAudience()).map((range) => countRecipients(audienceWithin(range), judge)),
  );
  return {
    hasChannel: true,
    recipients: sum(parts.map(({ recipients }) => recipients)),
    heldBack: sumHolds(parts.map(({ heldBack }) => heldBack)),
  };
}

/** Names what holds back the most devices. */
function nobodyToReach(heldBack: HeldBack): Refusal {
  const reasons = HELD_BACK_REASONS.filter((reason) => heldBack[reason] > 0);
  return new Refusal(maxBy(reasons, (reason) => heldBack[reason]) ?? 'noDevices');
}

/** An article can be pushed again, to the devices that missed it. That replaces a paused send. */
async function openRecord(order: PushOrder, now: number): Promise<PushRecord> {
  const [earlier, audience] = await Promise.all([readSendsOf(order.articleId), countAudience()]);
  const records = await parseDocuments(earlier, pushRecordSchema);
  const unfinished = records.filter(({ status }) => status === 'sending');
  if (unfinished.some(({ isPaused }) => !isPaused)) throw new Refusal('alreadySent');

  // Editors who click at the same moment arrive at the same id, and only one can create it.
  const last = Math.max(0, ...earlier.map(({ id }) => Number(id.split('.').at(-1)) || 0));
  const ref = refs.pushes.doc(`${order.articleId}.${last + 1}`);
  const record = pushRecordSchema.parse({
    ...order,
    ...totalsOf([]),
    id: ref.id,
    kind: 'breaking',
    status: 'sending',
    sentAt: now,
    audience,
  });
  await inTransaction(async (tx) => {
    if ((await tx.get(ref)).exists) throw new Refusal('alreadySent');
    for (const { id } of unfinished) tx.update(refs.pushes.doc(id), { status: 'stopped' });
    tx.create(ref, record);
    createRanges(tx, record);
  });
  return record;
}

export async function sendEditorPush(
  order: PushOrder,
  now: number,
  sender = pushSender,
): Promise<PushRecord> {
  if (!sender) throw new Refusal('noChannel');
  const run = { now, sender, deadline: deadlineIn() };
  const article = await requirePushable(order.articleId, now);
  const judgeOf = await judgesFor(order, now);
  const found = await countRecipients(editorsAudience, judgeOf(article), 1);
  if (found.recipients === 0) throw nobodyToReach(found.heldBack);

  const opened = await openRecord(order, now);
  const [record] = await Promise.all([
    deliverEditorPush(opened, run),
    // Flagging it again gives it the banner.
    article.isBreaking && editArticle(article.id, { isBreaking: true }, now).catch(logError),
  ]);
  if (reachedNobody(record)) throw nobodyToReach(record.heldBack);
  return record;
}

/** Sends what is left of the push, and keeps its record current meanwhile. */
export async function deliverEditorPush(record: PushRecord, run: Run): Promise<PushRecord> {
  const [judgeOf, ranges] = await Promise.all([
    judgesFor(record, run.now),
    rangesOf(record.id).get(),
  ]);
  const currentJudge = async () => {
    const article = await readPushable(record.articleId, run.now);
    return typeof article === 'string' ? null : judgeOf(article, record.id);
  };
  const deliveries = ranges.docs.map(({ ref }) =>
    deliverRange(ref, currentJudge, run).catch(leaveToSweep),
  );
  const finished = Promise.all(deliveries);
  while (!(await Promise.race([finished, delay(PROGRESS_INTERVAL)]))) {
    await saveProgress(record, () => ({ isPaused: false })).catch(logError);
  }
  const canGoOn = (await currentJudge()) !== null;
  return saveProgress(record, (isDone) => {
    if (isDone) return { status: 'sent', isPaused: false };
    return canGoOn ? { isPaused: true } : { status: 'stopped' };
  });
}

/** Other sends can use up the last allowances between the check for recipients and the claims. */
const reachedNobody = ({ status, recipients, failed, unconfirmed }: PushRecord) =>
  status === 'sent' && recipients + failed + unconfirmed === 0;

/** Adds up the ranges, under the record's lock so that older figures never replace newer ones. */
function saveProgress(
  record: PushRecord,
  stateOf: (isDone: boolean) => Partial<PushRecord>,
): Promise<PushRecord> {
  const ref = refs.pushes.doc(record.id);
  return inTransaction(async (tx) => {
    const stored = pushRecordSchema.catch(record).parse((await tx.get(ref)).data());
    const ranges = await readRanges(record.id);
    const state = stateOf(ranges.every(({ isDone }) => isDone));
    const current = { ...stored, ...totalsOf(ranges), ...state };
    if (reachedNobody(current)) tx.delete(ref);
    else tx.set(ref, current);
    return current;
  });
}
