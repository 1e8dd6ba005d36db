import { MINUTE, SECOND, type PictureSize } from '@vrelo/core';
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

interface Order {
  url: string;
  size: PictureSize;
  width: number;
}

async function makeCopy({ url, size, width }: Order): Promise<Buffer | null> {
  try {
    return await shrinkPicture((await download(url, ORIGINAL)).bytes, size, width);
  } catch (error) {
    if (error instanceof FeedError) return null;
    throw error;
  }
}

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
