import type { Language, PushContent } from '@vrelo/core';
import type { SourcedArticle } from './articles';

const BREAKING = { bs: 'Udarna vijest', en: 'Breaking' };
const BOSNIAN_PLURALS = new Intl.PluralRules('bs');

function newArticles(count: number, language: Language): string {
  if (language === 'en') return `${count} new articles`;
  const form = BOSNIAN_PLURALS.select(count);
  if (form === 'one') return `${count} novi članak`;
  return form === 'few' ? `${count} nova članka` : `${count} novih članaka`;
}

export function wordEditorPush(
  article: SourcedArticle,
  text: string,
  language: Language,
): PushContent {
  const title = article.isBreaking
    ? `${BREAKING[language]} · ${article.sourceName}`
    : article.sourceName;
  return { articleId: article.id, title, body: text };
}

export function wordTopicPush(
  { title, lead, count }: { title: string; lead: SourcedArticle; count: number },
  language: Language,
): PushContent {
  const headline = `${lead.sourceName}: ${lead.title}`;
  const body = count === 1 ? headline : `${newArticles(count, language)} · ${headline}`;
  return { articleId: lead.id, title, body };
}
