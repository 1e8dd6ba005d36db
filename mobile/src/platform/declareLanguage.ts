import type { Language } from '@vrelo/core';

/** A phone's screen reader keeps the system's voice. */
export const declareLanguage: ((language: Language) => void) | undefined = undefined;
