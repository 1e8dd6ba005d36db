import { readdir, readFile } from 'node:fs/promises';
import { PATHS } from '@vrelo/core';
import {
  collectionGroup,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { beforeAll, expect, test } from 'vitest';
import { PROJECT_ID } from '../../dev/stack/project';
import { db } from '../src/db/firestore';
import { aFollow, aProfile, aSave, clientOf, isAllowed, loadRules } from './ruleClients';

// The last two have the owner's uid and an editor's role, so only what they are can refuse them.
const CALLERS = {
  signedOut: {},
  owner: { uid: 'amra' },
  anotherReader: { uid: 'boris', claims: { role: 'editor', email: 'amra@example.com' } },
  editor: { uid: 'emir' },
  passwordAccount: { uid: 'amra', claims: { provider: 'password' }, hasRole: true },
  deletedAccount: { uid: 'amra', hasRole: true, isDeleted: true },
};

const everyone = (granted) => Object.fromEntries(Object.keys(CALLERS).map((who) => [who, granted]));

/** Everything that is allowed. Each other pairing of caller and operation must be refused. */
const MATRIX = {
  'articles/one': everyone('get list'),
  'topics/one': everyone('get list'),
  'sources/one': everyone('get list'),
  'public/frontPage': everyone('get'),
  'public/changeList': everyone('get'),
  'public/other': {},
  'sourceSetups/one': { editor: 'get list' },
  'reports/lastIngestion': { editor: 'get' },
  'pushes/one': { editor: 'get list' },
  'digests/amra_2027-01-07': { editor: 'get list' },
  // A deleted account's `get` finds nothing, and nor does a reader's look for a role.
  'users/amra': { owner: 'get update', deletedAccount: 'get' },
  'editors/amra': { owner: 'get' },
  'editors/emir': { editor: 'get' },
  'users/amra/saved/one': { owner: 'get list update create' },
  'users/amra/followed/one': { owner: 'get list update create' },
  'users/amra/plans/one': {},
  'addresses/one': {},
  'signInCodes/one': {},
  'allowances/one': {},
  'deletions/amra': {},
  'doctorPasses/a': {},
  'devices/one': {},
  'topicQueues/one': {},
  'pushRanges/one': {},
  'shards/one': {},
  'wordIndexes/one': {},
  'server/manifest': {},
  'tombstones/one': {},
  'badDocuments/one': {},
  'sourceMemories/one': {},
  'leases/ingest': {},
  'articles/one/notes/one': {},
  'unknown/one': {},
};
const ALL_PATHS = Object.keys(MATRIX);
const IDENTITIES = ['editors/amra', 'editors/emir', 'users/amra'];

/** Well formed, so that only who is asking decides. */
const WRITES = {
  'users/amra': () => ({ ...aProfile('amra'), digestHour: 8 }),
  'users/amra/saved/one': aSave,
  'users/amra/followed/one': aFollow,
};
const dataFor = ({ path }) => WRITES[path]?.() ?? { userId: 'amra', title: 'Novo' };

const OPERATIONS = {
  get: (ref) => getDoc(ref),
  list: (ref) => getDocs(query(ref.parent, limit(20))),
  update: (ref) => updateDoc(ref, dataFor(ref)),
  delete: (ref) => deleteDoc(ref),
  create: (ref) => setDoc(ref, dataFor(ref)),
};

async function seed({ hasRole = false, isDeleted = false } = {}) {
  const batch = db.batch();
  for (const path of ALL_PATHS) batch.set(db.doc(path), { userId: 'amra', actedAt: 1 });
  for (const uid of ['amra', 'boris', 'emir']) batch.set(db.doc(`users/${uid}`), aProfile(uid));
  for (const name of ['saved', 'followed'])
    batch.set(db.doc(`users/amra/${name}/one`), { actedAt: 1 });
  if (!hasRole) batch.delete(db.doc('editors/amra'));
  if (isDeleted) batch.delete(db.doc('users/amra'));
  await batch.commit();
}

beforeAll(loadRules);

test.each(Object.keys(CALLERS))('%s may do what the matrix says, and nothing else', async (who) => {
  await seed(CALLERS[who]);
  const client = clientOf(CALLERS[who].uid, CALLERS[who].claims);
  const granted = new Map(ALL_PATHS.map((path) => [path, []]));
  async function attempt(operation, path) {
    if (operation === 'create') await db.doc(path).delete();
    if (await isAllowed(OPERATIONS[operation](doc(client, path))))
      granted.get(path).push(operation);
  }

  for (const operation of Object.keys(OPERATIONS)) {
    // Removing these to try creating them changes who the caller is, so they go last.
    const last = operation === 'create' ? IDENTITIES : [];
    const first = ALL_PATHS.filter((path) => !last.includes(path));
    await Promise.all(first.map((path) => attempt(operation, path)));
    for (const path of last) await attempt(operation, path);
  }

  expect(ALL_PATHS.map((path) => `${path}: ${granted.get(path).join(' ')}`)).toEqual(
    ALL_PATHS.map((path) => `${path}: ${MATRIX[path][who] ?? ''}`),
  );
});

test('the matrix has every collection that the code names', async () => {
  const root = new URL('../src/', import.meta.url);
  const files = (await readdir(root, { recursive: true })).filter((name) =>
    /(?<!\.test)\.ts$/.test(name),
  );
  const code = await Promise.all(files.map((name) => readFile(new URL(name, root), 'utf8')));
  const named = [...code.join().matchAll(/(?:\.collection|db\.doc)\(['`](\w+)/g)].map(
    ([, name]) => name,
  );
  const covered = ALL_PATHS.map((path) => path.split('/').at(-2));

  expect(named).toContain('signInCodes');
  const collections = [...named, ...Object.values(PATHS).map((path) => path.split('/')[0])];
  expect(collections.filter((name) => !covered.includes(name))).toEqual([]);
});

test('open lists are at most 50 long, and no query spans readers', async () => {
  await seed();
  const client = clientOf('amra');
  for (const path of ['articles', 'topics', 'sources', 'users/amra/saved', 'users/amra/followed']) {
    const lists = (...bounds) => isAllowed(getDocs(query(collection(client, path), ...bounds)));
    expect(await Promise.all([lists(limit(50)), lists(limit(51)), lists()]), path).toEqual([
      true,
      false,
      false,
    ]);
  }
  for (const name of ['saved', 'followed'])
    expect(await isAllowed(getDocs(query(collectionGroup(client, name), limit(1))))).toBe(false);
});

test('an open list cannot skip documents, each of which would be billed', async () => {
  const documents = `v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const statusAt = async (offset) => {
    const structuredQuery = { from: [{ collectionId: 'articles' }], limit: 1, offset };
    const request = { method: 'POST', body: JSON.stringify({ structuredQuery }) };
    const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/${documents}:runQuery`;
    return (await fetch(url, request)).status;
  };
  expect(await Promise.all([undefined, 0, 100_000].map(statusAt))).toEqual([200, 200, 403]);
});

test('a revoked editor is refused at once', async () => {
  await seed();
  const setups = collection(clientOf('emir'), 'sourceSetups');
  expect((await getDocs(setups)).size).toBe(1);
  await db.doc('editors/emir').delete();
  expect(await isAllowed(getDocs(setups))).toBe(false);
});
