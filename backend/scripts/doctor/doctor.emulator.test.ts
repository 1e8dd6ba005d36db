import { readFile } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { HOUR } from '@vrelo/core';
import { execa } from 'execa';
import { getAuth } from 'firebase-admin/auth';
import { GrpcStatus, Query } from 'firebase-admin/firestore';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { currentStack } from '../../../dev/stack/environment';
import { listJobs } from '../../../dev/stack/jobs';
import { PROJECT_ID } from '../../../dev/stack/project';
import { db } from '../../src/db/firestore';
import { refs } from '../../src/db/refs';
import { checkSelf, selfCheckContract } from '../../src/doctor/selfCheck';
import { serve } from '../../src/http/test/servers';
import * as deployed from '../../src/index';
import { ingestFeeds } from '../../src/ingest/ingestFeeds';
import { readArticles } from '../../src/news/readNews';
import { anEditor, nobody } from '../../test/callers';
import { anItem, mockPortals } from '../../test/mockPortals';
import { startSmtpServer } from '../../test/smtpServer';
import { CHECKS, PUBLIC_FUNCTIONS } from './checks';
import { withClient } from './client';

const portals = mockPortals();

beforeEach(async () => {
  vi.stubEnv('FIREBASE_PROJECT_ID', PROJECT_ID);
  vi.stubEnv('FIREBASE_API_KEY', 'local');
  await portals.addSource('una');
  portals.list('una', [anItem({ publishedAt: Date.now() })]);
  await ingestFeeds(Date.now());
});
afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

const runDoctor = () => execa('npm', ['run', '-s', 'doctor'], { reject: false });

async function faultsOf(name) {
  const { faults } = await withClient(CHECKS[name]);
  return faults.map(({ problem, repair }) => `${problem} ${repair}`);
}

const expectFaults = async (name, ...patterns) =>
  expect(await faultsOf(name)).toEqual(patterns.map((it) => expect.stringMatching(it)));

/** Hosts `selfCheck` in this process, where a test can break what the emulator does not enforce. */
async function hostFunctions({ statuses = {}, forwardedFor = [] } = {}) {
  const origin = await serve(async (request, response) => {
    const status = statuses[`${request.method} ${request.url}`];
    if (status || request.method !== 'POST') return response.writeHead(status ?? 204).end();
    request.headersDistinct['x-forwarded-for'] = forwardedFor;
    const result = await checkSelf((await json(request)).data.pass, request);
    response.end(JSON.stringify({ result }));
  });
  vi.stubEnv('FUNCTIONS_URL', origin);
}

test('finds no fault in a sound project, and leaves nothing behind', async () => {
  const { stdout, stderr, exitCode } = await runDoctor();

  expect({ stderr, exitCode }, stdout).toEqual({ stderr: '', exitCode: 0 });
  expect(stdout.match(/^ok /gm)).toHaveLength(Object.keys(CHECKS).length);
  expect(stdout).toContain('count this computer as 127.0.0.1');
  expect((await getAuth().listUsers()).users).toEqual([]);
  expect((await db.collection('doctorPasses').get()).size).toBe(0);
}, 300_000);

test('prints a fault with its repair, goes on and fails', async () => {
  await hostFunctions({ statuses: { 'OPTIONS /selfCheck': 403, 'POST /selfCheck': 403 } });
  const { stdout, exitCode } = await runDoctor();

  expect(stdout).toMatch(/^FAULT {2}Functions: selfCheck is not public.*\n +Repair: gcloud run/m);
  expect(stdout).toContain('FAULT  Mail: Not checked');
  expect(stdout).toContain('ok     Ingestion');
  expect(exitCode).toBe(1);
});

test('tries every function that is not scheduled', async () => {
  const tried = [...PUBLIC_FUNCTIONS, ...(await listJobs(currentStack()))];
  expect(tried.sort()).toEqual(Object.keys(deployed).sort());
});

test.each([
  ['a stranger', () => nobody],
  ['an editor', anEditor],
])('selfCheck refuses %s', async (_who, signIn) => {
  const call = (await signIn()).call(selfCheckContract, { pass: crypto.randomUUID() });
  await expect(call).rejects.toThrow('notOperator');
});

test('names functions that are closed, missing or crashing', async () => {
  const statuses = { 'OPTIONS /requestCode': 403, 'OPTIONS /search': 404, 'OPTIONS /picture': 503 };
  await hostFunctions({ statuses });
  expect((await faultsOf('Functions')).sort()).toEqual([
    expect.stringMatching(/^picture answers 503.*functions:log --only picture/),
    expect.stringMatching(/^requestCode is not public.*binding requestcode --member allUsers/),
    expect.stringMatching(/^search is not at.*--only functions:search/),
  ]);
});

test('names the role of functions that cannot read the database', async () => {
  await hostFunctions({ statuses: { 'POST /selfCheck': 500 } });
  await expectFaults('Functions', /roles\/datastore\.user/);
});

async function replaceRules(allowed) {
  const put = (content) =>
    fetch(
      `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}:securityRules`,
      { method: 'PUT', body: JSON.stringify({ rules: { files: [{ content }] } }) },
    );
  onTestFinished(async () => put(await readFile('firestore.rules', 'utf8')));
  await put(`service cloud.firestore { match /{all=**} { allow read, write: if ${allowed}; } }`);
}

test("finds a new project's open rules, and deletes nothing", async () => {
  await replaceRules(true);
  await expectFaults(
    'Rules',
    /^Anyone can write articles.*firestore:rules/,
    /^Anyone can read users/,
  );
  expect((await refs.articles.get()).size).toBe(1);
});

test("finds a new project's locked rules", async () => {
  await replaceRules(false);
  await expectFaults('Lists', ...Array(4).fill(/permission-denied.*deploy --only firestore/));
});

test('finds a missing front page and a damaged article', async () => {
  const [article] = (await refs.articles.get()).docs;
  await article.ref.update({ category: 'Sport' });
  await readArticles([article]);
  await refs.frontPage.delete();

  await expectFaults('Lists', /^The front page is missing.*npm run rebuild/);
  await expectFaults('Documents', `articles/${article.id} is passed over: category`);
});

test('names an index that is not built', async () => {
  const refusal = Object.assign(new Error(), { code: GrpcStatus.FAILED_PRECONDITION });
  vi.spyOn(Query.prototype, 'get').mockRejectedValueOnce(refusal);
  await expectFaults(
    'Indexes',
    /^articles \(category, publishedAt\) is missing.*firestore:indexes/,
  );
});

test('names the role that signing needs, and a wrong setting', async () => {
  vi.spyOn(getAuth(), 'createCustomToken').mockRejectedValue(new Error('signBlob denied'));
  vi.stubEnv('SIGNING_KEY', 'short');
  await hostFunctions();

  await expectFaults('Sign-in', /signBlob denied.*serviceAccountTokenCreator/);
  await expectFaults('Settings', /^The setting SIGNING_KEY is not valid/);
});

test('names the role that deleting an account needs', async () => {
  await hostFunctions({ statuses: { 'POST /deleteAccount': 500 } });
  await expectFaults('Sign-in', /cannot be deleted.*firebaseauth\.admin/);
});

test('quotes an SMTP server that refuses the login, and sends nothing', async () => {
  const smtp = await startSmtpServer({ needsLogin: true });
  await hostFunctions();
  await expectFaults('Mail');

  smtp.loginRefusal = '535 5.7.8 Wrong password';
  await expectFaults('Mail', /535 5\.7\.8 Wrong password.*secrets:set SMTP_URL/);
  expect(smtp.received).toEqual([]);
});

test.each([
  [[], /callers can name any address/],
  [['192.0.2.1, 198.51.100.7'], /the proxy at 198\.51\.100\.7/],
])('finds rate limits that cannot work behind %j', async (forwardedFor, fault) => {
  await hostFunctions({ forwardedFor });
  await expectFaults('Rate limits', fault);
});

test('finds ingestion that has stopped or never ran, and a failing feed', async () => {
  await portals.addSource('vrbas');
  await ingestFeeds(Date.now());
  await refs.lastIngestion.update({ startedAt: Date.now() - 2 * HOUR });
  await expectFaults('Ingestion', /began 12\d min ago/, /vrbas has failed since .*httpStatus/);

  await refs.lastIngestion.delete();
  await expectFaults('Ingestion', /^No run has finished/);
});
