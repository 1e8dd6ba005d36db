import { newestFirst, type Article } from './article';
import { BREAKING_WINDOW, TOP_STORY_COUNT, TOP_STORY_WINDOW } from './limits';
import { HOUR } from './time';

export type Rankable = Pick<
  Article,
  'id' | 'topicId' | 'isBreaking' | 'isTop' | 'sourceCount' | 'publishedAt'
>;

export function importanceOf(article: Omit<Rankable, 'id' | 'topicId'>, now: number): number {
  const wholeHours = Math.max(0, Math.floor((now - article.publishedAt) / HOUR));
  return (
    (article.isBreaking ? 40 : 0) +
    (article.isTop ? 30 : 0) +
    Math.min(20, 5 * article.sourceCount) +
    Math.max(0, 10 - wholeHours)
  );
}

/** The last 24 hours, most important first. */
export function rankByImportance<T extends Rankable>(articles: readonly T[], now: number): T[] {
  return articles
    .filter((article) => now - article.publishedAt < TOP_STORY_WINDOW)
    .sort((a, b) => importanceOf(b, now) - importanceOf(a, now) || newestFirst(a, b));
}

/** The most important stories, each topic told once by its best article. */
export function pickTopStories<T extends Rankable>(articles: readonly T[], now: number): T[] {
  const bestByStory = new Map<string, T>();
  for (const article of rankByImportance(articles, now)) {
    const story = article.topicId ?? `article/${article.id}`;
    if (!bestByStory.has(story)) bestByStory.set(story, article);
  }
  return [...bestByStory.values()].slice(0, TOP_STORY_COUNT);
}

/** Breaking articles that are young enough for the banner, newest first. */
export function pickBreaking<T extends Rankable>(articles: readonly T[], now: number): T[] {
  return articles
    .filter((article) => article.isBreaking && now - article.publishedAt < BREAKING_WINDOW)
    .sort(newestFirst);
}

/** The candidates as a reader sees them: without the articles and the counts of other sources. */
export function candidatesAsShown<T extends Pick<Article, 'sourceId' | 'eventSourceIds'>>(
  candidates: readonly T[],
  isShown: (sourceId: string) => boolean,
): T[] {
  return candidates
    .filter(({ sourceId }) => isShown(sourceId))
    .map((article) => ({ ...article, eventSourceIds: article.eventSourceIds.filter(isShown) }));
}

/** A category's three most widely reported stories of 24 hours, or none if little stands out. */
export function pickMostReported<T extends Article>(
  articles: readonly T[],
  category: Article['category'],
  now: number,
): T[] {
  const storyOf = ({ topicId, eventId }: Article) => topicId ?? eventId;
  const cards = articles
    .filter((it) => it.category === category && now - it.publishedAt < TOP_STORY_WINDOW)
    .filter(({ eventSourceIds }) => eventSourceIds.length >= 3)
    .sort((a, b) => b.eventSourceIds.length - a.eventSourceIds.length || newestFirst(a, b))
    .filter((card, index, all) => all.findIndex((it) => storyOf(it) === storyOf(card)) === index);
  return cards.length < 2 ? [] : cards.slice(0, 3);
}
