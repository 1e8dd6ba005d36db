import { inBothLanguages } from '../inBothLanguages';

export const common = inBothLanguages({
  en: {
    appName: 'Vrelo',
    back: 'Back',
    close: 'Close',
    retry: 'Retry',
    refresh: 'Refresh',
    loading: 'Loading',
    tabs: { Home: 'Home', Categories: 'Categories' },
    crash: { title: 'Something went wrong.', detail: "This screen couldn't be shown." },
  },
  bs: {
    appName: 'Vrelo',
    back: 'Nazad',
    close: 'Zatvori',
    retry: 'Pokušaj ponovo',
    refresh: 'Osvježi',
    loading: 'Učitavanje',
    tabs: { Home: 'Početna', Categories: 'Kategorije' },
    crash: { title: 'Došlo je do greške.', detail: 'Ovaj ekran nije moguće prikazati.' },
  },
});
