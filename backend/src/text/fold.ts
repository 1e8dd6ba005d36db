/** Serbian Cyrillic, and the Latin letters that Unicode cannot split into a base and a mark. */
// prettier-ignore
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', ђ: 'dj', е: 'e', ж: 'z', з: 'z', и: 'i',
  ј: 'j', к: 'k', л: 'l', љ: 'lj', м: 'm', н: 'n', њ: 'nj', о: 'o', п: 'p', р: 'r',
  с: 's', т: 't', ћ: 'c', у: 'u', ф: 'f', х: 'h', ц: 'c', ч: 'c', џ: 'dz', ш: 's',
  đ: 'dj', ð: 'dj', ı: 'i', ł: 'l', ø: 'o', æ: 'ae', ß: 'ss',
};

function foldCharacter(codePoint: number): string {
  return String.fromCodePoint(codePoint)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\u00ad/g, '')
    .replace(/[ß-џ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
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
