import { inBothLanguages } from '../inBothLanguages';

export const home = inBothLanguages({
  en: {
    breaking: 'Breaking',
    topStories: 'Top stories',
    latest: 'Latest',
    empty: 'No news yet. Check your connection.',
  },
  bs: {
    breaking: 'Udarna vijest',
    topStories: 'Glavne vijesti',
    latest: 'Najnovije',
    empty: 'Još nema vijesti. Provjerite internetsku vezu.',
  },
});
