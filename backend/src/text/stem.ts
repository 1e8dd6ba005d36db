import { cachePerWord } from './cachePerWord';
import { foldText } from './fold';

/** The key that all forms and spellings of one word share. */
export const stemOf = cachePerWord((word) =>
  foldText(word)
    .replace(/-.*/, '')
    .replaceAll('dj', 'd')
    .replace(/(?<=...)(?:[aeio]m|[oe][gv]|oj|ih){0,3}[aeiou]?$/, ''),
);
