import { inBothLanguages } from '@vrelo/core';

export const saved = inBothLanguages({
  en: {
    save: 'Save',
    unsave: 'Remove from saved',
    remove: 'Remove',
    unsaved: 'Removed from saved',
    unfollowed: 'Topic unfollowed',
    full: 'Remove some saved articles first.',
    unwritten: "Couldn't store that. Free up some space on your phone and try again.",
    tally: '{{kept}} of {{limit}}',
    articles: 'Articles',
    topics: 'Followed topics',
    allTopics: 'Show all ({{total}})',
    fewerTopics: 'Show fewer',
    empty: {
      title: 'Save articles to read them later.',
      detail: 'Tap the bookmark on a story. Its summary will open without a connection too.',
    },
    unavailable: {
      title: "Couldn't load your saved articles.",
      detail: 'They are safe in your account. Check your connection.',
    },
    browse: 'Browse the news',
    unfollow: 'Unfollow {{title}}',
    unsynced: {
      failed: 'Not synced yet',
      refused: 'The server refused some changes, so they are only on this device.',
    },
  },
  bs: {
    save: 'Sačuvaj',
    unsave: 'Ukloni iz sačuvanog',
    remove: 'Ukloni',
    unsaved: 'Članak je uklonjen',
    unfollowed: 'Više ne pratite temu',
    full: 'Prvo uklonite neke sačuvane članke.',
    unwritten: 'Izmjena nije sačuvana. Oslobodite prostor na telefonu i pokušajte ponovo.',
    tally: '{{kept}} od {{limit}}',
    articles: 'Članci',
    topics: 'Teme koje pratim',
    allTopics: 'Prikaži sve ({{total}})',
    fewerTopics: 'Prikaži manje',
    empty: {
      title: 'Sačuvajte članke za kasnije.',
      detail: 'Dodirnite oznaku na vijesti. Njen sažetak možete otvoriti i bez interneta.',
    },
    unavailable: {
      title: 'Sačuvani članci nisu učitani.',
      detail: 'Čuvaju se na vašem računu. Provjerite internetsku vezu.',
    },
    browse: 'Pregledaj vijesti',
    unfollow: 'Prestani pratiti: {{title}}',
    unsynced: {
      failed: 'Još nije sinhronizovano',
      refused: 'Server je odbio neke izmjene, pa su samo na ovom uređaju.',
    },
  },
});
