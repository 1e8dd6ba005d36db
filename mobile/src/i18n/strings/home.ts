import { inBothLanguages } from '../inBothLanguages';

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
