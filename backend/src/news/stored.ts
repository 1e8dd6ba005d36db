import {
  ARTICLE_RETENTION,
  articleSchema,
  idSchema,
  instantSchema,
  topicSchema,
} from '@vrelo/core';
import * as z from 'zod';

/** The manifest's revision at the document's last write, or 0 if release 1.0 wrote it. */
const revision = z.int().min(0).default(0);

/** An article with the fields that only the server uses. Readers download them, so most are absent. */
export const storedArticleSchema = articleSchema.extend({
  revision,
  /** Hashes by which ingestion still knows it after its link has changed. */
  aliases: z.array(z.string()).optional(),
  /** The categoriser's scores, joined by commas. */
  categoryScores: z.string().optional(),
  /** The time of its event's first report, unless it is that report. */
  eventStartedAt: instantSchema.optional(),
  /** An editor chose its event's category. */
  hasChosenCategory: z.boolean().optional(),
  /** An editor took it out of its topic, so the linker gives it no other. */
  isKeptApart: z.boolean().optional(),
});
export type StoredArticle = z.infer<typeof storedArticleSchema>;

export const topicChoicesSchema = z.object({
  /** When an editor gave it its title. */
  namedAt: instantSchema.optional(),
  /** An article was taken or moved out of it, so only an editor may merge it. */
  wasSplit: z.boolean().optional(),
  /** The topics and events that an editor declined to put into it. */
  dismissedIds: z.array(idSchema).optional(),
});

export const storedTopicSchema = topicSchema.extend({
  revision,
  /** The article whose headline is the title. */
  titleArticleId: idSchema.optional(),
  ...topicChoicesSchema.shape,
});
export type StoredTopic = z.infer<typeof storedTopicSchema>;

export function isExpired({ publishedAt }: { publishedAt: number }, now: number): boolean {
  return now - publishedAt >= ARTICLE_RETENTION;
}

/** An edit named something that is not stored, or no longer is. Nothing was written. */
export class MissingError extends Error {
  override readonly name = 'MissingError';

  constructor(
    readonly kind: 'article' | 'topic' | 'source',
    id: string,
  ) {
    super(`There is no ${kind} "${id}"`);
  }
}
