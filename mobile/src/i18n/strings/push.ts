import { inBothLanguages } from '@vrelo/core';

export const push = inBothLanguages({
  en: {
    welcome: {
      title: 'All the news in one place',
      detail:
        "We'll tell you when something important happens: at most five times a day, and at night only for breaking news.",
      accept: 'Turn on notifications',
      postpone: 'Not now',
    },
    pushBreaking: 'Breaking and important news',
    pushTopics: 'Followed topics',
    banner: { dismiss: 'Dismiss notification', others: 'and {{total}} more' },
    topicsOff: { detail: 'Notifications for topics are off.', action: 'Turn on' },
    denied: {
      label: 'Enable in system settings',
      detail: "This device blocks Vrelo's notifications.",
      failure: "Couldn't open the settings. Open them yourself and choose Vrelo.",
    },
    noChannel: {
      label: 'Notifications are unavailable',
      detail: "This version of Vrelo can't receive them.",
    },
  },
  bs: {
    welcome: {
      title: 'Sve vijesti na jednom mjestu',
      detail:
        'Javit ćemo vam kada se desi nešto važno: najviše pet puta dnevno, a noću samo za udarne vijesti.',
      accept: 'Uključi obavještenja',
      postpone: 'Ne sada',
    },
    pushBreaking: 'Udarne i važne vijesti',
    pushTopics: 'Teme koje pratim',
    banner: { dismiss: 'Odbaci obavještenje', others: 'i još {{total}}' },
    topicsOff: { detail: 'Obavještenja o temama su isključena.', action: 'Uključi' },
    denied: {
      label: 'Uključite u postavkama sistema',
      detail: 'Ovaj uređaj blokira obavještenja iz Vrela.',
      failure: 'Postavke nije moguće otvoriti. Otvorite ih sami i odaberite Vrelo.',
    },
    noChannel: {
      label: 'Obavještenja nisu dostupna',
      detail: 'Ova verzija Vrela ne može ih primati.',
    },
  },
});
