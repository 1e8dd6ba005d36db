import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import declared from '../../firestore.indexes.json' with { type: 'json' };
import { ROOT } from '../stack/project';

async function sourceIn(folder) {
  const names = await readdir(join(ROOT, folder), { recursive: true });
  const files = names.filter((name) => /(?<!\.test)\.tsx?$/.test(name));
  const texts = files.map((name) => readFile(join(ROOT, folder, name), 'utf8'));
  return (await Promise.all(texts)).join('\n');
}

/** Queried only together with another field, through an index of their own. */
const ONLY_IN_COMPOSITES = ['id'];

// Hosted Firestore refuses such a query, but the emulator neither refuses nor reports it.
test('no query names a field that is exempt from indexing', async () => {
  const code = (await Promise.all(['backend/src', 'mobile/src', 'admin/src'].map(sourceIn))).join();
  const queried = [...code.matchAll(/\b(?:where|orderBy)\('([\w.]+)'/g)].map(([, field]) => field);
  const isQueried = ({ collectionGroup, fieldPath }) =>
    fieldPath === '*'
      ? new RegExp(String.raw`\b${collectionGroup}\W+(where|orderBy)\('`).test(code)
      : queried.some((field) => field.split('.')[0] === fieldPath);

  const exempt = declared.fieldOverrides.filter(({ indexes }) => indexes.length === 0);
  expect(isQueried({ collectionGroup: 'topicQueues', fieldPath: '*' })).toBe(true);
  expect(isQueried({ collectionGroup: 'devices', fieldPath: 'token' })).toBe(true);
  const needed = exempt.filter(isQueried);
  expect(needed.filter(({ fieldPath }) => !ONLY_IN_COMPOSITES.includes(fieldPath))).toEqual([]);
});
