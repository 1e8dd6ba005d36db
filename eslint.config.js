import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const toolConfigs = ['**/*.config.{js,ts}'];

const phoneGlobals = [
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'queueMicrotask'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'requestIdleCallback', 'cancelIdleCallback'],
  ...['fetch', 'AbortController', 'AbortSignal', 'URL', 'URLSearchParams', 'structuredClone'],
];
const browserOnlyGlobals = Object.keys(globals.browser).filter(
  (name) => !phoneGlobals.includes(name),
);

/** Imports point one way: `files` may import nothing that matches `forbidden`, and never dev/. */
const layer = (files, ...forbidden) => ({
  files,
  ignores: [...tests, ...toolConfigs],
  rules: {
    'no-restricted-imports': ['error', { patterns: ['**/dev/**', '@vrelo/dev', ...forbidden] }],
  },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.local/', '**/test-results/']),
  {
    files: ['mobile/**/*.{js,ts,tsx}', '{admin,dev/app,dev/console}/**/*.{ts,tsx}'],
    extends: [expo],
  },
  {
    files: ['**/*.{js,ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      globals: globals.node,
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // The compiler already checks imports, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js', ...toolConfigs, ...tests],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // The browser tests would pass with these, and a phone would crash.
    files: ['mobile/{app,src}/**', 'core/src/**'],
    ignores: [...tests, '**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', ...browserOnlyGlobals],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'PluralRules'],
        },
      ],
    },
  },
  layer(['core/**'], '**/backend/**', '**/mobile/**', 'firebase*'),
  layer(['backend/**'], '**/mobile/**'),
  layer(['admin/**'], '**/backend/**', '**/mobile/**'),
  layer(['admin/src/{pages,components,hooks}/**'], '**/backend/**', '**/mobile/**', 'firebase/*'),
  layer(['mobile/**'], '**/backend/**'),
  layer(['mobile/app/**', 'mobile/src/{components,hooks}/**'], '**/backend/**', 'firebase/*'),
  layer(['mobile/src/{api,store}/**'], '**/backend/**', '@/components/*', '@/hooks/*'),
);
