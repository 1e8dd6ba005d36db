import { readFile } from 'node:fs/promises';
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { PROJECT_ID } from '../../dev/stack/project';
import { db } from '../src/db/firestore';

const NEWS = ['articles', 'topics', 'sources'];
const PUBLIC = [...NEWS.map((name) => `${name}/one`), 'public/frontPage', 'public/changeList'];
const FOR_EDITORS = ['sourceSetups/one', 'reports/lastIngestion', 'editors/amra'];
const CLOSED = [
  'shards/one',
  'server/manifest',
  'tombstones/one',
  'sourceMemories/one',
  'leases/ingest',
  'editors/boris',
  'public/other',
  'articles/one/notes/one',
  'unknown/one',
];
const EVERYTHING = [...PUBLIC, ...FOR_EDITORS, ...CLOSED];

let environment;

const signedIn = (uid, { provider = 'custom', ...claims } = {}) =>
  environment
    .authenticatedContext(uid, { ...claims, firebase: { sign_in_provider: provider } })
    .firestore();
const visitor = () => environment.unauthenticatedContext().firestore();

const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

beforeAll(async () => {
  setLogLevel('silent');
  const rules = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID, firestore: { rules } });
});
beforeEach(async () => {
  await Promise.all(EVERYTHING.map((path) => db.doc(path).set({ title: 'Naslov' })));
});
afterAll(() => environment.cleanup());

describe.each([
  ['a visitor', visitor, PUBLIC],
  ['a reader who claims a role', () => signedIn('reader', { editor: true }), PUBLIC],
  ['an editor', () => signedIn('amra'), [...PUBLIC, ...FOR_EDITORS]],
  ["another provider's account", () => signedIn('amra', { provider: 'password' }), PUBLIC],
])('%s', (_who, connect, readable) => {
  test('reads only what is meant for them', async () => {
    const client = connect();
    const allowed = await Promise.all(EVERYTHING.map((path) => isAllowed(client.doc(path).get())));
    expect(EVERYTHING.filter((_, index) => allowed[index])).toEqual(readable);
  });

  test('creates, changes and deletes nothing, their own role included', async () => {
    const client = connect();
    for (const path of EVERYTHING) {
      await assertFails(client.doc(path).parent.doc('reader').set({ title: 'Novo' }));
      await assertFails(client.doc(path).update({ title: 'Novo' }));
      await assertFails(client.doc(path).delete());
    }
  });

  test("lists none of the server's collections", async () => {
    const client = connect();
    for (const path of CLOSED) await assertFails(client.doc(path).parent.limit(1).get());
  });
});

test.each(NEWS)('%s are listed 50 at a time at most', async (name) => {
  const collection = visitor().collection(name);
  expect((await collection.limit(50).get()).size).toBe(1);
  await assertFails(collection.limit(51).get());
  await assertFails(collection.get());
});

test('a revoked editor is refused at once', async () => {
  const setups = signedIn('amra').collection('sourceSetups');
  expect((await setups.get()).size).toBe(1);
  await db.doc('editors/amra').delete();
  await assertFails(setups.get());
});
