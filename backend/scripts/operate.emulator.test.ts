import { pushReachContract } from '@vrelo/core';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { NOW } from '../../core/test/builders';
import { PROJECT_ID } from '../../dev/stack/project';
import { refs } from '../src/db/refs';
import { storeDrafts } from '../src/news/storeDrafts';
import { CATALOGUE } from '../src/sources/catalogue';
import { setSourceEnabled } from '../src/sources/storedSources';
import { addSources, aDraft } from '../test/drafts';
import { allOf, expectConsistentNews } from '../test/newsState';
import { aReader } from '../test/callers';

const run = (script, words, FIREBASE_PROJECT_ID = PROJECT_ID) =>
  execa('npm', ['run', '-s', script, '--', ...words], {
    env: {
      FIREBASE_PROJECT_ID,
      GCLOUD_PROJECT: 'demo-another',
      GOOGLE_CLOUD_PROJECT: 'demo-another',
    },
    reject: false,
  });

test('the role is granted before a first sign-in, listed, and revoked with effect at once', async () => {
  const granted = await run('editors', ['grant', ' Amra@Example.com']);
  expect(granted.stdout).toContain(`Project: ${PROJECT_ID}, in the emulator`);
  const amra = await aReader('amra@example.com');
  expect(await amra.call(pushReachContract, null)).toMatchObject({ devices: 0 });
  expect((await run('editors', ['list'])).stdout).toMatch(/^amra@example\.com\tsince /m);

  expect(await run('editors', ['revoke', 'AMRA@example.com'])).toMatchObject({ exitCode: 0 });
  await expect(amra.call(pushReachContract, null)).rejects.toThrow('notEditor');
  expect(await run('editors', ['revoke', 'amra@example.com'])).toMatchObject({
    exitCode: 1,
    stderr: 'amra@example.com is not an editor, so nothing was changed.',
  });
});

test("loading the catalogue again leaves an editor's changes alone", async () => {
  expect((await run('sources:load', [])).stdout).toContain(`Sources added: ${CATALOGUE.length}.`);
  await setSourceEnabled(CATALOGUE[0].id, false, NOW);

  expect((await run('sources:load', [])).stdout).toContain('Sources added: 0.');
  expect(await allOf(refs.sources.where('enabled', '==', true))).toHaveLength(CATALOGUE.length - 1);
});

test('a rebuild shows its progress, and takes up an article that was edited by hand', async () => {
  const draft = aDraft({ publishedAt: Date.now() });
  await addSources();
  await storeDrafts([draft], draft.publishedAt);
  await refs.articles.doc(draft.id).update({ title: 'Ispravljen naslov' });

  const { stdout } = await run('rebuild', []);
  expect(stdout).toMatch(
    /^Rebuilding the news before \d{4}-.+Z\nRebuilt\. Articles: 1\. Topics: 0\.$/m,
  );
  await expectConsistentNews(Date.now());
});

test.each([
  ['editors', ['list'], ' ', 'Set FIREBASE_PROJECT_ID'],
  ['sources:load', [], ' ', 'Set FIREBASE_PROJECT_ID'],
  ['editors', ['grant', 'amra'], PROJECT_ID, 'Usage:'],
  ['editors', ['grant', 'a@example.com', 'b@example.com'], PROJECT_ID, 'Usage:'],
  ['sources:load', ['--dry-run'], PROJECT_ID, "Unknown option '--dry-run'"],
])('%s %j with the project "%s" says "%s"', async (script, words, project, message) => {
  const { failed, stderr } = await run(script, words, project);
  expect({ failed, stderr }).toEqual({ failed: true, stderr: expect.stringContaining(message) });
});
