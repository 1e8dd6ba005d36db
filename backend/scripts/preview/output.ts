import { HOME_TIME_ZONE, importanceOf, type Article } from '@vrelo/core';
import { compact, uniqBy } from 'es-toolkit';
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

function unlinkedArticleOf(draft: ArticleDraft, ingestedAt: string): PreviewArticle {
  const { id, url, sourceId, title, summary, imageUrl, videoUrl, category, publishedAt } = draft;
  return {
    id,
    url,
    sourceId,
    title,
    summary,
    imageUrl,
    videoUrl,
    category,
    eventId: id,
    topicId: null,
    isBreaking: false,
    isTop: false,
    importance: 0,
    publishedAt: new Date(publishedAt).toISOString(),
    ingestedAt,
  };
}

/** The articles that one ingestion run would put into an empty database. */
export async function articlesOf(
  drafts: readonly ArticleDraft[],
  grouping: Promise<Grouping>,
  now: number,
): Promise<PreviewArticle[]> {
  const ingestedAt = new Date(now).toISOString();
  const all = drafts.map((draft) => ({ draft, article: unlinkedArticleOf(draft, ingestedAt) }));
  const byId = new Map(all.map((it) => [it.draft.id, it]));

  for (const { topicId, events } of await grouping) {
    const reportsByEvent = events.map((ids) => compact(ids.map((id) => byId.get(id))));
    const sources = uniqBy(reportsByEvent.flat(), ({ draft }) => draft.sourceId);
    const sourceCount = topicId ? sources.length : 1;
    for (const reports of reportsByEvent) {
      const category = eventCategoryOf(reports.map(({ draft }) => draft.categoryScores ?? []));
      const eventId = reports[0]?.draft.id;
      for (const { draft, article } of reports) {
        const { publishedAt } = draft;
        const facts = { isBreaking: false, isTop: false, sourceCount, publishedAt };
        Object.assign(article, {
          category,
          eventId,
          topicId,
          importance: importanceOf(facts, now),
        });
      }
    }
  }
  return all.map(({ article }) => article);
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
