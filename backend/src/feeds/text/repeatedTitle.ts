const ELLIPSIS = /\s?(?:\.{3,9}|…)$/;
/** A section, a date or a byline, as in "SVIJET 7.1.2027 | 14:05 | Objavio: N. N. TITLE". */
const BYLINE = /^[^|]{0,60} \| .{0,160}$/s;
/** The few words above a headline, which run into it with no punctuation. */
const KICKER = /^(?:\p{L}+\s){1,6}$/u;
const MEDIA_LABEL = / \((?:foto|video|фото|видео)[^)]*\)$/;
const ONLY_MARKS = /^[\s.…|–—-]*$/;
const AFTER_TITLE = /^(?:[.!?…:]+\s|\s?[|–—]\s?|\s-\s|\n|$)[\s|–—-]*/;
const NEW_SENTENCE = /^\s["'„“‘»]?\p{Lu}/u;
/** What is left of "<b>Title</b>Text". */
const RUN_ON_SENTENCE = /^\p{Lu}\p{Ll}/u;
/** A shorter title may well be how a sentence begins: "Uhapšen ministar" + " Marko Marković…". */
const UNMISTAKABLE_WORDS = 4;
const BEFORE_TITLE = / [|-](?: |(?=\.{3}$|…$))|[.!?…]"?\s(?![|-])|\n/g;
const PORTAL_NAME = /^[\s.…]*(?:[|-].{0,40})?$/;
const UNMISTAKABLE_START = 20;
const ONLY_LETTERS = /^[a-zA-ZÀ-џ]{3}$/;

/** Lower case, with one kind of quote and dash. Every character keeps its position. */
export function comparable(text: string): string {
  return text
    .replace(/['„“”‘’«»–—İ]/g, (mark) => (mark === 'İ' ? 'i' : '–—'.includes(mark) ? '-' : '"'))
    .toLowerCase();
}

/** Removes the title from either end of a summary, unless it is part of a sentence there. */
export function withoutRepeatedTitle(summary: string, title: string): string {
  if (!mayRepeat(summary, title)) return summary;
  const text = comparable(summary);
  const headline = comparable(title);
  if (headline.startsWith(text.replace(/\s?[.…]{1,4}$/, ''))) return '';
  const start =
    endOfLeadingTitle(summary, text, headline) ||
    endOfLeadingTitle(summary, text, headline.replace(MEDIA_LABEL, ''));
  const end = startOfTrailingTitle(text, headline);
  if (end === null) return summary.slice(start);
  // Some portals join the two as "Summary. ... - Title".
  return summary.slice(start, end).replace(/(?<=[.!?…"'”“]) \.{3}$/, '');
}

/** Rules out most summaries without changing their case, which is slow beyond ASCII. */
function mayRepeat(summary: string, title: string): boolean {
  const letters = title.slice(1, 4);
  if (summary.length < UNMISTAKABLE_START || !ONLY_LETTERS.test(letters)) return true;
  const signs = [letters, letters.toLowerCase(), letters.toUpperCase()];
  return signs.some((sign) => summary.includes(sign)) || / [|–—-]/.test(summary);
}

function endOfLeadingTitle(summary: string, text: string, headline: string): number {
  const at = text.indexOf(headline);
  if (at < 0) return 0;
  const end = at + headline.length;
  const before = summary.slice(0, at);
  const isLong = headline.split(' ').length >= UNMISTAKABLE_WORDS;
  const followsKicker = isLong && KICKER.test(before) && NEW_SENTENCE.test(summary.slice(at - 1));
  const followsHeader = followsKicker || BYLINE.test(before);
  if (!followsHeader && !ONLY_MARKS.test(before)) return 0;

  const rest = summary.slice(end);
  const separator = AFTER_TITLE.exec(rest)?.[0];
  if (separator !== undefined && !followsKicker) return end + separator.length;
  const standsAlone = followsHeader || isLong || /[.!?…)]$/.test(headline);
  return standsAlone && (NEW_SENTENCE.test(rest) || RUN_ON_SENTENCE.test(rest)) ? end : 0;
}

function startOfTrailingTitle(text: string, headline: string): number | null {
  for (const { 0: separator, index } of text.matchAll(BEFORE_TITLE)) {
    const tail = text.slice(index + separator.length);
    const isJoined = separator.startsWith(' ');
    if (repeats(tail, headline, isJoined ? 0 : UNMISTAKABLE_START)) {
      return isJoined ? index : index + separator.trimEnd().length;
    }
  }
  return null;
}

function repeats(tail: string, headline: string, shortestStart: number): boolean {
  if (tail.startsWith(headline)) return PORTAL_NAME.test(tail.slice(headline.length));
  if (tail.length > headline.length + '...'.length) return false;
  const start = tail.replace(ELLIPSIS, '');
  const shortest = start === tail ? UNMISTAKABLE_START : shortestStart;
  return start.length >= shortest && headline.startsWith(start);
}
