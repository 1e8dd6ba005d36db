import { createServer } from 'node:http';
import { picturePathOf } from '@vrelo/core';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { NOW } from '../../../core/test/builders';
import { currentStack, portalsOrigin } from '../../../dev/stack/environment';
import { serve } from '../../../dev/stack/service';
import { addSources, aDraft } from '../../test/drafts';
import { storeDrafts } from '../news/storeDrafts';
import { serve as serveElsewhere } from '../http/test/servers';

const files = new Map();
const requests = [];
let portal;

const canvas = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** The function remembers each url, so no two files share one. */
function host(bytes) {
  const path = `/${crypto.randomUUID()}.jpg`;
  files.set(path, bytes);
  return portalsOrigin(currentStack()) + path;
}

async function articleWith(imageUrl) {
  const draft = aDraft({ imageUrl });
  await storeDrafts([draft], NOW);
  return draft;
}

const ask = (path, options) => fetch(`${process.env.FUNCTIONS_URL}/picture${path}`, options);
const askFor = ({ id, imageUrl }, width = 176) => ask(picturePathOf(id, imageUrl, width));
const metadataOf = async (response) => sharp(await response.arrayBuffer()).metadata();

beforeAll(async () => {
  const { host: address, ports } = currentStack();
  const server = createServer(({ url }, response) => {
    requests.push(url);
    response.writeHead(files.get(url) ? 200 : 404, { 'content-type': 'image/jpeg' });
    response.end(files.get(url));
  });
  portal = await serve(server, ports.portals, address);
});
afterAll(() => portal.close());
beforeEach(async () => {
  requests.length = 0;
  await addSources();
});

test('serves square thumbnails and wide pictures, to be kept for a year', async () => {
  const article = await articleWith(host(await canvas(1200, 675).jpeg().toBuffer()));
  const thumbnail = await askFor(article);

  expect(thumbnail.headers.get('content-type')).toBe('image/webp');
  expect(thumbnail.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  expect(await metadataOf(thumbnail)).toMatchObject({ format: 'webp', width: 176, height: 176 });
  expect(await metadataOf(await askFor(article, 480))).toMatchObject({ width: 480, height: 270 });
});

test('turns a photograph upright, drops its metadata and never enlarges it', async () => {
  const turned = await canvas(300, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const metadata = await metadataOf(await askFor(await articleWith(host(turned)), 1080));
  expect([metadata.width, metadata.height, metadata.exif]).toEqual([200, 300, undefined]);
});

test.each(['png', 'webp', 'gif', 'avif'])('reads %s', async (format) => {
  const article = await articleWith(host(await canvas(200, 200).toFormat(format).toBuffer()));
  expect(await metadataOf(await askFor(article))).toMatchObject({ format: 'webp', width: 176 });
});

test('gives a changed picture a new address, to which the old one leads', async () => {
  const article = await articleWith(host(await canvas(960, 480).png().toBuffer()));
  expect(await metadataOf(await askFor(article, 480))).toMatchObject({ height: 240 });
  const imageUrl = host(await canvas(960, 720).png().toBuffer());
  await storeDrafts([{ ...article, imageUrl }], NOW);

  const response = await askFor(article, 480);
  expect(response.redirected).toBe(true);
  expect(response.url).toContain(picturePathOf(article.id, imageUrl, 480));
  expect(await metadataOf(response)).toMatchObject({ height: 360 });
});

test.each([
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a TIFF', () => canvas(9, 9).tiff().toBuffer()],
  ['a web page', () => '<!doctype html><p>Nema slike'],
  ['a missing file', () => null],
  ['too many pixels', () => canvas(5001, 5000).jpeg().toBuffer()],
  ['too many bytes', async () => Buffer.concat([await canvas(9, 9).jpeg().toBuffer()], 9e6)],
])('refuses %s, for a minute only', async (_, make) => {
  const response = await askFor(await articleWith(host(await make())));
  expect(response.status).toBe(502);
  expect(response.headers.get('cache-control')).toBe('public, max-age=60');
});

test('does not fetch from a private address that a feed names', async () => {
  const onRequest = vi.fn();
  const article = await articleWith(`${await serveElsewhere(onRequest)}/slika.jpg`);
  expect((await askFor(article)).status).toBe(502);
  expect(onRequest).not.toHaveBeenCalled();
});

test('takes only a stored article that has a picture, and a fixed width', async () => {
  const article = await articleWith(host('unread'));
  const answers = [
    await askFor(article, 177),
    await ask(`/?url=${article.imageUrl}`),
    await askFor({ ...article, id: '__name__' }),
    await askFor({ ...article, id: 'expired' }),
    await askFor({ ...article, id: (await articleWith(null)).id }),
    await ask(picturePathOf(article.id, article.imageUrl, 176), { method: 'POST' }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([400, 400, 400, 404, 404, 405]);
  expect(requests).toEqual([]);
});
