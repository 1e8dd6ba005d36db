import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { MADE_UP_SETTINGS } from '../dev/stack/expo';
import { bundleFunctions } from './bundleFunctions';
import { requireSettings } from './settings';
import { refuseDevCode, removeSourceMaps } from './sourceMaps';

async function emptyFolder(parent) {
  const dir = await mkdtemp(join(parent, 'vrelo-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  return dir;
}

async function functionsBundle(conditions) {
  const outDir = await emptyFolder('node_modules');
  await bundleFunctions({ entry: 'backend/src/index.ts', outDir, conditions });
  return outDir;
}

const SETTINGS = { ...MADE_UP_SETTINGS, MAIL_FROM: 'm', FUNCTIONS_URL: 'u' };

test('a missing or blank setting is named', () => {
  const environment = { ...SETTINGS, FIREBASE_API_KEY: undefined, MAIL_FROM: ' ' };
  expect(() => requireSettings(environment)).toThrow('Set FIREBASE_API_KEY, MAIL_FROM in');
});

test.each([
  ['PRIVACY_URL', 'vrelo.test/privatnost', 'starts with https://'],
  ['ACCOUNT_DELETION_URL', 'http://vrelo.test', 'starts with https://'],
  ['PUBLISHER_EMAIL', 'Vrelo <ured@vrelo.test>', 'a bare e-mail address'],
  ['BUILD_NUMBER', '1.1', 'a whole number'],
])('%s=%s is refused with the right form', (name, value, form) => {
  expect(() => requireSettings({ ...SETTINGS, [name]: value })).toThrow(
    new RegExp(`^${name} must be .*${form}`),
  );
});

test('the released functions hold nothing from dev/', async () => {
  await expect(refuseDevCode(await functionsBundle([]))).resolves.toBeUndefined();
});

test('source maps are removed once they are checked', async () => {
  const outDir = await functionsBundle([]);
  await removeSourceMaps(outDir);
  expect(await readdir(outDir)).toEqual(['index.js', 'package.json']);
});

test('a bundle with local code is refused', async () => {
  await expect(refuseDevCode(await functionsBundle(['local']))).rejects.toThrow(
    'dev/functions/exemptOrigin.ts',
  );
});

test('a build without source maps cannot pass unchecked', async () => {
  await expect(refuseDevCode(await emptyFolder(tmpdir()))).rejects.toThrow('do not list');
});
