import { foldText } from '../../backend/src/text/fold';

const LATIN = 'a b c č ć d dž đ e f g h i j k l lj m n nj o p r s š t u v z ž'.split(' ');
const CYRILLIC = 'а б ц ч ћ д џ ђ е ф г х и ј к л љ м н њ о п р с ш т у в з ж'.split(' ');

export function toCyrillic(text: string): string {
  return text.replace(/dž|lj|nj|\p{L}/giu, (letter) => {
    const lower = letter.toLowerCase();
    const cyrillic = CYRILLIC[LATIN.indexOf(lower)] ?? letter;
    return letter === lower ? cyrillic : cyrillic.toUpperCase();
  });
}

export function slugOf(text: string): string {
  return foldText(text).split(/\W+/).filter(Boolean).join('-');
}
