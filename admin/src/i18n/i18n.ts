import { byLanguage, languageForDevice } from '@vrelo/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as subjects from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Subject in keyof typeof subjects]: (typeof subjects)[Subject]['en'] };
  }
}

const STORAGE_KEY = 'vrelo-console/language';

export const i18n = createInstance();

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
  localStorage.setItem(STORAGE_KEY, language);
});

void i18n.use(initReactI18next).init({
  lng: languageForDevice(localStorage.getItem(STORAGE_KEY) ?? navigator.language.slice(0, 2)),
  defaultNS: 'common',
  resources: byLanguage(subjects),
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('number', formatNumber);

/** Chromium has no Bosnian number data and would write 1,234. Croatian also writes 1.234. */
export function formatNumber(value: number, language?: string): string {
  return value.toLocaleString(language === 'bs' ? 'hr' : language);
}
