import type { ExpoConfig } from 'expo/config';
import { withXcodeProject } from 'expo/config-plugins';
import { version } from './package.json';
import { brand, dark, light } from './src/theme/colours.json';

const APP_ID = 'ba.vrelo.app';

const config: ExpoConfig = {
  name: 'Vrelo',
  slug: 'vrelo',
  scheme: 'vrelo',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  primaryColor: brand,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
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
    'expo-font',
    // Both languages read from the left, so a phone set to Arabic must not mirror the screens.
    ['expo-localization', { supportsRTL: false }],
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
      apiKey: process.env.FIREBASE_API_KEY,
      projectId: process.env.FIREBASE_PROJECT_ID,
      appId: process.env.FIREBASE_APP_ID,
    },
  },
};

/** With a source map, Hermes leaves 1 MB of debug tables out of the app. Android always makes one. */
export default withXcodeProject(config, (project) => {
  const xcode = project.modResults as { addBuildProperty: (name: string, value: string) => void };
  xcode.addBuildProperty('SOURCEMAP_FILE', '"$(DERIVED_FILE_DIR)/main.jsbundle.map"');
  return project;
});
