import { EMPTY_HASH, extendHash } from './hash';

const WORDS_KEPT = 150_000;
/** V8 keeps a substring this long as a view of its text: as a key it would pin a whole feed. */
const SHORTEST_SLICE = 13;

/**
 * Remembers `compute` for each word. News repeats its words so much that starting afresh when full
 * costs less than keeping a least-recently-used order on every look-up.
 */
export function cachePerWord<Value extends object | string | number | boolean | null>(
  compute: (word: string) => Value,
): (word: string) => Value {
  const known = new Map<string, Value>();
  return (word) => {
    let value = known.get(word);
    if (value === undefined) {
      if (known.size >= WORDS_KEPT) known.clear();
      const copy = word.length < SHORTEST_SLICE ? word : structuredClone(word);
      value = compute(copy);
      known.set(copy, value);
    }
    return value;
  };
}

const SLOT_BITS = 18;
const SPACE = 32;
const SLOT_FACTOR = 0x2c1b3c6d;

/**
 * A cached `text.split(' ').map(compute)` that leaves out nulls. It hashes each chunk where it
 * stands, which is two to four times faster than cutting out a string to look up. One hash picks
 * the slot and another identifies the chunk in it; a newcomer takes the slot, which bounds the cache.
 */
export function chunkMapper<Value>(compute: (chunk: string) => Value | null) {
  const checks = new Int32Array(1 << SLOT_BITS);
  const cached = new Array<Value | null>(checks.length).fill(null);

  return (text: string): Value[] => {
    const values: Value[] = [];
    for (let start = 0; start < text.length;) {
      let end = start;
      let check = EMPTY_HASH;
      let hash = 0;
      for (; end < text.length; end++) {
        const code = text.charCodeAt(end);
        if (code === SPACE) break;
        check = extendHash(check, code);
        hash = Math.imul(hash + code, SLOT_FACTOR);
      }
      const slot = hash >>> (32 - SLOT_BITS);
      if (checks[slot] !== check) {
        cached[slot] = compute(text.slice(start, end));
        checks[slot] = check;
      }
      const value = cached[slot] ?? null;
      if (value !== null) values.push(value);
      start = end + 1;
    }
    return values;
  };
}
