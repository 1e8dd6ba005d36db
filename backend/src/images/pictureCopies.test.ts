import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { serveExempt } from '../http/test/servers';
import { copyOf } from './pictureCopies';

test('readers share one download of a picture, and one failure', async () => {
  const create = { width: 600, height: 400, channels: 3, background: 'teal' };
  const jpeg = await sharp({ create }).jpeg().toBuffer();
  const onRequest = vi.fn(({ url }, response) => response.end(url === '/good' ? jpeg : 'broken'));
  const origin = await serveExempt(onRequest);
  const ask = (path) => copyOf({ url: origin + path, size: 'wide', width: 480 });

  const copies = await Promise.all(['/good', '/good', '/bad', '/bad'].map(ask));
  expect(copies).toEqual([expect.any(Buffer), await ask('/good'), null, await ask('/bad')]);
  expect(onRequest).toHaveBeenCalledTimes(2);
});
