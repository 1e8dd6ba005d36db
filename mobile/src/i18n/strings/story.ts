import { inBothLanguages } from '../inBothLanguages';

export const story = inBothLanguages({
  en: {
    category: {
      politics: 'Politics',
      bih: 'BiH',
      world: 'World',
      sport: 'Sport',
      entertainment: 'Entertainment',
      crime: 'Crime',
      economy: 'Economy',
      other: 'Other',
    },
    alreadyRead: 'Already read',
    sources_one: '{{count}} source',
    sources_other: '{{count}} sources',
    justNow: 'just now',
  },
  bs: {
    category: {
      politics: 'Politika',
      bih: 'BiH',
      world: 'Svijet',
      sport: 'Sport',
      entertainment: 'Zabava',
      crime: 'Crna hronika',
      economy: 'Ekonomija',
      other: 'Ostalo',
    },
    alreadyRead: 'Pročitano',
    sources_one: '{{count}} izvor',
    sources_few: '{{count}} izvora',
    sources_other: '{{count}} izvora',
    justNow: 'upravo sada',
  },
});
