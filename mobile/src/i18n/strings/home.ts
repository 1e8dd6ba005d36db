import { inBothLanguages } from '@vrelo/core';

export const home = inBothLanguages({
  en: {
    breaking: 'Breaking',
    topStories: 'Top stories',
    latest: 'Latest',
  },
  bs: {
    breaking: 'Udarna vijest',
    topStories: 'Glavne vijesti',
    latest: 'Najnovije',
  },
});
