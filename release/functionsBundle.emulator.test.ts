import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { refs } from '../backend/src/db/refs';
import { loadCatalogue } from '../backend/src/sources/storedSources';
import { anItem, feedOf } from '../backend/test/mockPortals';
import { allOf } from '../backend/test/newsState';
import { bundleFunctions, lockFunctions } from './bundleFunctions';

const PORTAL = 'https://portal.example';

/** A release refuses loopback addresses, so the portal's answer is given inside the process. */
const ingestOnce = (feed) => `
  import nock from ${JSON.stringify(import.meta.resolve('nock'))};
  nock.disableNetConnect();
  nock('${PORTAL}').get('/feed').reply(200, ${JSON.stringify(feed)});
  await (await import('./index.js')).ingest.run({});
  await import('sharp');
`;

const lockedIn = async (dir) => JSON.parse(await readFile(join(dir, 'package-lock.json'))).packages;

test('the released functions install from their lockfile outside the checkout, and ingest', async () => {
  const outDir = await mkdtemp(join(tmpdir(), 'vrelo-'));
  onTestFinished(() => rm(outDir, { recursive: true }));
  await bundleFunctions({ entry: 'backend/src/index.ts', outDir });
  await lockFunctions(outDir);

  const tested = await lockedIn('.');
  for (const [path, { version }] of Object.entries(await lockedIn(outDir))) {
    expect(version, path).toBe(tested[path].version);
  }

  const feeds = [{ url: `${PORTAL}/feed`, section: null }];
  const source = { id: 'una', name: 'Una', homeUrl: `${PORTAL}/`, feeds, sectionMap: {} };
  await loadCatalogue([source], Date.now());
  const item = anItem({ publishedAt: Date.now() });
  await execa({ cwd: outDir })`npm ci --prefer-offline --no-audit --ignore-scripts`;
  await execa({ cwd: outDir, input: ingestOnce(feedOf([item])) })`node --input-type module`;

  expect(await allOf(refs.articles)).toMatchObject([{ url: item.url, sourceId: 'una' }]);
}, 600_000);
