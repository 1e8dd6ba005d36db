import { gzipSync } from 'node:zlib';
import { afterAll, expect, it, vi } from 'vitest';
import { drip, redirectTo, serve } from '../http/test/servers';
import { cdata, item, rss } from './test/feeds';
import { startReader } from './test/startReader';

const HEAP_MEGABYTES = 256;
const PROCESS_MEGABYTES = 512;
const FEED_BYTES = 10_000_000;

// Work that grew with the square of these feeds would outlast even this.
vi.setConfig({ testTimeout: 120_000 });

const reader = startReader({ nodeOptions: [`--max-old-space-size=${HEAP_MEGABYTES}`] });
afterAll(reader.stop);

async function outcomeOf(handler, deadline) {
  const { outcome, peakMegabytes } = await reader.fetch(await serve(handler), deadline);
  expect(peakMegabytes).toBeLessThan(PROCESS_MEGABYTES);
  return outcome;
}

const sending = (body, headers) => (_, response) => response.writeHead(200, headers).end(body);
const flood = (unit, bytes = FEED_BYTES) => unit.repeat(bytes / Buffer.byteLength(unit));
const described = (html) => item({ rest: `<description>${cdata(html)}</description>` });

it('gives up on a feed that drips', async () => {
  expect(await outcomeOf(drip, 300)).toBe('timeout');
});

it('gives up on a feed that redirects for ever', async () => {
  expect(await outcomeOf(redirectTo('/again'))).toBe('tooManyRedirects');
});

it('refuses a feed that inflates to 2 GB', async () => {
  const bomb = Buffer.concat(Array(2000).fill(gzipSync(Buffer.alloc(2 ** 20))));
  expect(await outcomeOf(sending(bomb, { 'content-encoding': 'gzip' }))).toBe('tooLarge');
});

it.each([
  ['nested elements', 'tooDeep', () => rss(flood('<a>'))],
  ['nested elements before the feed', 'notFeed', () => flood('<a>') + rss()],
  ['empty elements', 'tooLarge', () => rss(flood('<a/>'))],
  ['empty items', 'tooLarge', () => rss(flood('<item/>', 2_700_000))],
  ['bare brackets', 'notFeed', () => rss(item({ rest: flood('<') }))],
  ['entities', 1, () => rss(item({ title: `A${flood('&lt;')}` }))],
  ['one link', 0, () => rss(item({ link: `https://${flood('čж')}` }))],
  [
    'text inside 200 nested items',
    1,
    () => rss('<item><description>'.repeat(200), described(flood('č '))),
  ],
  ['nested HTML', 1, () => rss(flood(described(`</b>${flood('<b>', 490_000)}`)))],
  ['stacked accents', 1, () => rss(flood(described(`a${flood('\u0301\u0323', 990_000)}`)))],
  ['dashes', 1, () => rss(flood(described(`a${flood('-', 1990)}a`)))],
])('meets megabytes of %s with: %s', async (_, outcome, feed) => {
  expect(await outcomeOf(sending(feed()))).toBe(outcome);
});
