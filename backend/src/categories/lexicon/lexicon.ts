import { hashOf } from '../../text/hash';
import { PLACE_WORDS } from './places';
import { SUBJECT_WORDS } from './subjects';

// The model learns a weight for each list, so a word that training never saw counts like the rest
// of its list.

const CASE_ENDINGS = ['a', 'e', 'i', 'o', 'u', 'om', 'em'];
/** A shorter entry is an abbreviation: "TK" must not match "tko". */
const SHORTEST_STEM = 3;
const SIEVE_MASK = 2 ** 16 - 1;

const listByWord = new Map<number, string>();
const listByBeginning = new Map<number, string>();
/** Nearly every beginning is on no list, and this says so without a search of the map. */
const sieve = new Uint8Array(SIEVE_MASK + 1);

/** Entries are folded. `sarajev*` takes any ending, and `gaz` only a case ending. */
function addEntry(entry: string, list: string): void {
  if (entry.endsWith('*')) {
    const hash = hashOf(entry.slice(0, -1));
    listByBeginning.set(hash, list);
    sieve[hash & SIEVE_MASK] = 1;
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

/** The list that holds the folded word with this hash. */
export const listOfWord = (hash: number): string | undefined => listByWord.get(hash);

/** The list that holds every word whose beginning has this hash. */
export const listOfBeginning = (hash: number): string | undefined =>
  sieve[hash & SIEVE_MASK] ? listByBeginning.get(hash) : undefined;
