import { inBothLanguages, SIGN_IN_PROBLEMS } from '@vrelo/core';

export const signIn = inBothLanguages({
  en: {
    title: 'Sign in',
    lead: "We'll e-mail you a code. There is no password.",
    email: 'E-mail address',
    sendCode: 'Send code',
    codeTitle: 'Enter the code',
    codeSent_one: 'We sent a six-digit code to {{email}}. It is valid for {{count}} minute.',
    codeSent_other: 'We sent a six-digit code to {{email}}. It is valid for {{count}} minutes.',
    code: 'Code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    otherAddress: 'Change address',
    problems: SIGN_IN_PROBLEMS.en,
    waitMinutes: 'Too many tries. Try again in {{minutes}} min.',
    waitHours: 'Too many tries. Try again in {{hours}} h.',
    noAccess: {
      title: 'You have no access',
      detail:
        "This console is for Vrelo's editors. Ask whoever runs Vrelo to give your address the editor's role.",
      check: 'Check again',
    },
  },
  bs: {
    title: 'Prijava',
    lead: 'Poslat ćemo vam kod e-poštom. Lozinka nije potrebna.',
    email: 'Adresa e-pošte',
    sendCode: 'Pošalji kod',
    codeTitle: 'Unesite kod',
    codeSent_one: 'Poslali smo šestocifreni kod na {{email}}. Važi {{count}} minutu.',
    codeSent_few: 'Poslali smo šestocifreni kod na {{email}}. Važi {{count}} minute.',
    codeSent_other: 'Poslali smo šestocifreni kod na {{email}}. Važi {{count}} minuta.',
    code: 'Kod',
    submit: 'Prijavi se',
    resend: 'Pošalji novi kod',
    resendIn: 'Novi kod za {{seconds}} s',
    otherAddress: 'Druga adresa',
    problems: SIGN_IN_PROBLEMS.bs,
    waitMinutes: 'Previše pokušaja. Pokušajte ponovo za {{minutes}} min.',
    waitHours: 'Previše pokušaja. Pokušajte ponovo za {{hours}} h.',
    noAccess: {
      title: 'Nemate pristup',
      detail:
        'Ova konzola je za urednike Vrela. Zatražite od administratora da vašoj adresi dodijeli ulogu urednika.',
      check: 'Provjeri ponovo',
    },
  },
});
