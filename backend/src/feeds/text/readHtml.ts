import { SUMMARY_MAX_LENGTH } from '@vrelo/core';
import { decodeHTMLAttribute, decodeHTMLStrict, replaceCodePoint } from 'entities/decode';
import { Parser } from 'htmlparser2';
import { embeddedMediaOf, type Attributes, type HtmlElement } from '../media/embeddedMedia';
import type { MediaFile } from '../parse/feedModel';
import { isClutter, isCredit } from './clutter';
import { BLOCK_TAGS, escapeLiteralBrackets, SILENT_TAGS } from './htmlTags';

const MAX_HTML_LENGTH = 500_000;
/** The parser's work for each tag grows with the depth. */
const MAX_DEPTH = 100;
/** Enough for a whole summary, with a repeated title before it and a footer after it. */
const MAX_TEXT_LENGTH = 4 * SUMMARY_MAX_LENGTH;

const SILENT_CLASS = /caption-text|__caption|twitter-tweet|instagram-media|more-link|read-?more/;
/** Four words, or the end of a sentence. */
const PROSE = /(?:\p{L}\S{0,30}\s{1,30}){3}\S|\p{L}[.!?](?:\s|$)/u;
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

/** Of a silent element only the pictures count, and of clutter nothing. Children inherit the role. */
type Role = 'text' | 'credit' | 'silent' | 'clutter';

function walk(html: string): HtmlContent {
  if (!html.includes('<')) return { text: html, media: [] };
  const media: MediaFile[] = [];
  const open: (HtmlElement & { role: Role })[] = [];
  let text = '';
  let paragraph = { text: '', prose: '', isSuspect: false };

  // What stands beside share buttons or a date, such as "Podijeli:", goes with them.
  function endParagraph() {
    text += `${!paragraph.isSuspect || PROSE.test(paragraph.prose) ? paragraph.text : ''}\n`;
    paragraph = { text: '', prose: '', isSuspect: false };
  }

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const parent = open.at(-1);
        const element = { name, attributes, role: roleOf(name, attributes, parent?.role) };
        if (open.push(element) > MAX_DEPTH) parser.pause();
        if (BLOCK_TAGS.has(name)) endParagraph();
        const { role } = element;
        if (role !== 'clutter') media.push(...embeddedMediaOf(element, parent));
        if (role === 'clutter' || role === 'silent') paragraph.text += ' ';
        if (role === 'clutter' || role === 'credit') paragraph.isSuspect = true;
      },
      ontext(words) {
        const role = open.at(-1)?.role ?? 'text';
        if (role === 'text') paragraph.prose += words;
        if (role === 'text' || role === 'credit') paragraph.text += words;
      },
      onclosetag(name) {
        open.pop();
        if (BLOCK_TAGS.has(name)) endParagraph();
      },
    },
    { decodeEntities: false, recognizeSelfClosing: true },
  );
  parser.end(escapeLiteralBrackets(html));
  endParagraph();
  return { text, media };
}

function roleOf(tag: string, attributes: Attributes, inherited: Role = 'text'): Role {
  if (inherited === 'clutter' || isClutter(attributes)) return 'clutter';
  const { class: names = '', style = '' } = attributes;
  if (SILENT_TAGS.has(tag) || SILENT_CLASS.test(names) || /display:\s*none/i.test(style)) {
    return 'silent';
  }
  return inherited === 'text' && isCredit(tag, attributes) ? 'credit' : inherited;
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
