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
    removed: '{{total}} removed',
    undo: 'Undo',
    tabs: {
      Home: 'Home',
      Categories: 'Categories',
      Search: 'Search',
      Saved: 'Saved',
      Settings: 'Settings',
    },
    notStored: "Your phone couldn't store this change, so it lasts only until you close the app.",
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
    removed: 'Uklonjeno: {{total}}',
    undo: 'Poništi',
    tabs: {
      Home: 'Početna',
      Categories: 'Kategorije',
      Search: 'Pretraga',
      Saved: 'Sačuvano',
      Settings: 'Postavke',
    },
    notStored: 'Telefon nije mogao sačuvati ovu izmjenu, pa važi samo dok ne zatvorite aplikaciju.',
    crash: { title: 'Došlo je do greške.', detail: 'Ovaj ekran nije moguće prikazati.' },
  },
});
