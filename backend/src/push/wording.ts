import type { Article, Language, PushContent } from '@vrelo/core';

/** An article with the name of its source, which every push shows. */
export interface Story extends Article {
  sourceName: string;
}

const BREAKING = { bs: 'Udarna vijest', en: 'Breaking' };
const BOSNIAN_PLURALS = new Intl.PluralRules('bs');

function newArticles(count: number, language: Language): string {
  if (language === 'en') return `${count} new articles`;
  const form = BOSNIAN_PLURALS.select(count);
  if (form === 'one') return `${count} novi članak`;
  return form === 'few' ? `${count} nova članka` : `${count} novih članaka`;
}

export function wordEditorPush(story: Story, text: string, language: Language): PushContent {
  const title = story.isBreaking ? `${BREAKING[language]} · ${story.sourceName}` : story.sourceName;
  return { articleId: story.id, title, body: text };
}

export function wordTopicPush(
  { title, newest, count }: { title: string; newest: Story; count: number },
  language: Language,
): PushContent {
  const headline = `${newest.sourceName}: ${newest.title}`;
  const body = count === 1 ? headline : `${newArticles(count, language)} · ${headline}`;
  return { articleId: newest.id, title, body };
}
