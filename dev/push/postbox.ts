import { pushContentSchema } from '@vrelo/core';
import { db } from '../../backend/src/db/firestore';
import type { PushMessage } from '../../backend/src/push/pushSender';
import { publicCallable } from '../../backend/src/triggers/callables';
import { collectLocalPushesContract } from './contract';

/** In Firestore, since the emulator runs each function in a process of its own. */
const postbox = db.collection('localPushes');

export async function post(messages: readonly PushMessage[]): Promise<void> {
  const batch = db.batch();
  for (const message of messages) batch.create(postbox.doc(), message);
  await batch.commit();
}

export const collectLocalPushes = publicCallable(
  collectLocalPushesContract,
  { memory: '512MiB', timeoutSeconds: 30, concurrency: 1, maxInstances: 1 },
  async ({ token }) => {
    const { docs } = await postbox.where('token', '==', token).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
    return docs
      .sort((a, b) => a.createTime.toMillis() - b.createTime.toMillis())
      .map((doc) => pushContentSchema.parse(doc.data()));
  },
);
