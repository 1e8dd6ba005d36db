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
