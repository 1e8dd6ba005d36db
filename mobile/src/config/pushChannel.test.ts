import * as core from '@vrelo/core';
import { transform } from 'esbuild';
import { readFile } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';

const PUSH = { articleId: 'most', title: 'Una', body: 'Otvoren novi most' };

/** expo-notifications on Android 13, which reports "denied" until its prompt is accepted. */
function android13({ allows, launchedBy }) {
  let granted = false;
  let response = launchedBy && { notification: { request: { content: { data: launchedBy } } } };
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => ({
      granted,
      status: granted ? 'granted' : 'denied',
      canAskAgain: true,
    }),
    requestPermissionsAsync: vi.fn(async () => void (granted = allows)),
    getDevicePushTokenAsync: async () => ({ type: 'android', data: 'abc' }),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
    getLastNotificationResponse: () => response,
    clearLastNotificationResponse: () => (response = null),
  };
}

async function documentedChannel(notifications) {
  const page = await readFile('docs/pushTransport.md', 'utf8');
  const { code } = await transform(/```ts(.+?)```/s.exec(page)[1], { loader: 'ts', format: 'cjs' });
  const stored = new Map();
  const imports = {
    '@react-native-async-storage/async-storage': {
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
    },
    '@vrelo/core': core,
    'expo-notifications': notifications,
  };
  const module = {};
  new Function('module', 'require', code)(module, (name) => imports[name]);
  return module.exports.pushChannel;
}

test.each([
  [true, 'android:abc'],
  [false, null],
])("the manual's channel prompts once on Android 13 (allowed: %s)", async (allows, token) => {
  const notifications = android13({ allows });
  const channel = await documentedChannel(notifications);
  expect([await channel.register(), await channel.register()]).toEqual([token, token]);
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledOnce();
});

test("the manual's channel hands over the tap that launched the app, once", async () => {
  const channel = await documentedChannel(android13({ launchedBy: PUSH }));
  const handler = vi.fn();
  channel.onOpen(handler)();
  channel.onOpen(handler);
  expect(handler).toHaveBeenCalledExactlyOnceWith(PUSH);
});
