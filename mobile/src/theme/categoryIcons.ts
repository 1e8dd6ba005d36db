import type { Category } from '@vrelo/core';

export const CATEGORY_ICONS = {
  politics: 'business',
  bih: 'location',
  world: 'earth',
  sport: 'football',
  entertainment: 'film',
  crime: 'shield',
  economy: 'trending-up',
  other: 'apps',
} as const satisfies Record<Category, string>;
