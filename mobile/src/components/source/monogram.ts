import type { Source } from '@vrelo/core';
import { MONOGRAM_COLOURS } from '@/theme/tokens';

/** What stands in for a logo. The colour comes from the id, so it survives a change of name. */
export function monogramOf({ id, name }: Pick<Source, 'id' | 'name'>) {
  const hash = Array.from(id).reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0);
  const [initial = ''] = name;
  return {
    initial: initial.toUpperCase(),
    colour: MONOGRAM_COLOURS[hash % MONOGRAM_COLOURS.length],
  };
}
