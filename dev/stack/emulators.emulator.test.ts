import { getAuth } from 'firebase-admin/auth';
import { expect, test } from 'vitest';
import { aReader, callAuth } from '../../backend/test/callers';
import { restoreSessions } from './emulators';
import { currentStack } from './environment';

test('a session outlives the import of its account, as at a restart', async () => {
  const { uid, idToken } = await aReader();
  const check = () =>
    callAuth('lookup', { idToken }).then(
      ({ users }) => users[0].localId,
      ({ message }) => message,
    );
  // Tokens are dated in whole seconds, so only an import in a later second revokes this one.
  const importAndCheck = () =>
    getAuth()
      .deleteUser(uid)
      .then(() => getAuth().importUsers([{ uid }]))
      .then(check);
  await expect.poll(importAndCheck, { timeout: 30_000 }).toBe('TOKEN_EXPIRED');

  await restoreSessions(currentStack().ports);

  expect(await check()).toBe(uid);
});
