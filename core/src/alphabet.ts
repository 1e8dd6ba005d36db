// prettier-ignore
const LATIN_FOR_CYRILLIC: Readonly<Record<string, string>> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', ђ: 'đ', е: 'e', ж: 'ž', з: 'z', и: 'i',
  ј: 'j', к: 'k', л: 'l', љ: 'lj', м: 'm', н: 'n', њ: 'nj', о: 'o', п: 'p', р: 'r',
  с: 's', т: 't', ћ: 'ć', у: 'u', ф: 'f', х: 'h', ц: 'c', ч: 'č', џ: 'dž', ш: 'š',
};

function wordToLatin(word: string): string {
  const isInCapitals = word.length > 1 && word === word.toUpperCase();
  return word.replace(/./g, (letter) => {
    const small = letter.toLowerCase();
    const latin = LATIN_FOR_CYRILLIC[small] ?? small;
    if (letter === small) return latin;
    return isInCapitals ? latin.toUpperCase() : latin.charAt(0).toUpperCase() + latin.slice(1);
  });
}

/** Serbian Cyrillic in Latin letters: "Љиљана" is "Ljiljana", and "ЉЕТО" is "LJETO". */
export function toLatin(text: string): string {
  return text.replace(/[\u0400-\u04FF]+/g, wordToLatin);
}
