import { FeedError } from './FeedError';

const MEGABYTE = 1024 * 1024;
const FEED_MAX_BYTES = 10 * MEGABYTE;

/** Collects a stream, and abandons it as soon as it passes the limit. */
export async function readWithinLimit(
  stream: AsyncIterable<Buffer>,
  maxBytes = FEED_MAX_BYTES,
): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > maxBytes) throw new FeedError('tooLarge', `> ${maxBytes / MEGABYTE} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
