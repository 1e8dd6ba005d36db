import { inBothLanguages } from '@vrelo/core';

export const common = inBothLanguages({
  en: {
    appName: 'Vrelo',
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    retry: 'Retry',
    refresh: 'Refresh',
    loading: 'Loading',
    tabs: {
      Home: 'Home',
      Categories: 'Categories',
      Search: 'Search',
      Saved: 'Saved',
      Settings: 'Settings',
    },
    crash: { title: 'Something went wrong.', detail: "This screen couldn't be shown." },
  },
  bs: {
    appName: 'Vrelo',
    back: 'Nazad',
    close: 'Zatvori',
    cancel: 'Odustani',
    retry: 'Pokušaj ponovo',
    refresh: 'Osvježi',
    loading: 'Učitavanje',
    tabs: {
      Home: 'Početna',
      Categories: 'Kategorije',
      Search: 'Pretraga',
      Saved: 'Sačuvano',
      Settings: 'Postavke',
    },
    crash: { title: 'Došlo je do greške.', detail: 'Ovaj ekran nije moguće prikazati.' },
  },
});
