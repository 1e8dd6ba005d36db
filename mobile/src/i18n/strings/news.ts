import { CATEGORY_NAMES, inBothLanguages } from '@vrelo/core';

export const news = inBothLanguages({
  en: {
    category: CATEGORY_NAMES.en,
    alreadyRead: 'Already read',
    sources_one: '{{count}} source',
    sources_other: '{{count}} sources',
    justNow: 'just now',
  },
  bs: {
    category: CATEGORY_NAMES.bs,
    alreadyRead: 'Pročitano',
    sources_one: '{{count}} izvor',
    sources_few: '{{count}} izvora',
    sources_other: '{{count}} izvora',
    justNow: 'upravo sada',
  },
});
