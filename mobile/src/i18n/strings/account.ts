import { inBothLanguages, SIGN_IN_PROBLEMS } from '@vrelo/core';

export const account = inBothLanguages({
  en: {
    invitation: {
      title: 'Sign in',
      detail: 'Saved articles on every device, and a daily digest',
    },
    address: {
      title: 'Sign in',
      lead: "No password needed: we'll send a code to your e-mail address.",
      label: 'E-mail address',
      example: 'name@example.com',
      submit: 'Send code',
      busy: 'Sending…',
      privacy:
        'Your first sign-in creates your account. The address is used only for codes, and for the digest if you turn it on.',
    },
    code: {
      title: 'Enter the code',
      lead: "We sent a six-digit code to {{email}}. It's good for {{minutes}} minutes.",
      label: 'Six-digit code',
      submit: 'Sign in',
      busy: 'Checking…',
      countdown: 'You can ask for a new code in {{time}}',
      resend: 'Send a new code',
      resent: "A new code is on its way. If you can't see it, look in your spam folder.",
      changeAddress: 'Use another address',
    },
    problem: SIGN_IN_PROBLEMS.en,
    waitMinutes_one: 'Too many codes. Try again in {{count}} minute.',
    waitMinutes_other: 'Too many codes. Try again in {{count}} minutes.',
    waitHours_one: 'Too many codes. Try again in {{count}} hour.',
    waitHours_other: 'Too many codes. Try again in {{count}} hours.',
    digestOn: 'The daily digest is on.',
    sync: {
      synced: 'Everything is synced · {{ago}}',
      refused: 'The server refused some changes',
      syncing: 'Syncing…',
      offline: 'Will sync when connected',
      waiting_one: '{{count}} change is waiting to sync',
      waiting_other: '{{count}} changes are waiting to sync',
    },
    signOut: {
      action: 'Sign out',
      unsynced: {
        title: "Some changes haven't synced",
        warning:
          'If you sign out now, your latest changes to saved articles and followed topics will be lost. To keep them, connect to the internet first.',
      },
      offline: {
        title: "Vrelo can't be reached",
        warning:
          "Signing out takes your saved articles off this device, and you can't get them back until you're connected.",
      },
      ownChips: {
        title: 'Your own categories will go',
        warning:
          'They are kept only on this device. Signing out removes them, with your searches and what you have read.',
      },
      confirm: 'Sign out anyway',
      elsewhere: "You've been signed out.",
    },
    deletion: {
      action: 'Delete account',
      title: 'Delete your account?',
      warning:
        "This deletes {{email}}, with its saved articles and followed topics, from Vrelo and from all your devices. It can't be undone.",
      confirm: 'Delete for good',
      busy: 'Deleting…',
      failed: "The deletion didn't finish. Check your connection and try again.",
      done: 'Your account has been deleted.',
    },
  },
  bs: {
    invitation: {
      title: 'Prijavite se',
      detail: 'Dnevni pregled i sačuvani članci na svim uređajima',
    },
    address: {
      title: 'Prijavite se',
      lead: 'Lozinka nije potrebna: kod za prijavu poslat ćemo vam e-\u2060poštom.',
      label: 'Adresa e-pošte',
      example: 'ime@example.com',
      submit: 'Pošalji kod',
      busy: 'Slanje…',
      privacy:
        'Prvom prijavom otvarate korisnički račun. Na ovu adresu šaljemo samo kodove i, ako ga uključite, dnevni pregled.',
    },
    code: {
      title: 'Unesite kod',
      lead: 'Poslali smo šestocifreni kod na {{email}}. Kod važi {{minutes}}\u00A0minuta.',
      label: 'Šestocifreni kod',
      submit: 'Prijavi se',
      busy: 'Provjera…',
      countdown: 'Novi kod možete zatražiti za {{time}}',
      resend: 'Pošalji novi kod',
      resent: 'Novi kod je poslan. Ako ga ne vidite, provjerite neželjenu poštu.',
      changeAddress: 'Promijeni adresu',
    },
    problem: SIGN_IN_PROBLEMS.bs,
    waitMinutes_one: 'Previše kodova. Pokušajte ponovo za {{count}} minutu.',
    waitMinutes_few: 'Previše kodova. Pokušajte ponovo za {{count}} minute.',
    waitMinutes_other: 'Previše kodova. Pokušajte ponovo za {{count}} minuta.',
    waitHours_one: 'Previše kodova. Pokušajte ponovo za {{count}} sat.',
    waitHours_few: 'Previše kodova. Pokušajte ponovo za {{count}} sata.',
    waitHours_other: 'Previše kodova. Pokušajte ponovo za {{count}} sati.',
    digestOn: 'Dnevni pregled je uključen.',
    sync: {
      synced: 'Sve je sinhronizovano · {{ago}}',
      refused: 'Server je odbio neke izmjene',
      syncing: 'Sinhronizacija…',
      offline: 'Sinhronizacija čeka vezu',
      waiting_one: '{{count}} izmjena čeka sinhronizaciju',
      waiting_few: '{{count}} izmjene čekaju sinhronizaciju',
      waiting_other: '{{count}} izmjena čeka sinhronizaciju',
    },
    signOut: {
      action: 'Odjava',
      unsynced: {
        title: 'Neke izmjene nisu sinhronizovane',
        warning:
          'Ako se sada odjavite, izgubit ćete posljednje izmjene sačuvanih članaka i praćenih tema. Da biste ih zadržali, prvo se povežite na internet.',
      },
      offline: {
        title: 'Vrelo nije dostupno',
        warning:
          'Odjavom se sačuvani članci uklanjaju s ovog uređaja, a bez veze ih ne možete vratiti.',
      },
      ownChips: {
        title: 'Vaše kategorije bit će uklonjene',
        warning:
          'Čuvaju se samo na ovom uređaju. Odjavom se brišu, zajedno s pretragama i oznakama pročitanog.',
      },
      confirm: 'Ipak se odjavi',
      elsewhere: 'Odjavljeni ste.',
    },
    deletion: {
      action: 'Izbriši račun',
      title: 'Izbrisati račun?',
      warning:
        'Račun {{email}}, sačuvani članci i praćene teme bit će izbrisani iz Vrela i sa svih vaših uređaja. To se ne može poništiti.',
      confirm: 'Trajno izbriši',
      busy: 'Brisanje…',
      failed: 'Brisanje nije završeno. Provjerite vezu i pokušajte ponovo.',
      done: 'Vaš račun je izbrisan.',
    },
  },
});
