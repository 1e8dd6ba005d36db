import { decodeHTMLAttribute, decodeHTMLStrict } from 'entities/decode';
import { Parser } from 'htmlparser2';
import { embeddedMediaOf } from '../media/embeddedMedia';
import type { MediaFile } from '../parse/feedModel';
import { BLOCK_TAGS, SILENT_TAGS } from './htmlTags';
import { escapeLiteralBrackets } from './literalBrackets';

const MAX_HTML_LENGTH = 500_000;

const SILENT_CLASS = /caption-text|__caption|twitter-tweet|instagram-media|more-link|read-?more/;
const ESCAPED_MARKUP = /&lt;(?:\/(?:p|div|a|strong|span)&gt;|br ?\/?&gt;|img [^&]{0,200}src=)/i;
/** Control characters, soft hyphens, zero-width spaces and overrides of the text's direction. */
const INVISIBLE = /[^\P{Cc}\s]|[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;
const ODD_SPACING = /\s{2,}|[^\S \n]/g;
/** Anything beyond single spaces, Latin and Cyrillic letters and common punctuation. */
const NEEDS_TIDYING = /[^ -%'-~\u00C0-\u017F\u0400-\u045F\u2013-\u2026]| {2}/;

export interface HtmlContent {
  /** Plain text, with one line for each paragraph. */
  text: string;
  media: MediaFile[];
}

export function readHtml(written: string): HtmlContent {
  const start = written.slice(0, MAX_HTML_LENGTH);
  const isEscapedTwice = !start.includes('<') && ESCAPED_MARKUP.test(start);
  const html = isEscapedTwice ? decodeHTMLStrict(start) : start;
  const { text, media } = html.includes('<') ? walk(html) : { text: html, media: [] };
  return { text: tidy(text), media };
}

function walk(html: string): HtmlContent {
  const media: MediaFile[] = [];
  const open: string[] = [];
  let silentFrom = Infinity;
  let text = '';
  new Parser(
    {
      onopentag(name, attributes) {
        media.push(...embeddedMediaOf(name, attributes, open.at(-1)));
        open.push(name);
        if (SILENT_TAGS.has(name) || SILENT_CLASS.test(attributes.class ?? '')) {
          silentFrom = Math.min(silentFrom, open.length);
          text += ' ';
        }
        if (BLOCK_TAGS.has(name)) text += '\n';
      },
      ontext(words) {
        if (open.length < silentFrom) text += words;
      },
      onclosetag(name) {
        if (open.length === silentFrom) silentFrom = Infinity;
        open.pop();
        if (BLOCK_TAGS.has(name)) text += '\n';
      },
    },
    { decodeEntities: false, recognizeSelfClosing: true },
  ).end(escapeLiteralBrackets(html));
  return { text, media };
}

function tidy(text: string): string {
  if (!NEEDS_TIDYING.test(text)) return text.trim();
  // The attribute rules leave "?a=1&copy=2" alone. The second pass is for "&amp;quot;".
  return decodeHTMLStrict(decodeHTMLAttribute(text))
    .replace(INVISIBLE, '')
    .replace(ODD_SPACING, (spacing) => (spacing.includes('\n') ? '\n' : ' '))
    .normalize()
    .trim();
}
