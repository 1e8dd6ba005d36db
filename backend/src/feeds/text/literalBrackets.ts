import { BLOCK_TAGS, INLINE_TAGS } from './htmlTags';

/** Every `<` but those of end tags, comments, tags with a quoted attribute, and line breaks. */
const DOUBTFUL_BRACKET =
  /<(?![/?][a-z]|!(?:--|[a-z[])|[a-z][\w:-]*\s[^<>=]*=\s*(?:["']|$)|(?:p|br|hr|li)\s*\/?>)(?:([a-z][\w:-]*)(?=[\s/>])([^<>]*)>)?/gi;
const END_TAG = /(?<=<\/)[a-z][\w:-]*/gi;
const CODE = /[={]|\w\(/;
const CODE_SAMPLE_LENGTH = 80;

/** Escapes each `<` that is part of the words, as in "a < b" or "the <script> tag". */
export function escapeLiteralBrackets(html: string): string {
  let endTags: Set<string> | undefined;

  function isMarkup(name: string, attributes: string, start: number, end: number): boolean {
    endTags ??= new Set(html.toLowerCase().match(END_TAG));
    if (endTags.has(name) || attributes.endsWith('/') || /\w=\S/.test(attributes)) return true;
    if (attributes.trim() !== '') return false;
    // What is left is a lone start tag: either an excerpt lost its end tag, or the text names it.
    const after = html.slice(end, end + CODE_SAMPLE_LENGTH);
    if (name === 'script' || name === 'style') return CODE.test(after.replace(/<.*/s, ''));
    const isMidSentence = html[start - 1] === ' ' && /^(?: \p{Ll}|[,.]|$)/u.test(after);
    return !isMidSentence && (BLOCK_TAGS.has(name) || INLINE_TAGS.has(name));
  }

  return html.replace(
    DOUBTFUL_BRACKET,
    (tag, name: string | undefined, attributes: string, start: number) =>
      name && isMarkup(name.toLowerCase(), attributes, start, start + tag.length)
        ? tag
        : `&lt;${tag.slice(1)}`,
  );
}
