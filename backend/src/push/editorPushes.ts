import { pushSender } from '#pushSender';
import {
  PUSHABLE_AGE,
  pushRecordSchema,
  type PushPreview,
  type PushRecord,
  type PushRefusal,
} from '@vrelo/core';
import { parseDocuments } from '../db/badDocuments';
import { inPages } from '../db/inPages';
import { inTransaction } from '../db/transaction';
import { Refusal } from '../triggers/Refusal';
import { blankRecord, deliver, leaveToSweep } from './deliver';
import { deviceSchema } from './device';
import { judgeEditorPush, momentAt, NONE_HELD, withHolds } from './rules';
import { readStories } from './readStories';
import { pushRefs } from './refs';
import type { PushSender } from './pushSender';
import type { Story } from './wording';

const audience = pushRefs.devices.where('pushBreaking', '==', true);

async function readPushable(articleId: string, now: number): Promise<Story | PushRefusal> {
  const [story] = await readStories([articleId]);
  if (!story) return 'missingArticle';
  if (!story.isSourceEnabled) return 'sourceDisabled';
  return now - story.publishedAt > PUSHABLE_AGE ? 'articleTooOld' : story;
}

async function requirePushable(articleId: string, now: number): Promise<Story> {
  const story = await readPushable(articleId, now);
  if (typeof story === 'string') throw new Refusal(story);
  return story;
}

async function countAudience(story: Story, now: number) {
  const moment = momentAt(now);
  const counts = { recipients: 0, heldBack: NONE_HELD };
  for await (const docs of inPages(audience)) {
    const verdicts = (await parseDocuments(docs, deviceSchema)).map((device) =>
      judgeEditorPush(device, { story, text: story.title }, moment),
    );
    counts.recipients += verdicts.filter(({ claim }) => claim).length;
    counts.heldBack = withHolds(counts.heldBack, verdicts);
  }
  return counts;
}

export async function readReach(sender = pushSender) {
  return { hasChannel: sender !== null, devices: (await audience.count().get()).data().count };
}

export async function previewEditorPush(
  articleId: string,
  now: number,
  sender = pushSender,
): Promise<PushPreview> {
  if (!sender) return { hasChannel: false, recipients: 0, heldBack: NONE_HELD };
  return { hasChannel: true, ...(await countAudience(await requirePushable(articleId, now), now)) };
}

/** An article can be pushed again, for the devices that missed it, once its last send is over. */
async function openRecord(story: Story, text: string, now: number): Promise<PushRecord> {
  const sends = await pushRefs.records.where('articleId', '==', story.id).get();
  const earlier = sends.docs.filter((send) => send.get('kind') === 'breaking');
  if (earlier.some((send) => send.get('status') === 'sending')) throw new Refusal('alreadySent');
  if (earlier.length > 0 && (await countAudience(story, now)).recipients === 0)
    throw new Refusal('alreadySent');

  // Editors who click at the same moment arrive at the same id, and only one can create it.
  const ref = pushRefs.records.doc(`${story.id}.${earlier.length + 1}`);
  const blank = blankRecord({ kind: 'breaking', articleId: story.id, text, sentAt: now });
  const record = { ...blank, id: ref.id };
  await inTransaction(async (tx) => {
    if ((await tx.get(ref)).exists) throw new Refusal('alreadySent');
    tx.create(ref, record);
  });
  return record;
}

export async function sendEditorPush(
  { articleId, text }: Pick<PushRecord, 'articleId' | 'text'>,
  now: number,
  sender = pushSender,
): Promise<PushRecord> {
  if (!sender) throw new Refusal('noChannel');
  const record = await openRecord(await requirePushable(articleId, now), text, now);
  await deliverEditorPush(record, now, sender).catch(leaveToSweep);
  return pushRecordSchema.parse((await pushRefs.records.doc(record.id).get()).data());
}

export async function deliverEditorPush(record: PushRecord, now: number, sender: PushSender) {
  const moment = momentAt(now);
  await deliver(
    {
      record,
      audience,
      async currentJudge() {
        const story = await readPushable(record.articleId, now);
        if (typeof story === 'string') return null;
        return (device) => judgeEditorPush(device, { story, text: record.text }, moment);
      },
    },
    sender,
  );
}
