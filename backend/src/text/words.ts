const NUMBER = String.raw`\d+(?:[.,]\d+)+`;
const LETTER = String.raw`[\p{L}\p{M}\d\u00ad]`;
/** Abbreviations take their endings after a hyphen: "SAD-a", "HDZ-ovog". */
const HYPHENATED_ENDING = `-(?:[oeое][vв]${LETTER}{0,3}|[jј]?(?:[oeое][mм]|[aeiuаеиу]))(?!${LETTER})`;
const WORD = new RegExp(`${NUMBER}|[\\p{L}\\d]${LETTER}*(?:${HYPHENATED_ENDING})?`, 'giu');

/** A word as published, and where: `text.slice(start, end) === word`. */
export interface WordSpan {
  readonly word: string;
  readonly start: number;
  readonly end: number;
}

/** The words of a text as published. "19.000", "5,6" and "SAD-a" are one word each. */
export function wordsOf(text: string): string[] {
  return text.match(WORD) ?? [];
}

/** The same words as `wordsOf`, with their positions. */
export function wordSpansOf(text: string): WordSpan[] {
  let end = 0;
  return wordsOf(text).map((word) => {
    const start = text.indexOf(word, end);
    end = start + word.length;
    return { word, start, end };
  });
}

/** Reads a word list whose groups are parted by commas. */
export const wordGroupsOf = (list: string): string[][] => list.split(',').map(wordsOf);
