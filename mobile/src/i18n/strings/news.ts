import { CATEGORY_NAMES, inBothLanguages } from '@vrelo/core';

export const news = inBothLanguages({
  en: {
    category: CATEGORY_NAMES.en,
    alreadyRead: 'Already read',
    sources_one: '{{count}} source',
    sources_other: '{{count}} sources',
    justNow: 'just now',
    mostReported: 'Most reported',
    andOthers: 'and {{others}} more',
    reports: {
      title: 'How portals report it',
      first: 'First to report',
      unavailable: "Couldn't load the other reports. Check your connection.",
    },
  },
  bs: {
    category: CATEGORY_NAMES.bs,
    alreadyRead: 'Pročitano',
    sources_one: '{{count}} izvor',
    sources_few: '{{count}} izvora',
    sources_other: '{{count}} izvora',
    justNow: 'upravo sada',
    mostReported: 'Najviše se piše',
    andOthers: 'i\u00A0još\u00A0{{others}}',
    reports: {
      title: 'Kako javljaju portali',
      first: 'Prvi objavio',
      unavailable: 'Članci ostalih portala nisu učitani. Provjerite internetsku vezu.',
    },
  },
});
