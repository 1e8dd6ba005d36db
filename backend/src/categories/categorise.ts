import type { Category } from '@vrelo/core';
import { type Filing, sectionKindsOf } from './sections';

export function categorise(story: Filing & { title: string; summary: string }): Category {
  const kind = sectionKindsOf(story).at(-1) ?? 'other';
  if (kind === 'local') return 'bih';
  return kind === 'magazine' ? 'other' : kind;
}
