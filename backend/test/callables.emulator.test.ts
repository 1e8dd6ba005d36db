import * as core from '@vrelo/core';
import { mapValues } from 'es-toolkit';
import pMap from 'p-map';
import { expect, test } from 'vitest';
import { currentStack, portalsOrigin } from '../../dev/stack/environment';
import { roleRef } from '../src/accounts/refs';
import { revokeEditor } from '../src/editorial/roles';
import * as deployed from '../src/index';
import { someSettings } from '../src/push/test/builders';
import { anEditor, aPasswordAccount, aReader, nobody } from './callers';

const after = { publishedAt: 1, id: 'a' };
const url = `${portalsOrigin(currentStack())}/una`;
const feed = { url, section: 'sport', encoding: 'UTF-8' };
const sections = [{ section: 'globus', category: 'world' }];
const details = { name: 'Una', city: 'Bihać', homeUrl: url, logoUrl: url, feeds: [feed], sections };

/** Well-formed requests of every callable, with every field that it takes. */
const FOR_EDITORS = {
  readDesk: [null],
  previewDigest: [{ language: 'bs' }],
  listSuggestions: [null],
  answerSuggestion: [
    { kind: 'merge', id: 'u', topicId: 't', isAccepted: true },
    { kind: 'join', id: 'a', topicId: 't', isAccepted: false },
  ],
  readOverview: [null],
  listArticles: [{ query: 'izbori', category: 'bih', sourceId: 'una', flag: 'isTop', after }],
  changeArticle: [
    { action: 'edit', id: 'a', choices: { isBreaking: true, isTop: true, category: 'bih' } },
    { action: 'remove', id: 'a' },
  ],
  similarEvents: [{ id: 'a' }],
  changeEvent: [
    { action: 'part', articleId: 'a' },
    { action: 'join', id: 'a', intoId: 'b' },
  ],
  similarTopics: [{ id: 't' }],
  listTopics: [{ query: 'izbori', status: 'active', sort: 'size', after: { value: 1, id: 't' } }],
  changeTopic: [
    { action: 'create', title: 'Izbori', articleIds: ['a'] },
    { action: 'rename', id: 't', title: 'Izbori' },
    { action: 'add', id: 't', articleIds: ['a'] },
    { action: 'takeOut', id: 't', articleId: 'a' },
    { action: 'takeOutEvent', id: 't', eventId: 'a' },
    { action: 'merge', id: 't', intoId: 'u' },
  ],
  changeSource: [
    { action: 'add', details },
    { action: 'edit', id: 'una', details, base: details },
    { action: 'disable', id: 'una' },
  ],
  testFeed: [{ ...feed, sourceId: 'una', homeUrl: url }],
  findFeeds: [{ homeUrl: url }],
  pushReach: [null],
  previewPush: [{ articleId: 'a', asBreaking: true }],
  sendPush: [{ articleId: 'a', text: 'Vijest', includesUnconfirmed: true }],
};
const FOR_OTHERS = {
  search: [
    {
      query: 'izbori',
      filters: { category: 'bih', sourceId: 'una', period: 'day', hiddenSourceIds: ['vrbas'] },
      after,
    },
  ],
  newMatches: [{ queries: ['Tuzla'], since: 0 }],
  related: [{ articleId: 'a', hiddenSourceIds: ['una'] }],
  requestCode: [{ email: 'amra@example.com', language: 'bs' }],
  // Without `timezone`: an unusable one falls back to Sarajevo's, so that it keeps nobody out.
  verifyCode: [{ email: 'amra@example.com', language: 'bs', code: '123456' }],
  deleteAccount: [null],
  serverTime: [null],
  registerDevice: [
    {
      secret: 'ab'.repeat(32),
      settings: someSettings({ topicIds: ['t'], hiddenSourceIds: ['una'] }),
    },
  ],
};
const REQUESTS = { ...FOR_EDITORS, ...FOR_OTHERS };

const CONTRACTS = Object.values(core).filter((value) => value.request && value.response);

const contractOf = (name) => CONTRACTS.find((contract) => contract.name === name);

const outcomeOf = (caller, name, request) =>
  caller.call(contractOf(name), request).then(
    () => 'answered',
    (error) => core.refusalOf(error) ?? error.message,
  );

/** Copies of a request, each with one part of the wrong type or far too large. */
function spoilt(value, path = 'request') {
  const wrongType = { fault: `${path} has the wrong type`, request: [[true]] };
  const tooLarge = (request) => ({ fault: `${path} is too large`, request });
  if (typeof value === 'string') return [wrongType, tooLarge(value.padEnd(5000, '1'))];
  if (typeof value === 'number') return [wrongType, tooLarge(1e300)];

  const withPart = (key, part) => (Array.isArray(value) ? [part] : { ...value, [key]: part });
  const inner = Object.entries(value ?? {}).flatMap(([key, part]) =>
    spoilt(part, `${path}.${key}`).map((it) => ({ ...it, request: withPart(key, it.request) })),
  );
  const tooMany = Array.isArray(value) ? [tooLarge(Array(2000).fill(value[0]))] : [];
  return [wrongType, ...tooMany, ...inner];
}

test('the tables hold a well-formed request of every callable in core', () => {
  const names = Object.keys(REQUESTS).sort();
  expect(CONTRACTS.map(({ name }) => name).sort()).toEqual(names);
  for (const { name, request: schema } of CONTRACTS) {
    for (const request of REQUESTS[name])
      expect(schema.safeParse(request).error, name).toBeUndefined();
  }
});

test("every callable is deployed, in far fewer functions than a new project's 20", () => {
  const called = CONTRACTS.map((contract) => core.routeCall(contract).functionName);
  expect(Object.keys(deployed)).toEqual(expect.arrayContaining([...called, 'sendPush']));
  expect(Object.keys(deployed).length).toBeLessThanOrEqual(17);
});

test("the editors' function refuses a name that it does not serve", async () => {
  const editor = await anEditor();
  for (const name of ['sendPush', 'constructor']) {
    const call = editor.call({ name, servedBy: core.EDITORS_FUNCTION }, null);
    await expect(call).rejects.toMatchObject({ details: { reason: 'invalidRequest' } });
  }
});

async function aPasswordAccountWithRole() {
  const account = await aPasswordAccount();
  await roleRef(account.uid).set({ email: account.email, grantedAt: 0 });
  return account;
}

async function aRevokedEditor() {
  const editor = await anEditor();
  expect(await outcomeOf(editor, 'readOverview', null)).toBe('answered');
  await revokeEditor(editor.email);
  return editor;
}

test.each([
  ['a caller who is signed out', () => nobody, 'signedOut'],
  ['a reader', aReader, 'notEditor'],
  ['a password account, even with the role', aPasswordAccountWithRole, 'signedOut'],
  ['a revoked editor, with the token from before', aRevokedEditor, 'notEditor'],
])("every editors' callable refuses %s", { timeout: 180_000 }, async (_who, signIn, reason) => {
  const caller = await signIn();
  const outcomes = mapValues(FOR_EDITORS, () => []);
  const callEach = async ([name, requests]) => {
    for (const request of requests) outcomes[name].push(await outcomeOf(caller, name, request));
  };
  await pMap(Object.entries(FOR_EDITORS), callEach, { concurrency: 3 });
  expect(outcomes).toEqual(mapValues(FOR_EDITORS, (requests) => requests.map(() => reason)));
});

test.each(Object.entries(REQUESTS))(
  '%s refuses malformed and oversized input',
  async (name, requests) => {
    const editor = await anEditor();
    const huge = { fault: 'request is 2 MB of text', request: 'a'.repeat(2_000_000) };
    for (const { fault, request } of [huge, ...requests.flatMap((it) => spoilt(it))]) {
      expect(await outcomeOf(editor, name, request), fault).toBe('invalidRequest');
    }
  },
);
