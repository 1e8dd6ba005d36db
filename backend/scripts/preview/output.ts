import { HOME_TIME_ZONE, type Article } from '@vrelo/core';
import type { SourceReading } from './readSource';

const LINES_PER_WRITE = 50;

export function* asJsonLines(articles: readonly Article[]): Generator<string> {
  for (let start = 0; start < articles.length; start += LINES_PER_WRITE) {
    const batch = articles.slice(start, start + LINES_PER_WRITE);
    yield batch.map((article) => `${JSON.stringify(publicFieldsOf(article))}\n`).join('');
  }
}

/** For people: each feed with its articles. An article that two feeds share is under the first. */
export function asReport(readings: readonly SourceReading[], articles: readonly Article[]): string {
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

function publicFieldsOf(article: Article) {
  return {
    id: article.id,
    url: article.url,
    sourceId: article.sourceId,
    title: article.title,
    summary: article.summary,
    imageUrl: article.imageUrl,
    videoUrl: article.videoUrl,
    category: article.category,
    topicId: article.topicId,
    isBreaking: article.isBreaking,
    isTop: article.isTop,
    importance: article.importance,
    publishedAt: new Date(article.publishedAt).toISOString(),
    ingestedAt: new Date(article.ingestedAt).toISOString(),
  };
}

function headingOf({ address, sourceId, drafts, skipped, logoUrl }: SourceReading): string {
  const logo = logoUrl ?? "the portal's icon";
  return `== ${address}\n   source: ${sourceId}, articles: ${drafts.length}, skipped: ${skipped}, logo: ${logo}`;
}

function paragraphOf(article: Article, clock: Intl.DateTimeFormat): string {
  const { title, summary, url, imageUrl, videoUrl, topicId, publishedAt } = article;
  const facts = [
    clock.format(publishedAt) + (publishedAt === article.ingestedAt ? ' (first seen)' : ''),
    article.category,
    `importance ${article.importance}`,
    topicId && `topic ${topicId} (${article.sourceCount} sources)`,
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
