import { inBothLanguages } from '@vrelo/core';

export const fieldFaults = inBothLanguages({
  en: {
    required: 'Fill this in.',
    tooLong: 'This is too long. Shorten it.',
    notAddress: 'Enter one web address, such as www.portal.ba.',
    repeatedFeed: 'This feed is already listed above.',
  },
  bs: {
    required: 'Popunite ovo polje.',
    tooLong: 'Unos je predug. Skratite ga.',
    notAddress: 'Unesite jednu web adresu, npr. www.portal.ba.',
    repeatedFeed: 'Ovaj feed je već naveden iznad.',
  },
});
