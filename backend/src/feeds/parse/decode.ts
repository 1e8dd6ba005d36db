import { decodeBuffer, getEncoding } from 'encoding-sniffer';

/** Templates print blank lines or warnings first, so the declaration is not always at the start. */
const DECLARATION_REACH = 2048;
const BYTE_ORDER_REACH = 8;

/** Follows the byte-order mark, else the Content-Type, else the XML declaration, else UTF-8. */
export function decodeDocument(bytes: Buffer, contentType: string | null): string {
  const [declaration = ''] =
    /<\?xml\s[^>]*>/.exec(bytes.toString('latin1', 0, DECLARATION_REACH)) ?? [];
  return decodeBuffer(bytes, {
    // Any further, and it would obey a <meta charset> that was pasted into an article.
    maxBytes: BYTE_ORDER_REACH,
    transportLayerEncodingLabel: contentType?.match(/charset\s*=\s*["']?([\w.:-]+)/i)?.[1],
    defaultEncoding: getEncoding(Buffer.from(declaration), { defaultEncoding: 'utf-8' }),
  });
}
