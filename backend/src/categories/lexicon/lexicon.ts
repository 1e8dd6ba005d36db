import { EMPTY_HASH, extendHash, hashOf } from '../hash';
import { PLACE_WORDS } from './places';
import { SUBJECT_WORDS } from './subjects';

const CASE_ENDINGS = ['a', 'e', 'i', 'o', 'u', 'om', 'em'];
/** A shorter entry is an abbreviation: "TK" must not match "tko". */
const SHORTEST_STEM = 3;

const listByPrefix = new Map<number, string>();
const listByWord = new Map<number, string>();

/** Entries are folded. `sarajev*` takes any ending, and `gaz` only a case ending. */
function addEntry(entry: string, list: string): void {
  if (entry.endsWith('*')) {
    listByPrefix.set(hashOf(entry.slice(0, -1)), list);
    return;
  }
  listByWord.set(hashOf(entry), list);
  if (entry.length < SHORTEST_STEM) return;
  for (const form of CASE_ENDINGS.map((ending) => hashOf(entry + ending))) {
    if (!listByWord.has(form)) listByWord.set(form, list);
  }
}

for (const [list, entries] of Object.entries({ ...PLACE_WORDS, ...SUBJECT_WORDS })) {
  for (const entry of entries.trim().split(/\s+/)) addEntry(entry, list);
}

/**
 * The name of the list that holds a folded word; the longest entry wins. The model learns a weight
 * for each list, so a word that training never saw counts like the rest of its list.
 */
export function listOf(word: string): string | undefined {
  let hash = EMPTY_HASH;
  let list: string | undefined;
  for (let length = 1; length <= word.length; length++) {
    hash = extendHash(hash, word.charCodeAt(length - 1));
    if (length >= SHORTEST_STEM) list = listByPrefix.get(hash) ?? list;
  }
  return listByWord.get(hash) ?? list;
}
