import type { Language } from '@vrelo/core';
import { html } from '../mail/html';
import { brandedPage, STYLES } from '../mail/layout';

export type Stage = 'asking' | 'done' | 'failed' | 'invalid';

type Wording = Record<Stage, { title: string; text: string; button?: string }>;

const WORDING: Record<Language, Wording> = {
  bs: {
    asking: {
      title: 'Odjava s dnevnog pregleda',
      text: 'Nakon odjave više vam nećemo slati dnevni pregled.',
      button: 'Odjavi me',
    },
    done: {
      title: 'Dnevni pregled je isključen',
      text: 'Više vam ga nećemo slati. Ako se predomislite, uključite ga ponovo u Postavkama aplikacije Vrelo.',
    },
    failed: {
      title: 'Odjava nije uspjela',
      text: 'Greška je na našoj strani. Pokušajte ponovo za koji trenutak.',
      button: 'Pokušaj ponovo',
    },
    invalid: {
      title: 'Link nije ispravan',
      text: 'Možda nije kopiran cijeli. Otvorite ga iz najnovije poruke ili isključite dnevni pregled u Postavkama aplikacije Vrelo.',
    },
  },
  en: {
    asking: {
      title: 'Unsubscribe from the daily digest',
      text: 'Once you unsubscribe, we will stop sending you the daily digest.',
      button: 'Unsubscribe',
    },
    done: {
      title: 'The daily digest is off',
      text: "We won't send it to you any more. If you change your mind, turn it on again in the Vrelo app's Settings.",
    },
    failed: {
      title: "We couldn't unsubscribe you",
      text: 'The fault is on our side. Please try again in a moment.',
      button: 'Try again',
    },
    invalid: {
      title: "This link isn't valid",
      text: "It may not have been copied in full. Open it from the newest e-mail, or turn the daily digest off in the Vrelo app's Settings.",
    },
  },
};

export function unsubscribePage(stage: Stage, language: Language): string {
  const { title, text, button } = WORDING[language][stage];
  const form = (label: string) =>
    html`<form method="post" style="margin:20px 0 0">
      <button class="button" style="${STYLES.button}">${label}</button>
    </form>`;
  const body = html`<div class="card" style="${STYLES.card}">
    <h1 class="heading" style="${STYLES.heading}">${title}</h1>
    <p class="text" style="${STYLES.text}">${text}</p>
    ${button === undefined ? '' : form(button)}
  </div>`;
  return brandedPage({ language, title: `${title} · Vrelo`, body });
}
