import { SUMMARY_MAX_LENGTH } from '@vrelo/core';
import { decodeHTMLAttribute, decodeHTMLStrict, replaceCodePoint } from 'entities/decode';
import { Parser } from 'htmlparser2';
import { embeddedMediaOf, type Attributes } from '../media/embeddedMedia';
import type { MediaFile } from '../parse/feedModel';
import { BLOCK_TAGS, escapeLiteralBrackets, SILENT_TAGS } from './htmlTags';

const MAX_HTML_LENGTH = 500_000;
/** The parser's work for each tag grows with the depth. */
const MAX_DEPTH = 100;
/** Enough for a whole summary, with a repeated title before it and a footer after it. */
const MAX_TEXT_LENGTH = 4 * SUMMARY_MAX_LENGTH;

const SILENT_CLASS = /caption-text|__caption|twitter-tweet|instagram-media|more-link|read-?more/;
/** Blocks of share buttons, and the author and date that Drupal and WordPress print above a text. */
const FURNITURE_CLASS =
  /(?:^|\s)(?!has-|no-|tag-|category-)(?:[a-z\d]{1,20}[-_]{1,2}){0,3}(?:shar(?:e|ing|iff|edaddy|ethis)(?![a-z]|[-_](?:enabled|content|quote))|addt(?:oany|his)|social[-_](?:icon|button|link)|byline|posted-on|submitted|author[-_](?:box|info|bio)|(?:entry|post|article|node)[-_]{1,2}(?:meta|date|author)|field--name-(?:uid|created|title)(?!\S))/i;
const SHARE_LINK =
  /\/(?:sharer|share(?:article|\.php|\/url)?\/?\?|share-offsite|intent\/|pin\/create|add_to\/)|^(?:whatsapp|viber):|^mailto:\?|wa\.me\/\?|whatsapp\.com\/send/i;
const ESCAPED_MARKUP =
  /&lt;(?:\/(?:p|div|a|b|i|em|strong|span|h\d)&gt;|br ?\/?&gt;|img [^&]{0,200}src=)|^&lt;p&gt;/i;
const QUOTED_CODE = /<(?:code|pre)[\s>]/i;
/** Windows programs write š as `&#154;`, which XML reads as a control character. */
const WINDOWS_LETTER = /[\x80-\x9F]/g;
/** Control characters, soft hyphens, zero-width spaces and overrides of the text's direction. */
const INVISIBLE = /[^\P{Cc}\s]|[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;
/** What a cut leaves of `&#353;` or `&#8222;`, which would be read as another character. */
const HALF_ENTITY = /&#(?:\d\d?|82\d|x[\da-f]{1,2})(?=\s?\[?(?:\.{3}|…)|\n|$)/gi;
const ODD_SPACING = /\s{2,}|[^\S \n]/g;
/** Anything beyond single spaces, Latin and Cyrillic letters and common punctuation. */
const NEEDS_TIDYING = /[^ -%'-~\u00C0-\u017F\u0400-\u045F\u2013-\u2026]| {2}/;

export interface HtmlContent {
  /** The start of the plain text, with one line for each paragraph. */
  text: string;
  media: MediaFile[];
}

export function readHtml(written: string): HtmlContent {
  const html = written.slice(0, MAX_HTML_LENGTH);
  const { text, media } = walk(html);
  // Some portals escape their markup twice, or only the part that an editor pasted.
  const isEscapedTwice =
    text.includes('&lt;') && ESCAPED_MARKUP.test(text) && !QUOTED_CODE.test(html);
  if (!isEscapedTwice) return { text: tidy(text), media };
  const inner = walk(decodeHTMLStrict(text));
  return { text: tidy(inner.text), media: [...media, ...inner.media] };
}

function walk(html: string): HtmlContent {
  if (!html.includes('<')) return { text: html, media: [] };
  const media: MediaFile[] = [];
  const open: string[] = [];
  // The depths from which text is left out, and pictures too.
  let silentFrom = Infinity;
  let furnitureFrom = Infinity;
  let text = '';
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (open.push(name) > MAX_DEPTH) parser.pause();
        if (open.length > furnitureFrom) return;
        if (isFurniture(attributes)) furnitureFrom = open.length;
        else media.push(...embeddedMediaOf(name, attributes, open.at(-2)));
        if (open.length === furnitureFrom || isSilent(name, attributes)) {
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
        if (open.length === furnitureFrom) furnitureFrom = Infinity;
        open.pop();
        if (BLOCK_TAGS.has(name)) text += '\n';
      },
    },
    { decodeEntities: false, recognizeSelfClosing: true },
  );
  parser.end(escapeLiteralBrackets(html));
  return { text, media };
}

function isFurniture({ class: names = '', href = '' }: Attributes): boolean {
  return FURNITURE_CLASS.test(names) || SHARE_LINK.test(href);
}

function isSilent(tag: string, { class: names = '', style = '' }: Attributes): boolean {
  return SILENT_TAGS.has(tag) || SILENT_CLASS.test(names) || /display:\s*none/i.test(style);
}

function tidy(text: string): string {
  if (!NEEDS_TIDYING.test(text)) return text.slice(0, MAX_TEXT_LENGTH).trim();
  // The attribute rules leave "?a=1&copy=2" alone. The second pass is for "&amp;quot;".
  return decodeHTMLStrict(decodeHTMLAttribute(text.replace(HALF_ENTITY, '\uFFFD')))
    .replace(WINDOWS_LETTER, (code) => String.fromCharCode(replaceCodePoint(code.charCodeAt(0))))
    .replace(INVISIBLE, '')
    .replace(ODD_SPACING, (spacing) => (spacing.includes('\n') ? '\n' : ' '))
    .slice(0, MAX_TEXT_LENGTH)
    .normalize()
    .trim();
}
