import { execa } from 'execa';
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { MADE_UP_SETTINGS } from '../dev/stack/expo';
import { LOCAL_DIR, ROOT } from '../dev/stack/project';

vi.setConfig({ testTimeout: 180_000, hookTimeout: 180_000 });

const CONFIGURATION = [
  'release/settings.ts',
  ...['app.config.ts', 'configPlugins.ts', 'package.json', 'assets', 'src/theme/colours.json'].map(
    (path) => `mobile/${path}`,
  ),
];
const PASSWORD = String.raw`it's $ecret\ć`;
const SETTINGS = {
  ...MADE_UP_SETTINGS,
  PUBLISHER_NAME: 'Udruženje Vrelo',
  BUILD_NUMBER: '42',
  ANDROID_KEYSTORE: 'keys/upload.keystore',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEYSTORE_PASSWORD: PASSWORD,
};

const SHELL = { PATH: process.env.PATH, HOME: process.env.HOME };
const runIn = (cwd) =>
  execa({
    cwd,
    extendEnv: false,
    env: { ...SHELL, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

const roots = [];
afterAll(() => Promise.all(roots.map((root) => rm(root, { recursive: true }))));

/** A copy of the app's configuration, so that a developer's own .env and native projects stay. */
async function checkoutWith(settings) {
  await mkdir(LOCAL_DIR, { recursive: true });
  const root = await mkdtemp(join(LOCAL_DIR, 'prebuild-'));
  roots.push(root);
  for (const path of CONFIGURATION)
    await cp(join(ROOT, path), join(root, path), { recursive: true });
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}\n`);
  await writeFile(join(root, '.env'), lines.join(''));

  const app = join(root, 'mobile');
  const [run, read] = [runIn(app), (path) => readFile(join(app, path), 'utf8')];
  /** The step by which Gradle and Xcode build the configuration into the app. */
  async function embedConfig() {
    await run`node ${join(ROOT, 'node_modules/expo-constants/scripts/getAppConfig.js')} ${app} ${app}`;
    return read('app.config');
  }
  return { root, run, read, embedConfig };
}

describe('the native projects', () => {
  let checkout;
  const android = (path) => checkout.read(`android/app/${path}`);
  const ios = async (path) => (await checkout.read(`ios/${path}`)).replace(/>\s+</g, '><');
  beforeAll(async () => {
    checkout = await checkoutWith(SETTINGS);
    await checkout.run`npx expo prebuild --no-install`;
  });

  test("take the root .env's settings, and leave the key's password out of the app", async () => {
    const embedded = await checkout.embedConfig();
    expect(JSON.parse(embedded).extra).toEqual({
      firebase: { apiKey: 'local', projectId: 'demo-vrelo', appId: 'local' },
      publisher: {
        name: 'Udruženje Vrelo',
        email: SETTINGS.PUBLISHER_EMAIL,
        privacyUrl: SETTINGS.PRIVACY_URL,
        accountDeletionUrl: SETTINGS.ACCOUNT_DELETION_URL,
      },
    });
    expect(embedded).not.toContain('ecret');
  });

  test('carry the build number', async () => {
    expect(await android('build.gradle')).toContain('versionCode 42');
    expect(await ios('Vrelo/Info.plist')).toContain('<key>CFBundleVersion</key><string>42<');
  });

  test('declare both languages, and are never mirrored', async () => {
    expect(await ios('Vrelo/Info.plist')).toContain(
      'CFBundleLocalizations</key><array><string>bs</string><string>en</string></array>',
    );
    expect(await android('src/main/res/xml/locales_config.xml')).toMatch(/"bs".+"en"/s);
    expect(await android('build.gradle')).toMatch(/resourceConfigurations.+'hr', 'sr'/);
    expect(await android('src/main/res/values/strings.xml')).toMatch(/supportsRTL".*>false</);
  });

  test('iOS starts through the scene life cycle, and writes a source map', async () => {
    expect(await ios('Vrelo/Info.plist')).toContain('<string>EXExpoAppSceneDelegate<');
    expect(await ios('Vrelo/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(await ios('Vrelo.xcodeproj/project.pbxproj')).toContain('SOURCEMAP_FILE');
  });

  test('Android signs a release with the upload key', async () => {
    const gradle = await android('build.gradle');
    expect(gradle).toContain(`storeFile file('${checkout.root}/keys/upload.keystore')`);
    expect(gradle).toContain(String.raw`storePassword 'it\'s $ecret\\ć'`);
    expect(gradle.match(/signingConfigs\.\w+/g).at(-1)).toBe('signingConfigs.upload');
  });

  test('Android asks for little', async () => {
    const manifest = await android('src/main/AndroidManifest.xml');
    const asked = manifest.matchAll(/<uses-permission android:name="([^"]+)"(?!.*"remove")/g);
    expect([...asked].map(([, name]) => name).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test("Android's storage stays out of backups and transfers to another phone", async () => {
    const manifest = await android('src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = await android('src/main/res/xml/data_extraction_rules.xml');
    // AsyncStorage is a database.
    for (const way of ['cloud-backup', 'device-transfer'])
      expect(rules).toMatch(new RegExp(`<${way}>.*<exclude domain="database".*</${way}>`, 's'));
  });

  test('Android gives connections a timeout and a ping before React Native starts', async () => {
    expect(await android('src/main/java/ba/vrelo/app/MainApplication.kt')).toMatch(
      /import \S+OkHttpClientProvider.+setOkHttpClientFactory.+connectTimeout.+pingInterval.+loadReactNative\(this\)/s,
    );
  });
});

test.each(['FIREBASE_API_KEY', 'PRIVACY_URL', 'ANDROID_KEYSTORE_PASSWORD'])(
  'a native build without %s fails, and names it',
  async (name) => {
    const { embedConfig } = await checkoutWith({ ...SETTINGS, [name]: '' });
    await expect(embedConfig()).rejects.toThrow(`Set ${name} in`);
  },
);

test('without an upload key, Gradle is told to refuse a bundle for the store', async () => {
  const { run, read } = await checkoutWith(MADE_UP_SETTINGS);
  await run`npx expo prebuild --no-install --platform android`;
  expect(await read('android/app/build.gradle')).toMatch(
    /bundleRelease.+\s+throw .+ANDROID_KEYSTORE/,
  );
});

test('Expo Go has every native module but the one that dev/app/cookies.ts keeps out of a local run', async () => {
  const run = runIn(import.meta.dirname);
  const { stdout } = await run`npx expo-modules-autolinking react-native-config --json`;
  const linked = Object.keys(JSON.parse(stdout).dependencies);
  const { default: sdkModules } = await import('expo/bundledNativeModules.json');

  expect(linked).toContain('react-native-webview');
  expect(linked.filter((name) => name !== 'expo' && !(name in sdkModules))).toEqual([
    '@preeternal/react-native-cookie-manager',
  ]);
});
