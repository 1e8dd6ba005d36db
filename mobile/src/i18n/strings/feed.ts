import { inBothLanguages } from '@vrelo/core';

export const feed = inBothLanguages({
  en: {
    offline: 'Offline – showing saved copy',
    reconnect: 'Retry',
    unavailable: 'No news yet. Check your connection.',
    allHidden: 'The stories here are from sources that you have hidden.',
    chooseSources: 'Choose sources',
    newStories_one: '{{count}} new story',
    newStories_other: '{{count}} new stories',
    today: 'Today',
    yesterday: 'Yesterday',
    loadMore: 'Load more',
    loadMoreFailed: "Couldn't load more",
    end: "You've reached the end",
  },
  bs: {
    offline: 'Nema interneta – prikazane su ranije učitane vijesti',
    reconnect: 'Osvježi',
    unavailable: 'Još nema vijesti. Provjerite internetsku vezu.',
    allHidden: 'Sve vijesti ovdje dolaze iz izvora koje ste sakrili.',
    chooseSources: 'Odaberi izvore',
    newStories_one: '{{count}} nova vijest',
    newStories_few: '{{count}} nove vijesti',
    newStories_other: '{{count}} novih vijesti',
    today: 'Danas',
    yesterday: 'Jučer',
    loadMore: 'Učitaj još',
    loadMoreFailed: 'Učitavanje nije uspjelo',
    end: 'Stigli ste do kraja',
  },
});
