import { HOUR, MINUTE } from '@vrelo/core';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { answering, redirectTo, serveSite } from '../../http/test/servers';
import { NOW } from '../test/feeds';
import { PAGES_PER_PORTAL, visitPages } from './articlePages';

const TITLE = 'Novi most spojio dvije obale';
const NOTHING = { summary: '', imageUrl: null };
const pageWith = (description, image) =>
  `<html><head><meta property="og:description" content="${description}">
   <meta content="${image}" name="og:image"></head>`;
const PAGE = pageWith('Otvoren je.', '/most.jpg');

async function visit(pages, paths = ['/a']) {
  const { origin, asked } = await serveSite(pages);
  const articles = paths.map((id) => ({ id, url: origin + id, title: id === '/a' ? TITLE : id }));
  const { contents, resumeAt } = await visitPages(articles, NOW);
  return { origin, asked, resumeAt, contents: Object.fromEntries(contents) };
}

it("cleans a page's description as a feed's, and reads no further than its head", async () => {
  const head = `<meta charset="windows-1250">${pageWith(`${TITLE} - &bdquo;Po\xE8elo je&ldquo;.`, 'most.jpg?a=1&amp;b=2')}`;
  const { origin, contents } = await visit({
    '/a': (_, response) => response.write(Buffer.from(head, 'latin1')),
  });
  expect(contents['/a']).toEqual({
    summary: '„Počelo je“.',
    imageUrl: `${origin}/most.jpg?a=1&b=2`,
  });
});

it.each([
  ['is gone', undefined],
  ['breaks', (_, response) => response.destroy()],
  ['leads to the home page', redirectTo('/')],
  ['has only its title and the logo', pageWith(TITLE, '/img/og-default.png')],
  ['names an encoding that cannot be read', `<meta charset="iso-2022-kr">${PAGE}`],
  ['is garbled', pageWith('PoÄ\u008Delo je.', 'javascript:x()')],
])('a page that %s gives nothing, and the next is read', async (_, page) => {
  const { contents } = await visit({ '/': PAGE, '/a': page, '/b': PAGE }, ['/a', '/b']);
  expect(contents).toMatchObject({ '/a': NOTHING, '/b': { summary: 'Otvoren je.' } });
});

it("takes a description that different articles share for the portal's motto", async () => {
  const { contents } = await visit({ '/a': PAGE, '/b': PAGE }, ['/a', '/b']);
  expect(Object.values(contents)).toMatchObject([{ summary: '' }, { summary: '' }]);
});

it.each([
  ['Najnovije vijesti iz BiH, regije i svijeta.', false],
  ['Први информативни портал у Крајини.', false],
  ['Dobre vijesti za vozače: most je otvoren.', true],
])('on a page read alone, "%s" is a summary: %s', async (description, isSummary) => {
  const { contents } = await visit({ '/a': pageWith(description, '/most.jpg') });
  expect(contents['/a'].summary).toBe(isSummary ? description : '');
});

it.each(['*', 'vrelo'])(
  'asks for nothing that robots.txt denies to %s, redirected or not',
  async (name) => {
    const robots = `\uFEFFUser-agent: ${name}\nDisallow: /tajno\n\nUser-agent: drugi\nDisallow: /`;
    const pages = { '/robots.txt': robots, '/a': redirectTo('/tajno/a'), '/b': PAGE };
    const { asked, contents } = await visit(pages, ['/tajno/c', '/a', '/b']);
    expect(asked).toEqual(['/robots.txt', '/a', '/b']);
    expect(contents).toMatchObject({ '/tajno/c': NOTHING, '/a': NOTHING });
  },
);

it('leaves all pages for later while robots.txt cannot be read', async () => {
  const { asked, contents } = await visit({ '/robots.txt': answering(500), '/a': PAGE });
  expect([asked, contents]).toEqual([['/robots.txt'], {}]);
});

it.each([
  ['Retry-After', { '/b': answering(429, { 'retry-after': '3600' }) }],
  ['Crawl-delay', { '/robots.txt': 'User-agent: *\nCrawl-delay: 3600' }],
])('stops for as long as %s asks', async (_, pages) => {
  const { asked, contents, resumeAt } = await visit({ '/a': PAGE, ...pages }, ['/a', '/b', '/c']);
  expect(Object.keys(contents)).toEqual(['/a']);
  expect(asked).not.toContain('/c');
  expect(Math.floor((resumeAt - NOW) / MINUTE)).toBe(HOUR / MINUTE);
});

it('reads only so many pages of one portal', async () => {
  const { asked } = await visit(
    {},
    range(2 * PAGES_PER_PORTAL).map((number) => `/${number}`),
  );
  expect(asked).toHaveLength(1 + PAGES_PER_PORTAL);
});
