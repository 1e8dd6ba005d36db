import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { persistence } from './firebasePersistence';

// The SDK leaves a failed request's timer running.
jest.useFakeTimers();

const launch = () => initializeAuth(initializeApp({ apiKey: 'key' }), { persistence });

test("a phone's session outlasts a restart without a connection", async () => {
  const session = {
    idToken: 'id',
    refreshToken: 'refresh',
    expiresIn: '3600',
    users: [{ localId: 'uid1' }],
  };
  globalThis.fetch = jest.fn().mockResolvedValue({ ok: true, json: async () => session });
  const online = launch();
  await signInWithCustomToken(online, 'token');
  await deleteApp(online.app);

  fetch.mockRejectedValue(new TypeError('Network request failed'));
  const offline = launch();
  await offline.authStateReady();
  expect(offline.currentUser.uid).toBe('uid1');
});
