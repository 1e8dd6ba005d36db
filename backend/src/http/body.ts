import { pipeline, type Readable } from 'node:stream';
import { createBrotliDecompress, createInflateRaw, createUnzip } from 'node:zlib';
import { noop } from 'es-toolkit';
import { FeedError } from './FeedError';

const MEGABYTE = 1024 * 1024;
const FEED_MAX_BYTES = 10 * MEGABYTE;
/** Some themes put all their styles before the page's `<meta>` tags. */
const HEAD_MAX_BYTES = MEGABYTE;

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

/** The start of a page, at least as far as the end of its head. */
export async function readPageHead(stream: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    chunks.push(chunk);
    if (size >= HEAD_MAX_BYTES || /<\/head>/i.test(chunk.toString('latin1'))) break;
  }
  return Buffer.concat(chunks);
}

export async function* decompressed(body: Readable, coding = ''): AsyncIterable<Buffer> {
  if (coding.endsWith('gzip')) yield* pipeline(body, createUnzip(), noop);
  else if (coding === 'br') yield* pipeline(body, createBrotliDecompress(), noop);
  else if (coding === 'deflate') {
    // The standard asks for zlib's header, which some servers leave out.
    const bytes = await readWithinLimit(body);
    const hasHeader = /^(?:[1-7]8|1f8b)/.test(bytes.toString('hex', 0, 2));
    yield* (hasHeader ? createUnzip() : createInflateRaw()).end(bytes);
  } else yield* body;
}
