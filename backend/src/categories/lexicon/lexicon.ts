import { PLACE_WORDS } from './places';
import { SUBJECT_WORDS } from './subjects';

/**
 * The model learns a weight for each list, so a word that training never saw counts like the rest
 * of its list. Entries are folded. `sarajev*` takes any ending, and `gaz` only a case ending.
 */
const LIST_BY_ENTRY = new Map(
  Object.entries({ ...PLACE_WORDS, ...SUBJECT_WORDS }).flatMap(([list, entries]) =>
    entries
      .trim()
      .split(/\s+/)
      .map((entry) => [entry, list] as const),
  ),
);

const CASE_ENDING = /(?:[aeiou]|om|em)$/;

/** The name of the list that holds a folded word. The longest entry wins. */
export function listOf(word: string): string | undefined {
  let list = LIST_BY_ENTRY.get(word) ?? LIST_BY_ENTRY.get(word.replace(CASE_ENDING, ''));
  for (let end = word.length; list === undefined && end > 2; end--) {
    list = LIST_BY_ENTRY.get(`${word.slice(0, end)}*`);
  }
  return list;
}
