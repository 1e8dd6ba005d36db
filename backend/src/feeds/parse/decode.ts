import { decodeBuffer } from 'encoding-sniffer';

const WHITE_SPACE = new Set(Buffer.from(' \t\r\n'));

/** Follows the byte-order mark, else the Content-Type, else the document's own declaration. */
export function decodeDocument(bytes: Uint8Array, contentType: string | null): string {
  // Templates often print a blank line first, and the declaration counts only at the very start.
  const start = bytes.findIndex((byte) => !WHITE_SPACE.has(byte));
  return decodeBuffer(Buffer.from(bytes.subarray(Math.max(0, start))), {
    defaultEncoding: 'utf-8',
    transportLayerEncodingLabel: contentType?.match(/charset\s*=\s*["']?([\w.:-]+)/i)?.[1],
  });
}
