import { execa } from 'execa';
import { expect, test } from 'vitest';

const run = execa({ cwd: import.meta.dirname, env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } });
const SLOW = { timeout: 120_000 };

test(
  'the Android app asks for little, stays out of backups and is never mirrored',
  SLOW,
  async () => {
    const { stdout } = await run`npx expo config --type introspect --json`;
    const { manifest, strings } = JSON.parse(stdout)._internal.modResults.android;
    const { application, 'uses-permission': permissions } = manifest.manifest;

    const asked = permissions.filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
    expect(application[0].$['android:allowBackup']).toBe('false');
    expect(strings.resources.string.find(({ $ }) => $.name.endsWith('supportsRTL'))._).toBe(
      'false',
    );
  },
);

test('every native module is one that the SDK names, and so is in Expo Go', SLOW, async () => {
  const { stdout } = await run`npx expo-modules-autolinking react-native-config --json`;
  const linked = Object.keys(JSON.parse(stdout).dependencies);
  const { default: sdkModules } = await import('expo/bundledNativeModules.json');

  expect(linked).toContain('react-native-webview');
  expect(linked.filter((name) => name !== 'expo' && !(name in sdkModules))).toEqual([]);
});
