import { deleteAccount, HOUR, MINUTE, registerDeviceContract } from '@vrelo/core';
import { FieldValue } from 'firebase-admin/firestore';
import { beforeEach, expect, it } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { aPasswordAccount, aReader, nobody } from '../../test/callers';
import { addSources, aDraft } from '../../test/drafts';
import { db } from '../db/firestore';
import { addToTopic, createTopic, mergeTopics } from '../news/editTopics';
import { storeDrafts } from '../news/storeDrafts';
import { runPushSweep } from './sweep';
import { someSettings } from './test/builders';
import { aSecret, aSender, register, storeArticles, stored } from './test/sends';

let sender;
beforeEach(async () => {
  sender = aSender();
  await addSources();
});

const sweep = (now) => runPushSweep(now, sender);

async function addTopics(...ids) {
  for (const id of ids) await createTopic({ id, title: `Tema ${id}` }, await storeArticles(1), NOW);
  await sweep(NOW);
}

async function arrive(topicId, now) {
  const draft = aDraft({ publishedAt: now });
  await storeDrafts([draft], now);
  await addToTopic(topicId, [draft.id], now);
  await sweep(now);
  return draft.id;
}

/** What the reader's other phone uploads. */
function syncFollows(uid, topicIds, { deleted = false } = {}) {
  const batch = db.batch();
  const action = { addedAt: NOW, deleted, syncedAt: FieldValue.serverTimestamp() };
  for (const id of topicIds) batch.set(db.doc(`users/${uid}/followed/${id}`), action);
  return batch.commit();
}

async function followsByToken() {
  const devices = await stored('devices');
  return Object.fromEntries(devices.map((it) => [it.token, it.follows.map((f) => f.topicId)]));
}

it('tells a closed phone what its account follows, and not what it has unfollowed', async () => {
  const { uid } = await aReader();
  await addTopics('budzet', 'oluja');
  await register({ token: 'closed', userId: uid, topicIds: ['budzet'] });
  await register({ token: 'off', userId: uid, pushTopics: false });
  await register({ token: 'stranger', topicIds: ['budzet'] });

  await syncFollows(uid, ['budzet'], { deleted: true });
  await syncFollows(uid, ['oluja']);
  await arrive('budzet', NOW + MINUTE);
  await arrive('oluja', NOW + MINUTE);

  expect(await followsByToken()).toEqual({ closed: ['oluja'], off: [], stranger: ['budzet'] });
  expect(sender.messages).toMatchObject([
    { token: 'stranger', title: 'Tema budzet' },
    { token: 'closed', title: 'Tema oluja' },
  ]);
});

it('finds an unfollow behind a full page of other changes', async () => {
  const { uid } = await aReader();
  await register({ token: 'closed', userId: uid, topicIds: ['budzet'] });
  await syncFollows(
    'boris',
    Array.from({ length: 500 }, (_, index) => `t${index}`),
  );
  await syncFollows(uid, ['budzet'], { deleted: true });
  await sweep(NOW);
  expect(await followsByToken()).toEqual({ closed: [] });
});

it('takes no unfollowed topic back from a phone that has not synced', async () => {
  const { uid } = await aReader();
  await syncFollows(uid, ['budzet'], { deleted: true });
  await register({ token: 'stale', userId: uid, topicIds: ['budzet', 'unsynced'] });
  expect(await followsByToken()).toEqual({ stale: ['unsynced'] });
});

it("forgets a deleted account's follows, also if its closed phone sends them again", async () => {
  const reader = await aReader();
  const settings = someSettings({ token: 'closed', userId: reader.uid, topicIds: ['budzet'] });
  const request = { secret: aSecret(), settings };
  await reader.call(registerDeviceContract, request);
  await register({ token: 'stranger', topicIds: ['budzet'] });

  await reader.call(deleteAccount);
  expect(await followsByToken()).toEqual({ closed: [], stranger: ['budzet'] });

  await reader.call(registerDeviceContract, request);
  expect(await followsByToken()).toEqual({ closed: [], stranger: ['budzet'] });
  expect(JSON.stringify(await stored('devices'))).not.toContain(reader.uid);
});

it('ties a device only to the account that is calling', async () => {
  const [amra, boris] = [await aReader('amra@example.com'), await aReader('boris@example.com')];
  const stranger = await aPasswordAccount();
  for (const [caller, { uid }] of [
    [nobody, amra],
    [boris, amra],
    [stranger, stranger],
  ]) {
    const request = { secret: aSecret(), settings: someSettings({ userId: uid }) };
    await expect(caller.call(registerDeviceContract, request)).rejects.toThrow('signedOut');
  }
  expect(await stored('devices')).toEqual([]);
});

it.each([
  ['at once', [['kriza']]],
  ['in two steps', [['budzet', 'kriza'], ['kriza']]],
])('sends a waiting push although merges made the app move its follow %s', async (_, lists) => {
  await addTopics('budzet', 'vlada', 'kriza');
  const secret = await register({ token: 'follower', topicIds: ['budzet'] });
  const ids = [await arrive('budzet', NOW), await arrive('budzet', NOW + MINUTE)];
  await mergeTopics('budzet', 'vlada', NOW + 2 * MINUTE);
  await mergeTopics('vlada', 'kriza', NOW + 2 * MINUTE);

  for (const topicIds of lists)
    await register({ token: 'follower', topicIds }, { secret, now: NOW + HOUR });
  await sweep(NOW + HOUR);
  expect(sender.messages).toHaveLength(1);
  await sweep(NOW + 2 * HOUR);

  expect(sender.messages.map(({ articleId }) => articleId)).toEqual(ids);
});
