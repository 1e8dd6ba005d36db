import { articleFields, type Article } from '@vrelo/core';
import * as z from 'zod';
import { articleTermsOf, articleTermsSchema } from '../../topics/articleTerms';
import { contentHashOf } from '../contentHash';

/** What deduplication, linking, ranking, retention and search know of an article. */
export const rowSchema = articleFields
  .pick({
    id: true,
    sourceId: true,
    publishedAt: true,
    category: true,
    eventId: true,
    eventSourceIds: true,
    topicId: true,
    isBreaking: true,
    isTop: true,
    // Exact while the article can rank. A growing topic does not reopen older shards for it.
    sourceCount: true,
  })
  .extend({
    contentHash: z.string(),
    terms: articleTermsSchema,
    /** An editor took it out of its topic, so ingestion must not link it again. */
    isKeptApart: z.boolean(),
  });
export type Row = Readonly<z.infer<typeof rowSchema>>;

/** Stemming is the costly part, so the terms of an `earlier` row with the same text are kept. */
export function rowOf(article: Article, earlier?: Row): Row {
  const { url, title, summary, imageUrl, videoUrl, importance, ingestedAt, ...facts } = article;
  const contentHash = contentHashOf(article);
  const terms =
    earlier?.contentHash === contentHash ? earlier.terms : articleTermsOf(title, summary);
  const hadTopic = earlier !== undefined && (earlier.topicId !== null || earlier.isKeptApart);
  return { ...facts, contentHash, terms, isKeptApart: hadTopic && article.topicId === null };
}
