import { querySchema, type Source } from '@vrelo/core';
import { isSameChip, plainName, searchChip, sourceChip, type NamedChip } from '@/store/chips';

/** In the language of the news, whatever that of the interface. */
const SEARCHES = [
  ...['Sarajevo', 'Banja Luka', 'Mostar', 'Tuzla', 'Zenica', 'Fudbal', 'Košarka'],
  ...['Bihać', 'Bijeljina', 'Brčko', 'Prijedor', 'Trebinje', 'Rukomet', 'Tenis'],
].map(searchChip);

/** The chip for what the reader typed, or why there is none. A portal's name means that portal. */
export function chipTypedAs(text: string, sources: readonly Source[]) {
  const { data: query, error } = querySchema.safeParse(text);
  if (error) return error.issues.some(({ code }) => code === 'too_big') ? 'tooLong' : 'tooShort';
  if (plainName(query) === '') return 'tooShort';
  const known = [...SEARCHES, ...sources.map(sourceChip)];
  return known.find(({ name }) => plainName(name) === plainName(query)) ?? searchChip(query);
}

/** What is typed, then the towns, sports and portals whose names contain it, less what is pinned. */
export function suggestionsFor(
  text: string,
  sources: readonly Source[],
  pins: readonly NamedChip[],
) {
  const typed = chipTypedAs(text, sources);
  const first = typeof typed === 'string' ? [] : [typed];
  const isIn = (chips: readonly NamedChip[], { chip }: NamedChip) =>
    chips.some((other) => isSameChip(other.chip, chip));
  const others = [...SEARCHES, ...sources.map(sourceChip)].filter(
    (it) => plainName(it.name).includes(plainName(text)) && !isIn(first, it),
  );
  return [...first, ...others].filter((it) => !isIn(pins, it));
}
