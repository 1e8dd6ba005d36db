import { CATEGORY_NAMES, type Language, type Profile } from '@vrelo/core';
import { formatDay } from '@vrelo/core/dates';
import { parseISO } from 'date-fns/parseISO';
import { upperFirst } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import { html } from '../mail/html';
import { brandedPage, STYLES } from '../mail/layout';
import type { Mail } from '../mail/sendMail';
import type { DigestItem, Edition } from './edition';
import { unsubscribeLink } from './unsubscribe';

const WORDING = {
  bs: {
    title: 'Dnevni pregled',
    lead: 'Najvažnije vijesti u posljednja 24 sata',
    readAt: 'Cijela vijest na portalu',
    why: 'Ovu poruku primate jer ste u aplikaciji Vrelo uključili dnevni pregled. Vrijeme slanja možete promijeniti u Postavkama.',
    unsubscribe: 'Odjavite se s dnevnog pregleda',
  },
  en: {
    title: 'Daily digest',
    lead: 'The most important news of the last 24 hours',
    readAt: 'Read full story at',
    why: 'You get this e-mail because you turned on the daily digest in the Vrelo app. You can change its hour in Settings.',
    unsubscribe: 'Unsubscribe from the daily digest',
  },
};

const SUBJECT_LENGTH = 110;
const SUMMARY_LENGTH = 180;

const oneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
const shortened = (text: string, length: number) =>
  truncate(oneLine(text), { length, separator: ' ', omission: '…' });

function entryOf({ article, source }: DigestItem, language: Language) {
  return {
    url: article.url,
    title: oneLine(article.title),
    summary: shortened(article.summary, SUMMARY_LENGTH),
    category: CATEGORY_NAMES[language][article.category],
    source: oneLine(source.name),
  };
}

interface Letter {
  language: Language;
  day: string;
  entries: ReturnType<typeof entryOf>[];
  link: string;
}

interface Occasion {
  language: Language;
  date: string;
  /** Unsubscribes the reader. */
  link: string;
}

export function digestContent(items: Edition, { language, date, link }: Occasion) {
  const entries = items.map((item) => entryOf(item, language));
  const day = upperFirst(formatDay(parseISO(date).getTime(), language));
  const letter = { language, day, entries, link };
  return {
    // The dot is not ASCII, so the whole header is encoded, and no title can pose as an encoding.
    subject: shortened([WORDING[language].title, entries[0]?.title].join(' · '), SUBJECT_LENGTH),
    text: asText(letter),
    html: asHtml(letter),
  };
}

export function digestMail(reader: Profile, date: string, items: Edition): Mail {
  const link = unsubscribeLink(reader);
  return {
    to: reader.email,
    ...digestContent(items, { language: reader.language, date, link }),
    // The same at every attempt, so that an inbox can drop a copy that a crash repeats.
    messageId: `<digest.${date}.${reader.userId}@${new URL(link).hostname}>`,
    headers: {
      'Auto-Submitted': 'auto-generated',
      'List-Unsubscribe': { prepared: true, value: `<${link}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

function asText({ language, day, entries, link }: Letter): string {
  const { title, lead, readAt, why, unsubscribe } = WORDING[language];
  const items = entries.map((entry, index) =>
    [`${index + 1}. ${entry.title}`, entry.summary, `${readAt} ${entry.source}: ${entry.url}`]
      .filter(Boolean)
      .join('\n'),
  );
  const heading = `Vrelo · ${title}\n${day}\n${lead}`;
  return [heading, ...items, `${why}\n${unsubscribe}: ${link}`].join('\n\n');
}

const ITEM_STYLES = {
  card: `${STYLES.card}margin-top:12px;padding:16px 20px;`,
  label: `${STYLES.muted}font-size:12px;line-height:16px;`,
  title: `${STYLES.text}margin:6px 0;font-size:19px;line-height:25px;font-weight:700;text-decoration:none;`,
  more: `${STYLES.link}display:inline-block;padding:10px 0 2px;font-size:14px;font-weight:700;text-decoration:none;`,
};

function asHtml({ language, day, entries, link }: Letter): string {
  const { title, lead, readAt, why, unsubscribe } = WORDING[language];
  const cards = entries.map(
    (entry) =>
      html`<div class="card" style="${ITEM_STYLES.card}">
        <p class="muted" style="${ITEM_STYLES.label}"><b>${entry.source}</b> · ${entry.category}</p>
        <h2 lang="bs" style="${ITEM_STYLES.title}">
          <a class="text" style="${ITEM_STYLES.title}" href="${entry.url}">${entry.title}</a>
        </h2>
        <p lang="bs" class="muted" style="${STYLES.muted}">${entry.summary}</p>
        <a class="link" style="${ITEM_STYLES.more}" href="${entry.url}"
          >${readAt} ${entry.source}</a
        >
      </div>`,
  );
  return brandedPage({
    language,
    title,
    body: html`<h1 class="heading" style="${`${STYLES.heading}margin-bottom:4px;`}">${title}</h1>
      <p class="text" style="${STYLES.text}">${day}</p>
      <p class="muted" style="${`${STYLES.muted}margin-bottom:20px;`}">${lead}</p>
      ${cards}`,
    footer: html`${why}
      <p><a class="link" style="${STYLES.link}" href="${link}">${unsubscribe}</a></p>`,
  });
}
