import { inBothLanguages } from '@vrelo/core';

export const settings = inBothLanguages({
  en: {
    groups: {
      notifications: 'Notifications',
      media: 'Video and data',
      reading: 'Reading',
      app: 'App',
    },
    digest: {
      label: 'Daily e-mail digest',
      signInFirst: 'Sign in to get it each morning',
      hour: 'Delivery hour',
      timeZone: 'Time zone: {{zone}}',
      unavailable: "Couldn't load this setting. Check your connection.",
      notSaved: "Couldn't save the change. Check your connection and try again.",
    },
    autoplay: { label: 'Autoplay', always: 'Always', wifi: 'Wi-Fi only', never: 'Never' },
    dataSaver: {
      label: 'Data saver',
      detail: 'Small pictures, less loading ahead',
    },
    sources: {
      label: 'Sources',
      allShown: 'All shown',
      hidden_one: '{{count}} hidden',
      hidden_other: '{{count}} hidden',
      hint: 'Turn a source off to hide its stories. Articles that you have saved stay in Saved.',
      allHidden: 'Every source is hidden, so you will see no news.',
      showAll: 'Show all sources',
      unavailable: "Couldn't load the sources. Check your connection.",
      none: 'No sources yet.',
      comeBack: 'They will appear here as soon as the editors add them.',
    },
    language: 'Language',
    latin: { label: 'Latin alphabet only', detail: 'Show Cyrillic news in Latin' },
    cache: {
      label: 'Clear cache',
      detail: 'Saved articles and settings stay',
      cleared: 'Cache cleared.',
      notCleared: "Couldn't clear the cache. Try again.",
    },
    about: {
      label: 'About',
      version: 'Version {{version}}',
      purpose: "Vrelo gathers the news of Bosnia and Herzegovina's leading portals in one place.",
      credit:
        'Headlines, summaries and pictures belong to the portal that is named beside each story. The full story always opens on its pages.',
    },
  },
  bs: {
    groups: {
      notifications: 'Obavještenja',
      media: 'Video i podaci',
      reading: 'Čitanje',
      app: 'Aplikacija',
    },
    digest: {
      label: 'Dnevni pregled e-\u2060poštom',
      signInFirst: 'Uz prijavu stiže svako jutro',
      hour: 'Vrijeme slanja',
      timeZone: 'Vremenska zona: {{zone}}',
      unavailable: 'Postavka nije učitana. Provjerite internetsku vezu.',
      notSaved: 'Izmjena nije sačuvana. Provjerite vezu i pokušajte ponovo.',
    },
    autoplay: {
      label: 'Automatska reprodukcija',
      always: 'Uvijek',
      wifi: 'Samo Wi-Fi',
      never: 'Nikad',
    },
    dataSaver: {
      label: 'Ušteda podataka',
      detail: 'Male slike i manje učitavanja unaprijed',
    },
    sources: {
      label: 'Izvori',
      allShown: 'Svi prikazani',
      hidden_one: '{{count}} skriven',
      hidden_few: '{{count}} skrivena',
      hidden_other: '{{count}} skrivenih',
      hint: 'Isključite izvor čije vijesti ne želite vidjeti. Članci koje ste već sačuvali ostaju.',
      allHidden: 'Svi izvori su skriveni, pa nećete vidjeti nijednu vijest.',
      showAll: 'Prikaži sve izvore',
      unavailable: 'Izvori nisu učitani. Provjerite internetsku vezu.',
      none: 'Još nema izvora.',
      comeBack: 'Pojavit će se ovdje čim ih urednici dodaju.',
    },
    language: 'Jezik',
    latin: { label: 'Sve na latinici', detail: 'I vijesti objavljene na ćirilici' },
    cache: {
      label: 'Očisti keš memoriju',
      detail: 'Sačuvani članci i postavke ostaju',
      cleared: 'Keš memorija je očišćena.',
      notCleared: 'Čišćenje nije uspjelo. Pokušajte ponovo.',
    },
    about: {
      label: 'O aplikaciji',
      version: 'Verzija {{version}}',
      purpose: 'Vrelo na jednom mjestu okuplja vijesti vodećih portala iz Bosne i Hercegovine.',
      credit:
        'Naslovi, sažeci i slike pripadaju portalu koji je naveden uz svaku vijest. Cijela vijest uvijek se otvara na njegovim stranicama.',
    },
  },
});
