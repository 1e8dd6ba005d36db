import { afterEach, expect, it, vi } from 'vitest';
import configFor from './vite.config';

afterEach(() => vi.unstubAllEnvs());

it('refuses a release, naming the settings that are missing', () => {
  vi.stubEnv('FIREBASE_API_KEY', 'key');
  vi.stubEnv('FIREBASE_PROJECT_ID', ' ');
  vi.stubEnv('FIREBASE_APP_ID', '');
  expect(() => configFor({ mode: 'production' })).toThrow(
    'Set FIREBASE_PROJECT_ID, FIREBASE_APP_ID to build',
  );
});
