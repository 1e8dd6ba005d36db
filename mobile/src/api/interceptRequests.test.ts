import { afterEach, expect, test, vi } from 'vitest';
import { interceptRequests } from './interceptRequests';

const LOOKUP = 'https://identitytoolkit.googleapis.com/v1/accounts:lookup?key=k';
const RENEWAL = 'https://securetoken.googleapis.com/v1/token?key=k';

function answerWith(status, message) {
  const onAnswer = vi.fn();
  vi.stubGlobal('fetch', async () => Response.json({ error: { message } }, { status }));
  interceptRequests(onAnswer);
  return onAnswer;
}

afterEach(() => {
  vi.unstubAllGlobals();
});

test.each([
  [LOOKUP, 503, 'UNAVAILABLE'],
  [LOOKUP, 400, 'QUOTA_EXCEEDED'],
  [RENEWAL, 403, 'Requests to this API are blocked.'],
])('%s answering %i %s looks like a lost connection', async (url, status, message) => {
  answerWith(status, message);
  await expect(fetch(url)).rejects.toThrow(TypeError);
});

test.each([
  [LOOKUP, 400, 'USER_NOT_FOUND'],
  [RENEWAL, 400, 'TOKEN_EXPIRED'],
  ['https://functions.example/search', 503, 'UNAVAILABLE'],
])('%s answering %i %s is passed on', async (url, status, message) => {
  answerWith(status, message);
  const response = await fetch(url);
  expect([response.status, await response.json()]).toEqual([status, { error: { message } }]);
});

test('any answer to a POST is reported, and none that a cache could give', async () => {
  const onAnswer = answerWith(403, 'PERMISSION_DENIED');
  await fetch('https://functions.example/search');
  expect(onAnswer).not.toHaveBeenCalled();
  await fetch('https://functions.example/search', { method: 'POST' });
  expect(onAnswer).toHaveBeenCalledOnce();
});
