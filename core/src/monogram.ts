import type { Source } from './source';

/** Grounds for the white initial of a source that has no logo. */
export const MONOGRAM_COLOURS = [
  '#0E7490',
  '#4338CA',
  '#15803D',
  '#C2410C',
  '#A21CAF',
  '#BE123C',
  '#0369A1',
  '#4D7C0F',
];

/** What stands in for a logo. The colour comes from the id, so it survives a change of name. */
export function monogramOf({ id, name }: Pick<Source, 'id' | 'name'>) {
  const hash = Array.from(id).reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0);
  const [initial = ''] = name;
  return {
    initial: initial.toUpperCase(),
    colour: MONOGRAM_COLOURS[hash % MONOGRAM_COLOURS.length],
  };
}
