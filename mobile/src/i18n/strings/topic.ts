import { inBothLanguages } from '@vrelo/core';

export const topic = inBothLanguages({
  en: {
    title: 'Topic',
    articles_one: '{{count}} article',
    articles_other: '{{count}} articles',
    follow: { wide: 'Follow topic', pill: 'Follow' },
    following: { wide: 'Following topic', pill: 'Following' },
    archived: 'This topic is archived, and sends no more notifications.',
    archivedLabel: 'Archived topic',
    empty: 'This topic has no articles.',
    missing: 'This topic is no longer available.',
    unavailable: "Couldn't load the topic. Check your connection.",
    untitled: 'How the story developed',
  },
  bs: {
    title: 'Tema',
    articles_one: '{{count}} članak',
    articles_few: '{{count}} članka',
    articles_other: '{{count}} članaka',
    follow: { wide: 'Prati temu', pill: 'Prati' },
    following: { wide: 'Pratim temu', pill: 'Pratim' },
    archived: 'Ova tema je arhivirana i za nju više ne stižu obavještenja.',
    archivedLabel: 'Arhivirana tema',
    empty: 'U ovoj temi nema članaka.',
    missing: 'Ova tema više nije dostupna.',
    unavailable: 'Tema nije učitana. Provjerite internetsku vezu.',
    untitled: 'Kako se priča razvijala',
  },
});
