// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from './language';
import * as subjects from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Subject in keyof typeof subjects]: (typeof subjects)[Subject]['en'] };
  }
}

function stringsIn(language: Language) {
  return Object.fromEntries(
    Object.entries(subjects).map(([subject, strings]) => [subject, strings[language]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { bs: stringsIn('bs'), en: stringsIn('en') },
  // Strings go into Text components, never into markup.
  interpolation: { escapeValue: false },
});
