// Stand-ins for the native code that Jest cannot run: each library's own, where it has one.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@preeternal/react-native-cookie-manager', () => ({
  clearAllStores: jest.fn(async () => true),
}));
jest.mock('expo-video', () => require('./expoVideo'));
jest.mock('react-native-webview', () => require('./webView'));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Sarajevo' }]),
}));
jest.mock('@/platform/caches');
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '4.5.6',
    scheme: 'vrelo',
    extra: {
      publisher: {
        name: 'Udruženje Vrelo',
        email: 'ured@vrelo.test',
        privacyUrl: 'https://vrelo.test/privacy',
        accountDeletionUrl: 'https://vrelo.test/settings',
      },
    },
  },
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));

// FlashList's own jestSetup fails in 2.0.2. These are the fixed boxes that it means to give.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(150),
  };
});

// Component tests never reach a server: they replace a hook or an API module instead.
jest.mock('@/config/firebase', () => ({}));
jest.mock('@/config/firebaseAuth', () => ({}));
