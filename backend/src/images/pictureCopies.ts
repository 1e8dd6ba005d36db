import { MINUTE, SECOND, type PictureSize } from '@vrelo/core';
import { limitAsync } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { download } from '../http/download';
import { FeedError } from '../http/FeedError';
import { shrinkPicture } from './shrinkPicture';

const MEGABYTE = 1024 * 1024;
const ORIGINAL = {
  maxBytes: 8 * MEGABYTE,
  deadline: 10 * SECOND,
  accept: 'image/webp, image/jpeg, image/png, image/*;q=0.5',
};
/** Bounds the memory of downloads. A request that only waits its turn takes almost none. */
const ORIGINALS_AT_ONCE = 32;

interface Order {
  url: string;
  size: PictureSize;
  width: number;
}

/** One decode can take 150 MB, and an instance has one CPU. */
const shrinkInTurn = limitAsync(shrinkPicture, 1);

const makeCopy = limitAsync(async ({ url, size, width }: Order): Promise<Buffer | null> => {
  try {
    return await shrinkInTurn((await download(url, ORIGINAL)).bytes, size, width);
  } catch (error) {
    if (error instanceof FeedError) return null;
    throw error;
  }
}, ORIGINALS_AT_ONCE);

/** Readers ask for the same few pictures at once. They share one download, and also one failure. */
const copies = new LRUCache<string, { webp: Buffer | null }, Order>({
  max: 10_000,
  maxSize: 64 * MEGABYTE,
  sizeCalculation: ({ webp }) => webp?.length ?? 1,
  async fetchMethod(_key, _stale, { context, options }) {
    const webp = await makeCopy(context);
    if (!webp) options.ttl = MINUTE;
    return { webp };
  },
});

/** Null when the portal gives no usable picture. */
export async function copyOf(order: Order): Promise<Buffer | null> {
  return (await copies.forceFetch(`${order.width} ${order.url}`, { context: order })).webp;
}
