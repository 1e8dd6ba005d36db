import { inBothLanguages } from '../inBothLanguages';

export const article = inBothLanguages({
  en: {
    readFullStory: 'Read full story at {{source}}',
    linkFailed: "Couldn't open the page. Try again.",
    missing: 'This article is no longer available.',
    unavailable: "Couldn't load the article. Check your connection.",
    toLatest: 'See the latest news',
  },
  bs: {
    readFullStory: 'Cijela vijest na portalu {{source}}',
    linkFailed: 'Stranicu nije moguće otvoriti. Pokušajte ponovo.',
    missing: 'Ovaj članak više nije dostupan.',
    unavailable: 'Članak nije učitan. Provjerite internetsku vezu.',
    toLatest: 'Pogledaj najnovije vijesti',
  },
});
