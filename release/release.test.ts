import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { bundleFunctions } from './bundleFunctions';
import { refuseDevCode } from './devCode';
import { requireSettings } from './settings';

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

test('a missing or blank setting is named', () => {
  const environment = {
    FIREBASE_PROJECT_ID: 'p',
    FIREBASE_APP_ID: 'a',
    FUNCTIONS_URL: 'u',
    MAIL_FROM: ' ',
  };
  expect(() => requireSettings(environment)).toThrow('Set FIREBASE_API_KEY, MAIL_FROM in');
});

test('the released functions hold nothing from dev/', async () => {
  await expect(refuseDevCode(await functionsBundle([]))).resolves.toBeUndefined();
});

test('a bundle with local code is refused', async () => {
  await expect(refuseDevCode(await functionsBundle(['local']))).rejects.toThrow(
    'dev/functions/exemptOrigin.ts',
  );
});

test('a build without source maps cannot pass unchecked', async () => {
  await expect(refuseDevCode(await emptyFolder(tmpdir()))).rejects.toThrow('do not list');
});
