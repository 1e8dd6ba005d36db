import * as core from '@vrelo/core';
import { attemptAsync, compact, uniq } from 'es-toolkit';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import * as lite from 'firebase/firestore/lite';
import { GrpcStatus, type Query } from 'firebase-admin/firestore';
import type * as z from 'zod';
import { listBadDocuments, parseDocument } from '../../src/db/badDocuments';
import { db } from '../../src/db/firestore';
import { refs } from '../../src/db/refs';
import { selfCheckContract } from '../../src/doctor/selfCheck';
import type { Client } from './client';
import { INDEXES, type Index } from './indexes';

const { FUNCTIONS_REGION, MINUTE, PATHS } = core;

/** Three missed runs. */
const INGESTION_OVERDUE = 20 * MINUTE;

interface Fault {
  problem: string;
  repair: string;
}

/** `summary` is what holds when there is no fault. */
type Check = (client: Client) => Promise<{ summary: string; faults: Fault[] }>;

const finding = (summary: string, faults: (Fault | false | null)[]) => ({
  summary,
  faults: compact(faults),
});

const errorOf = async (work: () => Promise<unknown>) =>
  (await attemptAsync<unknown, Error & { code?: string | GrpcStatus }>(work))[0];

const deploy = (part: string, { projectId }: Client) =>
  `firebase deploy --only ${part} --project ${projectId}`;
const readLog = (name: string, { projectId }: Client) =>
  `firebase functions:log --only ${name} --project ${projectId}`;
const grant = (role: string) =>
  `Give the functions' service account roles/${role} (docs/deployment.md, step 1).`;

const isContract = (value: unknown): value is core.Callable =>
  typeof value === 'object' && value !== null && 'request' in value && 'response' in value;

export const PUBLIC_FUNCTIONS = uniq([
  ...Object.values<unknown>(core)
    .filter(isContract)
    .map((contract) => core.routeCall(contract, null).functionName),
  'picture',
  'unsubscribe',
  selfCheckContract.name,
]);

/** Cloud Run checks a browser's preflight like any request, and it makes no function act. */
async function functionFault(name: string, client: Client): Promise<Fault | null> {
  const { status } = await fetch(`${client.functionsUrl}/${name}`, {
    method: 'OPTIONS',
    signal: AbortSignal.timeout(MINUTE),
  });
  if (status === 401 || status === 403) {
    return {
      problem: `${name} is not public. Deploying again does not open it.`,
      repair: `gcloud run services add-iam-policy-binding ${name.toLowerCase()} --member allUsers --role roles/run.invoker --region ${FUNCTIONS_REGION} --project ${client.projectId}`,
    };
  }
  if (status === 404) {
    return {
      problem: `${name} is not at ${client.functionsUrl}.`,
      repair: `Check FUNCTIONS_URL, then: ${deploy(`functions:${name}`, client)}`,
    };
  }
  return status < 429
    ? null
    : { problem: `${name} answers ${status}.`, repair: readLog(name, client) };
}

const checkFunctions: Check = async (client) => {
  const faults = [];
  // One by one, since each starts an instance and a new project has few CPUs.
  for (const name of PUBLIC_FUNCTIONS) faults.push(await functionFault(name, client));
  const error = faults.some(Boolean) ? null : await errorOf(client.selfCheck);
  return finding(`all ${PUBLIC_FUNCTIONS.length} that clients call are public.`, [
    ...faults,
    error && {
      problem: `They cannot read this project's database: ${error.message}`,
      repair: grant('datastore.user'),
    },
  ]);
};

const checkLists: Check = async (client) => {
  const { collection, doc, getDoc, getDocs, limit, orderBy, query, where } = lite;
  const list = (...filters: lite.QueryConstraint[]) => {
    const articles = collection(client.firestore, PATHS.articles);
    return getDocs(query(articles, ...filters, orderBy('publishedAt', 'desc'), limit(1)));
  };
  const packed = async (path: string, schema: z.ZodType) =>
    schema.parse(core.unpackPublic((await getDoc(doc(client.firestore, path))).data()));
  const reads = {
    'The front page': () => packed(PATHS.frontPage, core.frontPageSchema),
    'The change list': () => packed(PATHS.changeList, core.changeListSchema),
    Latest: list,
    'A category': () => list(where('category', '==', 'sport')),
  };
  const faults = Object.entries(reads).map(async ([name, read]) => {
    const error = await errorOf(read);
    if (!error) return null;
    return error.code
      ? { problem: `${name} cannot be read: ${error.code}.`, repair: deploy('firestore', client) }
      : {
          problem: `${name} is missing, damaged or of an older format.`,
          repair: 'npm run rebuild',
        };
  });
  return finding('a reader gets the front page and the articles.', await Promise.all(faults));
};

/** A query that only this index can answer. A field with no order is an array's. */
function queryNeeding({ collectionGroup, queryScope, fields }: Index) {
  return fields.reduce<Query>(
    (query, { fieldPath, order }) =>
      order
        ? query.orderBy(fieldPath, order === 'DESCENDING' ? 'desc' : 'asc')
        : query.where(fieldPath, 'array-contains', ''),
    queryScope === 'COLLECTION'
      ? db.collection(collectionGroup)
      : db.collectionGroup(collectionGroup),
  );
}

const checkIndexes: Check = async (client) => {
  const faults = INDEXES.map(async (index) => {
    const error = await errorOf(() => queryNeeding(index).limit(1).get());
    if (error && error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
    const name = `${index.collectionGroup} (${index.fields.map((it) => it.fieldPath).join(', ')})`;
    const repair = `${deploy('firestore:indexes', client)}, and wait until it is built.`;
    return error && { problem: `${name} is missing or still being built.`, repair };
  });
  return finding(`all ${INDEXES.length} are built.`, await Promise.all(faults));
};

const GUARDED = [PATHS.articles, PATHS.sources, PATHS.topics, 'public'];
const PRIVATE = [PATHS.users, PATHS.editors, PATHS.pushes, PATHS.digests, 'devices', 'addresses'];

/** Deleting a document that is not there tries the rules and can harm nothing. */
const checkRules: Check = async (client) => {
  const allowed = async (
    paths: string[],
    act: (at: lite.DocumentReference) => Promise<unknown>,
  ) => {
    const tries = paths.map(async (path) => {
      const error = await errorOf(() => act(lite.doc(lite.collection(client.firestore, path))));
      if (error && error.code !== 'permission-denied') throw error;
      return error ? null : path;
    });
    return compact(await Promise.all(tries)).join(', ');
  };
  const writable = await allowed([...GUARDED, ...PRIVATE], lite.deleteDoc);
  const readable = await allowed(PRIVATE, lite.getDoc);
  const repair = deploy('firestore:rules', client);
  return finding('a stranger can write nothing, and read only the news.', [
    writable !== '' && { problem: `Anyone can write ${writable}.`, repair },
    readable !== '' && { problem: `Anyone can read ${readable}.`, repair },
  ]);
};

const checkSettings: Check = async (client) => {
  const repair = `Correct it (docs/deployment.md, step 2), build, then: ${deploy('functions', client)}`;
  const { settingFaults } = await client.selfCheck();
  return finding(
    'the functions have theirs.',
    settingFaults.map((problem) => ({ problem, repair })),
  );
};

async function signInFault({ auth, callFunction, selfCheck }: Client): Promise<Fault | null> {
  const { token, signingFault } = await selfCheck();
  if (token === null) {
    const problem = `The functions cannot sign tokens: ${signingFault ?? ''}`;
    return { problem, repair: grant('iam.serviceAccountTokenCreator') };
  }
  const refusal = await errorOf(() => signInWithCustomToken(auth, token));
  if (refusal) {
    return {
      problem: `Auth refuses the functions' token: ${refusal.message}`,
      repair: 'Turn on Authentication in the Firebase console, and check FIREBASE_API_KEY.',
    };
  }
  const error = await errorOf(() => callFunction(core.deleteAccount, null));
  await signOut(auth);
  const repair = grant('firebaseauth.admin');
  return error && { problem: `An account cannot be deleted: ${error.message}`, repair };
}

const checkSignIn: Check = async (client) =>
  finding('a trial account signed in and was deleted.', [await signInFault(client)]);

const checkMail: Check = async (client) => {
  const { mailFault } = await client.selfCheck();
  return finding("the SMTP server takes the functions' login.", [
    mailFault !== null && {
      problem: `The functions cannot log in to the SMTP server: ${mailFault}`,
      repair: `firebase functions:secrets:set SMTP_URL --project ${client.projectId}, with port 465 or 587, then: ${deploy('functions', client)}`,
    },
  ]);
};

const checkRateLimits: Check = async ({ selfCheck }) => {
  const { caller, forwardedAddresses } = await selfCheck();
  const repair = "Let clients call the functions at Google's own address, with no proxy between.";
  return finding(`they count this computer as ${caller}, which should be its public address.`, [
    forwardedAddresses.length === 0 && {
      problem:
        'Nothing in front of the functions states who calls, so callers can name any address.',
      repair,
    },
    forwardedAddresses.length > 1 && {
      problem: `They count the proxy at ${caller}, so all readers behind it share one limit.`,
      repair,
    },
  ]);
};

const checkIngestion: Check = async (client) => {
  const repair = `Look at the job in Cloud Scheduler, and at: ${readLog('ingest', client)}`;
  const report = await parseDocument(await refs.lastIngestion.get(), core.ingestionReportSchema);
  if (!report) return finding('', [{ problem: 'No run has finished.', repair }]);

  const age = Date.now() - report.startedAt;
  const ago = `${Math.round(age / MINUTE)} min ago`;
  return finding(`the last run began ${ago}, and no feed of ${report.feeds.length} fails.`, [
    age > INGESTION_OVERDUE && { problem: `The last run that finished began ${ago}.`, repair },
    report.feeds.length === 0 && {
      problem: 'No source is enabled.',
      repair: 'npm run sources:load',
    },
    ...report.feeds.map(
      ({ sourceId, url, failure }) =>
        failure && {
          problem: `${url} has failed since ${new Date(failure.since).toISOString()}: ${failure.fault}.`,
          repair: `Open ${sourceId} under Sources in the console, which looks for feeds that work.`,
        },
    ),
  ]);
};

const checkDocuments: Check = async () =>
  finding(
    'none was found damaged.',
    (await listBadDocuments()).map(({ path, problem }) => ({
      problem: `${path} is passed over: ${problem}`,
      repair: 'Correct or delete it in the Firebase console.',
    })),
  );

/** A check can fail through a fault that an earlier one names. */
export const CHECKS = {
  Functions: checkFunctions,
  Lists: checkLists,
  Indexes: checkIndexes,
  Rules: checkRules,
  Settings: checkSettings,
  'Sign-in': checkSignIn,
  Mail: checkMail,
  'Rate limits': checkRateLimits,
  Ingestion: checkIngestion,
  Documents: checkDocuments,
};
