import { pushSender } from '#pushSender';
import { HOUR, pushRecordSchema } from '@vrelo/core';
import { dropUnseenDevices } from './deviceRecords';
import { deliverEditorPush } from './editorPushes';
import { flushDueTopics } from './topicPushes';
import { leaveToSweep } from './deliver';
import { pushRefs } from './refs';
import type { PushSender } from './pushSender';

/** Any later, an interrupted push would bring stale news. */
const RESUME_WINDOW = HOUR;

export async function runPushSweep(now: number, sender = pushSender): Promise<void> {
  await dropUnseenDevices(now);
  if (sender) await resumeSends(now, sender);
  await flushDueTopics(now, sender);
}

/** A topic's send goes on from its queue instead, under a new record. */
async function resumeSends(now: number, sender: PushSender): Promise<void> {
  const unfinished = await pushRefs.records.where('status', '==', 'sending').get();
  for (const doc of unfinished.docs) {
    const record = pushRecordSchema.parse(doc.data());
    if (now - record.sentAt > RESUME_WINDOW) await doc.ref.update({ status: 'stopped' });
    else if (record.kind === 'breaking')
      await deliverEditorPush(record, now, sender).catch(leaveToSweep);
  }
}
