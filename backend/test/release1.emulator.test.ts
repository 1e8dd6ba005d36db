import * as core from '@vrelo/core';
import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { findAccount } from '../src/accounts/ensureAccount';
import { storeDrafts } from '../src/news/storeDrafts';
import { db } from '../src/db/firestore';
import { sendDueDigests } from '../src/digest/sendDueDigests';
import { readerOfLink } from '../src/digest/unsubscribe';
import { overviewAt } from '../src/editorial/overview';
import { listEditors } from '../src/editorial/roles';
import { articleIdOf } from '../src/feeds/url/articleId';
import { readMemories } from '../src/ingest/sourceMemory';
import { sendEditorPush } from '../src/push/editorPushes';
import { runPushSweep } from '../src/push/sweep';
import { aSender, register, stored } from '../src/push/test/sends';
import { searchNews } from '../src/search/searchNews';
import { readSources } from '../src/sources/storedSources';
import { runUpkeep } from '../src/upkeep/runUpkeep';
import { dataOf, expectConsistentNews, storedTopic } from './newsState';
import { aDraft } from './drafts';
// What release 1.0 stored. Databases like it exist, so mend the code and never this file.
import frozen from './release1.json' with { type: 'json' };
import { startSmtpServer } from './smtpServer';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const UID = 'b8a8ffca-8081-4cc4-b0eb-ada4ab4ef646';
const UNSUBSCRIBE_KEY = '09ada5954b28e66fc7a9dd21a44cb6f3b6c9f2d35a625e580e73df3dbb9c23ee';
const TOPIC_ID = 'd91048c9b9776c1d0a2d';
const [BRIDGE, REGATTA, REMOVED, SNOW] = [
  'https://una.example/vijesti/novi-most',
  'https://una.example/sport/veslaci/4815162',
  'https://una.example/vijesti/oglas',
  'https://vrbas.example/vijesti?id=7',
].map((url) => articleIdOf(new URL(url)));

/** What the app and the console parse each of the documents that they read with. */
const CLIENT_SCHEMAS = {
  'sources/una': core.sourceSchema,
  [`articles/${SNOW}`]: core.articleSchema,
  [`topics/${TOPIC_ID}`]: core.topicSchema,
  [`pushes/${REGATTA}.1`]: core.pushRecordSchema,
  [`users/${UID}`]: core.profileSchema,
  [`users/${UID}/saved/${BRIDGE}`]: core.saveSchema,
  [`users/${UID}/followed/${TOPIC_ID}`]: core.followSchema,
};

function thaw(field, value) {
  if (field === 'gzip') return Buffer.from(value, 'base64');
  return ['deleteAt', 'syncedAt'].includes(field) ? Timestamp.fromDate(new Date(value)) : value;
}

async function expectNewsToCarryOn() {
  await runUpkeep(NOW);
  const articles = Object.entries(frozen).filter(([path]) => path.startsWith('articles/'));
  expect(await expectConsistentNews(NOW)).toMatchObject(
    articles.map(([, { importance, ...article }]) => article),
  );
  expect(await storedTopic(TOPIC_ID)).toMatchObject({
    ...frozen[`topics/${TOPIC_ID}`],
    eventCount: 1,
  });

  const search = (query) => searchNews({ query }, NOW);
  expect((await search('snijeg vozači')).hits).toMatchObject([{ article: { id: SNOW } }]);
  expect((await search('obilaznica')).topics).toMatchObject([{ topic: { id: TOPIC_ID } }]);
  expect(await readSources()).toMatchObject([{ id: 'una' }, { id: 'vrbas' }]);
  expect((await readMemories(['una'])).get('una').feeds[0].listing).toHaveProperty(BRIDGE);
  expect(await overviewAt(NOW)).toMatchObject({
    lastIngestion: { addedCount: 1 },
    pushesToday: { recipients: 1 },
    digests: { subscribers: 1, sent: 1 },
  });

  const { url, title, summary } = await dataOf(db.doc(`articles/${BRIDGE}`));
  const report = (fields) => aDraft({ sourceId: 'una', title, summary, ...fields });
  const drafts = [report({ id: BRIDGE, url }), report({ id: REMOVED }), report()];
  expect(await storeDrafts(drafts, NOW)).toEqual({ addedCount: 1, revisedCount: 0 });
  expect(await storedTopic(TOPIC_ID)).toMatchObject({ articleCount: 3 });
}

async function expectDeviceToCarryOn() {
  await register({ token: 'novi', topicIds: [TOPIC_ID] }, { secret: 'ab'.repeat(32), now: NOW });
  expect(await stored('devices')).toHaveLength(1);

  const sender = aSender();
  const again = sendEditorPush({ articleId: REGATTA, text: 'Zlato' }, NOW, sender);
  await expect(again).rejects.toThrow('alreadySent');
  await runPushSweep(NOW, sender);
  // Two were waiting in the frozen queue.
  expect(sender.messages).toMatchObject([{ body: expect.stringMatching(/^3 nova članka/) }]);
}

async function expectAccountToCarryOn() {
  expect(await findAccount('amra@example.com')).toBe(UID);
  expect(await listEditors()).toMatchObject([{ email: 'amra@example.com' }]);
  expect(readerOfLink({ reader: UID, key: UNSUBSCRIBE_KEY })).toBe(UID);

  const smtp = await startSmtpServer();
  await sendDueDigests(NOW);
  expect(smtp.received).toEqual([]);
  await sendDueDigests(Date.parse('2027-01-08T07:00+01:00'));
  expect(smtp.received).toMatchObject([{ recipients: ['amra@example.com'] }]);
}

test('a database that release 1.0 wrote opens, and everything carries on from it', async () => {
  const documents = Object.entries(JSON.parse(JSON.stringify(frozen), thaw));
  await Promise.all(documents.map(([path, data]) => db.doc(path).set(data)));

  for (const [path, schema] of Object.entries(CLIENT_SCHEMAS))
    expect(schema.safeParse(frozen[path]).error, path).toBeUndefined();
  await expectNewsToCarryOn();
  await expectDeviceToCarryOn();
  await expectAccountToCarryOn();
});
