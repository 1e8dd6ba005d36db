import { pick } from 'es-toolkit';
import * as z from 'zod';
import { fingerprintOf } from '../../db/fingerprint';
import type { ArticleContent } from '../../feeds/draft';
import { articleTermsOf, articleTermsSchema } from '../../topics/articleTerms';
import { storedArticleSchema, type StoredArticle } from '../stored';

/** Raise it with any change to a row, its stems or the manifest, and the next run rebuilds them. */
export const SHARD_FORMAT = 2;

const COPIED_FIELDS = [
  'id',
  'sourceId',
  'publishedAt',
  'category',
  'categoryScores',
  'hasChosenCategory',
  'eventId',
  'eventSourceIds',
  'eventStartedAt',
  'topicId',
  'isKeptApart',
  'sourceCount',
  'isBreaking',
  'breakingAt',
  'isTop',
] as const;

/** What linking, ranking and search know of an article. */
export const rowSchema = z.object({
  ...pick(storedArticleSchema.shape, COPIED_FIELDS),
  contentHash: z.string(),
  terms: articleTermsSchema,
});
export type Row = Readonly<z.infer<typeof rowSchema>>;

/** Stemming is the costly part, so the terms of an `earlier` row with the same text are kept. */
export function rowOf(article: Omit<StoredArticle, 'revision'>, earlier?: Row): Row {
  const contentHash = contentHashOf(article);
  const terms =
    earlier?.contentHash === contentHash
      ? earlier.terms
      : articleTermsOf(article.title, article.summary);
  return { ...pick(article, COPIED_FIELDS), contentHash, terms };
}

export function contentHashOf(content: ArticleContent): string {
  const { url, title, summary, imageUrl, videoUrl, aliases = [] } = content;
  return fingerprintOf(
    JSON.stringify([url, title, summary, imageUrl, videoUrl, aliases.toSorted()]),
  );
}
