// Expo compiles this file alone. With this, it can import other TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { APP_SETTING_NAMES, readSettings } from '../release/settings';
import {
  withConnectionTimeouts,
  withoutDeviceTransfer,
  withRelatedLanguages,
  withSourceMap,
  withUploadKey,
} from './configPlugins';
import { version } from './package.json';
import { brand, dark, light } from './src/theme/colours.json';

const APP_ID = 'ba.vrelo.app';

const fromRoot = (path: string) => resolve(__dirname, '..', path);

// Gradle and Xcode run this file again by themselves, without the shell's settings.
if (existsSync(fromRoot('.env'))) process.loadEnvFile(fromRoot('.env'));
const settings = readSettings(process.env, APP_SETTING_NAMES);

function uploadKey() {
  if (!process.env.ANDROID_KEYSTORE) return null;
  const key = readSettings(process.env, [
    'ANDROID_KEYSTORE',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEYSTORE_PASSWORD',
  ]);
  return {
    keystore: fromRoot(key.ANDROID_KEYSTORE),
    alias: key.ANDROID_KEY_ALIAS,
    password: key.ANDROID_KEYSTORE_PASSWORD,
  };
}

const config: ExpoConfig = {
  name: 'Vrelo',
  slug: 'vrelo',
  scheme: 'vrelo',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  primaryColor: brand,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: settings.BUILD_NUMBER,
    supportsTablet: true,
    // Only the system's HTTPS. Without this, App Store Connect asks at every upload.
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(settings.BUILD_NUMBER),
    // A backup would copy the session and the push secret to the cloud, and on to other phones.
    allowBackup: false,
    // Expo's template and modules ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brand,
    },
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  plugins: [
    // An app built with the iOS 27 SDK does not launch without it.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    // Both languages read from the left, so a phone set to Arabic must not mirror the screens.
    ['expo-localization', { supportsRTL: false, supportedLocales: ['bs', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 104,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
  ],
  extra: {
    firebase: {
      apiKey: settings.FIREBASE_API_KEY,
      projectId: settings.FIREBASE_PROJECT_ID,
      appId: settings.FIREBASE_APP_ID,
    },
    publisher: {
      name: settings.PUBLISHER_NAME,
      email: settings.PUBLISHER_EMAIL,
      privacyUrl: settings.PRIVACY_URL,
      accountDeletionUrl: settings.ACCOUNT_DELETION_URL,
    },
  },
};

// Not in `plugins`, whose options are built into the app: the key's password must stay out of it.
export default withUploadKey(
  [withRelatedLanguages, withConnectionTimeouts, withoutDeviceTransfer, withSourceMap].reduce(
    (changed, plugin) => plugin(changed),
    config,
  ),
  uploadKey(),
);
