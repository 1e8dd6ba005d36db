import type { Category } from '@vrelo/core';

export type Tone = 'muted' | 'accent' | 'good' | 'caution' | 'bad' | Category;

/** A role's colour on its own tint. */
export const tinted = (tone: Tone) =>
  tone === 'caution' ? 'text-caution bg-caution-tint' : `text-${tone} bg-${tone}/10`;

/** For the libraries that take a colour instead of a class. */
export const colourOf = (role: Tone | 'card' | 'subtle' | 'ink') => `rgb(var(--${role}))`;
