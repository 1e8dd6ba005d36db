import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { HOUR } from '@vrelo/core';
import { expect, onTestFinished, test } from 'vitest';
import { wantsPage } from '../../../backend/src/feeds/pages/articlePages';
import { openPortals } from '../test/harness';
import { startReplayPortals } from './replayPortals';

const NOW = Date.UTC(2027, 0, 7, 12);

const row = (portal, hour, fields = {}) =>
  JSON.stringify({
    portal,
    url: `https://www.${portal}/vijest?id=${hour}`,
    title: `Vijest iz ${hour}. sata`,
    summary: null,
    publishedAt: new Date(Date.UTC(2020, 4, 1, hour)).toISOString(),
    ...fields,
  });

async function replay(name, content, days) {
  const folder = await mkdtemp(join(tmpdir(), 'vrelo-replay-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, name);
  if (content !== null) await writeFile(file, content);
  return openPortals(startReplayPortals, NOW, { file, days });
}

test('a day of headlines lies in the past, and the rest arrive in real time', async () => {
  const rows = [row('jutro.example', 26), row('jutro.example', 0), row('vecer.example', 20)];
  const { catalogue, drafts, wait } = await replay('news.jsonl.gz', gzipSync(rows.join('\n')));

  expect(catalogue.map(({ homeUrl }) => homeUrl)).toEqual([
    'https://www.jutro.example',
    'https://www.vecer.example',
  ]);
  expect(await drafts()).toMatchObject([
    { url: 'https://www.jutro.example/vijest?id=0', publishedAt: NOW - 24 * HOUR },
    { url: 'https://www.vecer.example/vijest?id=20', publishedAt: NOW - 4 * HOUR },
  ]);
  wait(2 * HOUR);
  expect((await drafts())[0]).toMatchObject({
    title: 'Vijest iz 26. sata',
    publishedAt: NOW + 2 * HOUR,
  });
});

test('no page is wanted for a headline, although it lacks a summary and a picture', async () => {
  const { catalogue, drafts } = await replay('news.jsonl', row('jutro.example', 0));
  const [draft] = await drafts();
  expect(draft).toMatchObject({ summary: '', imageUrl: null });
  expect(wantsPage(draft, catalogue[0].feeds[0].url)).toBe(false);
});

test('several days can lie in the past', async () => {
  const rows = [0, 50, 80].map((hour) => row('jutro.example', hour));
  const { drafts } = await replay('news.jsonl', rows.join('\n'), 3);
  expect(await drafts()).toMatchObject([
    { publishedAt: NOW - 22 * HOUR },
    { publishedAt: NOW - 72 * HOUR },
  ]);
});

test('text stays text, and the logo is served locally', async () => {
  const text = { title: 'Hljeb & so: "2 < 3"', summary: 'Cijena <5 KM & pada ]]> dalje' };
  const { origin, readings } = await replay(
    'news.jsonl',
    `\uFEFF${row('jutro.example', 0, text)}\r\n\r\n`,
  );
  const [{ drafts, logoUrl }] = await readings();

  expect(drafts).toMatchObject([{ ...text, publishedAt: NOW }]);
  expect(logoUrl).toBe(`${origin}/jutro.example/logo.png`);
  expect((await fetch(logoUrl)).status).toBe(200);
});

test.each([
  ['missing.jsonl', null, 'no such file'],
  ['empty.jsonl', '\n', 'the file is empty'],
  ['page.jsonl', '<html>\n<body>', 'line 1 is not a JSON object'],
  ['cut.jsonl.gz', gzipSync(row('a.example', 0)).subarray(0, 30), 'unexpected end of file'],
  [
    'undated.jsonl',
    `${row('a.example', 0)}\n${row('a.example', 1, { publishedAt: 'jučer' })}`,
    'line 2 has no valid "publishedAt"',
  ],
])('%s is refused in one line', async (name, content, cause) => {
  await expect(replay(name, content)).rejects.toThrow(
    new RegExp(`^Cannot read headlines from .*${name}: .*${cause}.*$`),
  );
});
