import { decodeBuffer } from 'encoding-sniffer';
import { FeedError } from '../../http/FeedError';
import type { FeedDocument, FeedItem } from './feedModel';

/** Templates print blank lines or warnings first, so the declaration is not always at the start. */
const DECLARATION_REACH = 2048;
const BYTE_ORDER_REACH = 8;

const charsetOf = (contentType: string | null) =>
  contentType?.match(/charset\s*=\s*["']?([\w.:-]{1,40})/i)?.[1];

function declaredEncodingOf(bytes: Buffer): string {
  const start = bytes.toString('latin1', 0, DECLARATION_REACH);
  // A declaration that can be read as single bytes is not in UTF-16, whatever it says.
  return /<\?xml\s[^>]*encoding\s*=\s*["'](?!utf-16)([\w.:-]{1,40})/i.exec(start)?.[1] ?? 'UTF-8';
}

/** Follows the byte-order mark, else the editor, the Content-Type or the XML declaration. */
export function decodeFeed({ bytes, contentType, encoding }: FeedDocument): string {
  return decodeBuffer(bytes, {
    // Any further, and it would obey a <meta charset> that was pasted into an article.
    maxBytes: BYTE_ORDER_REACH,
    userEncoding: encoding ?? charsetOf(contentType),
    transportLayerEncodingLabel: declaredEncodingOf(bytes),
    defaultEncoding: 'UTF-8',
  });
}

export function decodePage({ bytes, contentType }: FeedDocument): string {
  return decodeBuffer(bytes, {
    transportLayerEncodingLabel: charsetOf(contentType),
    defaultEncoding: 'UTF-8',
  });
}

const ITEMS_CHECKED = 50;
const LENGTH_CHECKED = 300;
/** So many may have been garbled before they reached the feed. */
const PASTED_SHARE = 1 / 3;
const NOT_ASCII = /[^\p{ASCII}]/u;

/** What our letters become in a wrong encoding. */
const GARBLED = [
  // A code page read as UTF-8: "vije�e".
  /\uFFFD ?[\p{L}\uFFFD":,]/u,
  // UTF-8 read as a Latin code page: "vijeÄ‡e", "budĹľet", "Ð²Ð¸".
  /[ÃÄÅĹÐÑŃ][\x80-\xBF†‡‘ŒŤŚˇľ˝Ąž]|Đ[°±µ¸˛˝ľ]|â[€\x80]/u,
  // UTF-8 read as windows-1251: "vijeД‡e", "Р°".
  /Д[†‡‘ЌЊ]|Е[ЎѕЅ]|Р[°µёѕЅ]|вЂ/u,
  // One Latin code page read as another: "vijeæe", "budľet", but not "très élevé" or "Ðaci".
  /^(?=.*[æðÆąľ¹¾èÈ©®])(?!.*[àâçéêìòùøåęłáí]).*(?:\p{L}[æðÆąľ¹¾]|[æÆąľ¹¾èÈ©®]\p{L})/su,
  // windows-1251 read as a Latin code page, and the reverse: "âèjåžå", "vijeжe".
  /(?:(?![čćđšžČĆĐŠŽ]{2})[\xC0-\u017F]){5}|[a-z][ижрљћ][a-z]/u,
];

export const isGarbled = (text: string): boolean =>
  GARBLED.some((pattern) => pattern.test(text.slice(0, LENGTH_CHECKED)));

/** Refuses a feed in which many headlines with a letter beyond ASCII came out garbled. */
export function checkEncoding(items: readonly FeedItem[], document: FeedDocument): void {
  const samples = items.slice(0, ITEMS_CHECKED).flatMap(({ titleHtml, bodies }) => {
    const texts = [titleHtml, bodies[0]?.html ?? ''].map((text) => text.slice(0, LENGTH_CHECKED));
    return texts.find((text) => NOT_ASCII.test(text)) ?? [];
  });
  const garbled = samples.filter(isGarbled);
  if (garbled.length <= samples.length * PASTED_SHARE) return;
  const { bytes, contentType, encoding } = document;
  throw new FeedError(
    'wrongEncoding',
    encoding ?? charsetOf(contentType) ?? declaredEncodingOf(bytes),
  );
}
