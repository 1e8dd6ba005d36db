import { expect, test } from 'vitest';
import { currentStack, gatewayOrigin } from './environment';

const DOCUMENTS = 'projects/demo-vrelo/databases/(default)/documents';

async function statusOf(path, { method = 'POST', body = {}, headers = {} } = {}) {
  const response = await fetch(gatewayOrigin(currentStack()) + path, {
    method,
    headers,
    body: JSON.stringify(body),
  });
  return response.status;
}

const read = (document, query = '', headers = {}) =>
  statusOf(`/v1/${DOCUMENTS}:batchGet${query}`, {
    body: { documents: [`${DOCUMENTS}/${document}`] },
    headers,
  });

test('a client reads through the gateway, under the rules', async () => {
  expect(await read('articles/any')).toBe(200);
  expect(await read('private/any')).toBe(403);
});

test.each(['Bearer owner', 'bearer OWNER', 'Bearer ya29.any.token'])(
  'the admin token "%s" is refused',
  async (authorization) => {
    expect(await read('private/any', '', { authorization })).toBe(403);
  },
);

test('an admin token in the query is refused', async () => {
  expect(await read('articles/any', '?access_token=owner')).toBe(403);
});

test.each([
  ['DELETE', `/emulator/v1/${DOCUMENTS}`],
  ['DELETE', '/emulator/v1/projects/demo-vrelo/accounts'],
  ['POST', '/identitytoolkit.googleapis.com/v1/projects/demo-vrelo/accounts:query'],
  ['POST', '/demo-vrelo/us-central1/runJob/ingest'],
])('%s %s is not forwarded', async (method, path) => {
  expect(await statusOf(path, { method })).toBe(404);
});
