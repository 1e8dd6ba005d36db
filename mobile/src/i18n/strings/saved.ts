import { inBothLanguages } from '../inBothLanguages';

export const saved = inBothLanguages({
  en: {
    save: 'Save',
    unsave: 'Remove from saved',
    remove: 'Remove',
    unsaved: 'Removed from saved',
    unfollowed: 'Topic unfollowed',
    undo: 'Undo',
    full: 'Remove some saved articles first.',
    unwritten: "Couldn't store that. Free up some space on your phone and try again.",
    tally: '{{kept}} of {{limit}}',
    articles: 'Articles',
    topics: 'Topics',
    noArticles: {
      title: 'Save articles to read them later.',
      detail: 'Tap the bookmark on a story. Its summary will open without a connection too.',
    },
    noTopics: {
      title: 'Follow topics to see how they develop.',
      detail: 'When several portals cover a story, you can follow it from any of its articles.',
    },
    browse: 'Browse the news',
    unfollow: 'Unfollow {{title}}',
    unsynced: 'Not synced – changes are kept on this phone',
  },
  bs: {
    save: 'Sačuvaj',
    unsave: 'Ukloni iz sačuvanog',
    remove: 'Ukloni',
    unsaved: 'Članak je uklonjen',
    unfollowed: 'Više ne pratite temu',
    undo: 'Poništi',
    full: 'Prvo uklonite neke sačuvane članke.',
    unwritten: 'Promjena nije sačuvana. Oslobodite prostor na telefonu i pokušajte ponovo.',
    tally: '{{kept}} od {{limit}}',
    articles: 'Članci',
    topics: 'Teme',
    noArticles: {
      title: 'Sačuvajte članke i pročitajte ih kasnije.',
      detail: 'Dodirnite oznaku na vijesti. Njen sažetak možete otvoriti i bez interneta.',
    },
    noTopics: {
      title: 'Pratite teme i saznajte kako se razvijaju.',
      detail: 'Kada o događaju piše više portala, možete ga pratiti iz bilo kojeg članka.',
    },
    browse: 'Pregledaj vijesti',
    unfollow: 'Prestani pratiti: {{title}}',
    unsynced: 'Nije sinhronizovano – promjene su sačuvane na telefonu',
  },
});
