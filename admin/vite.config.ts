import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import tailwindcss from 'tailwindcss';
import { defineConfig, loadEnv, type UserConfig } from 'vite';

const root = import.meta.dirname;
const envDir = join(root, '..');
const SETTINGS = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'];

/** Kept apart, these stay in the browser's cache from one release to the next. */
const LIBRARY_CHUNKS = [
  { name: 'react', test: /node_modules.(react|react-dom|react-router)[\\/]/ },
  { name: 'firebase', test: /node_modules.@?firebase/ },
];

function forRelease(mode: string): UserConfig {
  const env = loadEnv(mode, envDir, SETTINGS);
  const missing = SETTINGS.filter((name) => !env[name]?.trim());
  if (missing.length > 0) throw new Error(`Set ${missing.join(', ')} to build the console.`);
  return { envDir, envPrefix: SETTINGS };
}

const forEmulators: UserConfig = {
  resolve: {
    alias: [
      { find: /^.*\/config\/firebase$/, replacement: join(root, '../dev/console/firebase.ts') },
    ],
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [react()],
  build: { rolldownOptions: { output: { codeSplitting: { groups: LIBRARY_CHUNKS } } } },
  css: { postcss: { plugins: [tailwindcss(join(root, 'tailwind.config.js'))] } },
  ...(mode === 'emulators' ? forEmulators : forRelease(mode)),
}));
