import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { serveExempt } from '../http/test/servers';
import { copyOf } from './pictureCopies';
import { shrinkPicture } from './shrinkPicture';

vi.mock('./shrinkPicture', { spy: true });

const create = { width: 600, height: 400, channels: 3, background: 'teal' };
const jpeg = await sharp({ create }).jpeg().toBuffer();

test('readers share one download of a picture, and one failure', async () => {
  const onRequest = vi.fn(({ url }, response) => response.end(url === '/good' ? jpeg : 'broken'));
  const origin = await serveExempt(onRequest);
  const ask = (path) => copyOf({ url: origin + path, size: 'wide', width: 480 });

  const copies = await Promise.all(['/good', '/good', '/bad', '/bad'].map(ask));
  expect(copies).toEqual([expect.any(Buffer), await ask('/good'), null, await ask('/bad')]);
  expect(onRequest).toHaveBeenCalledTimes(2);
});

test("a page's pictures download side by side, and are decoded one at a time", async () => {
  const waiting = [];
  const origin = await serveExempt((_request, response) => {
    if (waiting.push(response) === 20) waiting.forEach((it) => it.end(jpeg));
  });
  const original = await vi.importActual('./shrinkPicture');
  const counts = [];
  let decoding = 0;
  vi.mocked(shrinkPicture).mockImplementation((...order) => {
    counts.push(++decoding);
    return original.shrinkPicture(...order).finally(() => decoding--);
  });

  const ask = (_, index) => copyOf({ url: `${origin}/${index}`, size: 'wide', width: 480 });
  expect(await Promise.all(Array.from({ length: 20 }, ask))).not.toContain(null);
  expect(Math.max(...counts)).toBe(1);
});
