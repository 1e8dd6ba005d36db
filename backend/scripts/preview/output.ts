import { HOME_TIME_ZONE, importanceOf, type Article } from '@vrelo/core';
import { groupBy, mapValues, uniqBy } from 'es-toolkit';
import { eventCategoryOf } from '../../src/categories/categorise';
import type { ArticleDraft } from '../../src/feeds/draft';
import type { FeedReading } from '../../src/feeds/readFeed';
import type { Grouping } from './startLinker';

/** An article as it is printed: with ISO times, and without the count that only ranking needs. */
export interface PreviewArticle extends Omit<
  Article,
  'eventSourceIds' | 'sourceCount' | 'publishedAt' | 'ingestedAt'
> {
  publishedAt: string;
  ingestedAt: string;
}

/** The articles that one ingestion run would put into an empty database. */
export function articlesOf(
  drafts: readonly ArticleDraft[],
  grouping: Grouping,
  now: number,
): PreviewArticle[] {
  const linked = drafts.map((draft) => {
    const { eventId = draft.id, topicId = null } = grouping.get(draft.id) ?? {};
    return { draft, eventId, topicId };
  });
  const categories = mapValues(
    groupBy(linked, ({ eventId }) => eventId),
    (reports) => eventCategoryOf(reports.map(({ draft }) => draft.categoryScores ?? [])),
  );
  const sourceCounts = mapValues(
    groupBy(linked, ({ topicId }) => topicId ?? ''),
    (members) => uniqBy(members, ({ draft }) => draft.sourceId).length,
  );

  const ingestedAt = new Date(now).toISOString();
  return linked.map(({ draft, eventId, topicId }) => {
    const { id, url, sourceId, title, summary, imageUrl, videoUrl, publishedAt } = draft;
    const sourceCount = (topicId && sourceCounts[topicId]) || 1;
    const importance = importanceOf(
      { isBreaking: false, isTop: false, sourceCount, publishedAt },
      now,
    );
    return {
      id,
      url,
      sourceId,
      title,
      summary,
      imageUrl,
      videoUrl,
      category: categories[eventId] ?? draft.category,
      eventId,
      topicId,
      isBreaking: false,
      isTop: false,
      importance,
      publishedAt: new Date(publishedAt).toISOString(),
      ingestedAt,
    };
  });
}

const LINES_PER_WRITE = 50;

interface SourceReading extends FeedReading {
  address: string;
  sourceId: string;
}

export function* asJsonLines(articles: readonly PreviewArticle[]): Generator<string> {
  for (let start = 0; start < articles.length; start += LINES_PER_WRITE) {
    const batch = articles.slice(start, start + LINES_PER_WRITE);
    yield batch.map((article) => `${JSON.stringify(article)}\n`).join('');
  }
}

/** For people: each feed with its articles. An article that two feeds share is under the first. */
export function asReport(
  readings: readonly SourceReading[],
  articles: readonly PreviewArticle[],
): string {
  const unlisted = new Map(articles.map((article) => [article.id, article]));
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone: HOME_TIME_ZONE,
    dateStyle: 'medium',
    timeStyle: 'long',
  });
  const paragraphs = [];
  for (const reading of readings) {
    paragraphs.push(headingOf(reading));
    for (const { id } of reading.drafts) {
      const article = unlisted.get(id);
      if (article) paragraphs.push(paragraphOf(article, clock));
      unlisted.delete(id);
    }
  }
  return paragraphs.map((paragraph) => `${paragraph}\n`).join('\n');
}

function headingOf({ address, sourceId, drafts, skipped, logoUrl }: SourceReading): string {
  const logo = logoUrl ?? "the portal's icon";
  return `== ${address}\n   source: ${sourceId}, articles: ${drafts.length}, skipped: ${skipped}, logo: ${logo}`;
}

function paragraphOf(article: PreviewArticle, clock: Intl.DateTimeFormat): string {
  const { id, title, summary, url, imageUrl, videoUrl, eventId, topicId, publishedAt } = article;
  const facts = [
    clock.format(new Date(publishedAt)) +
      (publishedAt === article.ingestedAt ? ' (first seen)' : ''),
    article.category,
    `importance ${article.importance}`,
    eventId !== id && `repeats ${eventId}`,
    topicId && `topic ${topicId}`,
  ];
  const lines = [
    title,
    facts.filter(Boolean).join(' · '),
    summary,
    url,
    imageUrl && `image: ${imageUrl}`,
    videoUrl && `video: ${videoUrl}`,
  ];
  return lines.filter(Boolean).join('\n   ');
}
