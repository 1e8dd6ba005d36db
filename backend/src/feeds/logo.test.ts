import { expect, it } from 'vitest';
import { serveExempt } from '../http/test/servers';
import { findPortalIcon } from './logo';
import { read, rss } from './test/feeds';

it.each([
  [
    rss('<image><title>Portal</title><url>/znak.png</url></image>'),
    'https://portal.example/znak.png',
  ],
  ['<feed><icon>znak.png</icon></feed>', 'https://portal.example/znak.png'],
  [rss('<image><url>javascript:1</url></image>'), null],
])("takes the feed's image from %s", (xml, logoUrl) => {
  expect(read(xml).logoUrl).toBe(logoUrl);
});

it.each([
  [
    200,
    '<link rel="shortcut icon" href="a.ico"><link rel="apple-touch-icon" href="b.png">',
    '/b.png',
  ],
  [200, '<link rel=icon sizes=32x32 href=a.png><link rel=icon sizes=192x192 href=b.png>', '/b.png'],
  [200, '<link rel="mask-icon" href="a.svg"><link rel="stylesheet" href="a.css">', '/favicon.ico'],
  [503, '', '/favicon.ico'],
])("finds the portal's icon when its home page answers %i %s", async (status, html, path) => {
  const origin = await serveExempt((_, response) => response.writeHead(status).end(html));
  expect(await findPortalIcon(origin)).toBe(origin + path);
});
