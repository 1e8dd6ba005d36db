import { defineConfig } from 'vitest/config';

const emulatorTests = '**/*.emulator.test.ts';

export default defineConfig({
  resolve: { alias: { '@': new URL('mobile/src', import.meta.url).pathname } },
  ssr: { resolve: { conditions: ['local', 'node'] } },
  test: {
    setupFiles: ['dev/test/seedProperties.ts'],
    silent: 'passed-only',
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{core,backend,mobile,admin,dev,release}/**/*.test.ts'],
          exclude: ['**/node_modules/**', emulatorTests],
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'emulators',
          include: [`{backend,mobile,dev,release}/${emulatorTests}`],
          globalSetup: ['dev/test/startEmulators.ts'],
          setupFiles: ['dev/test/clearBeforeEach.ts'],
          // The files share one database, which each test clears.
          fileParallelism: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
