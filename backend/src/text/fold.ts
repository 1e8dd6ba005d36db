import { toLatin } from '@vrelo/core';

/** The letters that Unicode cannot split into a base and a mark. */
// prettier-ignore
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  đ: 'dj', ð: 'dj', ı: 'i', ł: 'l', ø: 'o', æ: 'ae', ß: 'ss',
};

function foldCharacter(codePoint: number): string {
  // Split twice, since a Cyrillic letter can carry a mark and its Latin twin another.
  return toLatin(String.fromCodePoint(codePoint).normalize('NFKD').toLowerCase())
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|\u00ad/g, '')
    .replace(/[ß-ł]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

const foldedByCode = new Array<string | undefined>(2 ** 16).fill(undefined);

/** `foldText` for one character, for a reader that needs no folded copy of its text. */
export function foldCode(codePoint: number): string {
  if (codePoint >= foldedByCode.length) return foldCharacter(codePoint);
  return (foldedByCode[codePoint] ??= foldCharacter(codePoint));
}

/** Lower-case Latin without diacritics: both "Ђоковић" and "Đoković" become "djokovic". */
export function foldText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  let folded = '';
  for (const character of text) folded += foldCode(character.codePointAt(0) ?? 0);
  return folded;
}
