import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { item, NOW, rss, siteOfSource } from '../../src/feeds/test/feeds';
import { serve, serveExempt, serveSite } from '../../src/http/test/servers';
import { readSource } from './readSource';

const folder = mkdtempSync(join(tmpdir(), 'vrelo-preview-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

const TITLE = 'Odron kod Jablanice zatvorio magistralni put prema Mostaru';
const story = (link, time = '14:05') =>
  item({ title: TITLE, link, rest: `<pubDate>7.1.2020. ${time}</pubDate>` });

function file(name, content) {
  writeFileSync(join(folder, name), content);
  return name;
}

function preview(...args) {
  const command = [join(import.meta.dirname, '../runPreview.js'), ...args];
  const options = { env: { ...process.env, INIT_CWD: folder }, maxBuffer: Infinity };
  return new Promise((resolve) => {
    execFile(process.execPath, command, options, (error, stdout, stderr) => {
      const articles = () => stdout.trimEnd().split('\n').map(JSON.parse);
      resolve({ status: error?.code ?? 0, stdout, stderr, articles });
    });
  });
}

it('prints articles as JSON, each once, linked across sources', async () => {
  const listed = file(
    'listed.xml',
    rss(story(`https://www.${siteOfSource('klix')}/vijesti/bih/odron/200107001`)),
  );
  const other = file('other.xml', rss(story('https://www.portal.example/odron')));
  const result = await preview('--json', '--now', '2020-01-07T16:05:00Z', listed, other, listed);
  expect(result).toMatchObject({ status: 0, stderr: '' });
  const [first, ...rest] = result.articles();
  expect(first).toMatchObject({ sourceId: 'klix', topicId: expect.any(String) });
  expect(rest).toEqual([
    {
      id: expect.stringMatching(/^[\da-f]{20}$/),
      url: 'https://www.portal.example/odron',
      sourceId: 'portal.example',
      title: TITLE,
      summary: '',
      imageUrl: null,
      videoUrl: null,
      category: expect.any(String),
      eventId: first.eventId,
      topicId: first.topicId,
      isBreaking: false,
      isTop: false,
      importance: 17,
      publishedAt: '2020-01-07T13:05:00.000Z',
      ingestedAt: '2020-01-07T16:05:00.000Z',
    },
  ]);
});

it('counts two files of one host as one source, however old their articles are', async () => {
  const files = ['a', 'b'].map((name, index) =>
    file(name, rss(story(`https://portal.example/${name}`, `14:0${index}`))),
  );
  const alone = { sourceId: 'portal.example', importance: 5 };
  expect((await preview('--json', ...files)).articles()).toMatchObject([alone, alone]);
});

it('gives the reports of one event one category', async () => {
  const files = ['sport/kosarka', 'showbiz/muzika'].map((section, n) => {
    const link = `https://portal${n}.example/${section}/a`;
    return file(`section${n}`, rss(item({ title: 'Spektakl u punoj dvorani za pamćenje', link })));
  });
  const categoriesOf = async (...names) =>
    (await preview('--json', ...names)).articles().map(({ category }) => category);
  expect(await categoriesOf(files[0])).not.toEqual(await categoriesOf(files[1]));
  const [first, second] = await categoriesOf(...files);
  expect(second).toBe(first);
});

it('names each cause, exits with 1, and still prints all the rest through a pipe', async () => {
  const handler = vi.fn();
  const items = Array.from({ length: 2000 }, (_, n) =>
    item({ link: `https://portal.example/${n}` }),
  );
  const bad = [file('page.html', '<html></html>'), 'missing.xml', '.', await serve(handler)];
  const { status, stderr, articles } = await preview(
    '--json',
    ...bad,
    file('long.xml', rss(...items)),
  );
  expect(status).toBe(1);
  expect(articles()).toHaveLength(2000);
  for (const cause of [/page.html: .*HTML/, /missing.xml: No such file/, /directory/, /private/]) {
    expect(stderr).toMatch(cause);
  }
  expect(handler).not.toHaveBeenCalled();
});

it('reports for people without --json', async () => {
  const feed = file('report.xml', rss(story('https://portal.example/a'), item({ title: '' })));
  const { stdout } = await preview(feed);
  expect(stdout).toContain('source: portal.example, articles: 1, skipped: 1');
  expect(stdout).toMatch(new RegExp(`${TITLE}\\s+7 Jan 2020, 14:05`));
});

it.each([[[]], [['--now', 'soon', 'a.xml']], [['--jsno', 'a.xml']]])(
  'explains its use when given %j',
  async (args) => {
    const stderr = expect.stringContaining('Usage:');
    expect(await preview(...args)).toMatchObject({ status: 2, stdout: '', stderr });
  },
);

it('names a fetched feed after the host of most of its links', async () => {
  const links = [
    'https://oglas.example/a',
    `https://sport.${siteOfSource('avaz')}/a`,
    `https://sport.${siteOfSource('avaz')}/b`,
  ];
  const origin = await serveExempt((_, response) => response.end(rss(...links.map(story))));
  expect((await readSource(origin, NOW)).context.source.id).toBe('avaz');
});

it("reads the pages of a url's incomplete articles, and none of a file's", async () => {
  const pages = { '/most': '<meta property="og:description" content="Otvoren je.">' };
  const { origin, asked } = await serveSite(pages);
  pages['/rss'] = rss(item({ link: `${origin}/most` }));
  await readSource(join(folder, file('saved.xml', pages['/rss'])), NOW);
  expect(asked).toEqual([]);
  expect((await readSource(`${origin}/rss`, NOW)).feed.items).toMatchObject([
    { summary: 'Otvoren je.' },
  ]);
});
