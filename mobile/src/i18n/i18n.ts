// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { byLanguage } from '@vrelo/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as subjects from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Subject in keyof typeof subjects]: (typeof subjects)[Subject]['en'] };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: byLanguage(subjects),
  // Strings go into Text components, never into markup.
  interpolation: { escapeValue: false },
});
