import { pushSender } from '#pushSender';
import { HOUR, pushRecordSchema } from '@vrelo/core';
import { parseDocuments } from '../db/badDocuments';
import { refs } from '../db/refs';
import { deadlineIn, leaveToSweep, type Run } from './deliver';
import { dropUnseenDevices } from './deviceRecords';
import { deliverEditorPush } from './editorPushes';
import { flushDueTopics } from './topicPushes';

/** Any later, an interrupted push would bring stale news. */
const RESUME_WINDOW = HOUR;

export async function runPushSweep(now: number, sender = pushSender): Promise<void> {
  const deadline = deadlineIn();
  await dropUnseenDevices(now);
  if (sender) await resumeSends({ now, sender, deadline });
  await flushDueTopics(now, sender, deadline);
}

/** A topic's send goes on from its queue instead, under a new record. */
async function resumeSends(run: Run): Promise<void> {
  const { docs } = await refs.pushes.where('status', '==', 'sending').get();
  for (const record of await parseDocuments(docs, pushRecordSchema)) {
    if (run.now - record.sentAt > RESUME_WINDOW)
      await refs.pushes.doc(record.id).update({ status: 'stopped' });
    else if (record.audience > 0) await deliverEditorPush(record, run).catch(leaveToSweep);
  }
}
