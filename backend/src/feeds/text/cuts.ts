import { decodeHTML } from 'entities/decode';

const ELLIPSIS = /\s?(?:\.{3,4}|(?<!\d)\.\.|…)$/;
const SENTENCE_END = /[.!?…)\]]["'”“’»«]{0,2}$/;
/** A shorter text was not cut: its author ended it so. */
const SHORTEST_CUT = 50;

/** The entities that portals write our letters and punctuation with. */
const ENTITIES =
  '&scaron &zcaron &ccaron &cacute &dstrok &Scaron &Zcaron &Ccaron &Cacute &Dstrok &amp &quot &nbsp &ndash &mdash &hellip &bdquo &ldquo &rdquo &lsquo &rsquo &laquo &raquo &eacute &aacute &auml &ouml &uuml &euro &deg';

/** Half a letter, an entity or a tag. */
function endsInAFragment(text: string): boolean {
  const [half] = /(?:&#?\w{0,6}|<[a-z]{1,7}|\uFFFD)$/.exec(text.slice(-8)) ?? [];
  if (!half || /^&[A-Z]$/.test(half)) return false;
  return !/^&\w/.test(half) || ENTITIES.includes(half);
}

/** Whether a summary's last word may be only the start of one. */
export function breaksOff(summary: string, isAtFeedLimit: boolean): boolean {
  if (summary.endsWith('.') && !summary.endsWith('..')) return false;
  const [ellipsis = ''] = ELLIPSIS.exec(summary.slice(-5)) ?? [];
  const text = summary.slice(0, summary.length - ellipsis.length);
  if (endsInAFragment(text)) return true;
  if (text === '' || SENTENCE_END.test(text.slice(-3))) return false;
  // A space before "…" is WordPress's, which cuts between words.
  return isAtFeedLimit || (text.length >= SHORTEST_CUT && ellipsis !== '' && ellipsis !== ' …');
}

const TAIL_LENGTH = 16;

/** Whether the full content goes on with the word or the sentence in which a description stops. */
export function goesOnIn(description: string, html: string): boolean {
  const tail = description.slice(-TAIL_LENGTH);
  const at = description.length >= SHORTEST_CUT && /\p{L}$/u.test(tail) ? html.indexOf(tail) : -1;
  return at >= 0 && /^,? ?\p{Ll}/u.test(html.slice(at + TAIL_LENGTH));
}

/** Ends a text that breaks off at its last whole word, with an ellipsis. */
export function endAtWholeWord(text: string): string {
  const cut = text.replace(ELLIPSIS, '');
  const lastSpace = /[,:]$/.test(cut) ? -1 : cut.lastIndexOf(' ');
  const kept = lastSpace > 0 ? cut.slice(0, lastSpace) : cut.slice(0, -1);
  // A cut within one endless word may split a surrogate pair.
  return `${kept.replace(/[\s.,;:…–—-]{1,9}$|\p{Cs}$/u, '')}…`;
}

const SHORTEST_LIMIT = 80;
const CLOSE_LENGTH = 0.8;
const LONGEST_HTML = 3000;
/** The last link is "read more". */
const TAG_OR_LAST_LINK = /<a\s[^<>]*>[^<>]{1,30}<\/a>(?=(?:\s|<\/\w+>){0,9}$)|<[^<>]*>/g;
const CUT_MARK = /\s?\[?(?:\.{3}|…|&hellip;|&#8230;)\]?$/;
const USUAL_LIMITS = new Set([80, 100, 120, 140, 150, 160, 180, 200, 250, 255, 300, 350, 400, 500]);
/** Templates count characters, before or after decoding entities, or bytes. */
const MEASURES = [
  (text: string) => text.length,
  (text: string) => decodeHTML(text).length,
  (text: string) => Buffer.byteLength(text),
];

/**
 * The descriptions that their feed cut at a fixed length. Some portals never end one with a full
 * stop, so the sign is that the unfinished ones are equally long.
 */
export function cutAtFeedLimit(descriptions: readonly string[]): Set<string> {
  const suspects = descriptions.filter(
    (html) => html.length <= LONGEST_HTML && !html.endsWith('.'),
  );
  const unfinished = [...new Set(suspects)].flatMap((html) => {
    const text = html.replace(TAG_OR_LAST_LINK, '').trim().replace(CUT_MARK, '');
    return text.length < SHORTEST_CUT || SENTENCE_END.test(text.slice(-3)) ? [] : [{ html, text }];
  });
  const cut = MEASURES.flatMap((measure) => {
    const lengths = unfinished.map(({ text }) => measure(text));
    const limit = limitOf(lengths);
    return unfinished.filter(
      (_, index) => lengths[index] === limit || lengths[index] === limit - 1,
    );
  });
  // A template that cuts before it strips the markup leaves lengths that are only close.
  const longest = unfinished.reduce((most, { text }) => Math.max(most, text.length), 0);
  const close = unfinished.filter(({ text }) => text.length >= CLOSE_LENGTH * longest);
  const areCut = longest >= SHORTEST_LIMIT && close.length >= Math.max(5, 0.75 * unfinished.length);
  return new Set([...cut, ...(areCut ? close : [])].map(({ html }) => html));
}

/** Zero if there is none. A text that was cut at a space is one shorter than the limit. */
function limitOf(lengths: readonly number[]): number {
  const counts = new Map<number, number>();
  for (const length of lengths) {
    for (const limit of [length, length + 1]) counts.set(limit, (counts.get(limit) ?? 0) + 1);
  }
  const isLimit = ([limit, count]: [number, number]) => {
    const fewest = USUAL_LIMITS.has(limit) ? Math.min(2, lengths.length) : 3;
    return limit >= SHORTEST_LIMIT && count >= Math.max(fewest, lengths.length / 2);
  };
  const found = [...counts].filter(isLimit);
  return found.sort(([, a], [, b]) => b - a)[0]?.[0] ?? 0;
}
