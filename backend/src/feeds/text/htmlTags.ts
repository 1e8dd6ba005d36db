const tags = (names: string) => new Set(names.split(' '));

/** Words on the two sides of these are apart, even with no space between them. */
export const BLOCK_TAGS = tags(
  'p br hr div li ul ol dl dt dd h1 h2 h3 h4 h5 h6 blockquote pre table tbody tr td th section article header footer figure img center',
);

const INLINE_TAGS = tags('a b i u s em strong span font small sub sup mark wbr');

/** Their text is code, a caption or a fallback: no part of the article. */
export const SILENT_TAGS = tags(
  'script style noscript iframe object svg template head figcaption video audio button form',
);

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
