const sourcePackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@?firebase',
  '@shopify/flash-list',
  'nativewind',
  'react-error-boundary',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{app,src}/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/nativeModules.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${sourcePackages.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    // As in Metro: only the source's callbacks compile to worklets.
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 };
