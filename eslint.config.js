import { readdirSync } from 'node:fs';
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

/** From the top down. A folder or file may import only those after it, so none import each other. */
const LAYERS = {
  'mobile/src': 'components hooks push saved lists store api platform config i18n theme',
  'admin/src': 'main routes pages components hooks store api config i18n index',
  'backend/src': `index doctor editorial ingest upkeep digest push search images saved accounts sources news
    topics feeds categories text http mail limits triggers db localDay keyedHash config`,
};

/** Of the other parts, shipped code may import only core. */
const forbidImports = (files, ...patterns) => ({
  files,
  ignores: [...tests, ...toolConfigs],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [{ regex: '^(@vrelo/|(\\.\\./)+)(dev|backend|mobile|admin)(/|$)' }, ...patterns],
      },
    ],
  },
});

const noFirebase = { regex: '^firebase', message: 'Only the api layer talks to Firebase.' };

function layerRules([root, order]) {
  const layers = order.split(/\s+/);
  const names = readdirSync(new URL(root, import.meta.url)).map((name) => name.split('.')[0]);
  const unplaced = names.find((name) => name && !layers.includes(name));
  if (unplaced) throw new Error(`Give ${root}/${unplaced} its place in LAYERS.`);

  return layers.map((name, index) =>
    forbidImports(
      [`${root}/${name}/**/*.{ts,tsx}`, `${root}/${name}.{ts,tsx}`],
      {
        regex: `^(@/|(\\.\\./)+)(${['app', ...layers.slice(0, index)].join('|')})(/|$)`,
        message: `It is above ${name} in LAYERS.`,
      },
      ...(['pages', 'components', 'hooks'].includes(name) ? [noFirebase] : []),
    ),
  );
}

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
  forbidImports(['{core,mobile/app}/**/*.{ts,tsx}'], noFirebase),
  forbidImports(['backend/scripts/**/*.{js,ts}', 'mobile/*.ts']),
  Object.entries(LAYERS).flatMap(layerRules),
);
