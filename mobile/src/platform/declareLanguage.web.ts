import type { Language } from '@vrelo/core';

/** A browser's screen reader picks its voice by this. */
export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}
