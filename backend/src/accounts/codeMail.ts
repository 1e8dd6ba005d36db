import { CODE_LIFETIME, MINUTE, type Language } from '@vrelo/core';
import { html } from '../mail/html';
import { brandedPage, STYLES } from '../mail/layout';
import type { Mail } from '../mail/sendMail';

const MINUTES = CODE_LIFETIME / MINUTE;

const WORDING = {
  bs: {
    subject: 'je vaš kod za Vrelo',
    title: 'Vaš kod za prijavu',
    lead: 'Unesite ovaj kod da se prijavite na Vrelo:',
    terms: `Kod važi ${MINUTES} minuta i može se iskoristiti samo jednom. Ne dijelite ga ni s kim.`,
    footer: 'Ako niste tražili kod, zanemarite ovu poruku. Bez njega se niko ne može prijaviti.',
  },
  en: {
    subject: 'is your Vrelo code',
    title: 'Your sign-in code',
    lead: 'Enter this code to sign in to Vrelo:',
    terms: `The code is good for ${MINUTES} minutes and works once. Don't share it with anyone.`,
    footer: "If you didn't ask for a code, ignore this message. Nobody can sign in without it.",
  },
};

const CODE_STYLE = `${STYLES.tint}margin:20px 0;padding:18px 0 18px 8px;font-size:34px;line-height:42px;font-weight:700;letter-spacing:8px;text-align:center;`;

export function codeMail(to: string, code: string, language: Language): Mail {
  const { subject, title, lead, terms, footer } = WORDING[language];
  const body = html`<div class="card" style="${STYLES.card}">
    <h1 class="heading" style="${STYLES.heading}">${title}</h1>
    <p class="text" style="${STYLES.text}">${lead}</p>
    <p class="tint" style="${CODE_STYLE}">${code}</p>
    <p class="muted" style="${STYLES.muted}">${terms}</p>
  </div>`;
  return {
    to,
    // The code comes first, so that a notification shows it.
    subject: `${code} ${subject}`,
    text: [lead, code, terms, footer].join('\n\n'),
    html: brandedPage({ language, title, body, footer }),
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
}
